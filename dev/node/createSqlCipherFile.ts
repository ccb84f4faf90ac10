import { rm } from 'node:fs/promises';
import { Database, type Statement } from '@signalapp/sqlcipher';
import type {
  DatabaseFile,
  SqlConnection,
  SqlRow,
  SqlValue,
} from '../../src/core/application/ports/storage';

const MAX_CACHED_STATEMENT_COUNT = 200;
const FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

/** A real SQLCipher database at `path`, for Node. */
export function createSqlCipherFile(path: string): DatabaseFile {
  return {
    async open(encryptionKey) {
      const database = new Database(path);
      // SQLCipher would also print a wrong key's errors, which the caller receives, to stderr.
      database.exec('PRAGMA cipher_log_level = NONE');
      database.exec(`PRAGMA key = "${encryptionKey}"`);
      return new SqlCipherConnection(database);
    },
    async delete() {
      await Promise.all(FILE_SUFFIXES.map(suffix => rm(path + suffix, { force: true })));
    },
  };
}

class SqlCipherConnection implements SqlConnection {
  /** Ordered from the least to the most recently used. */
  private readonly statementsBySql = new Map<string, Statement>();

  constructor(private readonly database: Database) {}

  async execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]> {
    // SQLite evaluates many pragmas while it prepares them, so a cached one would be stale.
    if (/^\s*PRAGMA\s/i.test(sql)) {
      return this.database.pragma(sql.replace(/^\s*PRAGMA\s/i, '')) as SqlRow[];
    }
    return this.getStatement(sql).all<SqlRow>(parameters.map(toBoundValue));
  }

  async close(): Promise<void> {
    this.statementsBySql.clear();
    this.database.close();
  }

  private getStatement(sql: string): Statement {
    const statement = this.statementsBySql.get(sql) ?? this.database.prepare(sql);
    this.statementsBySql.delete(sql);
    this.statementsBySql.set(sql, statement);
    for (const [oldestSql, oldestStatement] of this.statementsBySql) {
      if (this.statementsBySql.size <= MAX_CACHED_STATEMENT_COUNT) {
        break;
      }
      oldestStatement.close();
      this.statementsBySql.delete(oldestSql);
    }
    return statement;
  }
}

/**
 * op-sqlite binds a 32-bit integer as INTEGER and any other number as REAL. This library binds
 * every number as REAL and a bigint as INTEGER, which its types allow only with bigint results.
 */
function toBoundValue(value: SqlValue): SqlValue {
  const isInt32 = typeof value === 'number' && (value | 0) === value;
  return isInt32 ? (BigInt(value) as unknown as number) : value;
}
