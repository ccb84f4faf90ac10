import { BIP84_XPUB as K, BIP84_ZPUB } from '../../../../../../dev/fakes/sampleKeys';
import { importFirstAddresses } from '../../../../../support/importOutcomes';
import {
  A,
  B,
  C,
  getOnlyCandidate,
  LEGACY_ADDRESS,
  listScriptTypes,
  MASTER_XPUB,
  multisig,
  replaceKeyPrefix,
  SEGWIT_ADDRESS,
} from '../exportFixtures';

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
