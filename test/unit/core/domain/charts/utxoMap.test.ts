import fc from 'fast-check';
import { layOutUtxoMap, MAXIMUM_TILE_COUNT } from '../../../../../src/core/domain/charts/utxoMap';

const SIZE = { width: 350, height: 150 };
const sumValues = values => values.reduce((total, value) => total + value, 0);

function layOutValues(values) {
  const utxos = [...values]
    .sort((a, b) => b - a)
    .map(valueSats => ({ valueSats, isReused: false, isDust: valueSats < 1_000 }));
  const totals = {
    utxoCount: utxos.length,
    valueSats: sumValues(values),
    reusedCount: 0,
    dustCount: utxos.filter(utxo => utxo.isDust).length,
  };
  return layOutUtxoMap(utxos.slice(0, MAXIMUM_TILE_COUNT), totals, SIZE);
}

describe('layOutUtxoMap', () => {
  it('returns no tiles for no UTXOs', () => {
    expect(layOutValues([])).toEqual([]);
  });

  it.each([50_000, 0])('fills the map with a single UTXO of %i sats', valueSats => {
    expect(layOutValues([valueSats])).toMatchObject([{ utxo: { valueSats }, x: 0, y: 0, ...SIZE }]);
  });

  it('makes areas proportional to values', () => {
    const [large, small] = layOutValues([300_000, 100_000]).map(tile => tile.width * tile.height);

    expect(large / small).toBeCloseTo(3, 0);
  });

  it('folds 1500 small UTXOs into one tile that counts their dust', () => {
    const tiles = layOutValues([90_000_000, ...Array(1_490).fill(2_000), ...Array(10).fill(546)]);

    expect(tiles).toMatchObject([
      { utxoCount: 1, valueSats: 90_000_000 },
      { utxo: null, utxoCount: 1_500, valueSats: 2_985_460, dustCount: 10 },
    ]);
  });

  it('keeps the largest UTXOs separate when all of them are small', () => {
    const tiles = layOutValues(Array(1_500).fill(2_000));

    expect(tiles.map(tile => tile.utxoCount)).toEqual([...Array(6).fill(1), 1_494]);
  });

  it('gives a single small UTXO its own enlarged tile', () => {
    const [, tile] = layOutValues([90_000_000, 546]);

    expect(tile.utxo).toMatchObject({ valueSats: 546 });
    expect(tile.width * tile.height).toBeGreaterThan(1_000);
  });

  it('represents every UTXO once, inside the map', () => {
    const valueLists = fc.array(fc.nat(1e9), { minLength: 1, maxLength: 120, size: 'max' });

    fc.assert(
      fc.property(valueLists, values => {
        const tiles = layOutValues(values);

        expect(sumValues(tiles.map(tile => tile.utxoCount))).toBe(values.length);
        expect(sumValues(tiles.map(tile => tile.valueSats))).toBe(sumValues(values));
        expect(Math.max(...tiles.map(tile => tile.x + tile.width))).toBe(SIZE.width);
        expect(Math.max(...tiles.map(tile => tile.y + tile.height))).toBe(SIZE.height);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
