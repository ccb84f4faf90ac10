import { FakeChain } from '../../../dev/fakes/FakeChain';
import {
  loadScenarios,
  loadSnapshot,
  loadWallets,
  loadExpectedState,
} from '../../fixtures/regtest';
import { startServer } from '../../support/startServer';
import { SyncHarness } from '../../support/syncHarness';

const WALLETS = loadWallets();
const SCENARIOS = loadScenarios();
const CORE_WALLETS = loadExpectedState('confirmed').wallets;
const statesByName = {};

beforeAll(async () => {
  const chain = FakeChain.fromSnapshot(loadSnapshot('confirmed'));
  const harness = await SyncHarness.start(await startServer({ chain }));
  for (const { name, descriptors } of WALLETS) {
    statesByName[name] = await harness.syncOnce(await harness.addWallet(descriptors.multipath, 40));
  }
});

function listRefIds(walletName, kind) {
  const findings = statesByName[walletName].findings.filter(finding => finding.kind === kind);
  return findings.map(finding => finding.refId).sort();
}

it.each([
  ['round-payment', 'round_payment', true],
  ['round-receive', 'round_payment', false],
  ['round-change', 'round_payment', false],
  ['self-transfer', 'round_payment', false],
  ['op-return-output', 'round_payment', false],
  ['coinjoin', 'round_payment', false],
  ['consolidation', 'merged_inputs', true],
  ['two-inputs-one-address', 'merged_inputs', false],
  ['foreign-output-546-sats', 'dust_received', true],
  ['foreign-output-999-sats', 'dust_received', true],
  ['foreign-output-1000-sats', 'dust_received', false],
  ['own-change-below-1000', 'dust_received', false],
  ['foreign-dust-spent', 'dust_received', false],
])('scenario %s has a %s finding: %s', (scenarioName, kind, isExpected) => {
  const { wallets, txids } = SCENARIOS.find(scenario => scenario.name === scenarioName);
  const refIds = listRefIds(wallets[0], kind);

  expect(refIds.some(refId => txids.some(txid => refId.startsWith(txid)))).toBe(isExpected);
});

describe.each(WALLETS.map(wallet => wallet.name))('wallet %s', name => {
  const { addresses, transactions } = CORE_WALLETS[name];

  it('has address_reuse on every address with more than one output', () => {
    const reused = addresses.filter(address => address.receivingOutputCount > 1);

    expect(listRefIds(name, 'address_reuse')).toEqual(reused.map(item => item.address).sort());
  });

  it('has merged_inputs on every transaction that spends from two or more addresses', () => {
    const merging = transactions.filter(transaction => transaction.ownInputAddressCount >= 2);

    expect(listRefIds(name, 'merged_inputs')).toEqual(merging.map(item => item.txid).sort());
  });

  it('has one running total per block with a transaction', () => {
    const mined = transactions.filter(transaction => transaction.height !== null);
    const blockTimes = new Map<number, number>(mined.map(item => [item.height, item.blockTime]));
    const expected = [...blockTimes].map(([blockHeight, blockTime]) => ({
      blockHeight,
      blockTime,
      balanceSats: mined
        .filter(item => item.height <= blockHeight)
        .reduce((total, item) => total + item.netSats, 0),
    }));

    expect(statesByName[name].balanceHistory).toEqual(expected);
  });
});
