import { act, screen, within } from '@testing-library/react-native';
import { Platform, RefreshControl } from 'react-native';
import { FakeChain } from '../../dev/fakes/FakeChain';
import { SampleWallet } from '../../dev/fakes/SampleWallet';
import { TEST_VECTOR_PHRASE } from '../../dev/fakes/secretVectors';
import { AppError } from '../../src/core/domain/errors/AppError';
import { elideAddress } from '../../src/shared/format/identifier';
import { OWN_SOURCE, prepareApp, renderApp, renderFreshApp } from '../support/renderApp';
import {
  getFieldText,
  pressControls,
  SECRET_MESSAGE,
  typeText,
  waitForRoute,
} from '../support/userActions';

const savings = new SampleWallet('Savings');
const reusedAddress = savings.getAddress('receive', 0);
const changeAddress = savings.getAddress('change', 0);
const PROXY = { host: '127.0.0.1', port: 9050 };

/** Has a finding of every wallet kind. The payment spends from two addresses with a fee of 2,080. */
async function renderWithHistory(options = {}) {
  const chain = new FakeChain();
  const spentTxids = [
    chain.payAddress(reusedAddress, 300_000),
    chain.payAddress(savings.getAddress('receive', 1), 250_000),
  ];
  const dustTxid = chain.payAddress(reusedAddress, 546);
  chain.mineBlock();
  const paymentTxid = chain.addTransaction(
    spentTxids.map(txid => ({ txid, vout: 0 })),
    [{ valueSats: 500_000 }, { address: changeAddress, valueSats: 47_920 }],
  );
  chain.mineBlocks(2);
  const app = await renderApp({
    chain,
    wallets: [savings],
    preferences: { unit: 'sats' },
    ...options,
  });
  return { app, walletId: app.wallets[0].id, dustTxid, paymentTxid };
}

async function findAddressRow(address: string) {
  return within(await screen.findByRole('button', { name: new RegExp(elideAddress(address)) }));
}

describe('Onboarding', () => {
  it('says that the app only watches and never asks for secrets', async () => {
    await renderFreshApp();

    expect(screen.getByText(/only watches.*never asks for a recovery phrase/)).toBeOnTheScreen();
  });

  it('shows the three source choices', async () => {
    await renderFreshApp();

    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });
});

describe('Home', () => {
  it.each([
    ['own', null, 'Private'],
    ['tor_public', PROXY, 'IP hidden'],
    ['direct_public', null, 'IP exposed'],
  ])('shows the exposure badge of mode %s', async (mode, proxy, expectedLabel) => {
    await renderApp({ source: { ...OWN_SOURCE, mode, proxy } });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows a timeout next to the stored balance', async () => {
    const { app } = await renderWithHistory();
    await app.syncAll();
    app.connector.beforeCall = () => Promise.reject(new AppError('request_timeout', 'no response'));

    await app.syncAll();

    expect(await screen.findByText('The server did not answer in 15 seconds.')).toBeOnTheScreen();
    expect(screen.getByText('48,466 sats')).toBeOnTheScreen();
  });
});

describe('Wallet Detail', () => {
  it('shows the banner and disables pull-to-refresh while offline', async () => {
    const app = await prepareApp({ wallets: [savings] });
    app.device.connectivity.setOnline(false);
    await app.launch();

    await pressControls(/^Savings/);

    await screen.findByRole('tab', { name: 'Activity' });
    expect(screen.getByText(/^Last synced at/)).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.enabled).toBe(false);
  });

  it('lists a UTXO with its value, outpoint, confirmations, reused flag and note', async () => {
    const { app, walletId, dustTxid } = await renderWithHistory();
    const noteTarget = { walletId, refType: 'utxo', refId: `${dustTxid}:0` };
    await act(() => app.services.notes.saveNote(noteTarget, 'Unexpected'));

    await pressControls(/^Savings/, 'UTXOs');

    const row = await findAddressRow(reusedAddress);
    for (const text of ['546', `${dustTxid.slice(-6)}:0`, '3 of 6', 'Reused', 'Unexpected']) {
      expect(row.getByText(text, { exact: false })).toBeOnTheScreen();
    }
  });

  it.each([
    ['Receive', reusedAddress, ['#0', 'Received twice', '546', 'Reused']],
    ['Receive', savings.getAddress('receive', 3), ['#3', 'Unused']],
    ['Change', changeAddress, ['#0', 'Received once', '47,920']],
  ])(
    'lists the %s address %s with its index, use and balance',
    async (chainName, address, expectedTexts) => {
      await renderWithHistory();

      await pressControls(/^Savings/, 'Addresses', new RegExp(`^(Show )?${chainName}$`, 'i'));

      const row = await findAddressRow(address);
      expectedTexts.forEach(text => expect(row.getByText(text)).toBeOnTheScreen());
    },
  );
});

