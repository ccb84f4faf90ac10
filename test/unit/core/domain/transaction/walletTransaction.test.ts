import { buildWalletTransaction } from '../../../../support/buildWalletTransaction';

it('gives a payment with change a net of the payment plus the fee', () => {
  const transaction = buildWalletTransaction(
    [['own0', 100_000]],
    [
      ['payee', 30_000],
      ['own1', 69_000],
    ],
  );

  expect(transaction).toMatchObject({ netSats: -31_000, feeSats: 1_000 });
});

it('has no fee while a foreign input is unknown', () => {
  const transaction = buildWalletTransaction(
    [['own0', 102_000_000], null],
    [
      ['own1', 201_000_000],
      ['payer', 10_481_803],
    ],
  );

  expect(transaction).toMatchObject({ netSats: 99_000_000, feeSats: null });
});

it('has the whole fee once every input is known', () => {
  const transaction = buildWalletTransaction(
    [
      ['own0', 102_000_000],
      ['payer', 110_000_000],
    ],
    [
      ['own1', 201_000_000],
      ['payer', 10_481_803],
    ],
  );

  expect(transaction).toMatchObject({ netSats: 99_000_000, feeSats: 518_197 });
});

it('leaves the other participants of a coinjoin out of the net', () => {
  const transaction = buildWalletTransaction(
    [['own0', 400_000], ['own1', 189_000], null],
    [
      ['own2', 200_000],
      ['own3', 388_098],
      ['peer', 200_000],
    ],
  );

  expect(transaction.netSats).toBe(-902);
});

it('gives a coinbase transaction no fee', () => {
  expect(buildWalletTransaction([], [['own0', 312_500_000]])).toMatchObject({
    netSats: 312_500_000,
    feeSats: null,
  });
});
