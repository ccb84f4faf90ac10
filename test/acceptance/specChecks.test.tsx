import { inspect } from 'node:util';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { FakeChain } from '../../dev/fakes/FakeChain';
import { FakeElectrumServer } from '../../dev/fakes/FakeElectrumServer';
import { FakeSocksProxy } from '../../dev/fakes/FakeSocksProxy';
import { BIP84_RECEIVE_ADDRESSES, BIP84_ZPUB } from '../../dev/fakes/sampleKeys';
import { SampleWallet } from '../../dev/fakes/SampleWallet';
import { TEST_VECTOR_PHRASE, TEST_VECTOR_XPRV } from '../../dev/fakes/secretVectors';
import { renderApp, renderFreshApp } from '../support/renderApp';
import {
  getFieldText,
  KEY_FIELD_LABEL,
  pasteKeyText,
  pressControls,
  SECRET_MESSAGE,
  typeText,
  waitForRoute,
} from '../support/userActions';
import { getTextContent, listRenderedTexts } from './renderedTexts';
import { readAllTables, selectWalletRows } from './storedData';
import { visitEveryScreen } from './visitEveryScreen';

const savings = new SampleWallet('Savings');
const spending = new SampleWallet('Spending', { scriptType: 'p2tr' });
const servers = [];

afterEach(async () => {
  await Promise.all(servers.splice(0).map(server => server.close()));
});

async function startServer(chain = new FakeChain()) {
  const server = await FakeElectrumServer.start({ chain });
  servers.push(server);
  return server;
}

function buildChain(...payments: [address: string, valueSats: number][]) {
  const chain = new FakeChain();
  payments.forEach(([address, valueSats]) => chain.payAddress(address, valueSats));
  chain.mineBlock();
  return chain;
}

async function pressSyncButton() {
  fireEvent.press(await screen.findByRole('button', { name: 'Sync all wallets', busy: false }));
}

/** Pastes `secret`, tries to go on, and returns everything that was then stored or logged. */
async function submitSecret(secret) {
  const logSpies = ['debug', 'log', 'info', 'warn', 'error'].map(name => jest.spyOn(console, name));
  const app = await renderApp();
  await pressControls('Add wallet');
  await typeText('Label', 'Savings');

  await pasteKeyText(app, secret);

  expect(await screen.findByText(SECRET_MESSAGE)).toBeOnTheScreen();
  expect(getFieldText(KEY_FIELD_LABEL)).toBe('');
  await pressControls('Show addresses');
  await screen.findByText('Paste or scan a descriptor or an extended public key.');
  const tables = await readAllTables(app);
  const logCalls = logSpies.flatMap(spy => spy.mock.calls);
  logSpies.forEach(spy => spy.mockRestore());
  const fullDepth = { depth: null, maxArrayLength: null, maxStringLength: null };
  return { tables, recordedText: inspect([tables, logCalls], fullDepth) };
}

test('1. Empty start', async () => {
  const { endpoint } = await startServer();
  await renderFreshApp();

  await pressControls('Continue');
  await typeText('Host', endpoint.host);
  await typeText('Port', String(endpoint.port));
  await pressControls('Plain', 'Save');

  expect(await screen.findByText('No wallets yet')).toBeOnTheScreen();
  expect(screen.getByText('0.00 000 000 BTC')).toBeOnTheScreen();
});

test('2. Import an xpub', async () => {
  const server = await startServer(buildChain([BIP84_RECEIVE_ADDRESSES[0], 48_215_000]));
  const app = await renderApp({ server });

  await pressControls('Add wallet');
  await typeText('Label', 'Savings');
  await pasteKeyText(app, BIP84_ZPUB);
  await screen.findByDisplayValue(BIP84_ZPUB);
  await pressControls('Show addresses');
  const previews = await screen.findAllByText(/^bc1q /);
  expect(previews.map(preview => getTextContent(preview).replace(/ /g, ''))).toEqual(
    BIP84_RECEIVE_ADDRESSES,
  );
  await pressControls('Save wallet');

  expect(await screen.findByText('0.48 215 000 BTC')).toBeOnTheScreen();
  expect(screen.getByRole('header', { name: 'Savings' })).toBeOnTheScreen();
});

test('3. Reject a phrase', async () => {
  const { tables, recordedText } = await submitSecret(TEST_VECTOR_PHRASE);

  expect(tables.wallets).toEqual([]);
  expect(recordedText).not.toMatch(new RegExp(TEST_VECTOR_PHRASE.replace(/ /g, '|'), 'i'));
});

test('4. Reject a private key', async () => {
  const { tables, recordedText } = await submitSecret(TEST_VECTOR_XPRV);

  expect(tables.wallets).toEqual([]);
  expect(recordedText).not.toContain(TEST_VECTOR_XPRV.slice(-20));
});

