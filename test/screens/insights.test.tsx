import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeChain } from '../../dev/fakes/FakeChain';
import { BIP84_RECEIVE_ADDRESSES } from '../../dev/fakes/sampleKeys';
import { SampleWallet } from '../../dev/fakes/SampleWallet';
import { TEST_VECTOR_PHRASE } from '../../dev/fakes/secretVectors';
import { OWN_SOURCE, renderApp } from '../support/renderApp';
import { pressControls, SECRET_MESSAGE } from '../support/userActions';

const LOOKUP_OPTIONS = { timeout: 20_000 };
const wallet = new SampleWallet('Savings');

/** Launches with one confirmed payment per `[receiveIndex, valueSats]`. */
async function renderWithPayments(payments, options = {}) {
  const chain = new FakeChain();
  const txids = payments.map(([index, valueSats]) =>
    chain.payAddress(wallet.getAddress('receive', index), valueSats),
  );
  chain.mineBlock();
  const app = await renderApp({ chain, wallets: [wallet], ...options });
  return { app, txids, walletId: app.wallets[0].id };
}

async function scanText(app, text) {
  await pressControls('Scan QR');
  await waitFor(() => expect(app.device.qrScanner.isScanning).toBe(true));
  await act(async () => app.device.qrScanner.emitFrame(text));
}

