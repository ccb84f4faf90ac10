import type { SqlConnection, SqlValue } from '../../application/ports/storage';
import { AppError } from '../../domain/errors/AppError';

export interface SqlExecutor {
  /** `Row` states the columns that `sql` selects; nothing checks it at run time. */
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
}

/**
 * The one queue for all database access. There is a single connection, so a statement outside the
 * queue would run inside another caller's transaction and see its uncommitted rows.
 */
export class Database implements SqlExecutor {
  private lastOperation: Promise<unknown> = Promise.resolve();
  private isClosed = false;
  private readonly executor: SqlExecutor;

  constructor(private readonly connection: SqlConnection) {
    this.executor = {
      query: async <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
        (await connection.execute(sql, parameters)) as Row[],
      execute: async (sql, parameters = []) => {
        await connection.execute(sql, parameters);
      },
    };
  }

  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]> {
    return this.enqueue(() => this.executor.query<Row>(sql, parameters));
  }

  execute(sql: string, parameters?: readonly SqlValue[]): Promise<void> {
    return this.enqueue(() => this.executor.execute(sql, parameters));
  }

  /** `operation` must use the executor that it receives: a call to this `Database` deadlocks. */
  runTransaction<Result>(operation: (executor: SqlExecutor) => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      await this.executor.execute('BEGIN');
      try {
        const result = await operation(this.executor);
        await this.executor.execute('COMMIT');
        return result;
      } catch (error) {
        // After a full disk or an I/O error SQLite has rolled back already, and ROLLBACK fails.
        await this.executor.execute('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  /** Waits for queued operations. Later ones reject with `database_closed`. */
  async close(): Promise<void> {
    if (!this.isClosed) {
      const closing = this.enqueue(() => this.connection.close());
      this.isClosed = true;
      await closing;
    }
  }

  private enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (this.isClosed) {
      return Promise.reject(new AppError('database_closed', 'the database is closed'));
    }
    const result = this.lastOperation.then(operation);
    // The caller receives the rejection through `result`.
    this.lastOperation = result.catch(() => undefined);
    return result;
  }
}
