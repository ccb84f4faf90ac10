import { fireEvent, screen } from '@testing-library/react-native';
import { FakeChain } from '../../dev/fakes/FakeChain';
import { SampleWallet } from '../../dev/fakes/SampleWallet';
import { renderApp, type AppOptions } from '../support/renderApp';

export const SAVINGS = new SampleWallet('Savings');

export const getReceiveAddress = index => SAVINGS.getAddress('receive', index);
export const pressLabel = async label => fireEvent.press(await screen.findByLabelText(label));
export const pressText = async text => fireEvent.press(await screen.findByText(text));
export const expectText = async text =>
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

/** Mines one block per payment. Each payment is [receive index, sats]. */
export function buildChain(...payments) {
  const chain = new FakeChain();
  const txids = payments.map(([index, valueSats]) => {
    const txid = chain.payAddress(getReceiveAddress(index), valueSats);
    chain.mineBlock();
    return txid;
  });
  return { chain, txids };
}

/** Pays 100,000 with a fee of 1,000 from the only UTXO, in the mempool. */
export function buildPendingPayment(address?: string) {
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

export function buildOptions(chain, options: AppOptions = {}): AppOptions {
  return {
    chain,
    wallets: [SAVINGS],
    ...options,
    preferences: { unit: 'sats', ...options.preferences },
  };
}

export const openHome = (chain, options?: AppOptions) => renderApp(buildOptions(chain, options));

export async function openScreen(chain, route, params = {}, options?: AppOptions) {
  const app = await openHome(chain, options);
  await app.syncAll();
  app.navigate(route, { walletId: app.wallets[0].id, ...params });
  return app;
}
