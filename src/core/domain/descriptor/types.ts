/** "testnet" covers testnet3, testnet4, signet and regtest. */
export type Network = 'mainnet' | 'testnet';

export const SINGLE_KEY_SCRIPT_TYPES = ['p2wpkh', 'p2tr', 'p2sh-p2wpkh', 'p2pkh'] as const;
export type SingleKeyScriptType = (typeof SINGLE_KEY_SCRIPT_TYPES)[number];
export type ScriptType = SingleKeyScriptType | 'multi';
export type MultisigWrapper = 'wsh' | 'sh-wsh' | 'sh';

export type AddressChain = 'receive' | 'change';

export interface KeyOrigin {
  /** 8 lower-case hexadecimal digits. */
  readonly fingerprint: string;
  /** BIP-32 child numbers; a hardened step includes 2^31. */
  readonly path: readonly number[];
}

export interface DescriptorKey {
  readonly origin: KeyOrigin | null;
  /** Always with the xpub or tpub prefix. */
  readonly extendedPublicKey: string;
  /** Unhardened steps from the key to the parent of the address index. */
  readonly receivePath: readonly number[];
  /** Null when the descriptor has no change chain. */
  readonly changePath: readonly number[] | null;
}

export interface SingleKeyDescriptor {
  readonly scriptType: SingleKeyScriptType;
  readonly network: Network;
  readonly keys: readonly [DescriptorKey];
}

export interface MultisigDescriptor {
  readonly scriptType: 'multi';
  readonly network: Network;
  readonly wrapper: MultisigWrapper;
  readonly threshold: number;
  /** True for `sortedmulti`, false for `multi`. */
  readonly isSorted: boolean;
  readonly keys: readonly DescriptorKey[];
}

export type Descriptor = SingleKeyDescriptor | MultisigDescriptor;

export interface DerivedAddress {
  readonly chain: AddressChain;
  readonly index: number;
  readonly address: string;
  /** The scriptPubKey in hexadecimal. */
  readonly script: string;
  /** The Electrum script hash: SHA-256 of the script, byte-reversed, in hexadecimal. */
  readonly scriptHash: string;
}
