import type {
  DatabaseFile,
  SqlConnection,
  SqlRow,
  SqlValue,
} from '../../src/core/application/ports/storage';

export type StatementListener = (
  sql: string,
  parameters: readonly SqlValue[],
  rows: SqlRow[],
) => void;

export interface ObservedDatabaseFile extends DatabaseFile {
  /** The rows inserted, updated or deleted since the file was opened. */
  countChangedRows(): Promise<number>;
}

/** Returns `file` with `listener` called after every statement. */
export function observeStatements(
  file: DatabaseFile,
  listener: StatementListener,
): ObservedDatabaseFile {
  let connection: SqlConnection;
  return {
    delete: () => file.delete(),
    async open(encryptionKey) {
      connection = await file.open(encryptionKey);
      return {
        close: () => connection.close(),
        async execute(sql, parameters) {
          const rows = await connection.execute(sql, parameters);
          listener(sql, parameters, rows);
          return rows;
        },
      };
    },
    async countChangedRows() {
      const [row] = await connection.execute('SELECT total_changes() AS rowCount', []);
      return Number(row?.rowCount);
    },
  };
}
