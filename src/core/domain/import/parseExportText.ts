import type { ExportedWallet } from './exportedWallet';
import { parseBsms } from './formats/bsms';
import { parseDescriptorText } from './formats/descriptorText';
import { parseJsonExport } from './formats/jsonExport';
import { parseKeyText } from './formats/keyText';
import { parseMultisigText } from './formats/multisigText';
import { parseSpecterCommand } from './formats/specterCommand';
import { normalizePastedText, removeCommentLines } from './pastedText';
import { createUnrecognizedTextError } from './unrecognizedText';

/**
 * From the most specific format to the least. A parser returns no wallet for another format, and
 * throws for a damaged export of its own, so that a later parser cannot read a part of it.
 */
const TEXT_PARSERS: readonly ((text: string) => ExportedWallet[])[] = [
  parseJsonExport,
  parseBsms,
  parseMultisigText,
  parseSpecterCommand,
  text => parseDescriptorText(removeCommentLines(text)),
  text => parseKeyText(removeCommentLines(text)),
];

/** Returns at least one wallet. `text` must already be checked for size and secrets. */
export function parseExportText(text: string): ExportedWallet[] {
  const normalizedText = normalizePastedText(text);
  for (const parseFormat of TEXT_PARSERS) {
    const wallets = parseFormat(normalizedText);
    if (wallets.length > 0) {
      return wallets;
    }
  }
  throw createUnrecognizedTextError(normalizedText);
}
