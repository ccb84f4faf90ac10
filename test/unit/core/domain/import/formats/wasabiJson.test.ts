import { encodeUrFrames } from '../../../../../../dev/fakes/qrFrames';
import { BIP84_XPUB as K } from '../../../../../../dev/fakes/sampleKeys';
import { importFirstAddresses } from '../../../../../support/importOutcomes';
import { getOnlyCandidate, NESTED_ADDRESS, SEGWIT_ADDRESS, taproot } from '../exportFixtures';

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
