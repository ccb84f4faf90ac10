import { EXPORTED_WALLETS, listAccountKeys } from '../../../../../dev/fakes/sampleExports';
import { BIP84_XPUB as K, BIP84_ZPUB } from '../../../../../dev/fakes/sampleKeys';
import {
  formatDerivationPath,
  formatDescriptor,
} from '../../../../../src/core/domain/descriptor/formatDescriptor';
import { parseDescriptor } from '../../../../../src/core/domain/descriptor/parseDescriptor';
import { withScriptType } from '../../../../../src/core/domain/descriptor/scriptType';
import { loadWallets } from '../../../../fixtures/regtest';
import { getErrorCode } from '../../../../support/importOutcomes';
import { replaceKeyVersion } from '../../../../support/referenceDerivation';

const [A, B] = listAccountKeys(EXPORTED_WALLETS.multisig).map(key => key.xpub);
const TPUB = replaceKeyVersion(B, 0x043587cf);
const LITECOIN_KEY = replaceKeyVersion(K, 0x019da462);
const HEX_KEY = '0279be667ef9dcbbac55a06295ce870b07029bfcdb2dce28d959f2815b16f81798';

function repeatKey(count) {
  return new Array(count).fill(`${K}/0/*`).join();
}

describe('parseDescriptor', () => {
  it.each([
    ['', [0], [1]],
    ['/0/*', [0], [1]],
    ['/1/*', [0], [1]],
    ['/**', [0], [1]],
    ['/<0;1>/*', [0], [1]],
    ['/2/0/*', [2, 0], [2, 1]],
    ['/0/<0;1>/*', [0, 0], [0, 1]],
    ['/<5;3>/2/*', [5, 2], [3, 2]],
    ['/2/*', [2], null],
    ['/*', [], null],
  ])('reads the suffix "%s" as %j and %j', (suffix, receivePath, changePath) => {
    expect(parseDescriptor(`wpkh(${K}${suffix})`).keys[0]).toMatchObject({
      receivePath,
      changePath,
    });
  });

  it('reads a multisig literally when its keys end on different chains', () => {
    expect(parseDescriptor(`wsh(multi(1,${A}/0/*,${B}/1/*))`).keys).toMatchObject([
      { receivePath: [0], changePath: null },
      { receivePath: [1], changePath: null },
    ]);
  });

  it('uses a key without a multipath step on both chains', () => {
    expect(parseDescriptor(`wsh(multi(1,${A}/<0;1>/*,${B}/0/*))`).keys[1]).toMatchObject({
      receivePath: [0],
      changePath: [0],
    });
  });

  it('stores a SLIP-132 key as an xpub and the fingerprint in lower case', () => {
    expect(parseDescriptor(`wpkh([73C5DA0A/84'/0h/7]${BIP84_ZPUB})`).keys[0]).toMatchObject({
      extendedPublicKey: K,
      origin: { fingerprint: '73c5da0a', path: [2 ** 31 + 84, 2 ** 31, 7] },
    });
  });

  it.each([
    ['a wrong checksum', `wpkh(${K})#qqqqqqqq`, 'checksum_mismatch'],
    ['an empty checksum', `wpkh(${K})#`, 'checksum_mismatch'],
    ['a missing parenthesis', `sh(wpkh(${K})`, 'descriptor_invalid'],
    ['text after the end', `wpkh(${K})x`, 'descriptor_invalid'],
    ['two keys in wpkh', `wpkh(${A},${B})`, 'descriptor_invalid'],
    ['wpkh inside wsh', `wsh(wpkh(${K}))`, 'descriptor_invalid'],
    ['a mistyped key', `wpkh(${K.slice(0, -1)}x)`, 'key_invalid'],
    ['a Litecoin key', `wpkh(${LITECOIN_KEY})`, 'coin_unsupported'],
    ['a short fingerprint', `wpkh([73c5da0/84h]${K})`, 'key_path_invalid'],
    ['the mark H', `wpkh([73c5da0a/84H]${K})`, 'key_path_invalid'],
    ['an index of 2^31', `wpkh(${K}/2147483648/*)`, 'key_path_invalid'],
    ['equal multipath indexes', `wpkh(${K}/<0;0>/*)`, 'key_path_invalid'],
    ['two multipath steps', `wpkh(${K}/<0;1>/<2;3>/*)`, 'key_path_invalid'],
    ['three paths', `wpkh(${K}/<0;1;2>/*)`, 'multipath_unsupported'],
    ['a hardened step', `wpkh(${K}/0h/*)`, 'hardened_step_unsupported'],
    ['a hardened wildcard', `wpkh(${K}/0/*')`, 'hardened_step_unsupported'],
    ['no wildcard', `wpkh(${K}/0/0)`, 'single_key_unsupported'],
    ['a hexadecimal key', `wpkh(${HEX_KEY})`, 'single_key_unsupported'],
    ['one fixed key among ranged ones', `wsh(multi(1,${A}/0/*,${B}))`, 'single_key_unsupported'],
    ['a threshold of 0', `wsh(multi(0,${A},${B}))`, 'threshold_invalid'],
    ['a threshold above the key count', `wsh(multi(3,${A},${B}))`, 'threshold_invalid'],
    ['21 keys in wsh', `wsh(multi(2,${repeatKey(21)}))`, 'too_many_keys'],
    ['16 keys in sh', `sh(multi(2,${repeatKey(16)}))`, 'too_many_keys'],
    ['mainnet and testnet keys', `wsh(multi(2,${A},${TPUB}))`, 'mixed_networks'],
    ["Coldcard's template", `wsh(sortedmulti(M,${A}/0/*,...))`, 'cosigner_only'],
    ['a key directly in wsh', `wsh(${A})`, 'cosigner_only'],
    ['miniscript', `wsh(and_v(v:pk(${A}),older(144)))`, 'miniscript_unsupported'],
    ['a script tree', `tr(${A},{pk(${B}),pk(${K})})`, 'script_tree_unsupported'],
    ['musig', `tr(musig(${A},${B})/0/*)`, 'musig_unsupported'],
    ['a bare multisig', `multi(1,${A},${B})`, 'script_unsupported'],
    ['combo', `combo(${K}/0/*)`, 'script_unsupported'],
    ['100 nested calls', `${'sh('.repeat(100)}${K}${')'.repeat(100)}`, 'import_too_nested'],
  ])('refuses %s', (_, text, expectedCode) => {
    expect(getErrorCode(() => parseDescriptor(text))).toBe(expectedCode);
  });

  it('accepts 15 keys in sh', () => {
    expect(parseDescriptor(`sh(multi(2,${repeatKey(15)}))`).keys).toHaveLength(15);
  });
});

