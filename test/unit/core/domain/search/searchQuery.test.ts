import { TEST_VECTOR_PHRASE } from '../../../../../dev/fakes/secretVectors';
import {
  matchesNoteText,
  parseSearchQuery,
} from '../../../../../src/core/domain/search/searchQuery';
import { matchError } from '../../../../support/matchError';

const TXID = 'f91d0a8a78462bc59398f2c5d7a84fcff491c26ba54c4833478b202796c8aafd';
const ADDRESS = 'bc1qcr8te4kr609gcawutmrza0j4xv80jy8z306fyu';

describe('parseSearchQuery', () => {
  it('returns null for blank text', () => {
    expect(parseSearchQuery(' \n')).toBeNull();
  });

  it('reads an upper-case txid prefix with surrounding whitespace', () => {
    expect(parseSearchQuery(' F91D0A\r\n').txidPrefix).toBe('f91d0a');
  });

  it('reads an outpoint and its txid', () => {
    expect(parseSearchQuery(`${TXID}:12`)).toMatchObject({
      txidPrefix: TXID,
      outpoint: { txid: TXID, vout: 12 },
    });
  });

  it.each([
    ADDRESS.toUpperCase(),
    `BITCOIN:${ADDRESS.toUpperCase()}?amount=0.1`,
    ADDRESS.replace(/.{4}/g, '$& '),
  ])('reads the address in %s', text => {
    expect(parseSearchQuery(text).addressPart).toBe(ADDRESS);
  });

  it('does not read SQL wildcards as part of an address', () => {
    expect(parseSearchQuery('bc1q%_').addressPart).toBeNull();
  });

  it('rejects a recovery phrase', () => {
    expect(() => parseSearchQuery(TEST_VECTOR_PHRASE)).toThrow(matchError('secret_rejected'));
  });
});

describe('matchesNoteText', () => {
  it.each([
    ['café', 'CAFÉ Central', true],
    ['cafe\u0301', 'Café', true],
    ['ЗАРПЛАТА', 'зарплата за май', true],
    ['credito', 'Crédito', true],
    ['strasse', 'Hauptstraße', true],
    ['rent  may', 'Rent\nMay', true],
    ['50%', '50% deposit', true],
    ['5%t', '50% deposit', false],
    ['r_nt', 'Rent', false],
  ])('compares %s with %j: %s', (text, noteText, isExpectedMatch) => {
    expect(matchesNoteText(parseSearchQuery(text), noteText)).toBe(isExpectedMatch);
  });
});
