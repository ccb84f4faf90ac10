import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { AppError } from '../../domain/errors/AppError';

const LINE_FEED = 0x0a;
const MAX_LINE_BYTE_COUNT = 16 * 1024 * 1024;

/** Splits a byte stream into lines. Each byte is scanned once and decoded once. */
export class LineFramer {
  private parts: Uint8Array[] = [];
  private byteCount = 0;

  /** Returns the lines that `chunk` completes. Throws as soon as a line exceeds the limit. */
  addChunk(chunk: Uint8Array): string[] {
    const lines: string[] = [];
    let start = 0;
    for (let end = chunk.indexOf(LINE_FEED); end >= 0; end = chunk.indexOf(LINE_FEED, start)) {
      this.addPart(chunk.subarray(start, end));
      lines.push(utf8toStringLoose(this.takeLineBytes()));
      start = end + 1;
    }
    if (start < chunk.length) {
      this.addPart(chunk.subarray(start));
    }
    return lines;
  }

  private addPart(part: Uint8Array): void {
    this.byteCount += part.length;
    if (this.byteCount > MAX_LINE_BYTE_COUNT) {
      throw new AppError('response_too_large', `a line exceeds ${MAX_LINE_BYTE_COUNT} bytes`);
    }
    this.parts.push(part);
  }

  private takeLineBytes(): Uint8Array {
    const bytes = new Uint8Array(this.byteCount);
    let offset = 0;
    for (const part of this.parts) {
      bytes.set(part, offset);
      offset += part.length;
    }
    this.parts = [];
    this.byteCount = 0;
    return bytes;
  }
}
