import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeChain } from '../../dev/fakes/FakeChain';
import { FakeElectrumServer } from '../../dev/fakes/FakeElectrumServer';
import { SampleWallet } from '../../dev/fakes/SampleWallet';
import { openDatabase } from '../../src/core/infrastructure/database/openDatabase';
import { prepareApp, renderApp, renderFreshApp } from '../support/renderApp';
import { pressControls } from '../support/userActions';

const SAVINGS = new SampleWallet('Savings');
const LOCKED = { preferences: { biometricLock: true }, wallets: [SAVINGS] };
const ONBOARDING_TITLE = /See your bitcoin/;
const LOCK_TITLE = 'Satglass is locked';

function createFundedChain() {
  const chain = new FakeChain();
  chain.payAddress(SAVINGS.getAddress('receive', 0), 48_215_000);
  chain.mineBlocks(6);
  return chain;
}

async function confirmWipe() {
  fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), 'DELETE');
  await pressControls('Wipe');
}

function setAppStatus(app, status) {
  act(() => app.device.appLifecycle.setStatus(status));
}

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await pressControls('Settings');
  await screen.findByText('About');
  return app;
}

describe('onboarding', () => {
  it('hands the chosen mode to the source settings', async () => {
    await renderFreshApp();

    fireEvent.press(screen.getByRole('radio', { name: /Public server through Tor/ }));
    await pressControls('Continue');

    expect(await screen.findByRole('radio', { name: 'Tor' })).toBeChecked();
  });

  it('is skipped once the app is onboarded', async () => {
    await renderApp();

    expect(screen.getByText('No wallets yet')).toBeOnTheScreen();
    expect(screen.queryByText(ONBOARDING_TITLE)).toBeNull();
  });
});

describe('launch', () => {
  it('shows the cached balance while the server does not answer', async () => {
    const app = await prepareApp({ chain: createFundedChain(), wallets: [SAVINGS] });
    app.connector.beforeCall = () => new Promise(() => undefined);

    await app.launch();

    expect(screen.getByText('0.48 215 000 BTC')).toBeOnTheScreen();
  });
});

