import {
  countConfirmations,
  isImmatureCoinbase,
} from '../../../../../src/core/domain/transaction/confirmations';

it('returns 6 confirmations when tipHeight is 800010 and blockHeight is 800005', () => {
  expect(countConfirmations(800_005, 800_010)).toBe(6);
});

it('returns 0 confirmations for a mempool transaction', () => {
  expect(countConfirmations(null, 800_010)).toBe(0);
});

it.each([
  [99, true],
  [100, false],
])('treats a coinbase with %i confirmations as immature: %s', (confirmationCount, expected) => {
  expect(isImmatureCoinbase(true, confirmationCount)).toBe(expected);
});
