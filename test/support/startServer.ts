import {
  FakeElectrumServer,
  type FakeElectrumServerOptions,
} from '../../dev/fakes/FakeElectrumServer';
import { addCleanup } from './cleanup';

/** Starts a server that is closed after the current test. */
export async function startServer(options: FakeElectrumServerOptions) {
  const server = await FakeElectrumServer.start(options);
  addCleanup(() => server.close());
  return server;
}
