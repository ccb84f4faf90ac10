import type { Socket } from '../../src/core/application/ports/socket';

/** Lets pending promise callbacks run, without a timer. */
export async function flushMicrotasks() {
  for (let i = 0; i < 20; i++) {
    await Promise.resolve();
  }
}

/** An in-memory socket whose peer is the test. */
export class ScriptedSocket implements Socket {
  writes: Buffer[] = [];
  /** The JSON-RPC requests written after `startReading`. */
  requests: { id: number; method: string; params: unknown[] }[] = [];
  isClosed = false;
  onRequest = (_request: any) => {};
  private listener: any = null;
  private readableBytes: number[];

  /** `readBytes` returns `readableBytes` in order, and never resolves past their end. */
  constructor(readableBytes: number[] = []) {
    this.readableBytes = [...readableBytes];
  }

  get unreadBytes() {
    return this.readableBytes;
  }

  write(bytes: Uint8Array) {
    this.writes.push(Buffer.from(bytes));
    if (this.listener !== null) {
      for (const line of Buffer.from(bytes).toString().trimEnd().split('\n')) {
        const request = JSON.parse(line);
        this.requests.push(request);
        this.onRequest(request);
      }
    }
  }

  readBytes(byteCount: number): Promise<Uint8Array> {
    return byteCount <= this.readableBytes.length
      ? Promise.resolve(Uint8Array.from(this.readableBytes.splice(0, byteCount)))
      : new Promise(() => {});
  }

  upgradeToTls(): Promise<never> {
    return new Promise(() => {});
  }

  startReading(listener: any) {
    this.listener = listener;
  }

  close() {
    this.isClosed = true;
  }

  receiveBytes(data: string | Uint8Array) {
    this.listener.onData(Buffer.from(data));
  }

  /** Delivers `messages` in one read. */
  receive(...messages: object[]) {
    this.receiveBytes(messages.map(message => `${JSON.stringify(message)}\n`).join(''));
  }

  closeFromPeer() {
    this.listener.onClose();
  }
}
