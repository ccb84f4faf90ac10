import { useCallback, useEffect, useState } from 'react';
import type { AuthenticationResult } from '../../../core/application/ports/deviceServices';
import { useServices } from '../../hooks/useServices';

interface Unlock {
  /** Null until the first prompt has ended. */
  readonly lastResult: AuthenticationResult | null;
  readonly requestUnlock: () => void;
}

/** Prompts once by itself, as soon as the app is active. Any later prompt needs a tap. */
export function useUnlock(): Unlock {
  const { lock, device } = useServices();
  const [lastResult, setLastResult] = useState<AuthenticationResult | null>(null);

  const requestUnlock = useCallback(() => {
    void lock.unlock('Unlock Satglass').then(setLastResult);
  }, [lock]);

  useEffect(() => {
    if (device.appLifecycle.getStatus() === 'active') {
      requestUnlock();
      return undefined;
    }
    const unsubscribe = device.appLifecycle.subscribe(status => {
      if (status === 'active') {
        unsubscribe();
        requestUnlock();
      }
    });
    return unsubscribe;
  }, [device, requestUnlock]);

  return { lastResult, requestUnlock };
}
