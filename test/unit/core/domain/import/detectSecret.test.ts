import { sha256 } from '@noble/hashes/sha2.js';
import { createBase58check } from '@scure/base';
import { HDKey } from '@scure/bip32';
import { entropyToMnemonic } from '@scure/bip39';
import { wordlist as english } from '@scure/bip39/wordlists/english.js';
import fc from 'fast-check';
import { encodeSpecterFrames } from '../../../../../dev/fakes/qrFrames';
import { SAMPLE_EXPORTS } from '../../../../../dev/fakes/sampleExports';
import { BIP84_XPUB } from '../../../../../dev/fakes/sampleKeys';
import { assertNoSecret, detectSecret } from '../../../../../src/core/domain/import/detectSecret';
import { getImportErrorCode } from '../../../../support/importOutcomes';
import { replaceKeyVersion } from '../../../../support/referenceDerivation';

const base58check = createBase58check(sha256);
const LANGUAGES = [
  'english',
  'spanish',
  'french',
  'italian',
  'portuguese',
  'czech',
  'japanese',
  'korean',
  'simplified-chinese',
  'traditional-chinese',
];
const PRIVATE_VERSIONS = [
  0x0488ade4, 0x049d7878, 0x04b2430c, 0x0295b005, 0x02aa7a99, 0x04358394, 0x044a4e28, 0x045f18bc,
  0x024285b5, 0x02575048,
];

const SEED = sha256(Buffer.from('detectSecret'));
const SEED_HEX = Buffer.from(SEED).toString('hex');
const XPRV = HDKey.fromMasterSeed(SEED).privateExtendedKey;
const WIF = base58check.encode(Uint8Array.of(0x80, ...SEED, 1));
const PHRASE = entropyToMnemonic(SEED.slice(0, 16), english);
const BIP38_KEY = base58check.encode(Uint8Array.of(0x01, 0x42, 0xe0, 1, 2, 3, 4, ...SEED));
const SLIP39_SHARE =
  'duckling enlarge academic academic agency result length solution fridge kidney coal piece deal husband erode duke ajar critical decision keyboard';
const OLD_ELECTRUM_PHRASE =
  'powerful random nobody notice nothing important anyway look away hidden message over';
const CODEX32 = `ms12cashc${'q7xr3z9fkp'.repeat(4)}`.slice(0, 48);

const bytes32 = fc.uint8Array({ minLength: 32, maxLength: 32 }).map(bytes => sha256(bytes));

const DECORATIONS = Object.entries<(words: string[]) => string>({
  spaces: words => words.join(' '),
  'ideographic spaces': words => words.join('\u3000'),
  'upper case and commas': words => words.join(', ').toUpperCase(),
  'a numbered list': words => words.map((word, index) => `${index + 1}. ${word}`).join('\r\n'),
  'attached numbers': words => words.map((word, index) => `${index + 1}${word}`).join(' '),
  'two columns': words =>
    words.map((word, index) => `${index + 1}) ${word}${index % 2 ? '\n' : '\t'}`).join(''),
  'a JSON array': words => JSON.stringify({ backup: words }),
  'JSON escapes': words =>
    JSON.stringify(words.join('\n')).replace(
      /[^ -~]/g,
      character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
    ),
  'a prefix and a passphrase': words => `seed: ${words.join(' ')} - Tr0ub4dor&3`,
  'composed accents': words => words.join(' ').normalize('NFC'),
  'no accents': words => words.join(' ').replace(/[\u0300-\u036f]/g, ''),
  'four-letter prefixes': words => words.map(word => word.normalize('NFC').slice(0, 4)).join(' '),
  'a missing word': words => words.slice(1).join(' '),
  'a misspelled word': words =>
    words.map((word, index) => (index === 5 ? `${word}qx` : word)).join(' '),
  'numbers after the words': words => words.map((word, index) => `${word}${index + 1}`).join(' '),
  'a label before each word': words =>
    words.map((word, index) => `Wort ${index + 1}: ${word}`).join('\n'),
  'HTML list items': words => words.map(word => `<li>${word}</li>`).join(''),
  'JSON records': words => JSON.stringify(words.map((text, id) => ({ id, text }))),
  'JSON fields': words =>
    JSON.stringify(Object.fromEntries(words.map((word, index) => [`word${index + 1}`, word]))),
  'an export around it': words => `${SAMPLE_EXPORTS.coldcardMultisig.text}\n${words.join(' ')}\n`,
});

