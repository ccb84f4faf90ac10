import { v4 as createUuid } from 'uuid';
import { deriveAddressAtIndex } from '../../domain/descriptor/deriveAddress';
import { formatDescriptor } from '../../domain/descriptor/formatDescriptor';
import { parseDescriptor } from '../../domain/descriptor/parseDescriptor';
import { withScriptType } from '../../domain/descriptor/scriptType';
import type { Descriptor, SingleKeyScriptType } from '../../domain/descriptor/types';
import { AppError } from '../../domain/errors/AppError';
import type { WalletCandidate } from '../../domain/import/types';
import type { Wallet } from '../../domain/wallet/types';
import { assertGapLimit, parseLabel } from '../../domain/wallet/walletRules';
import type { AppEvents } from '../events';
import type { Clock, RandomBytesGenerator } from '../ports/deviceServices';
import type { WalletRepository, WalletScript } from '../ports/walletRepository';
import type { SyncService } from '../sync/SyncService';

interface Dependencies {
  readonly walletRepository: WalletRepository;
  readonly sync: SyncService;
  readonly events: AppEvents;
  readonly clock: Clock;
  readonly getRandomBytes: RandomBytesGenerator;
}

export interface WalletDraft {
  readonly label: string;
  readonly candidate: WalletCandidate;
  readonly gapLimit: number;
}

const UUID_BYTE_COUNT = 16;

export class WalletService {
  constructor(private readonly dependencies: Dependencies) {}

  listWallets(): Promise<Wallet[]> {
    return this.dependencies.walletRepository.listWallets();
  }

  getWallet(walletId: string): Promise<Wallet> {
    return this.dependencies.walletRepository.getWallet(walletId);
  }

  /** Saves the wallet and starts its first sync. */
  async addWallet({ label, candidate, gapLimit }: WalletDraft): Promise<Wallet> {
    const { walletRepository, sync, events, clock, getRandomBytes } = this.dependencies;
    const { descriptor, kind, keyText } = candidate;
    assertGapLimit(gapLimit);
    const id = createUuid({ random: getRandomBytes(UUID_BYTE_COUNT) });
    await walletRepository.insertWallet({
      id,
      label: parseLabel(label),
      kind,
      ...toWalletScript(descriptor, keyText),
      threshold: descriptor.scriptType === 'multi' ? descriptor.threshold : null,
      keyCount: descriptor.keys.length,
      network: descriptor.network,
      gapLimit,
      createdAt: clock.now(),
    });
    events.emit('dataChanged');
    void sync.syncWallet(id);
    return walletRepository.getWallet(id);
  }

  async renameWallet(walletId: string, label: string): Promise<void> {
    await this.dependencies.walletRepository.updateLabel(walletId, parseLabel(label));
    this.dependencies.events.emit('dataChanged');
  }

  /** Starts a scan with the new limit. */
  async setGapLimit(walletId: string, gapLimit: number): Promise<void> {
    assertGapLimit(gapLimit);
    await this.changeWallet(walletId, repository => repository.updateGapLimit(walletId, gapLimit));
  }

  /** Only for a single-key wallet without history, so that no known funds leave the screen. */
  changeScriptType(walletId: string, scriptType: SingleKeyScriptType): Promise<void> {
    return this.changeWallet(walletId, async repository => {
      const wallet = await repository.getWallet(walletId);
      if (wallet.scriptType === 'multi' || wallet.transactionCount > 0) {
        throw new AppError(
          'script_type_fixed',
          `scriptType is ${wallet.scriptType} and transactionCount is ${wallet.transactionCount}`,
        );
      }
      const descriptor = withScriptType(parseDescriptor(wallet.descriptorText), scriptType);
      const keyText = wallet.kind === 'xpub' ? wallet.keyText : formatDescriptor(descriptor);
      await repository.replaceScript(walletId, toWalletScript(descriptor, keyText));
    });
  }

  /** Removes the wallet with its derived rows and notes. */
  deleteWallet(walletId: string): Promise<void> {
    return this.changeWallet(walletId, repository =>
      repository.deleteWallet(walletId, this.dependencies.clock.now()),
    );
  }

  private async changeWallet(
    walletId: string,
    change: (repository: WalletRepository) => Promise<void>,
  ): Promise<void> {
    const { walletRepository, sync, events } = this.dependencies;
    await sync.changeWallet(walletId, () => change(walletRepository));
    events.emit('dataChanged');
  }
}

function toWalletScript(descriptor: Descriptor, keyText: string): WalletScript {
  return {
    keyText,
    descriptorText: formatDescriptor(descriptor),
    scriptType: descriptor.scriptType,
    firstAddress: deriveAddressAtIndex(descriptor, 'receive', 0),
  };
}
