import { act, screen, waitFor } from '@testing-library/react-native';
import { FakeChain } from '../../dev/fakes/FakeChain';
import { SampleWallet } from '../../dev/fakes/SampleWallet';
import { TEST_VECTOR_PHRASE } from '../../dev/fakes/secretVectors';
import { AppError } from '../../src/core/domain/errors/AppError';
import { createCertificateError } from '../../src/core/domain/source/certificateProblem';
import { OWN_SOURCE, prepareApp, renderApp, renderFreshApp } from '../support/renderApp';
import { pressControls, typeText, waitForRoute } from '../support/userActions';

// Every test uses the fake connector, so no host named here is resolved or dialled.

const ONION_HOST = `${'a'.repeat(56)}.onion`;
const TLS_SOURCE = { ...OWN_SOURCE, useTls: true };
const FINGERPRINT = 'ab12'.repeat(16);

const getField = (label: string) => screen.getByLabelText(label);

function createTestCertificateError(overrides = {}) {
  return createCertificateError({
    endpoint: TLS_SOURCE,
    hasChanged: false,
    fingerprint: FINGERPRINT,
    previousFingerprint: null,
    systemTrusted: false,
    ...overrides,
  });
}

async function openSourceSettings(options = {}) {
  const app = await renderApp(options);
  app.navigate('SourceSettings');
  await screen.findByLabelText('Host');
  return app;
}