describe.each(LANGUAGES)('a %s phrase', language => {
  const { wordlist } = require(`@scure/bip39/wordlists/${language}.js`);
  const phraseWords = fc
    .tuple(bytes32, fc.constantFrom(16, 20, 24, 28, 32))
    .map(([entropy, length]) => entropyToMnemonic(entropy.slice(0, length), wordlist).split(/\s/));

  it('is detected at any length and with any decoration', () => {
    fc.assert(
      fc.property(phraseWords, words => {
        const missedDecorations = DECORATIONS.filter(
          ([, decorate]) => !detectSecret(decorate(words), 'free_text'),
        );

        expect(missedDecorations.map(([name]) => name)).toEqual([]);
      }),
      { seed: 39, numRuns: 15 },
    );
  });

  it('is detected without spaces', () => {
    fc.assert(
      fc.property(phraseWords, words => detectSecret(`备份：${words.join('')}`, 'free_text')),
      { seed: 39 },
    );
  });
});

describe('a SLIP-39 share', () => {
  it.each(DECORATIONS.filter(([name]) => name !== 'four-letter prefixes'))(
    'is detected with %s',
    (_, decorate) => {
      expect(detectSecret(decorate(SLIP39_SHARE.split(' ')), 'free_text')).toBe(true);
    },
  );
});

