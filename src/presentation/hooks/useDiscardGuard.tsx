import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../components/base/ConfirmDialog';

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  readonly discardDialog: ReactElement;
  /** Call it after a save and before navigating, so that no question is asked. */
  readonly allowLeaving: () => void;
}

/** Asks before the back button or gesture leaves a screen that has unsaved text. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setPendingAction(data.action);
    }
  });

  function discardChanges(): void {
    setPendingAction(null);
    if (pendingAction !== null) {
      navigation.dispatch(pendingAction);
    }
  }

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    discardDialog: (
      <ConfirmDialog
        isVisible={pendingAction !== null}
        title="Discard your changes?"
        message="What you entered here has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={discardChanges}
        onClose={() => setPendingAction(null)}
      />
    ),
  };
}
