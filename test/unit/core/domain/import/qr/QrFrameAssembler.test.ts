import fc from 'fast-check';
import { assembleFrames } from '../../../../../../dev/cli/assembleFrames';
import {
  encodeBbqrFrames,
  encodeSpecterFrames,
  encodeUrFrames,
} from '../../../../../../dev/fakes/qrFrames';
import { SAMPLE_EXPORTS } from '../../../../../../dev/fakes/sampleExports';
import { TEST_VECTOR_PHRASE } from '../../../../../../dev/fakes/secretVectors';
import { detectSecret } from '../../../../../../src/core/domain/import/detectSecret';
import { QrFrameAssembler } from '../../../../../../src/core/domain/import/qr/QrFrameAssembler';
import { getImportErrorCode } from '../../../../../support/importOutcomes';
import { encodeItem, getScanErrorCode, segwit, wrapInTags } from './qrFixtures';

const TEXT = `${SAMPLE_EXPORTS.coldcardMultisig.text}\n# Épargne 🙂`;
const OTHER_TEXT = SAMPLE_EXPORTS.caravan.text;

const ENCODERS = Object.entries({
  UR: text => encodeUrFrames(text),
  'BBQr Z': text => encodeBbqrFrames(text, { partLength: 80 }),
  'BBQr 2': text => encodeBbqrFrames(text, { encoding: '2', fileType: 'J', partLength: 80 }),
  'BBQr H': text => encodeBbqrFrames(text, { encoding: 'H', partLength: 80 }),
  pMofN: text => encodeSpecterFrames(text),
});

describe.each(ENCODERS)('%s frames', (_, encode) => {
  const frames = encode(TEXT);

  it('complete in any order and with repeats', () => {
    const order = fc.shuffledSubarray([...frames, ...frames], { minLength: 2 * frames.length });

    fc.assert(
      fc.property(order, shuffledFrames => assembleFrames(shuffledFrames) === TEXT),
      { seed: 7, numRuns: 10 },
    );
  });

  it('report progress that a repeated frame does not raise', () => {
    const assembler = new QrFrameAssembler();

    expect([frames[0], frames[0], frames[1]].map(frame => assembler.addFrame(frame))).toEqual(
      [1, 1, 2].map(count => ({ status: 'incomplete', progress: count / frames.length })),
    );
  });

  it('start again when another code is shown', () => {
    expect(assembleFrames([...encode(OTHER_TEXT).slice(0, 2), ...frames])).toBe(TEXT);
  });

  it('are rejected when they hold a phrase', () => {
    expect(getScanErrorCode(encode(`${TEXT}\nseed: ${TEST_VECTOR_PHRASE}`))).toBe(
      'secret_rejected',
    );
  });

  it('are recognized as a secret when pasted', () => {
    expect(detectSecret(encode(TEST_VECTOR_PHRASE).join('\n'), 'key_text')).toBe(true);
  });

  it('are recognized as a secret when pasted after those of a wallet', () => {
    const pastedText = [...frames, ...encode(TEST_VECTOR_PHRASE)].join('\n');

    expect(getImportErrorCode(pastedText)).toBe('secret_rejected');
  });

  it('give text or a typed error after any mutation', () => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(), fc.string({ maxLength: 2 }), (frameIndex, position, text) => {
        const mutatedFrames = frames.map((frame, index) => {
          const offset = position % frame.length;
          return index === frameIndex % frames.length
            ? frame.slice(0, offset) + text + frame.slice(offset + 1)
            : frame;
        });

        expect(() => getScanErrorCode(mutatedFrames)).not.toThrow();
      }),
      { seed: 8, numRuns: 40 },
    );
  });
});

describe('static codes', () => {
  it('complete at once', () => {
    expect(assembleFrames([segwit.extendedKey])).toBe(segwit.extendedKey);
  });

  it.each([
    ['a SeedQR', '0000'.repeat(11) + '0003'],
    ['a CompactSeedQR', 'k\u0012\ufffd9\ufffd\u0007Qz\ufffd\ufffdA\u001b~\ufffd0b'],
    ['the first frame of a seed UR', 'UR:CRYPTO-SEED/1-9/LPAD'],
  ])('reject %s', (_, frame) => {
    expect(getScanErrorCode([frame])).toBe('secret_rejected');
  });
});

describe('UR', () => {
  const frames = encodeUrFrames(TEXT, { mixedFrameCount: 40 });

  it('completes from mixed frames alone', () => {
    expect(assembleFrames(frames.slice(-40))).toBe(TEXT);
  });

  it('skips a frame that was misread', () => {
    expect(assembleFrames([`${frames[0].slice(0, -2)}AE`, ...frames.slice(1)])).toBe(TEXT);
  });

  it.each([
    ['a PSBT', 'ur:crypto-psbt/1-9/lpad', 'psbt_unsupported'],
    ['an unknown type', 'ur:eth-sign-request/1-9/lpad', 'qr_unsupported'],
    ['version 1', 'ur:bytes/1of3/digest/data', 'qr_unsupported'],
    [
      '501 fragments',
      encodeUrFrames('x'.repeat(5007), { fragmentLength: 10 })[0],
      'qr_too_many_parts',
    ],
    ['a damaged single part', 'ur:bytes/aeaeaeaeaeae', 'qr_invalid'],
    [
      'a message above 256 KiB',
      encodeUrFrames('x'.repeat(270_000), { fragmentLength: 500 })[0],
      'import_too_large',
    ],
  ])('refuses %s at the first frame', (_, frame, expectedCode) => {
    expect(getScanErrorCode([frame])).toBe(expectedCode);
  });

  it('refuses deeply nested CBOR', () => {
    const item = wrapInTags(new Array(100).fill('sh'), 0);

    expect(getScanErrorCode(encodeItem('crypto-output', item))).toBe('import_too_nested');
  });
});

describe('BBQr', () => {
  it.each([
    ['P', 'psbt_unsupported'],
    ['T', 'transaction_unsupported'],
    ['X', 'qr_unsupported'],
  ])('refuses the file type %s at the first frame', (fileType, expectedCode) => {
    expect(getScanErrorCode(encodeBbqrFrames(TEXT, { fileType }).slice(0, 1))).toBe(expectedCode);
  });

  it('starts again when an index returns with other content', () => {
    const [staleFrames, frames] = ['a', 'b'].map(letter =>
      encodeBbqrFrames(letter.repeat(15), { encoding: '2', partLength: 8 }),
    );

    expect(assembleFrames([...staleFrames.slice(0, 2), frames[0], frames[2], frames[1]])).toBe(
      'b'.repeat(15),
    );
  });

  it('refuses a payload that inflates past 256 KiB', () => {
    const frames = encodeBbqrFrames(' '.repeat(5_000_000), { partLength: 4000 });

    expect(getScanErrorCode(frames)).toBe('import_too_large');
  });

  it.each(['B$2U0101AAAAAAAA', 'B$2U0100!!!!', 'B$ZU0100777777777777777A'])('refuses %s', frame => {
    expect(getScanErrorCode([frame])).toBe('qr_invalid');
  });
});
