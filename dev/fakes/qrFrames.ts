import { UR, UREncoder } from '@ngraveio/bc-ur';
import { base32nopad } from '@scure/base';
import { deflateSync } from 'fflate';

function splitText(text: string, partLength: number): string[] {
  return Array.from({ length: Math.ceil(text.length / partLength) }, (_, index) =>
    text.slice(index * partLength, (index + 1) * partLength),
  );
}

export interface UrFrameOptions {
  /** In bytes. Defaults to 100. */
  readonly fragmentLength?: number;
  /** The number of fountain-mixed frames after the plain ones. Defaults to 0. */
  readonly mixedFrameCount?: number;
}

/** Encodes CBOR as the frames of an animated UR, in upper case as devices show them. */
export function encodeCborAsUrFrames(
  type: string,
  cbor: Uint8Array,
  { fragmentLength = 100, mixedFrameCount = 0 }: UrFrameOptions = {},
): string[] {
  const encoder = new UREncoder(new UR(Buffer.from(cbor), type), fragmentLength);
  return Array.from({ length: encoder.fragmentsLength + mixedFrameCount }, () =>
    encoder.nextPart().toUpperCase(),
  );
}

/** Encodes text as `ur:bytes`, as Passport and Keystone do. */
export function encodeUrFrames(text: string, options?: UrFrameOptions): string[] {
  return encodeCborAsUrFrames('bytes', UR.from(text).cbor, options);
}

export interface BbqrFrameOptions {
  /** Defaults to "Z". */
  readonly encoding?: 'H' | '2' | 'Z';
  /** Defaults to "U". */
  readonly fileType?: string;
  /** In characters, a multiple of 8. Defaults to 200. */
  readonly partLength?: number;
}

export function encodeBbqrFrames(
  text: string,
  { encoding = 'Z', fileType = 'U', partLength = 200 }: BbqrFrameOptions = {},
): string[] {
  const bytes = Buffer.from(text);
  const content =
    encoding === 'H'
      ? bytes.toString('hex')
      : base32nopad.encode(encoding === 'Z' ? deflateSync(bytes) : bytes);
  const parts = splitText(content, partLength);
  const formatBase36 = (value: number): string => value.toString(36).padStart(2, '0');
  return parts.map((part, index) =>
    `B$${encoding}${fileType}${formatBase36(parts.length)}${formatBase36(index)}${part}`.toUpperCase(),
  );
}

export function encodeSpecterFrames(text: string, partLength = 65): string[] {
  const parts = splitText(text, partLength);
  return parts.map((part, index) => `p${index + 1}of${parts.length} ${part}`);
}
