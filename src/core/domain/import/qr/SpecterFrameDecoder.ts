import type { QrAssemblyResult } from '../types';
import type { FrameDecoder } from './frameDecoder';
import { NumberedParts } from './NumberedParts';

/** Specter's `p1of3 <text>` frames, numbered from 1. */
export class SpecterFrameDecoder implements FrameDecoder {
  readonly framePattern = /^p(\d{1,4})of(\d{1,4}) /i;
  private readonly parts = new NumberedParts(1);

  addFrame(frame: string): QrAssemblyResult {
    const [prefix = '', partNumber, count = ''] = this.framePattern.exec(frame) ?? [];
    this.parts.addPart({
      header: count,
      index: Number(partNumber) - 1,
      count: Number(count),
      content: frame.slice(prefix.length),
    });
    const text = this.parts.joinParts();
    return text === null
      ? { status: 'incomplete', progress: this.parts.getProgress() }
      : { status: 'complete', text };
  }
}
