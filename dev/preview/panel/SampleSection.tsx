import { type ReactElement, useEffect, useState } from 'react';
import type { BridgeClient } from '../bridge/BridgeClient';
import type { Sample } from '../bridge/protocol';
import type { PhoneControls } from '../phone/phoneControls';
import { Section, Select } from './fields';

interface Props {
  readonly bridge: BridgeClient;
  readonly getPhone: () => PhoneControls | undefined;
  readonly onStatus: (status: string) => void;
}

export function SampleSection({ bridge, getPhone, onStatus }: Props): ReactElement | null {
  const [samples, setSamples] = useState<Sample[]>([]);
  const [selectedName, setSelectedName] = useState('');
  useEffect(() => {
    void bridge.callMethod('listSamples').then(setSamples);
  }, [bridge]);

  const sample = samples.find(({ name }) => name === selectedName) ?? samples[0];
  if (sample === undefined) {
    return null;
  }

  function copyText(text: string): void {
    getPhone()?.setClipboardText(text);
    // The phone's clipboard is enough when the browser denies access to the desktop's.
    navigator.clipboard.writeText(text).catch(() => undefined);
    onStatus('Copied. Tap Paste in the app.');
  }

  function showFrames(frames: readonly string[]): void {
    getPhone()?.showQrFrames(frames);
    onStatus('The camera sees the code once the scanner is open.');
  }

  return (
    <Section title="Sample keys and exports">
      <Select
        label="Sample"
        options={samples.map(({ name }) => name)}
        value={sample.name}
        onChange={setSelectedName}
      />
      <div>
        <button onClick={() => copyText(sample.text)}>Copy</button>{' '}
        <button onClick={() => showFrames([sample.text])}>Show as QR</button>{' '}
        <button onClick={() => showFrames(sample.animatedFrames)}>Show as animated QR</button>
      </div>
    </Section>
  );
}
