import { BRIDGE_PATH, type BridgeMessage, type BridgeMethods, type SocketEvent } from './protocol';

interface PendingCall {
  readonly resolve: (result: unknown) => void;
  readonly reject: (error: Error) => void;
}

/** The page's end of the bridge. */
export class BridgeClient {
  readonly socketListeners = new Map<number, (event: SocketEvent) => void>();
  /** The number of messages received from the dev process. */
  messageCount = 0;
  private readonly webSocket: WebSocket;
  private readonly opening: Promise<unknown>;
  private readonly pendingCalls = new Map<number, PendingCall>();
  private nextId = 0;

  constructor(sessionId = '') {
    this.webSocket = new WebSocket(`ws://${location.host}${BRIDGE_PATH}?session=${sessionId}`);
    this.webSocket.onmessage = event => this.receiveMessage(JSON.parse(event.data));
    this.opening = new Promise((resolve, reject) => {
      this.webSocket.onopen = resolve;
      this.webSocket.onerror = () => reject(new Error('the dev process refused the bridge'));
    });
  }

  get hasPendingCalls(): boolean {
    return this.webSocket.readyState === WebSocket.CONNECTING || this.pendingCalls.size > 0;
  }

  async callMethod<Method extends keyof BridgeMethods>(
    method: Method,
    ...parameters: Parameters<BridgeMethods[Method]>
  ): Promise<Awaited<ReturnType<BridgeMethods[Method]>>> {
    await this.opening;
    const id = this.nextId++;
    this.webSocket.send(JSON.stringify({ id, method, parameters }));
    const result = await new Promise((resolve, reject) => {
      this.pendingCalls.set(id, { resolve, reject });
    });
    return result as Awaited<ReturnType<BridgeMethods[Method]>>;
  }

  private receiveMessage(message: BridgeMessage): void {
    this.messageCount += 1;
    if (message.type === 'socket') {
      this.socketListeners.get(message.socketId)?.(message);
      return;
    }
    const call = this.pendingCalls.get(message.id);
    this.pendingCalls.delete(message.id);
    if (message.type === 'result') {
      call?.resolve(message.result);
    } else {
      call?.reject(new Error(message.message));
    }
  }
}
