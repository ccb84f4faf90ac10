import type { ChainSourceConnector } from '../../application/ports/chainSource';
import type { DeviceServices } from '../../application/ports/deviceServices';
import { formatEndpoint } from '../../domain/source/endpoint';
import type { SourceConfig } from '../../domain/source/types';
import { ElectrumChainSource } from './ElectrumChainSource';
import { openConnection, type ConnectionDependencies } from './openConnection';
import { RequestWindow } from './RequestWindow';

interface Dependencies extends ConnectionDependencies {
  readonly device: ConnectionDependencies['device'] & Pick<DeviceServices, 'clock'>;
}

export function createElectrumConnector(dependencies: Dependencies): ChainSourceConnector {
  const windowsByEndpoint = new Map<string, RequestWindow>();

  /** A throttled or slow server is still so after a reconnection, so the window size carries over. */
  function createRequestWindow(config: SourceConfig): RequestWindow {
    // A server could link two Tor connections by a size that it forced on one of them.
    if (config.mode === 'tor_public') {
      return new RequestWindow();
    }
    const endpoint = formatEndpoint(config);
    const requestWindow = new RequestWindow(windowsByEndpoint.get(endpoint));
    windowsByEndpoint.set(endpoint, requestWindow);
    return requestWindow;
  }

  return async (config, listener, signal) => {
    const socket = await openConnection(config, dependencies, signal);
    const { clock } = dependencies.device;
    return ElectrumChainSource.connect(
      socket,
      listener,
      clock,
      createRequestWindow(config),
      signal,
    );
  };
}
