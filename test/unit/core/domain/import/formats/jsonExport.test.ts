import { SAMPLE_EXPORTS } from '../../../../../../dev/fakes/sampleExports';
import { parseWalletExport } from '../../../../../../src/core/domain/import/parseWalletExport';

describe('an export inside another JSON object', () => {
  it.each(['ledgerLive', 'wasabi', 'caravan'])('reads the %s sample', name => {
    const { text } = SAMPLE_EXPORTS[name];

    expect(parseWalletExport(`{"result":${text},"error":null}`)).toEqual(parseWalletExport(text));
  });
});