describe('Privacy review', () => {
  const REUSE_PAYMENTS = [
    [0, 10_000],
    [0, 500_000],
  ];

  it('opens the address of a reuse finding', async () => {
    const { app } = await renderWithPayments(REUSE_PAYMENTS);
    app.navigate('PrivacyReview');

    await pressControls(/^Warning: Address used twice/);

    expect(app.routeName).toBe('AddressDetail');
  });

  it('folds a reviewed finding until the address is paid again', async () => {
    const { app } = await renderWithPayments(REUSE_PAYMENTS);
    app.navigate('PrivacyReview');

    await pressControls(/^Mark reviewed: Address used twice/);
    await app.syncAll();
    await screen.findByText('1 reviewed finding');
    expect(screen.queryByText('Address used twice')).toBeNull();

    await act(async () => app.chain.payAddress(wallet.getAddress('receive', 0), 7_000));
    await app.syncAll();
    expect(await screen.findByText('Address used 3 times')).toBeOnTheScreen();
  });

  it('reviews a whole folded group', async () => {
    const { app } = await renderWithPayments([0, 1, 2, 3].map(index => [index, 546]));
    app.navigate('PrivacyReview');

    await pressControls(/4 tiny coins from others/);
    await pressControls('Mark all reviewed');

    expect(await screen.findByText('4 reviewed findings')).toBeOnTheScreen();
  });

  it('opens from Home without a wallet and shows the source finding', async () => {
    await renderApp({ source: { ...OWN_SOURCE, mode: 'direct_public' } });

    await pressControls('Privacy review');

    expect(await screen.findByText('Direct public server')).toBeOnTheScreen();
  });

  it('loads again after a failed read', async () => {
    const { app } = await renderWithPayments(REUSE_PAYMENTS);
    jest.spyOn(app.services.privacyReview, 'getOverview').mockRejectedValueOnce(new Error('I/O'));
    app.navigate('PrivacyReview');

    await pressControls('Try again');

    expect(await screen.findByText('Address used twice')).toBeOnTheScreen();
  });

  it('words dust on a fresh address cautiously', async () => {
    const { app } = await renderWithPayments([[0, 800]]);
    app.navigate('PrivacyReview');

    expect(await screen.findByText(/may be a test payment/)).toBeOnTheScreen();
  });

  it('says that Tor encrypts a plain onion connection, and offers no review', async () => {
    const proxy = { host: '127.0.0.1', port: 9050 };
    const source = { ...OWN_SOURCE, mode: 'tor_public', host: `${'a'.repeat(55)}d.onion`, proxy };
    const app = await renderApp({ source });
    app.navigate('PrivacyReview');

    expect(await screen.findByText(/Tor encrypts the connection/)).toBeOnTheScreen();
    expect(screen.queryByText('Mark reviewed')).toBeNull();
  });

  it('does not claim "Nothing found" for a wallet that never synced', async () => {
    const app = await renderApp({ wallets: [wallet], source: null });
    app.navigate('PrivacyReview');

    expect(await screen.findByText('Not checked yet')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing found')).toBeNull();
  });
});

describe('Check links', () => {
  async function checkTwoUtxos(options) {
    const payments = [
      [0, 654_321],
      [1, 546],
    ];
    const { app, walletId, txids } = await renderWithPayments(payments, options);
    app.navigate('LinkCheck', { walletId, outpoint: `${txids[0]}:0` });
    fireEvent.press(await screen.findByRole('checkbox', { checked: false }));
    await pressControls('Check 2 UTXOs');
    await screen.findByText('Would join 2 separate groups');
  }

  it('warns that a selected UTXO is dust', async () => {
    await checkTwoUtxos({});

    expect(screen.getByText('1 selected UTXO is dust')).toBeOnTheScreen();
  });

  it('shows no amount while balances are hidden', async () => {
    await checkTwoUtxos({ preferences: { hideBalances: true, unit: 'sats' } });

    expect(screen.queryAllByText(/654,|\b546\b|sats/)).toEqual([]);
    expect(screen.queryAllByLabelText(/654,|\b546\b|sats/)).toEqual([]);
  });
});

describe('Is this my address?', () => {
  async function pasteAddress(text) {
    const { app } = await renderWithPayments([[0, 10_000]]);
    app.navigate('AddressLookup');
    app.device.clipboard.text = text;
    await pressControls('Paste');
    return app;
  }

  it('offers the gap limit that covers an address past it', async () => {
    const app = await pasteAddress(`bitcoin:${wallet.getAddress('receive', 30)}`.toUpperCase());
    await screen.findByText('It is past the gap limit', {}, LOOKUP_OPTIONS);

    await pressControls('Raise the gap limit to 30');
    await app.syncAll();

    await waitFor(() => expect(screen.queryByText('It is past the gap limit')).toBeNull());
    expect(screen.getByText('#30')).toBeOnTheScreen();
  });

  it('says how far it looked for a foreign address', async () => {
    await pasteAddress(BIP84_RECEIVE_ADDRESSES[0]);

    expect(
      await screen.findByText('Receive #0–200 · Change #0–199', {}, LOOKUP_OPTIONS),
    ).toBeOnTheScreen();
  });

  it('warns that a scanned address was paid before', async () => {
    const { app } = await renderWithPayments([[0, 10_000]]);
    app.navigate('AddressLookup');

    await scanText(app, wallet.getAddress('receive', 0).toUpperCase());

    expect(await screen.findByText('It has been paid before')).toBeOnTheScreen();
  });

  it('keeps a mistyped address in the field', async () => {
    const text = `${BIP84_RECEIVE_ADDRESSES[0]}q`;
    await pasteAddress(text);

    await screen.findByText(/not a valid Bitcoin address/);
    expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
  });
});

describe('Search', () => {
  it('opens a transaction found by its amount', async () => {
    const { app } = await renderWithPayments([[0, 654_321]]);
    app.navigate('Search');

    fireEvent.changeText(screen.getByLabelText('Search all wallets'), '654,321 sats');
    await screen.findByText('Transactions');
    await pressControls(/^Received/);

    expect(app.routeName).toBe('TransactionDetail');
  });

  it('clears a recovery phrase', async () => {
    const app = await renderApp();
    app.navigate('Search');

    fireEvent.changeText(screen.getByLabelText('Search all wallets'), TEST_VECTOR_PHRASE);

    await screen.findByText(SECRET_MESSAGE);
    expect(screen.getByLabelText('Search all wallets').props.value).toBe('');
  });
});

describe('Notes', () => {
  async function typeNote(text) {
    const { app, walletId, txids } = await renderWithPayments([[0, 10_000]]);
    app.navigate('UtxoDetail', { walletId, txid: txids[0], vout: 0 });
    await pressControls('Add a note');
    fireEvent.changeText(await screen.findByLabelText('Note'), text);
  }

  it('shows a saved note', async () => {
    await typeNote(' From Zoë ');

    await pressControls('Save note');

    expect(await screen.findByLabelText('Edit note: From Zoë')).toBeOnTheScreen();
  });

  it('keeps text that is too long and disables saving', async () => {
    await typeNote('x'.repeat(203));

    expect(screen.getByText('Too long by 3 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled();
  });

  it('asks before discarding typed text', async () => {
    await typeNote('Rent');

    await pressControls('Cancel');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });
});

describe('Labels', () => {
  /** Pastes one valid label followed by a malformed line. */
  async function pasteLabels() {
    const { app, walletId, txids } = await renderWithPayments([[0, 10_000]]);
    const line = JSON.stringify({ type: 'tx', ref: txids[0], label: 'Salary' });
    app.navigate('LabelTransfer', { walletId });
    app.device.clipboard.text = `${line}\r\n{"type":`;
    await pressControls('Paste');
    return { app, line };
  }

  it('reports a malformed line by its number', async () => {
    await pasteLabels();

    expect(await screen.findByText('Line 2 could not be read')).toBeOnTheScreen();
  });

  it('goes back from the summary to the first step', async () => {
    await pasteLabels();
    await screen.findByText('Review the import');

    await pressControls('Back');

    expect(await screen.findByText('Import labels')).toBeOnTheScreen();
  });

  it('copies imported notes only after a confirmation', async () => {
    const { app, line } = await pasteLabels();
    await pressControls('Import 1 note');
    app.device.clipboard.text = '';

    await pressControls('Copy 1 note');
    expect(app.device.clipboard.text).toBe('');
    await pressControls('Copy');

    await waitFor(() => expect(app.device.clipboard.text).toBe(`${line}\n`));
  });

  it('summarizes scanned labels', async () => {
    const { app, walletId, txids } = await renderWithPayments([[0, 10_000]]);
    app.navigate('LabelTransfer', { walletId });

    await scanText(app, JSON.stringify({ type: 'output', ref: `${txids[0]}:0`, label: 'Salary' }));

    expect(await screen.findByText('1 label matches')).toBeOnTheScreen();
  });

  it('refuses a pasted recovery phrase', async () => {
    const { app, walletId } = await renderWithPayments([]);
    app.navigate('LabelTransfer', { walletId });
    app.device.clipboard.text = TEST_VECTOR_PHRASE;

    await pressControls('Paste');

    expect(await screen.findByText(SECRET_MESSAGE)).toBeOnTheScreen();
  });
});
