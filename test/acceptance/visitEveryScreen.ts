import { NavigationContainer, StackActions } from '@react-navigation/native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { FakeChain } from '../../dev/fakes/FakeChain';
import { BIP84_ZPUB } from '../../dev/fakes/sampleKeys';
import { SampleWallet } from '../../dev/fakes/SampleWallet';
import { renderApp } from '../support/renderApp';
import { pressControls, submitKeyText, typeText } from '../support/userActions';

const savings = new SampleWallet('Savings');
const reusedAddress = savings.getAddress('receive', 0);

/** Every amount, net amount, fee and total of `buildHistory`. */
export const HISTORY_AMOUNTS_SATS = [
  12_345_678, 7_654_321, 3_141_592, 546, 2_718_281, 9_000_000, 1_793_600, 2_313, 9_002_313,
  14_139_824,
];

/** Has a finding of every wallet kind, a payment with a fee, and a pending receipt. */
function buildHistory() {
  const chain = new FakeChain();
  const keptTxid = chain.payAddress(reusedAddress, 12_345_678);
  const spentTxids = [
    chain.payAddress(reusedAddress, 7_654_321),
    chain.payAddress(savings.getAddress('receive', 1), 3_141_592),
  ];
  const dustTxid = chain.payAddress(savings.getAddress('receive', 2), 546);
  chain.mineBlocks(200);
  const paymentTxid = chain.addTransaction(
    spentTxids.map(txid => ({ txid, vout: 0 })),
    [{ valueSats: 9_000_000 }, { address: savings.getAddress('change', 0), valueSats: 1_793_600 }],
  );
  chain.mineBlocks(2);
  chain.payAddress(savings.getAddress('receive', 3), 2_718_281);
  return { chain, keptTxid, dustTxid, paymentTxid };
}

function createPressStep(...names: (string | RegExp)[]) {
  return () => pressControls(...names);
}

/** Each entry is a route, its parameters, and steps that each reveal a further state or menu. */
function listRouteCases([{ id: walletId }, emptyWallet], { keptTxid, dustTxid, paymentTxid }) {
  const outpoints = [`${keptTxid}:0`, `${dustTxid}:0`, `${paymentTxid}:1`];
  return [
    ['Home'],
    ['Onboarding'],
    ['SourceSettings', undefined, createPressStep('How to connect your node')],
    ['SourceSettings', undefined, createPressStep('Tor'), createPressStep('Own server')],
    [
      'AddWallet',
      undefined,
      createPressStep(/^Script type/),
      createPressStep('Cancel', /^Gap limit/),
    ],
    ['AddWallet', { opensScanner: true }],
    [
      'AddWallet',
      undefined,
      () => submitKeyText('New', BIP84_ZPUB).then(() => screen.findByText('Save wallet')),
    ],
    ['ExportGuide', undefined, createPressStep('Sparrow')],
    [
      'WalletDetail',
      { walletId },
      createPressStep('UTXOs'),
      createPressStep('Addresses'),
      createPressStep('Wallet menu'),
      createPressStep('Rename'),
      createPressStep('Cancel', 'Wallet menu', /^Edit gap limit/),
      createPressStep('Cancel', 'Wallet menu', 'Delete'),
    ],
    ['WalletDetail', { walletId: emptyWallet.id }],
    ['WalletInfo', { walletId }],
    ['ScriptTypeCheck', { walletId: emptyWallet.id }],
    ['TransactionDetail', { walletId, txid: paymentTxid }, createPressStep(/Round payment/)],
    ['TransactionDetail', { walletId, txid: keptTxid }],
    ['TransactionIo', { walletId, txid: paymentTxid, side: 'in' }],
    ['TransactionIo', { walletId, txid: paymentTxid, side: 'out' }],
    ['AddressDetail', { walletId, address: reusedAddress }],
    ['UtxoDetail', { walletId, txid: dustTxid, vout: 0 }, createPressStep(/note/i)],
    ['PrivacyReview'],
    ['FindingGroup', { walletId, kind: 'dust_received', isReviewed: false }],
    ['LinkCheck', { walletId, outpoint: outpoints[0] }],
    ['LinkCheckResult', { walletId, outpoints }],
    ['AddressLookup', { address: reusedAddress }, () => screen.findAllByText(/Savings/)],
    [
      'Search',
      undefined,
      () =>
        typeText('Search all wallets', keptTxid.slice(0, 10)).then(() =>
          screen.findByText('Received'),
        ),
    ],
    ['LabelTransfer', { walletId }],
    ['Settings', undefined, createPressStep(/^Wipe all data/)],
  ];
}

function getNavigation() {
  return screen
    .UNSAFE_getByType(NavigationContainer)
    .find(node => node.props.route && node.props.navigation, { deep: false }).props.navigation;
}

function waitUntilLoaded() {
  const { queryClient } = screen.UNSAFE_root.find(node => node.props.session).props.session;
  return waitFor(
    () => {
      expect(queryClient.isFetching()).toBe(0);
      expect(screen.queryAllByLabelText('Loading')).toEqual([]);
    },
    { interval: 5 },
  );
}

/**
 * Launches the app with a synced history, and calls `inspectScreen` on every screen, tab and menu.
 * Fails when the navigator has a route that `listRouteCases` omits.
 */
export async function visitEveryScreen(preferences, inspectScreen: (routeName: string) => void) {
  const history = buildHistory();
  const wallets = [savings, new SampleWallet('Unused')];
  const app = await renderApp({ chain: history.chain, wallets, preferences });
  await app.syncAll();
  const routeCases = listRouteCases(app.wallets, history);
  expect(new Set(routeCases.map(([routeName]) => routeName))).toEqual(
    new Set(getNavigation().getState().routeNames),
  );

  for (const [routeName, parameters, ...steps] of routeCases) {
    act(() => getNavigation().dispatch(StackActions.replace(routeName, parameters)));
    for (const runStep of [() => undefined, ...steps]) {
      await runStep();
      await waitUntilLoaded();
      expect(app.routeName).toBe(routeName);
      inspectScreen(routeName);
    }
  }
}
