import type { Readable } from 'node:stream';

/** Resolves with exactly `byteCount` bytes, and leaves later ones in the paused `stream`. */
export function readStreamBytes(stream: Readable, byteCount: number): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const stopListening = (): Readable => stream.off('readable', read).off('close', read);
    const read = (): void => {
      const bytes: Buffer | null = byteCount === 0 ? Buffer.alloc(0) : stream.read(byteCount);
      if (bytes?.length === byteCount) {
        stopListening();
        resolve(bytes);
      } else if (bytes !== null || stream.destroyed) {
        stopListening();
        reject(new Error(`the socket closed after ${bytes?.length ?? 0} of ${byteCount} bytes`));
      }
    };
    // One listener for the whole read: each new one fires at once while any byte is buffered.
    stream.on('readable', read).on('close', read);
    read();
  });
}
