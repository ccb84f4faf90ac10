import type { DerivedAddress } from '../../domain/descriptor/types';
import { AppError } from '../../domain/errors/AppError';
import { countWatchedAddresses } from '../../domain/wallet/gapWindow';
import { MAX_ADDRESSES_PER_CHAIN } from '../../domain/wallet/walletRules';
import { assertNotAborted } from '../abort';
import type { StoredAddress } from '../ports/syncRepository';
import type { AddressChecker, ChangedAddress } from './AddressChecker';
import type { SyncContext } from './SyncContext';
import { TaskGroup } from './TaskGroup';

/**
 * The scan pauses at this many gap limits of addresses whose history is claimed but not verified.
 * Verification takes two round trips, so this delays only a server that withholds histories.
 */
const MAX_UNVERIFIED_WINDOW_COUNT = 4;

type AddressDeriver = (index: number) => DerivedAddress;

export interface ChainScanResult {
  readonly watchedCount: number;
  /** Every address that was sent to the server, in index order. */
  readonly scannedAddresses: readonly DerivedAddress[];
  readonly changedAddresses: readonly ChangedAddress[];
}

/** Scans one chain with a sliding window that ends `gapLimit` past its last used address. */
export class ChainScanner {
  private readonly checks = new TaskGroup();
  private readonly changedAddresses: ChangedAddress[] = [];
  /** The number of addresses that may be sent to the server so far. */
  private windowEnd = 0;
  private unverifiedCount = 0;
  private lastUsedIndex = -1;
  private deriver: AddressDeriver | null = null;

  constructor(
    private readonly context: SyncContext,
    private readonly checker: AddressChecker,
    private readonly storedAddresses: readonly StoredAddress[],
    private readonly createDeriver: () => AddressDeriver,
  ) {}

  async scanChain(): Promise<ChainScanResult> {
    const { wallet, scheduler } = this.context;
    const storedUsage = {
      lastUsedIndex: findLastIndex(this.storedAddresses, address => address.status !== null),
      lastEverUsedIndex: findLastIndex(this.storedAddresses, address => address.wasUsed),
    };
    this.extendWindow(countWatchedAddresses(storedUsage, wallet.gapLimit));

    const scannedAddresses: DerivedAddress[] = [];
    while (scannedAddresses.length < this.windowEnd || !this.checks.isFinished) {
      const index = scannedAddresses.length;
      if (this.canCheckAddress(index)) {
        const address = this.storedAddresses[index] ?? (await this.deriveAddress(index));
        await scheduler.run(() => this.checks.add(this.checkAddress(address)));
        scannedAddresses.push(address);
      } else {
        await this.checks.waitForProgress();
      }
    }
    const usage = { ...storedUsage, lastUsedIndex: this.lastUsedIndex };
    return {
      watchedCount: countWatchedAddresses(usage, wallet.gapLimit),
      scannedAddresses,
      changedAddresses: this.changedAddresses,
    };
  }

  private canCheckAddress(index: number): boolean {
    const maxUnverifiedCount = MAX_UNVERIFIED_WINDOW_COUNT * this.context.wallet.gapLimit;
    return (
      index < this.windowEnd && this.unverifiedCount < maxUnverifiedCount && !this.checks.hasFailed
    );
  }

  private async deriveAddress(index: number): Promise<DerivedAddress> {
    const { scheduler, checkpoint } = this.context;
    // Creating the deriver costs curve arithmetic, which a refresh without new addresses skips.
    const deriver = (this.deriver ??= await scheduler.run(this.createDeriver));
    const address = await scheduler.run(() => deriver(index));
    checkpoint.addDerivedAddress(address);
    return address;
  }

  private async checkAddress(address: DerivedAddress): Promise<void> {
    const { wallet, progress, checkpoint, signal } = this.context;
    assertNotAborted(signal);
    const storedAddress = this.storedAddresses[address.index];
    const statusResult = await this.checker.fetchStatus(address);
    const isUsed = statusResult.status !== null;
    progress.increment('checkedAddressCount');
    if (isUsed) {
      this.lastUsedIndex = Math.max(this.lastUsedIndex, address.index);
      this.extendWindow(address.index + 1 + wallet.gapLimit);
    }
    if (statusResult.status === (storedAddress?.status ?? null)) {
      return;
    }
    const isFirstUse = storedAddress?.wasUsed !== true;
    if (isFirstUse) {
      this.unverifiedCount += 1;
    }
    this.changedAddresses.push(await this.checker.fetchChangedAddress(address, statusResult));
    if (isFirstUse) {
      this.unverifiedCount -= 1;
      checkpoint.addUsedAddress(address);
    }
  }

  private extendWindow(windowEnd: number): void {
    if (windowEnd > MAX_ADDRESSES_PER_CHAIN) {
      throw new AppError(
        'address_limit_reached',
        `windowEnd must be at most ${MAX_ADDRESSES_PER_CHAIN}, received ${windowEnd}`,
      );
    }
    if (windowEnd > this.windowEnd) {
      this.context.progress.increment('totalAddressCount', windowEnd - this.windowEnd);
      this.windowEnd = windowEnd;
      this.checks.signalProgress();
    }
  }
}

function findLastIndex(
  addresses: readonly StoredAddress[],
  predicate: (address: StoredAddress) => boolean,
): number {
  return addresses.reduce(
    (lastIndex, address) => (predicate(address) ? address.index : lastIndex),
    -1,
  );
}
