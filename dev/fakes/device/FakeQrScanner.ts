import { useEffect } from 'react';
import type { QrCameraProps, QrScanner } from '../../../src/core/application/ports/deviceServices';

export class FakeQrScanner implements QrScanner {
  isPermissionGranted = true;
  /** When false, the camera reports `onUnavailable` as it mounts. */
  isCameraAvailable = true;
  private readonly frameListeners = new Set<QrCameraProps['onFrame']>();

  /** Draws nothing, and passes on the text given to `emitFrame` while it is mounted. */
  readonly Camera = createCamera(() => this.isCameraAvailable, this.frameListeners);

  get isScanning(): boolean {
    return this.frameListeners.size > 0;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  /** Simulates one video frame that contains a QR code with `text`. */
  emitFrame(text: string): void {
    [...this.frameListeners].forEach(listener => listener(text));
  }
}

function createCamera(
  isAvailable: () => boolean,
  frameListeners: Set<QrCameraProps['onFrame']>,
): QrScanner['Camera'] {
  return function FakeCamera({ onFrame, onUnavailable }: QrCameraProps): null {
    useEffect(() => {
      if (isAvailable()) {
        frameListeners.add(onFrame);
      } else {
        onUnavailable();
      }
      return () => {
        frameListeners.delete(onFrame);
      };
    }, [onFrame, onUnavailable]);
    return null;
  };
}
