import { hierarchy, treemap, treemapSquarify } from 'd3-hierarchy';

/** More tiles than this never fit on a phone, so callers need load no more UTXOs. */
export const MAXIMUM_TILE_COUNT = 40;

const MINIMUM_TILE_AREA = 44 * 44;
/** When even the largest UTXO is too small for a tile, this many get an enlarged one. */
const FALLBACK_TILE_COUNT = 6;
const FALLBACK_AREA_FACTOR = 2;
const TILE_GAP = 3;

export interface MappedUtxo {
  readonly valueSats: number;
  readonly isReused: boolean;
  readonly isDust: boolean;
}

export interface UtxoTotals {
  readonly utxoCount: number;
  readonly valueSats: number;
  readonly reusedCount: number;
  readonly dustCount: number;
}

/** `utxo` is null for the tile that stands for all the small UTXOs. */
export interface TileContent<Item> extends UtxoTotals {
  readonly utxo: Item | null;
}

export interface UtxoTile<Item> extends TileContent<Item> {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

/**
 * `largestUtxos` is in descending value order, and `totals` covers every UTXO. Areas are
 * proportional to values, except that a tile too small to tap is enlarged.
 */
export function layOutUtxoMap<Item extends MappedUtxo>(
  largestUtxos: readonly Item[],
  totals: UtxoTotals,
  size: { readonly width: number; readonly height: number },
): UtxoTile<Item>[] {
  // At least 1, so that UTXOs without value still get an area.
  const minimumSats = Math.max(
    1,
    (totals.valueSats * MINIMUM_TILE_AREA) / (size.width * size.height),
  );
  const largeCount = largestUtxos.filter(utxo => utxo.valueSats >= minimumSats).length;
  const contents = foldSmallUtxos(largestUtxos, totals, largeCount || FALLBACK_TILE_COUNT);
  const minimumWeight = largeCount > 0 ? minimumSats : minimumSats * FALLBACK_AREA_FACTOR;
  const root = hierarchy<TileContent<Item> | null>(null, content => (content ? null : contents));
  root.sum(content => (content ? Math.max(content.valueSats, minimumWeight) : 0));

  return treemap<TileContent<Item> | null>()
    .tile(treemapSquarify.ratio(1))
    .size([size.width, size.height])
    .paddingInner(TILE_GAP)
    .round(true)(root)
    .leaves()
    .flatMap(({ data, x0, y0, x1, y1 }) =>
      data ? [{ ...data, x: x0, y: y0, width: x1 - x0, height: y1 - y0 }] : [],
    );
}

function foldSmallUtxos<Item extends MappedUtxo>(
  largestUtxos: readonly Item[],
  totals: UtxoTotals,
  separateCount: number,
): TileContent<Item>[] {
  const separate = largestUtxos.slice(0, separateCount).map(toTileContent);
  const remainder = separate.reduce(subtractTotals, totals);
  if (remainder.utxoCount === 0) {
    return separate;
  }
  const nextUtxo = largestUtxos[separate.length];
  return [
    ...separate,
    remainder.utxoCount === 1 && nextUtxo ? toTileContent(nextUtxo) : { ...remainder, utxo: null },
  ];
}

function toTileContent<Item extends MappedUtxo>(utxo: Item): TileContent<Item> {
  return {
    utxo,
    utxoCount: 1,
    valueSats: utxo.valueSats,
    reusedCount: Number(utxo.isReused),
    dustCount: Number(utxo.isDust),
  };
}

function subtractTotals(total: UtxoTotals, part: UtxoTotals): UtxoTotals {
  return {
    utxoCount: total.utxoCount - part.utxoCount,
    valueSats: total.valueSats - part.valueSats,
    reusedCount: total.reusedCount - part.reusedCount,
    dustCount: total.dustCount - part.dustCount,
  };
}
