import { createAddressDeriver, listChains } from '../../domain/descriptor/deriveAddress';
import { parseDescriptor } from '../../domain/descriptor/parseDescriptor';
import type { AddressChain, Descriptor } from '../../domain/descriptor/types';
import type { WalletUpdate } from '../ports/syncRepository';
import { AddressChecker } from './AddressChecker';
import { BlockTracker } from './BlockTracker';
import { ChainScanner, type ChainScanResult } from './ChainScanner';
import { computeWalletChanges } from './computeWalletChanges';
import type { SyncContext } from './SyncContext';
import { TransactionLoader } from './TransactionLoader';

const EMPTY_SCAN: ChainScanResult = { watchedCount: 0, scannedAddresses: [], changedAddresses: [] };

export type FetchedUpdate = Omit<WalletUpdate, 'syncedAt' | 'derivedAddresses'>;

/** Returns the verified difference between the stored wallet and the server. Commits nothing. */
export async function fetchWalletUpdate(context: SyncContext): Promise<FetchedUpdate> {
  const { wallet, source, signal, scheduler } = context;
  const descriptor = await scheduler.run(() => parseDescriptor(wallet.descriptorText));
  const loader = new TransactionLoader(context);
  const blockTracker = new BlockTracker(context, source.getTip(signal));
  const checker = new AddressChecker(context, loader, blockTracker);

  const [receive, change] = await Promise.all([
    scanChain(context, checker, descriptor, 'receive'),
    scanChain(context, checker, descriptor, 'change'),
    blockTracker.checkStoredBlocks(),
  ]);
  const tip = await blockTracker.getFinalTip();
  const changes = await computeWalletChanges(context, loader, {
    scannedAddresses: receive.scannedAddresses.concat(change.scannedAddresses),
    changedAddresses: receive.changedAddresses.concat(change.changedAddresses),
    tipHeight: tip.height,
  });
  return {
    ...changes,
    genesisHash: source.genesisHash,
    tip,
    addressCounts: { receive: receive.watchedCount, change: change.watchedCount },
    blocks: blockTracker.listChangedBlocks(),
  };
}

async function scanChain(
  context: SyncContext,
  checker: AddressChecker,
  descriptor: Descriptor,
  chain: AddressChain,
): Promise<ChainScanResult> {
  if (!listChains(descriptor).includes(chain)) {
    return EMPTY_SCAN;
  }
  const storedAddresses = await context.repository.loadAddresses(context.wallet.id, chain);
  return new ChainScanner(context, checker, storedAddresses, () =>
    createAddressDeriver(descriptor, chain),
  ).scanChain();
}
