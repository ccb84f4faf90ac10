import { act, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { FakeChain } from '../../dev/fakes/FakeChain';
import { AppError } from '../../src/core/domain/errors/AppError';
import { prepareApp, type AppOptions } from '../support/renderApp';
import { pressControls } from '../support/userActions';
import {
  buildChain,
  buildOptions,
  buildPendingPayment,
  expectText,
  getReceiveAddress,
  openScreen,
  pressLabel,
  pressText,
} from './walletScreenSetup';

async function openTab(chain, tabName, options?: AppOptions) {
  const app = await openScreen(chain, 'WalletDetail', {}, options);
  await pressLabel(tabName);
  return app;
}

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
