import mitt from 'mitt';
import type { AppEvents } from '../core/application/events';
import { ImportService } from '../core/application/import/ImportService';
import { AddressLookupService } from '../core/application/insights/AddressLookupService';
import { LinkCheckService } from '../core/application/insights/LinkCheckService';
import { SearchService } from '../core/application/insights/SearchService';
import { LockService } from '../core/application/lock/LockService';
import { LabelTransferService } from '../core/application/notes/LabelTransferService';
import { NoteService } from '../core/application/notes/NoteService';
import type { ChainSourceConnector } from '../core/application/ports/chainSource';
import type { DeviceServices } from '../core/application/ports/deviceServices';
import { PreferenceService } from '../core/application/preferences/PreferenceService';
import { PrivacyReviewService } from '../core/application/privacy/PrivacyReviewService';
import type { Services } from '../core/application/services';
import { SourceService } from '../core/application/source/SourceService';
import { TipMonitor } from '../core/application/source/TipMonitor';
import { ConnectionPool } from '../core/application/sync/ConnectionPool';
import { SyncService } from '../core/application/sync/SyncService';
import { TaskScheduler } from '../core/application/TaskScheduler';
import { TransactionService } from '../core/application/transaction/TransactionService';
import { WalletService } from '../core/application/wallet/WalletService';
import { openDatabase } from '../core/infrastructure/database/openDatabase';
import { SqlActivityQueries } from '../core/infrastructure/database/queries/SqlActivityQueries';
import { SqlAddressQueries } from '../core/infrastructure/database/queries/SqlAddressQueries';
import { SqlLinkQueries } from '../core/infrastructure/database/queries/SqlLinkQueries';
import { SqlSearchQueries } from '../core/infrastructure/database/queries/SqlSearchQueries';
import { SqlUtxoQueries } from '../core/infrastructure/database/queries/SqlUtxoQueries';
import { SqlCertificateRepository } from '../core/infrastructure/database/repositories/SqlCertificateRepository';
import { SqlFindingRepository } from '../core/infrastructure/database/repositories/SqlFindingRepository';
import { SqlNoteRepository } from '../core/infrastructure/database/repositories/SqlNoteRepository';
import { SqlPreferenceRepository } from '../core/infrastructure/database/repositories/SqlPreferenceRepository';
import { SqlSourceRepository } from '../core/infrastructure/database/repositories/SqlSourceRepository';
import { SqlSyncRepository } from '../core/infrastructure/database/repositories/SqlSyncRepository';
import { SqlTransactionRepository } from '../core/infrastructure/database/repositories/SqlTransactionRepository';
import { SqlWalletRepository } from '../core/infrastructure/database/repositories/SqlWalletRepository';
import { createElectrumConnector } from '../core/infrastructure/electrum/createElectrumConnector';

/**
 * Opens the database and wires the services. Nothing connects until `sync.resume` is called.
 * `chainSourceConnector` replaces the Electrum client.
 */
export async function createServices(
  device: DeviceServices,
  chainSourceConnector?: ChainSourceConnector,
): Promise<Services> {
  const { clock, getRandomBytes } = device;
  const database = await openDatabase(device);
  const events: AppEvents = mitt();
  const scheduler = new TaskScheduler(clock);

  const walletRepository = new SqlWalletRepository(database);
  const syncRepository = new SqlSyncRepository(database);
  const sourceRepository = new SqlSourceRepository(database);
  const certificateRepository = new SqlCertificateRepository(database);
  const noteRepository = new SqlNoteRepository(database);
  const transactionRepository = new SqlTransactionRepository(database);

  const tipMonitor = new TipMonitor(clock);
  const connectChainSource = tipMonitor.observeConnector(
    chainSourceConnector ?? createElectrumConnector({ device, certificateRepository }),
  );
  const connectionPool = new ConnectionPool({ connectChainSource, sourceRepository });
  const sync = new SyncService({
    connectionPool,
    walletRepository,
    syncRepository,
    scheduler,
    events,
    clock,
  });
  const preferences = new PreferenceService({
    preferenceRepository: new SqlPreferenceRepository(database),
    events,
  });

  return {
    device,
    events,
    sync,
    preferences,
    wallets: new WalletService({ walletRepository, sync, events, clock, getRandomBytes }),
    walletImport: new ImportService({ walletRepository, connectionPool, scheduler }),
    source: new SourceService({
      sourceRepository,
      certificateRepository,
      connectChainSource,
      tipMonitor,
      sync,
      events,
      clock,
    }),
    lock: new LockService({ preferences, device }),
    activity: new SqlActivityQueries(database),
    utxos: new SqlUtxoQueries(database),
    addresses: new SqlAddressQueries(database),
    transactions: new TransactionService({
      transactionRepository,
      walletRepository,
      connectionPool,
      scheduler,
      events,
    }),
    privacyReview: new PrivacyReviewService({
      findingRepository: new SqlFindingRepository(database),
      events,
    }),
    linkCheck: new LinkCheckService({ linkQueries: new SqlLinkQueries(database), scheduler }),
    addressLookup: new AddressLookupService({ walletRepository, syncRepository, scheduler }),
    search: new SearchService({ searchQueries: new SqlSearchQueries(database) }),
    notes: new NoteService({ noteRepository, events }),
    labelTransfer: new LabelTransferService({ noteRepository, scheduler, events }),
    async close() {
      await sync.suspend();
      await database.close();
    },
  };
}
