import type { MultisigWrapper } from '../../descriptor/types';
import { AppError } from '../../errors/AppError';

const WRAPPERS_BY_FORMAT = new Map<string, MultisigWrapper>([
  ['p2sh', 'sh'],
  ['p2wsh', 'wsh'],
  ['p2sh-p2wsh', 'sh-wsh'],
  ['p2wsh-p2sh', 'sh-wsh'],
]);

/** Reads a script type field such as "P2WSH". */
export function parseMultisigWrapper(text: string): MultisigWrapper {
  const format = text.trim().toLowerCase().replace(/[_–]/g, '-');
  if (format === 'p2tr') {
    throw new AppError('script_tree_unsupported', 'multisig format must not be P2TR');
  }
  const wrapper = WRAPPERS_BY_FORMAT.get(format);
  if (wrapper === undefined) {
    throw new AppError('export_incomplete', 'multisig format must be P2SH, P2SH-P2WSH or P2WSH');
  }
  return wrapper;
}

export function assertKeyCount(keyCount: number, expectedCount: number): void {
  if (keyCount !== expectedCount) {
    throw new AppError(
      'key_count_mismatch',
      `policy states ${expectedCount} keys, received ${keyCount}`,
      { expectedCount, keyCount },
    );
  }
}
