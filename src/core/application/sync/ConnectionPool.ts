import mitt from 'mitt';
import { AppError } from '../../domain/errors/AppError';
import type { SourceConfig } from '../../domain/source/types';
import { assertNotAborted, rejectOnAbort } from '../abort';
import type { ChainSource, ChainSourceConnector } from '../ports/chainSource';
import type { SourceRepository } from '../ports/sourceRepository';

interface Dependencies {
  readonly connectChainSource: ChainSourceConnector;
  readonly sourceRepository: SourceRepository;
}

interface Connection {
  readonly source: Promise<ChainSource>;
  readonly abortController: AbortController;
  readonly walletIds: Set<string>;
}

type ConnectionKey = string | symbol;

const SHARED_KEY = Symbol('shared connection');

/** Owns every long-lived connection to the saved source. It starts disabled. */
export class ConnectionPool {
  /** Each event carries the id of a wallet that uses the connection. */
  readonly events = mitt<{ tipChanged: string; disconnected: string }>();
  private readonly connections = new Map<ConnectionKey, Connection>();
  /** Null while disabled. Aborted when the pool is disabled. */
  private session: AbortController | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  enable(): void {
    this.session ??= new AbortController();
  }

  /** Closes every connection, those still opening too, and refuses new ones. */
  disable(): void {
    this.session?.abort();
    this.session = null;
    Array.from(this.connections.keys()).forEach(key => this.closeConnection(key));
  }

  async getConnection(walletId: string): Promise<ChainSource> {
    const signal = this.getSessionSignal();
    const config = await this.loadConfig();
    assertNotAborted(signal);
    // A public server would link the wallets that share one Tor circuit.
    const key = config.mode === 'tor_public' ? walletId : SHARED_KEY;
    const connection = this.connections.get(key) ?? this.openConnection(key, config);
    connection.walletIds.add(walletId);
    return connection.source;
  }

  /** Runs `operation` on a connection that no wallet shares, and closes it afterwards or on abort. */
  async withTemporaryConnection<Result>(
    signal: AbortSignal,
    operation: (source: ChainSource) => Promise<Result>,
  ): Promise<Result> {
    const sessionSignal = this.getSessionSignal();
    const config = await this.loadConfig();
    assertNotAborted(sessionSignal);
    assertNotAborted(signal);
    const key = Symbol('temporary connection');
    try {
      return await rejectOnAbort(this.openConnection(key, config).source.then(operation), signal);
    } finally {
      this.closeConnection(key);
    }
  }

  /** Closes the wallet's connection unless another wallet uses it. */
  releaseWallet(walletId: string): void {
    for (const [key, { walletIds }] of this.connections) {
      if (walletIds.delete(walletId) && walletIds.size === 0) {
        this.closeConnection(key);
      }
    }
  }

  private getSessionSignal(): AbortSignal {
    if (this.session === null) {
      throw new AppError('offline', 'the connection pool is disabled');
    }
    return this.session.signal;
  }

  private async loadConfig(): Promise<SourceConfig> {
    const config = await this.dependencies.sourceRepository.getSource();
    if (config === null) {
      throw new AppError('source_missing', 'no source is saved');
    }
    return config;
  }

  private openConnection(key: ConnectionKey, config: SourceConfig): Connection {
    const abortController = new AbortController();
    const walletIds = new Set<string>();
    const removeConnection = (): void => {
      if (this.connections.get(key)?.abortController === abortController) {
        this.connections.delete(key);
      }
    };
    const source = this.dependencies.connectChainSource(
      config,
      {
        onTipChange: () => walletIds.forEach(id => this.events.emit('tipChanged', id)),
        onDisconnect: () => {
          removeConnection();
          walletIds.forEach(id => this.events.emit('disconnected', id));
        },
      },
      abortController.signal,
    );
    source.catch(removeConnection);
    const connection = { source, abortController, walletIds };
    this.connections.set(key, connection);
    return connection;
  }

  private closeConnection(key: ConnectionKey): void {
    const connection = this.connections.get(key);
    this.connections.delete(key);
    connection?.abortController.abort();
    // A connection that failed to open has rejected to its callers and has nothing to close.
    connection?.source.then(
      source => source.close(),
      () => undefined,
    );
  }
}
