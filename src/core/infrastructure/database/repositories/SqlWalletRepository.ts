import type {
  NewWallet,
  WalletRepository,
  WalletScript,
} from '../../../application/ports/walletRepository';
import type { DerivedAddress } from '../../../domain/descriptor/types';
import { AppError, type ErrorRecord } from '../../../domain/errors/AppError';
import type { Wallet } from '../../../domain/wallet/types';
import type { Database, SqlExecutor } from '../Database';
import { insertRows } from '../sqlHelpers';
import { rebuildDustFindings } from '../statements/findingWrites';
import { deleteCheckpointTransactions } from '../statements/walletSql';

type WalletRow = Omit<Wallet, 'syncError'> & { syncError: string | null };

const SELECT_WALLETS = `
  SELECT id, label, kind, key_text AS keyText, descriptor_text AS descriptorText,
    script_type AS scriptType, threshold, key_count AS keyCount, network, gap_limit AS gapLimit,
    created_at AS createdAt, last_sync_at AS lastSyncAt, sync_state AS syncState,
    sync_error AS syncError, genesis_hash AS genesisHash, tip_height AS tipHeight,
    tip_hash AS tipHash, confirmed_sats AS confirmedSats, pending_sats AS pendingSats,
    pending_change_sats AS pendingChangeSats, transaction_count AS transactionCount,
    utxo_count AS utxoCount, receive_address_count AS receiveAddressCount,
    change_address_count AS changeAddressCount
  FROM wallets`;

export class SqlWalletRepository implements WalletRepository {
  constructor(private readonly database: Database) {}

  async listWallets(): Promise<Wallet[]> {
    const rows = await this.database.query<WalletRow>(`${SELECT_WALLETS} ORDER BY rowid`);
    return rows.map(toWallet);
  }

  async getWallet(walletId: string): Promise<Wallet> {
    const [row] = await this.database.query<WalletRow>(`${SELECT_WALLETS} WHERE id = ?`, [
      walletId,
    ]);
    if (row === undefined) {
      throw new AppError('wallet_not_found', `no wallet has walletId ${walletId}`);
    }
    return toWallet(row);
  }

  async findDuplicate(keyText: string, firstAddress: DerivedAddress): Promise<Wallet | null> {
    const [wallet] = await listMatchingWallets(this.database, keyText, firstAddress);
    return wallet ?? null;
  }

  insertWallet(wallet: NewWallet): Promise<void> {
    return this.database.runTransaction(async executor => {
      await assertNoDuplicate(executor, wallet.id, wallet);
      await insertRows(executor, 'wallets', [
        {
          id: wallet.id,
          label: wallet.label,
          kind: wallet.kind,
          key_text: wallet.keyText,
          descriptor_text: wallet.descriptorText,
          first_address: wallet.firstAddress.address,
          script_type: wallet.scriptType,
          threshold: wallet.threshold,
          key_count: wallet.keyCount,
          network: wallet.network,
          gap_limit: wallet.gapLimit,
          created_at: wallet.createdAt,
        },
      ]);
    });
  }

  updateLabel(walletId: string, label: string): Promise<void> {
    return this.database.execute('UPDATE wallets SET label = ? WHERE id = ?', [label, walletId]);
  }

  updateGapLimit(walletId: string, gapLimit: number): Promise<void> {
    return this.database.execute('UPDATE wallets SET gap_limit = ? WHERE id = ?', [
      gapLimit,
      walletId,
    ]);
  }

  replaceScript(walletId: string, script: WalletScript): Promise<void> {
    return this.database.runTransaction(async executor => {
      await assertNoDuplicate(executor, walletId, script);
      await executor.execute('DELETE FROM addresses WHERE wallet_id = ?', [walletId]);
      await deleteCheckpointTransactions(executor, walletId);
      await executor.execute(
        `UPDATE wallets SET key_text = ?, descriptor_text = ?, first_address = ?, script_type = ?,
           last_sync_at = NULL, sync_state = 'idle', sync_error = NULL,
           receive_address_count = 0, change_address_count = 0
         WHERE id = ?`,
        [
          script.keyText,
          script.descriptorText,
          script.firstAddress.address,
          script.scriptType,
          walletId,
        ],
      );
    });
  }

  updateSyncError(walletId: string, error: ErrorRecord): Promise<void> {
    return this.database.execute(
      "UPDATE wallets SET sync_state = 'error', sync_error = ? WHERE id = ?",
      [JSON.stringify(error), walletId],
    );
  }

  deleteWallet(walletId: string, deletedAt: number): Promise<void> {
    return this.database.runTransaction(async executor => {
      await executor.execute('DELETE FROM wallets WHERE id = ?', [walletId]);
      await rebuildDustFindings(executor, deletedAt);
    });
  }
}

function toWallet(row: WalletRow): Wallet {
  const syncError = row.syncError === null ? null : (JSON.parse(row.syncError) as ErrorRecord);
  return { ...row, syncError };
}

async function listMatchingWallets(
  executor: SqlExecutor,
  keyText: string,
  firstAddress: DerivedAddress,
): Promise<Wallet[]> {
  const rows = await executor.query<WalletRow>(
    `${SELECT_WALLETS} WHERE key_text = ? OR first_address = ?`,
    [keyText, firstAddress.address],
  );
  return rows.map(toWallet);
}

async function assertNoDuplicate(
  executor: SqlExecutor,
  walletId: string,
  { keyText, firstAddress }: WalletScript,
): Promise<void> {
  const matches = await listMatchingWallets(executor, keyText, firstAddress);
  const duplicate = matches.find(wallet => wallet.id !== walletId);
  if (duplicate !== undefined) {
    throw new AppError('wallet_duplicate', `walletId ${duplicate.id} has the same keys`, {
      label: duplicate.label,
    });
  }
}
