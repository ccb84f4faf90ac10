import { AppError } from '../errors/AppError';
import { encodeExtendedPublicKey } from './extendedKey';
import type { KeyExpression } from './keyExpression';
import type {
  DescriptorKey,
  MultisigDescriptor,
  MultisigWrapper,
  SingleKeyDescriptor,
  SingleKeyScriptType,
} from './types';

/** OP_CHECKMULTISIG takes 20 keys, and the 520 bytes of a P2SH redeem script hold 15. */
const MAX_KEY_COUNTS: Readonly<Record<MultisigWrapper, number>> = { wsh: 20, 'sh-wsh': 20, sh: 15 };

/**
 * - `implied`: the keys have no suffix, or all end in `/0/*` or all in `/1/*`. Wallets write these
 *   for both chains.
 * - `multipath`: a `<a;b>` step names the two chains.
 * - `literal`: one chain, exactly as written.
 */
type ChainLayout = 'implied' | 'multipath' | 'literal';

export interface MultisigPolicy {
  readonly wrapper: MultisigWrapper;
  readonly threshold: number;
  readonly isSorted: boolean;
}

function selectChainLayout(keys: readonly KeyExpression[]): ChainLayout {
  if (keys.every(({ steps }) => steps === null)) {
    return 'implied';
  }
  if (keys.some(({ steps }) => steps === null)) {
    throw new AppError('single_key_unsupported', 'either every key or no key must have a suffix');
  }
  if (keys.some(({ steps }) => steps?.some(step => step.length > 1))) {
    return 'multipath';
  }
  const lastSteps = keys.map(({ steps }) => steps?.[steps.length - 1]?.[0]);
  const isStandardChain = [0, 1].some(chain => lastSteps.every(step => step === chain));
  return isStandardChain ? 'implied' : 'literal';
}

function toDescriptorKey(expression: KeyExpression, layout: ChainLayout): DescriptorKey {
  const writtenSteps = expression.steps ?? [];
  const steps = layout === 'implied' ? [...writtenSteps.slice(0, -1), [0, 1]] : writtenSteps;
  return {
    origin: expression.origin,
    extendedPublicKey: encodeExtendedPublicKey(expression.key),
    receivePath: steps.flatMap(step => step.slice(0, 1)),
    changePath: layout === 'literal' ? null : steps.flatMap(step => step.slice(-1)),
  };
}

export function buildSingleKeyDescriptor(
  scriptType: SingleKeyScriptType,
  expression: KeyExpression,
): SingleKeyDescriptor {
  return {
    scriptType,
    network: expression.key.network,
    keys: [toDescriptorKey(expression, selectChainLayout([expression]))],
  };
}

export function assertMultisigPolicy(policy: MultisigPolicy, keyCount: number): void {
  const maxKeyCount = MAX_KEY_COUNTS[policy.wrapper];
  if (keyCount > maxKeyCount) {
    throw new AppError(
      'too_many_keys',
      `keyCount must be at most ${maxKeyCount} in ${policy.wrapper}, received ${keyCount}`,
      { keyCount, maxKeyCount },
    );
  }
  if (!Number.isInteger(policy.threshold) || policy.threshold < 1 || policy.threshold > keyCount) {
    throw new AppError('threshold_invalid', `threshold must be an integer in 1..${keyCount}`, {
      keyCount,
    });
  }
}

export function buildMultisigDescriptor(
  policy: MultisigPolicy,
  expressions: readonly KeyExpression[],
): MultisigDescriptor {
  assertMultisigPolicy(policy, expressions.length);
  const [network, otherNetwork] = new Set(expressions.map(({ key }) => key.network));
  if (network === undefined || otherNetwork !== undefined) {
    throw new AppError('mixed_networks', 'every key must be on the same network');
  }
  const layout = selectChainLayout(expressions);
  const keys = expressions.map(expression => toDescriptorKey(expression, layout));
  return { scriptType: 'multi', network, ...policy, keys };
}