describe('private keys', () => {
  it.each(PRIVATE_VERSIONS)('detects an extended key of version %d, also truncated', version => {
    const key = replaceKeyVersion(XPRV, version);

    expect([key, key.slice(0, 12)].map(text => detectSecret(text, 'free_text'))).toEqual([
      true,
      true,
    ]);
  });

  it('detects any WIF, also with a mistyped character', () => {
    fc.assert(
      fc.property(
        bytes32,
        fc.constantFrom(0x80, 0xef),
        fc.boolean(),
        (key, version, isCompressed) => {
          const wif = base58check.encode(
            Uint8Array.of(version, ...key, ...(isCompressed ? [1] : [])),
          );

          expect(detectSecret(wif, 'free_text')).toBe(true);
          expect(detectSecret(`${wif.slice(0, 20)}0${wif.slice(21)}`, 'free_text')).toBe(true);
        },
      ),
      { seed: 128, numRuns: 200 },
    );
  });

  it.each([
    ['an xprv in a descriptor', `wpkh([73c5da0a/84h/0h/0h]${XPRV}/0/*)`],
    ["an xprv in Core's listing", SAMPLE_EXPORTS.bitcoinCore.text.replace(/xpub\w+/, XPRV)],
    ['an xprv in upper case', XPRV.toUpperCase()],
    ['an xprv with a zero-width space', XPRV.replace('xp', 'xp\u200b')],
    ['an xprv in groups of four', XPRV.replace(/.{4}/g, '$& ')],
    ['private key data under the xpub prefix', replaceKeyVersion(XPRV, 0x0488b21e)],
    [
      'an xprv in full-width characters',
      XPRV.replace(/./g, character => String.fromCharCode(character.charCodeAt(0) + 0xfee0)),
    ],
    ["another coin's extended private key", replaceKeyVersion(XPRV, 0x019d9cfe)],
    ['hexadecimal that is labelled as a seed', `${BIP84_XPUB}\nseed: ${SEED_HEX}`],
    ['hexadecimal in a privateKey field', JSON.stringify({ privateKey: SEED_HEX })],
    ['a PEM private key', '-----BEGIN EC PRIVATE KEY-----\nMHQCAQEE'],
    ['a WIF in a descriptor', `pkh(${WIF})`],
    ["a WIF after Electrum's prefix", `p2wpkh:${WIF}`],
    ['a WIF with a lost character', WIF.slice(0, -1)],
    ['a wrapped WIF', `old key: ${WIF.slice(0, 30)}\r\n${WIF.slice(30)}`],
    [
      'a wrapped WIF between other lines',
      `old key\n${WIF.slice(0, 30)}\n${WIF.slice(30)}\nkeep safe`,
    ],
    ['a WIF in groups', WIF.replace(/.{4}/g, '$& ')],
    ['a WIF after a truncated xpub', `${BIP84_XPUB.slice(0, 59)} ${WIF}`],
    ['a BIP-38 key', BIP38_KEY],
    ['a mini key of 22 characters', 'S4b3N3oGqDqR5jNuxEvDwf'],
    ['a mini key of 30 characters', 'S6c56bnXQiBjk9mqSYE7ykVQ7NzrRy'],
    ['a codex32 share', CODEX32],
    ['a codex32 share in upper-case groups', CODEX32.toUpperCase().replace(/.{4}/g, '$& ')],
    ['a silent payment scan key', `spscan1q${'z9fk'.repeat(20)}`],
    ['a silent payment descriptor', 'sp([73c5da0a/352h/0h/0h]abc)'],
    ['a 24-word SeedQR', '0102'.repeat(24)],
    ['a 15-word SeedQR in groups', '2047 '.repeat(15)],
    ['a seed UR', 'ur:crypto-seed/oyadgd'],
    ["Electrum's encrypted seed field", '{"keystore": {"seed": "Zm9v", "xprv": "YmFy"}}'],
  ])('detects %s in any field', (_, text) => {
    expect(detectSecret(text, 'free_text')).toBe(true);
    expect(getImportErrorCode(text)).toBe('secret_rejected');
  });
});

describe('rules for key text alone', () => {
  it.each([
    ...[32, 40, 48, 56, 64].map(length => [
      `${length} hexadecimal digits`,
      SEED_HEX.slice(0, length),
    ]),
    ['a 512-bit seed', `0x${SEED_HEX.repeat(2).toUpperCase()}`],
    ['hexadecimal bytes with colons', SEED_HEX.replace(/..(?!$)/g, '$&:')],
    ['a hexadecimal key with a lost digit', SEED_HEX.slice(1)],
    ['an old Electrum phrase', OLD_ELECTRUM_PHRASE],
    ['an old Electrum phrase next to a key', `${BIP84_XPUB}\nseed: ${OLD_ELECTRUM_PHRASE} - x1`],
    ['a truncated WIF', WIF.slice(0, 40)],
    ['a WIF in lower case', WIF.toLowerCase()],
    ['a BIP-38 key in groups', BIP38_KEY.replace(/.{4}/g, '$& ')],
    ['a mini key in groups', 'S6c56 bnXQi Bjk9m qSYE7 ykVQ7 NzrRy'],
    ['an xprv that was edited to xpub', XPRV.replace('xprv', 'xpub')],
    ['an xprv without its prefix', XPRV.slice(4)],
    ['a SeedQR with a lost digit', '0102'.repeat(12).slice(1)],
    ['a CompactSeedQR with a line end', `${'a\ufffd'.repeat(16)}\n`],
  ])('detects %s', (_, text) => {
    expect(detectSecret(text, 'key_text')).toBe(true);
    expect(detectSecret(text, 'free_text')).toBe(false);
  });
});

