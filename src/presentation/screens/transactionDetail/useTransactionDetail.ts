import type { TransactionDetail } from '../../../core/application/ports/transactionRepository';
import { useDatabaseQuery, type DatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';

export function useTransactionDetail(
  walletId: string,
  txid: string,
): DatabaseQuery<TransactionDetail | null> {
  const { transactions } = useServices();
  return useDatabaseQuery(['transaction', walletId, txid], () =>
    transactions.findTransaction(walletId, txid),
  );
}
