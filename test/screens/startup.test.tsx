import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openDatabase } from '../../src/core/infrastructure/database/openDatabase';
import { prepareApp, renderApp, renderFreshApp } from '../support/renderApp';
import { pressControls } from '../support/userActions';
import { confirmWipe, createFundedChain, ONBOARDING_TITLE, SAVINGS } from './shellSetup';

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
