import EncryptedStorage from 'react-native-encrypted-storage';
import type { KeyStore } from '../../application/ports/storage';
import { AppError } from '../../domain/errors/AppError';

const ITEM_NAME = 'database-key';

async function readKey(): Promise<string | null> {
  // For an absent item iOS resolves with nil, which reaches JavaScript as undefined.
  return (await EncryptedStorage.getItem(ITEM_NAME)) ?? null;
}

async function writeKey(key: string): Promise<void> {
  await EncryptedStorage.setItem(ITEM_NAME, key);
}

/**
 * The key is the only item of the store. Unlike `removeItem`, `clear` accepts an absent item and a
 * store that cannot be decrypted. On iOS it reports no failure, hence the read afterwards.
 */
async function deleteKey(): Promise<void> {
  await EncryptedStorage.clear();
  if ((await readKey()) !== null) {
    throw new AppError('key_store_failed', `item ${ITEM_NAME} still exists after clear`);
  }
}

export const keyStore: KeyStore = { readKey, writeKey, deleteKey };
