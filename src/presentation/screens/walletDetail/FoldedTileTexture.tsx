import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';
import type { UtxoTile } from '../../../core/domain/charts/utxoMap';
import { BRAND_AMBER } from '../../../shared/theme/colors';

const CELL_PITCH = 11;
const CELL_SIZE = 9;
const INSET = 6;
const FLAG_ROW_HEIGHT = 18;

interface FoldedTileTextureProps {
  readonly tile: UtxoTile<unknown>;
  /** The height that the tile's text takes at its top. */
  readonly textHeight: number;
}

/** A decorative grid with at most one cell per UTXO. Renders nothing below two rows. */
export function FoldedTileTexture({
  tile,
  textHeight,
}: FoldedTileTextureProps): ReactElement | null {
  const patternId = useId();
  const top = textHeight + INSET;
  const columnCount = Math.floor((tile.width - 2 * INSET) / CELL_PITCH);
  const bottom = tile.reusedCount + tile.dustCount > 0 ? FLAG_ROW_HEIGHT : INSET;
  const rowCount = Math.floor(
    Math.min((tile.height - top - bottom) / CELL_PITCH, tile.utxoCount / columnCount),
  );
  if (Math.min(columnCount, rowCount) < 2) {
    return null;
  }
  const size = { width: columnCount * CELL_PITCH, height: rowCount * CELL_PITCH };
  return (
    <Svg {...size} aria-hidden style={[styles.texture, { top }]}>
      <Defs>
        <Pattern
          id={patternId}
          patternUnits="userSpaceOnUse"
          width={CELL_PITCH}
          height={CELL_PITCH}
        >
          <Rect width={CELL_SIZE} height={CELL_SIZE} rx={2} fill={BRAND_AMBER} fillOpacity={0.28} />
        </Pattern>
      </Defs>
      <Rect {...size} fill={`url(#${patternId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  texture: { position: 'absolute', left: INSET, pointerEvents: 'none' },
});
