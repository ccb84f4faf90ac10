import { assertNotAborted, createCancellationError } from '../../src/core/application/abort';
import type {
  ChainSource,
  ChainSourceConnector,
  ChainSourceListener,
  UnspentOutput,
} from '../../src/core/application/ports/chainSource';
import { AppError } from '../../src/core/domain/errors/AppError';
import type { SourceConfig } from '../../src/core/domain/source/types';
import type { BlockHeader, HistoryEntry } from '../../src/core/domain/transaction/types';
import { computeStatus } from './chain/hashes';
import type { ChainChange, FakeBlock } from './chain/types';
import type { FakeChain } from './FakeChain';

export interface ChainSourceCall {
  /** The index of the connection in `FakeConnector.configs`. */
  readonly connectionId: number;
  readonly method:
    'getTip' | 'getBlockHeader' | 'subscribeScriptHash' | 'getHistory' | 'listUnspent' | 'getTx';
  /** The script hash, txid or height. */
  readonly parameter: string | number | null;
}

/** Serves one chain without sockets. Pass `connect` to `createServices`. */
export class FakeConnector {
  /** The configuration of every connection attempt, refused ones included. */
  readonly configs: SourceConfig[] = [];
  /** Every call that a real client would send to its server. */
  readonly calls: ChainSourceCall[] = [];
  /** While set, `connect` rejects with it. */
  connectionError: AppError | null = null;
  /** Runs before each call is answered: throw to refuse it, or return a promise to delay it. */
  beforeCall: (call: ChainSourceCall) => unknown = () => undefined;
  private readonly sources: FakeChainSource[] = [];

  constructor(readonly chain: FakeChain) {}

  readonly connect: ChainSourceConnector = async (config, listener, signal) => {
    const connectionId = this.configs.push(config) - 1;
    assertNotAborted(signal);
    if (this.connectionError !== null) {
      throw this.connectionError;
    }
    const source = new FakeChainSource(this, connectionId, listener);
    this.sources.push(source);
    return source;
  };

  get openConnectionCount(): number {
    return this.sources.filter(source => source.isOpen).length;
  }

  /** Simulates the loss of every open connection. */
  disconnectAll(): void {
    this.sources.filter(source => source.isOpen).forEach(source => source.disconnect());
  }
}

class FakeChainSource implements ChainSource {
  readonly genesisHash: string;
  private readonly chain: FakeChain;
  private readonly changeListeners = new Map<string, Set<() => void>>();
  private readonly cachedStatuses = new Map<string, string | null>();
  private readonly pendingRejections = new Set<(error: AppError) => void>();
  private readonly unsubscribeFromChain: () => void;
  private closeError: AppError | null = null;

  constructor(
    private readonly connector: FakeConnector,
    private readonly connectionId: number,
    private readonly listener: ChainSourceListener,
  ) {
    this.chain = connector.chain;
    this.genesisHash = this.chain.genesisHash;
    this.unsubscribeFromChain = this.chain.subscribe(change => this.notifyListeners(change));
  }

  get isOpen(): boolean {
    return this.closeError === null;
  }

  get latestTip(): BlockHeader {
    return toBlockHeader(this.chain.tip);
  }

  getTip(signal: AbortSignal): Promise<BlockHeader> {
    return this.answerCall('getTip', null, signal, () => this.latestTip);
  }

  getBlockHeader(height: number, signal: AbortSignal): Promise<BlockHeader> {
    return this.answerCall('getBlockHeader', height, signal, () => {
      if (height > this.chain.tip.height) {
        throw new AppError('server_error', `height ${height} is above the tip`);
      }
      return toBlockHeader(this.chain.getBlock(height));
    });
  }

  async subscribeScriptHash(
    scriptHash: string,
    onChange: () => void,
    signal: AbortSignal,
  ): Promise<string | null> {
    const listeners = this.changeListeners.get(scriptHash) ?? new Set();
    this.changeListeners.set(scriptHash, listeners.add(onChange));
    const cachedStatus = this.cachedStatuses.get(scriptHash);
    if (cachedStatus !== undefined) {
      return cachedStatus;
    }
    return this.answerCall('subscribeScriptHash', scriptHash, signal, () =>
      this.refreshStatus(scriptHash),
    );
  }

  clearStatusCache(): void {
    this.cachedStatuses.clear();
  }

  getHistory(scriptHash: string, signal: AbortSignal): Promise<HistoryEntry[]> {
    return this.answerCall('getHistory', scriptHash, signal, () =>
      this.chain.getHistory(scriptHash),
    );
  }

  listUnspent(scriptHash: string, signal: AbortSignal): Promise<UnspentOutput[]> {
    return this.answerCall('listUnspent', scriptHash, signal, () =>
      this.chain
        .listUnspent(scriptHash)
        .map(({ txid, vout, valueSats }) => ({ txid, vout, valueSats })),
    );
  }

  getTx(txid: string, signal: AbortSignal): Promise<string> {
    return this.answerCall('getTx', txid, signal, () => {
      const transaction = this.chain.findTransaction(txid);
      if (transaction === null) {
        throw new AppError('transaction_not_found', `transaction ${txid} is not in the chain`);
      }
      return transaction.rawHex;
    });
  }

  close(): void {
    this.endConnection(createCancellationError());
  }

  disconnect(): void {
    this.endConnection(new AppError('connection_closed', 'the fake server closed the connection'));
    this.listener.onDisconnect();
  }

  private endConnection(error: AppError): void {
    this.closeError ??= error;
    this.cachedStatuses.clear();
    this.unsubscribeFromChain();
    this.pendingRejections.forEach(reject => reject(error));
  }

  private async answerCall<Result>(
    method: ChainSourceCall['method'],
    parameter: ChainSourceCall['parameter'],
    signal: AbortSignal,
    computeResult: () => Result,
  ): Promise<Result> {
    if (signal.aborted || this.closeError !== null) {
      throw this.closeError ?? createCancellationError();
    }
    const call = { connectionId: this.connectionId, method, parameter };
    this.connector.calls.push(call);
    await new Promise((resolve, reject) => {
      this.pendingRejections.add(reject);
      Promise.resolve(call)
        .then(this.connector.beforeCall)
        .then(resolve, reject)
        .finally(() => this.pendingRejections.delete(reject));
    });
    return computeResult();
  }

  private refreshStatus(scriptHash: string): string | null {
    const status = computeStatus(this.chain.getHistory(scriptHash));
    this.cachedStatuses.set(scriptHash, status);
    return status;
  }

  private notifyListeners({ hasNewTip, scriptHashes }: ChainChange): void {
    const changedScriptHashes = [...scriptHashes].filter(
      hash =>
        this.changeListeners.has(hash) &&
        this.cachedStatuses.get(hash) !== this.refreshStatus(hash),
    );
    if (hasNewTip) {
      this.listener.onTipChange();
    }
    for (const scriptHash of changedScriptHashes) {
      this.changeListeners.get(scriptHash)?.forEach(onChange => onChange());
    }
  }
}

function toBlockHeader({ height, hash, previousHash, time }: FakeBlock): BlockHeader {
  return { height, hash, previousHash, time };
}
