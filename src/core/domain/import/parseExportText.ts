import { parseFirstFormat, type ExportedWallet } from './exportedWallet';
import { parseBsms } from './formats/bsms';
import { parseBtcpayScheme } from './formats/btcpayScheme';
import { parseColdcardSummary } from './formats/coldcardSummary';
import { parseDescriptorText } from './formats/descriptorText';
import { parseJsonExport } from './formats/jsonExport';
import { parseKeyText } from './formats/keyText';
import { parseMultisigText } from './formats/multisigText';
import { parseSpecterCommand } from './formats/specterCommand';
import { normalizePastedText, removeMarkup } from './pastedText';
import { createUnrecognizedTextError } from './unrecognizedText';

/**
 * From the most specific format to the least. A parser returns no wallet for another format, and
 * throws for a damaged export of its own, so that a later parser cannot read a part of it.
 */
const TEXT_PARSERS: readonly ((text: string) => ExportedWallet[])[] = [
  parseJsonExport,
  parseBsms,
  parseColdcardSummary,
  parseMultisigText,
  parseSpecterCommand,
  text => parseDescriptorText(removeMarkup(text)),
  text => parseBtcpayScheme(removeMarkup(text)),
  text => parseKeyText(removeMarkup(text)),
];

/** Returns at least one wallet. `text` must already be checked for size and secrets. */
export function parseExportText(text: string): ExportedWallet[] {
  const normalizedText = normalizePastedText(text);
  const wallets = parseFirstFormat(TEXT_PARSERS, normalizedText);
  if (wallets.length === 0) {
    throw createUnrecognizedTextError(normalizedText);
  }
  return wallets;
}
