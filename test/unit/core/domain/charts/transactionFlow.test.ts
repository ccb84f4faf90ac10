import { foldFlowEntries, layOutFlow } from '../../../../../src/core/domain/charts/transactionFlow';

function foldValues(values, ownIndexes = []) {
  return foldFlowEntries(
    values.map((valueSats, index) => ({
      index,
      valueSats,
      peerLabel: null,
      ownAddress: ownIndexes.includes(index) ? `address ${index}` : null,
    })),
  );
}

const sumThickness = bands => bands.reduce((total, band) => total + band.thickness, 0);

describe('foldFlowEntries', () => {
  it('keeps five entries separate and in order', () => {
    expect(foldValues([1, 5, 2, 4, 3]).map(group => group.entry.index)).toEqual([0, 1, 2, 3, 4]);
  });

  it('keeps the smallest of 2000 outputs separate when it is the wallet’s', () => {
    const groups = foldValues([...Array(1_999).fill(1_000), 1], [1_999]);

    expect(groups.slice(2)).toMatchObject([
      { entry: { index: 1_999 }, isMine: true },
      { entry: null, entryCount: 1_997, isMine: false, valueSats: 1_997_000 },
    ]);
  });

  it('folds the wallet’s entries apart from the others', () => {
    const groups = foldValues(Array(8).fill(10), [0, 1, 2, 3, 4]);

    expect(groups.slice(3)).toMatchObject([
      { entryCount: 2, isMine: true },
      { entryCount: 3, isMine: false },
    ]);
  });

  it('reports no value for a folded group with an unknown input', () => {
    expect(foldValues([9, 8, 7, 6, 5, null]).at(-1).valueSats).toBeNull();
  });
});

describe('layOutFlow', () => {
  it('adds the fee as the last output band', () => {
    const { outputs } = layOutFlow(foldValues([1_000], [0]), foldValues([600, 390], [1]), 10, 100);

    expect(outputs.map(band => band.kind)).toEqual(['foreign', 'mine', 'fee']);
  });

  it('gives both sides the same thickness where they meet', () => {
    const layout = layOutFlow(foldValues([700, 300]), foldValues([998, 1, 0]), 1, 100);

    expect(sumThickness(layout.inputs)).toBeCloseTo(sumThickness(layout.outputs));
  });

  it('sizes an unknown input by what the outputs need beyond the known inputs', () => {
    const { inputs } = layOutFlow(foldValues([500, null], [0]), foldValues([1_000]), null, 100);

    expect(inputs[1]).toMatchObject({ kind: 'unknown', thickness: inputs[0].thickness });
  });

  it('keeps a band of 0 sats visible', () => {
    const { outputs } = layOutFlow(foldValues([1_000]), foldValues([1_000, 0]), 0, 100);

    expect(outputs[1].thickness).toBeGreaterThan(1);
  });
});
