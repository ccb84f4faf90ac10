import type { Finding, FindingKind, Severity } from '../../domain/privacy/types';
import type { PageRequest } from './page';

export interface FindingGroupKey {
  /** Null for findings about the source. */
  readonly walletId: string | null;
  readonly kind: FindingKind;
  readonly isReviewed: boolean;
}

export interface FindingGroup extends FindingGroupKey {
  readonly severity: Severity;
  readonly findingCount: number;
}

/** A finding with the facts that its explanation depends on. */
export interface FindingItem extends Finding, FindingGroupKey {
  /** Unix seconds. Null for an address, the source and a mempool transaction. */
  readonly blockTime: number | null;
  /** True when the finding's transaction has an input that is not the wallet's. */
  readonly hasForeignInputs: boolean;
  /** True for a UTXO whose address received other payments too. */
  readonly isOnReusedAddress: boolean;
}

/** A review covers a finding until its `occurrenceCount` exceeds the reviewed count. */
export interface FindingRepository {
  listGroups(): Promise<FindingGroup[]>;
  /** Newest first; reused addresses by descending number of payments. */
  listFindings(group: FindingGroupKey, page: PageRequest): Promise<FindingItem[]>;
  listFindingsOfRef(walletId: string, refId: string): Promise<FindingItem[]>;
  /** A null `refId` selects every finding of `kind` in the wallet. */
  saveReviews(walletId: string, kind: FindingKind, refId: string | null): Promise<void>;
  /** A null `refId` selects every review of `kind` in the wallet. */
  deleteReviews(walletId: string, kind: FindingKind, refId: string | null): Promise<void>;
}
