import { AppError } from '../../domain/errors/AppError';
import type { Block, BlockHeader } from '../../domain/transaction/types';
import type { SyncContext } from './SyncContext';

type BlockId = Pick<Block, 'height' | 'hash'>;

const FIRST_REORG_BATCH_SIZE = 6;

/**
 * Collects the tip and the blocks that are missing or were reorganized. Headers are checked apart
 * from histories, because a reorg at the same height leaves every status unchanged.
 */
export class BlockTracker {
  private readonly headerRequests = new Map<number, Promise<BlockHeader>>();
  private readonly changedBlocks = new Map<number, Block>();
  private storedHeights: Promise<ReadonlySet<number>> | null = null;
  private highestRequiredHeight = 0;

  constructor(
    private readonly context: SyncContext,
    private readonly initialTip: Promise<BlockHeader>,
  ) {}

  /** Replaces the stored blocks that are not on the chain of the initial tip. */
  async checkStoredBlocks(): Promise<void> {
    const tip = await this.initialTip;
    this.headerRequests.set(tip.height, this.initialTip);
    const { tipHeight: height, tipHash: hash } = this.context.wallet;
    if (height !== null && hash !== null && !(await this.isOnChain({ height, hash }, tip))) {
      await this.replaceReorganizedBlocks(tip);
    }
  }

  /** Requests the header at `height` unless it is stored. */
  async requireBlock(height: number): Promise<void> {
    this.highestRequiredHeight = Math.max(this.highestRequiredHeight, height);
    this.storedHeights ??= this.loadStoredHeights();
    if (!(await this.storedHeights).has(height)) {
      this.changedBlocks.set(height, await this.getHeader(height));
    }
  }

  /** Returns the initial tip, or a newer one when a history mentioned a block above it. */
  async getFinalTip(): Promise<BlockHeader> {
    const tip = await this.initialTip;
    if (this.highestRequiredHeight <= tip.height) {
      return tip;
    }
    const newTip = await this.context.source.getTip(this.context.signal);
    this.headerRequests.clear();
    if (newTip.height < this.highestRequiredHeight || !(await this.isOnChain(tip, newTip))) {
      throw new AppError(
        'history_inconsistent',
        `history height ${this.highestRequiredHeight} is not on the chain of tipHeight ${newTip.height}`,
      );
    }
    // The blocks above the initial tip may have been replaced since their headers were read.
    const storedBlocks = await this.context.repository.loadBlocks(this.context.wallet.id);
    const newerBlocks = [...storedBlocks, ...this.changedBlocks.values()].filter(
      block => block.height > tip.height && block.height <= newTip.height,
    );
    await Promise.all(newerBlocks.map(block => this.replaceIfReorganized(block)));
    return newTip;
  }

  listChangedBlocks(): Block[] {
    return Array.from(this.changedBlocks.values());
  }

  private async isOnChain({ height, hash }: BlockId, tip: BlockHeader): Promise<boolean> {
    if (height > tip.height) {
      return false;
    }
    if (height === tip.height - 1) {
      return hash === tip.previousHash;
    }
    return hash === (await this.getHeader(height)).hash;
  }

  /** Walks down in doubling batches. Each block commits to all lower ones, so a match ends it. */
  private async replaceReorganizedBlocks(tip: BlockHeader): Promise<void> {
    const { repository, wallet } = this.context;
    const storedBlocks = await repository.loadBlocks(wallet.id);
    const uncheckedBlocks = storedBlocks.filter(block => block.height <= tip.height);
    let isLowestReplaced = true;
    for (
      let size = FIRST_REORG_BATCH_SIZE;
      isLowestReplaced && uncheckedBlocks.length > 0;
      size *= 2
    ) {
      const batch = uncheckedBlocks.splice(-size);
      const results = await Promise.all(batch.map(block => this.replaceIfReorganized(block)));
      isLowestReplaced = results[0] === true;
    }
  }

  private async replaceIfReorganized(block: Block): Promise<boolean> {
    const header = await this.getHeader(block.height);
    if (header.hash !== block.hash) {
      this.changedBlocks.set(block.height, header);
    }
    return header.hash !== block.hash;
  }

  /** A stored block above the tip is not on the server's chain, so it counts as missing. */
  private async loadStoredHeights(): Promise<ReadonlySet<number>> {
    const blocks = await this.context.repository.loadBlocks(this.context.wallet.id);
    const tip = await this.initialTip;
    return new Set(blocks.map(block => block.height).filter(height => height <= tip.height));
  }

  private getHeader(height: number): Promise<BlockHeader> {
    let request = this.headerRequests.get(height);
    if (request === undefined) {
      request = this.context.source.getBlockHeader(height, this.context.signal);
      this.headerRequests.set(height, request);
    }
    return request;
  }
}
