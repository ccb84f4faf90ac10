import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addCleanup } from './cleanup';

/** Returns the path of a new directory that is removed after the current test. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'satglass-test-'));
  addCleanup(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export function createDatabasePath() {
  return join(createTemporaryDirectory(), 'satglass.db');
}
