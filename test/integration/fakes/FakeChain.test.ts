import { computeWalletState } from '../../../dev/fakes/computeWalletState';
import { FakeChain } from '../../../dev/fakes/FakeChain';
import { SampleWallet } from '../../../dev/fakes/SampleWallet';
import { loadExpectedState, loadSnapshot } from '../../fixtures/regtest';

const wallet = new SampleWallet('Savings');
const address = wallet.getAddress('receive', 0);
const scriptHash = wallet.getScriptHash('receive', 0);

it("computes Bitcoin Core's balances, nets and fees for the recorded wallets", () => {
  const chain = FakeChain.fromSnapshot(loadSnapshot('reorg'));
  const indexByTxid = transactions => Object.fromEntries(transactions.map(tx => [tx.txid, tx]));

  for (const expected of Object.values<any>(loadExpectedState('reorg').wallets)) {
    const state = computeWalletState(
      chain,
      expected.addresses.map(entry => entry.address),
    );

    expect(state.confirmedSats).toBe(expected.confirmedTotalSats);
    expect(state.pendingSats).toBe(expected.pendingTotalSats);
    expect(state.transactions).toHaveLength(expected.transactions.length);
    expect(indexByTxid(expected.transactions)).toMatchObject(
      indexByTxid(
        state.transactions.map(({ blockHeight, ...tx }) => ({ ...tx, height: blockHeight })),
      ),
    );
  }
});

it('links the headers around a payment at height 800005 with tip 800010', () => {
  const chain = new FakeChain();
  const txid = chain.payAddress(address, 50_000);

  chain.mineBlock({ height: 800_005 });
  chain.mineToHeight(800_010);

  expect(chain.getHistory(scriptHash)).toEqual([{ txid, height: 800_005 }]);
  for (let height = 800_000; height <= 800_010; height += 1) {
    expect(chain.getBlock(height).previousHash).toBe(chain.getBlock(height - 1).hash);
  }
});

it('evicts a replaced transaction and its child', () => {
  const chain = new FakeChain();
  const txid = chain.payAddress(address, 50_000);
  chain.addTransaction([{ txid, vout: 0 }], [{ valueSats: 49_000 }]);

  const replacementTxid = chain.replaceTransaction(txid, [{ address, valueSats: 40_000 }]);

  expect(chain.getHistory(scriptHash)).toEqual([{ txid: replacementTxid, height: 0 }]);
});

it('keeps the history and changes the block hash in a reorg at the same height', () => {
  const chain = new FakeChain();
  const txid = chain.payAddress(address, 50_000);
  const replacedBlock = chain.mineBlock();

  chain.reorganize();

  expect(chain.getHistory(scriptHash)).toEqual([{ txid, height: replacedBlock.height }]);
  expect(chain.tip.hash).not.toBe(replacedBlock.hash);
});

it('notifies once of a reorg that drops a transaction', () => {
  const chain = new FakeChain();
  const txid = chain.payAddress(address, 50_000);
  chain.mineBlocks(2);
  const changes = [];
  chain.subscribe(change => changes.push([change.hasNewTip, change.scriptHashes.has(scriptHash)]));

  chain.reorganize({ depth: 2, droppedTxids: [txid] });

  expect(changes).toEqual([[true, true]]);
  expect(chain.getHistory(scriptHash)).toEqual([]);
});

it('gives a P2WPKH payment with change its usual 141 vbytes', () => {
  const chain = new FakeChain();

  expect(chain.getTransaction(chain.payAddress(address, 50_000)).vsize).toBe(141);
});
