import { formatWithSuffix, SAMPLE_EXPORTS } from '../../../../../../dev/fakes/sampleExports';
import { getImportErrorCode, importFirstAddresses } from '../../../../../support/importOutcomes';
import { computeReferenceFirstAddress } from '../../../../../support/referenceDerivation';
import { getOnlyCandidate, multisig } from '../exportFixtures';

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
