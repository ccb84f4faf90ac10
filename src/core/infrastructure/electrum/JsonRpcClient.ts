import { utf8ToBytes } from '@noble/hashes/utils.js';
import { createCancellationError } from '../../application/abort';
import type { Clock } from '../../application/ports/deviceServices';
import type { Socket } from '../../application/ports/socket';
import { AppError, hasErrorCode } from '../../domain/errors/AppError';
import { classifyServerError, createMalformedError } from './electrumErrors';
import { isRecord } from './isRecord';
import { LineFramer } from './LineFramer';
import { Queue } from './Queue';
import type { RequestWindow } from './RequestWindow';

export const REQUEST_TIMEOUT_MS = 15_000;
export const IDLE_INTERVAL_MS = 60_000;

export interface JsonRpcRequest<Result> {
  readonly method: string;
  readonly params: readonly unknown[];
  /** Runs as the response is read, so in wire order with notifications. A throw rejects the call. */
  readonly readResult: (result: unknown) => Result;
}

export interface JsonRpcListener {
  /** A throw fails the connection. */
  onNotification(method: string, params: readonly unknown[]): void;
  /** Called after `IDLE_INTERVAL_MS` with no request in flight. */
  onIdle(): void;
  /** Called once when the connection fails. Not called after `close`. */
  onFailure(): void;
}

interface Call extends JsonRpcRequest<unknown> {
  readonly signal: AbortSignal | undefined;
  readonly resolve: (result: unknown) => void;
  readonly reject: (error: unknown) => void;
  writtenAt: number;
}

function parseMessage(line: string): Record<string, unknown> {
  let message: unknown;
  try {
    message = JSON.parse(line);
  } catch {
    throw createMalformedError('a line of JSON');
  }
  if (!isRecord(message)) {
    throw createMalformedError('a JSON object');
  }
  return message;
}

/** Pipelines single requests over one socket, and matches the responses by id. */
export class JsonRpcClient {
  private readonly framer = new LineFramer();
  private readonly subscriptionQueue = new Queue<Call>();
  private readonly requestQueue = new Queue<Call>();
  private readonly callsInFlight = new Map<number, Call>();
  /** One abort listener per signal: adding one per call takes quadratic time. */
  private readonly watchedSignals = new Set<AbortSignal>();
  private nextId = 0;
  /** Ids ascend in the order written. Equals `nextId` when nothing is in flight. */
  private oldestId = 0;
  private isFlushScheduled = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private terminalError: unknown = null;

  constructor(
    private readonly socket: Socket,
    private readonly listener: JsonRpcListener,
    private readonly clock: Clock,
    private readonly requestWindow: RequestWindow,
  ) {
    socket.startReading({
      onData: chunk => this.handleChunk(chunk),
      onClose: () => this.fail(new AppError('connection_closed', 'the peer closed the socket')),
    });
  }

  /** Throws the error that ended the connection, or `cancelled` when `signal` is aborted. */
  assertUsable(signal?: AbortSignal): void {
    if (signal?.aborted) {
      throw createCancellationError();
    }
    if (this.terminalError !== null) {
      throw this.terminalError;
    }
  }

  /** A `*.subscribe` request is written before other queued ones, since it discovers more work. */
  call<Result>(request: JsonRpcRequest<Result>, signal?: AbortSignal): Promise<Result> {
    return new Promise<unknown>((resolve, reject) => {
      this.assertUsable(signal);
      const { method, params, readResult } = request;
      const queue = method.endsWith('.subscribe') ? this.subscriptionQueue : this.requestQueue;
      queue.enqueue({ method, params, readResult, signal, resolve, reject, writtenAt: 0 });
      this.watchSignal(signal);
      this.scheduleFlush();
    }) as Promise<Result>;
  }

  /** Rejects the calls of `method` that are not written yet. */
  rejectQueuedCalls(method: string, error: AppError): void {
    this.removeQueuedCalls(call => call.method === method).forEach(call => call.reject(error));
  }

  close(): void {
    if (this.terminalError === null) {
      this.terminate(createCancellationError());
    }
  }

  private scheduleFlush(): void {
    if (!this.isFlushScheduled) {
      this.isFlushScheduled = true;
      void Promise.resolve().then(() => this.flush());
    }
  }

  /** Writes as many queued calls as the window allows, in one socket write. */
  private flush(): void {
    this.isFlushScheduled = false;
    const wasIdle = this.callsInFlight.size === 0;
    const now = this.clock.now();
    const lines: string[] = [];
    while (this.requestWindow.hasCapacity(this.callsInFlight.size)) {
      const call = this.subscriptionQueue.dequeue() ?? this.requestQueue.dequeue();
      if (call === undefined) {
        break;
      }
      const id = this.nextId++;
      call.writtenAt = now;
      this.callsInFlight.set(id, call);
      lines.push(JSON.stringify({ jsonrpc: '2.0', id, method: call.method, params: call.params }));
    }
    if (lines.length > 0) {
      if (wasIdle) {
        this.restartTimer();
      }
      this.socket.write(utf8ToBytes(`${lines.join('\n')}\n`));
    } else if (wasIdle) {
      this.releaseSignals();
    }
  }

