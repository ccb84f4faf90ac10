import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeChain } from '../../dev/fakes/FakeChain';
import { BIP84_RECEIVE_ADDRESSES } from '../../dev/fakes/sampleKeys';
import { SampleWallet } from '../../dev/fakes/SampleWallet';
import { OWN_SOURCE, renderApp } from '../support/renderApp';

const PHRASE = `${'abandon '.repeat(11)}about`;
const SECRET_MESSAGE = /^This looks like a secret key or recovery phrase/;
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

async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

async function scanText(app, text) {
  await pressButton('Scan QR');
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

    await pressButton(/^Warning: Address used 2 times/);

    expect(app.routeName).toBe('AddressDetail');
  });

  it('folds a reviewed finding until the address is paid again', async () => {
    const { app } = await renderWithPayments(REUSE_PAYMENTS);
    app.navigate('PrivacyReview');

    await pressButton('Mark reviewed: Address used 2 times');
    await app.syncAll();
    await screen.findByText('1 reviewed finding');
    expect(screen.queryByText('Address used 2 times')).toBeNull();

    await act(async () => app.chain.payAddress(wallet.getAddress('receive', 0), 7_000));
    await app.syncAll();
    expect(await screen.findByText('Address used 3 times')).toBeTruthy();
  });

  it('reviews a whole folded group', async () => {
    const { app } = await renderWithPayments([0, 1, 2, 3].map(index => [index, 546]));
    app.navigate('PrivacyReview');

    await pressButton(/4 tiny coins from others/);
    await pressButton('Mark all reviewed');

    expect(await screen.findByText('4 reviewed findings')).toBeTruthy();
  });

  it('words dust on a fresh address cautiously', async () => {
    const { app } = await renderWithPayments([[0, 800]]);
    app.navigate('PrivacyReview');

    expect(await screen.findByText(/may be a test payment/)).toBeTruthy();
  });

  it('says that Tor encrypts a plain onion connection, and offers no review', async () => {
    const proxy = { host: '127.0.0.1', port: 9050 };
    const source = { ...OWN_SOURCE, mode: 'tor_public', host: `${'a'.repeat(55)}d.onion`, proxy };
    const app = await renderApp({ source });
    app.navigate('PrivacyReview');

    expect(await screen.findByText(/Tor encrypts the connection/)).toBeTruthy();
    expect(screen.queryByText('Mark reviewed')).toBeNull();
  });

  it('does not claim "Nothing found" for a wallet that never synced', async () => {
    const app = await renderApp({ wallets: [wallet], source: null });
    app.navigate('PrivacyReview');

    expect(await screen.findByText('Not checked yet')).toBeTruthy();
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
    await pressButton('Check 2 UTXOs');
    await screen.findByText('Would join 2 separate groups');
  }

  it('warns that a selected UTXO is dust', async () => {
    await checkTwoUtxos({});

    expect(screen.getByText('1 selected UTXO is dust')).toBeTruthy();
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
    await pressButton('Paste');
    return app;
  }

  it('offers the gap limit that covers an address past it', async () => {
    const app = await pasteAddress(`bitcoin:${wallet.getAddress('receive', 30)}`.toUpperCase());
    await screen.findByText('It is past the gap limit', {}, LOOKUP_OPTIONS);

    await pressButton('Raise the gap limit to 30');
    await app.syncAll();

    await waitFor(() => expect(screen.queryByText('It is past the gap limit')).toBeNull());
    expect(screen.getByText('#30')).toBeTruthy();
  });

  it('says how far it looked for a foreign address', async () => {
    await pasteAddress(BIP84_RECEIVE_ADDRESSES[0]);

    expect(
      await screen.findByText('Receive #0–200 · Change #0–199', {}, LOOKUP_OPTIONS),
    ).toBeTruthy();
  });

  it('warns that a scanned address was paid before', async () => {
    const { app } = await renderWithPayments([[0, 10_000]]);
    app.navigate('AddressLookup');

    await scanText(app, wallet.getAddress('receive', 0).toUpperCase());

    expect(await screen.findByText('It has been paid before')).toBeTruthy();
  });

  it('keeps a mistyped address in the field', async () => {
    const text = `${BIP84_RECEIVE_ADDRESSES[0]}q`;
    await pasteAddress(text);

    await screen.findByText(/not a valid Bitcoin address/);
    expect(screen.getByDisplayValue(text)).toBeTruthy();
  });
});

describe('Search', () => {
  it('opens a transaction found by its amount', async () => {
    const { app } = await renderWithPayments([[0, 654_321]]);
    app.navigate('Search');

    fireEvent.changeText(screen.getByLabelText('Search all wallets'), '654,321 sats');
    await screen.findByText('Transactions');
    await pressButton(/^Received/);

    expect(app.routeName).toBe('TransactionDetail');
  });

  it('clears a recovery phrase', async () => {
    const app = await renderApp();
    app.navigate('Search');

    fireEvent.changeText(screen.getByLabelText('Search all wallets'), PHRASE);

    await screen.findByText(SECRET_MESSAGE);
    expect(screen.getByLabelText('Search all wallets').props.value).toBe('');
  });
});

describe('Notes', () => {
  async function typeNote(text) {
    const { app, walletId, txids } = await renderWithPayments([[0, 10_000]]);
    app.navigate('UtxoDetail', { walletId, txid: txids[0], vout: 0 });
    await pressButton('Add a note');
    fireEvent.changeText(await screen.findByLabelText('Note'), text);
  }

  it('shows a saved note', async () => {
    await typeNote(' From Zoë ');

    await pressButton('Save note');

    expect(await screen.findByLabelText('Edit note: From Zoë')).toBeTruthy();
  });

  it('keeps text that is too long and disables saving', async () => {
    await typeNote('x'.repeat(203));

    expect(screen.getByText('Too long by 3 characters.')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled();
  });

  it('asks before discarding typed text', async () => {
    await typeNote('Rent');

    await pressButton('Cancel');

    expect(screen.getByText('Discard what you typed?')).toBeTruthy();
  });
});

describe('Labels', () => {
  it('reports a malformed line, imports the others and copies them after a confirmation', async () => {
    const { app, walletId, txids } = await renderWithPayments([[0, 10_000]]);
    const line = JSON.stringify({ type: 'tx', ref: txids[0], label: 'Salary' });
    app.navigate('LabelTransfer', { walletId });
    app.device.clipboard.text = `${line}\r\n{"type":`;

    await pressButton('Paste');
    await screen.findByText('Line 2 could not be read');
    await pressButton('Import 1 note');
    app.device.clipboard.text = '';
    await pressButton('Copy 1 note');
    expect(app.device.clipboard.text).toBe('');
    await pressButton('Copy');

    await waitFor(() => expect(app.device.clipboard.text).toBe(`${line}\n`));
  });

  it('summarizes scanned labels', async () => {
    const { app, walletId, txids } = await renderWithPayments([[0, 10_000]]);
    app.navigate('LabelTransfer', { walletId });

    await scanText(app, JSON.stringify({ type: 'output', ref: `${txids[0]}:0`, label: 'Salary' }));

    expect(await screen.findByText('1 label matches')).toBeTruthy();
  });

  it('refuses a pasted recovery phrase', async () => {
    const { app, walletId } = await renderWithPayments([]);
    app.navigate('LabelTransfer', { walletId });
    app.device.clipboard.text = PHRASE;

    await pressButton('Paste');

    expect(await screen.findByText(SECRET_MESSAGE)).toBeTruthy();
  });
});
