import { fromHex } from '@exodus/bytes/hex.js';
import { createView } from '@noble/hashes/utils.js';
import type { Network } from '../descriptor/types';
import { AppError } from '../errors/AppError';
import { computeDoubleSha256Hex, toDisplayHex } from './hashes';
import type { BlockHeader } from './types';

const PREVIOUS_HASH_OFFSET = 4;
const MERKLE_ROOT_OFFSET = 36;
const TIME_OFFSET = 68;

export interface Blockchain {
  readonly name: string;
  readonly network: Network;
}

const BLOCKCHAINS_BY_GENESIS_HASH: Readonly<Record<string, Blockchain>> = {
  '000000000019d6689c085ae165831e934ff763ae46a2a6c172b3f1b60a8ce26f': {
    name: 'Mainnet',
    network: 'mainnet',
  },
  '000000000933ea01ad0ee984209779baaec3ced90fa3f408719526f8d77f4943': {
    name: 'Testnet3',
    network: 'testnet',
  },
  '00000000da84f2bafbbc53dee25a72ae507ff4914b867c565be350b0da8bf043': {
    name: 'Testnet4',
    network: 'testnet',
  },
  '00000000000008c1637e7d3252dc1c333d4546fd6fff6a474b200d674a91d497': {
    name: 'Testnet5',
    network: 'testnet',
  },
  '00000008819873e925422c1ff0f99f7cc9bbb232af63a077a480a3633bee1ef6': {
    name: 'Signet',
    network: 'testnet',
  },
  '0f9188f13cb7b2c71f2a335e3a4fc328bf5beb436012afca590b1a11466e2206': {
    name: 'Regtest',
    network: 'testnet',
  },
};

/** `headerHex` must hold exactly 80 bytes. The height is not part of a header. */
export function decodeBlockHeader(headerHex: string, height: number): BlockHeader {
  const bytes = fromHex(headerHex);
  return {
    height,
    hash: computeDoubleSha256Hex(bytes),
    previousHash: toDisplayHex(bytes.subarray(PREVIOUS_HASH_OFFSET, MERKLE_ROOT_OFFSET)),
    time: createView(bytes).getUint32(TIME_OFFSET, true),
  };
}

/** Returns null when `genesisHash` belongs to no Bitcoin network. */
export function identifyBlockchain(genesisHash: string): Blockchain | null {
  return BLOCKCHAINS_BY_GENESIS_HASH[genesisHash] ?? null;
}

/** A server on another network answers with empty histories, which would read as a zero balance. */
export function assertSameNetwork(genesisHash: string, walletNetwork: Network): void {
  const serverNetwork = identifyBlockchain(genesisHash)?.network;
  if (serverNetwork !== walletNetwork) {
    throw new AppError(
      'network_mismatch',
      `genesisHash ${genesisHash} is not on the wallet's network ${walletNetwork}`,
      { serverNetwork: serverNetwork ?? 'unknown', walletNetwork },
    );
  }
}
