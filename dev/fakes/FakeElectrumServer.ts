import { once } from 'node:events';
import { type AddressInfo, createServer, type Server, type Socket } from 'node:net';
import { createServer as createTlsServer } from 'node:tls';
import { type ProfileName, SERVER_PROFILES, type ServerProfile } from './electrum/profiles';
import { ServerConnection, type ServerState } from './electrum/ServerConnection';
import type { LoggedRequest, RequestInterceptor } from './electrum/types';
import type { FakeChain } from './FakeChain';

const LOOPBACK_HOST = '127.0.0.1';

export interface FakeElectrumServerOptions {
  readonly chain: FakeChain;
  /** Defaults to "electrumx". */
  readonly profile?: ProfileName;
  /** For example `{ maxHistoryLength: 2 }`. */
  readonly profileOverrides?: Partial<ServerProfile>;
  /** PEM text. Without it the server speaks plain TCP. */
  readonly tls?: { readonly key: string; readonly cert: string };
  /** Defaults to a free port. */
  readonly port?: number;
  readonly roundTripMs?: number;
  readonly splitsWrites?: boolean;
  /** ElectrumX's one-second buffering of small output. */
  readonly buffersOutput?: boolean;
  /** ElectrumX's default cost limits. */
  readonly throttlesByCost?: boolean;
}

/** An Electrum server on loopback that serves a `FakeChain` and notifies of its changes. */
export class FakeElectrumServer implements ServerState {
  readonly chain: FakeChain;
  readonly profile: ServerProfile;
  readonly splitsWrites: boolean;
  readonly buffersOutput: boolean;
  readonly throttlesByCost: boolean;
  /** Every request of every connection, in order of arrival. */
  readonly requests: LoggedRequest[] = [];
  /** Can be changed while the server runs. */
  roundTripMs: number;
  /** Assign a function to alter, fail, stall or disconnect at any request. */
  interceptRequest: RequestInterceptor = () => undefined;
  /** The TCP connections accepted so far, including those that never completed a TLS handshake. */
  connectionCount = 0;
  /** Assigned by `start`, and kept after `close`. */
  endpoint = { host: LOOPBACK_HOST, port: 0 };
  private readonly listener: Server;
  private readonly sockets = new Set<Socket>();
  private nextConnectionId = 0;

  private constructor(options: FakeElectrumServerOptions) {
    this.chain = options.chain;
    this.profile = {
      ...SERVER_PROFILES[options.profile ?? 'electrumx'],
      ...options.profileOverrides,
    };
    this.roundTripMs = options.roundTripMs ?? 0;
    this.splitsWrites = options.splitsWrites ?? false;
    this.buffersOutput = options.buffersOutput ?? false;
    this.throttlesByCost = options.throttlesByCost ?? false;

    const serveSocket = (socket: Socket): ServerConnection =>
      new ServerConnection(socket, this.nextConnectionId++, this);
    this.listener =
      options.tls === undefined
        ? createServer(serveSocket)
        : createTlsServer(options.tls, serveSocket);
    this.listener.on('connection', socket => this.trackSocket(socket));
  }

  static async start(options: FakeElectrumServerOptions): Promise<FakeElectrumServer> {
    const server = new FakeElectrumServer(options);
    await once(server.listener.listen(options.port ?? 0, LOOPBACK_HOST), 'listening');
    server.endpoint = {
      host: LOOPBACK_HOST,
      port: (server.listener.address() as AddressInfo).port,
    };
    return server;
  }

  get openConnectionCount(): number {
    return this.sockets.size;
  }

  /** Returns the logged requests for one method, such as "blockchain.transaction.get". */
  getRequests(method: string): LoggedRequest[] {
    return this.requests.filter(request => request.method === method);
  }

  /** Empties the log, so that the next request has index 0. */
  clearRequests(): void {
    this.requests.length = 0;
  }

  disconnectAll(): void {
    this.sockets.forEach(socket => socket.destroy());
  }

  /** Idempotent. */
  async close(): Promise<void> {
    const closing = new Promise(resolve => this.listener.close(resolve));
    this.disconnectAll();
    await closing;
  }

  private trackSocket(socket: Socket): void {
    this.connectionCount += 1;
    this.sockets.add(socket);
    socket.setNoDelay(true);
    socket.on('close', () => this.sockets.delete(socket));
    // A client may reset its connection at any time, and "close" follows.
    socket.on('error', () => undefined);
  }
}
