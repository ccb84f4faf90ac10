import { selectGapLimit } from '../../../../../src/core/domain/import/selectGapLimit';

describe('selectGapLimit', () => {
  it('prefers chosenGapLimit to proposedGapLimit', () => {
    expect(selectGapLimit({ proposedGapLimit: 64 }, 30)).toBe(30);
  });

  it('returns proposedGapLimit when chosenGapLimit is null', () => {
    expect(selectGapLimit({ proposedGapLimit: 64 }, null)).toBe(64);
  });

  it('returns 20 when both are null', () => {
    expect(selectGapLimit({ proposedGapLimit: null }, null)).toBe(20);
  });
});
