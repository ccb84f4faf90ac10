import type { LinkData, LinkQueries } from '../../../application/ports/linkQueries';
import type { SpendingTransaction } from '../../../domain/privacy/AddressClusters';
import type { AddressNote, LinkUtxo } from '../../../domain/privacy/linkCheck';
import type { Database, SqlExecutor } from '../Database';

export class SqlLinkQueries implements LinkQueries {
  constructor(private readonly database: Database) {}

  loadLinkData(walletId: string): Promise<LinkData> {
    return this.database.runTransaction(async executor => {
      const notes = await loadAddressNotes(executor, walletId);
      return {
        transactions: await loadSpendingTransactions(executor, walletId),
        utxos: await loadUtxos(executor, walletId, notes),
        notes,
      };
    });
  }
}

async function loadSpendingTransactions(
  executor: SqlExecutor,
  walletId: string,
): Promise<SpendingTransaction[]> {
  const rows = await executor.query<{
    inputCount: number;
    ownInputCount: number;
    addressList: string;
  }>(
    `SELECT t.input_count AS inputCount, t.own_input_count AS ownInputCount,
      (SELECT group_concat(io.own_address, ' ') FROM transaction_io io
        WHERE io.wallet_id = t.wallet_id AND io.txid = t.txid) AS addressList
    FROM transactions t
    WHERE t.wallet_id = ? AND t.own_input_count > 0`,
    [walletId],
  );
  return rows.map(({ inputCount, ownInputCount, addressList }) => ({
    inputCount,
    ownInputCount,
    ownAddresses: addressList.split(' '),
  }));
}

/** Looking up notes and reuse in memory costs less than two index lookups per UTXO. */
async function loadUtxos(
  executor: SqlExecutor,
  walletId: string,
  notes: readonly AddressNote[],
): Promise<LinkUtxo[]> {
  const reusedRows = await executor.query<{ address: string }>(
    "SELECT ref_id AS address FROM findings WHERE kind = 'address_reuse' AND wallet_id = ?",
    [walletId],
  );
  const rows = await executor.query<Pick<LinkUtxo, 'outpoint' | 'address' | 'valueSats'>>(
    // The unary plus selects a table scan and a sort, which is faster than utxos_by_value here.
    `SELECT txid || ':' || vout AS outpoint, address, value_sats AS valueSats
    FROM utxos WHERE wallet_id = ? ORDER BY +value_sats DESC, outpoint`,
    [walletId],
  );
  const reusedAddresses = new Set(reusedRows.map(row => row.address));
  const textByRefId = new Map(notes.map(note => [note.refId, note.text]));
  return rows.map(({ outpoint, address, valueSats }) => ({
    outpoint,
    address,
    valueSats,
    isReused: reusedAddresses.has(address),
    note: textByRefId.get(outpoint) ?? null,
  }));
}

/** The note of a spent output counts too: it tells where the coins of its cluster came from. */
function loadAddressNotes(executor: SqlExecutor, walletId: string): Promise<AddressNote[]> {
  return executor.query<AddressNote>(
    `SELECT n.wallet_id AS walletId, n.ref_type AS refType, n.ref_id AS refId, n.text,
      COALESCE(io.own_address, n.ref_id) AS address
    FROM notes n
    LEFT JOIN transaction_io io
      ON io.wallet_id = n.wallet_id AND io.txid = substr(n.ref_id, 1, 64)
      AND (n.ref_type = 'tx' OR (io.side = 'out' AND n.ref_id = io.txid || ':' || io.n))
    WHERE n.wallet_id = ? AND (n.ref_type = 'address' OR io.own_address IS NOT NULL)`,
    [walletId],
  );
}
