import { createAddressDeriver, listChains } from '../../domain/descriptor/deriveAddress';
import { parseDescriptor } from '../../domain/descriptor/parseDescriptor';
import { withScriptType } from '../../domain/descriptor/scriptType';
import {
  SINGLE_KEY_SCRIPT_TYPES,
  type DerivedAddress,
  type Descriptor,
  type ScriptType,
  type SingleKeyScriptType,
} from '../../domain/descriptor/types';
import { AppError, hasErrorCode } from '../../domain/errors/AppError';
import { parseWalletExport } from '../../domain/import/parseWalletExport';
import type { CandidateChoice, WalletCandidate } from '../../domain/import/types';
import { assertSameNetwork } from '../../domain/transaction/blockHeader';
import { assertGapLimit } from '../../domain/wallet/walletRules';
import { deriveAddressRange } from '../deriveAddressRange';
import type { ChainSource } from '../ports/chainSource';
import type { WalletRepository } from '../ports/walletRepository';
import type { ConnectionPool } from '../sync/ConnectionPool';
import type { TaskScheduler } from '../TaskScheduler';

/** Addresses requested at a time, so that a check stops revealing them once it finds history. */
const HISTORY_BATCH_SIZE = 20;

/** The receive addresses at indexes 0, 1 and 2. */
type PreviewAddresses = readonly [DerivedAddress, DerivedAddress, DerivedAddress];

export interface DescriptorPreview {
  readonly descriptor: Descriptor;
  readonly receiveAddresses: PreviewAddresses;
  /** The label of the stored wallet that this one would duplicate. */
  readonly duplicateLabel: string | null;
}

export interface CandidatePreview extends DescriptorPreview, WalletCandidate {}

export interface ScriptTypePreview extends DescriptorPreview {
  readonly scriptType: SingleKeyScriptType;
}

export interface ImportPreview {
  readonly choice: CandidateChoice;
  readonly candidates: readonly CandidatePreview[];
}

interface Dependencies {
  readonly walletRepository: WalletRepository;
  readonly connectionPool: ConnectionPool;
  readonly scheduler: TaskScheduler;
}

/** Shows what key text would watch. It stores nothing, and only `checkHistory` connects. */
export class ImportService {
  constructor(private readonly dependencies: Dependencies) {}

  /** Rejects with an import error, or with `wallet_duplicate` when every candidate is stored. */
  async previewImport(text: string, scriptType?: ScriptType): Promise<ImportPreview> {
    const { scheduler, walletRepository } = this.dependencies;
    const walletExport = await scheduler.run(() => parseWalletExport(text, { scriptType }));
    const candidates: CandidatePreview[] = [];
    for (const candidate of walletExport.candidates) {
      const receiveAddresses = await this.derivePreviewAddresses(candidate.descriptor);
      const duplicate = await walletRepository.findDuplicate(
        candidate.keyText,
        receiveAddresses[0],
      );
      candidates.push({ ...candidate, receiveAddresses, duplicateLabel: duplicate?.label ?? null });
    }
    assertSomeCandidateIsNew(candidates);
    return { choice: walletExport.choice, candidates };
  }

  /** Returns the key of a stored single-key wallet under each script type, its own included. */
  async previewScriptTypes(walletId: string): Promise<ScriptTypePreview[]> {
    const { walletRepository } = this.dependencies;
    const wallet = await walletRepository.getWallet(walletId);
    const storedDescriptor = parseDescriptor(wallet.descriptorText);
    const previews: ScriptTypePreview[] = [];
    for (const scriptType of SINGLE_KEY_SCRIPT_TYPES) {
      const descriptor = withScriptType(storedDescriptor, scriptType);
      const receiveAddresses = await this.derivePreviewAddresses(descriptor);
      // The wallet's own key text would match the wallet itself, so only the address is compared.
      const duplicate = await walletRepository.findDuplicate('', receiveAddresses[0]);
      const duplicateLabel = duplicate && duplicate.id !== walletId ? duplicate.label : null;
      previews.push({ scriptType, descriptor, receiveAddresses, duplicateLabel });
    }
    return previews;
  }

  /**
   * Returns whether any of the first `gapLimit` addresses of each chain has history. Each call
   * has a connection of its own, so that a server reached through Tor cannot link the candidates
   * by it. A failed request rejects: it never counts as "no history".
   */
  async checkHistory(
    descriptor: Descriptor,
    gapLimit: number,
    signal: AbortSignal,
  ): Promise<boolean> {
    assertGapLimit(gapLimit);
    const { connectionPool, scheduler } = this.dependencies;
    return connectionPool.withTemporaryConnection(signal, async source => {
      assertSameNetwork(source.genesisHash, descriptor.network);
      for (const chain of listChains(descriptor)) {
        const deriveAddress = createAddressDeriver(descriptor, chain);
        for (let startIndex = 0; startIndex < gapLimit; startIndex += HISTORY_BATCH_SIZE) {
          const endIndex = Math.min(startIndex + HISTORY_BATCH_SIZE, gapLimit);
          const addresses = await deriveAddressRange(
            scheduler,
            deriveAddress,
            startIndex,
            endIndex,
          );
          const requests = addresses.map(address => checkAddressHistory(source, address, signal));
          const results = await Promise.all(requests);
          if (results.includes(true)) {
            return true;
          }
        }
      }
      return false;
    });
  }

  private derivePreviewAddresses(descriptor: Descriptor): Promise<PreviewAddresses> {
    return this.dependencies.scheduler.run(() => {
      const deriveAddress = createAddressDeriver(descriptor, 'receive');
      return [deriveAddress(0), deriveAddress(1), deriveAddress(2)];
    });
  }
}

function assertSomeCandidateIsNew(candidates: readonly CandidatePreview[]): void {
  const label = candidates[0]?.duplicateLabel ?? null;
  if (label !== null && candidates.every(candidate => candidate.duplicateLabel !== null)) {
    throw new AppError('wallet_duplicate', 'every candidate duplicates a stored wallet', { label });
  }
}

async function checkAddressHistory(
  source: ChainSource,
  { scriptHash }: DerivedAddress,
  signal: AbortSignal,
): Promise<boolean> {
  try {
    return (await source.getHistory(scriptHash, signal)).length > 0;
  } catch (error) {
    if (hasErrorCode(error, 'history_too_large')) {
      return true;
    }
    throw error;
  }
}
