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
  /** The export also lists an entry that can hold funds and cannot be watched. */
  readonly hasSkippedEntries?: boolean;
}

/** Valid entries that an export can list next to the wallets that can be watched. */
const UNSUPPORTED_ENTRY_CODES: readonly ErrorCode[] = [
  'cosigner_only',
  'address_unsupported',
  'single_key_unsupported',
  'script_unsupported',
];

/**
 * Parses the entries of a multi-wallet export, skipping unsupported ones unless nothing else is
 * there. Any other error is thrown, since the failing entry may be the holder's wallet.
 */
export function parseEntries<Entry, Result extends ExportedWallet>(
  entries: readonly Entry[],
  parseEntry: (entry: Entry) => readonly Result[],
): Result[] {
  const skippedErrors: AppError[] = [];
  const results = entries.flatMap(entry => {
    try {
      return parseEntry(entry);
    } catch (error) {
      if (!hasErrorCode(error, ...UNSUPPORTED_ENTRY_CODES)) {
        throw error;
      }
      skippedErrors.push(error);
      return [];
    }
  });
  const [firstError] = skippedErrors;
  if (results.length === 0 && firstError) {
    throw firstError;
  }
  // Signers list their cosigner keys whether or not a multisig wallet uses them.
  const hasSkippedEntries = skippedErrors.some(error => error.code !== 'cosigner_only');
  return hasSkippedEntries ? results.map(result => ({ ...result, hasSkippedEntries })) : results;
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
