import { AppError } from '../errors/AppError';
import type { Expression } from './expression';
import { wrapInFunctions } from './formatDescriptor';

/** A BIP-379 fragment with its optional wrapper letters, as in `v:pk_k`. */
const MINISCRIPT_FRAGMENT =
  /^(?:[a-z]+:[a-z_]+|pk_[kh]|older|after|sha256|hash(?:256|160)|ripemd160|andor|and_[vbn]|or_[bcdi]|thresh)$/;

/** The functions of BIP-381 to BIP-386 that make no supported wallet, by their wrappers. */
const UNSUPPORTED_FUNCTIONS = new Map<string, readonly string[]>([
  ['', ['pk', 'combo', 'raw', 'rawtr', 'multi', 'sortedmulti']],
  ['sh', ['pk', 'pkh']],
  ['wsh', ['pk', 'pkh']],
  ['sh/wsh', ['pk', 'pkh']],
]);

function createTaprootError([internalKey, tree]: readonly Expression[]): AppError {
  if (internalKey?.name === 'musig') {
    return new AppError('musig_unsupported', 'tr() internal key must not be musig()');
  }
  return tree?.operands
    ? new AppError('script_tree_unsupported', 'tr() must have no script tree')
    : new AppError('descriptor_invalid', 'tr() must have one key expression');
}

/** Returns the error that names a script which `parseDescriptor` does not accept. */
export function createScriptError(wrappers: readonly string[], script: Expression): AppError {
  const { name, operands } = script;
  const wrapperPath = wrappers.join('/');
  const unsupportedFunctions = UNSUPPORTED_FUNCTIONS.get(wrapperPath);
  const hasOnlyLeaves = operands?.every(operand => operand.operands === null) ?? false;

  if (wrapperPath === '' && name === 'tr' && operands) {
    return createTaprootError(operands);
  }
  if (wrapperPath === '' && name === 'addr' && hasOnlyLeaves) {
    return new AppError('address_unsupported', 'addr() describes one address');
  }
  if (unsupportedFunctions?.includes(name) && hasOnlyLeaves) {
    const outline = wrapInFunctions(wrappers, `${name}()`);
    return new AppError('script_unsupported', `${outline} is not supported`, { script: outline });
  }
  if (unsupportedFunctions && operands && MINISCRIPT_FRAGMENT.test(name)) {
    return new AppError('miniscript_unsupported', 'script must not be a miniscript fragment');
  }
  // Signers export a cosigner as wsh(cosigner(KEY)), or as wsh(KEY).
  const isCosigner = operands ? name === 'cosigner' : /^(?:\[.*\])?[a-z]pub/i.test(name);
  if (unsupportedFunctions && wrapperPath !== '' && isCosigner) {
    return new AppError('cosigner_only', 'script has a key where a multisig is expected');
  }
  return new AppError('descriptor_invalid', 'descriptor has an unknown or misplaced function');
}
