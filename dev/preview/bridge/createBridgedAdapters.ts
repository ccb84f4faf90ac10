import { base64 } from '@scure/base';
import type { DeviceServices } from '../../../src/core/application/ports/deviceServices';
import type { Socket } from '../../../src/core/application/ports/socket';
import type { BridgeClient } from './BridgeClient';

/** Browser adapters for real SQLCipher and real sockets in the dev process. */
export function createBridgedAdapters(
  bridge: BridgeClient,
): Pick<DeviceServices, 'databaseFile' | 'keyStore' | 'connectSocket'> {
  let nextSocketId = 0;
  return {
    databaseFile: {
      async open(encryptionKey) {
        await bridge.callMethod('openDatabase', encryptionKey);
        return {
          execute: (sql, parameters) => bridge.callMethod('executeSql', sql, parameters),
          close: () => bridge.callMethod('closeDatabase'),
        };
      },
      delete: () => bridge.callMethod('deleteDatabase'),
    },
    keyStore: {
      readKey: () => bridge.callMethod('readKey'),
      writeKey: key => bridge.callMethod('writeKey', key),
      deleteKey: () => bridge.callMethod('deleteKey'),
    },
    async connectSocket(endpoint, timeoutMs) {
      const socketId = nextSocketId++;
      await bridge.callMethod('connectSocket', socketId, endpoint, timeoutMs);
      return createBridgedSocket(bridge, socketId);
    },
  };
}

function createBridgedSocket(bridge: BridgeClient, socketId: number): Socket {
  return {
    write(bytes) {
      void bridge.callMethod('writeBytes', socketId, base64.encode(bytes));
    },
    readBytes: async byteCount =>
      base64.decode(await bridge.callMethod('readBytes', socketId, byteCount)),
    async upgradeToTls(serverName) {
      const certificate = await bridge.callMethod('upgradeToTls', socketId, serverName);
      return { ...certificate, certificateDer: base64.decode(certificate.certificateDer) };
    },
    startReading(listener) {
      bridge.socketListeners.set(socketId, ({ bytes }) =>
        bytes === null ? listener.onClose() : listener.onData(base64.decode(bytes)),
      );
      void bridge.callMethod('startReading', socketId);
    },
    close() {
      bridge.socketListeners.delete(socketId);
      void bridge.callMethod('closeSocket', socketId);
    },
  };
}
