import type { DerivedAddress } from '../../domain/descriptor/types';
import type { RawTransaction, SyncRepository } from '../ports/syncRepository';

const CHECKPOINT_INTERVAL_MS = 2_000;

/** Saves derived addresses and downloads during a sync, so that an interrupted one resumes. */
export class CheckpointWriter {
  private derivedAddresses: DerivedAddress[] = [];
  private usedAddresses: DerivedAddress[] = [];
  private rawTransactions: RawTransaction[] = [];
  private lastSave: Promise<void> = Promise.resolve();
  private readonly timer = setInterval(() => this.saveBuffered(), CHECKPOINT_INTERVAL_MS);

  constructor(
    private readonly repository: SyncRepository,
    private readonly walletId: string,
  ) {}

  addDerivedAddress(address: DerivedAddress): void {
    this.derivedAddresses.push(address);
  }

  addUsedAddress(address: DerivedAddress): void {
    this.usedAddresses.push(address);
  }

  addRawTransaction(transaction: RawTransaction): void {
    this.rawTransactions.push(transaction);
  }

  /** Stops saving, and returns the derived addresses that the commit still has to store. */
  async stopForCommit(): Promise<DerivedAddress[]> {
    clearInterval(this.timer);
    await this.lastSave;
    return this.derivedAddresses;
  }

  /** Stops after saving what is buffered. The failure of the sync is the error that matters. */
  async stopAfterFailure(): Promise<void> {
    clearInterval(this.timer);
    this.saveBuffered();
    await this.lastSave.catch(() => undefined);
  }

  private saveBuffered(): void {
    const { derivedAddresses, usedAddresses, rawTransactions } = this;
    if (derivedAddresses.length + usedAddresses.length + rawTransactions.length === 0) {
      return;
    }
    this.derivedAddresses = [];
    this.usedAddresses = [];
    this.rawTransactions = [];
    // No save follows a failed one, which would make the stored address indexes non-contiguous.
    this.lastSave = this.lastSave.then(() =>
      this.repository.saveCheckpoint(this.walletId, {
        derivedAddresses,
        usedAddresses,
        rawTransactions,
      }),
    );
    // `stopForCommit` reports the rejection.
    this.lastSave.catch(() => undefined);
  }
}
