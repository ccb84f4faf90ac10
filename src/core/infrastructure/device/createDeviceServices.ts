import { randomBytes } from '@noble/hashes/utils.js';
import { Linking } from 'react-native';
import type { DeviceServices } from '../../application/ports/deviceServices';
import { appLifecycle } from './appLifecycle';
import { biometrics } from './biometrics';
import { clipboard } from './clipboard';
import { connectivity } from './connectivity';
import { connectSocket } from './connectSocket';
import { databaseFile } from './databaseFile';
import { keyStore } from './keyStore';
import { qrScanner } from './qrScanner';

/** `getRandomBytes` needs `crypto.getRandomValues`, which index.js installs. */
export function createDeviceServices(): DeviceServices {
  return {
    databaseFile,
    keyStore,
    connectSocket,
    clipboard,
    biometrics,
    connectivity,
    appLifecycle,
    qrScanner,
    openSystemSettings: () => Linking.openSettings(),
    getRandomBytes: randomBytes,
    clock: { now: () => Date.now() },
  };
}
