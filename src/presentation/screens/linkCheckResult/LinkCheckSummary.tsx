import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Network } from '../../../core/domain/descriptor/types';
import type { LinkCheck } from '../../../core/domain/privacy/linkCheck';
import { formatCount, formatInteger } from '../../../shared/format/number';
import type { Tone } from '../../../shared/theme/colors';
import { SPACING } from '../../../shared/theme/layout';
import { Amount } from '../../components/base/Amount';
import type { IconName } from '../../components/base/Icon';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { Notice } from '../../components/base/Notice';
import { ResultHeading } from '../../components/ResultHeading';

interface VerdictText {
  readonly icon: IconName;
  readonly tone: Tone;
  readonly title: string;
  readonly message: string;
}

function describeVerdict({ verdict, clusters }: LinkCheck): VerdictText {
  switch (verdict) {
    case 'single_utxo':
      return {
        icon: 'check',
        tone: 'success',
        title: 'One UTXO joins nothing',
        message: 'Spent alone, it likely links no other group. Its change would stay in this one.',
      };
    case 'already_linked':
      return {
        icon: 'link-variant',
        tone: 'success',
        title: 'Likely linked already',
        message:
          'These UTXOs are in one group, so spending them together likely reveals no new link.',
      };
    case 'joins_clusters':
      return {
        icon: 'call-merge',
        tone: 'warn',
        title: `Would join ${formatInteger(clusters.length)} separate groups`,
        message:
          'Observers would likely conclude that one person owns everything in them. UTXOs from one group reveal less.',
      };
  }
}

interface LinkCheckSummaryProps {
  readonly check: LinkCheck;
  readonly network: Network;
}

export function LinkCheckSummary({ check, network }: LinkCheckSummaryProps): ReactElement {
  const { selectedCount, selectedSats, otherCount, otherSats, dustCount, reusedCount } = check;
  return (
    <View style={styles.summary}>
      <ResultHeading {...describeVerdict(check)} />
      <ListCard>
        <ListRow
          title="Selected"
          subtitle={formatCount(selectedCount, 'UTXO')}
          trailing={<Amount sats={selectedSats} network={network} showsUnit />}
        />
        <ListRow
          title="Also exposed"
          subtitle={otherCount === 0 ? 'No other UTXO' : formatCount(otherCount, 'linked UTXO')}
          trailing={otherCount > 0 && <Amount sats={otherSats} network={network} showsUnit />}
        />
      </ListCard>
      {dustCount > 0 && (
        <Notice
          tone="warn"
          icon="grain"
          title={formatCount(dustCount, 'selected UTXO is dust', 'selected UTXOs are dust')}
          message="If it came from someone else, they can follow it to whatever you spend with it."
        />
      )}
      {reusedCount > 0 && (
        <Notice
          tone="warn"
          icon="repeat"
          title={formatCount(
            reusedCount,
            'UTXO is on a reused address',
            'UTXOs are on reused addresses',
          )}
          message="Everyone who paid such an address would likely know that this spend is yours."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
});
