import * as v from 'valibot';
import { buildMultisigDescriptor } from '../../descriptor/buildDescriptor';
import type { KeyExpression } from '../../descriptor/keyExpression';
import { AppError } from '../../errors/AppError';
import { buildSingleKeyWallets, inferScriptTypes, parseAccountKey } from '../accountKey';
import { withName, type ExportedWallet } from '../exportedWallet';
import { optionalCount, optionalText, parseFields, type JsonObject } from './jsonFormat';
import { assertKeyCount } from './multisigFields';

const MULTISIG_WALLET_TYPE = /^(\d{1,3})of(\d{1,3})$/;
const COSIGNER_FIELD = /^x\d+\/?$/;

const headerSchema = v.object({ wallet_type: optionalText, gap_limit: optionalCount });
const keystoreSchema = v.object({
  xpub: v.string(),
  derivation: optionalText,
  root_fingerprint: optionalText,
  ckcc_xfp: optionalCount,
  label: optionalText,
});

/** Coldcard stores the fingerprint's bytes as a little-endian integer. */
function formatColdcardFingerprint(value: number | undefined): string | undefined {
  return value?.toString(16).padStart(8, '0').match(/../g)?.reverse().join('');
}

function parseKeystore(json: unknown): KeyExpression {
  const keystore = parseFields(keystoreSchema, json);
  return parseAccountKey({
    key: keystore.xpub,
    fingerprint: keystore.root_fingerprint ?? formatColdcardFingerprint(keystore.ckcc_xfp),
    path: keystore.derivation,
  });
}

function parseStandardWallet(keystore: unknown): ExportedWallet[] {
  const key = parseKeystore(keystore);
  const inferredTypes = inferScriptTypes(key);
  // To Electrum an xpub is legacy. Signers that borrow the format may mean the path's type instead.
  const scriptTypes =
    key.key.prefixScript === null
      ? [...(inferredTypes.length === 1 ? inferredTypes : []), 'p2pkh' as const]
      : inferredTypes;
  const { label } = parseFields(keystoreSchema, keystore);
  return withName(buildSingleKeyWallets(key, scriptTypes), label);
}

function parseMultisigWallet(
  json: JsonObject,
  threshold: number,
  keyCount: number,
): ExportedWallet {
  const fields = Object.keys(json).filter(field => COSIGNER_FIELD.test(field));
  assertKeyCount(fields.length, keyCount);
  const keys = fields.map(field => parseKeystore(json[field]));
  const [wrapper = null, otherWrapper] = new Set(keys.map(({ key }) => key.prefixScript));
  if (otherWrapper !== undefined || wrapper === 'p2wpkh' || wrapper === 'p2sh-p2wpkh') {
    throw new AppError('export_incomplete', 'cosigner keys must share one multisig prefix');
  }
  const policy = { wrapper: wrapper ?? 'sh', threshold, isSorted: true } as const;
  return { descriptor: buildMultisigDescriptor(policy, keys) };
}

/** Reads an unencrypted Electrum wallet file, which Coldcard and Passport write too. */
export function parseElectrumJson(json: JsonObject): ExportedWallet[] {
  const { wallet_type: walletType, gap_limit: gapLimit } = parseFields(headerSchema, json);
  if (walletType === 'imported') {
    throw new AppError('address_unsupported', 'Electrum wallet is a list of imported addresses');
  }
  const [, threshold, keyCount] = MULTISIG_WALLET_TYPE.exec(walletType ?? '') ?? [];
  if (threshold === undefined && typeof json.keystore !== 'object') {
    return [];
  }
  const wallets =
    threshold === undefined
      ? parseStandardWallet(json.keystore)
      : [parseMultisigWallet(json, Number(threshold), Number(keyCount))];
  return wallets.map(wallet => ({ ...wallet, unusedAddressCount: gapLimit }));
}
