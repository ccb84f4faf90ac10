import { Block } from 'bitcoinjs-lib';
import { computeMerkleProof, fromDisplayHex, toDisplayHex } from './hashes';
import type { ChainNetwork, FakeBlock } from './types';

export const BLOCK_INTERVAL_SECONDS = 600;
const ZERO_HASH = '00'.repeat(32);
const GENESIS_HEADER_PREFIX = `01000000${ZERO_HASH}3ba3edfd7a7b12b27ac72c3e67768f617fc81bc3888a51323a9fb8aa4b1e5e4a`;
const GENESIS_HEADERS: Record<ChainNetwork, string> = {
  mainnet: `${GENESIS_HEADER_PREFIX}29ab5f49ffff001d1dac2b7c`,
  regtest: `${GENESIS_HEADER_PREFIX}dae5494dffff7f2002000000`,
};

export function parseBlock(height: number, headerHex: string, txids: readonly string[]): FakeBlock {
  const header = Block.fromBuffer(Buffer.from(headerHex, 'hex'));
  const previousHash = header.prevHash === undefined ? ZERO_HASH : toDisplayHex(header.prevHash);
  return { height, headerHex, hash: header.getId(), previousHash, time: header.timestamp, txids };
}

/**
 * The blocks of the best chain, without proof of work. Heights can be skipped: a skipped height
 * has a constant placeholder header, and every stored block links to the header below it.
 */
export class BlockStore {
  private readonly blocksByHeight = new Map<number, FakeBlock>();
  private tipHeight = 0;
  /** Makes the hash of a block differ from that of the block that it replaces. */
  private nextNonce = 1;

  /** Placeholder times are extrapolated from `referenceBlock`. */
  constructor(
    network: ChainNetwork,
    private readonly referenceBlock: Pick<FakeBlock, 'height' | 'time'>,
  ) {
    this.addBlock(parseBlock(0, GENESIS_HEADERS[network], []));
  }

  get tip(): FakeBlock {
    return this.getBlock(this.tipHeight);
  }

  getBlock(height: number): FakeBlock {
    if (height < 0 || height > this.tipHeight) {
      throw new RangeError(`height must be in 0..${this.tipHeight}, received ${height}`);
    }
    return this.blocksByHeight.get(height) ?? this.buildPlaceholder(height);
  }

  addBlock(block: FakeBlock): void {
    this.blocksByHeight.set(block.height, block);
    this.tipHeight = block.height;
  }

  buildNextBlock(height: number, time: number, txids: readonly string[]): FakeBlock {
    if (height <= this.tipHeight) {
      throw new RangeError(`height must be above the tip ${this.tipHeight}, received ${height}`);
    }
    const previous = height === this.tipHeight + 1 ? this.tip : this.buildPlaceholder(height - 1);
    return buildBlock({ height, time, txids, previousHash: previous.hash }, this.nextNonce++);
  }

  removeTip(): FakeBlock {
    const { tip } = this;
    this.blocksByHeight.delete(tip.height);
    this.tipHeight -= 1;
    return tip;
  }

  private buildPlaceholder(height: number): FakeBlock {
    const time =
      this.referenceBlock.time + (height - this.referenceBlock.height) * BLOCK_INTERVAL_SECONDS;
    return buildBlock({ height, time, txids: [], previousHash: ZERO_HASH }, 0);
  }
}

function buildBlock(fields: Omit<FakeBlock, 'headerHex' | 'hash'>, nonce: number): FakeBlock {
  const header = new Block();
  header.version = 0x20000000;
  header.prevHash = fromDisplayHex(fields.previousHash);
  header.merkleRoot = fromDisplayHex(computeMerkleProof(fields.txids, 0).root);
  header.timestamp = fields.time;
  header.bits = 0x207fffff;
  header.nonce = nonce;
  return { ...fields, headerHex: header.toHex(true), hash: header.getId() };
}
