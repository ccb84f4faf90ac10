import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import type { UtxoListItem } from '../../core/application/ports/utxoQueries';
import { elideAddress, elideMiddle } from '../../shared/format/identifier';
import { Amount } from './base/Amount';
import { Badge } from './base/Badge';
import { ListRow } from './base/ListRow';
import { Text } from './base/Text';
import { WrapRow } from './base/WrapRow';
import { ConfirmationStatus } from './ConfirmationStatus';
import { NoteLine } from './NoteLine';
import { RowLine } from './RowLine';

/** Marks the same two flags in rows, filters and the UTXO map. */
export const UTXO_FLAG_ICONS = { reused: 'repeat', dust: 'grain' } as const;

const MINIMUM_START_WIDTH = 110;

interface UtxoRowProps {
  readonly item: UtxoListItem;
  /** For a list that spans wallets. */
  readonly showsWallet?: boolean;
  /** Drawn before the row's texts, for example a check box. */
  readonly leading?: ReactNode;
  /** Defaults to opening UTXO Detail. */
  readonly onPress?: () => void;
}

export const UtxoRow = memo(function UtxoRowContent({
  item,
  showsWallet = false,
  leading,
  onPress,
}: UtxoRowProps): ReactElement {
  const navigation = useNavigation();
  const { walletId, txid, vout, isReused, isDust, isImmature } = item;
  return (
    <ListRow
      leading={leading}
      title={
        <RowLine
          minimumStartWidth={MINIMUM_START_WIDTH}
          start={<Amount sats={item.valueSats} network={item.network} />}
          end={<ConfirmationStatus confirmationCount={item.confirmationCount} />}
        />
      }
      subtitle={
        <RowLine
          minimumStartWidth={MINIMUM_START_WIDTH}
          start={
            <Text variant="monoSmall" tone="secondary">
              {elideAddress(item.address)}
            </Text>
          }
          end={
            <Text variant="monoSmall" tone="secondary">
              {`${elideMiddle(txid, 6, 6)}:${vout}`}
            </Text>
          }
        />
      }
      onPress={onPress ?? (() => navigation.navigate('UtxoDetail', { walletId, txid, vout }))}
    >
      {(showsWallet || isReused || isDust || isImmature) && (
        <WrapRow>
          {showsWallet && <Badge label={item.walletLabel} icon="wallet-outline" />}
          {isReused && <Badge label="Reused" tone="warn" icon={UTXO_FLAG_ICONS.reused} />}
          {isDust && <Badge label="Dust" tone="high" icon={UTXO_FLAG_ICONS.dust} />}
          {isImmature && <Badge label="Not spendable yet" tone="info" icon="timer-sand" />}
        </WrapRow>
      )}
      <NoteLine note={item.note} />
    </ListRow>
  );
});
