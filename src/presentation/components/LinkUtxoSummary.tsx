import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Network } from '../../core/domain/descriptor/types';
import type { LinkUtxo } from '../../core/domain/privacy/linkCheck';
import { isDust } from '../../core/domain/privacy/walletFindings';
import { elideAddress } from '../../shared/format/identifier';
import { SPACING } from '../../shared/theme/layout';
import { elideRef } from '../text/refTexts';
import { Amount } from './base/Amount';
import { Badge } from './base/Badge';
import { Text } from './base/Text';
import { WrapRow } from './base/WrapRow';

interface LinkUtxoSummaryProps {
  readonly utxo: LinkUtxo;
  readonly network: Network;
}

/** The value, identifiers, flags and note of a UTXO in a link check. */
export function LinkUtxoSummary({ utxo, network }: LinkUtxoSummaryProps): ReactElement {
  const isDustUtxo = isDust(utxo.valueSats);
  return (
    <View style={styles.summary}>
      <Amount sats={utxo.valueSats} network={network} showsUnit />
      <Text variant="monoSmall" tone="secondary">
        {elideAddress(utxo.address)}
      </Text>
      <Text variant="monoSmall" tone="secondary">
        {elideRef({ refType: 'utxo', refId: utxo.outpoint })}
      </Text>
      {(utxo.isReused || isDustUtxo) && (
        <WrapRow style={styles.detail}>
          {utxo.isReused && <Badge label="Reused" tone="warn" />}
          {isDustUtxo && <Badge label="Dust" tone="warn" />}
        </WrapRow>
      )}
      {utxo.note !== null && (
        <Text variant="caption" numberOfLines={2} style={styles.detail}>
          {utxo.note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexShrink: 1, gap: 1 },
  detail: { marginTop: SPACING.xs },
});
