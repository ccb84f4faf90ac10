import * as v from 'valibot';
import type { Descriptor } from '../../descriptor/types';
import { differInOneStep, identifyKeySet, replaceChainPaths } from '../chainPaths';
import { parseEntries, type ExportedWallet } from '../exportedWallet';
import { parsePastedDescriptor } from './descriptorText';
import { optionalCount, optionalText, type JsonObject } from './jsonFormat';

export const coreEntrySchema = v.object({
  desc: v.string(),
  timestamp: v.union([v.number(), v.string()]),
  internal: v.optional(v.boolean()),
  next: optionalCount,
  next_index: optionalCount,
});

const listingSchema = v.object({
  wallet_name: optionalText,
  descriptors: v.array(coreEntrySchema),
});

interface Entry extends ExportedWallet {
  readonly isInternal: boolean;
}

/** Returns null unless `change` has the keys of `receive` under a sibling path. */
function pairChains(receive: Descriptor, change: Descriptor): Descriptor | null {
  const changePaths = change.keys.map(key => key.receivePath);
  const isPair = receive.keys.every((key, keyIndex) =>
    differInOneStep(key.receivePath, changePaths[keyIndex] ?? []),
  );
  return isPair
    ? replaceChainPaths(receive, ({ receivePath }, keyIndex) => ({
        receivePath,
        changePath: changePaths[keyIndex] ?? null,
      }))
    : null;
}

/**
 * Joins an internal descriptor to its external one. `/0/*` and `/1/*` need no joining: each already
 * stands for both chains.
 */
function joinInternalEntries(entries: readonly Entry[]): ExportedWallet[] {
  const externalEntries = entries.filter(entry => !entry.isInternal);
  const externalsByKeySet = new Map(
    externalEntries.map(entry => [identifyKeySet(entry.descriptor), entry]),
  );
  const joinedDescriptors = new Map<Entry, Descriptor>();
  for (const internal of entries.filter(entry => entry.isInternal)) {
    const external = externalsByKeySet.get(identifyKeySet(internal.descriptor));
    const joined = external && pairChains(external.descriptor, internal.descriptor);
    if (external && joined) {
      joinedDescriptors.set(external, joined).set(internal, joined);
    }
  }
  return entries.map(entry => ({
    ...entry,
    descriptor: joinedDescriptors.get(entry) ?? entry.descriptor,
  }));
}

/** Reads `listdescriptors`, where a bare `/*` is literal. */
export function parseBitcoinCoreListing(json: JsonObject): ExportedWallet[] {
  const result = v.safeParse(listingSchema, json, { abortEarly: true });
  if (!result.success) {
    return [];
  }
  const { wallet_name: name, descriptors } = result.output;
  const entries = parseEntries(descriptors, entry => [
    {
      descriptor: parsePastedDescriptor(entry.desc.replace(/\s/g, '')),
      name,
      unusedAddressCount: entry.next_index ?? entry.next,
      isInternal: entry.internal ?? false,
    },
  ]);
  return joinInternalEntries(entries);
}
