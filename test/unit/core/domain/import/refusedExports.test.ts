import fc from 'fast-check';
import { encodeUrFrames } from '../../../../../dev/fakes/qrFrames';
import { SAMPLE_EXPORTS } from '../../../../../dev/fakes/sampleExports';
import { BIP84_XPUB as K, BIP84_ZPUB } from '../../../../../dev/fakes/sampleKeys';
import { AppError } from '../../../../../src/core/domain/errors/AppError';
import { parseWalletExport } from '../../../../../src/core/domain/import/parseWalletExport';
import { getImportErrorCode, importFirstAddresses } from '../../../../support/importOutcomes';
import {
  A,
  B,
  C,
  LEGACY_ADDRESS,
  replaceKeyPrefix,
  SAMPLES,
  segwit,
  SEGWIT_ADDRESS,
} from './exportFixtures';

describe('text that is no wallet', () => {
  const { caravan } = SAMPLE_EXPORTS;

  it.each([
    ['nothing', ' \n', 'import_empty'],
    ['a sentence', 'my wallet', 'import_unrecognized'],
    ['other JSON', '{"name":"Savings"}', 'import_unrecognized'],
    ['an address', SEGWIT_ADDRESS, 'address_unsupported'],
    ['a payment link', `bitcoin:${LEGACY_ADDRESS}?amount=1`, 'address_unsupported'],
    ['a list of addresses', `${SEGWIT_ADDRESS}\n${LEGACY_ADDRESS}`, 'address_unsupported'],
    ['a PSBT in Base64', `cHNidP8B${'AHECAAAAAfA/'.repeat(12)}`, 'psbt_unsupported'],
    ['a PSBT in hexadecimal', `70736274ff01${'00'.repeat(90)}`, 'psbt_unsupported'],
    ['a raw transaction', `02000000${'ab'.repeat(90)}`, 'transaction_unsupported'],
    ['an encrypted Electrum file', `QklFMQ${'Ab3+'.repeat(40)}`, 'export_encrypted'],
    ['a public key', `03${'ab'.repeat(32)}`, 'single_key_unsupported'],
    ['a key whose origin lost its start', `c5da0a/48h/0h/0h/2h]${A}`, 'key_path_invalid'],
    ['a truncated key', K.slice(0, 90), 'key_invalid'],
    ['a key shortened for display', `${K.slice(0, 10)}…${K.slice(-6)}`, 'key_invalid'],
    [
      'a miniscript wallet policy',
      JSON.stringify({ template: 'wsh(and_v(v:pk(@0/**),older(9)))', keys: [A] }),
      'miniscript_unsupported',
    ],
    [
      'a wallet policy with a missing key',
      JSON.stringify({ template: 'wsh(multi(2,@0/**,@1/**))', keys: [A] }),
      'export_incomplete',
    ],
    [
      'cosigners with single-signature paths',
      `[73c5da0a/44h/0h/0h]${A}\n[5e1f00d5/44h/0h/0h]${B}`,
      'multisig_policy_missing',
    ],
    [
      'a Coldcard summary with another first address',
      SAMPLE_EXPORTS.coldcardSummary.text.replace(segwit.getAddress('receive', 0), SEGWIT_ADDRESS),
      'first_address_mismatch',
    ],
    ['a key in lower case', K.toLowerCase(), 'key_invalid'],
    ...['Ypub', 'Zpub', 'Upub', 'Vpub'].map(prefix => [
      `a ${prefix}`,
      replaceKeyPrefix(A, prefix),
      'cosigner_only',
    ]),
    ['a key with purpose 48', `[73c5da0a/48h/0h/0h/2h]${A}`, 'cosigner_only'],
    ['a key with purpose 45', `[73c5da0a/45h]${A}`, 'cosigner_only'],
    [
      "BlueWallet's cosigner",
      JSON.stringify({ xfp: '73C5DA0A', xpub: A, path: "m/48'/0'/0'/2'" }),
      'cosigner_only',
    ],
    [
      "Coldcard's cosigner",
      JSON.stringify({ xfp: '73C5DA0A', p2wsh: replaceKeyPrefix(A, 'Zpub') }),
      'cosigner_only',
    ],
    ['cosigner keys with no threshold', [A, B, C].join('\n'), 'multisig_policy_missing'],
    [
      'a Litecoin account',
      JSON.stringify({ xpub: K, freshAddressPath: "84'/2'/0'/0/1" }),
      'coin_unsupported',
    ],
    [
      'a Caravan file for the wrong network',
      caravan.text.replace('mainnet', 'testnet'),
      'mixed_networks',
    ],
    [
      'a Caravan file with no address type',
      caravan.text.replace('addressType', 'x'),
      'export_incomplete',
    ],
    ['201 pasted frames', 'p1of2 a\n'.repeat(201), 'qr_too_many_parts'],
    ['one frame of several', encodeUrFrames(caravan.text)[0], 'qr_incomplete'],
  ])('names %s', (_, text, expectedCode) => {
    expect(getImportErrorCode(text)).toBe(expectedCode);
  });
});

describe('limits', () => {
  const MAX_BYTES = 256 * 1024;

  it('accepts exactly 256 KiB', () => {
    expect(importFirstAddresses(BIP84_ZPUB.padEnd(MAX_BYTES))).toEqual([SEGWIT_ADDRESS]);
  });

  it.each([
    ['one byte more', BIP84_ZPUB.padEnd(MAX_BYTES + 1)],
    ['fewer characters that take more bytes', `${BIP84_ZPUB} ${'€'.repeat(MAX_BYTES / 2)}`],
  ])('refuses %s', (_, text) => {
    expect(getImportErrorCode(text)).toBe('import_too_large');
  });

  it.each([
    ['JSON', `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`],
    ['descriptors', `${'sh('.repeat(20_000)}${K}${')'.repeat(20_000)}`],
  ])('refuses deeply nested %s', (_, text) => {
    expect(getImportErrorCode(text)).toBe('import_too_nested');
  });
});

describe('a mutated export', () => {
  const edit = fc.record({
    position: fc.nat(),
    deletedLength: fc.oneof(fc.nat(2), fc.nat(300)),
    insertedText: fc.oneof(
      fc.constantFrom(
        '',
        ...'()[]{}<>,;/*#"\'\\:\n 0h',
        'null',
        'ur:bytes/',
        'B$ZU0100',
        '__proto__',
      ),
      fc.string({ unit: 'binary', maxLength: 3 }),
    ),
  });
  const mutation = fc
    .tuple(fc.constantFrom(...SAMPLES), fc.array(edit, { minLength: 1, maxLength: 3 }))
    .map(([[, sample], edits]) =>
      edits.reduce((text, { position, deletedLength, insertedText }) => {
        const start = position % (text.length + 1);
        return text.slice(0, start) + insertedText + text.slice(start + deletedLength);
      }, sample.text),
    );

  it('gives wallets, or a typed error that does not quote it', () => {
    fc.assert(
      fc.property(mutation, text => {
        let wordsInError = [];
        try {
          parseWalletExport(text);
        } catch (error) {
          expect(error).toBeInstanceOf(AppError);
          wordsInError = `${error.message} ${JSON.stringify(error.details)}`.match(/\w{8,}/g) ?? [];
        }
        const keyMaterial = (text.match(/\w{30,}/g) ?? []).join();

        expect(wordsInError.filter(word => keyMaterial.includes(word))).toEqual([]);
      }),
      { seed: 5, numRuns: 250 },
    );
  });
});
