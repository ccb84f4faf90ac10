import { setUpInsights } from './setUpInsights';

async function setUpReviewedReuse() {
  const context = await setUpInsights();
  const txid = context.payReceiveIndex(0, 10_000);
  context.payReceiveIndex(0, 500_000);
  await context.syncOnce();
  const refId = context.wallet.getAddress('receive', 0);
  const target = { walletId: context.walletId, kind: 'address_reuse', refId };
  await context.services.privacyReview.setReviewed(target, true);
  return { ...context, txid, target };
}

describe('finding reviews', () => {
  it('keeps a review when the reused address is spent from', async () => {
    const { services, spendPayments, txid, syncOnce } = await setUpReviewedReuse();

    spendPayments([txid], [{ valueSats: 9_123 }]);
    await syncOnce();

    expect(await services.privacyReview.getOverview()).toMatchObject({
      openCounts: { warn: 0 },
      reviewedCount: 1,
    });
  });

  it('raises a reviewed address again after a third payment', async () => {
    const { services, payReceiveIndex, syncOnce } = await setUpReviewedReuse();

    payReceiveIndex(0, 20_000);
    await syncOnce();

    expect(await services.privacyReview.getOverview()).toMatchObject({
      reviewedCount: 0,
      groups: [{ findings: [{ occurrenceCount: 3, isReviewed: false }] }],
    });
  });

  it('reopens a finding when its review is undone', async () => {
    const { services, target } = await setUpReviewedReuse();

    await services.privacyReview.setReviewed(target, false);

    expect((await services.privacyReview.getOverview()).openCounts.warn).toBe(1);
  });
});

describe('privacy overview', () => {
  it('folds many findings of one kind and lists them in pages', async () => {
    const { services, walletId, payReceiveIndex, syncOnce } = await setUpInsights();
    const outpoints = [0, 1, 2, 3].map(index => `${payReceiveIndex(index, 546)}:0`);
    await syncOnce();
    const group = { walletId, kind: 'dust_received', isReviewed: false };

    const { groups } = await services.privacyReview.getOverview();
    const pages = await Promise.all(
      [0, 3].map(offset => services.privacyReview.listFindings(group, { offset, limit: 3 })),
    );

    expect(groups).toEqual([{ ...group, severity: 'warn', findingCount: 4, findings: null }]);
    expect(pages.flat().map(finding => finding.refId)).toEqual(outpoints.sort());
  });

  it('tells dust on a fresh address from dust on a used address', async () => {
    const { services, walletId, payReceiveIndex, syncOnce } = await setUpInsights();
    payReceiveIndex(0, 50_000);
    const txids = [payReceiveIndex(0, 546), payReceiveIndex(1, 800)];
    await syncOnce();

    const findings = await Promise.all(
      txids.map(txid => services.privacyReview.listFindingsOfRef(walletId, `${txid}:0`)),
    );

    expect(findings).toMatchObject([[{ isOnReusedAddress: true }], [{ isOnReusedAddress: false }]]);
  });

  it('reports the foreign inputs and the block time of a coinjoin', async () => {
    const { services, walletId, chain, payReceiveIndex, syncOnce } = await setUpInsights();
    const ownInputs = [0, 1].map(index => ({ txid: payReceiveIndex(index, 50_000), vout: 0 }));
    const txid = chain.addTransaction(
      [...ownInputs, { foreignSats: 100_000 }],
      [{ valueSats: 199_000 }],
    );
    const block = chain.mineBlock();
    await syncOnce();

    expect(await services.privacyReview.listFindingsOfRef(walletId, txid)).toMatchObject([
      { kind: 'merged_inputs', hasForeignInputs: true, blockTime: block.time },
    ]);
  });
});
