import * as v from 'valibot';
import type { SingleKeyScriptType } from '../../descriptor/types';
import { AppError } from '../../errors/AppError';
import { buildSingleKeyWallets, parseAccountKey } from '../accountKey';
import { parseEntries, withName, type ExportedWallet } from '../exportedWallet';
import { selectByFirstAddress } from '../firstAddress';
import { optionalText, parseFields, type JsonObject } from './jsonFormat';

const SECTION_NAME = /^bip\d\d(?:_\d)?$/;
const COSIGNER_FIELDS = ['p2sh', 'p2wsh', 'p2sh_p2wsh', 'p2wsh_p2sh'];

const SCRIPT_TYPES_BY_NAME = new Map<string | undefined, SingleKeyScriptType>([
  ['p2pkh', 'p2pkh'],
  ['p2sh-p2wpkh', 'p2sh-p2wpkh'],
  ['p2wpkh-p2sh', 'p2sh-p2wpkh'],
  ['p2wpkh', 'p2wpkh'],
  ['p2tr', 'p2tr'],
]);

const headerSchema = v.object({ xfp: optionalText, acct_name: optionalText });
const sectionSchema = v.object({
  xpub: v.string(),
  deriv: optionalText,
  /** In Passport's export for Envoy. */
  derivation: optionalText,
  name: optionalText,
  first: v.nullish(v.string()),
});

function parseSection(section: unknown, masterFingerprint: string | undefined): ExportedWallet[] {
  const { xpub, deriv, derivation, name, first } = parseFields(sectionSchema, section);
  const path = deriv ?? derivation;
  if (path === undefined) {
    throw new AppError('export_incomplete', 'section must have a derivation path');
  }
  // The section's own "xfp" is the fingerprint of the account key.
  const key = parseAccountKey({ key: xpub, fingerprint: masterFingerprint, path });
  const scriptType = SCRIPT_TYPES_BY_NAME.get(name);
  const wallets = buildSingleKeyWallets(key, scriptType && [scriptType]);
  return first ? selectByFirstAddress(wallets, first) : wallets;
}

/** Reads the generic JSON of Coldcard and Passport. Its top-level "xpub" is the master key. */
export function parseColdcardJson(json: JsonObject): ExportedWallet[] {
  if (COSIGNER_FIELDS.some(field => typeof json[field] === 'string')) {
    throw new AppError('cosigner_only', 'JSON lists the multisig keys of one signer');
  }
  const { xfp, acct_name: accountName } = parseFields(headerSchema, json);
  const sectionNames = Object.keys(json).filter(
    field => SECTION_NAME.test(field) && typeof json[field] === 'object',
  );
  const wallets = parseEntries(sectionNames, sectionName => parseSection(json[sectionName], xfp));
  return withName(wallets, accountName);
}
