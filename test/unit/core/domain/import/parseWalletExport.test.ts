import fc from 'fast-check';
import { encodeBbqrFrames, encodeUrFrames } from '../../../../../dev/fakes/qrFrames';
import {
  appendChecksum,
  EXPORTED_WALLETS,
  formatWithSuffix,
  listAccountKeys,
  SAMPLE_EXPORTS,
  type SampleExport,
} from '../../../../../dev/fakes/sampleExports';
import { BIP84_XPUB as K, BIP84_ZPUB } from '../../../../../dev/fakes/sampleKeys';
import { parseDescriptor } from '../../../../../src/core/domain/descriptor/parseDescriptor';
import { AppError } from '../../../../../src/core/domain/errors/AppError';
import { parseWalletExport } from '../../../../../src/core/domain/import/parseWalletExport';
import { getImportErrorCode, importFirstAddresses } from '../../../../support/importOutcomes';
import {
  computeReferenceFirstAddress,
  replaceKeyVersion,
} from '../../../../support/referenceDerivation';

const { segwit, taproot, multisig } = EXPORTED_WALLETS;
const [A, B, C] = listAccountKeys(multisig).map(key => key.xpub);
const SAMPLES = Object.entries<SampleExport>(SAMPLE_EXPORTS);

const SEGWIT_ADDRESS = 'bc1qcr8te4kr609gcawutmrza0j4xv80jy8z306fyu';
const NESTED_ADDRESS = '3GtVZYzsKF6Feikdjd4bDyPdAiyeHANY9b';
const LEGACY_ADDRESS = '1JaUQDVNRdhfNsVncGkXedaPSM5Gc54Hso';
/** The master public key of BIP-32 test vector 1. */
const MASTER_XPUB =
  'xpub661MyMwAqRbcFtXgS5sYJABqqG9YLmC4Q1Rdap9gSE8NqtwybGhePY2gZ29ESFjqJoCu1Rupje8YtGqsefD265TMg7usUDFdp6W1EGMcet8';
const VERSIONS = {
  ypub: 0x049d7cb2,
  Ypub: 0x0295b43f,
  Zpub: 0x02aa7ed3,
  tpub: 0x043587cf,
  upub: 0x044a5262,
  vpub: 0x045f1cf6,
  Upub: 0x024289ef,
  Vpub: 0x02575483,
};

function replaceKeyPrefix(key, prefix) {
  return replaceKeyVersion(key, VERSIONS[prefix]);
}

function getOnlyCandidate(text, options?) {
  const { candidates } = parseWalletExport(text, options);
  expect(candidates).toHaveLength(1);
  return candidates[0];
}

function listScriptTypes(text, options?) {
  return parseWalletExport(text, options).candidates.map(({ descriptor }) => descriptor.scriptType);
}

function buildCoreListing(entries) {
  return JSON.stringify({ descriptors: entries.map(entry => ({ timestamp: 0, ...entry })) });
}

describe.each(SAMPLES)('the %s sample', (_, { text, wallets, name = null }) => {
  it.each(['receive', 'change'] as const)('gives the %s addresses of its wallets', chain => {
    expect(importFirstAddresses(text, chain)).toEqual(
      wallets.map(wallet => wallet.getAddress(chain, 0)),
    );
  });

  it('gives its name', () => {
    expect(parseWalletExport(text).candidates[0].name).toBe(name);
  });

  const cleanResult = parseWalletExport(text);

  it.each([
    ['spaces around it', ` \n\t${text}\u00a0\n\n`],
    ['a byte order mark', `\ufeff${text}`],
    ['CRLF line ends', text.replaceAll('\n', '\r\n')],
    ['CR line ends', text.replaceAll('\n', '\r')],
    ['indentation', text.replace(/^/gm, '    ')],
    ['double quotes', `"${text}"`],
    ['single quotes', `'${text}'`],
    ['the marks of a quoted mail', text.replace(/^/gm, '> ')],
    ['the escapes of a JSON string', JSON.stringify(text)],
    ['a code fence', `\`\`\`\n${text}\n\`\`\``],
    ['a title line', `My wallet (cold storage) xpub\n${text}`],
    ['a comment after it', `${text}\n# exported on Monday`],
    ['typographic quotes', text.replaceAll("'", '’').replace(/"([^"]*)"/g, '“$1”')],
    ['keys wrapped over lines', text.replace(/([a-z]pub\w{20})(\w{52})/g, '$1\n$2\n')],
    ['zero-width spaces in keys', text.replace(/pub\w{40}/g, '$&\u200b')],
    ['UR frames as text', encodeUrFrames(text, { fragmentLength: 400 }).join('\n')],
    ['BBQr frames as text', encodeBbqrFrames(text).join('\r\n')],
  ])('reads the same with %s', (_variation, pastedText) => {
    expect(parseWalletExport(pastedText)).toEqual(cleanResult);
  });
});