  private handleChunk(chunk: Uint8Array): void {
    const previousOldestId = this.oldestId;
    try {
      for (const line of this.framer.addChunk(chunk)) {
        if (this.terminalError === null && line.trim() !== '') {
          this.handleMessage(parseMessage(line));
        }
      }
    } catch (error) {
      this.fail(error);
    }
    if (this.terminalError === null) {
      if (this.oldestId !== previousOldestId) {
        this.restartTimer();
      }
      this.scheduleFlush();
    }
  }

  private handleMessage(message: Record<string, unknown>): void {
    const { id, method, params, error } = message;
    if (typeof id === 'number') {
      this.handleResponse(id, message);
    } else if (typeof method === 'string') {
      this.listener.onNotification(method, Array.isArray(params) ? params : []);
    } else if (error) {
      // Any request in flight may be the one that failed.
      throw classifyServerError(error, null);
    } else {
      throw createMalformedError('a response or a notification');
    }
  }

  private handleResponse(id: number, { result, error }: Record<string, unknown>): void {
    const call = this.callsInFlight.get(id);
    if (call === undefined) {
      throw createMalformedError(`the id of a request in flight, received ${id}`);
    }
    this.callsInFlight.delete(id);
    while (this.oldestId < this.nextId && !this.callsInFlight.has(this.oldestId)) {
      this.oldestId++;
    }
    this.requestWindow.recordLatency(this.clock.now() - call.writtenAt);
    if (error !== undefined && error !== null) {
      const serverError = classifyServerError(error, call.method);
      this.shrinkWindowOnOverload(serverError);
      call.reject(serverError);
      return;
    }
    try {
      call.resolve(call.readResult(result));
    } catch (validationError) {
      call.reject(validationError);
    }
  }

  /**
   * A call's timeout runs from when it is written or an earlier call was last answered. The oldest
   * call therefore always has the nearest deadline, and one timer serves every call.
   */
  private restartTimer(): void {
    clearTimeout(this.timer);
    this.timer =
      this.callsInFlight.size === 0
        ? setTimeout(() => this.listener.onIdle(), IDLE_INTERVAL_MS)
        : setTimeout(() => this.handleTimeout(), REQUEST_TIMEOUT_MS);
  }

  private handleTimeout(): void {
    const method = this.callsInFlight.get(this.oldestId)?.method;
    this.fail(
      new AppError('request_timeout', `no response to ${method} in ${REQUEST_TIMEOUT_MS} ms`),
    );
  }

  private watchSignal(signal: AbortSignal | undefined): void {
    if (signal !== undefined && !this.watchedSignals.has(signal)) {
      this.watchedSignals.add(signal);
      signal.addEventListener('abort', this.rejectAbortedCalls);
    }
  }

  private releaseSignals(): void {
    this.watchedSignals.forEach(signal =>
      signal.removeEventListener('abort', this.rejectAbortedCalls),
    );
    this.watchedSignals.clear();
  }

  /** A written call stays in `callsInFlight`, because the server still answers it. */
  private readonly rejectAbortedCalls = (): void => {
    const isAborted = (call: Call): boolean => call.signal?.aborted === true;
    const error = createCancellationError();
    [...this.callsInFlight.values()]
      .filter(isAborted)
      .concat(this.removeQueuedCalls(isAborted))
      .forEach(call => call.reject(error));
  };

  private removeQueuedCalls(predicate: (call: Call) => boolean): Call[] {
    return this.subscriptionQueue
      .removeWhere(predicate)
      .concat(this.requestQueue.removeWhere(predicate));
  }

  private fail(error: unknown): void {
    if (this.terminalError === null) {
      this.shrinkWindowOnOverload(error);
      this.terminate(error);
      this.listener.onFailure();
    }
  }

  private shrinkWindowOnOverload(error: unknown): void {
    if (hasErrorCode(error, 'request_timeout', 'server_busy')) {
      this.requestWindow.recordOverload(this.callsInFlight.size);
    }
  }

  private terminate(error: unknown): void {
    this.terminalError = error;
    clearTimeout(this.timer);
    this.releaseSignals();
    this.socket.close();
    [...this.callsInFlight.values()]
      .concat(this.removeQueuedCalls(() => true))
      .forEach(call => call.reject(error));
    this.callsInFlight.clear();
  }
}
