import { computeStaleTipHours } from '../../../../../src/core/domain/source/staleTip';

describe('computeStaleTipHours', () => {
  it.each([
    [-60, null],
    [179, null],
    [180, 3],
    [3000, 50],
  ])('for a tip that is %i minutes old returns %s', (ageMinutes, expectedHours) => {
    const tipTime = 1_700_000_000;

    expect(computeStaleTipHours(tipTime, (tipTime + ageMinutes * 60) * 1000)).toBe(expectedHours);
  });
});
