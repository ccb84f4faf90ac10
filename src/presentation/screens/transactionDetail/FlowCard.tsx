import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  TransactionDetail,
  TransactionEntry,
} from '../../../core/application/ports/transactionRepository';
import { foldFlowEntries, type FlowGroup } from '../../../core/domain/charts/transactionFlow';
import { formatCount, formatInteger } from '../../../shared/format/number';
import { SPACING } from '../../../shared/theme/layout';
import { Card } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { usePreferences } from '../../hooks/usePreferences';
import { SIDE_NAMES, type TransactionSide } from '../../text/transactionTexts';
import { EntryLine } from './EntryLine';
import { EntryRow } from './EntryRow';
import { FlowDrawing } from './FlowDrawing';

/** The drawing, and one row for each of its bands. */
export function FlowCard({
  transaction,
}: {
  readonly transaction: TransactionDetail;
}): ReactElement {
  const { hideBalances } = usePreferences();
  const inputGroups = useMemo(() => foldFlowEntries(transaction.inputs), [transaction.inputs]);
  const outputGroups = useMemo(() => foldFlowEntries(transaction.outputs), [transaction.outputs]);
  return (
    <Card style={styles.card}>
      {!hideBalances && (
        <View style={styles.drawing}>
          <FlowDrawing
            transaction={transaction}
            inputGroups={inputGroups}
            outputGroups={outputGroups}
          />
        </View>
      )}
      {transaction.isCoinbase ? (
        <Text variant="caption" tone="secondary" style={styles.heading}>
          A block reward creates new coins, so it has no inputs and no fee.
        </Text>
      ) : (
        <FlowSide transaction={transaction} side="in" groups={inputGroups} />
      )}
      <FlowSide transaction={transaction} side="out" groups={outputGroups} />
    </Card>
  );
}

interface FlowSideProps {
  readonly transaction: TransactionDetail;
  readonly side: TransactionSide;
  readonly groups: readonly FlowGroup<TransactionEntry>[];
}

function FlowSide({ transaction, side, groups }: FlowSideProps): ReactElement {
  const navigation = useNavigation();
  const { walletId, txid, network } = transaction;
  const entries = side === 'in' ? transaction.inputs : transaction.outputs;
  return (
    <>
      <Text variant="label" accessibilityRole="header" style={styles.heading}>
        {formatCount(entries.length, SIDE_NAMES[side])}
      </Text>
      {groups.map(({ entry, entryCount, isMine, valueSats }) =>
        entry ? (
          <EntryRow key={entry.index} entry={entry} walletId={walletId} network={network} />
        ) : (
          <EntryLine
            key={isMine ? 'mine' : 'foreign'}
            isMine={isMine}
            valueSats={valueSats}
            network={network}
            onPress={() => navigation.navigate('TransactionIo', { walletId, txid, side })}
          >
            <Text variant="captionStrong" tone="accent">
              {`${formatInteger(entryCount)} more`}
            </Text>
            <Icon name="chevron-right" size={16} tone="accent" />
          </EntryLine>
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: SPACING.xs, gap: 0, overflow: 'hidden' },
  drawing: { padding: SPACING.lg, paddingBottom: SPACING.xs },
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
