import { TEST_VECTOR_PHRASE } from '../../../../../dev/fakes/secretVectors';
import { formatLabels } from '../../../../../src/core/domain/notes/bip329';
import { matchError } from '../../../../support/matchError';
import { parseLabels } from '../../../../support/parseLabels';

const TXID = 'ab'.repeat(32);
const ADDRESS = 'bc1qcr8te4kr609gcawutmrza0j4xv80jy8z306fyu';
const TX_RECORD = { type: 'tx', ref: TXID, label: 'Rent' };
const TX_LINE = JSON.stringify(TX_RECORD);

describe('parsing BIP-329', () => {
  it('ignores a byte order mark, CRLF and blank lines', () => {
    expect(parseLabels(`\ufeff${TX_LINE}\r\n\r\n  ${TX_LINE}\r\n`)).toEqual(
      parseLabels(`${TX_LINE}\n${TX_LINE}`),
    );
  });

  it("ignores Sparrow's additional fields", () => {
    const line = JSON.stringify({ ...TX_RECORD, origin: 'wpkh([73c5da0a/84h/0h/0h])', fee: 141 });

    expect(parseLabels(line).records).toEqual([TX_RECORD]);
  });

  it.each([
    ['tx', TXID],
    ['output', `${TXID}:1`],
    ['addr', ADDRESS],
  ])('converts an upper-case %s ref to lower case', (type, ref) => {
    const line = JSON.stringify({ type, ref: ref.toUpperCase(), label: 'Rent' });

    expect(parseLabels(line).records[0].ref).toBe(ref);
  });

  it.each([
    { type: 'output', ref: `${TXID}:0`, spendable: false },
    { type: 'tx', ref: TXID, label: null },
    { type: 'tx', ref: TXID, label: ' ' },
    { type: 'pubkey', ref: '02ab', label: 'Key' },
  ])('counts %j as skipped', record => {
    expect(parseLabels(JSON.stringify(record))).toEqual({
      records: [],
      skippedCount: 1,
      malformedLineNumbers: [],
    });
  });

  it.each([
    'My labels',
    '{"type":"tx","ref":',
    'null',
    JSON.stringify({ ...TX_RECORD, ref: 'abcd' }),
    JSON.stringify({ ...TX_RECORD, type: 'addr' }),
    JSON.stringify({ ...TX_RECORD, label: 7 }),
  ])('reports the number of the line %s and keeps the other lines', line => {
    expect(parseLabels(`${TX_LINE}\n\n${line}\n${TX_LINE}`)).toEqual({
      records: [TX_RECORD, TX_RECORD],
      skippedCount: 0,
      malformedLineNumbers: [3],
    });
  });

  it.each([
    ['blank text', ' \r\n', 'labels_empty'],
    ['CSV', `Reference,Label\n${TXID},Rent`, 'labels_malformed'],
    ['more than 8 MiB', ' '.repeat(8 * 1024 * 1024 + 1), 'labels_too_large'],
    [
      'a phrase as a label',
      JSON.stringify({ ...TX_RECORD, label: TEST_VECTOR_PHRASE }),
      'secret_rejected',
    ],
    ['a phrase with one word per line', TEST_VECTOR_PHRASE.replace(/ /g, '\n'), 'secret_rejected'],
  ])('rejects %s', (_, text, code) => {
    expect(() => parseLabels(text)).toThrow(matchError(code));
  });

  it('reads back quotes, line breaks and emoji from formatLabels', () => {
    const text = 'Said "hi"\\\n🏠 \u2028.';

    const labelsText = formatLabels([{ walletId: 'w', refType: 'address', refId: ADDRESS, text }]);

    expect(parseLabels(labelsText).records).toEqual([{ type: 'addr', ref: ADDRESS, label: text }]);
  });
});
