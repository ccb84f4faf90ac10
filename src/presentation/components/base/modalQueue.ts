import { createContext, useContext, useEffect, useId, useRef } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

/**
 * react-native-modal reports a modal as hidden before iOS has dismissed its view controller. The
 * native `onDismiss` is no substitute: it never fires for a modal that failed to present.
 */
export const DISMISSAL_DELAY_MS = 100;

/** The ids of the modals whose `isVisible` is true. Only the first one is presented. */
type ModalQueue = StoreApi<readonly string[]>;

export function createModalQueue(): ModalQueue {
  return createStore<readonly string[]>(() => []);
}

export const ModalQueueContext = createContext(createModalQueue());

function removeFromQueue(queue: ModalQueue, modalId: string): void {
  queue.setState(modalIds => modalIds.filter(id => id !== modalId), true);
}

interface ModalPresentation {
  readonly isPresented: boolean;
  readonly onWillShow: () => void;
  readonly onHidden: () => void;
}

/** iOS drops a modal that is presented while a sibling is on screen, so siblings are queued. */
export function useModalQueue(isVisible: boolean): ModalPresentation {
  const queue = useContext(ModalQueueContext);
  const modalId = useId();
  const isOnScreen = useRef(false);
  const dismissalTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const queueIndex = useStore(queue, modalIds => modalIds.indexOf(modalId));

  useEffect(() => {
    const isQueued = queue.getState().includes(modalId);
    if (isVisible && !isQueued) {
      queue.setState(modalIds => [...modalIds, modalId], true);
    } else if (!isVisible && isQueued && !isOnScreen.current) {
      removeFromQueue(queue, modalId);
    }
  }, [queue, modalId, isVisible, queueIndex]);

  useEffect(
    () => () => {
      clearTimeout(dismissalTimer.current);
      removeFromQueue(queue, modalId);
    },
    [queue, modalId],
  );

  return {
    isPresented: queueIndex === 0,
    onWillShow: () => {
      clearTimeout(dismissalTimer.current);
      isOnScreen.current = true;
    },
    onHidden: () => {
      dismissalTimer.current = setTimeout(() => {
        isOnScreen.current = false;
        removeFromQueue(queue, modalId);
      }, DISMISSAL_DELAY_MS);
    },
  };
}
