import { AppError } from '../../errors/AppError';
import { assertTextSize } from '../limits';
import { normalizePastedText } from '../pastedText';
import { createFrameReader } from './createFrameReader';

const FRAME_START =
  /\bur:[a-z0-9-]{1,40}\/|\bB\$[H2Z][A-Z][0-9A-Z]{4}|^\ufeff?p\d{1,4}of\d{1,4} /gim;
/** Pasted frames are decoded in one task, and each fountain-mixed frame takes milliseconds. */
const MAX_FRAME_COUNT = 200;

/** Undoes wrapping. A UR or BBQr frame also ends at the first space or quote. */
function cleanFrame(text: string): string {
  const frame = text.replace(/\n/g, '');
  return /^p/i.test(frame) ? frame : frame.replace(/[ "'`,].*/, '');
}

/** Returns each distinct message that `frames` complete. */
function decodeFrames(frames: readonly string[]): string[] {
  const payloads = new Set<string>();
  let readFrame = createFrameReader();
  for (const frame of frames) {
    const result = readFrame(frame);
    if (result.status === 'complete') {
      payloads.add(result.text);
      assertTextSize([...payloads].join(''));
      readFrame = createFrameReader();
    }
  }
  return [...payloads];
}

/** Returns the payloads of QR frames that were pasted as text, or `text` itself when it has none. */
export function unwrapQrText(text: string): string {
  if (text.search(FRAME_START) === -1) {
    return text;
  }
  assertTextSize(text);
  const normalizedText = normalizePastedText(text);
  const offsets = Array.from(normalizedText.matchAll(FRAME_START), match => match.index);
  if (offsets.length > MAX_FRAME_COUNT) {
    throw new AppError('qr_too_many_parts', `text must have at most ${MAX_FRAME_COUNT} QR frames`, {
      maxPartCount: MAX_FRAME_COUNT,
    });
  }
  const frames = offsets.map((offset, frameIndex) =>
    cleanFrame(normalizedText.slice(offset, offsets[frameIndex + 1])),
  );
  const payloads = decodeFrames(frames);
  if (payloads.length === 0) {
    throw new AppError('qr_incomplete', `${frames.length} QR frames do not complete a message`);
  }
  return payloads.join('\n');
}
