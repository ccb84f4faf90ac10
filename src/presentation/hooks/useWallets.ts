import type { Wallet } from '../../core/domain/wallet/types';
import { useAppStore } from './useAppStore';

export function useWallets(): readonly Wallet[] {
  return useAppStore(state => state.wallets);
}