describe('text whose lines were changed', () => {
  it.each(['sparrow', 'coldcardMultisig', 'bsms', 'coldcardJson'])('reads %s on one line', name => {
    const { text } = SAMPLE_EXPORTS[name];

    expect(parseWalletExport(text.replaceAll('\n', ' '))).toEqual(parseWalletExport(text));
  });

  it('reads a key whose prefix is split over two lines', () => {
    expect(importFirstAddresses(BIP84_ZPUB.replace('zp', 'zp\r\n'))).toEqual([SEGWIT_ADDRESS]);
  });

  it('reads a key after a label that starts with #', () => {
    expect(importFirstAddresses(`#1 wallet: ${BIP84_ZPUB}`)).toEqual([SEGWIT_ADDRESS]);
  });

  it('prefers a descriptor to one that is commented out', () => {
    expect(importFirstAddresses(`# pkh(${K})\nwpkh(${K})`)).toEqual([SEGWIT_ADDRESS]);
  });
});

describe('descriptors as people paste them', () => {
  const descriptor = appendChecksum(taproot.descriptor);

  it.each([
    [
      "' for h with the checksum of h, as in Trezor Suite",
      descriptor.replace(/(\d)h(?=[/\]])/g, "$1'"),
    ],
    ['H for h', descriptor.replace(/(\d)h(?=[/\]])/g, '$1H')],
    ['a capital first letter', `T${descriptor.slice(1)}`],
    ['a label on the same line', `Savings (taproot): ${descriptor}`],
    ['a remark after it', `${descriptor} # receiver`],
    ['a break every 20 characters', descriptor.replace(/.{20}/g, '$&\n')],
    ['the checksum on its own line', descriptor.replace('#', '\n#')],
    ["Specter DIY's {0,1}", taproot.descriptor.replace('<0;1>', '{0,1}')],
    ['m in the origin', taproot.descriptor.replace('/86h', '/m/86h')],
    ['escaped slashes', descriptor.replaceAll('/', '\\/')],
    ["Markdown's escaped asterisk", descriptor.replace('*', '\\*')],
    ['HTML entities', descriptor.replace('<0;1>', '&lt;0;1&gt;')],
    ['` for h', descriptor.replace(/(\/\d+)h/g, '$1`')],
    ['JSON array brackets', JSON.stringify([descriptor])],
  ])('reads %s', (_, text) => {
    expect(getOnlyCandidate(text).keyText).toBe(descriptor);
  });

  it('verifies a checksum that is on its own line', () => {
    expect(getImportErrorCode(`${taproot.descriptor}\n#qqqqqqqq`)).toBe('checksum_mismatch');
  });

  it.each([
    ['a lost first letter', `h(wpkh(${K}/0/*))`],
    ['a lost outer function', `wpkh(${K}/0/*))`],
    ['no function at all', `[73c5da0a/49h/0h/0h]${K}/0/*))`],
    ['only its last key and lines', `${C}/0/*\n))`],
    ['a lost end', `wsh(sortedmulti(2,${A}/0/*,${B}/0/*`],
  ])('does not read the inner part of a descriptor with %s', (_, text) => {
    expect(getImportErrorCode(text)).toBe('descriptor_invalid');
  });

  it('refuses a pair whose change descriptor is damaged', () => {
    const change = formatWithSuffix(segwit, '/1/*').replace('/1/*', '/2/*');

    expect(getImportErrorCode(`${formatWithSuffix(segwit, '/0/*')}\n${change}`)).toBe(
      'checksum_mismatch',
    );
  });
});

