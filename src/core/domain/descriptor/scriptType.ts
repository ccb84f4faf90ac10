import { AppError } from '../errors/AppError';
import type { Descriptor, SingleKeyScriptType } from './types';

/** Returns a descriptor with the same key and paths under another script type. */
export function withScriptType(
  descriptor: Descriptor,
  scriptType: SingleKeyScriptType,
): Descriptor {
  if (descriptor.scriptType === 'multi') {
    throw new AppError('script_type_fixed', 'descriptor must have a single key, received multi');
  }
  return { ...descriptor, scriptType };
}
