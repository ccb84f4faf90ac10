import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UtxoListItem } from '../../../core/application/ports/utxoQueries';
import type { UtxoTile } from '../../../core/domain/charts/utxoMap';
import type { Network } from '../../../core/domain/descriptor/types';
import { formatCompactAmount } from '../../../shared/format/compactAmount';
import { formatCount, formatInteger } from '../../../shared/format/number';
import { applyOpacity, BRAND_AMBER } from '../../../shared/theme/colors';
import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { useAmountFormatter } from '../../hooks/useAmountFormatter';
import { usePreferences } from '../../hooks/usePreferences';
import { useTheme } from '../../hooks/useTheme';
import { FINDING_KIND_TEXTS } from '../../text/findingTexts';
import { FoldedTileTexture } from './FoldedTileTexture';

const PADDING = 6;
const CHARACTER_WIDTH = 7;
const LINE_HEIGHT = 16;
const FILL_OPACITY = 0.18;
const FOLDED_FILL_OPACITY = 0.08;
/** A narrower tile has no second line for its share of the total, which would crowd the map. */
const MINIMUM_SHARE_WIDTH = 80;

type Tile = UtxoTile<UtxoListItem>;

interface UtxoMapTileProps {
  readonly tile: Tile;
  readonly totalSats: number;
  readonly network: Network;
  readonly onPress: () => void;
}

export function UtxoMapTile({ tile, totalSats, network, onPress }: UtxoMapTileProps): ReactElement {
  const { tones } = useTheme();
  const { unit } = usePreferences();
  const { formatAmount } = useAmountFormatter();
  const { x, y, width, height, utxo, valueSats, reusedCount, dustCount } = tile;
  const isFlagged = utxo !== null && (utxo.isReused || utxo.isDust);
  const tone = isFlagged ? 'warn' : 'accent';
  const fill = applyOpacity(BRAND_AMBER, utxo ? FILL_OPACITY : FOLDED_FILL_OPACITY);

  const amounts = [
    formatAmount(valueSats, network, { showsUnit: false }),
    formatCompactAmount(valueSats, unit),
    formatCompactAmount(valueSats, unit, 2),
  ];
  const share = formatShare(valueSats, totalSats);
  const shares = width >= MINIMUM_SHARE_WIDTH ? [share] : [];
  const foldedCounts = [
    formatCount(tile.utxoCount, 'smaller UTXO'),
    `+${formatInteger(tile.utxoCount)}`,
  ];
  const lines = selectFittingLines(
    utxo ? [[...amounts, share], shares] : [foldedCounts, [`${amounts[0]} · ${share}`, ...shares]],
    tile,
  );
  // The icons mark the flags. The outline makes a flagged tile easier to find.
  const borderColor = isFlagged ? tones.warn : 'transparent';

  return (
    <Touchable
      accessibilityLabel={describeTile(tile, formatAmount(valueSats, network))}
      onPress={onPress}
      style={[styles.tile, { left: x, top: y, width, height, backgroundColor: fill, borderColor }]}
    >
      {utxo === null && (
        <FoldedTileTexture tile={tile} textHeight={lines.length * LINE_HEIGHT + PADDING} />
      )}
      {lines.map((line, lineIndex) => (
        // The tile's size is fixed. The list below has the same values at the user's text size.
        <Text
          key={line}
          variant="badge"
          tone={lineIndex === 0 ? tone : 'secondary'}
          allowFontScaling={false}
          numberOfLines={1}
        >
          {line}
        </Text>
      ))}
      <View style={styles.flags}>
        {reusedCount > 0 && (
          <Icon name={FINDING_KIND_TEXTS.address_reuse.icon} size={13} tone="warn" />
        )}
        {dustCount > 0 && (
          <Icon name={FINDING_KIND_TEXTS.dust_received.icon} size={13} tone="warn" />
        )}
      </View>
    </Touchable>
  );
}

function formatShare(valueSats: number, totalSats: number): string {
  const percent = (100 * valueSats) / Math.max(totalSats, 1);
  return percent < 1 ? '<1%' : `${Math.round(percent)}%`;
}

/** Takes for each line the first of its variants that fits the tile, and omits it if none does. */
function selectFittingLines(
  variantsByLine: readonly (readonly string[])[],
  { width, height }: Tile,
): string[] {
  return variantsByLine
    .flatMap(
      variants => variants.find(text => text.length * CHARACTER_WIDTH <= width - PADDING) ?? [],
    )
    .slice(0, Math.max(0, Math.floor((height - PADDING) / LINE_HEIGHT)));
}

function describeTile({ utxo, utxoCount, reusedCount, dustCount }: Tile, amount: string): string {
  const parts = utxo
    ? [`UTXO of ${amount}`, utxo.isReused && 'on a reused address', utxo.isDust && 'dust']
    : [
        `${formatCount(utxoCount, 'smaller UTXO')} of ${amount} in total`,
        reusedCount > 0 && `${formatInteger(reusedCount)} on reused addresses`,
        dustCount > 0 && `${formatInteger(dustCount)} dust`,
      ];
  return parts.filter(Boolean).join(', ');
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    paddingLeft: PADDING - 1,
    paddingTop: PADDING - 2,
    borderWidth: 1,
    borderRadius: 8,
    overflow: 'hidden',
  },
  flags: { position: 'absolute', right: 4, bottom: 3, flexDirection: 'row', gap: 1 },
});
