import { URDecoder } from '@ngraveio/bc-ur';
import { AppError, hasErrorCode } from '../../errors/AppError';
import { assertImportSize } from '../limits';
import type { QrAssemblyResult } from '../types';
import { decodeCbor, readArray, readUint32 } from './cbor';
import { decodeOrThrow, type FrameDecoder } from './frameDecoder';
import { selectPayloadDecoder } from './urPayload';

const FRAME = /^ur:([a-z0-9-]+)\/(\d+-\d+\/)?([^]*)$/;
const VERSION_1_BODY = /^\d+of\d+\//;
/** The fountain decoder's time grows with the square of this count. */
const MAX_FRAGMENT_COUNT = 500;

function decodeBytewords(body: string): Uint8Array {
  return decodeOrThrow('Bytewords', () => URDecoder.decode(`ur:bytes/${body}`).cbor);
}

/** Returns what all frames of one message share, or null for a frame that was misread. */
function identifyMessage(body: string): string | null {
  try {
    const header = readArray(decodeCbor(decodeBytewords(body))).slice(1, 4);
    const [fragmentCount = 0, messageLength = 0] = header.map(readUint32);
    assertImportSize(messageLength);
    if (fragmentCount > MAX_FRAGMENT_COUNT) {
      throw new AppError(
        'qr_too_many_parts',
        `UR must have at most ${MAX_FRAGMENT_COUNT} fragments`,
        { maxPartCount: MAX_FRAGMENT_COUNT },
      );
    }
    return header.join();
  } catch (error) {
    if (hasErrorCode(error, 'qr_invalid')) {
      return null;
    }
    throw error;
  }
}

/** Blockchain Commons' Uniform Resources, with fountain decoding. */
export class UrFrameDecoder implements FrameDecoder {
  readonly framePattern = /^ur:[a-z0-9-]+\//i;
  private decoder = new URDecoder();
  private messageId = '';

  addFrame(frame: string): QrAssemblyResult {
    const text = frame.trim().toLowerCase();
    const [, typeName = '', sequence, body = ''] = FRAME.exec(text) ?? [];
    const decodePayload = selectPayloadDecoder(typeName);
    if (VERSION_1_BODY.test(body)) {
      throw new AppError('qr_unsupported', 'UR version must be 2, received 1');
    }
    const cbor = sequence ? this.addFragment(text, typeName, body) : decodeBytewords(body);
    return cbor === null
      ? { status: 'incomplete', progress: this.decoder.getProgress() }
      : { status: 'complete', text: decodePayload(cbor) };
  }

  /** Returns the message once it is complete. Later frames make up for one that was misread. */
  private addFragment(frame: string, typeName: string, body: string): Uint8Array | null {
    const header = identifyMessage(body);
    if (header === null) {
      return null;
    }
    const messageId = `${typeName}/${header}`;
    if (messageId !== this.messageId || this.decoder.isError()) {
      this.decoder = new URDecoder();
      this.messageId = messageId;
    }
    decodeOrThrow('UR', () => this.decoder.receivePart(frame));
    if (this.decoder.isError()) {
      throw new AppError('qr_invalid', 'UR message checksum does not match its fragments');
    }
    return this.decoder.isSuccess() ? this.decoder.resultUR().cbor : null;
  }
}
