import { setUpWallet } from '../../support/syncHarness';

/** One P2WPKH wallet on a fake chain, with the real services and database. */
export async function setUpInsights() {
  const context = await setUpWallet();
  return {
    ...context,
    services: context.harness.services,
    /** Spends output 0 of each of `txids`. */
    spendPayments: (txids, outputs) =>
      context.chain.addTransaction(
        txids.map(txid => ({ txid, vout: 0 })),
        outputs,
      ),
  };
}
