import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/base/SwitchRow';
import { showErrorText, showErrorToast } from '../../components/base/toast';
import type { ErrorText } from '../../errors/errorText';
import { useBiometryType } from '../../hooks/useBiometryType';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { BIOMETRY_NAMES } from '../../text/biometryTexts';

const ENABLE_FAILED_TEXT: ErrorText = {
  message: 'The lock was not turned on.',
  advice: 'The phone could not confirm that it is you. Try again in a moment.',
};

export function LockSwitchRow(): ReactElement {
  const { lock } = useServices();
  const { biometricLock } = usePreferences();
  const biometryType = useBiometryType();
  // A lock that is on can always be turned off.
  const isUnavailable = biometryType === null && !biometricLock;

  async function saveLock(isEnabled: boolean): Promise<void> {
    if (!isEnabled) {
      await lock.disableLock();
    } else if ((await lock.enableLock('Turn on the Satglass lock')) === 'failed') {
      showErrorText(ENABLE_FAILED_TEXT);
    }
  }

  return (
    <SwitchRow
      title={`Require ${BIOMETRY_NAMES[biometryType ?? 'biometrics']}`}
      subtitle={isUnavailable ? 'Not set up on this phone' : 'Ask each time the app opens'}
      value={biometricLock}
      isDisabled={isUnavailable}
      onChange={isEnabled => saveLock(isEnabled).catch(showErrorToast)}
    />
  );
}