describe('script type', () => {
  it("is P2WPKH for Ledger Live's xpub with an 84' path", () => {
    const text = `{"xpub":"${K}","index":0,"freshAddressPath":"84'/0'/0'/0/5"}`;

    expect(importFirstAddresses(text)).toEqual([SEGWIT_ADDRESS]);
  });

  it.each([
    [84, SEGWIT_ADDRESS],
    [49, NESTED_ADDRESS],
    [44, LEGACY_ADDRESS],
  ])('follows purpose %d of the origin', (purpose, address) => {
    expect(importFirstAddresses(`[73c5da0a/${purpose}h/0h/0h]${K}`)).toEqual([address]);
  });

  it.each(["Derivation: m/49'/0'/0'\n", '49h/0h/0h ', "m/49'/0'/0'/0/5\n", "[m/49'/0'/0']"])(
    'follows the path %j next to the key',
    pathText => {
      expect(importFirstAddresses(pathText + K)).toEqual([NESTED_ADDRESS]);
    },
  );

  it('follows each purpose when several keys have one fingerprint', () => {
    const text = `[73c5da0a/44h/0h/0h]${A}\n[73c5da0a/86h/0h/0h]${B}`;

    expect(listScriptTypes(text)).toEqual(['p2tr', 'p2pkh']);
  });

  it.each([
    ['legacy', LEGACY_ADDRESS],
    ['p2sh', NESTED_ADDRESS],
  ])("follows BTCPay's option %s", (option, address) => {
    expect(importFirstAddresses(`${K}-[${option}]`)).toEqual([address]);
  });

  it("ignores a stated path that is not the key's", () => {
    expect(listScriptTypes(`Derivation: m/49'/0'/7'\n${K}`)).toHaveLength(4);
  });

  it('follows the prefix before the purpose', () => {
    expect(listScriptTypes(`[73c5da0a/44h/0h/0h]${BIP84_ZPUB}`)).toEqual(['p2wpkh']);
  });

  it('follows the descriptor before the prefix', () => {
    expect(importFirstAddresses(`pkh(${BIP84_ZPUB})`)).toEqual([LEGACY_ADDRESS]);
  });

  it.each([
    ['ypub', 'p2sh-p2wpkh', 'mainnet'],
    ['upub', 'p2sh-p2wpkh', 'testnet'],
    ['vpub', 'p2wpkh', 'testnet'],
  ])('follows the prefix %s', (prefix, scriptType, network) => {
    expect(getOnlyCandidate(replaceKeyPrefix(K, prefix)).descriptor).toMatchObject({
      scriptType,
      network,
    });
  });

  it.each([K, replaceKeyPrefix(K, 'tpub')])('is left to the user for the bare key %#', key => {
    expect(listScriptTypes(key)).toEqual(['p2wpkh', 'p2tr', 'p2sh-p2wpkh', 'p2pkh']);
    expect(parseWalletExport(key).choice).toBe('script_type');
  });

  it('follows the zpub when the text also has the same key as an xpub', () => {
    expect(importFirstAddresses(`xpub: ${K}\nzpub: ${BIP84_ZPUB}`)).toEqual([SEGWIT_ADDRESS]);
  });

  it('is selected by the option for a bare xpub', () => {
    expect(listScriptTypes(K, { scriptType: 'p2tr' })).toEqual(['p2tr']);
  });

  it('filters a multi-wallet export by the option', () => {
    const result = parseWalletExport(SAMPLE_EXPORTS.bitcoinCore.text, { scriptType: 'p2tr' });

    expect(result).toMatchObject({
      choice: 'none',
      candidates: [{ descriptor: { scriptType: 'p2tr' } }],
    });
  });

  it.each([BIP84_ZPUB, `wpkh(${K})`])('refuses an option that contradicts export %#', text => {
    expect(getImportErrorCode(text, { scriptType: 'p2pkh' })).toBe('script_type_mismatch');
  });
});

describe('candidates', () => {
  it('keep a bare key as it was written', () => {
    expect(getOnlyCandidate(` ${BIP84_ZPUB}\n`)).toMatchObject({
      kind: 'xpub',
      keyText: BIP84_ZPUB,
    });
  });

  it('have a descriptor as key text when the export has more than a key', () => {
    const { kind, keyText, descriptor } = getOnlyCandidate(SAMPLE_EXPORTS.ledgerLive.text);

    expect(kind).toBe('descriptor');
    expect(parseDescriptor(keyText)).toEqual(descriptor);
  });

  it('warn about a master key', () => {
    expect(getOnlyCandidate(MASTER_XPUB, { scriptType: 'p2pkh' }).warnings).toEqual(['master_key']);
  });

  it('warn about a path with no change chain', () => {
    expect(getOnlyCandidate(`wpkh(${K}/5/*)`).warnings).toEqual(['no_change_chain']);
  });

  it('offer both readings of a bare /*, the literal one first and in key order', () => {
    const text = `wsh(multi(2,${C}/*,${A}/*,${B}/*))`;

    expect(parseWalletExport(text)).toMatchObject({
      choice: 'path_reading',
      candidates: [{ warnings: ['no_change_chain'] }, { warnings: [] }],
    });
    expect(importFirstAddresses(text)).toEqual([
      computeReferenceFirstAddress(text, []),
      computeReferenceFirstAddress(text, [0]),
    ]);
  });

  it('are a choice of wallet for several accounts', () => {
    expect(parseWalletExport(SAMPLE_EXPORTS.coldcardJson.text).choice).toBe('wallet');
  });

  it('shorten a name to 40 code points', () => {
    const text = JSON.stringify({ label: '🙂'.repeat(50), descriptor: segwit.descriptor });

    expect(getOnlyCandidate(text).name).toBe('🙂'.repeat(40));
  });
});

