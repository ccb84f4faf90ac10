import { act, screen } from '@testing-library/react-native';
import { FakeChain } from '../../dev/fakes/FakeChain';
import { SampleWallet } from '../../dev/fakes/SampleWallet';
import { AppError } from '../../src/core/domain/errors/AppError';
import {
  buildChain,
  buildPendingPayment,
  expectText,
  getReceiveAddress,
  openHome,
  openScreen,
  pressLabel,
  pressText,
  SAVINGS,
} from './walletScreenSetup';

const COLD = new SampleWallet('Cold storage');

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
