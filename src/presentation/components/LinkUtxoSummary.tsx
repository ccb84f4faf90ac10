import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Network } from '../../core/domain/descriptor/types';
import type { LinkUtxo } from '../../core/domain/privacy/linkCheck';
import { isDust } from '../../core/domain/privacy/walletFindings';
import { elideAddress } from '../../shared/format/identifier';
import { SPACING } from '../../shared/theme/layout';
import { Amount } from './base/Amount';
import { Badge } from './base/Badge';
import { Text } from './base/Text';
import { WrapRow } from './base/WrapRow';

interface LinkUtxoSummaryProps {
  readonly utxo: LinkUtxo;
  readonly network: Network;
}

/** The value, flags and address of a UTXO in a link check. */
export function LinkUtxoSummary({ utxo, network }: LinkUtxoSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <WrapRow>
        <Amount sats={utxo.valueSats} network={network} showsUnit />
        {utxo.isReused && <Badge label="Reused" tone="warn" />}
        {isDust(utxo.valueSats) && <Badge label="Dust" tone="warn" />}
      </WrapRow>
      <Text variant="monoSmall" tone="secondary">
        {elideAddress(utxo.address)}
      </Text>
      {utxo.note !== null && (
        <Text variant="caption" numberOfLines={2} style={styles.note}>
          {utxo.note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexShrink: 1, gap: 1 },
  note: { marginTop: SPACING.xs },
});