describe('Bitcoin Core', () => {
  it.each([
    [20, null],
    [57, 57],
    [5000, 200],
  ])('proposes for next_index %d the gap limit %s', (nextIndex, expected) => {
    const text = buildCoreListing([
      { desc: `wpkh(${K}/0/*)`, internal: false, next_index: 1 },
      { desc: `wpkh(${K}/1/*)`, internal: true, next_index: nextIndex },
    ]);

    expect(getOnlyCandidate(text).proposedGapLimit).toBe(expected);
  });

  it('pairs other chains by their keys and the internal flag', () => {
    const text = buildCoreListing([
      { desc: `wpkh(${K}/3/*)`, internal: true },
      { desc: `wpkh(${K}/7/*)`, internal: false },
    ]);

    expect(getOnlyCandidate(text).descriptor).toEqual(parseDescriptor(`wpkh(${K}/<7;3>/*)`));
  });

  it('reads a bare /* literally', () => {
    const text = buildCoreListing([{ desc: `wsh(multi(2,${A}/*,${B}/*))` }]);

    expect(getOnlyCandidate(text).warnings).toEqual(['no_change_chain']);
  });

  it('leaves out imported addresses', () => {
    const text = buildCoreListing([
      { desc: `addr(${LEGACY_ADDRESS})` },
      { desc: `wpkh(${K}/0/*)` },
    ]);

    expect(importFirstAddresses(text)).toEqual([SEGWIT_ADDRESS]);
  });

  it.each([
    ['an address', `addr(${LEGACY_ADDRESS})`],
    ['a single key', `wpkh(${A}/0/5)`],
    ['a combo() script', `combo(${A}/0/*)`],
  ])('warns when it leaves out %s', (_entryName, desc) => {
    const text = buildCoreListing([{ desc }, { desc: `wpkh(${K}/0/*)` }]);

    expect(getOnlyCandidate(text).warnings).toEqual(['entries_skipped']);
  });

  it('does not offer a signing key in the place of a miniscript wallet', () => {
    const text = buildCoreListing([
      { desc: `wpkh(${K}/0/*)` },
      { desc: `wsh(and_v(v:pk(${A}/0/*),older(9)))` },
    ]);

    expect(getImportErrorCode(text)).toBe('miniscript_unsupported');
  });
});

describe('Coldcard JSON', () => {
  const { text } = SAMPLE_EXPORTS.coldcardJson;

  it('takes the master fingerprint for the origin', () => {
    expect(parseWalletExport(text).candidates[0].descriptor.keys[0].origin.fingerprint).toBe(
      '5e1f00d5',
    );
  });

  it('is refused when a first address does not match', () => {
    const alteredText = text.replace(segwit.getAddress('receive', 0), SEGWIT_ADDRESS);

    expect(getImportErrorCode(alteredText)).toBe('first_address_mismatch');
  });

  it.each([
    ['end', text.slice(0, text.indexOf('"bip84"'))],
    ['beginning', text.slice(text.indexOf('"bip49"'))],
  ])('is refused without its %s', (_, partialText) => {
    expect(getImportErrorCode(partialText)).toBe('export_incomplete');
  });
});

