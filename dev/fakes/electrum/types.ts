/** Older Blockstream and romanz servers send a bare string. */
export type RpcError = { readonly code: number; readonly message: string } | string;

export interface LoggedRequest {
  /** The position in `FakeElectrumServer.requests`. */
  readonly index: number;
  /** Counts the server's connections from 0. */
  readonly connectionId: number;
  readonly method: string;
  readonly params: readonly unknown[];
  /** `performance.now()` on arrival. */
  readonly receivedAtMs: number;
  /** `performance.now()` when the response was written, after any latency. Null until then. */
  respondedAtMs: number | null;
}

/** What the server does with one request in place of its normal response. */
export type Interception =
  | { readonly action: 'alter'; readonly alterResult: (result: unknown) => unknown }
  | { readonly action: 'fail'; readonly error: RpcError }
  /** Writes `line` and a newline as they are. */
  | { readonly action: 'write'; readonly line: string }
  /** Answers once `until` resolves, or never without it. Other requests are still answered. */
  | { readonly action: 'stall'; readonly until?: Promise<unknown> }
  | { readonly action: 'disconnect' };

/** Runs before the response is computed, so it may also change the chain. */
export type RequestInterceptor = (request: LoggedRequest) => Interception | undefined | void;

/** Thrown by a method to answer with `error`. */
export class RpcFailure extends Error {
  constructor(
    readonly error: RpcError,
    readonly closesConnection = false,
  ) {
    super(typeof error === 'string' ? error : error.message);
  }
}
