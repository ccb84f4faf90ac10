import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { AddressListItem } from '../../core/application/ports/addressQueries';
import { useAddressElider } from '../hooks/useAddressElider';
import { CHAIN_NAMES, describeAddressUse } from '../text/addressTexts';
import { Amount } from './base/Amount';
import { Badge } from './base/Badge';
import { ListRow } from './base/ListRow';
import { Text } from './base/Text';
import { NoteLine } from './NoteLine';
import { UTXO_FLAG_ICONS } from './UtxoRow';

interface AddressRowProps {
  readonly item: AddressListItem;
  /** For a list that spans wallets: adds the wallet's label and the chain. */
  readonly showsWallet?: boolean;
  readonly isNextUnused?: boolean;
}

/** Opens Address Detail. */
export const AddressRow = memo(function AddressRowContent({
  item,
  showsWallet = false,
  isNextUnused = false,
}: AddressRowProps): ReactElement {
  const navigation = useNavigation();
  const elideAddress = useAddressElider();
  const { walletId, address } = item;
  const context = showsWallet ? [item.walletLabel, CHAIN_NAMES[item.chain]] : [];
  return (
    <ListRow
      leading={
        <Text variant="monoSmall" tone="secondary" style={styles.index}>
          {`#${item.index}`}
        </Text>
      }
      title={<Text variant="mono">{elideAddress(address)}</Text>}
      subtitle={[...context, describeAddressUse(item)].join(' · ')}
      trailing={
        <>
          {item.isUsed && <Amount sats={item.balanceSats} network={item.network} />}
          {item.isReused && <Badge label="Reused" tone="warn" icon={UTXO_FLAG_ICONS.reused} />}
          {isNextUnused && <Badge label="Next unused" tone="success" />}
        </>
      }
      onPress={() => navigation.navigate('AddressDetail', { walletId, address })}
    >
      <NoteLine note={item.note} />
    </ListRow>
  );
});

const styles = StyleSheet.create({
  index: { minWidth: 22 },
});
