import type { KeyStore } from '../../../src/core/application/ports/storage';

export class FakeKeyStore implements KeyStore {
  key: string | null = null;
  failsToRead = false;
  failsToWrite = false;

  async readKey(): Promise<string | null> {
    if (this.failsToRead) {
      throw new Error('FakeKeyStore.failsToRead is true');
    }
    return this.key;
  }

  async writeKey(key: string): Promise<void> {
    if (this.failsToWrite) {
      throw new Error('FakeKeyStore.failsToWrite is true');
    }
    this.key = key;
  }

  async deleteKey(): Promise<void> {
    this.key = null;
  }
}
