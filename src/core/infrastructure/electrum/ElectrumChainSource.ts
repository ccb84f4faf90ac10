import type {
  ChainSource,
  ChainSourceListener,
  UnspentOutput,
} from '../../application/ports/chainSource';
import type { Clock } from '../../application/ports/deviceServices';
import type { Socket } from '../../application/ports/socket';
import { AppError } from '../../domain/errors/AppError';
import type { BlockHeader, HistoryEntry } from '../../domain/transaction/types';
import {
  assertVersionResult,
  parseHeader,
  parseHistory,
  parseRawTransaction,
  parseTip,
  parseUnspentOutputs,
} from './electrumResults';
import { JsonRpcClient } from './JsonRpcClient';
import type { RequestWindow } from './RequestWindow';
import { ScriptHashSubscriptions, SUBSCRIBE_METHOD } from './ScriptHashSubscriptions';

/** An empty name does not identify the app to the server. */
const CLIENT_NAME = '';
/** Protocol 1.7 removes the script hash methods, and electrs accepts only a range that has 1.4. */
const PROTOCOL_VERSION_RANGE = ['1.4', '1.4.2'];
const TIP_METHOD = 'blockchain.headers.subscribe';
/** Replaced during the handshake, before any caller holds the instance. */
const UNKNOWN_TIP: BlockHeader = { height: -1, hash: '', previousHash: '', time: 0 };

export class ElectrumChainSource implements ChainSource {
  genesisHash = '';
  latestTip = UNKNOWN_TIP;
  private readonly client: JsonRpcClient;
  private readonly subscriptions: ScriptHashSubscriptions;
  /** Null until the handshake is complete. */
  private listener: ChainSourceListener | null = null;
  private tipNotificationCount = 0;

  private constructor(socket: Socket, clock: Clock, requestWindow: RequestWindow) {
    this.client = new JsonRpcClient(
      socket,
      {
        onNotification: (method, params) => this.handleNotification(method, params),
        onIdle: () => this.sendPing(),
        onFailure: () => this.listener?.onDisconnect(),
      },
      clock,
      requestWindow,
    );
    this.subscriptions = new ScriptHashSubscriptions(this.client);
  }

  /** Takes ownership of `socket`, and closes it when the handshake fails. */
  static async connect(
    socket: Socket,
    listener: ChainSourceListener,
    clock: Clock,
    requestWindow: RequestWindow,
    signal: AbortSignal,
  ): Promise<ElectrumChainSource> {
    const source = new ElectrumChainSource(socket, clock, requestWindow);
    try {
      await source.negotiateVersion(signal);
      const [genesis] = await Promise.all([
        source.getBlockHeader(0, signal),
        source.getTip(signal),
      ]);
      source.client.assertUsable(signal);
      source.genesisHash = genesis.hash;
      source.listener = listener;
      return source;
    } catch (error) {
      source.close();
      throw error;
    }
  }

  getTip(signal: AbortSignal): Promise<BlockHeader> {
    const notificationCount = this.tipNotificationCount;
    const readResult = (result: unknown): BlockHeader => {
      const tip = parseTip(result);
      // Servers answer out of order, so the notification of a later block can arrive first.
      const wasNotified = this.tipNotificationCount !== notificationCount;
      if (!wasNotified || tip.height > this.latestTip.height) {
        this.setTip(tip);
      }
      return this.latestTip;
    };
    return this.client.call({ method: TIP_METHOD, params: [], readResult }, signal);
  }

  getBlockHeader(height: number, signal: AbortSignal): Promise<BlockHeader> {
    const readResult = (result: unknown): BlockHeader => parseHeader(result, height);
    return this.client.call(
      { method: 'blockchain.block.header', params: [height], readResult },
      signal,
    );
  }

  subscribeScriptHash(
    scriptHash: string,
    onChange: () => void,
    signal: AbortSignal,
  ): Promise<string | null> {
    return this.subscriptions.subscribe(scriptHash, onChange, signal);
  }

  clearStatusCache(): void {
    this.subscriptions.clearStatusCache();
  }

  getHistory(scriptHash: string, signal: AbortSignal): Promise<HistoryEntry[]> {
    const method = 'blockchain.scripthash.get_history';
    return this.client.call({ method, params: [scriptHash], readResult: parseHistory }, signal);
  }

  listUnspent(scriptHash: string, signal: AbortSignal): Promise<UnspentOutput[]> {
    const method = 'blockchain.scripthash.listunspent';
    return this.client.call(
      { method, params: [scriptHash], readResult: parseUnspentOutputs },
      signal,
    );
  }

  getTx(txid: string, signal: AbortSignal): Promise<string> {
    const method = 'blockchain.transaction.get';
    return this.client.call({ method, params: [txid], readResult: parseRawTransaction }, signal);
  }

  close(): void {
    this.client.close();
  }

  /** A failure here usually means a wrong port or TLS setting, which `details.step` records. */
  private async negotiateVersion(signal: AbortSignal): Promise<void> {
    const params = [CLIENT_NAME, PROTOCOL_VERSION_RANGE];
    try {
      await this.client.call(
        { method: 'server.version', params, readResult: assertVersionResult },
        signal,
      );
    } catch (error) {
      throw error instanceof AppError
        ? new AppError(error.code, error.message, { step: 'handshake' })
        : error;
    }
  }

  private handleNotification(method: string, params: readonly unknown[]): void {
    if (method === SUBSCRIBE_METHOD) {
      this.subscriptions.handleNotification(params);
    } else if (method === TIP_METHOD) {
      this.tipNotificationCount++;
      this.setTip(parseTip(params[0]));
    }
  }

  private setTip(tip: BlockHeader): void {
    if (tip.hash !== this.latestTip.hash || tip.height !== this.latestTip.height) {
      this.latestTip = tip;
      this.listener?.onTipChange();
    }
  }

  /** An error response also proves the connection, and no response reaches `onDisconnect`. */
  private sendPing(): void {
    this.client
      .call({ method: 'server.ping', params: [], readResult: () => undefined })
      .catch(() => undefined);
  }
}
