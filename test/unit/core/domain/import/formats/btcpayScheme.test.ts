import { getImportErrorCode, importFirstAddresses } from '../../../../../support/importOutcomes';
import { computeReferenceFirstAddress } from '../../../../../support/referenceDerivation';
import { A, B, C } from '../exportFixtures';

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
