import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TransactionEntry } from '../../../core/application/ports/transactionRepository';
import { isOwn } from '../../../core/domain/transaction/walletTransaction';
import { formatCount, formatInteger } from '../../../shared/format/number';
import { SPACING } from '../../../shared/theme/layout';
import { ListCardItem } from '../../components/base/ListCardItem';
import { ListScreen } from '../../components/base/ListScreen';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import type { ScreenProps } from '../../navigation/routes';
import { SIDE_NAMES } from '../../text/transactionTexts';
import { EntryRow } from '../transactionDetail/EntryRow';
import { MissingTransactionScreen } from '../transactionDetail/MissingTransactionScreen';
import { useTransactionDetail } from '../transactionDetail/useTransactionDetail';

export function TransactionIoScreen({ route }: ScreenProps<'TransactionIo'>): ReactElement {
  const { walletId, txid, side } = route.params;
  const query = useTransactionDetail(walletId, txid);
  const [showsOnlyMine, setShowsOnlyMine] = useState(false);
  if (!query.data) {
    return <MissingTransactionScreen query={query} />;
  }

  const { inputs, outputs, network } = query.data;
  const allEntries: readonly TransactionEntry[] = side === 'in' ? inputs : outputs;
  const ownEntries = allEntries.filter(isOwn);
  const entries = showsOnlyMine ? ownEntries : allEntries;

  return (
    <ListScreen
      title={formatCount(allEntries.length, SIDE_NAMES[side])}
      data={entries}
      initialNumToRender={20}
      keyExtractor={entry => String(entry.index)}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === entries.length - 1}>
          <EntryRow entry={item} walletId={walletId} network={network} showsIndex />
        </ListCardItem>
      )}
      ListHeaderComponent={
        ownEntries.length > 0 ? (
          <SegmentedControl
            label="Show"
            options={[
              { value: false, label: 'All' },
              { value: true, label: `Only mine (${formatInteger(ownEntries.length)})` },
            ]}
            value={showsOnlyMine}
            onChange={setShowsOnlyMine}
            style={styles.filter}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  filter: { marginBottom: SPACING.lg },
});
