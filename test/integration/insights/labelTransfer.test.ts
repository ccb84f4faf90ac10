import { setUpInsights } from './setUpInsights';

function formatLines(records) {
  return records.map(record => JSON.stringify(record)).join('\n');
}

async function setUpLabels() {
  const context = await setUpInsights();
  const { services, walletId, wallet, payReceiveIndex, spendPayments, syncOnce } = context;
  const txid = payReceiveIndex(0, 500_000);
  const spendTxid = spendPayments([txid], [{ valueSats: 499_000 }]);
  await syncOnce();
  const targets = [
    { walletId, refType: 'tx', refId: txid },
    { walletId, refType: 'address', refId: wallet.getAddress('receive', 0) },
    { walletId, refType: 'utxo', refId: `${txid}:0` },
  ];
  const readNotes = () => Promise.all(targets.map(target => services.notes.getNote(target)));
  const planImport = text => services.labelTransfer.planImport(walletId, text);
  return { ...context, txid, spendTxid, targets, readNotes, planImport };
}

describe('label transfer', () => {
  it('restores deleted notes from its own export', async () => {
    const { services, walletId, targets, readNotes, planImport } = await setUpLabels();
    const texts = ['Salary "May"', 'Für Zoë\n🏠', 'x'.repeat(200)];
    await Promise.all(targets.map((target, i) => services.notes.saveNote(target, texts[i])));
    const exportedText = await services.labelTransfer.exportLabels(walletId);
    await Promise.all(targets.map(target => services.notes.saveNote(target, '')));

    const plan = await planImport(exportedText);
    expect(await readNotes()).toEqual([null, null, null]);
    await services.labelTransfer.applyImport(plan, { replacesNotes: false });

    expect(await readNotes()).toEqual(texts);
  });

  it('attaches an input label to the output that the input spends', async () => {
    const { spendTxid, targets, planImport } = await setUpLabels();

    const plan = await planImport(
      formatLines([{ type: 'input', ref: `${spendTxid}:0`, label: 'Rent' }]),
    );

    expect(plan.additions).toMatchObject([{ ...targets[2], text: 'Rent' }]);
  });

  it("does not match the payer's input, the payer's change or an unknown txid", async () => {
    const { txid, planImport } = await setUpLabels();

    const plan = await planImport(
      formatLines([
        { type: 'input', ref: `${txid}:0`, label: 'A' },
        { type: 'output', ref: `${txid}:1`, label: 'B' },
        { type: 'tx', ref: 'ab'.repeat(32), label: 'C' },
      ]),
    );

    expect(plan).toMatchObject({ additions: [], unmatchedCount: 3 });
  });

  it.each([
    [false, 'Mine'],
    [true, 'Theirs'],
  ])('with replacesNotes %s leaves the note "%s"', async (replacesNotes, expectedText) => {
    const { services, txid, targets, planImport } = await setUpLabels();
    await services.notes.saveNote(targets[0], 'Mine');
    const plan = await planImport(formatLines([{ type: 'tx', ref: txid, label: 'Theirs' }]));

    await services.labelTransfer.applyImport(plan, { replacesNotes });

    expect(await services.notes.getNote(targets[0])).toBe(expectedText);
  });

  it('saves no note when a later one fails', async () => {
    const { services, txid, readNotes, planImport } = await setUpLabels();
    const plan = await planImport(formatLines([{ type: 'tx', ref: txid, label: 'Salary' }]));
    const [note] = plan.additions;
    const fillers = Array.from({ length: 500 }, (_, index) => ({ ...note, refId: `${index}` }));
    const additions = [note, ...fillers, { ...note, walletId: 'deleted wallet' }];

    await expect(
      services.labelTransfer.applyImport({ ...plan, additions }, { replacesNotes: false }),
    ).rejects.toMatchObject({ message: expect.stringContaining('FOREIGN KEY') });

    expect(await readNotes()).toEqual([null, null, null]);
  });
});
