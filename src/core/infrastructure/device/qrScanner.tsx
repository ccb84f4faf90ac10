import { type ReactElement, useEffect, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, useCodeScanner } from 'react-native-vision-camera';
import type { QrCameraProps, QrScanner } from '../../application/ports/deviceServices';
import { appLifecycle } from './appLifecycle';

async function requestPermission(): Promise<boolean> {
  // A request pauses the Android activity. Only "granted" is final: Android also reports "denied"
  // before the first request.
  if (Camera.getCameraPermissionStatus() === 'granted') {
    return true;
  }
  return (await Camera.requestCameraPermission()) === 'granted';
}

function QrCamera({ onFrame, onUnavailable }: QrCameraProps): ReactElement | null {
  const device = useCameraDevice('back');
  const appStatus = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.getStatus);
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned(codes) {
      for (const { value } of codes) {
        // iOS gives no value for a binary payload.
        if (value) {
          onFrame(value);
        }
      }
    },
  });

  useEffect(() => {
    if (device === undefined) {
      onUnavailable();
    }
  }, [device, onUnavailable]);

  if (device === undefined) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={appStatus === 'active'}
      codeScanner={codeScanner}
      enableZoomGesture
      // The default, a SurfaceView, ignores its parent's rounded corners and animations.
      androidPreviewViewType="texture-view"
      onError={() => onUnavailable()}
    />
  );
}

export const qrScanner: QrScanner = { requestPermission, Camera: QrCamera };
