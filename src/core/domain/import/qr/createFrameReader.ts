import type { QrAssemblyResult } from '../types';
import { BbqrFrameDecoder } from './BbqrFrameDecoder';
import { SpecterFrameDecoder } from './SpecterFrameDecoder';
import { UrFrameDecoder } from './UrFrameDecoder';

/** Returns a function that passes each frame to the decoder of its format. Other text is static. */
export function createFrameReader(): (frame: string) => QrAssemblyResult {
  const decoders = [new UrFrameDecoder(), new BbqrFrameDecoder(), new SpecterFrameDecoder()];
  return frame => {
    const text = frame.trimStart();
    const decoder = decoders.find(({ framePattern }) => framePattern.test(text));
    return decoder ? decoder.addFrame(text) : { status: 'complete', text: frame };
  };
}
