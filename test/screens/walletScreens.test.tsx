import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList, RefreshControl } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { FakeChain } from '../../dev/fakes/FakeChain';
import { SampleWallet } from '../../dev/fakes/SampleWallet';
import { AppError } from '../../src/core/domain/errors/AppError';
import { prepareApp, renderApp, type AppOptions } from '../support/renderApp';
import { pressControls } from '../support/userActions';

const SAVINGS = new SampleWallet('Savings');
const COLD = new SampleWallet('Cold storage');
const DAY_SECONDS = 86_400;

const getReceiveAddress = index => SAVINGS.getAddress('receive', index);
const pressLabel = async label => fireEvent.press(await screen.findByLabelText(label));
const pressText = async text => fireEvent.press(await screen.findByText(text));
const expectText = async text => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

/** Mines one block per payment. Each payment is [receive index, sats]. */
function buildChain(...payments) {
  const chain = new FakeChain();
  const txids = payments.map(([index, valueSats]) => {
    const txid = chain.payAddress(getReceiveAddress(index), valueSats);
    chain.mineBlock();
    return txid;
  });
  return { chain, txids };
}

/** Pays 100,000 with a fee of 1,000 from the only UTXO, in the mempool. */
function buildPendingPayment(address?: string) {
  const { chain, txids } = buildChain([0, 1_000_000]);
  const txid = chain.addTransaction(
    [{ txid: txids[0], vout: 0 }],
    [
      { address, valueSats: 100_000 },
      { address: SAVINGS.getAddress('change', 0), valueSats: 899_000 },
    ],
  );
  return { chain, txid };
}

function buildOptions(chain, options: AppOptions = {}): AppOptions {
  return {
    chain,
    wallets: [SAVINGS],
    ...options,
    preferences: { unit: 'sats', ...options.preferences },
  };
}

const openHome = (chain, options?: AppOptions) => renderApp(buildOptions(chain, options));

async function openScreen(chain, route, params = {}, options?: AppOptions) {
  const app = await openHome(chain, options);
  await app.syncAll();
  app.navigate(route, { walletId: app.wallets[0].id, ...params });
  return app;
}

async function openTab(chain, tabName, options?: AppOptions) {
  const app = await openScreen(chain, 'WalletDetail', {}, options);
  await pressLabel(tabName);
  return app;
}

describe('Home', () => {
  it('labels unconfirmed change as the user’s own and shows the payment as its net amount', async () => {
    await openHome(buildPendingPayment().chain);

    await expectText('0 sats');
    await expectText('Pending 899,000 sats');
    await expectText('All of it is your own change');
    await expectText('−101,000');
  });

  it('keeps the testnet total apart from the mainnet total', async () => {
    const testnetWallet = new SampleWallet('Trial', { network: 'testnet' });
    const testnetChain = new FakeChain({ network: 'regtest' });
    testnetChain.payAddress(testnetWallet.getAddress('receive', 0), 3_000);
    testnetChain.mineBlock();
    const app = await prepareApp(buildOptions(testnetChain, { wallets: [SAVINGS, testnetWallet] }));
    Object.assign(app.connector, { chain: buildChain([0, 50_000]).chain });

    await app.launch();

    await expectText('50,000 sats');
    await expectText('Testnet 3,000 tsats');
  });

  it('shows no total before the first sync', async () => {
    await openHome(new FakeChain(), { source: null });

    expect(await screen.findByLabelText('Not known yet')).toBeOnTheScreen();
  });

  it('syncs on pull-to-refresh', async () => {
    const app = await prepareApp(buildOptions(new FakeChain()));
    app.connector.connectionError = new AppError('server_unreachable', 'refused');
    await app.launch();
    await expectText('The server could not be reached.');
    app.connector.connectionError = null;
    app.chain.payAddress(getReceiveAddress(0), 50_000);

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    await expectText('Pending 50,000 sats');
  });

  it('disables the sync button offline', async () => {
    const app = await openHome(new FakeChain());

    act(() => app.device.connectivity.setOnline(false));

    await expectText(/^Last synced at/);
    expect(screen.getByLabelText('Sync all wallets')).toBeDisabled();
  });

  it('removes every amount and the chart when balances are hidden', async () => {
    await openHome(buildChain([0, 123_456]).chain);
    await screen.findByLabelText(/^Balance history/);

    await pressLabel('Hide balances');

    await expectText('•••');
    expect(screen.queryAllByText(/123,456/)).toEqual([]);
    expect(screen.queryAllByLabelText(/123,456|^Balance history/)).toEqual([]);
  });
});

