import type { SqlRow, SqlValue } from '../../application/ports/storage';
import type { SqlExecutor } from './Database';

/** Bounds both the parameters of one statement and the JavaScript work between two statements. */
const CHUNK_SIZE = 200;
const PAGE_SIZE = 2_000;

/** The right side of an `IN`, bound to one parameter from `toListParameter`. */
export const IN_LIST = '(SELECT value FROM json_each(?))';

/** Binds a whole list as one parameter, which `json_each(?)` reads. */
export function toListParameter(values: readonly (SqlValue | object)[]): string {
  return JSON.stringify(values);
}

export function* splitIntoChunks<Item>(items: Iterable<Item>): Generator<Item[]> {
  let chunk: Item[] = [];
  for (const item of items) {
    chunk.push(item);
    if (chunk.length === CHUNK_SIZE) {
      yield chunk;
      chunk = [];
    }
  }
  if (chunk.length > 0) {
    yield chunk;
  }
}

/** Every row must have the same keys, which are column names, in the same order. */
export function insertRows(
  executor: SqlExecutor,
  table: string,
  rows: Iterable<SqlRow>,
): Promise<void> {
  return writeRows(executor, table, rows, () => '');
}

/**
 * Inserts `rows`, and updates an existing row only when one of its values differs.
 * `insertOnlyColumns` keep the value that they were inserted with. At least one column must be
 * neither a key nor insert-only.
 */
export function upsertRows(
  executor: SqlExecutor,
  table: string,
  keyColumns: readonly string[],
  rows: Iterable<SqlRow>,
  insertOnlyColumns: readonly string[] = [],
): Promise<void> {
  return writeRows(executor, table, rows, columns => {
    const updatedColumns = columns.filter(
      column => !keyColumns.includes(column) && !insertOnlyColumns.includes(column),
    );
    const oldValues = `(${updatedColumns.join()})`;
    const newValues = `(${updatedColumns.map(column => `excluded.${column}`).join()})`;
    return `ON CONFLICT (${keyColumns.join()})
      DO UPDATE SET ${oldValues} = ${newValues} WHERE ${oldValues} IS NOT ${newValues}`;
  });
}

/** Reads a large result in pages. `queryPage` receives the last row so far, if there is one. */
export async function queryInPages<Row>(
  queryPage: (lastRow: Row | undefined, pageSize: number) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  let page: Row[];
  do {
    page = await queryPage(rows[rows.length - 1], PAGE_SIZE);
    rows.push(...page);
  } while (page.length === PAGE_SIZE);
  return rows;
}

/** Calls `queryChunk` for each chunk of `keys` and joins the results. */
export async function queryInChunks<Key, Row>(
  keys: Iterable<Key>,
  queryChunk: (chunk: Key[]) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (const chunk of splitIntoChunks(keys)) {
    (await queryChunk(chunk)).forEach(row => rows.push(row));
  }
  return rows;
}

async function writeRows(
  executor: SqlExecutor,
  table: string,
  rows: Iterable<SqlRow>,
  buildConflictClause: (columns: readonly string[]) => string,
): Promise<void> {
  for (const chunk of splitIntoChunks(rows)) {
    const columns = Object.keys(chunk[0] ?? {});
    const placeholders = `(${columns.map(() => '?').join()})`;
    await executor.execute(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${chunk.map(() => placeholders).join()}
       ${buildConflictClause(columns)}`,
      chunk.flatMap(row => Object.values(row)),
    );
  }
}
