import { computeMerkleProof, computeStatus, fromDisplayHex } from '../chain/hashes';
import { sumValues } from '../chain/transactions';
import type { ChainChange, FakeBlock, FakeHistoryEntry } from '../chain/types';
import type { FakeChain } from '../FakeChain';
import type { ServerProfile } from './profiles';
import { RpcFailure } from './types';

const MAX_HEADER_COUNT = 2016;

/** Only desktop wallets call these, and any plausible value satisfies them. */
const CONSTANT_RESULTS: Record<string, unknown> = {
  'server.ping': null,
  'server.banner': 'Fake Electrum server',
  'server.donation_address': '',
  'server.peers.subscribe': [],
  'blockchain.estimatefee': 0.0001,
  'blockchain.relayfee': 0.00001,
  'mempool.get_fee_histogram': [],
};

export interface Notification {
  readonly method: string;
  readonly params: readonly unknown[];
}

/** The methods of protocol 1.4, and the subscriptions of one connection. It does no I/O. */
export class ElectrumSession {
  private hasVersion = false;
  private isSubscribedToHeaders = false;
  private readonly lastSentStatuses = new Map<string, string | null>();

  constructor(
    private readonly chain: FakeChain,
    private readonly profile: ServerProfile,
  ) {}

  /** Returns the result, or throws `RpcFailure`. */
  callMethod(method: string, params: readonly unknown[]): unknown {
    if (method === 'server.version') {
      return this.negotiateVersion(params[1]);
    }
    if (this.profile.requiresVersionFirst && !this.hasVersion) {
      throw new RpcFailure({ code: 1, message: 'use server.version to identify client' }, true);
    }
    switch (method) {
      case 'blockchain.headers.subscribe':
        this.isSubscribedToHeaders = true;
        return this.describeTip();
      case 'blockchain.block.header':
        return this.getBlock(parseInteger(params[0])).headerHex;
      case 'blockchain.block.headers':
        return this.getHeaders(parseInteger(params[0]), parseInteger(params[1]));
      case 'blockchain.scripthash.subscribe':
        return this.subscribeScriptHash(parseScriptHash(params[0]));
      case 'blockchain.scripthash.unsubscribe':
        return this.lastSentStatuses.delete(parseScriptHash(params[0]));
      case 'blockchain.scripthash.get_history':
        return this.getHistory(parseScriptHash(params[0]));
      case 'blockchain.scripthash.listunspent':
        return this.listUnspent(parseScriptHash(params[0]));
      case 'blockchain.scripthash.get_balance':
        return this.getBalance(parseScriptHash(params[0]));
      case 'blockchain.transaction.get':
        return this.getRawTransaction(parseTxid(params[0]), params[1] === true);
      case 'blockchain.transaction.get_merkle':
        return this.getMerkleProof(parseTxid(params[0]), parseInteger(params[1]));
    }
    if (method in CONSTANT_RESULTS) {
      return CONSTANT_RESULTS[method];
    }
    throw new RpcFailure({ code: -32601, message: `unknown method "${method}"` });
  }

  createNotifications({ hasNewTip, scriptHashes }: ChainChange): Notification[] {
    const notifications: Notification[] = [];
    if (hasNewTip && this.isSubscribedToHeaders) {
      notifications.push({ method: 'blockchain.headers.subscribe', params: [this.describeTip()] });
    }
    for (const scriptHash of [...scriptHashes].filter(hash => this.lastSentStatuses.has(hash))) {
      const status = computeStatus(this.getOrderedHistory(scriptHash));
      if (status !== this.lastSentStatuses.get(scriptHash)) {
        this.lastSentStatuses.set(scriptHash, status);
        notifications.push({
          method: 'blockchain.scripthash.subscribe',
          params: [scriptHash, status],
        });
      }
    }
    return notifications;
  }

  private negotiateVersion(requested: unknown): [string, string] {
    if (this.hasVersion && this.profile.rejectsSecondVersion) {
      throw new RpcFailure({ code: 1, message: 'server.version already sent' });
    }
    const range = [requested ?? '1.4'].flat().map(String);
    const version = [this.profile.maxProtocolVersion, '1.4'].find(
      candidate => candidate >= (range[0] ?? '') && candidate <= (range.at(-1) ?? ''),
    );
    if (version === undefined) {
      throw new RpcFailure({ code: 1, message: `unsupported protocol version: ${range}` }, true);
    }
    this.hasVersion = true;
    return [this.profile.software, version];
  }

  private describeTip(): object {
    return { hex: this.chain.tip.headerHex, height: this.chain.tip.height };
  }

  private getBlock(height: number): FakeBlock {
    if (height > this.chain.tip.height) {
      throw new RpcFailure({ code: 1, message: `height ${height} out of range` });
    }
    return this.chain.getBlock(height);
  }

