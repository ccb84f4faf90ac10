import { base64 } from '@scure/base';
import type TcpSocket from 'react-native-tcp-socket';
import type { PeerCertificate, Socket, SocketListener } from '../../application/ports/socket';

/** The library returns `Buffer`s, whose `slice` shares memory where `Uint8Array`'s copies. */
function toPlainBytes(buffer: Uint8Array): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
}

/**
 * A connected socket of the patched react-native-tcp-socket. It tracks its own state, because the
 * library's `destroyed` stays false after the peer closes, and a write then crashes on Android.
 */
export class DeviceSocket implements Socket {
  private state: 'open' | 'closed_by_peer' | 'closed_locally' = 'open';
  private listener: SocketListener | null = null;

  constructor(private readonly nativeSocket: TcpSocket.Socket) {
    nativeSocket.on('data', data => {
      if (this.state === 'open' && typeof data !== 'string') {
        this.listener?.onData(toPlainBytes(data));
      }
    });
    // The library releases the native socket by itself on each of these events.
    nativeSocket.on('end', () => this.handlePeerClose());
    nativeSocket.on('close', () => this.handlePeerClose());
    nativeSocket.on('error', () => this.handlePeerClose());
  }

  write(bytes: Uint8Array): void {
    if (this.state === 'open') {
      this.nativeSocket.write(bytes);
    }
  }

  async readBytes(byteCount: number): Promise<Uint8Array> {
    this.assertOpen();
    return toPlainBytes(await this.nativeSocket.readBytes(byteCount));
  }

  async upgradeToTls(serverName: string): Promise<PeerCertificate> {
    this.assertOpen();
    const { certificateDer, systemTrusted } = await this.nativeSocket.upgradeToTls(serverName);
    return { certificateDer: base64.decode(certificateDer), systemTrusted };
  }

  startReading(listener: SocketListener): void {
    this.listener = listener;
    if (this.state === 'open') {
      this.nativeSocket.startReading();
    } else if (this.state === 'closed_by_peer') {
      // Deferred, so that the listener never runs before its caller has finished constructing.
      void Promise.resolve().then(() => this.listener?.onClose());
    }
  }

  close(): void {
    if (this.state === 'open') {
      this.nativeSocket.destroy();
    }
    this.state = 'closed_locally';
    this.listener = null;
  }

  private handlePeerClose(): void {
    if (this.state === 'open') {
      this.state = 'closed_by_peer';
      this.listener?.onClose();
    }
  }

  private assertOpen(): void {
    if (this.state !== 'open') {
      throw new Error(`socket state must be open, received ${this.state}`);
    }
  }
}
