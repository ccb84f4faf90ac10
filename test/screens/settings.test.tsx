import { fireEvent, screen, waitFor } from '@testing-library/react-native';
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
