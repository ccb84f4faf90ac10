import { HDKey } from '@scure/bip32';

/** A BIP-39 test vector. */
export const TEST_VECTOR_PHRASE =
  'legal winner thank year wave sausage worth useful legal winner thank yellow';
/** The master private key of BIP-32's first test vector. */
export const TEST_VECTOR_XPRV =
  'xprv9s21ZrQH143K3QTDL4LXw2F7HEK3wJUD2nW2nRk4stbPy6cq3jPPqjiChkVvvNKmPGJxWUtg6LnF5kejMRNNU3TGtRBeJgk33yuGBxrMPHi';
/** Its public key, whose depth is 0. */
export const TEST_VECTOR_MASTER_XPUB = HDKey.fromExtendedKey(TEST_VECTOR_XPRV).publicExtendedKey;
