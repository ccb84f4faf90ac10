import { splitChecksum } from '../descriptor/checksum';
import { AppError } from '../errors/AppError';
import { assertImportSize } from './limits';

/** Replaces `@0`, `@1` and so on with `keys`. Drops the checksum, which cannot cover the keys. */
export function fillKeyPlaceholders(template: string, keys: readonly string[]): string {
  let length = template.length;
  return splitChecksum(template).body.replace(/@(\d+)/g, (_, keyIndex: string) => {
    const key = keys[Number(keyIndex)];
    if (key === undefined) {
      throw new AppError('export_incomplete', 'template must have a key for each placeholder');
    }
    length += key.length;
    assertImportSize(length);
    return key;
  });
}
