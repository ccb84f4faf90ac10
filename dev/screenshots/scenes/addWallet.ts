import { encodeUrFrames } from '../../fakes/qrFrames';
import { EXPORTED_WALLETS, SAMPLE_EXPORTS } from '../../fakes/sampleExports';
import { TEST_VECTOR_MASTER_XPUB, TEST_VECTOR_PHRASE } from '../../fakes/secretVectors';
import { BIP84_ZPUB } from '../../fakes/sampleKeys';
import { SampleWallet } from '../../fakes/SampleWallet';
import { SAMPLE_WALLETS } from '../../preview/session/sampleHistory';
import type { PhoneDriver } from '../harness/PhoneDriver';
import type { Scene } from '../harness/Scene';

const { savings, coldStorage } = SAMPLE_WALLETS;
const CORE_LISTING = SAMPLE_EXPORTS.bitcoinCore.text.replace(
  /"next_index": 3/g,
  '"next_index": 64',
);

async function pasteKeyText(phone: PhoneDriver, label: string, keyText: string): Promise<void> {
  await phone.tap('Add wallet');
  await phone.fillField(/^Label$/, label);
  await phone.setClipboardText(keyText);
  await phone.tap('Paste');
}

async function submitKeyText(phone: PhoneDriver, label: string, keyText: string): Promise<void> {
  await pasteKeyText(phone, label, keyText);
  await phone.tap('Show addresses');
}

async function scanFrames(phone: PhoneDriver, frames: string[], text: RegExp): Promise<void> {
  await phone.tap('Scan QR');
  await phone.showQrFrames(frames);
  await phone.waitForText(text);
}

const formScenes: Scene[] = [
  {
    name: 'add-wallet-empty',
    isMain: true,
    runSteps: phone => phone.tap('Add wallet'),
  },
  {
    name: 'add-wallet-errors',
    runSteps: phone => submitKeyText(phone, '', BIP84_ZPUB.slice(0, -4)),
  },
  {
    name: 'add-wallet-secret',
    isMain: true,
    runSteps: phone => pasteKeyText(phone, 'Savings', TEST_VECTOR_PHRASE),
  },
  {
    name: 'add-wallet-secret-typed',
    runSteps: async phone => {
      await phone.tap('Add wallet');
      await phone.fillField(/^Label$/, '');
      await phone.page.keyboard.type(`${TEST_VECTOR_PHRASE} ${TEST_VECTOR_PHRASE}`);
    },
  },
  { name: 'add-wallet-empty-clipboard', runSteps: phone => pasteKeyText(phone, 'Savings', '') },
  {
    name: 'add-wallet-duplicate',
    setUp: context => context.addWallet(savings),
    runSteps: phone => submitKeyText(phone, 'Savings again', savings.extendedKey),
  },
  {
    name: 'add-wallet-long-text',
    runSteps: async phone => {
      await pasteKeyText(phone, '', CORE_LISTING);
      await phone.saveScreenshots('pasted');
      await phone.tap('Script type');
      await phone.saveScreenshots('script-type');
      await phone.tap('Cancel', 'Back');
    },
  },
  {
    name: 'add-wallet-preview',
    isMain: true,
    runSteps: phone => submitKeyText(phone, 'Savings', BIP84_ZPUB),
  },
  {
    name: 'add-wallet-preview-multisig',
    runSteps: phone => submitKeyText(phone, 'Cold storage', coldStorage.descriptor),
  },
  {
    name: 'add-wallet-preview-warnings',
    height: 1100,
    runSteps: phone =>
      submitKeyText(
        phone,
        'Old',
        `pkh(${TEST_VECTOR_MASTER_XPUB}/7/*)\ncombo(${TEST_VECTOR_MASTER_XPUB}/8/*)`,
      ),
  },
  {
    name: 'add-wallet-script-types',
    isMain: true,
    runSteps: async phone => {
      await submitKeyText(phone, 'Savings', savings.bareKey);
      await phone.saveScreenshots('unchecked');
      await phone.tap('Check which has history');
      await phone.waitForText('Check which has history');
      await phone.tap('Native SegWit');
    },
  },
  {
    name: 'add-wallet-check-failed',
    runSteps: async phone => {
      await submitKeyText(phone, 'Test', new SampleWallet('Test', { network: 'testnet' }).bareKey);
      await phone.tap('Check which has history');
    },
  },
  {
    name: 'add-wallet-several',
    setUp: context => context.addWallet(EXPORTED_WALLETS.nested),
    runSteps: async phone => {
      await submitKeyText(phone, '', CORE_LISTING);
      await phone.tap('Taproot');
      await phone.saveScreenshots('choice');
      await phone.tap('Continue');
    },
  },
  {
    name: 'add-wallet-path-readings-offline',
    switches: { isOnline: false },
    runSteps: phone =>
      submitKeyText(phone, 'Vault', coldStorage.descriptor.replace(/<0;1>\//g, '')),
  },
  {
    name: 'add-wallet-guide',
    isMain: true,
    runSteps: phone => phone.tap('Add wallet', 'Where do I find my public key?', 'Coldcard'),
  },
];

const scannerScenes: Scene[] = [
  { name: 'add-wallet-scanner', isMain: true, runSteps: phone => phone.tap('Scan QR') },
  {
    name: 'add-wallet-scanner-progress',
    runSteps: phone =>
      scanFrames(phone, encodeUrFrames(coldStorage.descriptor).slice(0, 2), /Hold still/),
  },
  {
    name: 'add-wallet-scanner-secret',
    runSteps: phone => scanFrames(phone, [TEST_VECTOR_PHRASE], /looks like a secret/),
  },
  {
    name: 'add-wallet-scanner-denied',
    isMain: true,
    switches: { isCameraPermitted: false },
    runSteps: phone => phone.tap('Scan QR'),
  },
  {
    name: 'add-wallet-scanner-unavailable',
    switches: { isCameraAvailable: false },
    runSteps: phone => phone.tap('Scan QR'),
  },
];

export const scenes: Scene[] = [...formScenes, ...scannerScenes].map(scene => ({
  startingState: 'no_wallets',
  ...scene,
}));
