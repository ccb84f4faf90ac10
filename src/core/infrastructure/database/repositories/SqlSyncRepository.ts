import type {
  RawTransaction,
  StoredAddress,
  SyncCheckpoint,
  SyncRepository,
  WalletUpdate,
} from '../../../application/ports/syncRepository';
import type { AddressChain } from '../../../domain/descriptor/types';
import type { Block, Outpoint, WalletTransaction } from '../../../domain/transaction/types';
import type { Database } from '../Database';
import { IN_LIST, insertRows, queryInChunks, queryInPages, toListParameter } from '../sqlHelpers';
import { upsertAddresses } from '../statements/addressWrites';
import { readWalletTransactions } from '../statements/walletTransactionReads';
import { writeWalletUpdate } from '../statements/walletUpdateWrites';

type AddressRow = Omit<StoredAddress, 'wasUsed'> & { wasUsed: number };

interface TxidRow {
  txid: string;
}

export class SqlSyncRepository implements SyncRepository {
  constructor(private readonly database: Database) {}

  loadAddresses(walletId: string, chain: AddressChain): Promise<StoredAddress[]> {
    return queryInPages<StoredAddress>(async (lastAddress, pageSize) => {
      const rows = await this.database.query<AddressRow>(
        `SELECT chain, address_index AS "index", address, script, script_hash AS scriptHash, status,
           was_used AS wasUsed
         FROM addresses WHERE wallet_id = ? AND chain = ? AND address_index > ?
         ORDER BY address_index LIMIT ?`,
        [walletId, chain, lastAddress?.index ?? -1, pageSize],
      );
      return rows.map(row => ({ ...row, wasUsed: row.wasUsed === 1 }));
    });
  }

  async loadTxids(walletId: string): Promise<Set<string>> {
    const txids = await queryInPages<string>((lastTxid, pageSize) =>
      this.queryTxids(
        'SELECT txid FROM transactions WHERE wallet_id = ? AND txid > ? ORDER BY txid LIMIT ?',
        [walletId, lastTxid ?? '', pageSize],
      ),
    );
    return new Set(txids);
  }

  loadTxidsOfAddresses(walletId: string, addresses: readonly string[]): Promise<string[]> {
    return queryInChunks(addresses, chunk =>
      this.queryTxids(
        `SELECT txid FROM transaction_io INDEXED BY transaction_io_by_address
         WHERE wallet_id = ? AND own_address IN ${IN_LIST} AND own_address IS NOT NULL`,
        [walletId, toListParameter(chunk)],
      ),
    );
  }

  loadTxidsAboveHeight(walletId: string, height: number): Promise<string[]> {
    return this.queryTxids(
      `SELECT txid FROM transactions
       WHERE wallet_id = ? AND sort_height > ? AND block_height IS NOT NULL`,
      [walletId, height],
    );
  }

  loadTransactions(walletId: string, txids: readonly string[]): Promise<WalletTransaction[]> {
    return queryInChunks(txids, chunk => readWalletTransactions(this.database, walletId, chunk));
  }

  loadSpenderTxids(walletId: string, outpoints: readonly Outpoint[]): Promise<string[]> {
    return queryInChunks(outpoints, chunk =>
      this.queryTxids(
        `SELECT io.txid FROM json_each(?) AS outpoint
         CROSS JOIN transaction_io AS io INDEXED BY transaction_io_by_outpoint
         WHERE io.wallet_id = ? AND io.previous_txid = outpoint.value ->> 'txid'
           AND io.previous_vout = outpoint.value ->> 'vout'`,
        [toListParameter(chunk), walletId],
      ),
    );
  }

  loadBlocks(walletId: string): Promise<Block[]> {
    return queryInPages<Block>((lastBlock, pageSize) =>
      this.database.query(
        `SELECT height, hash, time FROM blocks
         WHERE wallet_id = ? AND height > ? ORDER BY height LIMIT ?`,
        [walletId, lastBlock?.height ?? -1, pageSize],
      ),
    );
  }

  loadCheckpointTransactions(walletId: string): Promise<RawTransaction[]> {
    return queryInPages<RawTransaction & { id: number }>((lastRow, pageSize) =>
      this.database.query(
        `SELECT id, txid, raw_hex AS rawHex FROM checkpoint_transactions
         WHERE wallet_id = ? AND id > ? ORDER BY id LIMIT ?`,
        [walletId, lastRow?.id ?? 0, pageSize],
      ),
    );
  }

  saveCheckpoint(walletId: string, checkpoint: SyncCheckpoint): Promise<void> {
    return this.database.runTransaction(async executor => {
      await upsertAddresses(executor, walletId, checkpoint.derivedAddresses);
      await upsertAddresses(executor, walletId, checkpoint.usedAddresses, { was_used: 1 });
      await insertRows(
        executor,
        'checkpoint_transactions',
        checkpoint.rawTransactions.map(({ txid, rawHex }) => ({
          wallet_id: walletId,
          txid,
          raw_hex: rawHex,
        })),
      );
    });
  }

  commitUpdate(walletId: string, update: WalletUpdate): Promise<void> {
    return this.database.runTransaction(executor => writeWalletUpdate(executor, walletId, update));
  }

  private async queryTxids(sql: string, parameters: (string | number)[]): Promise<string[]> {
    const rows = await this.database.query<TxidRow>(sql, parameters);
    return rows.map(row => row.txid);
  }
}
