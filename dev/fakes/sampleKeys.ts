import { secp256k1 } from '@noble/curves/secp256k1.js';
import { HDKey } from '@scure/bip32';
import { computeSha256 } from './chain/hashes';

/** The account key of the BIP-84 test vector, and its first receive addresses. */
export const BIP84_ZPUB =
  'zpub6rFR7y4Q2AijBEqTUquhVz398htDFrtymD9xYYfG1m4wAcvPhXNfE3EfH1r1ADqtfSdVCToUG868RvUUkgDKf31mGDtKsAYz2oz2AGutZYs';
export const BIP84_XPUB =
  'xpub6CatWdiZiodmUeTDp8LT5or8nmbKNcuyvz7WyksVFkKB4RHwCD3XyuvPEbvqAQY3rAPshWcMLoP2fMFMKHPJ4ZeZXYVUhLv1VMrjPC7PW6V';
export const BIP84_RECEIVE_ADDRESSES = [
  'bc1qcr8te4kr609gcawutmrza0j4xv80jy8z306fyu',
  'bc1qnjg0jd8228aq7egyzacy8cys3knf9xvrerkf9g',
  'bc1qp59yckz4ae5c4efgw2s5wfyvrz0ala7rgvuz8z',
] as const;

/** The version bytes of BIP-32 and SLIP-132, by prefix. */
const PUBLIC_KEY_VERSIONS = {
  xpub: 0x0488b21e,
  ypub: 0x049d7cb2,
  zpub: 0x04b24746,
  tpub: 0x043587cf,
  upub: 0x044a5262,
  vpub: 0x045f1cf6,
};
const HARDENED_OFFSET = 0x80000000;

export type KeyPrefix = keyof typeof PUBLIC_KEY_VERSIONS;

/**
 * Returns an extended public key that depends only on `seed` and `hardenedPath`. Its point comes
 * from a hash, so nobody has the private key.
 */
export function createSampleKey(
  seed: string,
  hardenedPath: readonly number[],
  prefix: KeyPrefix,
): HDKey {
  const keySeed = `${seed}/${hardenedPath.join('/')}`;
  return new HDKey({
    versions: { public: PUBLIC_KEY_VERSIONS[prefix], private: 0 },
    depth: hardenedPath.length,
    index: HARDENED_OFFSET + (hardenedPath.at(-1) ?? 0),
    parentFingerprint: computeSha256(`${keySeed} parent`).readUInt32BE(),
    chainCode: computeSha256(`${keySeed} chain code`),
    publicKey: hashToPublicKey(keySeed),
  });
}

export function createSampleFingerprint(seed: string): string {
  return computeSha256(`${seed} master fingerprint`).toString('hex', 0, 4);
}

function hashToPublicKey(seed: string): Uint8Array {
  for (let attempt = 0; ; attempt += 1) {
    const publicKey = Uint8Array.of(0x02, ...computeSha256(`${seed} point ${attempt}`));
    if (secp256k1.utils.isValidPublicKey(publicKey)) {
      return publicKey;
    }
  }
}
