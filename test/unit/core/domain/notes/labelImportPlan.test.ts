import { planLabelImport } from '../../../../../src/core/domain/notes/labelImportPlan';

const TXID = 'ab'.repeat(32);

describe('planLabelImport', () => {
  const target = { walletId: 'w', refType: 'utxo', refId: `${TXID}:0` };

  function planImport(records, storedNotes = []) {
    const matches = records.map(record => ({ record, target }));
    const labels = { records, skippedCount: 0, malformedLineNumbers: [] };
    return planLabelImport(labels, matches, storedNotes);
  }

  it('marks a label of more than 200 characters as truncated', () => {
    const plan = planImport([{ type: 'output', label: 'é'.repeat(201) }]);

    expect(plan.additions).toMatchObject([{ text: 'é'.repeat(200), isTruncated: true }]);
  });

  it('lists a different stored note as a replacement', () => {
    const plan = planImport([{ type: 'output', label: 'New' }], [{ ...target, text: 'Old' }]);

    expect(plan).toMatchObject({
      additions: [],
      replacements: [{ text: 'New', previousText: 'Old' }],
    });
  });

  it('counts an equal stored note as unchanged', () => {
    const plan = planImport([{ type: 'output', label: 'Same' }], [{ ...target, text: 'Same' }]);

    expect(plan).toMatchObject({ additions: [], replacements: [], unchangedCount: 1 });
  });

  it('prefers the output record to the record of the input that spends it', () => {
    const plan = planImport([
      { type: 'output', label: 'Salary (received)' },
      { type: 'input', label: 'Rent (input)' },
    ]);

    expect(plan).toMatchObject({ additions: [{ text: 'Salary (received)' }], skippedCount: 1 });
  });
});
