import * as v from 'valibot';
import type { SingleKeyScriptType } from '../../descriptor/types';
import { buildSingleKeyWallets, inferScriptTypes, parseAccountKey } from '../accountKey';
import type { ExportedWallet } from '../exportedWallet';
import { optionalCount, optionalText, parseFields, type JsonObject } from './jsonFormat';

const walletSchema = v.object({
  ExtPubKey: v.string(),
  MasterFingerprint: optionalText,
  AccountKeyPath: optionalText,
  TaprootExtPubKey: optionalText,
  TaprootAccountKeyPath: optionalText,
  MinGapLimit: optionalCount,
  BlockchainState: v.nullish(v.object({ Network: optionalText })),
});

/** Reads Wasabi's wallet file, and the variants of Coldcard, Passport, Keystone and Cobo. */
export function parseWasabiJson(json: JsonObject): ExportedWallet[] {
  if (!('ExtPubKey' in json)) {
    return [];
  }
  const wallet = parseFields(walletSchema, json);
  // Wasabi writes an xpub on every network.
  const isTestnet = /test|signet/i.test(wallet.BlockchainState?.Network ?? '');

  function parseAccount(
    keyText: string,
    path: string | undefined,
    defaultScriptType: SingleKeyScriptType,
  ): ExportedWallet[] {
    const account = parseAccountKey({ key: keyText, fingerprint: wallet.MasterFingerprint, path });
    const network = isTestnet ? 'testnet' : account.key.network;
    const inferredTypes = inferScriptTypes(account);
    return buildSingleKeyWallets(
      { ...account, key: { ...account.key, network } },
      inferredTypes.length === 1 ? inferredTypes : [defaultScriptType],
    );
  }

  return [
    ...parseAccount(wallet.ExtPubKey, wallet.AccountKeyPath, 'p2wpkh'),
    ...(wallet.TaprootExtPubKey
      ? parseAccount(wallet.TaprootExtPubKey, wallet.TaprootAccountKeyPath, 'p2tr')
      : []),
  ].map(account => ({ ...account, unusedAddressCount: wallet.MinGapLimit }));
}
