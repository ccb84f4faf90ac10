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

const press =
  (...names: (string | RegExp)[]) =>
  () =>
    pressControls(...names);

/** Each stop is a route, its parameters, and steps that each reveal a further state or menu. */
function listStops([{ id: walletId }, emptyWallet], { keptTxid, dustTxid, paymentTxid }) {
  const outpoints = [`${keptTxid}:0`, `${dustTxid}:0`, `${paymentTxid}:1`];
  return [
    ['Home'],
    ['Onboarding'],
    ['SourceSettings', undefined, press('How to connect your node')],
    ['SourceSettings', undefined, press('Tor'), press('Own server')],
    ['AddWallet', undefined, press(/^Script type/), press('Cancel', /^Gap limit/)],
    ['AddWallet', { opensScanner: true }],
    [
      'AddWallet',
      undefined,
      () => submitKeyText('New', BIP84_ZPUB).then(() => screen.findByText('Save wallet')),
    ],
    ['ExportGuide', undefined, press('Sparrow')],
    [
      'WalletDetail',
      { walletId },
      press('UTXOs'),
      press('Addresses'),
      press('Wallet menu'),
      press('Rename'),
      press('Cancel', 'Wallet menu', /^Edit gap limit/),
      press('Cancel', 'Wallet menu', 'Delete'),
    ],
    ['WalletDetail', { walletId: emptyWallet.id }],
    ['WalletInfo', { walletId }],
    ['ScriptTypeCheck', { walletId: emptyWallet.id }],
    ['TransactionDetail', { walletId, txid: paymentTxid }, press(/Round payment/)],
    ['TransactionDetail', { walletId, txid: keptTxid }],
    ['TransactionIo', { walletId, txid: paymentTxid, side: 'in' }],
    ['TransactionIo', { walletId, txid: paymentTxid, side: 'out' }],
    ['AddressDetail', { walletId, address: reusedAddress }],
    ['UtxoDetail', { walletId, txid: dustTxid, vout: 0 }, press(/note/i)],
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
    ['Settings', undefined, press(/^Wipe all data/)],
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
 * Launches the app with a synced history, and calls `inspect` on every screen, tab and menu.
 * Fails when the navigator has a route that no stop visits.
 */
export async function visitEveryScreen(preferences, inspect: (routeName: string) => void) {
  const history = buildHistory();
  const wallets = [savings, new SampleWallet('Unused')];
  const app = await renderApp({ chain: history.chain, wallets, preferences });
  await app.syncAll();
  const stops = listStops(app.wallets, history);
  expect(new Set(stops.map(([routeName]) => routeName))).toEqual(
    new Set(getNavigation().getState().routeNames),
  );

  for (const [routeName, parameters, ...steps] of stops) {
    act(() => getNavigation().dispatch(StackActions.replace(routeName, parameters)));
    for (const runStep of [() => undefined, ...steps]) {
      await runStep();
      await waitUntilLoaded();
      expect(app.routeName).toBe(routeName);
      inspect(routeName);
    }
  }
}

export function getTextContent(node): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Returns every text and accessibility text in `root`, those of hidden elements too. */
export function listRenderedTexts(root): string[] {
  return root
    .findAll(node => typeof node.type === 'string')
    .flatMap(node => [
      node.type === 'Text' && getTextContent(node),
      node.type === 'RNSVGTSpan' && node.props.content,
      node.props.accessibilityLabel,
      node.props['aria-label'],
      node.props.accessibilityHint,
      node.props.accessibilityValue?.text,
      node.props['aria-valuetext'],
    ])
    .filter(Boolean);
}
