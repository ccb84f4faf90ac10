import type { RpcError } from './types';

/** The default behaviour of one server program, as read in its source. */
export interface ServerProfile {
  readonly software: string;
  readonly maxProtocolVersion: '1.4' | '1.4.2';
  /** Closes the connection when the first request is not `server.version`. */
  readonly requiresVersionFirst: boolean;
  readonly rejectsSecondVersion: boolean;
  /** When false, the responses to requests that arrive together are written in reverse. */
  readonly respondsInOrder: boolean;
  /** Pads each write with spaces to 1,024 bytes or a higher power of two. */
  readonly padsOutput: boolean;
  /** The order of a history's mempool entries. Both txid orders put height 0 before -1. */
  readonly mempoolOrder: 'display_txid' | 'internal_txid' | 'arrival';
  readonly maxSubscriptionCount: number;
  readonly maxHistoryLength: number;
  readonly subscriptionLimitError: RpcError;
  readonly historyLimitError: RpcError;
  /** Past `maxHistoryLength`, `subscribe` either fails or reports no history. */
  readonly hidesLongHistoryOnSubscribe: boolean;
  readonly unknownTransactionError: RpcError;
}

const CORE_UNKNOWN_TRANSACTION_MESSAGE =
  'No such mempool or blockchain transaction. Use gettransaction for wallet transactions.';

const electrumx: ServerProfile = {
  software: 'ElectrumX 1.20.1',
  maxProtocolVersion: '1.4.2',
  requiresVersionFirst: true,
  rejectsSecondVersion: true,
  respondsInOrder: false,
  padsOutput: true,
  mempoolOrder: 'display_txid',
  maxSubscriptionCount: Infinity,
  maxHistoryLength: 81_800,
  subscriptionLimitError: { code: 1, message: 'subscription limit reached' },
  historyLimitError: { code: 1, message: 'history too large' },
  hidesLongHistoryOnSubscribe: false,
  unknownTransactionError: {
    code: 2,
    message: `daemon error: DaemonError({'code': -5, 'message': '${CORE_UNKNOWN_TRANSACTION_MESSAGE}'})`,
  },
};

const fulcrum: ServerProfile = {
  ...electrumx,
  software: 'Fulcrum 2.1.4',
  requiresVersionFirst: false,
  padsOutput: false,
  maxSubscriptionCount: 75_000,
  maxHistoryLength: 125_000,
  subscriptionLimitError: { code: 4, message: 'Subscription limit reached' },
  historyLimitError: { code: 4, message: 'History too large (limit: 125000)' },
  hidesLongHistoryOnSubscribe: true,
};

const romanz: ServerProfile = {
  ...electrumx,
  software: 'electrs/0.12.1',
  maxProtocolVersion: '1.4',
  requiresVersionFirst: false,
  rejectsSecondVersion: false,
  respondsInOrder: true,
  padsOutput: false,
  mempoolOrder: 'internal_txid',
  maxHistoryLength: Infinity,
  historyLimitError: { code: 1, message: '>200 index entries, query may take too long' },
  unknownTransactionError: { code: 2, message: CORE_UNKNOWN_TRANSACTION_MESSAGE },
};

const blockstream: ServerProfile = {
  ...romanz,
  software: 'electrs-esplora 0.4.1',
  mempoolOrder: 'arrival',
  maxSubscriptionCount: 10_000,
  maxHistoryLength: 500,
  subscriptionLimitError: {
    code: 1,
    message: 'Too many subscriptions on this connection (limit: 10000)',
  },
  historyLimitError: 'Too many history entries',
  unknownTransactionError: 'missing transaction',
};

const mempool: ServerProfile = {
  ...blockstream,
  software: 'mempool-electrs 3.3.0',
  maxSubscriptionCount: 100,
  subscriptionLimitError: {
    code: -32603,
    message: 'subscription limit reached (100 max per client)',
  },
  historyLimitError: {
    code: -32603,
    message: 'Too many history transactions (>500). Contact support to raise limits.',
  },
  unknownTransactionError: { code: -32603, message: 'missing transaction' },
};

export const SERVER_PROFILES = { electrumx, fulcrum, romanz, blockstream, mempool };

export type ProfileName = keyof typeof SERVER_PROFILES;

export const PROFILE_NAMES = Object.keys(SERVER_PROFILES) as ProfileName[];
