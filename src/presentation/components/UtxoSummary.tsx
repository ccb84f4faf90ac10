import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Network } from '../../core/domain/descriptor/types';
import { elideAddress, elideMiddle } from '../../shared/format/identifier';
import { SPACING } from '../../shared/theme/layout';
import { FINDING_KIND_TEXTS } from '../text/findingTexts';
import { Amount } from './base/Amount';
import { Badge } from './base/Badge';
import { Text } from './base/Text';
import { WrapRow } from './base/WrapRow';
import { ImmatureBadge } from './ImmatureStatus';
import { NoteLine } from './NoteLine';
import { RowLine } from './RowLine';

interface SummarizedUtxo {
  readonly txid: string;
  readonly vout: number;
  readonly address: string;
  readonly valueSats: number;
  readonly network: Network;
  readonly note: string | null;
  readonly isReused: boolean;
  readonly isDust: boolean;
  readonly isImmature?: boolean;
}

interface UtxoSummaryProps {
  readonly utxo: SummarizedUtxo;
  /** Drawn opposite the amount. */
  readonly status?: ReactNode;
  /** For a list that spans wallets. */
  readonly walletLabel?: string;
}

/** The value, identifiers, flags and note of a UTXO in a list row. */
export function UtxoSummary({ utxo, status, walletLabel }: UtxoSummaryProps): ReactElement {
  const { isReused, isDust, isImmature } = utxo;
  return (
    <View style={styles.summary}>
      <View>
        <RowLine start={<Amount sats={utxo.valueSats} network={utxo.network} />} end={status} />
        <RowLine
          start={
            <Text variant="monoSmall" tone="secondary">
              {elideAddress(utxo.address)}
            </Text>
          }
          end={
            <Text variant="monoSmall" tone="secondary">
              {`${elideMiddle(utxo.txid, 6, 6)}:${utxo.vout}`}
            </Text>
          }
        />
      </View>
      {(walletLabel !== undefined || isReused || isDust || isImmature) && (
        <WrapRow>
          {walletLabel !== undefined && <Badge label={walletLabel} icon="wallet-outline" />}
          {isReused && (
            <Badge label="Reused" tone="warn" icon={FINDING_KIND_TEXTS.address_reuse.icon} />
          )}
          {isDust && (
            <Badge label="Dust" tone="warn" icon={FINDING_KIND_TEXTS.dust_received.icon} />
          )}
          {isImmature && <ImmatureBadge />}
        </WrapRow>
      )}
      <NoteLine note={utxo.note} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
});
