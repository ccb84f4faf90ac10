import { AppError } from '../errors/AppError';
import {
  assertMultisigPolicy,
  buildMultisigDescriptor,
  buildSingleKeyDescriptor,
} from './buildDescriptor';
import { computeChecksum, splitChecksum } from './checksum';
import { parseExpression, type Expression } from './expression';
import { parseKeyExpression, type KeyExpression } from './keyExpression';
import type { Descriptor, MultisigWrapper, SingleKeyScriptType } from './types';
import { createScriptError } from './unsupportedScript';

const SINGLE_KEY_SCRIPTS = new Map<string, SingleKeyScriptType>([
  ['pkh', 'p2pkh'],
  ['wpkh', 'p2wpkh'],
  ['sh/wpkh', 'p2sh-p2wpkh'],
  ['tr', 'p2tr'],
]);

const MULTISIG_WRAPPERS = new Map<string, MultisigWrapper>([
  ['wsh', 'wsh'],
  ['sh/wsh', 'sh-wsh'],
  ['sh', 'sh'],
]);

/** Separates the enclosing `sh()` and `wsh()` calls from the script inside them. */
function unwrapScript(expression: Expression): { wrappers: string[]; script: Expression } {
  const [operand, extraOperand] = expression.operands ?? [];
  if (!['sh', 'wsh'].includes(expression.name) || !operand || extraOperand) {
    return { wrappers: [], script: expression };
  }
  const { wrappers, script } = unwrapScript(operand);
  return { wrappers: [expression.name, ...wrappers], script };
}

function parseKeyOperand({ name, operands }: Expression): KeyExpression {
  if (operands !== null) {
    throw new AppError('descriptor_invalid', 'key expression expected, received a function');
  }
  return parseKeyExpression(name);
}

function parseMultisig(wrapper: MultisigWrapper, script: Expression): Descriptor {
  const [thresholdOperand, ...keyOperands] = script.operands ?? [];
  if (keyOperands.some(({ name }) => name === '...')) {
    throw new AppError('cosigner_only', 'descriptor is a template with "..." for the other keys');
  }
  const thresholdText = thresholdOperand?.operands === null ? thresholdOperand.name : '';
  const policy = {
    wrapper,
    threshold: /^\d+$/.test(thresholdText) ? Number(thresholdText) : NaN,
    isSorted: script.name === 'sortedmulti',
  };
  assertMultisigPolicy(policy, keyOperands.length);
  return buildMultisigDescriptor(policy, keyOperands.map(parseKeyOperand));
}

/**
 * Parses a BIP-380 descriptor and verifies its checksum when it has one. A key with no suffix, or
 * with `/0/*` or `/1/*`, gives both chains. A bare `/*` is read literally, as one chain.
 */
export function parseDescriptor(text: string): Descriptor {
  const { body, checksum } = splitChecksum(text);
  if (checksum !== null && checksum !== computeChecksum(body)) {
    throw new AppError('checksum_mismatch', 'checksum does not match the descriptor');
  }
  const { wrappers, script } = unwrapScript(parseExpression(body));

  const scriptType = SINGLE_KEY_SCRIPTS.get([...wrappers, script.name].join('/'));
  const [operand, extraOperand] = script.operands ?? [];
  if (scriptType && operand?.operands === null && !extraOperand) {
    return buildSingleKeyDescriptor(scriptType, parseKeyOperand(operand));
  }
  const wrapper = MULTISIG_WRAPPERS.get(wrappers.join('/'));
  if (wrapper && operand && ['multi', 'sortedmulti'].includes(script.name)) {
    return parseMultisig(wrapper, script);
  }
  throw createScriptError(wrappers, script);
}
