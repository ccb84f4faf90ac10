import type { ChainSourceConnector } from '../../application/ports/chainSource';
import type { DeviceServices } from '../../application/ports/deviceServices';
import { ElectrumChainSource } from './ElectrumChainSource';
import { openConnection, type ConnectionDependencies } from './openConnection';

interface Dependencies extends ConnectionDependencies {
  readonly device: ConnectionDependencies['device'] & Pick<DeviceServices, 'clock'>;
}

export function createElectrumConnector(dependencies: Dependencies): ChainSourceConnector {
  return async (config, listener, signal) => {
    const socket = await openConnection(config, dependencies, signal);
    return ElectrumChainSource.connect(socket, listener, dependencies.device.clock, signal);
  };
}
