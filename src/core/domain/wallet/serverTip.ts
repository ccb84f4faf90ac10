import { AppError } from '../errors/AppError';
import type { Wallet } from './types';

const MAX_TIP_REGRESSION_BLOCKS = 6;

/** A server that is still indexing would make confirmed funds disappear. */
export function assertServerNotBehind(
  wallet: Pick<Wallet, 'genesisHash' | 'tipHeight'>,
  genesisHash: string,
  tipHeight: number,
): void {
  if (wallet.tipHeight === null || wallet.genesisHash !== genesisHash) {
    return;
  }
  const blockCount = wallet.tipHeight - tipHeight;
  if (blockCount > MAX_TIP_REGRESSION_BLOCKS) {
    throw new AppError(
      'server_behind',
      `tipHeight ${tipHeight} is ${blockCount} blocks below the stored tip`,
      { blockCount },
    );
  }
}
