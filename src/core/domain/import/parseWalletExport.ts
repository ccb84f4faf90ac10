import type { ScriptType } from '../descriptor/types';
import { AppError } from '../errors/AppError';
import { assertNoSecret } from './detectSecret';
import { assertTextSize } from './limits';
import { parseExportText } from './parseExportText';
import { unwrapQrText } from './qr/unwrapQrText';
import type { WalletExport } from './types';
import { buildCandidates, classifyChoice } from './walletCandidates';

export interface ImportOptions {
  /** Selects the type of a bare xpub, or the wallets of that type in a multi-wallet export. */
  readonly scriptType?: ScriptType;
}

/** Returns every wallet that pasted or scanned `text` can stand for, or throws an `AppError`. */
export function parseWalletExport(text: string, { scriptType }: ImportOptions = {}): WalletExport {
  assertTextSize(text);
  assertNoSecret(text, 'key_text');
  const candidates = buildCandidates(parseExportText(unwrapQrText(text))).filter(
    ({ descriptor }) => scriptType === undefined || descriptor.scriptType === scriptType,
  );
  if (candidates.length === 0) {
    throw new AppError('script_type_mismatch', `export has no wallet of scriptType ${scriptType}`);
  }
  return { candidates, choice: classifyChoice(candidates) };
}
