import { existsSync, readFileSync } from 'node:fs';
import { Database as SqlCipherDatabase } from '@signalapp/sqlcipher';
import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { createSqlCipherFile } from '../../../dev/node/createSqlCipherFile';
import {
  deleteDatabase,
  openDatabase,
} from '../../../src/core/infrastructure/database/openDatabase';
import { addCleanup } from '../../support/cleanup';
import { createDatabasePath } from '../../support/temporaryFiles';

function createDevice() {
  const path = createDatabasePath();
  return { path, device: createFakeDeviceServices({ databaseFile: createSqlCipherFile(path) }) };
}

async function createStoredDatabase(...statements: string[]) {
  const { path, device } = createDevice();
  const database = await openDatabase(device);
  for (const statement of statements) {
    await database.execute(statement);
  }
  await database.close();
  return { path, device };
}

async function openEmptyDatabase() {
  const database = await openDatabase(createDevice().device);
  addCleanup(() => database.close());
  return database;
}

describe('openDatabase', () => {
  it('stores a random 32-byte key on the first launch', async () => {
    const [first, second] = [await createStoredDatabase(), await createStoredDatabase()];

    expect(first.device.keyStore.key).toMatch(/^[0-9a-f]{64}$/);
    expect(first.device.keyStore.key).not.toBe(second.device.keyStore.key);
  });

  it('writes no plaintext to the file', async () => {
    const { path } = await createStoredDatabase();

    expect(readFileSync(path, 'latin1')).not.toMatch(/SQLite format|CREATE TABLE/);
  });

  it('enforces foreign keys', async () => {
    const database = await openEmptyDatabase();

    await expect(
      database.execute("INSERT INTO notes VALUES ('missing', 'tx', 'txid', 'text')"),
    ).rejects.toMatchObject({
      message: expect.stringContaining('FOREIGN KEY'),
    });
  });

  it.each(['failsToRead', 'failsToWrite'])(
    'creates no key and no file when the key store %s',
    async failure => {
      const { path, device } = createDevice();
      device.keyStore[failure] = true;

      await expect(openDatabase(device)).rejects.toMatchObject({ code: 'key_store_failed' });
      expect(device.keyStore.key).toBeNull();
      expect(existsSync(path)).toBe(false);
    },
  );

  it('leaves the file untouched when the key is wrong', async () => {
    const { path, device } = await createStoredDatabase();
    const bytesBefore = readFileSync(path);
    device.keyStore.key = '00'.repeat(32);

    await expect(openDatabase(device)).rejects.toMatchObject({ code: 'database_unreadable' });
    expect(readFileSync(path).equals(bytesBefore)).toBe(true);
  });

  it('leaves the file untouched when a newer version wrote it', async () => {
    const { path, device } = await createStoredDatabase('PRAGMA user_version = 1000');
    const bytesBefore = readFileSync(path);

    await expect(openDatabase(device)).rejects.toMatchObject({ code: 'database_too_new' });
    expect(readFileSync(path).equals(bytesBefore)).toBe(true);
  });

  it('refuses an engine that ignores the key', async () => {
    const { path, device } = createDevice();
    const openWithoutKey = async () => {
      const plaintext = new SqlCipherDatabase(path);
      return {
        execute: async sql => plaintext.prepare(sql).all(),
        close: async () => plaintext.close(),
      };
    };
    const databaseFile = { ...device.databaseFile, open: openWithoutKey };

    await expect(openDatabase({ ...device, databaseFile })).rejects.toMatchObject({
      code: 'encryption_unavailable',
    });
  });
});

describe('deleteDatabase', () => {
  it('removes the file and the key', async () => {
    const { path, device } = await createStoredDatabase();

    await deleteDatabase(device);

    expect(existsSync(path)).toBe(false);
    expect(device.keyStore.key).toBeNull();
  });
});

describe('Database', () => {
  it('hides the writes of a failing transaction from a concurrent read', async () => {
    const database = await openEmptyDatabase();

    const transaction = database.runTransaction(async executor => {
      await executor.execute("UPDATE preferences SET unit = 'sats'");
      await new Promise(resolve => setTimeout(resolve, 5));
      throw new Error('rollback');
    });
    const read = database.query('SELECT unit FROM preferences');

    await expect(transaction).rejects.toThrow('rollback');
    expect(await read).toEqual([{ unit: 'btc' }]);
  });

  it('rejects a statement after close', async () => {
    const database = await openEmptyDatabase();

    await database.close();

    await expect(database.query('SELECT 1')).rejects.toMatchObject({ code: 'database_closed' });
  });
});
