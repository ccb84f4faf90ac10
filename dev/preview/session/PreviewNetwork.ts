import type { AddressInfo, Server } from 'node:net';
import type { SocketConnector } from '../../../src/core/application/ports/socket';
import type { Endpoint } from '../../../src/core/domain/source/types';
import { SELF_SIGNED_CERTIFICATE } from '../../fakes/certificates';
import type { FakeChain } from '../../fakes/FakeChain';
import { FakeElectrumServer } from '../../fakes/FakeElectrumServer';
import { FakeSocksProxy } from '../../fakes/FakeSocksProxy';
import { connectNodeSocket } from '../../node/connectNodeSocket';
import { toLoopbackEndpoint } from '../bridge/guards';
import {
  OWN_SERVER_HOST,
  PLAIN_PORT,
  PROXY_ENDPOINT,
  PUBLIC_SERVER_HOST,
  TLS_PORT,
} from '../sampleEndpoints';
import { startProtocolRouter } from './startProtocolRouter';

/** A plain server, a self-signed TLS server and a SOCKS proxy whose tunnels all lead to them. */
export class PreviewNetwork {
  private proxy: FakeSocksProxy | null = null;

  private constructor(
    readonly server: FakeElectrumServer,
    readonly tlsServer: FakeElectrumServer,
    private readonly router: Server,
  ) {}

  static async start(chain: FakeChain): Promise<PreviewNetwork> {
    const server = await FakeElectrumServer.start({ chain });
    const tlsServer = await FakeElectrumServer.start({ chain, tls: SELF_SIGNED_CERTIFICATE });
    const router = await startProtocolRouter(server.endpoint, tlsServer.endpoint);
    const network = new PreviewNetwork(server, tlsServer, router);
    await network.setProxyRunning(true);
    return network;
  }

  /** Rejects any endpoint that is neither a sample endpoint nor on loopback. */
  readonly connectSocket: SocketConnector = async (endpoint, timeoutMs) =>
    connectNodeSocket(this.routeEndpoint(endpoint), timeoutMs);

  get isProxyRunning(): boolean {
    return this.proxy !== null;
  }

  async setProxyRunning(isRunning: boolean): Promise<void> {
    if (isRunning) {
      const targetPort = (this.router.address() as AddressInfo).port;
      this.proxy ??= await FakeSocksProxy.start({ targetPort });
    } else {
      await this.proxy?.stop();
      this.proxy = null;
    }
  }

  setRoundTrip(roundTripMs: number): void {
    this.server.roundTripMs = roundTripMs;
    this.tlsServer.roundTripMs = roundTripMs;
  }

  async close(): Promise<void> {
    this.router.close();
    await Promise.all([this.setProxyRunning(false), this.server.close(), this.tlsServer.close()]);
  }

  private routeEndpoint(endpoint: Endpoint): Endpoint {
    const isSampleHost = [OWN_SERVER_HOST, PUBLIC_SERVER_HOST].includes(endpoint.host);
    if (isSampleHost && endpoint.port === PLAIN_PORT) {
      return this.server.endpoint;
    }
    if (isSampleHost && endpoint.port === TLS_PORT) {
      return this.tlsServer.endpoint;
    }
    const loopbackEndpoint = toLoopbackEndpoint(endpoint);
    if (loopbackEndpoint.port !== PROXY_ENDPOINT.port) {
      return loopbackEndpoint;
    }
    // A real Tor daemon may listen on this port, so it is never dialled.
    if (this.proxy === null) {
      throw new Error('the fake proxy is stopped');
    }
    return this.proxy.endpoint;
  }
}
