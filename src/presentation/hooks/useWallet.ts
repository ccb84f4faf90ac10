import type { Wallet } from '../../core/domain/wallet/types';
import { useAppStore } from './useAppStore';

/** Returns null for a deleted wallet, and for a new one until the store has read it. */
export function useWallet(walletId: string): Wallet | null {
  return useAppStore(state => state.wallets.find(wallet => wallet.id === walletId) ?? null);
}
