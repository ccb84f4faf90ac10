import { CBORTag, encodeCBOR } from '@levischuck/tiny-cbor';
import { HDKey } from '@scure/bip32';
import fc from 'fast-check';
import { assembleFrames } from '../../../../../../dev/cli/assembleFrames';
import {
  encodeBbqrFrames,
  encodeCborAsUrFrames,
  encodeSpecterFrames,
  encodeUrFrames,
} from '../../../../../../dev/fakes/qrFrames';
import {
  EXPORTED_WALLETS,
  listAccountKeys,
  SAMPLE_EXPORTS,
} from '../../../../../../dev/fakes/sampleExports';
import { TEST_VECTOR_PHRASE } from '../../../../../../dev/fakes/secretVectors';
import { detectSecret } from '../../../../../../src/core/domain/import/detectSecret';
import { parseWalletExport } from '../../../../../../src/core/domain/import/parseWalletExport';
import { QrFrameAssembler } from '../../../../../../src/core/domain/import/qr/QrFrameAssembler';
import {
  getErrorCode,
  getImportErrorCode,
  importFirstAddresses,
} from '../../../../../support/importOutcomes';

const { segwit, nested, multisig } = EXPORTED_WALLETS;
const TEXT = `${SAMPLE_EXPORTS.coldcardMultisig.text}\n# Épargne 🙂`;
const OTHER_TEXT = SAMPLE_EXPORTS.caravan.text;
const TAGS = {
  hdkey: 303,
  path: 304,
  coin: 305,
  output: 308,
  sh: 400,
  wsh: 401,
  wpkh: 404,
  sortedmulti: 407,
};

const ENCODERS = Object.entries({
  UR: text => encodeUrFrames(text),
  'BBQr Z': text => encodeBbqrFrames(text, { partLength: 80 }),
  'BBQr 2': text => encodeBbqrFrames(text, { encoding: '2', fileType: 'J', partLength: 80 }),
  'BBQr H': text => encodeBbqrFrames(text, { encoding: 'H', partLength: 80 }),
  pMofN: text => encodeSpecterFrames(text),
});

function buildMap(fields) {
  return new Map<number, any>(Object.entries(fields).map(([key, value]) => [Number(key), value]));
}

function wrapInTags(names, value) {
  return names.reduceRight((item, name) => new CBORTag(TAGS[name], item), value);
}

function buildKey({ xpub, path, fingerprint }, extraFields = {}) {
  const { publicKey, chainCode, parentFingerprint } = HDKey.fromExtendedKey(xpub);
  const components = path.match(/\d+/g).flatMap(step => [Number(step), true]);
  const origin = wrapInTags(['path'], buildMap({ 1: components, 2: parseInt(fingerprint, 16) }));
  return buildMap({ 3: publicKey, 4: chainCode, 6: origin, 8: parentFingerprint, ...extraFields });
}

function buildSingleKey(wallet, extraFields?) {
  return buildKey(listAccountKeys(wallet)[0], extraFields);
}

function encodeItem(type, item) {
  return encodeCborAsUrFrames(type, encodeCBOR(item));
}

function getScanErrorCode(frames) {
  return getErrorCode(() => assembleFrames(frames));
}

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

