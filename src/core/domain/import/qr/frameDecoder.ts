import { AppError } from '../../errors/AppError';
import type { QrAssemblyResult } from '../types';

/** Collects the frames of one animated QR format, which may repeat and come in any order. */
export interface FrameDecoder {
  /** Matches the start of a frame in this format. */
  readonly framePattern: RegExp;
  addFrame(frame: string): QrAssemblyResult;
}

/** Runs a library's decoder. Its own errors are dropped, because they can quote the input. */
export function decodeOrThrow<Result>(format: string, decode: () => Result): Result {
  try {
    return decode();
  } catch (error) {
    throw error instanceof AppError
      ? error
      : new AppError('qr_invalid', `payload is not valid ${format}`);
  }
}
