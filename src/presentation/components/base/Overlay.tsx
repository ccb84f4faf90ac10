import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { createModalQueue, ModalQueueContext, useModalQueue } from './modalQueue';

const ENTER_DURATION_MS = 220;
const EXIT_DURATION_MS = 160;

interface OverlayProps {
  readonly isVisible: boolean;
  /** Called for Android's back button and a tap on the backdrop. */
  readonly onClose: () => void;
  readonly animation?: 'fade' | 'slide';
  /** Laid out in the whole window, with no safe-area padding. */
  readonly children: ReactNode;
}

/** The base of every modal. It may be opened while another one is closing. */
export function Overlay({
  isVisible,
  onClose,
  animation = 'fade',
  children,
}: OverlayProps): ReactElement | null {
  const { isDark } = useTheme();
  const frame = useSafeAreaFrame();
  const { isPresented, onWillShow, onHidden } = useModalQueue(isVisible);
  const [nestedQueue] = useState(createModalQueue);

  // A keyboard that is already open emits no event, so the modal's content could not avoid it.
  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  if (!isPresented) {
    return null;
  }
  return (
    <Modal
      isVisible={isVisible}
      animationIn={animation === 'fade' ? 'fadeIn' : 'slideInUp'}
      animationOut={animation === 'fade' ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={ENTER_DURATION_MS}
      animationOutTiming={EXIT_DURATION_MS}
      backdropTransitionInTiming={ENTER_DURATION_MS}
      backdropTransitionOutTiming={EXIT_DURATION_MS}
      backdropOpacity={isDark ? 0.72 : 0.4}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      useNativeDriver
      onBackButtonPress={onClose}
      onBackdropPress={onClose}
      onModalWillShow={onWillShow}
      onModalHide={onHidden}
      style={styles.modal}
    >
      <ModalQueueContext value={nestedQueue}>{children}</ModalQueueContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
});
