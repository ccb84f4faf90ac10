import { deriveAddressAtIndex } from '../../src/core/domain/descriptor/deriveAddress';
import { AppError } from '../../src/core/domain/errors/AppError';
import { parseWalletExport } from '../../src/core/domain/import/parseWalletExport';

/** Returns the code of the `AppError` that `operation` throws, or null. Rethrows other errors. */
export function getErrorCode(operation: () => unknown): string | null {
  try {
    operation();
    return null;
  } catch (error) {
    if (error instanceof AppError) {
      return error.code;
    }
    throw error;
  }
}

export function getImportErrorCode(text: string, options?): string | null {
  return getErrorCode(() => parseWalletExport(text, options));
}

/** Returns address 0 of one chain for each wallet that `text` offers. */
export function importFirstAddresses(text: string, chain: any = 'receive'): string[] {
  return parseWalletExport(text).candidates.map(
    ({ descriptor }) => deriveAddressAtIndex(descriptor, chain, 0).address,
  );
}
