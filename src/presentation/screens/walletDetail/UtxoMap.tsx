import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UtxoListItem } from '../../../core/application/ports/utxoQueries';
import { layOutUtxoMap, type UtxoTotals } from '../../../core/domain/charts/utxoMap';
import type { Network } from '../../../core/domain/descriptor/types';
import { formatOutpoint } from '../../../core/domain/transaction/outpoint';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { usePreferences } from '../../hooks/usePreferences';
import { UtxoMapTile } from './UtxoMapTile';

const MAP_HEIGHT = 156;

interface UtxoMapProps {
  readonly largestUtxos: readonly UtxoListItem[];
  readonly totals: UtxoTotals;
  readonly network: Network;
  readonly onPressFolded: () => void;
}

/** Renders nothing while balances are hidden. */
export function UtxoMap({
  largestUtxos,
  totals,
  network,
  onPressFolded,
}: UtxoMapProps): ReactElement | null {
  const navigation = useNavigation();
  const { hideBalances } = usePreferences();
  const [width, handleLayout] = useLayoutWidth();
  if (hideBalances) {
    return null;
  }

  function openUtxo({ walletId, txid, vout }: UtxoListItem): void {
    navigation.navigate('UtxoDetail', { walletId, txid, vout });
  }

  return (
    <View onLayout={handleLayout} style={styles.map}>
      {layOutUtxoMap(largestUtxos, totals, { width, height: MAP_HEIGHT }).map(tile => (
        <UtxoMapTile
          key={tile.utxo ? formatOutpoint(tile.utxo) : 'folded'}
          tile={tile}
          totalSats={totals.valueSats}
          network={network}
          onPress={() => (tile.utxo ? openUtxo(tile.utxo) : onPressFolded())}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
});
