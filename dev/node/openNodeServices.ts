import { createServices } from '../../src/app/createServices';
import type { ChainSourceConnector } from '../../src/core/application/ports/chainSource';
import type { DatabaseFile } from '../../src/core/application/ports/storage';
import type { Services } from '../../src/core/application/services';
import { createFakeDeviceServices } from '../fakes/createFakeDeviceServices';
import { connectNodeSocket } from './connectNodeSocket';

/** Public, so a database written with it is not confidential. */
export const DEVELOPMENT_KEY = '5a'.repeat(32);

/** Runs the app's services on Node, with real sockets and the development key. */
export function openNodeServices(
  databaseFile: DatabaseFile,
  chainSourceConnector?: ChainSourceConnector,
): Promise<Services> {
  const device = createFakeDeviceServices({ databaseFile, connectSocket: connectNodeSocket });
  device.keyStore.key = DEVELOPMENT_KEY;
  return createServices(device, chainSourceConnector);
}
