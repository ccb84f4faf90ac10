import type { ChainSourceConnector } from '../core/application/ports/chainSource';
import type { DeviceServices } from '../core/application/ports/deviceServices';
import type { Services } from '../core/application/services';
import { createAppStore } from '../presentation/store/appStore';
import { createQueryClient, reloadQueries } from '../presentation/store/queryClient';
import type { Session } from '../presentation/store/session';
import { createServices } from './createServices';

export interface OpenSession extends Session {
  close(): Promise<void>;
}

/** Opens the database and reads what the first screen needs. It derives and connects nothing. */
export async function openSession(
  device: DeviceServices,
  chainSourceConnector?: ChainSourceConnector,
): Promise<OpenSession> {
  const services = await createServices(device, chainSourceConnector);
  try {
    return await createSession(services);
  } catch (error) {
    await services.close();
    throw error;
  }
}

async function createSession(services: Services): Promise<OpenSession> {
  const store = await createAppStore(services);
  const stopLock = await services.lock.start();
  const queryClient = createQueryClient();
  const handleDataChange = (): Promise<void> => reloadQueries(queryClient);
  services.events.on('dataChanged', handleDataChange);

  return {
    services,
    store,
    queryClient,
    drafts: new Map(),
    async close() {
      services.events.off('dataChanged', handleDataChange);
      stopLock();
      store.dispose();
      await services.close();
      queryClient.clear();
    },
  };
}