describe('UR registry types', () => {
  const segwitOutput = wrapInTags(['wpkh', 'hdkey'], buildSingleKey(segwit));
  const nestedOutput = wrapInTags(['sh', 'wpkh', 'hdkey'], buildSingleKey(nested));
  const cosignerOutput = wrapInTags(['wsh', 'hdkey'], buildSingleKey(multisig));
  const multisigKeys = listAccountKeys(multisig).map(key => buildKey(key));
  const multisigOutput = wrapInTags(
    ['wsh', 'sortedmulti'],
    buildMap({ 1: 2, 2: multisigKeys.map(key => wrapInTags(['hdkey'], key)) }),
  );
  const multisigTemplate = buildMap({
    1: 'wsh(sortedmulti(2,@0,@1,@2))',
    2: multisigKeys.map(key => new CBORTag(40303, key)),
    3: 'Vault',
  });
  const buildAccount = outputs => buildMap({ 1: 0x00c5da0a, 2: outputs });

  it.each([
    ['crypto-hdkey', buildSingleKey(segwit), [segwit]],
    ['hdkey', buildSingleKey(nested), [nested]],
    ['crypto-output', segwitOutput, [segwit]],
    ['crypto-output', multisigOutput, [multisig]],
    ['output-descriptor', multisigTemplate, [multisig]],
    [
      'crypto-account',
      buildAccount([nestedOutput, cosignerOutput, segwitOutput]),
      [segwit, nested],
    ],
    ['crypto-account', buildAccount([wrapInTags(['output'], segwitOutput)]), [segwit]],
    ['account-descriptor', buildAccount([new CBORTag(40308, multisigTemplate)]), [multisig]],
  ])('reads %s (case %#)', (type, item, wallets) => {
    expect(importFirstAddresses(assembleFrames(encodeItem(type, item)))).toEqual(
      wallets.map(wallet => wallet.getAddress('receive', 0)),
    );
  });

  it.each([
    ['a template', 'output-descriptor', multisigTemplate],
    ['a key', 'crypto-hdkey', buildSingleKey(segwit, { 9: 'Vault' })],
    [
      'the key of an output',
      'crypto-output',
      wrapInTags(['wpkh', 'hdkey'], buildSingleKey(segwit, { 9: 'Vault' })),
    ],
  ])('takes the name of %s', (_, type, item) => {
    expect(parseWalletExport(assembleFrames(encodeItem(type, item))).candidates[0].name).toBe(
      'Vault',
    );
  });

  it('reads the network and a multipath child path', () => {
    const key = buildSingleKey(segwit, {
      5: wrapInTags(['coin'], buildMap({ 2: 1 })),
      7: wrapInTags(['path'], buildMap({ 1: [[2, false, 3, false], [], false] })),
    });

    expect(parseWalletExport(assembleFrames(encodeItem('hdkey', key))).candidates).toMatchObject([
      { descriptor: { network: 'testnet', keys: [{ receivePath: [2], changePath: [3] }] } },
    ]);
  });

  it('names an account that has only a cosigner', () => {
    const text = assembleFrames(encodeItem('crypto-account', buildAccount([cosignerOutput])));

    expect(getImportErrorCode(text)).toBe('cosigner_only');
  });

  it.each([
    ['a private flag', { 2: true }, 'secret_rejected'],
    ['a master flag', { 1: true }, 'secret_rejected'],
    ['private key data', { 3: new Uint8Array(33) }, 'secret_rejected'],
    ['a phrase as its note', { 10: TEST_VECTOR_PHRASE }, 'secret_rejected'],
    ["Ethereum's coin type", { 5: wrapInTags(['coin'], buildMap({ 1: 60 })) }, 'coin_unsupported'],
    ['a short chain code', { 4: new Uint8Array(31) }, 'qr_invalid'],
  ])('refuses a key with %s', (_, fields, expectedCode) => {
    const output = wrapInTags(['sh', 'wpkh', 'hdkey'], buildSingleKey(nested, fields));

    expect(getScanErrorCode(encodeItem('crypto-output', output))).toBe(expectedCode);
  });

  it('gives wallets or a typed error for any changed byte', () => {
    const cbor = encodeCBOR(buildAccount([segwitOutput, multisigOutput, multisigTemplate]));

    fc.assert(
      fc.property(fc.nat(cbor.length - 1), fc.nat(255), (offset, value) => {
        const mutatedCbor = cbor.map((byte, index) => (index === offset ? value : byte));
        const [frame] = encodeCborAsUrFrames('crypto-account', mutatedCbor, {
          fragmentLength: 2000,
        });

        expect(() => getImportErrorCode(frame)).not.toThrow();
      }),
      { seed: 9, numRuns: 100 },
    );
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

describe("Keystone's crypto-multi-accounts", () => {
  const wildcardChildren = { 7: wrapInTags(['path'], buildMap({ 1: [[], false] })) };
  const ethereumKey = buildKey({ ...listAccountKeys(segwit)[0], path: "m/44'/60'/0'" });

  function encodeAccounts(keys) {
    const taggedKeys = keys.map(key => wrapInTags(['hdkey'], key));
    return encodeItem('crypto-multi-accounts', buildMap({ 1: 0x5e1f00d5, 2: taggedKeys }));
  }

  it('gives the Bitcoin accounts alone', () => {
    const bitcoinKeys = [nested, segwit].map(wallet => buildSingleKey(wallet, wildcardChildren));

    expect(
      importFirstAddresses(assembleFrames(encodeAccounts([ethereumKey, ...bitcoinKeys]))),
    ).toEqual([segwit, nested].map(wallet => wallet.getAddress('receive', 0)));
  });

  it('is refused without a Bitcoin account', () => {
    expect(getScanErrorCode(encodeAccounts([ethereumKey]))).toBe('coin_unsupported');
  });
});
