import EncryptedStorage from 'react-native-encrypted-storage';
import { keyStore } from '../../../../../src/core/infrastructure/device/keyStore';

jest.mock('react-native-encrypted-storage', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
  clear: jest.fn(),
}));

beforeEach(() => {
  const items = new Map();
  EncryptedStorage.getItem.mockImplementation(async name => items.get(name));
  EncryptedStorage.setItem.mockImplementation(async (name, value) => items.set(name, value));
  EncryptedStorage.clear.mockImplementation(async () => items.clear());
});

it('reads the key that it wrote', async () => {
  await keyStore.writeKey('ab');

  expect(await keyStore.readKey()).toBe('ab');
});

it('returns null when the library resolves with undefined', async () => {
  expect(await keyStore.readKey()).toBeNull();
});

it('rejects instead of returning null when the store cannot be read', async () => {
  EncryptedStorage.getItem.mockRejectedValue(new Error('Keystore failure'));

  await expect(keyStore.readKey()).rejects.toThrow('Keystore failure');
});

it('deletes the key', async () => {
  await keyStore.writeKey('ab');

  await keyStore.deleteKey();

  expect(await keyStore.readKey()).toBeNull();
});

it('resolves deleteKey when no key is stored', async () => {
  await expect(keyStore.deleteKey()).resolves.toBeUndefined();
});

it('rejects with key_store_failed when the key remains after clear', async () => {
  await keyStore.writeKey('ab');
  EncryptedStorage.clear.mockResolvedValue(undefined);

  await expect(keyStore.deleteKey()).rejects.toMatchObject({ code: 'key_store_failed' });
});