describe('multisig setup text', () => {
  const { text } = SAMPLE_EXPORTS.coldcardMultisig;
  const withoutFormat = text.replace('Format: P2WSH', '');

  it.each([
    ['P2SH', 'sh(sortedmulti(2,KEYS))'],
    ['p2sh-p2wsh', 'sh(wsh(sortedmulti(2,KEYS)))'],
    ['P2WSH-P2SH', 'sh(wsh(sortedmulti(2,KEYS)))'],
  ])('reads the format %s', (format, template) => {
    expect(importFirstAddresses(text.replace('P2WSH', format))).toEqual([
      computeReferenceFirstAddress(template.replace('KEYS', [A, B, C].join())),
    ]);
  });

  it("keeps the key order with Jade's Sorted: False", () => {
    const header = 'Policy: 2 of 3\nFormat: P2WSH\nSorted: False';
    const orders = [
      [A, B, C],
      [C, B, A],
    ];

    expect(orders.flatMap(keys => importFirstAddresses([header, ...keys].join('\n')))).toEqual(
      orders.map(keys => computeReferenceFirstAddress(`wsh(multi(2,${keys.join()}))`)),
    );
  });

  it('keeps a path after the keys', () => {
    expect(importFirstAddresses(text.replace(/xpub\w+/g, '$&/7/0/*'))).toEqual([
      computeReferenceFirstAddress(`wsh(sortedmulti(2,${A},${B},${C}))`, [7, 0]),
    ]);
  });

  it('means P2SH without a format', () => {
    expect(getOnlyCandidate(withoutFormat).descriptor).toMatchObject({ wrapper: 'sh' });
  });

  it('offers P2WSH too when Zpub keys have no format', () => {
    const { candidates } = parseWalletExport(
      withoutFormat.replace(/xpub\w+/g, key => replaceKeyPrefix(key, 'Zpub')),
    );

    expect(candidates).toMatchObject([
      { descriptor: { wrapper: 'wsh' } },
      { descriptor: { wrapper: 'sh' } },
    ]);
  });

  it("applies BlueWallet's derivation comment to the next key alone", () => {
    const { keys } = getOnlyCandidate(
      text.replace(/^\w+: xpub/m, "# derivation: m/45'\n$&"),
    ).descriptor;

    expect(keys.map(key => key.origin.path.length)).toEqual([1, 4, 4]);
  });

  it.each([
    ['a missing key', text.slice(0, text.lastIndexOf('\n')), 'key_count_mismatch'],
    ['a damaged format line', text.replace('Format', 'Formt'), 'export_incomplete'],
    ['two formats', `${text}\nFormat: P2SH`, 'export_incomplete'],
    ['an unknown sort order', `${text}\nSorted: Maybe`, 'export_incomplete'],
    ['an unknown format', text.replace('P2WSH', 'P2XYZ'), 'export_incomplete'],
    ['a taproot format', text.replace('P2WSH', 'P2TR'), 'script_tree_unsupported'],
    ['no policy', text.replace('Policy: 2 of 3', ''), 'multisig_policy_missing'],
    ['a policy of 4 of 3', text.replace('2 of 3', '4 of 3'), 'threshold_invalid'],
  ])('is refused with %s', (_, alteredText, expectedCode) => {
    expect(getImportErrorCode(alteredText)).toBe(expectedCode);
  });
});

describe("BTCPay's multisig scheme", () => {
  it.each([
    ['-[p2sh]', 'sh(wsh(sortedmulti(2,KEYS)))'],
    ['-[legacy]-[keeporder]', 'sh(multi(2,KEYS))'],
  ])('reads the options %s', (options, template) => {
    expect(importFirstAddresses(`2-of-${C}-${A}-${B}${options}`)).toEqual([
      computeReferenceFirstAddress(template.replace('KEYS', [C, A, B].join())),
    ]);
  });

  it('is refused with an unknown option', () => {
    expect(getImportErrorCode(`2-of-${A}-${B}-[p2s`)).toBe('export_incomplete');
  });
});

describe('an export inside another JSON object', () => {
  it.each(['ledgerLive', 'wasabi', 'caravan'])('reads the %s sample', name => {
    const { text } = SAMPLE_EXPORTS[name];

    expect(parseWalletExport(`{"result":${text},"error":null}`)).toEqual(parseWalletExport(text));
  });
});

