import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import type { DatabaseFile, SqlRow } from '../../application/ports/storage';
import { AppError } from '../../domain/errors/AppError';

/** On iOS, AppDelegate.swift excludes the directory `location` from backups. */
const FILE_OPTIONS = { name: 'satglass.db', location: 'wallet-data' };

export const databaseFile: DatabaseFile = {
  async open(encryptionKey) {
    // Without SQLCipher, op-sqlite ignores encryptionKey and writes plaintext.
    if (!isSQLCipher()) {
      throw new AppError('encryption_unavailable', 'op-sqlite was built without SQLCipher');
    }
    const database = open({ ...FILE_OPTIONS, encryptionKey });
    return {
      async execute(sql, parameters) {
        const { rows } = await database.execute(sql, [...parameters]);
        // The schema has no BLOB column, so every value is a string, a number or null.
        return rows as SqlRow[];
      },
      close: async () => database.close(),
    };
  },

  async delete() {
    // op-sqlite deletes only through a handle, and throws when the file is absent. Opening creates
    // an absent file and reads no page, so it needs no key.
    open(FILE_OPTIONS).delete();
  },
};
