import '../../../src/polyfills';
import { createRoot } from 'react-dom/client';
import { App } from '../../../src/app/App';
import { createFakeDeviceServices } from '../../fakes/createFakeDeviceServices';
import { BridgeClient } from '../bridge/BridgeClient';
import { createBridgedAdapters } from '../bridge/createBridgedAdapters';
import { createPhoneControls } from './createPhoneControls';
import { emulateFontScale } from './emulateFontScale';
import { parseLaunchOptions } from './phoneControls';

const { sessionId, fontScale = 1, switches = {} } = parseLaunchOptions(location.search);
const bridge = new BridgeClient(sessionId);
const { keyStore, ...adapters } = createBridgedAdapters(bridge);
const device = createFakeDeviceServices(adapters);

window.phone = createPhoneControls(device, bridge);
window.phone.setSwitches(switches);
if (fontScale !== 1) {
  emulateFontScale(fontScale);
}

createRoot(document.getElementById('root') as HTMLElement).render(
  <App deviceServices={{ ...device, keyStore }} />,
);