describe('balance chart', () => {
  /** Receives 10,000 sats 200 days ago and 5,000 sats 10 days ago. */
  function buildOldChain() {
    const nowSeconds = Math.floor(Date.now() / 1000);
    const chain = new FakeChain({ tipTime: nowSeconds - 201 * DAY_SECONDS });
    chain.payAddress(getReceiveAddress(0), 10_000);
    chain.mineBlock({ time: nowSeconds - 200 * DAY_SECONDS });
    chain.payAddress(getReceiveAddress(1), 5_000);
    chain.mineBlock({ time: nowSeconds - 10 * DAY_SECONDS });
    return chain;
  }

  it('describes the selected range', async () => {
    await openHome(buildOldChain());
    await screen.findByLabelText(/^Balance history: from 0 sats .* to 15,000 sats now/);

    await pressLabel('Last month');

    expect(screen.getByLabelText(/^Balance history: from 10,000 sats/)).toBeOnTheScreen();
  });

  it('shows the date and balance under the finger until it lifts', async () => {
    await openHome(buildOldChain());
    await screen.findByLabelText(/^Balance history/);
    await pressLabel('Last month');
    const startDate = screen
      .getByLabelText(/^Balance history/)
      .props.accessibilityLabel.match(/ on (.*) to /)[1];
    const drag = createGestureController('balance-chart-drag');

    act(() => {
      drag.begin({ x: 20 });
      drag.activate({ x: 0 });
    });
    expect(screen.getByText(startDate)).toBeOnTheScreen();
    expect(screen.getByText('10,000 sats')).toBeOnTheScreen();

    act(() => drag.end());
    expect(screen.queryByText(startDate)).toBeNull();
  });
});

