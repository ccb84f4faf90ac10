import {
  findAddressReuse,
  findMergedInputs,
  findReceivedDust,
  findRoundPayment,
} from '../../../../../src/core/domain/privacy/walletFindings';
import { buildWalletTransaction } from '../../../../support/buildWalletTransaction';

describe('findAddressReuse', () => {
  it('does not flag one receipt', () => {
    expect(findAddressReuse('address', 1)).toEqual([]);
  });

  it('warns of two receipts', () => {
    expect(findAddressReuse('address', 2)).toEqual([
      {
        kind: 'address_reuse',
        severity: 'warn',
        refType: 'address',
        refId: 'address',
        occurrenceCount: 2,
      },
    ]);
  });
});

describe('findMergedInputs', () => {
  it('does not flag two inputs from one address', () => {
    expect(
      findMergedInputs(
        buildWalletTransaction(
          [
            ['own0', 5],
            ['own0', 5],
          ],
          [['payee', 9]],
        ),
      ),
    ).toEqual([]);
  });

  it('reports inputs from two addresses as info', () => {
    expect(
      findMergedInputs(
        buildWalletTransaction(
          [
            ['own0', 5],
            ['own1', 5],
          ],
          [['payee', 9]],
        ),
      ),
    ).toEqual([
      { kind: 'merged_inputs', severity: 'info', refType: 'tx', refId: 'txid', occurrenceCount: 2 },
    ]);
  });
});

describe('findRoundPayment', () => {
  it('reports two round payments in one transaction once', () => {
    const transaction = buildWalletTransaction(
      [['own0', 301_000]],
      [
        ['payee', 100_000],
        ['payee', 200_000],
      ],
    );

    expect(findRoundPayment(transaction)).toEqual([
      { kind: 'round_payment', severity: 'info', refType: 'tx', refId: 'txid', occurrenceCount: 1 },
    ]);
  });

  it.each<[string, any, any]>([
    ['a multiple of 10000 sats', [['own0', 151_000]], [['payee', 150_000]]],
    [
      'round change',
      [['own0', 151_000]],
      [
        ['payee', 50_500],
        ['own1', 100_000],
      ],
    ],
    [
      'a 0-sat output',
      [['own0', 151_000]],
      [
        ['data', 0],
        ['own1', 150_500],
      ],
    ],
    [
      'a coinjoin',
      [['own0', 201_000], null],
      [
        ['peer', 200_000],
        ['own1', 200_000],
      ],
    ],
    [
      'a coinbase',
      [],
      [
        ['pool', 100_000],
        ['own0', 5_000],
      ],
    ],
  ])('does not flag %s', (_, inputs, outputs) => {
    expect(findRoundPayment(buildWalletTransaction(inputs, outputs))).toEqual([]);
  });
});

describe('findReceivedDust', () => {
  const utxo = { txid: 'txid', vout: 1, valueSats: 999, isFundedByWatchedWallet: false };

  it('warns of 999 sats from someone else', () => {
    expect(findReceivedDust(utxo)).toEqual([
      {
        kind: 'dust_received',
        severity: 'warn',
        refType: 'utxo',
        refId: 'txid:1',
        occurrenceCount: 1,
      },
    ]);
  });

  it('does not flag 1000 sats', () => {
    expect(findReceivedDust({ ...utxo, valueSats: 1_000 })).toEqual([]);
  });

  it('does not flag change below 1000 sats', () => {
    expect(findReceivedDust({ ...utxo, isFundedByWatchedWallet: true })).toEqual([]);
  });
});
