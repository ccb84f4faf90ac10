import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { FakeChain } from '../../dev/fakes/FakeChain';
import { SampleWallet } from '../../dev/fakes/SampleWallet';
import { AppError } from '../../src/core/domain/errors/AppError';
import { prepareApp } from '../support/renderApp';
import {
  buildChain,
  buildOptions,
  buildPendingPayment,
  expectText,
  getReceiveAddress,
  openHome,
  pressLabel,
  SAVINGS,
} from './walletScreenSetup';

const DAY_SECONDS = 86_400;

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
