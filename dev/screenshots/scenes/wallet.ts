import { SampleWallet } from '../../fakes/SampleWallet';
import { addLargestWallet, addWalletWithUtxos } from '../harness/edgeCaseWallets';
import { hideBalances } from '../harness/hideBalances';
import type { PhoneDriver } from '../harness/PhoneDriver';
import type { Scene, SetupContext } from '../harness/Scene';

const OFFLINE = { isOnline: false };
const EXTRA_WALLET = new SampleWallet('Donations');
const EXTRA_ADDRESS = EXTRA_WALLET.getAddress('receive', 0);

function failRequests({ session }: Pick<SetupContext, 'session'>, method: string): void {
  session.network.server.interceptRequest = request =>
    request.method === method ? { action: 'fail', error: 'internal error' } : undefined;
}

async function failSync(context: SetupContext): Promise<void> {
  failRequests(context, 'blockchain.headers.subscribe');
}

/** Leaves a wallet whose sync stops at the 71st of 120 transactions. */
async function stallSync(context: SetupContext, isFirstSync: boolean): Promise<void> {
  const { chain, services, session } = context;
  if (isFirstSync) {
    await services.sync.suspend();
  }
  await context.addWallet(EXTRA_WALLET);
  await services.sync.suspend();
  const txids = Array.from({ length: 120 }, (_, index) =>
    chain.payAddress(EXTRA_WALLET.getAddress('receive', index), 20_000 + index),
  );
  const stalledTxids = new Set<unknown>(txids.slice(70));
  session.network.server.interceptRequest = request =>
    stalledTxids.has(request.params[0]) ? { action: 'stall' } : undefined;
}

async function addTestnetWallet({ services, addWallet }: SetupContext): Promise<void> {
  await addWallet(new SampleWallet('Signet trial', { network: 'testnet' }));
  await services.preferences.updatePreferences({ unit: 'sats' });
}

async function addPendingChange({ session }: SetupContext): Promise<void> {
  session.history.simulators.savings.sendPayment({ valueSats: 120_000 }, 5);
}

function addMiningWallet({ chain, addWallet }: SetupContext): Promise<unknown> {
  chain.mineBlock({ coinbase: { address: EXTRA_ADDRESS, valueSats: 312_500_000 } });
  chain.mineBlocks(5);
  return addWallet(EXTRA_WALLET);
}

function addPendingPayment({ chain, addWallet }: SetupContext): Promise<unknown> {
  chain.payAddress(EXTRA_ADDRESS, 50_000);
  return addWallet(EXTRA_WALLET);
}

function addLargeBatch({ chain, addWallet }: SetupContext): Promise<unknown> {
  const outputs = Array.from({ length: 2_000 }, (_, vout) => ({
    address: vout === 1_733 ? EXTRA_ADDRESS : undefined,
    valueSats: 10_000 + 37 * vout,
  }));
  chain.addTransaction([{ foreignSats: 94_200_000 }], outputs);
  chain.mineBlock();
  return addWallet(EXTRA_WALLET);
}

async function dragChart(phone: PhoneDriver): Promise<void> {
  await waitUntilSynced(phone);
  const box = await (await phone.findElement(/^Balance history/)).boundingBox();
  if (box !== null) {
    await phone.page.mouse.move(box.x + 40, box.y + 40);
    await phone.page.mouse.down();
    await phone.page.mouse.move(box.x + box.width * 0.6, box.y + 40, { steps: 5 });
  }
}

/** Opens a transaction of Savings by its note, scrolling until the list has rendered it. */
async function openNotedTransaction(phone: PhoneDriver, note: string): Promise<void> {
  await phone.tap('Savings');
  await phone.scrollDown(1_500);
  await phone.scrollDown(1_500);
  await phone.tap(note);
}

function dropPendingTransactions({ session }: PhoneDriver): void {
  const { chain } = session.history;
  chain.mempoolTxids.forEach(txid => chain.dropTransaction(txid));
}

function tapAfterSync(...names: (string | RegExp)[]): Scene['runSteps'] {
  return async phone => {
    await waitUntilSynced(phone);
    await phone.tap(...names);
  };
}

function waitUntilSynced({ page }: PhoneDriver): Promise<void> {
  return page.locator('[aria-label="Sync all wallets"]:not([aria-busy="true"])').waitFor();
}

const homeScenes: Scene[] = [
  { name: 'home', isMain: true, runSteps: waitUntilSynced },
  { name: 'home-whole', height: 1_260, setUp: addPendingChange, runSteps: waitUntilSynced },
  { name: 'home-chart-drag', runSteps: dragChart },
  { name: 'home-empty', isMain: true, startingState: 'no_wallets' },
  { name: 'home-offline-hidden', switches: OFFLINE, setUp: hideBalances },
  { name: 'home-error', setUp: failSync },
  {
    name: 'home-syncing',
    height: 1_000,
    setUp: context => stallSync(context, true),
    runSteps: phone => phone.waitForText('Syncing 230 of 280'),
  },
  { name: 'home-testnet-sats', height: 1_000, setUp: addTestnetWallet, runSteps: waitUntilSynced },
  {
    name: 'home-largest',
    isMain: true,
    startingState: 'no_wallets',
    setUp: addLargestWallet,
    runSteps: waitUntilSynced,
  },
];

