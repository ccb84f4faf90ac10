import fc from 'fast-check';
import { computeWalletState } from '../../../dev/fakes/computeWalletState';
import { setUpWallet, SyncHarness } from '../../support/syncHarness';
import { expectStateToMatchChain, sortByOutpoint } from '../../support/walletStates';

/** Every index stays within the first gap window, whatever is dropped. */
const addressIndex = fc.nat({ max: 19 });
const valueSats = fc.constantFrom(546, 999, 1_000, 50_000, 100_000, 1_234_567);

const operation = fc.oneof(
  fc.record({ type: fc.constant('receive'), addressIndex, valueSats }),
  fc.record({
    type: fc.constant('spend'),
    addressIndex,
    choice: fc.nat(),
    inputCount: fc.integer({ min: 1, max: 3 }),
  }),
  fc.record({
    type: fc.constant('replace'),
    addressIndex,
    choice: fc.nat(),
    paysWallet: fc.boolean(),
  }),
  fc.record({ type: fc.constant('drop'), choice: fc.nat() }),
  fc.record({ type: fc.constant('mine') }),
  fc.record({
    type: fc.constant('reorg'),
    depth: fc.integer({ min: 1, max: 3 }),
    newBlockCount: fc.integer({ min: 1, max: 4 }),
    confirmsMempool: fc.boolean(),
  }),
);

function applyOperation({ chain, wallet }, step) {
  const mempoolTxid = chain.mempoolTxids[step.choice % chain.mempoolTxids.length];
  if (step.type === 'receive') {
    chain.payAddress(wallet.getAddress('receive', step.addressIndex), step.valueSats);
  } else if (step.type === 'spend') {
    spendUtxos(chain, wallet, step);
  } else if (step.type === 'replace' && mempoolTxid) {
    const address = step.paysWallet ? wallet.getAddress('receive', step.addressIndex) : undefined;
    chain.replaceTransaction(mempoolTxid, [{ address, valueSats: 10 }]);
  } else if (step.type === 'drop' && mempoolTxid) {
    chain.dropTransaction(mempoolTxid);
  } else if (step.type === 'mine') {
    chain.mineBlock();
  } else if (step.type === 'reorg') {
    chain.reorganize(step);
  }
}

function spendUtxos(chain, wallet, { choice, inputCount, addressIndex: changeIndex }) {
  const { utxos } = computeWalletState(chain, wallet.derivedAddresses);
  const inputs = utxos.slice(choice % utxos.length).slice(0, inputCount);
  const totalSats = inputs.reduce((total, input) => total + input.valueSats, 0);
  if (totalSats >= 100) {
    const paymentSats = totalSats > 200_000 ? 100_000 : Math.floor(totalSats / 2);
    const change = {
      address: wallet.getAddress('change', changeIndex),
      valueSats: totalSats - paymentSats - 1,
    };
    chain.addTransaction(inputs, [{ valueSats: paymentSats }, change]);
  }
}

/** Lists whose order depends on when a transaction was first seen become sets. */
function normalizeState(state) {
  return {
    ...state,
    transactions: sortByOutpoint(state.transactions),
    utxos: sortByOutpoint(state.utxos),
    findings: new Set(state.findings),
  };
}

it('gives the state of a first sync after any series of incremental syncs', async () => {
  const batches = fc.array(fc.array(operation, { minLength: 1, maxLength: 5 }), {
    minLength: 3,
    maxLength: 8,
  });

  await fc.assert(
    fc.asyncProperty(batches, async operationBatches => {
      const setup = await setUpWallet();
      for (const operations of operationBatches) {
        operations.forEach(step => applyOperation(setup, step));
        expectStateToMatchChain(await setup.syncOnce(), setup.chain, setup.wallet);
      }

      const fresh = await SyncHarness.start(setup.server);
      const freshState = await fresh.syncOnce(await fresh.addWallet(setup.wallet.descriptor));
      expect(normalizeState(await setup.harness.readState(setup.walletId))).toEqual(
        normalizeState(freshState),
      );
    }),
    { seed: 21, numRuns: 25 },
  );
});
