import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { mergeBalanceHistories } from '../../../core/domain/charts/balanceHistory';
import { buildBalanceSeries, type ChartRange } from '../../../core/domain/charts/balanceSeries';
import type { Network } from '../../../core/domain/descriptor/types';
import { RADIUS, SPACING } from '../../../shared/theme/layout';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useNow } from '../../hooks/useNow';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { ErrorNotice } from '../base/ErrorNotice';
import { BalancePlot, PLOT_HEIGHT } from './BalancePlot';
import { RangeSelector } from './RangeSelector';

/** The chart's end advances in steps of this length, so that a render does not rebuild it. */
const TIME_STEP_SECONDS = 15 * 60;

interface BalanceChartProps {
  /** Wallets on `network`, whose histories are added. */
  readonly walletIds: readonly string[];
  readonly network: Network;
  /** Holds the query back. It reads every transaction, so cheaper queries should run first. */
  readonly isDeferred: boolean;
}

/** Renders nothing while balances are hidden, or without a mined transaction. */
export function BalanceChart({
  walletIds,
  network,
  isDeferred,
}: BalanceChartProps): ReactElement | null {
  const { activity } = useServices();
  const { hideBalances } = usePreferences();
  const { colors } = useTheme();
  const [range, setRange] = useState<ChartRange>('All');
  const nowSeconds = Math.floor(useNow() / 1000 / TIME_STEP_SECONDS) * TIME_STEP_SECONDS;

  const {
    data: history,
    error,
    reload,
  } = useDatabaseQuery(
    ['balanceHistory', walletIds],
    async () =>
      mergeBalanceHistories(await Promise.all(walletIds.map(id => activity.getBalanceHistory(id)))),
    { isEnabled: !isDeferred && !hideBalances },
  );
  const series = useMemo(
    () => history && buildBalanceSeries(history, range, nowSeconds),
    [history, range, nowSeconds],
  );

  if (hideBalances || history?.length === 0) {
    return null;
  }
  if (error !== null) {
    return <ErrorNotice error={error} onRetry={reload} />;
  }
  return (
    <View style={styles.chart}>
      {series ? (
        <BalancePlot series={series} network={network} />
      ) : (
        <View style={[styles.skeleton, { backgroundColor: colors.surface }]} />
      )}
      <RangeSelector range={range} onChange={setRange} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The range selector's touch targets already add space below them.
  chart: { marginBottom: -SPACING.sm },
  skeleton: { height: PLOT_HEIGHT, borderRadius: RADIUS.card },
});
