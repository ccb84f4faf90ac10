import {
  classifyTransaction,
  identifyFeePayer,
} from '../../../../../src/core/domain/transaction/classifyTransaction';

const INCOMING = { isCoinbase: false, inputCount: 2, ownInputCount: 0, netSats: 500, feeSats: 10 };
const OUTGOING = { ...INCOMING, ownInputCount: 2, netSats: -510 };
const COLLABORATIVE = { ...INCOMING, ownInputCount: 1 };
const COINBASE = { ...INCOMING, isCoinbase: true, inputCount: 0, feeSats: null };

const buildPeers = (netSats, ownInputCount) => [{ walletLabel: 'Cold', netSats, ownInputCount }];

describe('classifyTransaction', () => {
  it.each([
    ['no own input', INCOMING, [], 'received'],
    ['only own inputs', OUTGOING, [], 'sent'],
    ['a net amount equal to the fee', { ...OUTGOING, netSats: -10 }, [], 'self'],
    ['own and foreign inputs', COLLABORATIVE, [], 'collaborative'],
    ['a coinbase', COINBASE, [], 'mined'],
    ['a payment that also pays another watched wallet', INCOMING, buildPeers(70, 0), 'received'],
    ['inputs that a watched wallet owns only in part', INCOMING, buildPeers(-70, 1), 'received'],
    ['a batch that pays a watched wallet among others', OUTGOING, buildPeers(200, 0), 'sent'],
  ])('classifies %s', (_name, transaction, peers, expectedKind) => {
    expect(classifyTransaction(transaction, peers)).toEqual({ kind: expectedKind });
  });

  it('names the watched wallet that owns every input', () => {
    expect(classifyTransaction(INCOMING, buildPeers(-510, 2))).toEqual({
      kind: 'transfer_in',
      peerLabel: 'Cold',
    });
  });

  it('names the watched wallet that received the whole payment', () => {
    expect(classifyTransaction(OUTGOING, buildPeers(500, 0))).toEqual({
      kind: 'transfer_out',
      peerLabel: 'Cold',
    });
  });
});

describe('identifyFeePayer', () => {
  it.each([
    ['wallet', OUTGOING],
    ['sender', INCOMING],
    ['shared', COLLABORATIVE],
    ['none', COINBASE],
  ])('returns %s', (expectedPayer, transaction) => {
    expect(identifyFeePayer(transaction)).toBe(expectedPayer);
  });
});
