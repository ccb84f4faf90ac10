import { sha256 } from '@noble/hashes/sha2.js';
import { createBase58check } from '@scure/base';
import { HDKey } from '@scure/bip32';
import { taprootTweakPubkey } from '@scure/btc-signer/utils.js';
import { address, networks, payments, script } from 'bitcoinjs-lib';

// Derivation by HDKey and bitcoinjs-lib, with none of the app's code.

const base58check = createBase58check(sha256);
const TESTNET_VERSIONS = { public: 0x043587cf, private: 0x04358394 };

export function deriveReferenceKey(extendedKey: string, path: readonly number[]): Uint8Array {
  const versions = extendedKey.startsWith('tpub') ? TESTNET_VERSIONS : undefined;
  return path.reduce(
    (node, childNumber) => node.deriveChild(childNumber),
    HDKey.fromExtendedKey(extendedKey, versions),
  ).publicKey;
}

/** `template` is a descriptor's functions, such as "sh(wpkh)" or "wsh(sortedmulti)". */
export function computeReferenceAddress({ template, pubkeys, threshold = 1, isTestnet = false }) {
  const network = isTestnet ? networks.testnet : networks.bitcoin;
  const [pubkey] = pubkeys;
  const [innermost, ...wrappers] = template.match(/\w+/g).reverse();
  if (innermost === 'tr') {
    const [outputKey] = taprootTweakPubkey(pubkey.subarray(1), new Uint8Array());
    return address.toBech32(outputKey, 1, network.bech32);
  }
  const buildMultisig = keys => ({
    network,
    // payments.p2ms takes at most 16 keys.
    output: script.compile([
      script.number.encode(threshold),
      ...keys,
      script.number.encode(keys.length),
      script.OPS.OP_CHECKMULTISIG,
    ]),
  });
  const buildPayment = {
    pkh: () => payments.p2pkh({ pubkey, network }),
    wpkh: () => payments.p2wpkh({ pubkey, network }),
    multi: () => buildMultisig(pubkeys),
    sortedmulti: () => buildMultisig([...pubkeys].sort(Buffer.compare)),
  }[innermost];
  return wrappers.reduce(
    (redeem, wrapper) => payments[`p2${wrapper}`]({ redeem, network }),
    buildPayment(),
  ).address;
}

/** Derives address 0 of the first path from descriptor text that has xpubs or tpubs. */
export function computeReferenceFirstAddress(descriptor: string, defaultPath = [0]): string {
  const keys = Array.from(descriptor.matchAll(/([xt]pub\w+)([/\d<;>]*)/g));
  return computeReferenceAddress({
    template: descriptor.match(/^(?:[a-z]+\()+/)[0],
    threshold: Number(descriptor.match(/multi\((\d+)/)?.[1] ?? 1),
    isTestnet: descriptor.includes('tpub'),
    pubkeys: keys.map(([, key, suffix]) => {
      const steps = suffix.replace(/;\d+/, '').match(/\d+/g)?.map(Number) ?? defaultPath;
      return deriveReferenceKey(key, [...steps, 0]);
    }),
  });
}

export function replaceKeyVersion(extendedKey: string, version: number): string {
  const bytes = Buffer.from(base58check.decode(extendedKey));
  bytes.writeUInt32BE(version);
  return base58check.encode(bytes);
}

/** Returns the extended public keys in `text`, each with the xpub or tpub prefix. */
export function listKeysAsXpubs(text: string): string[] {
  return text
    .match(/[a-z]pub\w{107}/gi)
    .map(key => replaceKeyVersion(key, /^[tuv]/i.test(key) ? TESTNET_VERSIONS.public : 0x0488b21e));
}