describe('Transaction Detail', () => {
  async function openPayment() {
    const { app, walletId, paymentTxid } = await renderWithHistory();
    app.navigate('TransactionDetail', { walletId, txid: paymentTxid });
    await screen.findByText('Transaction ID');
  }

  it('shows a fee rate of 10 sat/vB for a fee of 2080 sats and 208 vbytes', async () => {
    await openPayment();

    expect(screen.getByText('208 vB')).toBeOnTheScreen();
    expect(screen.getByText('10.0 sat/vB')).toBeOnTheScreen();
  });

  it('marks the two inputs and the change as mine, and not the payment', async () => {
    await openPayment();

    expect(screen.getAllByText('Mine')).toHaveLength(3);
  });

  it('shows the privacy flags', async () => {
    await openPayment();

    expect(await screen.findByLabelText('Info: Merged inputs')).toBeOnTheScreen();
    expect(screen.getByLabelText('Info: Round payment')).toBeOnTheScreen();
  });
});

describe('Privacy Review', () => {
  it.each([
    ['High: Direct public server', 'SourceSettings'],
    ['Warning: Connection without TLS', 'SourceSettings'],
    ['Warning: Dust from someone else', 'UtxoDetail'],
    ['Info: 2 addresses spent together', 'TransactionDetail'],
    ['Info: Round payment', 'TransactionDetail'],
  ])('opens from "%s" the screen %s', async (findingName, expectedRoute) => {
    const { app } = await renderWithHistory({ source: { ...OWN_SOURCE, mode: 'direct_public' } });

    await pressControls('Privacy review', new RegExp(`^${findingName}`));

    await waitForRoute(app, expectedRoute);
  });

  it('claims no certain linkage for inputs that were merged in a coinjoin', async () => {
    const chain = new FakeChain();
    const ownInputs = [0, 1].map(index => ({
      txid: chain.payAddress(savings.getAddress('receive', index), 300_000),
      vout: 0,
    }));
    chain.addTransaction(
      [...ownInputs, { foreignSats: 600_000 }],
      [{ valueSats: 599_000 }, { address: changeAddress, valueSats: 599_000 }],
    );
    await renderApp({ chain, wallets: [savings] });

    await pressControls('Privacy review');

    expect(await screen.findByText(/observers cannot be sure/)).toBeOnTheScreen();
  });
});

describe('Source Settings', () => {
  it.each([
    ['ios', 1],
    ['android', 0],
  ])('on %s shows %i notices that Orbot has no proxy', async (platformName, expectedCount) => {
    const platform = jest.replaceProperty(Platform, 'OS', platformName);
    try {
      const app = await renderApp();
      app.navigate('SourceSettings');

      await pressControls('Tor');

      await screen.findByLabelText('Tor proxy host');
      expect(screen.queryAllByText(/Orbot for iOS offers apps no proxy/)).toHaveLength(
        expectedCount,
      );
    } finally {
      platform.restore();
    }
  });

  it('clears a recovery phrase from the proxy host', async () => {
    const app = await renderApp();
    app.navigate('SourceSettings');
    await pressControls('Tor');

    await typeText('Tor proxy host', TEST_VECTOR_PHRASE);

    expect(screen.getByText(SECRET_MESSAGE)).toBeOnTheScreen();
    expect(getFieldText('Tor proxy host')).toBe('');
  });
});

describe('UTXO Detail', () => {
  it('clears a recovery phrase from the note', async () => {
    const { app, walletId, dustTxid } = await renderWithHistory();
    app.navigate('UtxoDetail', { walletId, txid: dustTxid, vout: 0 });
    await pressControls('Add a note');

    await typeText('Note', TEST_VECTOR_PHRASE);

    expect(screen.getByText(SECRET_MESSAGE)).toBeOnTheScreen();
    expect(getFieldText('Note')).toBe('');
  });
});

describe('Settings', () => {
  it('says that the app is not financial advice and replaces no backup', async () => {
    await renderApp();

    await pressControls('Settings');

    expect(
      await screen.findByText(/not financial advice.*does not replace.*recovery backup/),
    ).toBeOnTheScreen();
  });
});