const walletScenes: Scene[] = [
  { name: 'wallet-activity', isMain: true, runSteps: tapAfterSync('Savings') },
  {
    name: 'wallet-activity-whole',
    height: 1_500,
    runSteps: tapAfterSync('Spending', 'Last 6 months'),
  },
  { name: 'wallet-activity-filter-empty', runSteps: tapAfterSync('Cold storage', 'Show pending') },
  {
    name: 'wallet-offline-hidden',
    switches: OFFLINE,
    setUp: hideBalances,
    runSteps: tapAfterSync('Savings', 'UTXOs'),
  },
  { name: 'wallet-error', setUp: failSync, runSteps: tapAfterSync('Savings') },
  { name: 'wallet-never-synced', setUp: addTestnetWallet, runSteps: tapAfterSync('Signet trial') },
  {
    name: 'wallet-first-sync',
    startingState: 'no_wallets',
    setUp: context => stallSync(context, true),
    runSteps: phone => phone.tap('Donations'),
  },
  {
    name: 'wallet-later-sync',
    startingState: 'no_wallets',
    setUp: context => stallSync(context, false),
    runSteps: phone => phone.tap('Donations'),
  },
  {
    name: 'wallet-largest',
    isMain: true,
    startingState: 'no_wallets',
    setUp: addLargestWallet,
    runSteps: tapAfterSync(/^Family/, 'UTXOs'),
  },
  { name: 'wallet-utxos', isMain: true, runSteps: tapAfterSync('Savings', 'UTXOs') },
  { name: 'wallet-utxos-reused', runSteps: tapAfterSync('Savings', 'UTXOs', 'Show reused') },
  ...[0, 1, 1_500].map((utxoCount): Scene => ({
    name: `wallet-utxos-${utxoCount}`,
    startingState: 'no_wallets',
    setUp: context => addWalletWithUtxos(context, utxoCount),
    runSteps: tapAfterSync('Donations', 'UTXOs'),
  })),
  { name: 'wallet-addresses', isMain: true, runSteps: tapAfterSync('Cold storage', 'Addresses') },
];

const transactionScenes: Scene[] = [
  { name: 'transaction-sent', isMain: true, runSteps: tapAfterSync('Spending', 'Bicycle') },
  {
    name: 'transaction-transfer',
    runSteps: phone => openNotedTransaction(phone, 'Moved to cold storage'),
  },
  {
    name: 'transaction-coinjoin',
    height: 1_400,
    runSteps: phone => openNotedTransaction(phone, 'Coinjoin'),
  },
  { name: 'transaction-offline', switches: OFFLINE, runSteps: tapAfterSync('Received') },
  {
    name: 'transaction-hidden',
    setUp: hideBalances,
    runSteps: tapAfterSync('Spending', 'Bicycle'),
  },
  {
    name: 'transaction-fee-error',
    async runSteps(phone) {
      failRequests(phone, 'blockchain.transaction.get');
      await phone.tap('Received');
    },
  },
  {
    name: 'transaction-mined',
    startingState: 'no_wallets',
    setUp: addMiningWallet,
    runSteps: tapAfterSync('Mined'),
  },
  {
    name: 'transaction-2000-outputs',
    isMain: true,
    startingState: 'no_wallets',
    setUp: addLargeBatch,
    async runSteps(phone) {
      await phone.tap('Received');
      await phone.saveScreenshots('folded');
      await phone.tap('1,997 more');
    },
  },
  {
    name: 'transaction-dropped',
    startingState: 'no_wallets',
    setUp: addPendingPayment,
    async runSteps(phone) {
      await phone.tap('Received');
      dropPendingTransactions(phone);
      await phone.waitForText('Replaced or dropped');
    },
  },
];

const addressScenes: Scene[] = [
  {
    name: 'address-detail-unused',
    isMain: true,
    runSteps: tapAfterSync('Savings', 'Addresses', 'Next unused address'),
  },
  {
    name: 'address-detail-reused',
    height: 1_300,
    runSteps: tapAfterSync('Cold storage', 'Addresses', '#0'),
  },
  {
    name: 'address-detail-change',
    runSteps: tapAfterSync('Cold storage', 'Addresses', 'Show change', '#3'),
  },
];

const utxoScenes: Scene[] = [
  {
    name: 'utxo-dust',
    isMain: true,
    runSteps: tapAfterSync('Savings', 'UTXOs', 'Show dust', 'Do not spend'),
  },
  {
    name: 'utxo-immature',
    startingState: 'no_wallets',
    setUp: addMiningWallet,
    runSteps: tapAfterSync('Donations', 'UTXOs', /^UTXO of/),
  },
  {
    name: 'utxo-spent',
    startingState: 'no_wallets',
    setUp: addPendingPayment,
    async runSteps(phone) {
      await phone.tap('Donations', 'UTXOs', /^UTXO of/);
      const { chain } = phone.session.history;
      const utxos = chain.listUnspent(EXTRA_WALLET.getScriptHash('receive', 0));
      chain.addTransaction(utxos, [{ valueSats: 49_000 }]);
      await phone.waitForText('This output has been spent');
    },
  },
  {
    name: 'utxo-dropped',
    startingState: 'no_wallets',
    setUp: addPendingPayment,
    async runSteps(phone) {
      await phone.tap('Donations', 'UTXOs', /^UTXO of/);
      dropPendingTransactions(phone);
      await phone.waitForText('This UTXO no longer exists');
    },
  },
];

export const scenes: Scene[] = [
  ...homeScenes,
  ...walletScenes,
  ...transactionScenes,
  ...addressScenes,
  ...utxoScenes,
];
