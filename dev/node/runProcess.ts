import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { PROJECT_ROOT } from './projectRoot';

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/** Returns the standard output. Rejects with the standard error when the exit code is not 0. */
export async function runProcess(executable: string, args: readonly string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(executable, args, {
    cwd: PROJECT_ROOT,
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}
