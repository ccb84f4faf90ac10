import { SampleWallet } from '../../fakes/SampleWallet';
import type { Scene } from '../harness/Scene';

const UNUSED_WALLET = new SampleWallet('New wallet');

export const scenes: Scene[] = [
  {
    name: 'manage-wallet-menu',
    isMain: true,
    runSteps: phone => phone.tap(/^Savings/, 'Wallet menu'),
  },
  {
    name: 'manage-wallet-rename',
    runSteps: phone => phone.tap(/^Savings/, 'Wallet menu', 'Rename'),
  },
  {
    name: 'manage-wallet-gap-limit-error',
    runSteps: async phone => {
      await phone.tap(/^Savings/, 'Wallet menu', 'Edit gap limit');
      await phone.fillField(/^Gap limit$/, '7');
      await phone.tap('Save');
    },
  },
  {
    name: 'manage-wallet-delete',
    isMain: true,
    runSteps: phone => phone.tap(/^Savings/, 'Wallet menu', 'Delete'),
  },
  {
    name: 'manage-wallet-info',
    isMain: true,
    runSteps: phone => phone.tap(/^Savings/, 'Wallet menu', 'Wallet info'),
  },
  {
    name: 'manage-wallet-info-multisig',
    height: 1400,
    runSteps: phone => phone.tap(/^Cold storage/, 'Wallet menu', 'Wallet info'),
  },
  {
    name: 'manage-wallet-no-history',
    startingState: 'no_wallets',
    isMain: true,
    setUp: context => context.addWallet(UNUSED_WALLET),
    runSteps: phone => phone.tap(/^New wallet/),
  },
  {
    name: 'manage-wallet-script-type',
    startingState: 'no_wallets',
    setUp: context => context.addWallet(UNUSED_WALLET),
    runSteps: async phone => {
      await phone.tap(/^New wallet/, 'Script type', 'Check which has history');
      await phone.waitForText('None of them has history');
    },
  },
];
