import { TEST_VECTOR_PHRASE } from '../../../../../dev/fakes/secretVectors';
import { parseNote, truncateNote } from '../../../../../src/core/domain/notes/noteRules';
import { matchError } from '../../../../support/matchError';

describe('parseNote', () => {
  it('trims the text and normalizes line endings', () => {
    expect(parseNote('  Rent\r\nMay ')).toBe('Rent\nMay');
  });

  it('returns null for blank text', () => {
    expect(parseNote(' \n ')).toBeNull();
  });

  it('accepts 200 code points that take 400 UTF-16 units', () => {
    expect(parseNote('🏠'.repeat(200))).toBe('🏠'.repeat(200));
  });

  it('rejects 201 code points', () => {
    expect(() => parseNote('é'.repeat(201))).toThrow(matchError('note_too_long'));
  });

  it('rejects a recovery phrase inside other text', () => {
    expect(() => parseNote(`Backup: ${TEST_VECTOR_PHRASE}`)).toThrow(matchError('secret_rejected'));
  });
});

describe('truncateNote', () => {
  it('does not split a surrogate pair', () => {
    expect(truncateNote(`x${'🏠'.repeat(200)}`)).toBe(`x${'🏠'.repeat(199)}`);
  });
});
