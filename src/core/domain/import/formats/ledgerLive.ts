import * as v from 'valibot';
import { buildSingleKeyWallets, parseAccountKey } from '../accountKey';
import type { ExportedWallet } from '../exportedWallet';
import { parseFields, type JsonObject } from './jsonFormat';

const accountSchema = v.object({ xpub: v.string(), freshAddressPath: v.string() });

/** Reads an account's advanced logs. Every account has an xpub, so the path gives the type. */
export function parseLedgerLiveJson(json: JsonObject): ExportedWallet[] {
  if (!('freshAddressPath' in json)) {
    return [];
  }
  const { xpub, freshAddressPath } = parseFields(accountSchema, json);
  // The last two steps are the chain and the address index.
  const path = freshAddressPath.split('/').slice(0, -2).join('/');
  return buildSingleKeyWallets(parseAccountKey({ key: xpub, path }));
}
