import type { ReactElement, ReactNode } from 'react';
import type { Network } from '../../core/domain/descriptor/types';
import type { Balance } from '../../core/domain/wallet/types';
import { useAmountFormatter } from '../hooks/useAmountFormatter';
import { AmountHeadline } from './AmountHeadline';
import { Badge } from './base/Badge';
import { Text } from './base/Text';

interface BalanceSummaryProps {
  readonly label: string;
  /** Null before the first sync. */
  readonly balance: Balance | null;
  readonly network: Network;
  readonly children?: ReactNode;
}

/** The confirmed balance, and under it what is pending. */
export function BalanceSummary({
  label,
  balance,
  network,
  children,
}: BalanceSummaryProps): ReactElement {
  const { formatAmount } = useAmountFormatter();
  const { pendingSats = 0, pendingChangeSats = 0 } = balance ?? {};
  return (
    <AmountHeadline label={label} sats={balance?.confirmedSats ?? null} network={network}>
      {pendingSats > 0 && (
        <Badge
          label={`Pending ${formatAmount(pendingSats, network)}`}
          tone="accent"
          icon="clock-outline"
        />
      )}
      {pendingChangeSats > 0 && (
        <Text variant="caption" tone="secondary" align="center">
          {pendingChangeSats === pendingSats
            ? 'All of it is your own change'
            : `${formatAmount(pendingChangeSats, network)} of it is your own change`}
        </Text>
      )}
      {children}
    </AmountHeadline>
  );
}
