import type { Socket } from 'node:net';
import { createInterface } from 'node:readline';
import type { FakeChain } from '../FakeChain';
import { type Admission, CostThrottle } from './CostThrottle';
import { ElectrumSession } from './ElectrumSession';
import { ResponseWriter, type TransportSettings } from './ResponseWriter';
import { type LoggedRequest, type RequestInterceptor, type RpcError, RpcFailure } from './types';

/** What a connection reads from its server. The settings are read anew at every request. */
export interface ServerState extends TransportSettings {
  readonly chain: FakeChain;
  readonly requests: LoggedRequest[];
  readonly throttlesByCost: boolean;
  readonly interceptRequest: RequestInterceptor;
}

interface RpcRequest {
  readonly id?: unknown;
  readonly method?: unknown;
  readonly params?: unknown;
}

/** One client's JSON-RPC stream. Batches are refused, since the app sends none. */
export class ServerConnection {
  private readonly session: ElectrumSession;
  private readonly writer: ResponseWriter;
  private readonly throttle = new CostThrottle();
  private isEnded = false;

  constructor(
    socket: Socket,
    private readonly connectionId: number,
    private readonly server: ServerState,
  ) {
    this.session = new ElectrumSession(server.chain, server.profile);
    this.writer = new ResponseWriter(socket, server);
    const unsubscribe = server.chain.subscribe(change =>
      this.writer.addNotifications(this.session.createNotifications(change).map(formatMessage)),
    );
    socket.on('close', () => {
      this.isEnded = true;
      this.throttle.cancelRequests();
      unsubscribe();
    });
    createInterface({ input: socket })
      .on('line', line => this.receiveLine(line))
      .on('error', () => socket.destroy());
  }

  private receiveLine(line: string): void {
    if (this.isEnded) {
      return;
    }
    const { id = null, method, params = [] } = parseRequest(line);
    if (typeof method !== 'string' || !Array.isArray(params)) {
      const error: RpcError = { code: -32700, message: 'invalid JSON' };
      this.writer.addResponse(formatMessage({ error, id: null }), null);
      return;
    }
    const request: LoggedRequest = {
      index: this.server.requests.length,
      connectionId: this.connectionId,
      method,
      params,
      receivedAtMs: performance.now(),
      respondedAtMs: null,
    };
    this.server.requests.push(request);
    if (this.server.throttlesByCost) {
      this.throttle.scheduleRequest(admission => this.handleAdmission(id, request, admission));
    } else {
      this.handleRequest(id, request);
    }
  }

  private handleAdmission(id: unknown, request: LoggedRequest, admission: Admission): void {
    if (admission === 'admitted') {
      this.handleRequest(id, request);
    } else if (admission === 'timed_out') {
      const error = { code: -102, message: 'server busy - request timed out' };
      this.sendResponse(id, request, { error });
    } else {
      const error = { code: -101, message: 'excessive resource usage' };
      this.sendResponse(id, request, { error });
      this.endConnection();
    }
  }

  private handleRequest(id: unknown, request: LoggedRequest): void {
    const interception = this.server.interceptRequest(request);
    switch (interception?.action) {
      case undefined:
        return this.answerRequest(id, request);
      case 'alter':
        return this.answerRequest(id, request, interception.alterResult);
      case 'fail':
        return this.sendResponse(id, request, { error: interception.error });
      case 'write':
        return this.writer.addResponse(interception.line, request);
      case 'stall':
        void interception.until?.then(() => this.answerRequest(id, request));
        return;
      case 'disconnect':
        return this.endConnection();
    }
  }

  private answerRequest(
    id: unknown,
    request: LoggedRequest,
    alterResult = (result: unknown) => result,
  ): void {
    try {
      const result = alterResult(this.session.callMethod(request.method, request.params));
      this.sendResponse(id, request, { result });
    } catch (failure) {
      if (!(failure instanceof RpcFailure)) {
        throw failure;
      }
      this.sendResponse(id, request, { error: failure.error });
      if (failure.closesConnection) {
        this.endConnection();
      }
    }
  }

  private sendResponse(
    id: unknown,
    request: LoggedRequest,
    outcome: { result: unknown } | { error: RpcError },
  ): void {
    const text = formatMessage({ ...outcome, id });
    const byteCount = text.length + JSON.stringify([request.method, request.params]).length;
    this.throttle.chargeRequest(request.method, byteCount, 'error' in outcome);
    this.writer.addResponse(text, request);
  }

  private endConnection(): void {
    this.isEnded = true;
    this.throttle.cancelRequests();
    this.writer.endConnection();
  }
}

function parseRequest(line: string): RpcRequest {
  try {
    return (JSON.parse(line) as RpcRequest | null) ?? {};
  } catch {
    return {};
  }
}

function formatMessage(fields: object): string {
  return JSON.stringify({ jsonrpc: '2.0', ...fields });
}
