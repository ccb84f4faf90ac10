import { TEST_VECTOR_PHRASE } from '../../../../../dev/fakes/secretVectors';
import { parseAmountQuery } from '../../../../../src/core/domain/search/parseAmountQuery';
import {
  matchesNoteText,
  parseSearchQuery,
} from '../../../../../src/core/domain/search/searchQuery';

const TXID = 'f91d0a8a78462bc59398f2c5d7a84fcff491c26ba54c4833478b202796c8aafd';
const ADDRESS = 'bc1qcr8te4kr609gcawutmrza0j4xv80jy8z306fyu';

describe('parseAmountQuery', () => {
  it.each([
    ['48,215,000 sats', [48_215_000]],
    ['48.215.000 SATS', [48_215_000]],
    ["48'215'000 tsats", [48_215_000]],
    ['0.48 215 000 BTC', [48_215_000]],
    ['0.48\u202f215\u202f000', [48_215_000]],
    ['−0.02 002 496 tBTC', [2_002_496]],
    ['+0,005', [500_000]],
    ['.5btc', [50_000_000]],
    ['₿0.1', [10_000_000]],
    ['0.29 btc', [29_000_000]],
    ['1,000.5 BTC', [100_050_000_000]],
    ['1.5k sats', [1_500]],
    ['1.5M sats', [1_500_000]],
    ['2 mBTC', [200_000]],
    ['100 bits', [10_000]],
    ['BTC 0.01', [1_000_000]],
    ['0,01 ₿', [1_000_000]],
    ['–５０００ sats', [5_000]],
    ['2', [2, 200_000_000]],
    ['21,000,000.00 000 000 BTC', [2_100_000_000_000_000]],
  ])('reads %s as %j', (text, expectedSats) => {
    expect(parseAmountQuery(text)).toEqual(expectedSats);
  });

  it.each(['', '0', '.', 'sats', '1.5 sats', '0.000000001', '1,2,3', '12 apples', '9'.repeat(40)])(
    'finds no amount in "%s"',
    text => {
      expect(parseAmountQuery(text)).toEqual([]);
    },
  );
});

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
    expect(() => parseSearchQuery(TEST_VECTOR_PHRASE)).toThrow(
      expect.objectContaining({ code: 'secret_rejected' }),
    );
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
