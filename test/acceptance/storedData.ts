import { createSqlCipherFile } from '../../dev/node/createSqlCipherFile';
import type { TestApp } from '../support/renderApp';

/** Stops the app, opens its file with the stored key, and returns the rows of every table. */
export async function readAllTables(app: TestApp) {
  await app.stop();
  const connection = await createSqlCipherFile(app.databasePath).open(
    `x'${app.device.keyStore.key}'`,
  );
  const tables = await connection.execute(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
    [],
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = await connection.execute(`SELECT * FROM ${name}`, []);
  }
  await connection.close();
  return rowsByTable;
}

/** Returns each table's rows that belong to the wallet, and omits tables that have none. */
export function selectWalletRows(rowsByTable, walletId: string) {
  const entries = Object.entries(rowsByTable).map(([tableName, rows]) => [
    tableName,
    rows.filter(row => row.wallet_id === walletId),
  ]);
  return Object.fromEntries(entries.filter(([, rows]) => rows.length > 0));
}
