import { AppError } from '../../../domain/errors/AppError';
import type { Database } from '../Database';
import { INITIAL_SCHEMA } from './001-initial';

/** Entry n takes `user_version` from n to n + 1. A released entry never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_SCHEMA];

/** Applies each missing migration in its own transaction. Leaves a newer database untouched. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new AppError(
      'database_too_new',
      `user_version ${storedVersion} is above the supported version ${MIGRATIONS.length}`,
    );
  }
  for (const [version, statements] of MIGRATIONS.entries()) {
    if (version >= storedVersion) {
      await database.runTransaction(async executor => {
        for (const statement of statements) {
          await executor.execute(statement);
        }
        await executor.execute(`PRAGMA user_version = ${version + 1}`);
      });
    }
  }
}