describe('ordinary text', () => {
  const labelRecords = Array.from({ length: 30 }, (_, index) =>
    JSON.stringify({
      type: 'output',
      ref: `${SEED_HEX}:${index}`,
      label: 'gift change',
      spendable: true,
    }),
  );

  it.each([
    'Savings',
    'SparrowSavingsAccount2',
    'KidsCollegeFundColdStorageMultisigVaultNumberTwo2024',
    'Never share the xprv or the seed',
    'Change from the payment to my brother for the old car, which I want to keep apart from the coins that I bought on the exchange last year because they can be linked to my name and my home address there',
    'gift birthday uncle, keep until next year, do not spend with exchange coins, maybe move to cold wallet later',
    'Pago del alquiler de marzo, no mezclar con las monedas que compré en la casa de cambio el año pasado',
    'Cadeau de mon oncle pour mon anniversaire, à garder loin des autres pièces achetées cette année',
    '这是我去年从交易所买的比特币不要和其他的一起使用',
    '给妈妈的生日礼物，从交易所提现到冷钱包，以后不要和工资一起花',
    '去年取引所で買ったビットコインなのでほかのコインといっしょにつかわないこと',
    '婚礼酒席尾款及摄影师费用',
    '春节红包奖励孩子压岁钱储蓄',
    'Salary from client project January, keep safe until next year, then maybe move into cold storage when market price rise again',
    `Refund of ${SEED_HEX}`,
    SEED_HEX,
    'Lent to 1JaUQDVNRdhfNsVncGkXedaPSM5Gc54Hso today',
    'Invoices 2024-0001, 2024-0002 and 2024-0003',
    'electrum.blockstream.info',
    `${'c7kz2m4x'.repeat(7)}.onion`,
    `${'K7CZ2M4X'.repeat(7)}.ONION`,
    labelRecords.join('\n'),
  ])('finds no secret in text %#', text => {
    expect(detectSecret(text, 'free_text')).toBe(false);
  });

  it.each([3, 6, 15])('finds no secret in %d JSON records of listed words', deviceCount => {
    const devices = Array.from({ length: deviceCount }, (_, index) => ({
      type: 'other',
      label: `Key ${index + 1}`,
    }));

    expect(detectSecret(JSON.stringify({ devices }), 'key_text')).toBe(false);
  });

  it('finds no secret in any PSBT that is wrapped over lines', () => {
    fc.assert(
      fc.property(fc.array(bytes32, { minLength: 20, maxLength: 20 }), chunks => {
        const psbt = `cHNidP8B${Buffer.concat(chunks).toString('base64')}`;
        return !detectSecret(psbt.replace(/.{64}/g, '$&\n'), 'key_text');
      }),
      { seed: 174, numRuns: 40 },
    );
  });

  it('finds no secret in any xpub that is pasted as pMofN frames', () => {
    fc.assert(
      fc.property(bytes32, fc.constantFrom(30, 52), (seed, partLength) => {
        const key = HDKey.fromMasterSeed(seed).publicExtendedKey;
        return !detectSecret(encodeSpecterFrames(key, partLength).join('\n'), 'key_text');
      }),
      { seed: 32, numRuns: 100 },
    );
  });

  it('finds no secret in any xpub, wrapped at any width', () => {
    fc.assert(
      fc.property(bytes32, fc.constantFrom(4, 22, 30, 51, 52, 58), (seed, width) => {
        const key = HDKey.fromMasterSeed(seed).publicExtendedKey;
        return !detectSecret(key.replace(new RegExp(`.{${width}}`, 'g'), '$&\n'), 'key_text');
      }),
      { seed: 32, numRuns: 200 },
    );
  });
});

describe('assertNoSecret', () => {
  it('throws an error that holds no word of the phrase', () => {
    const wordOfPhrase = new RegExp(`\\b(${PHRASE.replaceAll(' ', '|')})\\b`);

    expect(() => assertNoSecret(PHRASE, 'free_text')).toThrow(
      expect.objectContaining({
        code: 'secret_rejected',
        details: {},
        message: expect.not.stringMatching(wordOfPhrase),
      }),
    );
  });
});
