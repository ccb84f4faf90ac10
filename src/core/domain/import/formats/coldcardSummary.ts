import { buildSingleKeyWallets, getPurposeScriptType, parseAccountKey } from '../accountKey';
import type { ExportedWallet } from '../exportedWallet';
import { selectByFirstAddress } from '../firstAddress';
import { parseMultisigText } from './multisigText';

const TITLE = /\bWallet Summary File\b/i;
const FINGERPRINT = /master key fingerprint: ([0-9a-f]{8})\b/i;
const MULTISIG_HEADING = /^# Your Multisig Wallets$/m;
const MULTISIG_SEPARATOR = /^---$/m;
/** A path, and the key or address at it. A SLIP-132 line repeats its key and does not match. */
const PATH_LINE = /^(m[\d/h']*) => (\w+)$/gm;

function parseAccounts(text: string): ExportedWallet[] {
  const fingerprint = FINGERPRINT.exec(text)?.[1];
  const valuesByPath = new Map(
    Array.from(text.matchAll(PATH_LINE), ([, path = '', value = '']) => [path, value]),
  );
  return [...valuesByPath].flatMap(([path, key]) => {
    const firstAddress = valuesByPath.get(`${path}/0/0`);
    if (firstAddress === undefined) {
      return [];
    }
    const account = parseAccountKey({ key, fingerprint, path });
    // Older firmware also lists the addresses directly under the master key.
    return getPurposeScriptType(account.origin)
      ? selectByFirstAddress(buildSingleKeyWallets(account), firstAddress)
      : [];
  });
}

/** Reads `public.txt`: the accounts with their first addresses, then each multisig setup file. */
export function parseColdcardSummary(text: string): ExportedWallet[] {
  if (!TITLE.test(text)) {
    return [];
  }
  const [accountsText = '', multisigText = ''] = text.split(MULTISIG_HEADING);
  return [
    ...parseAccounts(accountsText),
    ...multisigText.split(MULTISIG_SEPARATOR).flatMap(parseMultisigText),
  ];
}
