import type { ImportErrorCode } from './importErrorCodes';
import type { NoteErrorCode } from './noteErrorCodes';
import type { SourceErrorCode } from './sourceErrorCodes';
import type { StorageErrorCode } from './storageErrorCodes';
import type { SyncErrorCode } from './syncErrorCodes';
import type { WalletErrorCode } from './walletErrorCodes';

export type ErrorCode =
  | ImportErrorCode
  | NoteErrorCode
  | SourceErrorCode
  | StorageErrorCode
  | SyncErrorCode
  | WalletErrorCode
  | 'unexpected';

/** Values for the sentence that users see. They never contain key text. */
export type ErrorDetails = Readonly<Record<string, string | number>>;

/** The serializable part of an error, which is stored with a wallet and shown on screen. */
export interface ErrorRecord {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;
}

/** An expected failure. `message` is technical and never contains key text. */
export class AppError extends Error implements ErrorRecord {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export function toErrorRecord(error: unknown): ErrorRecord {
  return error instanceof AppError
    ? { code: error.code, details: error.details }
    : { code: 'unexpected', details: {} };
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}
