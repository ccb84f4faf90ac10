import type { UtxoCluster } from '../../core/domain/privacy/linkCheck';
import { useDatabaseQuery, type DatabaseQuery } from './useDatabaseQuery';
import { useServices } from './useServices';

export function useUtxoClusters(walletId: string): DatabaseQuery<UtxoCluster[]> {
  const { linkCheck } = useServices();
  return useDatabaseQuery(['utxoClusters', walletId], () => linkCheck.loadClusters(walletId));
}
