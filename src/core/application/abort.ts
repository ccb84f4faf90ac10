import { AppError } from '../domain/errors/AppError';

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw createCancellationError();
  }
}

/** Settles like `promise`, or rejects with `cancelled` as soon as `signal` is aborted. */
export function rejectOnAbort<Result>(
  promise: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void => reject(createCancellationError());
    signal.addEventListener('abort', rejectAsCancelled);
    void promise
      .then(resolve, reject)
      .then(() => signal.removeEventListener('abort', rejectAsCancelled));
    if (signal.aborted) {
      rejectAsCancelled();
    }
  });
}

export function createCancellationError(): AppError {
  return new AppError('cancelled', 'the operation was aborted');
}
