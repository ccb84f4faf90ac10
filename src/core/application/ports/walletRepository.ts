import type { DerivedAddress } from '../../domain/descriptor/types';
import type { ErrorRecord } from '../../domain/errors/AppError';
import type { Wallet } from '../../domain/wallet/types';

export type WalletScript = Pick<Wallet, 'descriptorText' | 'scriptType' | 'keyText'> & {
  /** Identifies the wallet across every spelling of its keys. */
  readonly firstAddress: DerivedAddress;
};

export type NewWallet = WalletScript &
  Pick<
    Wallet,
    'id' | 'label' | 'kind' | 'threshold' | 'keyCount' | 'network' | 'gapLimit' | 'createdAt'
  >;

export interface WalletRepository {
  /** Oldest first. Reads one row per wallet. */
  listWallets(): Promise<Wallet[]>;
  /** Rejects with `wallet_not_found`. */
  getWallet(walletId: string): Promise<Wallet>;
  /** Returns the wallet with the same key text or the same first receive address. */
  findDuplicate(keyText: string, firstAddress: DerivedAddress): Promise<Wallet | null>;
  /** Rejects with `wallet_duplicate`. */
  insertWallet(wallet: NewWallet): Promise<void>;
  updateLabel(walletId: string, label: string): Promise<void>;
  updateGapLimit(walletId: string, gapLimit: number): Promise<void>;
  /** For a wallet without transactions. Removes its addresses. Rejects with `wallet_duplicate`. */
  replaceScript(walletId: string, script: WalletScript): Promise<void>;
  updateSyncError(walletId: string, error: ErrorRecord): Promise<void>;
  /** `deletedAt` dates the dust findings that the deletion raises on other wallets. */
  deleteWallet(walletId: string, deletedAt: number): Promise<void>;
}