describe('Wallet Detail', () => {
  it('counts confirmations from pending to confirmed', async () => {
    const chain = new FakeChain({ tipHeight: 800_004 });
    chain.payAddress(getReceiveAddress(0), 50_000);
    await openTab(chain, 'Activity');
    await expectText('Not in a block yet');

    chain.mineBlock();
    await expectText('1 of 6');

    chain.mineToHeight(800_010);
    await expectText('Confirmed · 6');
  });

  it('shows a fee bump as one payment', async () => {
    const chain = new FakeChain();
    const payment = { address: getReceiveAddress(0), valueSats: 100_000 };
    const txid = chain.addTransaction([{ foreignSats: 101_000 }], [payment]);
    const app = await openTab(chain, 'Activity');

    const replacementTxid = chain.replaceTransaction(txid, [payment]);
    await app.syncAll();

    await waitFor(() =>
      expect(screen.UNSAFE_getByType(FlatList).props.data).toMatchObject([
        { item: { key: replacementTxid } },
      ]),
    );
    await expectText('Pending 100,000 sats');
  });

  it('filters the activity', async () => {
    await openTab(buildPendingPayment().chain, 'Activity');
    await expectText('+1,000,000');

    await pressLabel('Show outgoing');

    await waitFor(() => expect(screen.queryByText('+1,000,000')).toBeNull());
    await expectText('Fee 1,000 sats');
  });

  it('loads the next page at the end of the list', async () => {
    await openTab(buildChain([19, 5_000], [39, 5_000]).chain, 'Addresses');
    const getList = () => screen.UNSAFE_getByType(FlatList);
    await waitFor(() => expect(getList().props.data).toHaveLength(50));

    act(() => getList().props.onEndReached());

    await waitFor(() => expect(getList().props.data).toHaveLength(60));
  });

  it('shows the progress of a first sync', async () => {
    const app = await prepareApp(buildOptions(buildChain([0, 5_000]).chain, { isSynced: false }));
    app.connector.beforeCall = call => call.method === 'getTx' && new Promise(() => undefined);
    await app.launch();

    await pressControls(/^Savings/);

    await expectText('41 of 41');
    await expectText('0 of 1');
  });

  it('uses a server that is behind when the user says so', async () => {
    const { chain } = buildChain([0, 5_000]);
    chain.mineBlocks(20);
    const app = await prepareApp(buildOptions(chain));
    chain.disconnectBlocks(10);
    await app.launch();
    await pressControls(/^Savings/);

    await pressText('Use this server anyway');

    await expectText('Confirmed · 11');
  });

  it('opens the source settings for a changed certificate', async () => {
    const app = await prepareApp(buildOptions(new FakeChain()));
    app.connector.connectionError = new AppError('certificate_changed', 'changed');
    await app.launch();
    await pressControls(/^Savings/);

    await pressText('Review certificate');

    expect(app.routeName).toBe('SourceSettings');
  });

  it('opens a UTXO from the map, whose label states its flags', async () => {
    await openTab(buildChain([0, 80_000], [0, 546]).chain, 'UTXOs');

    await pressLabel('UTXO of 546 sats, on a reused address, dust');

    await expectText('546 sats');
    await expectText('On a reused address');
  });

  it('sorts UTXOs by age', async () => {
    await openTab(buildChain([0, 10_000], [1, 30_000], [2, 20_000]).chain, 'UTXOs');

    await pressLabel('Sort by age');

    const listAmounts = () =>
      screen.getAllByLabelText(/^[123]0,000 sats$/).map(row => row.props.accessibilityLabel);
    await waitFor(() =>
      expect(listAmounts()).toEqual(['10,000 sats', '30,000 sats', '20,000 sats']),
    );
  });

  it('draws no UTXO map while balances are hidden', async () => {
    await openTab(buildChain([0, 80_000]).chain, 'UTXOs', { preferences: { hideBalances: true } });

    await expectText('1 UTXO');
    expect(screen.queryByLabelText(/^UTXO of/)).toBeNull();
  });

  it('opens the next unused address, with its path', async () => {
    await openTab(buildChain([7, 5_000]).chain, 'Addresses');

    await pressText('Next unused address');

    await expectText("m/84'/0'/0'/0/8");
    expect(screen.getByLabelText(getReceiveAddress(8))).toBeOnTheScreen();
  });
});

