import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Reads `<name>.json` from the published vectors, which are not part of the repository. */
export function loadVectors(name: string) {
  const directory = process.env.VECTORS_DIRECTORY;
  if (!directory) {
    throw new Error('VECTORS_DIRECTORY must name the directory of vector files, received nothing');
  }
  return JSON.parse(readFileSync(join(directory, `${name}.json`), 'utf8'));
}
