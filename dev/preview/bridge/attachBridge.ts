import type { IncomingMessage, Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { type WebSocket, WebSocketServer } from 'ws';
import type { DeviceServices } from '../../../src/core/application/ports/deviceServices';
import { BridgedDevice } from './BridgedDevice';
import { isPreviewOrigin } from './guards';
import {
  BRIDGE_PATH,
  type BridgeMessage,
  type BridgeMethods,
  type BridgeRequest,
  type PanelMethods,
} from './protocol';

export interface BridgeTarget {
  readonly device: DeviceServices;
  /** The pages that are connected. The bridge adds and removes them. */
  readonly bridgedDevices: Set<BridgedDevice>;
  readonly panelMethods?: PanelMethods;
}

/** Serves the WebSocket at `BRIDGE_PATH`. `findTarget` receives the page's `session` parameter. */
export function attachBridge(
  httpServer: Server,
  findTarget: (sessionId: string) => BridgeTarget | undefined,
): void {
  const webSocketServer = new WebSocketServer({ noServer: true });
  httpServer.on('upgrade', (request: IncomingMessage, socket, head) => {
    const [path, query] = (request.url ?? '').split('?');
    if (path !== BRIDGE_PATH) {
      return; // Vite's own WebSocket shares this server.
    }
    const { port } = httpServer.address() as AddressInfo;
    const target = findTarget(new URLSearchParams(query).get('session') ?? '');
    if (!isPreviewOrigin(request.headers.origin, port) || target === undefined) {
      socket.on('error', () => socket.destroy()).end('HTTP/1.1 403 Forbidden\r\n\r\n');
      return;
    }
    webSocketServer.handleUpgrade(request, socket, head, webSocket => servePage(webSocket, target));
  });
}

function servePage(webSocket: WebSocket, target: BridgeTarget): void {
  const sendMessage = (message: BridgeMessage): void => webSocket.send(JSON.stringify(message));
  const bridgedDevice = new BridgedDevice(target.device, sendMessage);
  const methods: Partial<BridgeMethods> = { ...bridgedDevice.methods, ...target.panelMethods };
  target.bridgedDevices.add(bridgedDevice);

  webSocket.on('message', async data => {
    const { id, method, parameters } = JSON.parse(data.toString()) as BridgeRequest;
    try {
      const handleRequest = methods[method] as (...values: unknown[]) => Promise<unknown>;
      sendMessage({ type: 'result', id, result: await handleRequest(...parameters) });
    } catch (error) {
      sendMessage({ type: 'error', id, message: String(error) });
    }
  });
  webSocket.on('error', () => webSocket.terminate());
  webSocket.on('close', () => {
    target.bridgedDevices.delete(bridgedDevice);
    void bridgedDevice.releaseResources();
  });
}