describe('form', () => {
  it('shows an error for each invalid field and saves nothing', async () => {
    const app = await openSourceSettings({ source: null });
    await typeText('Port', '65536');

    await pressControls('Save');

    expect(await screen.findByText('Enter a host name or IP address.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a port from 1 to 65535.')).toBeOnTheScreen();
    expect(await app.services.source.getSource()).toBeNull();
  });

  it('refuses a public host as own server until the mode changes', async () => {
    await openSourceSettings();
    await typeText('Host', 'electrum.blockstream.info');
    await pressControls('Test');
    await screen.findByText(/This is a public server/);

    await pressControls('Direct');

    await waitFor(() => expect(screen.queryByText(/This is a public server/)).toBeNull());
  });

  it('splits a connection string that is pasted into the host field', async () => {
    await openSourceSettings({ source: null });

    await typeText('Host', ' Umbrel.local:50001:t\n');

    expect(getField('Host')).toHaveDisplayValue('umbrel.local');
    expect(getField('Port')).toHaveDisplayValue('50001');
    expect(screen.getByRole('radio', { name: 'Plain' })).toBeChecked();
  });

  it('turns the proxy on for a scanned onion address', async () => {
    const app = await openSourceSettings();
    await pressControls('Scan QR');
    await waitFor(() => expect(app.device.qrScanner.isScanning).toBe(true));

    act(() => app.device.qrScanner.emitFrame(`${ONION_HOST}:50001:t`));

    expect(await screen.findByLabelText('Tor proxy host')).toHaveDisplayValue('127.0.0.1');
    expect(getField('Host')).toHaveDisplayValue(ONION_HOST);
  });

  it('keeps the fields when the clipboard holds no server address', async () => {
    const app = await openSourceSettings();
    app.device.clipboard.text = 'https://umbrel.local/apps';

    await pressControls('Paste');

    expect(await screen.findByText('This is not an Electrum server address.')).toBeOnTheScreen();
    expect(getField('Host')).toHaveDisplayValue(OWN_SOURCE.host);
  });

  it('clears a recovery phrase from the host field', async () => {
    await openSourceSettings();

    await typeText('Host', TEST_VECTOR_PHRASE);

    expect(screen.getByText(/This looks like a secret key/)).toBeOnTheScreen();
    expect(getField('Host')).toHaveDisplayValue('');
  });

  it('fills in a suggested server without connecting', async () => {
    const app = await openSourceSettings({ source: null });
    await pressControls('Direct');

    await pressControls('Public servers');
    await pressControls('Blockstream');

    expect(getField('Host')).toHaveDisplayValue('electrum.blockstream.info');
    expect(app.connector.configs).toEqual([]);
  });

  it('asks before leaving with unsaved changes', async () => {
    const app = await openSourceSettings();
    await typeText('Port', '50003');

    await pressControls('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    expect(app.routeName).toBe('SourceSettings');
  });

  it('disables Test while offline', async () => {
    const app = await openSourceSettings();

    act(() => app.device.connectivity.setOnline(false));

    expect(screen.getByLabelText('Test')).toBeDisabled();
  });
});

describe('Test', () => {
  it('shows the tip height, the round trip and the network until a field changes', async () => {
    await openSourceSettings({ chain: new FakeChain({ tipHeight: 800_010 }) });

    await pressControls('Test');
    expect(await screen.findByText('800,010')).toBeOnTheScreen();
    expect(screen.getByText(/^\d+ ms$/)).toBeOnTheScreen();
    expect(screen.getByText('Mainnet')).toBeOnTheScreen();
    await typeText('Port', '50003');

    expect(screen.queryByText('Connected')).toBeNull();
  });

  it('names the step that failed', async () => {
    const app = await openSourceSettings();
    app.connector.connectionError = new AppError('proxy_unreachable', 'refused');
    await pressControls('Tor');

    await pressControls('Test');

    expect(await screen.findByText('Tor proxy unreachable')).toBeOnTheScreen();
    expect(screen.getByLabelText('Failed step: Tor proxy')).toBeOnTheScreen();
  });

  it('warns of a tip that is hours old', async () => {
    const tipTime = Math.floor(Date.now() / 1000) - 7.5 * 3600;
    await openSourceSettings({ chain: new FakeChain({ tipTime }) });

    await pressControls('Test');

    expect(await screen.findByText('Its latest block is 7 hours old')).toBeOnTheScreen();
  });

  it('closes its connection when the app goes to the background', async () => {
    const app = await openSourceSettings();
    app.connector.beforeCall = () => new Promise(() => {});
    await pressControls('Test');
    await waitFor(() => expect(app.connector.calls).toHaveLength(1));

    act(() => app.device.appLifecycle.setStatus('background'));

    await waitFor(() => expect(app.connector.openConnectionCount).toBe(0));
  });
});

describe('Save', () => {
  it('returns to Home, which shows the new exposure', async () => {
    const app = await openSourceSettings();
    await pressControls('Direct');

    await pressControls('Save');

    await waitForRoute(app, 'Home');
    expect(await screen.findByText('IP exposed')).toBeOnTheScreen();
  });

  it('saves a TLS server that is unreachable, and says so', async () => {
    const app = await openSourceSettings();
    app.connector.connectionError = new AppError('server_unreachable', 'refused');
    await pressControls('TLS');

    await pressControls('Save');

    await waitForRoute(app, 'Home');
    expect(await app.services.source.getSource()).toMatchObject({ useTls: true });
    expect(screen.getByText('The server could not be reached.')).toBeOnTheScreen();
  });

  it.each([
    ['Save', { mode: 'tor_public', host: 'node.test', proxy: { host: '127.0.0.1', port: 9050 } }],
    ['Set up later', null],
  ])('ends onboarding with %s', async (label, expectedSource) => {
    const app = await renderFreshApp();
    app.navigate('SourceSettings', { onboardingMode: 'tor_public' });
    await typeText('Host', 'node.test:50002:s');

    await pressControls(label);

    await waitForRoute(app, 'Home');
    expect(await app.services.preferences.getPreferences()).toMatchObject({ onboarded: true });
    expect({ source: await app.services.source.getSource() }).toMatchObject({
      source: expectedSource,
    });
  });
});

describe('certificate review', () => {
  async function openReviewWith(buttonLabel: string) {
    const app = await openSourceSettings({ source: TLS_SOURCE });
    const approveCertificate = jest.spyOn(app.services.source, 'approveCertificate');
    app.connector.connectionError = createTestCertificateError();
    await pressControls(buttonLabel);
    await screen.findByLabelText(/^SHA-256 fingerprint: AB12 AB12/);
    app.connector.connectionError = null;
    return { app, approveCertificate };
  }

  it('pins the shown fingerprint and tests again', async () => {
    const { approveCertificate } = await openReviewWith('Test');

    await pressControls('Trust');

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
    expect(approveCertificate).toHaveBeenCalledWith(
      { host: '127.0.0.1', port: 50001 },
      FINGERPRINT,
    );
  });

  it('pins nothing when it is cancelled', async () => {
    const { approveCertificate } = await openReviewWith('Test');

    await pressControls('Cancel');

    expect(screen.getByText('Review certificate')).toBeOnTheScreen();
    expect(approveCertificate).not.toHaveBeenCalled();
  });

  it('opens on Save, and leaves the screen after the approval', async () => {
    const { app } = await openReviewWith('Save');

    await pressControls('Trust');

    await waitForRoute(app, 'Home');
  });

  it('is reached from Home after a sync met a changed certificate, and resyncs', async () => {
    const app = await prepareApp({ source: TLS_SOURCE, wallets: [new SampleWallet('Savings')] });
    app.connector.connectionError = createTestCertificateError({
      hasChanged: true,
      previousFingerprint: 'cd34'.repeat(16),
    });
    await app.launch();

    await pressControls('Tap to review the server’s certificate.');
    await pressControls('Review certificate');
    expect(await screen.findByLabelText(/^Approved earlier: CD34/)).toBeOnTheScreen();
    app.connector.connectionError = null;
    await pressControls('Trust new');

    await waitFor(async () =>
      expect(await app.services.wallets.listWallets()).toMatchObject([{ syncState: 'ok' }]),
    );
  });
});

describe('SourceCard', () => {
  it('leads to the settings when no source is saved', async () => {
    const app = await renderApp({ source: null });

    await pressControls('Choose a blockchain source');

    expect(app.routeName).toBe('SourceSettings');
  });

  it('warns when the tip of the last sync was days old', async () => {
    const chain = new FakeChain({ tipTime: Math.floor(Date.now() / 1000) - 80 * 3600 });

    await renderApp({ chain, wallets: [new SampleWallet('Savings')] });

    expect(await screen.findByText(/This block is 3 days old/)).toBeOnTheScreen();
  });
});
