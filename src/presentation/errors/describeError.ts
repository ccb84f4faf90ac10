import { toErrorRecord, type ErrorCode, type ErrorRecord } from '../../core/domain/errors/AppError';
import type { ErrorText, ErrorTexts } from './errorText';
import { IMPORT_ERROR_TEXTS } from './importErrorTexts';
import { NOTE_ERROR_TEXTS } from './noteErrorTexts';
import { SOURCE_ERROR_TEXTS } from './sourceErrorTexts';
import { STORAGE_ERROR_TEXTS } from './storageErrorTexts';
import { SYNC_ERROR_TEXTS } from './syncErrorTexts';
import { WALLET_ERROR_TEXTS } from './walletErrorTexts';

const ERROR_TEXTS: ErrorTexts<ErrorCode> = {
  ...IMPORT_ERROR_TEXTS,
  ...NOTE_ERROR_TEXTS,
  ...SOURCE_ERROR_TEXTS,
  ...STORAGE_ERROR_TEXTS,
  ...SYNC_ERROR_TEXTS,
  ...WALLET_ERROR_TEXTS,
  unexpected: {
    message: 'Something went wrong.',
    advice: 'Nothing was changed. Try again, and check that the phone has free storage.',
  },
};

/** Returns the sentences that users see for a stored error. */
export function describeErrorRecord({ code, details }: ErrorRecord): ErrorText {
  const text = ERROR_TEXTS[code];
  return typeof text === 'function' ? text(details) : text;
}

/** Returns the sentences that users see for a caught value. Exception text is never shown. */
export function describeError(error: unknown): ErrorText {
  return describeErrorRecord(toErrorRecord(error));
}
