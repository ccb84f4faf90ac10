import { fromHex } from '@exodus/bytes/hex.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base32nopad } from '@scure/base';
import { Inflate, strFromU8 } from 'fflate';
import { AppError } from '../../errors/AppError';
import { assertImportSize } from '../limits';
import type { QrAssemblyResult } from '../types';
import { decodeOrThrow, type FrameDecoder } from './frameDecoder';
import { NumberedParts } from './NumberedParts';

const HEADER_LENGTH = 8;
const HEX_CHARACTERS_PER_BYTE = 2;
/** Deflate expands at most 1,032 times, so one chunk exceeds the size limit by 256 KiB at most. */
const INFLATE_CHUNK_LENGTH = 256;

function assertTextFileType(fileType: string): void {
  if (fileType === 'P') {
    throw new AppError('psbt_unsupported', 'BBQr file type is P');
  }
  if (fileType === 'T') {
    throw new AppError('transaction_unsupported', 'BBQr file type is T');
  }
  if (fileType !== 'J' && fileType !== 'U') {
    throw new AppError('qr_unsupported', 'BBQr file type must be J or U');
  }
}

function inflateWithinLimit(compressed: Uint8Array): Uint8Array {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const inflater = new Inflate(chunk => {
    byteCount += chunk.length;
    assertImportSize(byteCount);
    chunks.push(chunk);
  });
  for (let offset = 0; offset < compressed.length; offset += INFLATE_CHUNK_LENGTH) {
    const endOffset = offset + INFLATE_CHUNK_LENGTH;
    inflater.push(compressed.subarray(offset, endOffset), endOffset >= compressed.length);
  }
  return concatBytes(...chunks);
}

function decodePayload(encoding: string, content: string): Uint8Array {
  const bytes = encoding === 'H' ? fromHex(content) : base32nopad.decode(content);
  assertImportSize(bytes.length);
  return encoding === 'Z' ? inflateWithinLimit(bytes) : bytes;
}

/** Coinkite's BBQr: "B$", the encoding, the file type, then the count and index in base 36. */
export class BbqrFrameDecoder implements FrameDecoder {
  readonly framePattern = /^B\$([H2Z])([A-Z])([0-9A-Z]{2})([0-9A-Z]{2})/i;
  private readonly parts = new NumberedParts(HEX_CHARACTERS_PER_BYTE);

  addFrame(frame: string): QrAssemblyResult {
    const text = frame.trim().toUpperCase();
    const [, encoding = '', fileType = '', count = '', index = ''] =
      this.framePattern.exec(text) ?? [];
    assertTextFileType(fileType);
    this.parts.addPart({
      header: encoding + fileType + count,
      index: parseInt(index, 36),
      count: parseInt(count, 36),
      content: text.slice(HEADER_LENGTH),
    });
    const content = this.parts.joinParts();
    if (content === null) {
      return { status: 'incomplete', progress: this.parts.getProgress() };
    }
    const payload = decodeOrThrow('BBQr', () => strFromU8(decodePayload(encoding, content)));
    return { status: 'complete', text: payload };
  }
}
