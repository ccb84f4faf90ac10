import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeElectrumServer } from '../../dev/fakes/FakeElectrumServer';
import { prepareApp, renderApp } from '../support/renderApp';
import { pressControls } from '../support/userActions';
import {
  confirmWipe,
  createFundedChain,
  LOCK_TITLE,
  ONBOARDING_TITLE,
  openSettings,
  SAVINGS,
  setAppStatus,
} from './shellSetup';

const LOCKED = { preferences: { biometricLock: true }, wallets: [SAVINGS] };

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
