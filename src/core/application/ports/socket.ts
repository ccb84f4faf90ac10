import type { Endpoint } from '../../domain/source/types';

export interface PeerCertificate {
  /** The leaf certificate. */
  readonly certificateDer: Uint8Array;
  /** Whether the system trusts the chain for the requested server name. */
  readonly systemTrusted: boolean;
}

export interface SocketListener {
  onData(bytes: Uint8Array): void;
  /** Called once, when the peer closes or the socket fails. Not called after `close`. */
  onClose(): void;
}

/** A connected TCP socket that reads nothing until `readBytes` or `startReading` is called. */
export interface Socket {
  /** Does nothing once the socket is closed. */
  write(bytes: Uint8Array): void;
  /** Resolves with exactly `byteCount` bytes, and rejects when the socket closes first. */
  readBytes(byteCount: number): Promise<Uint8Array>;
  /** Accepts any certificate: the caller must decide on the result before it writes. */
  upgradeToTls(serverName: string): Promise<PeerCertificate>;
  /** Call it once, after which `readBytes` and `upgradeToTls` are not allowed. */
  startReading(listener: SocketListener): void;
  /** Idempotent. Rejects a pending `readBytes` or `upgradeToTls`. */
  close(): void;
}

/** Rejects when the connection is refused or not established within `timeoutMs`. */
export type SocketConnector = (endpoint: Endpoint, timeoutMs: number) => Promise<Socket>;
