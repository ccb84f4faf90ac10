import type { Socket } from '../../../src/core/application/ports/socket';
import type { DeviceServices } from '../../../src/core/application/ports/deviceServices';
import type { SqlConnection } from '../../../src/core/application/ports/storage';
import type { DeviceMethods, SocketEvent } from './protocol';

type NodeDevice = Pick<DeviceServices, 'databaseFile' | 'keyStore' | 'connectSocket'>;

/** The database connection and the sockets that one page holds in the dev process. */
export class BridgedDevice {
  private database: SqlConnection | null = null;
  private readonly sockets = new Map<number, Socket>();

  constructor(
    private readonly device: NodeDevice,
    private readonly sendEvent: (event: SocketEvent) => void,
  ) {}

  readonly methods: DeviceMethods = {
    openDatabase: async encryptionKey => {
      await this.methods.closeDatabase();
      this.database = await this.device.databaseFile.open(encryptionKey);
    },
    executeSql: async (sql, parameters) => {
      if (this.database === null) {
        throw new Error('the database is not open');
      }
      return this.database.execute(sql, parameters);
    },
    closeDatabase: async () => {
      const { database } = this;
      this.database = null;
      await database?.close();
    },
    deleteDatabase: () => this.device.databaseFile.delete(),
    readKey: () => this.device.keyStore.readKey(),
    writeKey: key => this.device.keyStore.writeKey(key),
    deleteKey: () => this.device.keyStore.deleteKey(),
    connectSocket: async (socketId, endpoint, timeoutMs) => {
      this.sockets.set(socketId, await this.device.connectSocket(endpoint, timeoutMs));
    },
    writeBytes: async (socketId, bytes) => {
      this.sockets.get(socketId)?.write(Buffer.from(bytes, 'base64'));
    },
    readBytes: async (socketId, byteCount) =>
      encodeBase64(await this.getSocket(socketId).readBytes(byteCount)),
    upgradeToTls: async (socketId, serverName) => {
      const certificate = await this.getSocket(socketId).upgradeToTls(serverName);
      return { ...certificate, certificateDer: encodeBase64(certificate.certificateDer) };
    },
    startReading: async socketId => {
      this.sockets.get(socketId)?.startReading({
        onData: bytes => this.sendEvent({ type: 'socket', socketId, bytes: encodeBase64(bytes) }),
        onClose: () => this.sendEvent({ type: 'socket', socketId, bytes: null }),
      });
    },
    closeSocket: async socketId => {
      this.sockets.get(socketId)?.close();
      this.sockets.delete(socketId);
    },
  };

  /** Has the effect of the app's process ending: an open transaction is rolled back. */
  async releaseResources(): Promise<void> {
    this.sockets.forEach(socket => socket.close());
    this.sockets.clear();
    await this.methods.closeDatabase();
  }

  private getSocket(socketId: number): Socket {
    const socket = this.sockets.get(socketId);
    if (socket === undefined) {
      throw new Error(`socket ${socketId} is not open`);
    }
    return socket;
  }
}

function encodeBase64(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('base64');
}
