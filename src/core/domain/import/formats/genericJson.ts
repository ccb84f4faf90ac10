import * as v from 'valibot';
import { buildSingleKeyWallets, parseAccountKey } from '../accountKey';
import { withName, type ExportedWallet } from '../exportedWallet';
import { parseDescriptorText } from './descriptorText';
import { optionalText, parseFields, type JsonObject } from './jsonFormat';
import { parseKeyText } from './keyText';

/** An extended key, an address, a hexadecimal key or a key placeholder. */
const DESCRIPTOR_CONTENT = /[a-z]pub\w{8}|^addr\(|\w{64}\)|[(,]@\d+\//i;

const nameSchema = v.object({ label: optionalText, name: optionalText });
const keySchema = v.object({ xpub: v.string(), path: v.string(), xfp: v.string() });

function listStrings(value: unknown): string[] {
  if (typeof value === 'string') {
    return [value];
  }
  return typeof value === 'object' && value ? Object.values(value).flatMap(listStrings) : [];
}

/** Reads JSON with descriptors in any field, such as Specter Desktop's wallet file. */
export function parseDescriptorJson(json: JsonObject): ExportedWallet[] {
  const { label, name } = parseFields(nameSchema, json);
  const texts = listStrings(json).filter(text => DESCRIPTOR_CONTENT.test(text));
  return withName(parseDescriptorText(texts.join('\n')), label ?? name);
}

/** Reads `{xfp, xpub, path}` as BlueWallet and Keystone write it, or a key in any other field. */
export function parseKeyJson(json: JsonObject): ExportedWallet[] {
  const { label, name } = parseFields(nameSchema, json);
  const wallets = v.is(keySchema, json)
    ? buildSingleKeyWallets(
        parseAccountKey({ key: json.xpub, fingerprint: json.xfp, path: json.path }),
      )
    : parseKeyText(listStrings(json).join('\n'));
  return withName(wallets, label ?? name);
}
