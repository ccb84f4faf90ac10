import { AppError } from '../../errors/AppError';
import { assertImportSize } from '../limits';

interface NumberedPart {
  /** Equal for all parts of one message. */
  readonly header: string;
  /** From 0. */
  readonly index: number;
  readonly count: number;
  readonly content: string;
}

/** The parts of a message in a format that has no checksum over the whole message. */
export class NumberedParts {
  private header = '';
  private count = 1;
  private length = 0;
  private readonly contents = new Map<number, string>();

  /** `charactersPerByte` is the largest expansion of the format's encodings. */
  constructor(private readonly charactersPerByte: number) {}

  /** Starts again when the part belongs to another message. */
  addPart({ header, index, count, content }: NumberedPart): void {
    if (index < 0 || index >= count) {
      throw new AppError('qr_invalid', `part index must be in 0..${count - 1}, received ${index}`);
    }
    if (header !== this.header || (this.contents.get(index) ?? content) !== content) {
      this.clear();
      this.header = header;
      this.count = count;
    }
    if (!this.contents.has(index)) {
      this.contents.set(index, content);
      this.length += content.length;
    }
    assertImportSize(Math.floor(this.length / this.charactersPerByte));
  }

  getProgress(): number {
    return this.contents.size / this.count;
  }

  /** Returns null while a part is missing. */
  joinParts(): string | null {
    return this.contents.size < this.count
      ? null
      : Array.from({ length: this.count }, (_, index) => this.contents.get(index)).join('');
  }

  private clear(): void {
    this.contents.clear();
    this.length = 0;
  }
}
