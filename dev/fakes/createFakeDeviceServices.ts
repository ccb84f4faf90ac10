import type { DeviceServices } from '../../src/core/application/ports/deviceServices';
import type { SocketConnector } from '../../src/core/application/ports/socket';
import type { DatabaseFile } from '../../src/core/application/ports/storage';
import { FakeAppLifecycle } from './device/FakeAppLifecycle';
import { FakeBiometrics } from './device/FakeBiometrics';
import { FakeClipboard } from './device/FakeClipboard';
import { FakeClock } from './device/FakeClock';
import { FakeConnectivity } from './device/FakeConnectivity';
import { FakeKeyStore } from './device/FakeKeyStore';
import { FakeQrScanner } from './device/FakeQrScanner';

/** Each fake carries its own switches, for example `device.connectivity.setOnline(false)`. */
export interface FakeDeviceServices extends DeviceServices {
  readonly keyStore: FakeKeyStore;
  readonly clipboard: FakeClipboard;
  readonly biometrics: FakeBiometrics;
  readonly connectivity: FakeConnectivity;
  readonly appLifecycle: FakeAppLifecycle;
  readonly qrScanner: FakeQrScanner;
  readonly clock: FakeClock;
  /** Counts the calls of `openSystemSettings`. */
  readonly systemSettings: { openCount: number };
}

export interface FakeDeviceOptions {
  readonly databaseFile: DatabaseFile;
  /** Without it, every connection is refused. */
  readonly connectSocket?: SocketConnector;
}

/** Runs on Node, in Jest and in a browser. */
export function createFakeDeviceServices(options: FakeDeviceOptions): FakeDeviceServices {
  const connectivity = new FakeConnectivity();
  const systemSettings = { openCount: 0 };

  return {
    databaseFile: options.databaseFile,
    keyStore: new FakeKeyStore(),
    clipboard: new FakeClipboard(),
    biometrics: new FakeBiometrics(),
    connectivity,
    appLifecycle: new FakeAppLifecycle(),
    qrScanner: new FakeQrScanner(),
    clock: new FakeClock(),
    systemSettings,
    async connectSocket(endpoint, timeoutMs) {
      if (options.connectSocket === undefined || !(await connectivity.isOnline())) {
        throw new Error('the fake device is offline or has no connectSocket');
      }
      return options.connectSocket(endpoint, timeoutMs);
    },
    async openSystemSettings() {
      systemSettings.openCount += 1;
    },
    getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
  };
}
