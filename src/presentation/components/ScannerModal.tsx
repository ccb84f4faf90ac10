import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { Overlay } from './base/Overlay';
import { Scanner, type ScannerProps } from './scanner/Scanner';

interface ScannerModalProps extends ScannerProps {
  readonly isVisible: boolean;
}

/**
 * Reads one static or animated QR code, or pasted text. On success it calls `onClose`, then
 * `onScanned` once. The text holds no "free_text" secret but is otherwise unchecked: parse it
 * before showing it.
 */
export function ScannerModal({
  isVisible,
  onScanned,
  onClose,
  ...texts
}: ScannerModalProps): ReactElement {
  const { colors } = useTheme();

  function deliverText(text: string): void {
    onClose();
    onScanned(text);
  }

  return (
    <Overlay isVisible={isVisible} onClose={onClose}>
      <View
        aria-modal
        onAccessibilityEscape={onClose}
        style={[styles.fill, { backgroundColor: colors.background }]}
      >
        {/* Unmounted before the exit animation, so that the camera stops at once. */}
        {isVisible && <Scanner {...texts} onScanned={deliverText} onClose={onClose} />}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