test('5. Confirmations', async () => {
  const chain = new FakeChain();
  chain.payAddress(savings.getAddress('receive', 0), 100_000);
  chain.mineBlock({ height: 800_005 });
  chain.mineToHeight(800_010);
  await renderApp({ server: await startServer(chain), wallets: [savings], isSynced: false });

  await pressSyncButton();
  await pressControls(/Confirmed · 6/);

  expect(await screen.findByText('Confirmed · 6 confirmations')).toBeOnTheScreen();
  expect(screen.getByText('800,005')).toBeOnTheScreen();
});

test('6. Pending', async () => {
  const chain = buildChain([savings.getAddress('receive', 0), 1_000_000]);
  const server = await startServer(chain);
  await renderApp({ server, wallets: [savings], preferences: { unit: 'sats' } });
  expect(screen.getByText('1,000,000 sats')).toBeOnTheScreen();

  chain.payAddress(savings.getAddress('receive', 1), 50_000);
  await pressSyncButton();

  expect(await screen.findByText('Pending 50,000 sats')).toBeOnTheScreen();
  expect(screen.getByText('1,000,000 sats')).toBeOnTheScreen();
});

test('7. Address reuse', async () => {
  const address = savings.getAddress('receive', 0);
  const server = await startServer(buildChain([address, 70_000], [address, 80_000]));
  const app = await renderApp({ server, wallets: [savings], isSynced: false });

  await pressSyncButton();
  await pressControls('Privacy review', /Warning.*Address used twice/);

  await waitForRoute(app, 'AddressDetail');
  expect(await screen.findByLabelText(address)).toBeOnTheScreen();
});

test('8. Direct public source', async () => {
  const { endpoint } = await startServer();
  await renderApp({ wallets: [savings] });

  await pressControls(/Your own server/, 'Direct');
  await typeText('Host', endpoint.host);
  await typeText('Port', String(endpoint.port));
  await pressControls('Save');

  expect(await screen.findByText('IP exposed')).toBeOnTheScreen();
  await pressControls('Privacy review');
  expect(
    await screen.findByRole('button', { name: /High.*Direct public server/ }),
  ).toBeOnTheScreen();
});

test('9. Tor proxy down', async () => {
  const server = await startServer();
  const proxy = await FakeSocksProxy.start();
  await proxy.stop();
  const source = { ...server.endpoint, mode: 'tor_public', useTls: false, proxy: proxy.endpoint };
  await renderApp({ server, source, wallets: [savings], isSynced: false });

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText(/Tor proxy unreachable/)).toBeOnTheScreen();
  expect(server.connectionCount).toBe(0);
});

test('10. Offline', async () => {
  const server = await startServer(buildChain([savings.getAddress('receive', 0), 48_215_000]));
  const app = await renderApp({ server, wallets: [savings] });

  await app.stop();
  app.device.connectivity.setOnline(false);
  await app.launch();

  expect(screen.getByText('0.48 215 000 BTC')).toBeOnTheScreen();
  expect(screen.getByText(/^Last synced at \d\d:\d\d/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sync all wallets' })).toBeDisabled();
});

test('11. Delete a wallet', async () => {
  const chain = buildChain(
    [savings.getAddress('receive', 0), 48_215_000],
    [spending.getAddress('receive', 0), 187_118],
  );
  const app = await renderApp({ server: await startServer(chain), wallets: [savings, spending] });
  const [deletedId, keptId] = app.wallets.map(wallet => wallet.id);
  const tablesBefore = await readAllTables(app);
  expect(Object.keys(selectWalletRows(tablesBefore, deletedId))).toEqual(
    expect.arrayContaining(['addresses', 'transactions', 'utxos']),
  );
  await app.launch();

  await pressControls(/^Savings/, 'Wallet menu', 'Delete', 'Delete wallet');

  expect(await screen.findByText('0.00 187 118 BTC')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryAllByText(/Savings/)).toEqual([]));
  const tablesAfter = await readAllTables(app);
  expect(tablesAfter.wallets).toMatchObject([{ id: keptId }]);
  expect(selectWalletRows(tablesAfter, deletedId)).toEqual({});
  expect(selectWalletRows(tablesAfter, keptId)).toEqual(selectWalletRows(tablesBefore, keptId));
});

test('12. No send path', async () => {
  const controlNames = new Set();

  await visitEveryScreen({}, () => {
    const controls = screen.UNSAFE_root.findAll(
      node => typeof node.type === 'string' && (node.props.onClick || node.props.onPress),
    );
    controls.flatMap(listRenderedTexts).forEach(name => controlNames.add(name));
  });

  expect([...controlNames]).toEqual(expect.arrayContaining(['Rename', 'Delete', 'Save wallet']));
  expect([...controlNames].filter(name => /\b(send|sign|broadcast|psbt)\b/i.test(name))).toEqual(
    [],
  );
});
