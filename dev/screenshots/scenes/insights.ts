import { BIP84_RECEIVE_ADDRESSES } from '../../fakes/sampleKeys';
import { SampleWallet } from '../../fakes/SampleWallet';
import { TEST_VECTOR_PHRASE } from '../../fakes/secretVectors';
import { SAMPLE_WALLETS } from '../../preview/session/sampleHistory';
import { addLargestWallet, addWalletWithUtxos } from '../harness/edgeCaseWallets';
import { hideBalances } from '../harness/hideBalances';
import type { PhoneDriver } from '../harness/PhoneDriver';
import type { Scene, SetupContext } from '../harness/Scene';

const [FOREIGN_ADDRESS] = BIP84_RECEIVE_ADDRESSES;
const { savings } = SAMPLE_WALLETS;

/** The task scheduler yields through zero-delay timers, which this drops once progress shows. */
const PAUSE_DERIVATION_SCRIPT = `{
  const startTimer = window.setTimeout;
  const hasProgress = () => /[1-9]\\d* of .* further addresses/.test(document.body.innerText);
  window.setTimeout = (task, delayMs) => delayMs === 0 && hasProgress() ? 0 : startTimer(task, delayMs);
  undefined;
}`;

async function saveDirectSource({ services }: SetupContext): Promise<void> {
  const source = await services.source.getSource();
  if (source !== null) {
    await services.source.saveSource({ ...source, mode: 'direct_public', useTls: false });
  }
}

async function addDustedWallet(context: SetupContext): Promise<void> {
  const wallet = new SampleWallet('Donations');
  for (let index = 0; index < 1_200; index += 1) {
    context.chain.payAddress(wallet.getAddress('receive', index % 150), 546);
  }
  context.chain.mineBlock({ time: context.chain.tip.time + 1 });
  await context.addWallet(wallet);
}

async function openLinkCheck(phone: PhoneDriver, walletLabel: RegExp): Promise<void> {
  await phone.tap(walletLabel, 'UTXOs', 'Check links');
}

async function checkUtxos(phone: PhoneDriver, rowTexts: readonly RegExp[]): Promise<void> {
  await openLinkCheck(phone, /^Savings/);
  for (const hasText of rowTexts) {
    await phone.page.getByRole('checkbox', { checked: false }).filter({ hasText }).first().click();
  }
  await phone.saveScreenshots('selection');
  await phone.tap(/^Check \d/);
}

async function searchText(phone: PhoneDriver, text: string, expectedText: RegExp): Promise<void> {
  await phone.tap('Search');
  await phone.fillField('Search all wallets', text);
  await phone.waitForText(expectedText);
}

async function lookUpAddress(
  phone: PhoneDriver,
  text: string,
  expectedText: RegExp,
): Promise<void> {
  await phone.setClipboardText(text);
  await phone.tap('Search', 'Is this my address?', 'Paste');
  await phone.waitForText(expectedText);
}

async function openLabels(phone: PhoneDriver): Promise<void> {
  await phone.tap(/^Savings/, 'Wallet menu', 'Labels');
}

async function pasteLabels(phone: PhoneDriver, text: string): Promise<void> {
  await phone.setClipboardText(text);
  await openLabels(phone);
  await phone.tap('Paste');
}

function buildSampleLabels({ session }: PhoneDriver): string {
  const { getTxid } = session.history;
  const records = [
    { type: 'tx', ref: getTxid('batch'), label: 'Withdrawal in December' },
    { type: 'tx', ref: getTxid('coinjoin'), label: 'Coinjoin' },
    { type: 'addr', ref: savings.getAddress('receive', 3), label: 'Monthly purchase' },
    { type: 'output', ref: `${getTxid('pending')}:0`, label: 'Refund for the flat. '.repeat(11) },
    { type: 'addr', ref: FOREIGN_ADDRESS, label: 'Another wallet' },
    { type: 'xpub', ref: savings.bareKey, label: 'Keystore 1' },
  ];
  return [...records.map(record => JSON.stringify(record)), '{"type":"tx","ref":'].join('\n');
}

const privacyScenes: Scene[] = [
  {
    name: 'insights-privacy',
    isMain: true,
    setUp: saveDirectSource,
    runSteps: phone => phone.tap('Privacy review'),
  },
  {
    name: 'insights-privacy-reviewed',
    height: 2_000,
    runSteps: phone =>
      phone.tap('Privacy review', /^Mark reviewed: Address used/, /^Show 1 reviewed/),
  },
  {
    name: 'insights-privacy-nothing-found',
    startingState: 'no_wallets',
    switches: { isOnline: false },
    setUp: addLargestWallet,
    runSteps: phone => phone.tap('Privacy review'),
  },
  {
    name: 'insights-privacy-no-wallets',
    startingState: 'no_wallets',
    setUp: saveDirectSource,
    runSteps: phone => phone.tap('Privacy review'),
  },
  { name: 'insights-privacy-own-server', runSteps: phone => phone.tap('Privacy review') },
  {
    name: 'insights-privacy-group',
    startingState: 'no_wallets',
    isMain: true,
    setUp: addDustedWallet,
    runSteps: async phone => {
      await phone.tap('Privacy review');
      await phone.saveScreenshots('folded');
      await phone.tap(/tiny coins from others/);
    },
  },
];

