import { utf8ToBytes } from '@noble/hashes/utils.js';
import { AppError } from '../errors/AppError';

const MAX_IMPORT_BYTES = 256 * 1024;
/** For JSON and CBOR. */
const MAX_NESTING_DEPTH = 32;

export function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new AppError(
      'import_too_large',
      `import must be at most ${MAX_IMPORT_BYTES} bytes, received ${byteCount} or more`,
    );
  }
}

export function assertTextSize(text: string): void {
  // A character takes at least one byte, so very long text is refused without encoding it.
  assertImportSize(text.length);
  assertImportSize(utf8ToBytes(text).length);
}

export function assertNestingDepth(depth: number): void {
  if (depth > MAX_NESTING_DEPTH) {
    throw new AppError('import_too_nested', `nesting depth must be at most ${MAX_NESTING_DEPTH}`);
  }
}
