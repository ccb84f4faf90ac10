import { AppError } from '../../domain/errors/AppError';
import type { SourceErrorCode } from '../../domain/errors/sourceErrorCodes';
import { isRecord } from './isRecord';

const MAX_SERVER_TEXT_LENGTH = 200;

/**
 * The first match applies. Numeric codes differ between servers and versions, and older electrs
 * sends none, so the message decides.
 */
const ERROR_CODES_BY_MESSAGE: readonly (readonly [RegExp, SourceErrorCode])[] = [
  [/subscription limit|too many subscriptions/i, 'subscription_refused'],
  [/history too large|too many (history|unspent)|index entries/i, 'history_too_large'],
  [/response too large|exceeds max_response_bytes/i, 'response_too_large'],
  [/server busy|excessive resource|budget exhausted|timed out|chaintip moved/i, 'server_busy'],
  [/unavailable index/i, 'server_indexing'],
  [/unsupported protocol version/i, 'protocol_unsupported'],
  [
    /no such (mempool|transaction)|missing transaction|no transaction matching/i,
    'transaction_not_found',
  ],
];

/** The code under which ElectrumX and romanz/electrs forward an error of Bitcoin Core. */
const DAEMON_ERROR = 2;

/** `method` is null for an error that names no request. The server's text is never shown. */
export function classifyServerError(error: unknown, method: string | null): AppError {
  const { code, message } = isRecord(error) ? error : { code: null, message: error };
  const text = typeof message === 'string' ? message.slice(0, MAX_SERVER_TEXT_LENGTH) : '';
  const errorCode =
    ERROR_CODES_BY_MESSAGE.find(([pattern]) => pattern.test(text))?.[1] ??
    classifyByMethod(method, code);
  return new AppError(errorCode, `${method ?? 'a request'} failed: ${JSON.stringify(text)}`);
}

function classifyByMethod(method: string | null, code: unknown): SourceErrorCode {
  if (method === 'blockchain.transaction.get' && code === DAEMON_ERROR) {
    return 'transaction_not_found';
  }
  // Whatever the server's reason, the history can take the place of a subscription.
  return method === 'blockchain.scripthash.subscribe' ? 'subscription_refused' : 'server_error';
}

export function createMalformedError(expectation: string): AppError {
  return new AppError('response_malformed', `expected ${expectation}`);
}
