import { BIP84_XPUB as K } from '../../../../../../dev/fakes/sampleKeys';
import { parseDescriptor } from '../../../../../../src/core/domain/descriptor/parseDescriptor';
import { getImportErrorCode, importFirstAddresses } from '../../../../../support/importOutcomes';
import { A, B, getOnlyCandidate, LEGACY_ADDRESS, SEGWIT_ADDRESS } from '../exportFixtures';

function buildCoreListing(entries) {
  return JSON.stringify({ descriptors: entries.map(entry => ({ timestamp: 0, ...entry })) });
}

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
