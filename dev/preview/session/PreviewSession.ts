import { join } from 'node:path';
import { createServices } from '../../../src/app/createServices';
import type { Services } from '../../../src/core/application/services';
import {
  createFakeDeviceServices,
  type FakeDeviceServices,
} from '../../fakes/createFakeDeviceServices';
import { createSqlCipherFile } from '../../node/createSqlCipherFile';
import type { BridgedDevice } from '../bridge/BridgedDevice';
import { PreviewNetwork } from './PreviewNetwork';
import { buildSampleHistory, type SampleHistory } from './sampleHistory';

/** One simulated phone's storage, and the chain and servers that it can reach. */
export class PreviewSession {
  readonly databasePath: string;
  /** The Node side of the phone: its database file, key store and sockets. */
  readonly device: FakeDeviceServices;
  readonly bridgedDevices = new Set<BridgedDevice>();

  private constructor(
    dataDirectory: string,
    readonly history: SampleHistory,
    readonly network: PreviewNetwork,
  ) {
    this.databasePath = join(dataDirectory, 'satglass.db');
    this.device = createFakeDeviceServices({
      databaseFile: createSqlCipherFile(this.databasePath),
      connectSocket: network.connectSocket,
    });
  }

  /** Starts as a fresh install. Sessions with the same `nowMs` have identical chains. */
  static async start(dataDirectory: string, nowMs: number): Promise<PreviewSession> {
    const history = buildSampleHistory(nowMs);
    return new PreviewSession(dataDirectory, history, await PreviewNetwork.start(history.chain));
  }

  /** Runs the app's own services on Node, connected, for the duration of `operation`. */
  async useServices(operation: (services: Services) => Promise<unknown>): Promise<void> {
    const services = await createServices(this.device);
    try {
      services.sync.resume();
      await operation(services);
    } finally {
      await services.close();
    }
  }

  async deleteAppData(): Promise<void> {
    await this.releasePages();
    await this.device.databaseFile.delete();
    await this.device.keyStore.deleteKey();
  }

  async close(): Promise<void> {
    await this.releasePages();
    await this.network.close();
  }

  private async releasePages(): Promise<void> {
    await Promise.all([...this.bridgedDevices].map(device => device.releaseResources()));
  }
}
