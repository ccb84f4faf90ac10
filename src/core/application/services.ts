import type { AppEvents } from './events';
import type { ImportService } from './import/ImportService';
import type { AddressLookupService } from './insights/AddressLookupService';
import type { LinkCheckService } from './insights/LinkCheckService';
import type { SearchService } from './insights/SearchService';
import type { LockService } from './lock/LockService';
import type { LabelTransferService } from './notes/LabelTransferService';
import type { NoteService } from './notes/NoteService';
import type { ActivityQueries } from './ports/activityQueries';
import type { AddressQueries } from './ports/addressQueries';
import type { DeviceServices } from './ports/deviceServices';
import type { UtxoQueries } from './ports/utxoQueries';
import type { PreferenceService } from './preferences/PreferenceService';
import type { PrivacyReviewService } from './privacy/PrivacyReviewService';
import type { SourceService } from './source/SourceService';
import type { SyncService } from './sync/SyncService';
import type { TransactionService } from './transaction/TransactionService';
import type { WalletService } from './wallet/WalletService';

/** What screens and the CLI can call. */
export interface Services {
  readonly device: DeviceServices;
  readonly events: AppEvents;
  readonly wallets: WalletService;
  readonly walletImport: ImportService;
  readonly sync: SyncService;
  readonly source: SourceService;
  readonly preferences: PreferenceService;
  readonly lock: LockService;
  readonly activity: ActivityQueries;
  readonly utxos: UtxoQueries;
  readonly addresses: AddressQueries;
  readonly transactions: TransactionService;
  readonly privacyReview: PrivacyReviewService;
  readonly linkCheck: LinkCheckService;
  readonly addressLookup: AddressLookupService;
  readonly search: SearchService;
  readonly notes: NoteService;
  readonly labelTransfer: LabelTransferService;
  /** Ends every sync and connection, then closes the database. */
  close(): Promise<void>;
}
