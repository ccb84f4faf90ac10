import { addLargestWallet, addWalletWithUtxos } from '../harness/edgeCaseWallets';
import type { Scene } from '../harness/Scene';

/** The app as a whole, from each starting state. */
export const scenes: Scene[] = [
  { name: 'overview-first-launch', startingState: 'fresh_install' },
  { name: 'overview-sample-wallets', isMain: true },
  {
    name: 'overview-largest-wallet',
    startingState: 'no_wallets',
    switches: { isOnline: false },
    setUp: addLargestWallet,
  },
  {
    name: 'overview-1500-utxos',
    startingState: 'no_wallets',
    setUp: context => addWalletWithUtxos(context, 1_500),
    runSteps: phone => phone.tap(/^Donations/, 'UTXOs'),
  },
];
