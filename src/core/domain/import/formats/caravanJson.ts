import * as v from 'valibot';
import { buildMultisigDescriptor } from '../../descriptor/buildDescriptor';
import { AppError } from '../../errors/AppError';
import { parseAccountKey } from '../accountKey';
import type { ExportedWallet } from '../exportedWallet';
import { optionalCount, optionalText, parseFields, type JsonObject } from './jsonFormat';
import { assertKeyCount, parseMultisigWrapper } from './multisigFields';

const configurationSchema = v.object({
  name: optionalText,
  addressType: v.string(),
  network: optionalText,
  quorum: v.object({ requiredSigners: v.number(), totalSigners: optionalCount }),
  extendedPublicKeys: v.array(
    v.object({ xpub: v.string(), bip32Path: optionalText, xfp: optionalText }),
  ),
  startingAddressIndex: optionalCount,
});

/** Reads the wallet configuration of Caravan and Unchained. */
export function parseCaravanJson(json: JsonObject): ExportedWallet[] {
  if (!('extendedPublicKeys' in json) && !('quorum' in json)) {
    return [];
  }
  const { name, addressType, network, quorum, extendedPublicKeys, startingAddressIndex } =
    parseFields(configurationSchema, json);
  assertKeyCount(extendedPublicKeys.length, quorum.totalSigners ?? extendedPublicKeys.length);
  const descriptor = buildMultisigDescriptor(
    {
      wrapper: parseMultisigWrapper(addressType),
      threshold: quorum.requiredSigners,
      isSorted: true,
    },
    extendedPublicKeys.map(({ xpub, xfp, bip32Path }) =>
      parseAccountKey({ key: xpub, fingerprint: xfp, path: bip32Path }),
    ),
  );
  const otherNetwork = descriptor.network === 'mainnet' ? /test|signet/i : /mainnet/i;
  if (otherNetwork.test(network ?? '')) {
    throw new AppError('mixed_networks', 'network field contradicts the keys');
  }
  // Addresses below the starting index may never have been used.
  const unusedAddressCount = startingAddressIndex && startingAddressIndex + 1;
  return [{ descriptor, name, unusedAddressCount }];
}
