import type {
  Descriptor,
  MultisigWrapper,
  Network,
  ScriptType,
} from '../../core/domain/descriptor/types';
import type { Wallet } from '../../core/domain/wallet/types';
import type { ErrorText } from '../errors/errorText';

export const SCRIPT_TYPE_NAMES: Readonly<Record<ScriptType, string>> = {
  p2wpkh: 'Native SegWit',
  p2tr: 'Taproot',
  'p2sh-p2wpkh': 'Nested SegWit',
  p2pkh: 'Legacy',
  multi: 'Multisig',
};

export const MULTISIG_WRAPPER_NAMES: Readonly<Record<MultisigWrapper, string>> = {
  wsh: 'Native SegWit',
  'sh-wsh': 'Nested SegWit',
  sh: 'Legacy',
};

export const NETWORK_NAMES: Readonly<Record<Network, string>> = {
  mainnet: 'Mainnet',
  testnet: 'Testnet',
};

/** Returns "Native SegWit" or "2 of 3 multisig", for example. */
export function describeWalletType({
  scriptType,
  threshold,
  keyCount,
}: Pick<Wallet, 'scriptType' | 'threshold' | 'keyCount'>): string {
  return threshold === null
    ? SCRIPT_TYPE_NAMES[scriptType]
    : `${threshold} of ${keyCount} multisig`;
}

/** Returns the same names as `describeWalletType`, for a wallet that is not saved yet. */
export function describeDescriptorType(descriptor: Descriptor): string {
  return describeWalletType({
    scriptType: descriptor.scriptType,
    threshold: descriptor.scriptType === 'multi' ? descriptor.threshold : null,
    keyCount: descriptor.keys.length,
  });
}

export const EMPTY_CLIPBOARD_TEXT: ErrorText = {
  message: 'There is no text to paste.',
  advice: 'Copy it first, and allow pasting if your phone asks.',
};
