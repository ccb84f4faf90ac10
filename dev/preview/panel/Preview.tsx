import { type ReactElement, useRef, useState } from 'react';
import type { BridgeClient } from '../bridge/BridgeClient';
import {
  DEFAULT_SWITCHES,
  type DeviceSwitches,
  formatPhonePath,
  type PhoneControls,
} from '../phone/phoneControls';
import { DeviceSection } from './DeviceSection';
import { Section, Select } from './fields';
import { SampleSection } from './SampleSection';
import { ServerSection } from './ServerSection';

const SCREEN_SIZES = ['390 x 844', '320 x 568', '430 x 932'];
const FONT_SCALES = ['1', '1.3', '2'];

/** The phone runs in an iframe, which gives it its own window size and colour scheme. */
export function Preview({ bridge }: { bridge: BridgeClient }): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [launch, setLaunch] = useState({ count: 0, path: formatPhonePath({}), isRunning: true });
  const [switches, setSwitches] = useState(DEFAULT_SWITCHES);
  const [screenSize, setScreenSize] = useState('390 x 844');
  const [colorScheme, setColorScheme] = useState('dark');
  const [fontScale, setFontScale] = useState('1');
  const [status, setStatus] = useState('');
  const [width, height] = screenSize.split(' x ');

  function getPhone(): PhoneControls | undefined {
    return iframeRef.current?.contentWindow?.phone;
  }

  function restartApp(scale = fontScale): void {
    setFontScale(scale);
    const path = formatPhonePath({ switches, fontScale: Number(scale) });
    setLaunch({ count: launch.count + 1, path, isRunning: true });
  }

  function changeSwitches(changes: Partial<DeviceSwitches>): void {
    setSwitches({ ...switches, ...changes });
    getPhone()?.setSwitches(changes);
  }

  async function replaceAppData(method: 'deleteAppData' | 'restoreSampleWallets'): Promise<void> {
    setLaunch({ ...launch, path: 'about:blank', isRunning: false });
    setStatus(await bridge.callMethod(method).catch(String));
    restartApp();
  }

  async function changeChain(
    method: 'receivePayment' | 'mineBlock' | 'reorganizeChain',
  ): Promise<void> {
    setStatus(await bridge.callMethod(method).catch(String));
  }

  return (
    <>
      <iframe
        key={launch.count}
        ref={iframeRef}
        title="Phone"
        src={launch.path}
        width={width}
        height={height}
        style={{ colorScheme }}
      />
      <aside inert={!launch.isRunning}>
        <h1>Satglass preview</h1>
        <output>{status}</output>
        <Section title="App">
          <button onClick={() => replaceAppData('deleteAppData')}>Fresh install</button>
          <button onClick={() => replaceAppData('restoreSampleWallets')}>Sample wallets</button>
          <button onClick={() => restartApp()}>Restart</button>
        </Section>
        <SampleSection bridge={bridge} getPhone={getPhone} onStatus={setStatus} />
        <Section title="Chain">
          <button onClick={() => changeChain('receivePayment')}>Incoming payment</button>
          <button onClick={() => changeChain('mineBlock')}>Mine a block</button>
          <button onClick={() => changeChain('reorganizeChain')}>Reorg</button>
        </Section>
        <ServerSection bridge={bridge} />
        <DeviceSection switches={switches} onChange={changeSwitches} />
        <Section title="Display">
          <Select
            label="Theme"
            options={['dark', 'light']}
            value={colorScheme}
            onChange={setColorScheme}
          />
          <Select label="Size" options={SCREEN_SIZES} value={screenSize} onChange={setScreenSize} />
          <Select
            label="Font scale"
            options={FONT_SCALES}
            value={fontScale}
            onChange={restartApp}
          />
        </Section>
      </aside>
    </>
  );
}