describe('Transaction Detail', () => {
  it('copies the whole txid', async () => {
    const { chain, txid } = buildPendingPayment();
    const app = await openScreen(chain, 'TransactionDetail', { txid });

    await pressLabel('Copy Transaction ID');

    expect(app.device.clipboard.text).toBe(txid);
  });

  it('names the watched wallet that a transfer went to', async () => {
    const { chain, txid } = buildPendingPayment(COLD.getAddress('receive', 0));

    await openScreen(chain, 'TransactionDetail', { txid }, { wallets: [SAVINGS, COLD] });

    await expectText('−101,000 sats');
    await expectText('To Cold storage');
  });

  it('shows the net amount with a foreign input, and not the fee as the user’s', async () => {
    const { chain, txids } = buildChain([0, 102_000_000]);
    const txid = chain.addTransaction(
      [{ txid: txids[0], vout: 0 }, { foreignSats: 110_000_000 }],
      [{ address: getReceiveAddress(1), valueSats: 201_000_000 }, { valueSats: 10_481_803 }],
    );

    await openScreen(chain, 'TransactionDetail', { txid });

    await expectText('+99,000,000 sats');
    await expectText('518,197 sats');
    await expectText('Shared fee');
    expect(screen.queryByText('Fee')).toBeNull();
  });

  it('shows a coinjoin as its net amount', async () => {
    const { chain, txids } = buildChain([0, 300_000], [1, 289_000]);
    const txid = chain.addTransaction(
      [...txids.map(parentTxid => ({ txid: parentTxid, vout: 0 })), { foreignSats: 401_000 }],
      [
        { valueSats: 200_000 },
        { valueSats: 200_000 },
        { address: getReceiveAddress(2), valueSats: 200_000 },
        { address: SAVINGS.getAddress('change', 0), valueSats: 388_098 },
      ],
    );

    await openScreen(chain, 'TransactionDetail', { txid });

    await expectText('−902 sats');
    await expectText('Collaborative');
  });

  it('marks a coinbase as not spendable and shows no fee', async () => {
    const chain = new FakeChain();
    const [txid] = chain.mineBlock({
      coinbase: { address: getReceiveAddress(0), valueSats: 312_500_000 },
    }).txids;
    chain.mineBlocks(5);

    await openScreen(chain, 'TransactionDetail', { txid });

    await expectText(/can be spent after 94 more blocks/);
    expect(screen.queryByText(/^(Fee|Sender’s fee|Fee rate)$/)).toBeNull();
  });

  it('retries a failed fee lookup', async () => {
    const { chain, txids } = buildChain([0, 50_000]);
    const app = await openHome(chain);
    await app.syncAll();
    app.connector.beforeCall = () => Promise.reject(new AppError('request_timeout', 'no answer'));
    app.navigate('TransactionDetail', { walletId: app.wallets[0].id, txid: txids[0] });
    await expectText('The fee could not be looked up');
    app.connector.beforeCall = () => undefined;

    await pressText('Try again');

    await expectText('1,410 sats');
  });

  it('looks up the fee when the network returns', async () => {
    const { chain, txids } = buildChain([0, 50_000]);
    const app = await openHome(chain);
    act(() => app.device.connectivity.setOnline(false));
    app.navigate('TransactionDetail', { walletId: app.wallets[0].id, txid: txids[0] });
    await expectText('Unknown');

    act(() => app.device.connectivity.setOnline(true));

    await expectText('1,410 sats');
  });

  it('finds the wallet’s output among 2000', async () => {
    const chain = new FakeChain();
    const outputs = Array.from({ length: 2_000 }, (_, vout) =>
      vout === 1_733 ? { address: getReceiveAddress(0), valueSats: 7_777 } : { valueSats: 10_000 },
    );
    const txid = chain.addTransaction([{ foreignSats: 20_100_000 }], outputs);
    await openScreen(chain, 'TransactionDetail', { txid });
    await expectText('7,777');

    await pressText('1,997 more');
    await pressLabel('Only mine (1)');

    await expectText('#1733');
  });

  it('draws no flow and shows no fee while balances are hidden', async () => {
    const { chain, txid } = buildPendingPayment();

    await openScreen(chain, 'TransactionDetail', { txid }, { preferences: { hideBalances: true } });

    await expectText('Fee rate');
    expect(screen.queryByLabelText(/^Transaction flow/)).toBeNull();
    expect(screen.queryAllByText(/,000|sat\/vB/)).toEqual([]);
  });

  it('says so when the open transaction is dropped', async () => {
    const chain = new FakeChain();
    const txid = chain.payAddress(getReceiveAddress(0), 50_000);
    await openScreen(chain, 'TransactionDetail', { txid });
    await expectText('+50,000 sats');

    chain.dropTransaction(txid);

    await expectText('Replaced or dropped');
  });
});

describe('Address Detail', () => {
  it('warns about a used address and lists its transactions', async () => {
    const { chain } = buildChain([0, 5_000], [1, 6_000], [0, 7_000]);

    await openScreen(chain, 'AddressDetail', { address: getReceiveAddress(0) });

    await expectText('Already used');
    await expectText('+7,000');
    await expectText('+5,000');
    expect(screen.queryByText('+6,000')).toBeNull();
  });

  it('copies the address without spaces', async () => {
    const app = await openScreen(new FakeChain(), 'AddressDetail', {
      address: getReceiveAddress(0),
    });

    await pressLabel('Copy address');

    expect(app.device.clipboard.text).toBe(getReceiveAddress(0));
  });
});

describe('UTXO Detail', () => {
  it('leads to the spending transaction once the UTXO is spent', async () => {
    const { chain, txids } = buildChain([0, 50_000]);
    const outpoint = { txid: txids[0], vout: 0 };
    await openScreen(chain, 'UtxoDetail', outpoint);
    await expectText('Unspent');

    chain.addTransaction([outpoint], [{ valueSats: 49_000 }]);
    await pressText('Show the transaction that spent it');

    await expectText('−50,000 sats');
  });
});