describe('formatDescriptor', () => {
  it.each(loadWallets())('writes the $name wallet as Bitcoin Core does', ({ descriptors }) => {
    expect(formatDescriptor(parseDescriptor(descriptors.change))).toBe(descriptors.multipath);
  });

  it.each([
    `pkh([73c5da0a]${K}/*)`,
    `tr(${K}/9/*)`,
    `sh(wpkh(${K}/<1;0>/4/*))`,
    `sh(wsh(multi(1,${A}/<0;1>/*,${B}/0/*)))`,
    `sh(sortedmulti(2,${A}/0/*,${B}/1/*))`,
  ])('is read back exactly for descriptor %#', text => {
    const descriptor = parseDescriptor(text);

    expect(parseDescriptor(formatDescriptor(descriptor))).toEqual(descriptor);
  });
});

describe('formatDerivationPath', () => {
  it('marks hardened steps with an apostrophe', () => {
    expect(formatDerivationPath([2 ** 31 + 84, 2 ** 31, 5])).toBe("m/84'/0'/5");
  });
});

describe('withScriptType', () => {
  it('keeps the key and its paths', () => {
    expect(withScriptType(parseDescriptor(`pkh(${K}/2/*)`), 'p2tr')).toEqual(
      parseDescriptor(`tr(${K}/2/*)`),
    );
  });

  it('refuses a multisig', () => {
    const descriptor = parseDescriptor(`wsh(multi(1,${A},${B}))`);

    expect(getErrorCode(() => withScriptType(descriptor, 'p2tr'))).toBe('script_type_fixed');
  });
});
