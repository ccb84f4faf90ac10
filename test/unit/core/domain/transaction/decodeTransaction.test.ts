import { Transaction } from 'bitcoinjs-lib';
import { encodeAddress } from '../../../../../src/core/domain/descriptor/addressEncoding';
import {
  decodeTransaction,
  verifyTransaction,
} from '../../../../../src/core/domain/transaction/decodeTransaction';
import { loadDecodedTransactions, loadSnapshot } from '../../../../fixtures/regtest';
import { matchError } from '../../../../support/matchError';

function buildTransactionPaying(valueSats: bigint) {
  const transaction = new Transaction();
  transaction.addInput(new Uint8Array(32).fill(1), 0);
  transaction.addOutput(Uint8Array.of(0x51), valueSats);
  return transaction;
}

it('decodes every regtest wallet transaction as Bitcoin Core does', () => {
  const coreTransactions = loadDecodedTransactions();
  const rawHexes = loadSnapshot('reorg').blocks.flatMap(block => block.transactions);
  const walletTransactions = rawHexes
    .map(rawHex => ({ rawHex, txid: Transaction.fromHex(rawHex).getId() }))
    .filter(({ txid }) => txid in coreTransactions);
  expect(walletTransactions.length).toBeGreaterThan(80);

  for (const { txid, rawHex } of walletTransactions) {
    const { vsize, inputs, outputs } = verifyTransaction(txid, decodeTransaction(rawHex));

    const core = coreTransactions[txid];
    expect({
      vsize,
      outpoints: inputs.map(input => input.outpoint),
      outputs: outputs.map(({ script, valueSats }) => [
        script,
        valueSats,
        encodeAddress(script, 'testnet'),
      ]),
    }).toEqual({
      vsize: core.vsize,
      outpoints: core.inputs
        .filter(input => !input.isCoinbase)
        .map(input => ({ txid: input.txid, vout: input.vout })),
      outputs: core.outputs.map(output => [output.scriptPubKey, output.valueSats, output.address]),
    });
  }
});

it('rejects a transaction that hashes to another txid', () => {
  const txid = buildTransactionPaying(1n).getId();

  expect(() =>
    verifyTransaction(txid, decodeTransaction(buildTransactionPaying(2n).toHex())),
  ).toThrow(matchError('transaction_invalid'));
});

it('rejects outputs above 21 million BTC', () => {
  const transaction = buildTransactionPaying(2_100_000_000_000_001n);

  expect(() =>
    verifyTransaction(transaction.getId(), decodeTransaction(transaction.toHex())),
  ).toThrow(matchError('transaction_invalid'));
});
