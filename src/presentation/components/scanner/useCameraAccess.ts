import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices';

export type CameraStatus = 'requesting' | 'granted' | 'denied' | 'unavailable';

interface CameraAccess {
  readonly status: CameraStatus;
  readonly openSettings: () => void;
  readonly markUnavailable: () => void;
}

/** Asks for the camera on mount, and again on return from the system settings. */
export function useCameraAccess(): CameraAccess {
  const { device, lock } = useServices();
  const { qrScanner, appLifecycle, openSystemSettings } = device;
  const [status, setStatus] = useState<CameraStatus>('requesting');
  const hasOpenedSettings = useRef(false);

  useEffect(() => {
    function requestPermission(): void {
      lock
        .runSystemDialog(() => qrScanner.requestPermission())
        .then(
          isGranted => setStatus(isGranted ? 'granted' : 'denied'),
          () => setStatus('unavailable'),
        );
    }

    requestPermission();
    // A request pauses the Android activity, so asking on every activation would never end.
    return appLifecycle.subscribe(appStatus => {
      if (appStatus === 'active' && hasOpenedSettings.current) {
        hasOpenedSettings.current = false;
        requestPermission();
      }
    });
  }, [qrScanner, appLifecycle, lock]);

  return {
    status,
    openSettings: () => {
      hasOpenedSettings.current = true;
      openSystemSettings().catch(() => {
        hasOpenedSettings.current = false;
      });
    },
    markUnavailable: useCallback(() => setStatus('unavailable'), []),
  };
}
