import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { UtxoListItem } from '../../core/application/ports/utxoQueries';
import { ListRow } from './base/ListRow';
import { ConfirmationStatus } from './ConfirmationStatus';
import { UtxoSummary } from './UtxoSummary';

interface UtxoRowProps {
  readonly item: UtxoListItem;
  /** For a list that spans wallets. */
  readonly showsWallet?: boolean;
}

/** Opens UTXO Detail. */
export const UtxoRow = memo(function UtxoRowContent({
  item,
  showsWallet = false,
}: UtxoRowProps): ReactElement {
  const navigation = useNavigation();
  const { walletId, txid, vout } = item;
  return (
    <ListRow
      title={
        <UtxoSummary
          utxo={item}
          status={<ConfirmationStatus confirmationCount={item.confirmationCount} />}
          walletLabel={showsWallet ? item.walletLabel : undefined}
        />
      }
      onPress={() => navigation.navigate('UtxoDetail', { walletId, txid, vout })}
    />
  );
});
