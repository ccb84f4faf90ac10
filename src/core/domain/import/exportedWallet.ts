import type { Descriptor } from '../descriptor/types';
import { hasErrorCode, type AppError, type ErrorCode } from '../errors/AppError';

/** A wallet as a format parser reads it, before duplicates are removed. */
export interface ExportedWallet {
  readonly descriptor: Descriptor;
  readonly name?: string | null;
  /** The key as it was written, when the export is an extended public key and nothing more. */
  readonly bareKey?: string;
  /** The number of addresses of one chain that may be unused in a row. */
  readonly unusedAddressCount?: number;
}

/** Valid entries that an export can list next to the wallets that can be watched. */
const UNSUPPORTED_ENTRY_CODES: readonly ErrorCode[] = [
  'cosigner_only',
  'address_unsupported',
  'single_key_unsupported',
  'script_unsupported',
];

/**
 * Parses the entries of a multi-wallet export, leaving out lone keys and addresses unless nothing
 * else is there. Any other error is thrown, since the failing entry may be the holder's wallet.
 */
export function parseEntries<Entry, Result>(
  entries: readonly Entry[],
  parseEntry: (entry: Entry) => readonly Result[],
): Result[] {
  let firstError: AppError | undefined;
  const results = entries.flatMap(entry => {
    try {
      return parseEntry(entry);
    } catch (error) {
      if (!hasErrorCode(error, ...UNSUPPORTED_ENTRY_CODES)) {
        throw error;
      }
      firstError ??= error;
      return [];
    }
  });
  if (results.length === 0 && firstError) {
    throw firstError;
  }
  return results;
}

/** Returns the wallets of the first parser that finds any. */
export function parseFirstFormat<Input>(
  parsers: readonly ((input: Input) => ExportedWallet[])[],
  input: Input,
): ExportedWallet[] {
  for (const parseFormat of parsers) {
    const wallets = parseFormat(input);
    if (wallets.length > 0) {
      return wallets;
    }
  }
  return [];
}

export function withName(
  wallets: readonly ExportedWallet[],
  name: string | null | undefined,
): ExportedWallet[] {
  return wallets.map(wallet => ({ ...wallet, name: wallet.name ?? name }));
}
