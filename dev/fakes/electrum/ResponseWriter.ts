import type { Socket } from 'node:net';
import { setImmediate as waitForNextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { ServerProfile } from './profiles';
import type { LoggedRequest } from './types';

const MIN_PACKET_SIZE = 1024;
const MAX_BUFFERING_MS = 1000;
/** A prime, so that the chunk boundaries fall at varying offsets of the lines. */
const SPLIT_WRITE_SIZE = 509;

export interface TransportSettings {
  readonly profile: ServerProfile;
  /** Delays every write by this much. Delays overlap, as on a long link. */
  readonly roundTripMs: number;
  /** Splits the output into chunks that end in the middle of a line. */
  readonly splitsWrites: boolean;
  /** ElectrumX's rule: less than 1,024 bytes of output waits until 1 s after the last write. */
  readonly buffersOutput: boolean;
}

interface OutputLine {
  readonly text: string;
  readonly request: LoggedRequest | null;
}

/** Writes one connection's lines with the ordering, padding and delays of `settings`. */
export class ResponseWriter {
  private unorderedResponses: OutputLine[] = [];
  private bufferedLines: OutputLine[] = [];
  private bufferTimer: ReturnType<typeof setTimeout> | undefined;
  private lastFlushAtMs = 0;
  private flushedByteCount = 0;
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(
    private readonly socket: Socket,
    private readonly settings: TransportSettings,
  ) {
    socket.on('close', () => clearTimeout(this.bufferTimer));
  }

  /** Responses that are added in one turn of the event loop are written together. */
  addResponse(text: string, request: LoggedRequest | null): void {
    if (this.unorderedResponses.push({ text, request }) === 1) {
      queueMicrotask(() => this.bufferLines([]));
    }
  }

  /** A notification never overtakes a response, which could carry an older status. */
  addNotifications(texts: readonly string[]): void {
    this.bufferLines(texts.map(text => ({ text, request: null })));
  }

  /** Closes the connection after writing what was added so far. */
  endConnection(): void {
    this.bufferLines([]);
    this.flushBuffer();
    this.lastWrite = this.lastWrite.then(() => this.socket.destroySoon());
  }

  private bufferLines(notifications: readonly OutputLine[]): void {
    const responses = this.unorderedResponses;
    this.unorderedResponses = [];
    if (!this.settings.profile.respondsInOrder) {
      responses.reverse();
    }
    this.bufferedLines = [...this.bufferedLines, ...responses, ...notifications];

    const remainingMs = this.lastFlushAtMs + MAX_BUFFERING_MS - performance.now();
    if (remainingMs > 0 && this.shouldHoldBuffer()) {
      this.bufferTimer ??= setTimeout(() => this.flushBuffer(), remainingMs);
    } else {
      this.flushBuffer();
    }
  }

  private shouldHoldBuffer(): boolean {
    return (
      this.settings.buffersOutput &&
      this.flushedByteCount >= MIN_PACKET_SIZE &&
      joinLines(this.bufferedLines).length < MIN_PACKET_SIZE
    );
  }

  private flushBuffer(): void {
    clearTimeout(this.bufferTimer);
    this.bufferTimer = undefined;
    const lines = this.bufferedLines;
    if (lines.length === 0) {
      return;
    }
    const { profile, roundTripMs } = this.settings;
    const text = profile.padsOutput ? padOutput(joinLines(lines)) : joinLines(lines);
    this.bufferedLines = [];
    this.lastFlushAtMs = performance.now();
    this.flushedByteCount += text.length;

    const latency = roundTripMs > 0 ? sleep(roundTripMs, undefined, { ref: false }) : undefined;
    this.lastWrite = Promise.all([this.lastWrite, latency]).then(async () => {
      await this.writeText(text);
      for (const request of lines.flatMap(line => line.request ?? [])) {
        request.respondedAtMs = performance.now();
      }
    });
  }

  private async writeText(text: string): Promise<void> {
    const bytes = Buffer.from(text);
    const chunkSize = this.settings.splitsWrites
      ? Math.min(SPLIT_WRITE_SIZE, Math.ceil(bytes.length / 2))
      : bytes.length;
    for (let offset = 0; offset < bytes.length && this.socket.writable; offset += chunkSize) {
      if (offset > 0) {
        await waitForNextTurn();
      }
      this.socket.write(bytes.subarray(offset, offset + chunkSize));
    }
  }
}

function joinLines(lines: readonly OutputLine[]): string {
  return lines.map(line => `${line.text}\n`).join('');
}

/** Inserts the spaces before the closing bracket of the last line. */
function padOutput(text: string): string {
  const paddedLength = Math.max(MIN_PACKET_SIZE, 2 ** Math.ceil(Math.log2(text.length)));
  return text.slice(0, -2).padEnd(paddedLength - 2) + text.slice(-2);
}
