import type { ReactElement } from 'react';
import { computeNetworkTotals, type NetworkTotal } from '../../../core/domain/wallet/networkTotals';
import type { Wallet } from '../../../core/domain/wallet/types';
import { formatCount } from '../../../shared/format/number';
import { BalanceChart } from '../../components/balanceChart/BalanceChart';
import { BalanceSummary } from '../../components/BalanceSummary';
import { Badge } from '../../components/base/Badge';
import { Text } from '../../components/base/Text';
import { useAmountFormatter } from '../../hooks/useAmountFormatter';

interface TotalBalanceProps {
  readonly wallets: readonly Wallet[];
  readonly isChartDeferred: boolean;
}

export function TotalBalance({ wallets, isChartDeferred }: TotalBalanceProps): ReactElement {
  const { primary, secondary } = computeNetworkTotals(wallets);
  const { network, walletIds, unsyncedCount, isUnknown } = primary;
  return (
    <>
      <BalanceSummary
        label="Total confirmed"
        balance={isUnknown ? null : primary}
        network={network}
      >
        {unsyncedCount > 0 && !isUnknown && (
          <Text variant="caption" tone="secondary" align="center">
            {`Not counted until synced: ${formatCount(unsyncedCount, 'wallet')}`}
          </Text>
        )}
        {secondary !== null && !secondary.isUnknown && <TestnetTotal total={secondary} />}
      </BalanceSummary>
      {primary.transactionCount > 0 && (
        <BalanceChart walletIds={walletIds} network={network} isDeferred={isChartDeferred} />
      )}
    </>
  );
}

function TestnetTotal({ total }: { readonly total: NetworkTotal }): ReactElement {
  const { formatAmount } = useAmountFormatter();
  const { network, confirmedSats, pendingSats } = total;
  const pending = pendingSats > 0 ? ` · Pending ${formatAmount(pendingSats, network)}` : '';
  return (
    <Badge
      label={`Testnet ${formatAmount(confirmedSats, network)}${pending}`}
      icon="flask-outline"
    />
  );
}
