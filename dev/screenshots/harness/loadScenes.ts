import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Scene } from './Scene';

const SCENE_DIRECTORY = join(__dirname, '../scenes');

/** A file that fails to load is passed to `reportFailure`, and the others are still loaded. */
export function loadScenes(reportFailure: (fileName: string, error: unknown) => void): Scene[] {
  return readdirSync(SCENE_DIRECTORY)
    .filter(fileName => fileName.endsWith('.ts'))
    .flatMap(fileName => {
      try {
        return (require(join(SCENE_DIRECTORY, fileName)) as { scenes?: Scene[] }).scenes ?? [];
      } catch (error) {
        reportFailure(fileName, error);
        return [];
      }
    });
}
