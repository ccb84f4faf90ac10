import type { Network } from '../descriptor/types';
import type { Balance, Wallet } from './types';

export interface NetworkTotal extends Balance {
  readonly network: Network;
  readonly walletIds: readonly string[];
  /** Wallets that have never synced, whose balances are unknown and not included. */
  readonly unsyncedCount: number;
  /** True when there are wallets and none of them has synced. */
  readonly isUnknown: boolean;
  readonly transactionCount: number;
}

export interface NetworkTotals {
  /** Mainnet, unless every wallet is on testnet. */
  readonly primary: NetworkTotal;
  /** The testnet total when there are wallets on both networks. */
  readonly secondary: NetworkTotal | null;
}

/** Test coins have no value, so the two networks are never added together. */
export function computeNetworkTotals(wallets: readonly Wallet[]): NetworkTotals {
  const mainnet = sumBalances(wallets, 'mainnet');
  const testnet = sumBalances(wallets, 'testnet');
  if (testnet.walletIds.length === 0) {
    return { primary: mainnet, secondary: null };
  }
  return mainnet.walletIds.length === 0
    ? { primary: testnet, secondary: null }
    : { primary: mainnet, secondary: testnet };
}

function sumBalances(allWallets: readonly Wallet[], network: Network): NetworkTotal {
  const wallets = allWallets.filter(wallet => wallet.network === network);
  const unsyncedCount = wallets.filter(wallet => wallet.lastSyncAt === null).length;
  const sumField = (field: keyof Balance | 'transactionCount'): number =>
    wallets.reduce((total, wallet) => total + wallet[field], 0);
  return {
    network,
    walletIds: wallets.map(wallet => wallet.id),
    unsyncedCount,
    isUnknown: unsyncedCount > 0 && unsyncedCount === wallets.length,
    transactionCount: sumField('transactionCount'),
    confirmedSats: sumField('confirmedSats'),
    pendingSats: sumField('pendingSats'),
    pendingChangeSats: sumField('pendingChangeSats'),
  };
}

/** A total is only as recent as its oldest part. Returns null when no wallet has synced. */
export function findOldestSyncTime(wallets: readonly Wallet[]): number | null {
  const syncTimes = wallets.flatMap(wallet => wallet.lastSyncAt ?? []);
  return syncTimes.length === 0 ? null : Math.min(...syncTimes);
}
