import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

let rootDirectory: string | null = null;

/** Returns the path of a new directory that is removed when the process exits or is interrupted. */
export function createTemporaryDirectory(namePrefix: string): string {
  rootDirectory ??= createRootDirectory();
  return mkdtempSync(join(rootDirectory, namePrefix));
}

function createRootDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'satglass-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  // The default handlers of these signals end the process without an "exit" event.
  process.on('SIGINT', () => process.exit(130));
  process.on('SIGTERM', () => process.exit(143));
  return directory;
}
