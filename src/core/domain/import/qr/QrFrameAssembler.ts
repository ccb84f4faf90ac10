import { AppError } from '../../errors/AppError';
import { assertNoSecret } from '../detectSecret';
import { assertTextSize } from '../limits';
import { isSecretUr } from '../secrets/privateKeys';
import { isCompactSeedQr } from '../secrets/seedQr';
import type { QrAssemblyResult } from '../types';
import { createFrameReader } from './createFrameReader';

/** Turns scanned frames into the text that could have been pasted instead. */
export class QrFrameAssembler {
  private readonly readFrame = createFrameReader();

  /** A static code completes at once. A frame of another animated code starts again. */
  addFrame(frame: string): QrAssemblyResult {
    assertTextSize(frame);
    if (isSecretUr(frame)) {
      throw new AppError('secret_rejected', 'UR type must not be a seed or a private key');
    }
    const result = this.readFrame(frame);
    if (result.status === 'complete') {
      assertTextSize(result.text);
      assertNoSecret(result.text, 'free_text');
      if (isCompactSeedQr(result.text)) {
        throw new AppError('secret_rejected', 'payload must not be 16 or 32 raw bytes');
      }
    }
    return result;
  }
}
