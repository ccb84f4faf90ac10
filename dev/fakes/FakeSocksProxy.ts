import { once } from 'node:events';
import net from 'node:net';
import { readStreamBytes } from '../node/readStreamBytes';

const LOOPBACK_HOST = '127.0.0.1';
const SOCKS_VERSION = 5;
const METHOD_PASSWORD = 2;
const ADDRESS_TYPE_DOMAIN = 3;
const REPLY_SUCCEEDED = 0;
const REPLY_CONNECTION_REFUSED = 5;

export interface SocksRequest {
  readonly host: string;
  readonly port: number;
  readonly username: string;
  readonly password: string;
}

export interface FakeSocksProxyOptions {
  /** The loopback port that every request is connected to. Defaults to the requested port. */
  readonly targetPort?: number;
  /** The port to listen on. Defaults to a free one. */
  readonly port?: number;
}

async function readLengthPrefixed(socket: net.Socket): Promise<Buffer> {
  return readStreamBytes(socket, (await readStreamBytes(socket, 1)).readUInt8());
}

function encodeReply(replyCode: number): Buffer {
  return Buffer.of(SOCKS_VERSION, replyCode, 0, 1, 0, 0, 0, 0, 0, 0);
}

/**
 * A SOCKS5 proxy that accepts any credentials, as Tor does. It records the requested host and
 * never resolves it: every tunnel goes to loopback.
 */
export class FakeSocksProxy {
  readonly requests: SocksRequest[] = [];
  /** When set, every CONNECT request fails with this reply code. */
  failureReplyCode: number | null = null;
  /** Stays valid after `stop`. */
  port = 0;
  private readonly sockets = new Set<net.Socket>();
  private readonly server = net.createServer({ noDelay: true }, client => {
    this.serveClient(this.trackSocket(client)).catch(() => client.destroy());
  });

  private constructor(private readonly targetPort: number | undefined) {}

  static async start({
    targetPort,
    port = 0,
  }: FakeSocksProxyOptions = {}): Promise<FakeSocksProxy> {
    const proxy = new FakeSocksProxy(targetPort);
    await once(proxy.server.listen(port, LOOPBACK_HOST), 'listening');
    proxy.port = (proxy.server.address() as net.AddressInfo).port;
    return proxy;
  }

  get endpoint(): { host: string; port: number } {
    return { host: LOOPBACK_HOST, port: this.port };
  }

  /** Ends every tunnel and stops listening. Idempotent. */
  async stop(): Promise<void> {
    this.sockets.forEach(socket => socket.destroy());
    await new Promise(resolve => this.server.close(resolve));
  }

  private async serveClient(client: net.Socket): Promise<void> {
    const request = await this.readRequest(client);
    this.requests.push(request);
    if (this.failureReplyCode !== null) {
      client.end(encodeReply(this.failureReplyCode));
      return;
    }

    const port = this.targetPort ?? request.port;
    const target = this.trackSocket(net.connect({ host: LOOPBACK_HOST, port, noDelay: true }));
    try {
      await once(target, 'connect');
    } catch {
      client.end(encodeReply(REPLY_CONNECTION_REFUSED));
      return;
    }
    client.write(encodeReply(REPLY_SUCCEEDED));
    client.pipe(target).pipe(client);
    client.on('close', () => target.destroy());
    target.on('close', () => client.end());
  }

  private async readRequest(client: net.Socket): Promise<SocksRequest> {
    await readStreamBytes(client, 1);
    if (!(await readLengthPrefixed(client)).includes(METHOD_PASSWORD)) {
      throw new Error('expected the client to offer username and password authentication');
    }
    client.write(Buffer.of(SOCKS_VERSION, METHOD_PASSWORD));

    await readStreamBytes(client, 1);
    const username = (await readLengthPrefixed(client)).toString();
    const password = (await readLengthPrefixed(client)).toString();
    client.write(Buffer.of(1, REPLY_SUCCEEDED));

    const addressType = (await readStreamBytes(client, 4)).readUInt8(3);
    if (addressType !== ADDRESS_TYPE_DOMAIN) {
      throw new Error(`expected a host name, received address type ${addressType}`);
    }
    const host = (await readLengthPrefixed(client)).toString();
    const port = (await readStreamBytes(client, 2)).readUInt16BE();
    return { host, port, username, password };
  }

  private trackSocket(socket: net.Socket): net.Socket {
    this.sockets.add(socket);
    return socket
      .on('error', () => socket.destroy())
      .on('close', () => this.sockets.delete(socket));
  }
}
