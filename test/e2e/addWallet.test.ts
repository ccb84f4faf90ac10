import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { computeWalletState } from '../../dev/fakes/computeWalletState';
import { launchChromium } from '../../dev/node/launchChromium';
import { OWN_SERVER_HOST, PLAIN_PORT } from '../../dev/preview/sampleEndpoints';
import { buildSampleHistory, SAMPLE_WALLETS } from '../../dev/preview/session/sampleHistory';

const TEST_TIMEOUT_MS = 180_000;
const STEP_TIMEOUT_MS = 60_000;

let previewProcess;
let browser;

afterAll(async () => {
  await browser?.close();
  if (previewProcess?.kill()) {
    await once(previewProcess, 'exit');
  }
});

/** Runs what `npm run dev` runs, and returns the URL that it prints. */
async function startPreview() {
  previewProcess = spawn(process.execPath, ['--import=tsx', 'dev/preview/main.ts', '--port=0'], {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, NODE_ENV: 'development' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  for await (const line of createInterface({ input: previewProcess.stdout })) {
    const [url] = line.match(/http:\S+/) ?? [];
    if (url !== undefined) {
      return url;
    }
  }
  throw new Error('the preview exited without printing its URL');
}

function computeExpectedBalanceBtc(wallet) {
  const { chain } = buildSampleHistory(Date.now());
  return (computeWalletState(chain, wallet.derivedAddresses).confirmedSats / 1e8).toFixed(8);
}

it(
  'adds a wallet after a fresh install, and shows its balance before and after a reload',
  async () => {
    const { savings } = SAMPLE_WALLETS;
    const expectedBalance = new RegExp([...computeExpectedBalanceBtc(savings)].join('\\s?'));
    browser = await launchChromium();
    const page = await browser.newPage({ viewport: { width: 1000, height: 900 } });
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    const phone = page.frameLocator('iframe');
    const tapButton = name => phone.getByRole('button', { name }).first().click();
    const readBalance = () =>
      phone.getByText(expectedBalance).filter({ visible: true }).first().innerText();

    await page.goto(await startPreview());
    await page.getByRole('button', { name: 'Fresh install' }).click();
    await tapButton('Continue');
    await phone.getByRole('textbox', { name: 'Host' }).fill(OWN_SERVER_HOST);
    await phone.getByRole('textbox', { name: 'Port' }).fill(String(PLAIN_PORT));
    await phone.getByText('Plain', { exact: true }).click();
    await tapButton('Save');
    await tapButton('Add wallet');
    await phone.getByRole('textbox', { name: 'Label' }).fill('Rainy day');
    await phone.getByRole('textbox', { name: 'Descriptor' }).fill(savings.extendedKey);
    await tapButton('Show addresses');
    await tapButton('Save wallet');

    expect(await readBalance()).toMatch(expectedBalance);
    await page.reload();
    expect(await readBalance()).toMatch(expectedBalance);
  },
  TEST_TIMEOUT_MS,
);
