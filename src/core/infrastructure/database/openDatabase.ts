import { toHex } from '@exodus/bytes/hex.js';
import type { DeviceServices } from '../../application/ports/deviceServices';
import type { SqlRow } from '../../application/ports/storage';
import { AppError } from '../../domain/errors/AppError';
import { Database } from './Database';
import { migrateDatabase } from './migrations/migrate';

type StorageServices = Pick<DeviceServices, 'databaseFile' | 'keyStore' | 'getRandomBytes'>;

const KEY_BYTE_COUNT = 32;
/** Each page that is not cached must be decrypted again. */
const PAGE_CACHE_KIB = 32 * 1024;

/** Opens the encrypted database, creating it and its key on the first launch. */
export async function openDatabase(device: StorageServices): Promise<Database> {
  const key = await getOrCreateKey(device);
  // The x'…' form is a raw key, which skips SQLCipher's passphrase stretching.
  const database = new Database(await device.databaseFile.open(`x'${key}'`));
  try {
    await assertReadable(database);
    await assertEncrypted(database);
    await database.execute('PRAGMA foreign_keys = ON');
    await database.execute('PRAGMA temp_store = MEMORY');
    await database.execute(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** The file goes first: a key without a file is harmless, a file without its key is unreadable. */
export async function deleteDatabase({ databaseFile, keyStore }: StorageServices): Promise<void> {
  await databaseFile.delete();
  await keyStore.deleteKey();
}

/** A failed read must not lead to a new key, which would make the existing database unreadable. */
async function getOrCreateKey({ keyStore, getRandomBytes }: StorageServices): Promise<string> {
  const storedKey = await keyStore.readKey().catch(throwKeyStoreError);
  if (storedKey !== null) {
    return storedKey;
  }
  const newKey = toHex(getRandomBytes(KEY_BYTE_COUNT));
  await keyStore.writeKey(newKey).catch(throwKeyStoreError);
  const writtenKey = await keyStore.readKey().catch(throwKeyStoreError);
  return writtenKey === newKey ? newKey : throwKeyStoreError();
}

function throwKeyStoreError(): never {
  throw new AppError('key_store_failed', 'the key store did not read or write the database key');
}

/** SQLCipher accepts any key at open and reports a wrong one at the first read. */
async function assertReadable(database: Database): Promise<void> {
  try {
    await database.query('SELECT COUNT(*) FROM sqlite_master');
  } catch {
    throw new AppError('database_unreadable', 'the first read failed with the stored key');
  }
}

/** Plain SQLite ignores the key, and `cipher_version` answers for an unkeyed file too. */
async function assertEncrypted(database: Database): Promise<void> {
  const [row] = await database.query<SqlRow>('PRAGMA cipher_status');
  if (String(row?.cipher_status) !== '1') {
    throw new AppError('encryption_unavailable', 'cipher_status is not 1');
  }
}
