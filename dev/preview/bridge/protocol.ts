import type { SqlRow, SqlValue } from '../../../src/core/application/ports/storage';
import type { Endpoint } from '../../../src/core/domain/source/types';

export const BRIDGE_PATH = '/bridge';

/** What a browser cannot do itself. Bytes travel as base64. */
export interface DeviceMethods {
  openDatabase(encryptionKey: string): Promise<void>;
  executeSql(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  closeDatabase(): Promise<void>;
  deleteDatabase(): Promise<void>;
  readKey(): Promise<string | null>;
  writeKey(key: string): Promise<void>;
  deleteKey(): Promise<void>;
  connectSocket(socketId: number, endpoint: Endpoint, timeoutMs: number): Promise<void>;
  writeBytes(socketId: number, bytes: string): Promise<void>;
  readBytes(socketId: number, byteCount: number): Promise<string>;
  upgradeToTls(
    socketId: number,
    serverName: string,
  ): Promise<{ certificateDer: string; systemTrusted: boolean }>;
  startReading(socketId: number): Promise<void>;
  closeSocket(socketId: number): Promise<void>;
}

export interface Sample {
  readonly name: string;
  readonly text: string;
  /** The frames of an animated QR code that carries `text`. */
  readonly animatedFrames: readonly string[];
}

export interface ServerSwitches {
  readonly isServerSlow: boolean;
  readonly isProxyRunning: boolean;
}

/** The actions of the control panel. Those that return a string describe what they did. */
export interface PanelMethods {
  listSamples(): Promise<Sample[]>;
  getServerSwitches(): Promise<ServerSwitches>;
  setServerSwitches(switches: ServerSwitches): Promise<void>;
  deleteAppData(): Promise<string>;
  restoreSampleWallets(): Promise<string>;
  receivePayment(): Promise<string>;
  mineBlock(): Promise<string>;
  reorganizeChain(): Promise<string>;
}

export type BridgeMethods = DeviceMethods & PanelMethods;

export interface BridgeRequest {
  readonly id: number;
  readonly method: keyof BridgeMethods;
  readonly parameters: unknown[];
}

/** `bytes` is null when the peer closed the socket. */
export interface SocketEvent {
  readonly type: 'socket';
  readonly socketId: number;
  readonly bytes: string | null;
}

export type BridgeMessage =
  | { readonly type: 'result'; readonly id: number; readonly result: unknown }
  | { readonly type: 'error'; readonly id: number; readonly message: string }
  | SocketEvent;