describe('background', () => {
  let server;

  beforeEach(async () => {
    server = await FakeElectrumServer.start({ chain: createFundedChain() });
  });

  afterEach(() => server.close());

  it('closes its sockets and syncs on return', async () => {
    const app = await renderApp({ server, wallets: [SAVINGS] });
    await app.syncAll();

    setAppStatus(app, 'background');
    await waitFor(() => expect(server.openConnectionCount).toBe(0));
    app.chain.payAddress(SAVINGS.getAddress('receive', 1), 1_000_000);
    app.chain.mineBlock();
    setAppStatus(app, 'active');

    expect(await screen.findByText('0.49 215 000 BTC')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  it('keeps the unit after a restart', async () => {
    const app = await openSettings({ chain: createFundedChain(), wallets: [SAVINGS] });

    fireEvent.press(screen.getByRole('radio', { name: 'sats' }));
    await screen.findByRole('radio', { name: 'sats', checked: true });
    await app.restart();

    expect(screen.getByText('48,215,000 sats')).toBeOnTheScreen();
  });

  it('hides the amounts on Home', async () => {
    await openSettings({ chain: createFundedChain(), wallets: [SAVINGS] });

    fireEvent.press(screen.getByRole('switch', { name: 'Hide balances' }));
    await screen.findByRole('switch', { name: 'Hide balances', checked: true });
    await pressControls('Back');

    expect(screen.getAllByText('•••')).not.toHaveLength(0);
    expect(screen.queryAllByText(/215/)).toHaveLength(0);
    expect(screen.queryAllByLabelText(/215/)).toHaveLength(0);
  });

  it('turns on the lock after a successful prompt', async () => {
    const app = await openSettings();

    fireEvent.press(await screen.findByRole('switch', { name: 'Require Face ID' }));
    await screen.findByRole('switch', { name: 'Require Face ID', checked: true });
    setAppStatus(app, 'background');

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('says so when the prompt for turning on the lock fails', async () => {
    const app = await openSettings();
    app.device.biometrics.result = 'failed';

    fireEvent.press(await screen.findByRole('switch', { name: 'Require Face ID' }));

    expect(await screen.findByText('The lock was not turned on.')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Require Face ID' })).not.toBeChecked();
  });

  it('disables the lock switch without enrolled biometrics', async () => {
    const app = await renderApp();
    app.device.biometrics.biometryType = null;

    await pressControls('Settings');

    await waitFor(() =>
      expect(screen.getByRole('switch', { name: 'Require biometrics' })).toBeDisabled(),
    );
  });
});

describe('wipe', () => {
  it.each(['', 'delete', 'DELET'])('is disabled for the typed text "%s"', async typedText => {
    await openSettings();

    await pressControls(/Wipe all data/);
    fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), typedText);

    expect(screen.getByRole('button', { name: 'Wipe' })).toBeDisabled();
  });

  it('returns to onboarding with a new key and no data', async () => {
    const app = await openSettings({ wallets: [SAVINGS] });
    const previousKey = app.device.keyStore.key;

    await pressControls(/Wipe all data/);
    await confirmWipe();
    await screen.findByText(ONBOARDING_TITLE);

    expect(app.device.keyStore.key).not.toBe(previousKey);
    expect(await app.services.wallets.listWallets()).toEqual([]);
    expect(await app.services.source.getSource()).toBeNull();
  });

  it('ends a sync that is waiting for the server', async () => {
    const app = await prepareApp({ wallets: [SAVINGS], isSynced: false });
    app.connector.beforeCall = () => new Promise(() => undefined);
    await app.launch();
    await waitFor(() => expect(app.connector.openConnectionCount).toBe(1));

    await pressControls('Settings');
    await pressControls(/Wipe all data/);
    await confirmWipe();

    expect(await screen.findByText(ONBOARDING_TITLE)).toBeOnTheScreen();
    expect(app.connector.openConnectionCount).toBe(0);
  });

  it('reports a wipe that failed, and finishes it on retry', async () => {
    const app = await openSettings({ wallets: [SAVINGS] });
    jest.spyOn(app.device.databaseFile, 'delete').mockRejectedValueOnce(new Error('EBUSY'));

    await pressControls(/Wipe all data/);
    await confirmWipe();
    await screen.findByText('The wipe did not finish.');
    await pressControls('Try again');

    expect(await screen.findByText(ONBOARDING_TITLE)).toBeOnTheScreen();
  });
});

describe('lock', () => {
  async function launchWithPromptResult(result) {
    const app = await prepareApp({ ...LOCKED, isSynced: false });
    app.device.biometrics.result = result;
    await app.launch();
    return app;
  }

  it('renders no wallet and opens no connection while locked', async () => {
    const app = await launchWithPromptResult('cancelled');

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Savings', { includeHiddenElements: true })).toBeNull();
    expect(app.connector.configs).toEqual([]);
  });

  it('prompts again after a cancel only when Unlock is pressed', async () => {
    const app = await launchWithPromptResult('cancelled');
    setAppStatus(app, 'inactive');
    setAppStatus(app, 'active');
    expect(app.device.biometrics.promptMessages).toHaveLength(1);

    app.device.biometrics.result = 'success';
    await pressControls('Unlock');

    expect(await screen.findByRole('button', { name: /^Savings/ })).toBeOnTheScreen();
  });

  it('explains a lockout', async () => {
    await launchWithPromptResult('failed');

    expect(await screen.findByText('Satglass could not be unlocked.')).toBeOnTheScreen();
  });

  it('offers the wipe when the biometrics were removed', async () => {
    const app = await prepareApp(LOCKED);
    app.device.biometrics.biometryType = null;
    await app.launch();
    await screen.findByText('Biometrics are not available.');

    await pressControls(/Wipe all data/);
    await confirmWipe();

    expect(await screen.findByText(ONBOARDING_TITLE)).toBeOnTheScreen();
  });

  it('removes an open dialog in the background, without prompting there', async () => {
    const app = await openSettings(LOCKED);
    await pressControls(/Wipe all data/);
    await screen.findByText('Wipe all data?');

    setAppStatus(app, 'background');

    expect(screen.queryByText('Wipe all data?', { includeHiddenElements: true })).toBeNull();
    expect(app.device.biometrics.promptMessages).toHaveLength(1);
  });

  it('keeps a typed label', async () => {
    const app = await renderApp(LOCKED);
    await pressControls('Add wallet');
    fireEvent.changeText(await screen.findByLabelText('Label'), 'Holiday');

    setAppStatus(app, 'background');
    setAppStatus(app, 'active');

    expect(await screen.findByDisplayValue('Holiday')).toBeOnTheScreen();
  });

  it('returns to the screen that was left', async () => {
    const app = await openSettings(LOCKED);

    setAppStatus(app, 'background');
    setAppStatus(app, 'active');

    expect(await screen.findByText('About')).toBeOnTheScreen();
  });
});

describe('start-up failure', () => {
  it('opens the same data on retry after a key store failure', async () => {
    const app = await prepareApp({ wallets: [SAVINGS] });
    app.device.keyStore.failsToRead = true;
    await app.launch();
    expect(screen.getByText('The phone’s secure storage could not be read.')).toBeOnTheScreen();

    app.device.keyStore.failsToRead = false;
    await pressControls('Try again');

    expect(await screen.findByRole('button', { name: /^Savings/ })).toBeOnTheScreen();
  });

  it('offers the wipe for a key store failure only after a failed retry', async () => {
    const app = await prepareApp();
    app.device.keyStore.failsToRead = true;
    await app.launch();
    expect(screen.queryByText('Wipe all data')).toBeNull();

    await pressControls('Try again');

    expect(await screen.findByText('Wipe all data')).toBeOnTheScreen();
  });

  it('recovers from a wrong key through the wipe', async () => {
    const app = await prepareApp();
    app.device.keyStore.key = 'ab'.repeat(32);
    await app.launch();
    expect(screen.getByText('The data on this phone could not be unlocked.')).toBeOnTheScreen();

    await pressControls('Wipe all data');
    await confirmWipe();

    expect(await screen.findByText(ONBOARDING_TITLE)).toBeOnTheScreen();
  });

  it('never offers the wipe for a newer database', async () => {
    const app = await prepareApp();
    const database = await openDatabase(app.device);
    await database.execute('PRAGMA user_version = 999');
    await database.close();
    const openFile = jest.spyOn(app.device.databaseFile, 'open');
    await app.launch();

    await pressControls('Try again');
    await waitFor(() => expect(openFile).toHaveBeenCalledTimes(2));

    expect(await screen.findByText(/saved by a newer version/)).toBeOnTheScreen();
    expect(screen.queryByText('Wipe all data')).toBeNull();
  });

  it('refuses to run on a database without encryption', async () => {
    const app = await prepareApp();
    jest
      .spyOn(app.device.databaseFile, 'open')
      .mockResolvedValue({ execute: async () => [], close: async () => undefined });

    await app.launch();

    expect(screen.getByText(/cannot encrypt your data/)).toBeOnTheScreen();
    expect(screen.queryByText('Wipe all data')).toBeNull();
  });
});
