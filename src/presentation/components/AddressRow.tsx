import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { AddressListItem } from '../../core/application/ports/addressQueries';
import { useAddressElider } from '../hooks/useAddressElider';
import { CHAIN_NAMES, describeAddressUse } from '../text/addressTexts';
import { FINDING_KIND_TEXTS } from '../text/findingTexts';
import { Amount } from './base/Amount';
import { Badge } from './base/Badge';
import { ListRow } from './base/ListRow';
import { Text } from './base/Text';
import { NoteLine } from './NoteLine';
import { RowLine } from './RowLine';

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
      title={
        <RowLine
          start={<Text variant="mono">{elideAddress(address)}</Text>}
          end={item.isUsed && <Amount sats={item.balanceSats} network={item.network} />}
        />
      }
      subtitle={
        <RowLine
          start={
            <Text variant="caption" tone="secondary">
              {[...context, describeAddressUse(item)].join(' · ')}
            </Text>
          }
          end={
            <>
              {item.isReused && (
                <Badge label="Reused" tone="warn" icon={FINDING_KIND_TEXTS.address_reuse.icon} />
              )}
              {isNextUnused && <Badge label="Next unused" tone="success" />}
            </>
          }
        />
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
