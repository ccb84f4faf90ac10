import { hasErrorCode } from '../../domain/errors/AppError';
import { assertSameNetwork } from '../../domain/transaction/blockHeader';
import { assertServerNotBehind } from '../../domain/wallet/serverTip';
import type { Wallet } from '../../domain/wallet/types';
import { rejectOnAbort } from '../abort';
import type { SyncProgress } from '../events';
import type { ChainSource } from '../ports/chainSource';
import type { Clock } from '../ports/deviceServices';
import type { SyncRepository } from '../ports/syncRepository';
import type { WalletRepository } from '../ports/walletRepository';
import type { TaskScheduler } from '../TaskScheduler';
import { CheckpointWriter } from './CheckpointWriter';
import type { ConnectionPool } from './ConnectionPool';
import { fetchWalletUpdate } from './fetchWalletUpdate';
import { INITIAL_PROGRESS, ProgressCounter } from './ProgressCounter';

export interface SyncDependencies {
  readonly connectionPool: ConnectionPool;
  readonly walletRepository: WalletRepository;
  readonly syncRepository: SyncRepository;
  readonly scheduler: TaskScheduler;
  readonly clock: Clock;
}

export interface SyncRequest {
  readonly walletId: string;
  /** Set after the user chose to use a server that is behind the stored tip. */
  readonly acceptsLowerTip: boolean;
  readonly signal: AbortSignal;
  readonly onProgress: (progress: SyncProgress) => void;
  readonly onAddressChange: () => void;
}

interface SyncSession extends SyncRequest {
  readonly wallet: Wallet;
  readonly source: ChainSource;
  readonly crossCheckedScriptHashes: Set<string>;
}

/** Syncs one wallet and commits the result, or rejects and leaves its stored state as it was. */
export async function runWalletSync(
  dependencies: SyncDependencies,
  request: SyncRequest,
): Promise<void> {
  const { walletId, signal } = request;
  request.onProgress(INITIAL_PROGRESS);
  const wallet = await dependencies.walletRepository.getWallet(walletId);
  const source = await rejectOnAbort(dependencies.connectionPool.getConnection(walletId), signal);
  assertSameNetwork(source.genesisHash, wallet.network);
  if (!request.acceptsLowerTip) {
    assertServerNotBehind(wallet, source.genesisHash, source.latestTip.height);
  }

  const session = { ...request, wallet, source, crossCheckedScriptHashes: new Set<string>() };
  try {
    await attemptSync(dependencies, session);
  } catch (error) {
    // A correct server causes these errors when a block or a replacement arrives between two requests.
    if (
      !hasErrorCode(error, 'history_inconsistent', 'history_incomplete', 'transaction_not_found')
    ) {
      throw error;
    }
    source.clearStatusCache();
    await attemptSync(dependencies, session);
  }
}

async function attemptSync(
  { syncRepository: repository, scheduler, clock }: SyncDependencies,
  session: SyncSession,
): Promise<void> {
  const { wallet, source, onAddressChange, crossCheckedScriptHashes } = session;
  const attempt = new AbortController();
  const checkpoint = new CheckpointWriter(repository, wallet.id);
  const progress = new ProgressCounter(session.onProgress, attempt.signal);
  try {
    progress.setPhase('scanning');
    const update = await rejectOnAbort(
      fetchWalletUpdate({
        wallet,
        source,
        repository,
        scheduler,
        checkpoint,
        progress,
        signal: attempt.signal,
        onAddressChange,
        crossCheckedScriptHashes,
      }),
      session.signal,
    );
    progress.setPhase('saving');
    const derivedAddresses = await checkpoint.stopForCommit();
    await repository.commitUpdate(wallet.id, {
      ...update,
      derivedAddresses,
      syncedAt: clock.now(),
    });
  } catch (error) {
    attempt.abort();
    await checkpoint.stopAfterFailure();
    throw error;
  }
}
