import { AppError } from '../errors/AppError';
import { assertNoSecret } from '../import/detectSecret';

export const MAX_LABEL_LENGTH = 40;
export const DEFAULT_GAP_LIMIT = 20;
export const MIN_GAP_LIMIT = 20;
export const MAX_GAP_LIMIT = 200;
export const MAX_ADDRESSES_PER_CHAIN = 100_000;

export function normalizeLabel(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the label as it is stored: on one line, trimmed, 1 to 40 code points. */
export function parseLabel(text: string): string {
  assertNoSecret(text, 'free_text');
  const label = normalizeLabel(text);
  const length = Array.from(label).length;
  if (length < 1 || length > MAX_LABEL_LENGTH) {
    throw new AppError(
      'label_invalid',
      `label length must be in 1..${MAX_LABEL_LENGTH}, received ${length}`,
    );
  }
  return label;
}

export function assertGapLimit(gapLimit: number): void {
  if (!Number.isInteger(gapLimit) || gapLimit < MIN_GAP_LIMIT || gapLimit > MAX_GAP_LIMIT) {
    throw new AppError(
      'gap_limit_invalid',
      `gapLimit must be an integer in ${MIN_GAP_LIMIT}..${MAX_GAP_LIMIT}, received ${gapLimit}`,
    );
  }
}
