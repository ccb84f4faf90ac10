import { SAMPLE_EXPORTS } from '../../../../../../dev/fakes/sampleExports';
import { parseWalletExport } from '../../../../../../src/core/domain/import/parseWalletExport';
import { getImportErrorCode } from '../../../../../support/importOutcomes';
import { segwit, SEGWIT_ADDRESS } from '../exportFixtures';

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
