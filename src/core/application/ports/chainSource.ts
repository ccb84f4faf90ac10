import type { SourceConfig } from '../../domain/source/types';
import type { BlockHeader, HistoryEntry, Outpoint } from '../../domain/transaction/types';

export interface UnspentOutput extends Outpoint {
  readonly valueSats: number;
}

/**
 * One connection to a server, after the handshake. Every call rejects with an `AppError` that has
 * a `SourceErrorCode`. A call whose `signal` is aborted before it is written is never written.
 */
export interface ChainSource {
  readonly genesisHash: string;
  /** The tip from the handshake, the last notification or the last `getTip`, without a request. */
  readonly latestTip: BlockHeader;
  getTip(signal: AbortSignal): Promise<BlockHeader>;
  getBlockHeader(height: number, signal: AbortSignal): Promise<BlockHeader>;
  /**
   * Returns the status, which is null without history, and calls `onChange` whenever it changes
   * later. A script hash that is already subscribed is answered without a request, and the same
   * `onChange` function is registered once. Rejects with `subscription_refused` past the server's
   * limit, without a request after the first refusal.
   */
  subscribeScriptHash(
    scriptHash: string,
    onChange: () => void,
    signal: AbortSignal,
  ): Promise<string | null>;
  /** Makes the next `subscribeScriptHash` of each script hash ask the server again. */
  clearStatusCache(): void;
  getHistory(scriptHash: string, signal: AbortSignal): Promise<HistoryEntry[]>;
  listUnspent(scriptHash: string, signal: AbortSignal): Promise<UnspentOutput[]>;
  /** Returns the raw transaction in hexadecimal. The caller verifies it against `txid`. */
  getTx(txid: string, signal: AbortSignal): Promise<string>;
  /** Rejects every pending call with `cancelled`. */
  close(): void;
}

export interface ChainSourceListener {
  onTipChange(): void;
  /** Called once when an established connection is lost. Not called after `close`. */
  onDisconnect(): void;
}

/** Opens a new connection. Aborting `signal` before it resolves rejects with `cancelled`. */
export type ChainSourceConnector = (
  config: SourceConfig,
  listener: ChainSourceListener,
  signal: AbortSignal,
) => Promise<ChainSource>;
