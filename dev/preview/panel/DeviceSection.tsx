import type { ReactElement } from 'react';
import type { DeviceSwitches } from '../phone/phoneControls';
import { Checkbox, Section, Select } from './fields';

interface Props {
  readonly switches: DeviceSwitches;
  readonly onChange: (changes: Partial<DeviceSwitches>) => void;
}

export function DeviceSection({ switches, onChange }: Props): ReactElement {
  return (
    <Section title="Device">
      <Checkbox
        label="Offline"
        isChecked={!switches.isOnline}
        onChange={isOffline => onChange({ isOnline: !isOffline })}
      />
      <Checkbox
        label="App in background"
        isChecked={switches.appStatus === 'background'}
        onChange={isChecked => onChange({ appStatus: isChecked ? 'background' : 'active' })}
      />
      <Checkbox
        label="Camera allowed"
        isChecked={switches.isCameraPermitted}
        onChange={isCameraPermitted => onChange({ isCameraPermitted })}
      />
      <Checkbox
        label="Biometrics enrolled"
        isChecked={switches.hasBiometrics}
        onChange={hasBiometrics => onChange({ hasBiometrics })}
      />
      <Select
        label="Prompt result"
        options={['success', 'cancelled', 'failed']}
        value={switches.authenticationResult}
        onChange={authenticationResult => onChange({ authenticationResult })}
      />
    </Section>
  );
}
