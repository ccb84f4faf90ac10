import { decodeExtendedPublicKey } from '../descriptor/extendedKey';
import { formatDescriptor } from '../descriptor/formatDescriptor';
import { SINGLE_KEY_SCRIPT_TYPES, type Descriptor } from '../descriptor/types';
import {
  DEFAULT_GAP_LIMIT,
  MAX_GAP_LIMIT,
  MAX_LABEL_LENGTH,
  normalizeLabel,
} from '../wallet/walletRules';
import { identifyKeySet } from './chainPaths';
import type { ExportedWallet } from './exportedWallet';
import type { CandidateChoice, ImportWarning, WalletCandidate } from './types';

const SCRIPT_TYPE_ORDER = [...SINGLE_KEY_SCRIPT_TYPES, 'multi'];

function identifyWallet(descriptor: Descriptor): string {
  const paths = descriptor.keys.map(key => [key.receivePath, key.changePath]);
  return identifyKeySet(descriptor) + JSON.stringify(paths);
}

/** An export often spells one wallet several times, such as once for each chain. */
function mergeDuplicates(wallets: readonly ExportedWallet[]): ExportedWallet[] {
  const walletsByIdentity = new Map<string, ExportedWallet>();
  for (const wallet of wallets) {
    const identity = identifyWallet(wallet.descriptor);
    const first = walletsByIdentity.get(identity) ?? wallet;
    const unusedAddressCount = Math.max(
      first.unusedAddressCount ?? 0,
      wallet.unusedAddressCount ?? 0,
    );
    walletsByIdentity.set(identity, { ...first, unusedAddressCount });
  }
  return [...walletsByIdentity.values()];
}

function listWarnings(
  { scriptType, keys }: Descriptor,
  hasSkippedEntries: boolean,
): ImportWarning[] {
  const warnings: ImportWarning[] = [];
  if (scriptType !== 'multi' && decodeExtendedPublicKey(keys[0].extendedPublicKey).depth === 0) {
    warnings.push('master_key');
  }
  if (keys.some(key => key.changePath === null)) {
    warnings.push('no_change_chain');
  }
  if (hasSkippedEntries) {
    warnings.push('entries_skipped');
  }
  return warnings;
}

function shortenName(name: string): string | null {
  const characters = Array.from(normalizeLabel(name));
  return characters.slice(0, MAX_LABEL_LENGTH).join('').trim() || null;
}

function buildCandidate(wallet: ExportedWallet, hasSkippedEntries: boolean): WalletCandidate {
  const { descriptor, bareKey, name, unusedAddressCount = 0 } = wallet;
  return {
    descriptor,
    kind: bareKey === undefined ? 'descriptor' : 'xpub',
    keyText: bareKey ?? formatDescriptor(descriptor),
    name: shortenName(name ?? ''),
    proposedGapLimit:
      unusedAddressCount > DEFAULT_GAP_LIMIT ? Math.min(unusedAddressCount, MAX_GAP_LIMIT) : null,
    warnings: listWarnings(descriptor, hasSkippedEntries),
  };
}

/** Returns each distinct wallet once, the most common script type first. */
export function buildCandidates(wallets: readonly ExportedWallet[]): WalletCandidate[] {
  const hasSkippedEntries = wallets.some(wallet => wallet.hasSkippedEntries);
  const candidates = mergeDuplicates(wallets).map(wallet =>
    buildCandidate(wallet, hasSkippedEntries),
  );
  return SCRIPT_TYPE_ORDER.flatMap(scriptType =>
    candidates.filter(({ descriptor }) => descriptor.scriptType === scriptType),
  );
}

export function classifyChoice(candidates: readonly WalletCandidate[]): CandidateChoice {
  function countDistinct(identify: (descriptor: Descriptor) => string): number {
    return new Set(candidates.map(({ descriptor }) => identify(descriptor))).size;
  }

  if (candidates.length === 1) {
    return 'none';
  }
  if (countDistinct(identifyKeySet) === 1) {
    return 'path_reading';
  }
  const isOneKey = countDistinct(({ keys }) => keys.map(key => key.extendedPublicKey).join()) === 1;
  const isOnePerType = countDistinct(({ scriptType }) => scriptType) === candidates.length;
  return isOneKey && isOnePerType ? 'script_type' : 'wallet';
}
