import { QrFrameAssembler } from '../../src/core/domain/import/qr/QrFrameAssembler';

/** Returns the text at the first frame that completes the code, or null when none does. */
export function assembleFrames(frames: readonly string[]): string | null {
  const assembler = new QrFrameAssembler();
  for (const frame of frames) {
    const result = assembler.addFrame(frame);
    if (result.status === 'complete') {
      return result.text;
    }
  }
  return null;
}
