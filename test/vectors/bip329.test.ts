import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { formatLabels, LABEL_TYPES } from '../../src/core/domain/notes/bip329';
import { parseLabels } from '../support/parseLabels';

const vector = JSON.parse(
  readFileSync(join(process.env.VECTORS_DIRECTORY, 'bip-329.json'), 'utf8'),
);
const supportedRecords = vector.records
  .filter(record => LABEL_TYPES.includes(record.type))
  .map(({ type, ref, label }) => ({ type, ref, label }));

describe('BIP-329 test vector', () => {
  it('reads the tx, addr, input and output records', () => {
    const { records } = parseLabels(vector.jsonl);

    expect(records).toHaveLength(5);
    expect(records).toEqual(supportedRecords);
  });

  it('skips the pubkey, xpub and spscan records without reporting a malformed line', () => {
    expect(parseLabels(vector.jsonl)).toMatchObject({ skippedCount: 3, malformedLineNumbers: [] });
  });

  it('writes the tx, addr and output records as the vector has them', () => {
    const refTypes = { tx: 'tx', addr: 'address', output: 'utxo' };
    const expectedRecords = supportedRecords.filter(record => record.type in refTypes);
    const notes = expectedRecords.map(({ type, ref, label }) => ({
      walletId: 'wallet',
      refType: refTypes[type],
      refId: ref,
      text: label,
    }));

    const lines = formatLabels(notes).trimEnd().split('\n');

    expect(lines.map(line => JSON.parse(line))).toEqual(expectedRecords);
  });
});
