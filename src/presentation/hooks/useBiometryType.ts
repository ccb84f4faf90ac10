import { useEffect, useState } from 'react';
import type { BiometryType } from '../../core/application/ports/deviceServices';
import { useServices } from './useServices';

/**
 * Returns undefined until it is known, and null without enrolled biometrics. It is read again on
 * return from the system settings.
 */
export function useBiometryType(): BiometryType | null | undefined {
  const { biometrics, appLifecycle } = useServices().device;
  const [biometryType, setBiometryType] = useState<BiometryType | null>();

  useEffect(() => {
    function readBiometryType(): void {
      biometrics.getBiometryType().then(setBiometryType, () => setBiometryType(null));
    }
    readBiometryType();
    return appLifecycle.subscribe(status => status === 'active' && readBiometryType());
  }, [biometrics, appLifecycle]);

  return biometryType;
}
