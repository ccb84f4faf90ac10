import type { Wallet } from '../../../src/core/domain/wallet/types';
import { SampleWallet } from '../../fakes/SampleWallet';
import type { SetupContext } from './Scene';

export const LONGEST_LABEL = 'Family trust, long-term savings, Zurich2';
const MAX_SUPPLY_SATS = 2_100_000_000_000_000;
const PAYMENTS_PER_BLOCK = 100;

/** Adds a wallet labelled "Donations" with `utxoCount` confirmed payments of varied size. */
export function addWalletWithUtxos(context: SetupContext, utxoCount: number): Promise<Wallet> {
  const wallet = new SampleWallet('Donations');
  for (let index = 0; index < utxoCount; index += 1) {
    const valueSats = 5_000 + Math.round(2_000_000 * Math.sin(index + 1) ** 8);
    context.chain.payAddress(wallet.getAddress('receive', index), valueSats);
    if (index % PAYMENTS_PER_BLOCK === PAYMENTS_PER_BLOCK - 1 || index === utxoCount - 1) {
      context.chain.mineBlock({ time: context.chain.tip.time + 1 });
    }
  }
  return context.addWallet(wallet);
}

/** Adds a wallet with a label of 40 characters that holds 21 million BTC. */
export function addLargestWallet(context: SetupContext): Promise<Wallet> {
  const wallet = new SampleWallet(LONGEST_LABEL);
  const output = { address: wallet.getAddress('receive', 0), valueSats: MAX_SUPPLY_SATS };
  context.chain.addTransaction([{ foreignSats: MAX_SUPPLY_SATS }], [output]);
  context.chain.mineBlock({ time: context.chain.tip.time + 1 });
  return context.addWallet(wallet);
}