const noteScenes: Scene[] = [
  {
    name: 'insights-note',
    isMain: true,
    runSteps: async phone => {
      await phone.tap('Privacy review', /^Warning: Dust/, 'Warning: Dust');
      await phone.saveScreenshots('finding');
      await phone.tap('Close', /^Edit note/);
      await phone.saveScreenshots('editing');
      await phone.fillField('Note', 'Refund for the flat. '.repeat(11));
      await phone.tap('Cancel');
      await phone.saveScreenshots('discard');
      await phone.tap('Keep editing');
      await phone.fillField('Note', TEST_VECTOR_PHRASE);
    },
  },
];

const linkScenes: Scene[] = [
  {
    name: 'insights-links-join',
    isMain: true,
    runSteps: phone => checkUtxos(phone, [/exchange/, /Reused/, /bc1/]),
  },
  {
    name: 'insights-links-hidden',
    height: 1_400,
    setUp: hideBalances,
    runSteps: phone => checkUtxos(phone, [/exchange/, /Reused/, /bc1/]),
  },
  {
    name: 'insights-links-linked',
    startingState: 'no_wallets',
    height: 1_200,
    setUp: addDustedWallet,
    runSteps: async phone => {
      await openLinkCheck(phone, /^Donations/);
      await phone.page.getByRole('checkbox').nth(0).click();
      await phone.page.getByRole('checkbox').nth(1).click();
      await phone.tap(/^Check \d/);
    },
  },
  {
    name: 'insights-links-1-utxo',
    startingState: 'no_wallets',
    isMain: true,
    setUp: addLargestWallet,
    runSteps: async phone => {
      await openLinkCheck(phone, /^Family trust/);
      await phone.page.getByRole('checkbox').click();
      await phone.saveScreenshots('selection');
      await phone.tap(/^Check \d/);
    },
  },
  {
    name: 'insights-links-0-utxos',
    startingState: 'no_wallets',
    setUp: context => addWalletWithUtxos(context, 1),
    runSteps: async phone => {
      await openLinkCheck(phone, /^Donations/);
      const { chain } = phone.session.history;
      const scriptHash = new SampleWallet('Donations').getScriptHash('receive', 0);
      chain.addTransaction(chain.listUnspent(scriptHash), [{ valueSats: 4_321 }]);
      await phone.waitForText('No UTXOs to check');
    },
  },
  {
    name: 'insights-links-1500-utxos',
    startingState: 'no_wallets',
    setUp: context => addWalletWithUtxos(context, 1_500),
    runSteps: phone => openLinkCheck(phone, /^Donations/),
  },
];

const searchScenes: Scene[] = [
  { name: 'insights-search-blank', isMain: true, runSteps: phone => phone.tap('Search') },
  { name: 'insights-search-notes', runSteps: phone => searchText(phone, 'EXCH', /^Notes$/) },
  {
    name: 'insights-search-amount',
    isMain: true,
    runSteps: phone => searchText(phone, '250,000 sats', /^Transactions$/),
  },
  {
    name: 'insights-search-addresses',
    runSteps: phone => searchText(phone, 'bc1p', /^Addresses$/),
  },
  {
    name: 'insights-search-no-matches',
    runSteps: phone => searchText(phone, FOREIGN_ADDRESS, /No matches/),
  },
  {
    name: 'insights-search-secret',
    runSteps: phone => searchText(phone, TEST_VECTOR_PHRASE, /secret key/),
  },
];

const lookupScenes: Scene[] = [
  {
    name: 'insights-lookup-blank',
    isMain: true,
    runSteps: phone => phone.tap('Search', 'Is this my address?'),
  },
  {
    name: 'insights-lookup-used',
    isMain: true,
    runSteps: phone => lookUpAddress(phone, savings.getAddress('receive', 3), /is yours/),
  },
  {
    name: 'insights-lookup-past-gap',
    runSteps: phone => lookUpAddress(phone, savings.getAddress('receive', 90), /is yours/),
  },
  {
    name: 'insights-lookup-not-found',
    runSteps: phone => lookUpAddress(phone, FOREIGN_ADDRESS, /Not among/),
  },
  {
    name: 'insights-lookup-progress',
    runSteps: async phone => {
      await phone.tap('Search', 'Is this my address?');
      await phone.fillField('Address or payment link', FOREIGN_ADDRESS);
      await phone.page.evaluate(PAUSE_DERIVATION_SCRIPT);
      await phone.tap('Check address');
    },
  },
  {
    name: 'insights-lookup-invalid',
    runSteps: phone => lookUpAddress(phone, FOREIGN_ADDRESS.slice(0, -1), /not a valid/),
  },
];

const labelScenes: Scene[] = [
  {
    name: 'insights-labels',
    isMain: true,
    runSteps: async phone => {
      await openLabels(phone);
      await phone.saveScreenshots('start');
      await phone.tap(/^Copy \d/);
    },
  },
  {
    name: 'insights-labels-preview',
    isMain: true,
    runSteps: async phone => {
      await pasteLabels(phone, buildSampleLabels(phone));
      await phone.saveScreenshots('top');
      await phone.scrollDown(2_000);
    },
  },
  {
    name: 'insights-labels-no-match',
    runSteps: phone =>
      pasteLabels(phone, JSON.stringify({ type: 'addr', ref: FOREIGN_ADDRESS, label: 'Rent' })),
  },
  { name: 'insights-labels-csv', runSteps: phone => pasteLabels(phone, 'Reference,Label') },
];

export const scenes: Scene[] = [
  ...privacyScenes,
  ...noteScenes,
  ...linkScenes,
  ...searchScenes,
  ...lookupScenes,
  ...labelScenes,
];
