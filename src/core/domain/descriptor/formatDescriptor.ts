import { computeChecksum } from './checksum';
import { formatChildNumber } from './derivationPath';
import type { Descriptor, DescriptorKey, MultisigWrapper, SingleKeyScriptType } from './types';

const FUNCTION_NAMES: Readonly<Record<SingleKeyScriptType | MultisigWrapper, readonly string[]>> = {
  p2pkh: ['pkh'],
  'p2sh-p2wpkh': ['sh', 'wpkh'],
  p2wpkh: ['wpkh'],
  p2tr: ['tr'],
  sh: ['sh'],
  'sh-wsh': ['sh', 'wsh'],
  wsh: ['wsh'],
};

/** Returns a path as wallets display it: `m/84'/0'/0'`. */
export function formatDerivationPath(path: readonly number[]): string {
  return ['m', ...path.map(formatChildNumber)].join('/').replace(/h/g, "'");
}

function formatKey({ origin, extendedPublicKey, receivePath, changePath }: DescriptorKey): string {
  const originText = origin
    ? `[${[origin.fingerprint, ...origin.path.map(formatChildNumber)].join('/')}]`
    : '';
  const steps = receivePath.map((receiveStep, stepIndex) => {
    const changeStep = changePath?.[stepIndex] ?? receiveStep;
    return changeStep === receiveStep ? `${receiveStep}` : `<${receiveStep};${changeStep}>`;
  });
  return originText + [extendedPublicKey, ...steps, '*'].join('/');
}

export function wrapInFunctions(names: readonly string[], operands: string): string {
  return names.reduceRight((inner, name) => `${name}(${inner})`, operands);
}

function formatBody(descriptor: Descriptor): string {
  const keys = descriptor.keys.map(formatKey).join(',');
  if (descriptor.scriptType !== 'multi') {
    return wrapInFunctions(FUNCTION_NAMES[descriptor.scriptType], keys);
  }
  const { wrapper, isSorted, threshold } = descriptor;
  const names = [...FUNCTION_NAMES[wrapper], isSorted ? 'sortedmulti' : 'multi'];
  return wrapInFunctions(names, `${threshold},${keys}`);
}

/** Returns one BIP-389 descriptor for both chains, with its checksum. */
export function formatDescriptor(descriptor: Descriptor): string {
  const body = formatBody(descriptor);
  return `${body}#${computeChecksum(body)}`;
}
