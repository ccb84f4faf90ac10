import type { PageRequest } from '../../src/core/application/ports/page';
import type { Services } from '../../src/core/application/services';
import type { BalanceHistoryEntry } from '../../src/core/domain/charts/balanceHistory';
import type { AddressChain } from '../../src/core/domain/descriptor/types';
import type { Finding } from '../../src/core/domain/privacy/types';
import type { Utxo } from '../../src/core/domain/transaction/types';
import type { SyncState } from '../../src/core/domain/wallet/types';
import { describeErrorRecord } from '../../src/presentation/errors/describeError';

const ALL_ROWS: PageRequest = { offset: 0, limit: 2 ** 31 - 1 };

interface PrintedAddress {
  readonly chain: AddressChain;
  readonly index: number;
  readonly address: string;
  readonly used: boolean;
  readonly receiveCount: number;
  readonly balanceSats: number;
}

interface PrintedTransaction {
  readonly txid: string;
  readonly blockHeight: number | null;
  readonly blockHash: string | null;
  /** Unix seconds. */
  readonly blockTime: number | null;
  readonly confirmations: number;
  readonly netSats: number;
  readonly feeSats: number | null;
  readonly vsize: number;
}

type PrintedFinding = Omit<Finding, 'occurrenceCount'>;

export interface WalletState {
  readonly syncState: SyncState;
  readonly syncError: string | null;
  readonly tipHeight: number | null;
  readonly confirmedTotalSats: number;
  readonly pendingTotalSats: number;
  readonly addresses: readonly PrintedAddress[];
  readonly transactions: readonly PrintedTransaction[];
  readonly utxos: readonly Omit<Utxo, 'address'>[];
  readonly findings: readonly PrintedFinding[];
  readonly balanceHistory: readonly BalanceHistoryEntry[];
  readonly utxoClusters: readonly (readonly string[])[];
}

/** Reads a wallet's stored state through the queries that the screens use. */
export async function readWalletState(services: Services, walletId: string): Promise<WalletState> {
  const wallet = await services.wallets.getWallet(walletId);
  const utxos = await services.utxos.listUtxos(
    walletId,
    { filter: 'all', order: 'oldest' },
    ALL_ROWS,
  );
  return {
    syncState: wallet.syncState,
    syncError: wallet.syncError && describeErrorRecord(wallet.syncError).message,
    tipHeight: wallet.tipHeight,
    confirmedTotalSats: wallet.confirmedSats,
    pendingTotalSats: wallet.pendingSats,
    addresses: [
      ...(await readAddresses(services, walletId, 'receive')),
      ...(await readAddresses(services, walletId, 'change')),
    ],
    transactions: await readTransactions(services, walletId),
    utxos: utxos.map(({ txid, vout, valueSats, blockHeight }) => ({
      txid,
      vout,
      valueSats,
      blockHeight,
    })),
    findings: await readFindings(services, walletId),
    balanceHistory: await services.activity.getBalanceHistory(walletId),
    utxoClusters: await services.linkCheck.getUtxoClusters(walletId),
  };
}

async function readAddresses(
  services: Services,
  walletId: string,
  chain: AddressChain,
): Promise<PrintedAddress[]> {
  const items = await services.addresses.listAddresses(walletId, chain, ALL_ROWS);
  return items.map(({ index, address, isUsed, receiveCount, balanceSats }) => ({
    chain,
    index,
    address,
    used: isUsed,
    receiveCount,
    balanceSats,
  }));
}

async function readTransactions(
  services: Services,
  walletId: string,
): Promise<PrintedTransaction[]> {
  const items = await services.activity.listTransactions(walletId, 'all', ALL_ROWS);
  return items.map(item => ({
    txid: item.txid,
    blockHeight: item.blockHeight,
    blockHash: item.blockHash,
    blockTime: item.blockHeight === null ? null : item.time / 1000,
    confirmations: item.confirmationCount,
    netSats: item.netSats,
    feeSats: item.feeSats,
    vsize: item.vsize,
  }));
}

/** Includes the findings about the source, which belong to no wallet. */
async function readFindings(
  { privacyReview }: Services,
  walletId: string,
): Promise<PrintedFinding[]> {
  const { groups } = await privacyReview.getOverview();
  const findingsByGroup = await Promise.all(
    groups
      .filter(group => group.walletId === walletId || group.walletId === null)
      .map(group => privacyReview.listFindings(group, ALL_ROWS)),
  );
  return findingsByGroup
    .flat()
    .map(({ kind, severity, refType, refId }) => ({ kind, severity, refType, refId }));
}