  private getHeaders(startHeight: number, requestedCount: number): object {
    const availableCount = Math.max(0, this.chain.tip.height - startHeight + 1);
    const count = Math.min(requestedCount, availableCount, MAX_HEADER_COUNT);
    const blocks = Array.from({ length: count }, (_, index) => this.getBlock(startHeight + index));
    return { hex: blocks.map(block => block.headerHex).join(''), count, max: MAX_HEADER_COUNT };
  }

  private subscribeScriptHash(scriptHash: string): string | null {
    const { profile, lastSentStatuses } = this;
    const isNew = !lastSentStatuses.has(scriptHash);
    if (isNew && lastSentStatuses.size >= profile.maxSubscriptionCount) {
      throw new RpcFailure(profile.subscriptionLimitError);
    }
    const history = this.getOrderedHistory(scriptHash);
    const isTooLong = history.length > profile.maxHistoryLength;
    if (isTooLong && !profile.hidesLongHistoryOnSubscribe) {
      throw new RpcFailure(profile.historyLimitError);
    }
    const status = isTooLong ? null : computeStatus(history);
    lastSentStatuses.set(scriptHash, status);
    return status;
  }

  private getHistory(scriptHash: string): object[] {
    const history = this.getOrderedHistory(scriptHash);
    if (history.length > this.profile.maxHistoryLength) {
      throw new RpcFailure(this.profile.historyLimitError);
    }
    return history.map(({ txid, height }) =>
      height > 0
        ? { tx_hash: txid, height }
        : { tx_hash: txid, height, fee: this.chain.getFeeSats(txid) },
    );
  }

  private getOrderedHistory(scriptHash: string): FakeHistoryEntry[] {
    const history = this.chain.getHistory(scriptHash);
    const { mempoolOrder } = this.profile;
    if (mempoolOrder === 'arrival') {
      return history;
    }
    const toSortKey = ({ txid }: FakeHistoryEntry): Buffer =>
      mempoolOrder === 'display_txid' ? Buffer.from(txid, 'hex') : fromDisplayHex(txid);
    const unconfirmed = history
      .filter(entry => entry.height <= 0)
      .sort((a, b) => b.height - a.height || toSortKey(a).compare(toSortKey(b)));
    return [...history.filter(entry => entry.height > 0), ...unconfirmed];
  }

  private listUnspent(scriptHash: string): object[] {
    return this.chain.listUnspent(scriptHash).map(({ txid, vout, blockHeight, valueSats }) => ({
      tx_hash: txid,
      tx_pos: vout,
      height: blockHeight ?? 0,
      value: valueSats,
    }));
  }

  /** `confirmed` includes outputs that are spent in the mempool, so `unconfirmed` can be negative. */
  private getBalance(scriptHash: string): object {
    const balance = { confirmed: 0, unconfirmed: 0 };
    for (const { txid, height } of this.chain.getHistory(scriptHash)) {
      const { inputs, outputs } = this.chain.getTransaction(txid);
      const spentOutputs = inputs.map(input => this.chain.getOutput(input));
      balance[height > 0 ? 'confirmed' : 'unconfirmed'] +=
        sumValues(outputs.filter(output => output.scriptHash === scriptHash)) -
        sumValues(spentOutputs.filter(output => output.scriptHash === scriptHash));
    }
    return balance;
  }

  /** Every profile refuses `verbose` as Blockstream does, so no client can come to rely on it. */
  private getRawTransaction(txid: string, isVerbose: boolean): string {
    if (isVerbose) {
      const message = 'verbose transactions are currently unsupported';
      throw new RpcFailure({ code: -32603, message });
    }
    const transaction = this.chain.findTransaction(txid);
    if (transaction === null) {
      throw new RpcFailure(this.profile.unknownTransactionError);
    }
    return transaction.rawHex;
  }

  private getMerkleProof(txid: string, height: number): object {
    const { txids } = this.getBlock(height);
    const position = txids.indexOf(txid);
    if (position === -1) {
      throw new RpcFailure({ code: 1, message: `tx ${txid} not in block at height ${height}` });
    }
    const { siblings } = computeMerkleProof(txids, position);
    return { block_height: height, merkle: siblings, pos: position };
  }
}

function parseInteger(value: unknown): number {
  if (typeof value !== 'number' || !Number.isInteger(value) || value < 0) {
    throw new RpcFailure({ code: 1, message: `${value} should be a non-negative integer` });
  }
  return value;
}

function parseScriptHash(value: unknown): string {
  return parseHash(value, 'is not a valid script hash');
}

function parseTxid(value: unknown): string {
  return parseHash(value, 'should be a transaction hash');
}

function parseHash(value: unknown, errorSuffix: string): string {
  if (typeof value !== 'string' || !/^[0-9a-f]{64}$/.test(value)) {
    throw new RpcFailure({ code: 1, message: `${value} ${errorSuffix}` });
  }
  return value;
}
