import { SAMPLE_EXPORTS } from '../../../../../../dev/fakes/sampleExports';
import { parseWalletExport } from '../../../../../../src/core/domain/import/parseWalletExport';
import { getImportErrorCode, importFirstAddresses } from '../../../../../support/importOutcomes';
import { computeReferenceFirstAddress } from '../../../../../support/referenceDerivation';
import { A, B, C, getOnlyCandidate, replaceKeyPrefix } from '../exportFixtures';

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
