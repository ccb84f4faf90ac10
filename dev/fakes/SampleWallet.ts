import type { HDKey } from '@scure/bip32';
import { address as addressCodec, networks, payments } from 'bitcoinjs-lib';
import { computeScriptHash } from './chain/hashes';
import { computeTaprootOutputKey, createChildKeyDeriver } from './chain/publicKeys';
import { decodeAddress } from './chain/scripts';
import { createSampleFingerprint, createSampleKey, type KeyPrefix } from './sampleKeys';

type AddressChain = 'receive' | 'change';
type SampleScriptType = 'p2pkh' | 'p2sh-p2wpkh' | 'p2wpkh' | 'p2tr' | 'multi';
type SampleNetwork = 'mainnet' | 'testnet';

const PURPOSES = { p2pkh: 44, 'p2sh-p2wpkh': 49, p2wpkh: 84, p2tr: 86, multi: 48 };
const STANDARD_PREFIXES = { mainnet: 'xpub', testnet: 'tpub' } as const;
const SLIP132_PREFIXES: Partial<Record<SampleScriptType, Record<SampleNetwork, KeyPrefix>>> = {
  'p2sh-p2wpkh': { mainnet: 'ypub', testnet: 'upub' },
  p2wpkh: { mainnet: 'zpub', testnet: 'vpub' },
};

export interface SampleWalletOptions {
  /** Defaults to "p2wpkh". "multi" is `wsh(sortedmulti())`. */
  readonly scriptType?: SampleScriptType;
  /** Defaults to "mainnet". */
  readonly network?: SampleNetwork;
  /** Used for "multi" only. Defaults to 2 of 3. */
  readonly multisig?: { readonly threshold: number; readonly keyCount: number };
}

/** A wallet whose keys depend only on `label` and `options`, and have no known private key. */
export class SampleWallet {
  readonly scriptType: SampleScriptType;
  readonly network: SampleNetwork;
  /** With key origins and `<0;1>`, without a checksum. */
  readonly descriptor: string;
  /** The first key with the SLIP-132 prefix of `scriptType`, or else as an xpub or tpub. */
  readonly extendedKey: string;
  /** The first key as an xpub or tpub, which does not state a script type. */
  readonly bareKey: string;
  private readonly threshold: number;
  private readonly keyDerivers: Record<AddressChain, ((index: number) => Uint8Array)[]>;
  private readonly addressesByPath = new Map<string, string>();

  constructor(
    readonly label: string,
    options: SampleWalletOptions = {},
  ) {
    const { scriptType = 'p2wpkh', network = 'mainnet' } = options;
    const { threshold, keyCount } = options.multisig ?? { threshold: 2, keyCount: 3 };
    const accountPath = [PURPOSES[scriptType], network === 'mainnet' ? 0 : 1, 0];
    const path = scriptType === 'multi' ? [...accountPath, 2] : accountPath;
    const standardPrefix = STANDARD_PREFIXES[network];
    const createKey = (keyIndex: number, prefix: KeyPrefix = standardPrefix): HDKey =>
      createSampleKey(`${label} ${keyIndex}`, path, prefix);
    const keys = Array.from({ length: scriptType === 'multi' ? keyCount : 1 }, (_, keyIndex) =>
      createKey(keyIndex),
    );
    const keyExpressions = keys.map((key, keyIndex) => {
      const origin = [createSampleFingerprint(`${label} ${keyIndex}`), ...path.map(n => `${n}h`)];
      return `[${origin.join('/')}]${key.publicExtendedKey}/<0;1>/*`;
    });

    this.scriptType = scriptType;
    this.network = network;
    this.threshold = threshold;
    this.descriptor = this.formatDescriptor(keyExpressions.join(','));
    this.extendedKey = createKey(0, SLIP132_PREFIXES[scriptType]?.[network]).publicExtendedKey;
    this.bareKey = createKey(0).publicExtendedKey;
    this.keyDerivers = {
      receive: keys.map(key => createChildKeyDeriver(key.deriveChild(0))),
      change: keys.map(key => createChildKeyDeriver(key.deriveChild(1))),
    };
  }

  /** Every address that `getAddress` has returned, which includes all that a test can have paid. */
  get derivedAddresses(): string[] {
    return [...this.addressesByPath.values()];
  }

  getAddress(chain: AddressChain, index: number): string {
    const path = `${chain}/${index}`;
    const address =
      this.addressesByPath.get(path) ??
      this.encodeAddress(this.keyDerivers[chain].map(deriveKey => deriveKey(index)));
    if (address === undefined) {
      throw new Error(`wallet ${this.label} has no address at ${path}`);
    }
    this.addressesByPath.set(path, address);
    return address;
  }

  getScriptHash(chain: AddressChain, index: number): string {
    return computeScriptHash(decodeAddress(this.getAddress(chain, index)));
  }

  private formatDescriptor(keys: string): string {
    return {
      p2pkh: `pkh(${keys})`,
      'p2sh-p2wpkh': `sh(wpkh(${keys}))`,
      p2wpkh: `wpkh(${keys})`,
      p2tr: `tr(${keys})`,
      multi: `wsh(sortedmulti(${this.threshold},${keys}))`,
    }[this.scriptType];
  }

  private encodeAddress(pubkeys: Uint8Array[]): string | undefined {
    const network = this.network === 'mainnet' ? networks.bitcoin : networks.testnet;
    const [pubkey] = pubkeys;
    switch (this.scriptType) {
      case 'p2pkh':
        return payments.p2pkh({ pubkey, network }).address;
      case 'p2sh-p2wpkh':
        return payments.p2sh({ redeem: payments.p2wpkh({ pubkey, network }) }).address;
      case 'p2wpkh':
        return payments.p2wpkh({ pubkey, network }).address;
      case 'p2tr':
        return pubkey && addressCodec.toBech32(computeTaprootOutputKey(pubkey), 1, network.bech32);
      case 'multi': {
        const sortedKeys = [...pubkeys].sort(Buffer.compare);
        const redeem = payments.p2ms({ m: this.threshold, pubkeys: sortedKeys, network });
        return payments.p2wsh({ redeem }).address;
      }
    }
  }
}
