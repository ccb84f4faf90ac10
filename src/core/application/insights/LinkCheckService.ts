import { AddressClusters } from '../../domain/privacy/AddressClusters';
import { groupUtxosByCluster, type UtxoCluster } from '../../domain/privacy/linkCheck';
import type { LinkQueries } from '../ports/linkQueries';
import type { TaskScheduler } from '../TaskScheduler';

interface Dependencies {
  readonly linkQueries: LinkQueries;
  readonly scheduler: TaskScheduler;
}

export class LinkCheckService {
  constructor(private readonly dependencies: Dependencies) {}

  /** Every UTXO of the wallet is in exactly one cluster. The largest UTXO's cluster is first. */
  async loadClusters(walletId: string): Promise<UtxoCluster[]> {
    const { linkQueries, scheduler } = this.dependencies;
    const { transactions, utxos, notes } = await linkQueries.loadLinkData(walletId);
    const addressClusters = new AddressClusters();
    await scheduler.forEach(transactions, transaction =>
      addressClusters.addTransaction(transaction),
    );
    return scheduler.run(() => groupUtxosByCluster(addressClusters, utxos, notes));
  }

  /** Returns one array of `txid:vout` per cluster. */
  async getUtxoClusters(walletId: string): Promise<string[][]> {
    const clusters = await this.loadClusters(walletId);
    return clusters.map(cluster => cluster.utxos.map(utxo => utxo.outpoint));
  }
}
