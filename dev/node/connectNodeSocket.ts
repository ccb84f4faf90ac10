import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import type {
  PeerCertificate,
  Socket,
  SocketConnector,
  SocketListener,
} from '../../src/core/application/ports/socket';
import { readStreamBytes } from './readStreamBytes';

class NodeSocket implements Socket {
  private stream: net.Socket;
  private listener: SocketListener | null = null;
  /** Aborted when either side closes the socket. */
  private readonly lifetime = new AbortController();

  constructor(
    stream: net.Socket,
    private readonly certificateAuthorities: string[] | undefined,
  ) {
    this.stream = this.watchStream(stream);
  }

  write(bytes: Uint8Array): void {
    if (this.stream.writable) {
      this.stream.write(bytes);
    }
  }

  readBytes(byteCount: number): Promise<Uint8Array> {
    return readStreamBytes(this.stream, byteCount);
  }

  async upgradeToTls(serverName: string): Promise<PeerCertificate> {
    this.lifetime.signal.throwIfAborted();
    const stream = tls.connect({
      socket: this.stream,
      host: serverName,
      // RFC 6066 does not allow an IP address in SNI.
      servername: net.isIP(serverName) ? undefined : serverName,
      ca: this.certificateAuthorities,
      rejectUnauthorized: false,
    });
    this.stream = this.watchStream(stream);
    await once(stream, 'secureConnect', { signal: this.lifetime.signal });
    return { certificateDer: stream.getPeerCertificate().raw, systemTrusted: stream.authorized };
  }

  startReading(listener: SocketListener): void {
    this.listener = listener;
    this.stream.on('data', bytes => this.listener?.onData(bytes)).resume();
    if (this.lifetime.signal.aborted) {
      process.nextTick(() => this.handleClose());
    }
  }

  close(): void {
    this.listener = null;
    this.lifetime.abort();
    this.stream.destroy();
  }

  private watchStream(stream: net.Socket): net.Socket {
    return stream.on('error', () => this.handleClose()).on('close', () => this.handleClose());
  }

  private handleClose(): void {
    const { listener } = this;
    this.close();
    listener?.onClose();
  }
}

/** `extraCertificateAuthorities` are PEM certificates, trusted in addition to Node's own. */
export function createNodeSocketConnector(
  extraCertificateAuthorities: readonly string[] = [],
): SocketConnector {
  const certificateAuthorities =
    extraCertificateAuthorities.length > 0
      ? [...tls.rootCertificates, ...extraCertificateAuthorities]
      : undefined;

  return async ({ host, port }, timeoutMs) => {
    const stream = net.connect({ host, port, noDelay: true });
    const socket = new NodeSocket(stream, certificateAuthorities);
    try {
      await once(stream, 'connect', { signal: AbortSignal.timeout(timeoutMs) });
      return socket;
    } catch (error) {
      socket.close();
      throw error;
    }
  };
}

export const connectNodeSocket: SocketConnector = createNodeSocketConnector();