describe('BSMS', () => {
  function buildRecord(suffix, restrictions, addressSuffix) {
    const address = computeReferenceFirstAddress(formatWithSuffix(multisig, addressSuffix), []);
    return ['BSMS 1.0', formatWithSuffix(multisig, suffix), restrictions, address].join('\n');
  }

  it('reads /* literally when the address says so', () => {
    expect(getOnlyCandidate(buildRecord('/*', 'No path restrictions', '/*')).warnings).toEqual([
      'no_change_chain',
    ]);
  });

  it('reads a record with a blank restrictions line', () => {
    expect(importFirstAddresses(buildRecord('/**', '', '/0/*'))).toEqual([
      multisig.getAddress('receive', 0),
    ]);
  });

  it('applies other path restrictions', () => {
    expect(getOnlyCandidate(buildRecord('/**', '/2/*,/3/*', '/2/*')).keyText).toBe(
      formatWithSuffix(multisig, '/<2;3>/*'),
    );
  });

  it.each([
    ['another address', buildRecord('/**', '/0/*,/1/*', '/1/*'), 'first_address_mismatch'],
    ['three paths', buildRecord('/**', '/0/*,/1/*,/2/*', '/0/*'), 'multipath_unsupported'],
    ['no address', SAMPLE_EXPORTS.bsms.text.replace(/\w+$/, ''), 'export_incomplete'],
  ])('is refused with %s', (_, text, expectedCode) => {
    expect(getImportErrorCode(text)).toBe(expectedCode);
  });
});

describe('Electrum', () => {
  function buildWallet(keystore) {
    return JSON.stringify({ wallet_type: 'standard', keystore });
  }

  it('reads an xpub as legacy', () => {
    expect(importFirstAddresses(buildWallet({ xpub: K, derivation: 'm' }))).toEqual([
      LEGACY_ADDRESS,
    ]);
  });

  it("offers both types for an xpub with an 84' path", () => {
    expect(listScriptTypes(buildWallet({ xpub: K, derivation: "m/84'/0'/0'" }))).toEqual([
      'p2wpkh',
      'p2pkh',
    ]);
  });

  it("reads Coldcard's integer fingerprint and ignores its master key", () => {
    const keystore = {
      xpub: BIP84_ZPUB,
      derivation: "m/84'/0'/0'",
      ckcc_xfp: 0x0adac573,
      ckcc_xpub: MASTER_XPUB,
    };

    expect(getOnlyCandidate(buildWallet(keystore)).keyText).toContain(`[73c5da0a/84h/0h/0h]${K}`);
  });

  it('ignores the patches after the wallet', () => {
    const patch = JSON.stringify({ op: 'add', path: '/labels/a', value: A });

    expect(importFirstAddresses(`${buildWallet({ xpub: BIP84_ZPUB })},\n${patch}`)).toEqual([
      SEGWIT_ADDRESS,
    ]);
  });

  it.each(['x#/', 'x#'])('reads a multisig with keystores named %s', pattern => {
    const keystores = [A, B, C].map((key, index) => [
      pattern.replace('#', `${index + 1}`),
      { xpub: replaceKeyPrefix(key, 'Zpub') },
    ]);
    const text = JSON.stringify({ wallet_type: '2of3', ...Object.fromEntries(keystores) });

    expect(importFirstAddresses(text)).toEqual([multisig.getAddress('receive', 0)]);
  });
});

describe('Wasabi', () => {
  it('offers the taproot account too', () => {
    const text = JSON.stringify({ ExtPubKey: K, TaprootExtPubKey: taproot.bareKey });

    expect(importFirstAddresses(text)).toEqual([SEGWIT_ADDRESS, taproot.getAddress('receive', 0)]);
  });

  it('reads the xpub of a testnet wallet as a testnet key', () => {
    const text = JSON.stringify({ ExtPubKey: K, BlockchainState: { Network: 'TestNet' } });

    expect(getOnlyCandidate(text).descriptor.network).toBe('testnet');
  });

  it("follows the path of Passport's variant inside a one-frame UR", () => {
    const json = JSON.stringify({
      ExtPubKey: K,
      MasterFingerprint: '73C5DA0A',
      AccountKeyPath: "49'/0'/0'",
    });
    const [frame] = encodeUrFrames(json, { fragmentLength: 1000 });

    expect(importFirstAddresses(frame)).toEqual([NESTED_ADDRESS]);
  });
});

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

describe('the entries_skipped warning', () => {
  it('is raised for an address in a list of descriptors', () => {
    const text = `wpkh(${K}/0/*)\naddr(${LEGACY_ADDRESS})`;

    expect(getOnlyCandidate(text).warnings).toEqual(['entries_skipped']);
  });

  it('is not raised for a cosigner key in a list of descriptors', () => {
    expect(getOnlyCandidate(`wpkh(${K}/0/*)\nwsh(cosigner(${A}))`).warnings).toEqual([]);
  });

  it.each(SAMPLES)('is not raised for the sample %s', (_sampleName, { text }) => {
    const warnings = parseWalletExport(text).candidates.flatMap(candidate => candidate.warnings);

    expect(warnings).not.toContain('entries_skipped');
  });
});
