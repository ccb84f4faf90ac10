import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { FakeChain } from '../../dev/fakes/FakeChain';
import { encodeUrFrames } from '../../dev/fakes/qrFrames';
import { SAMPLE_EXPORTS } from '../../dev/fakes/sampleExports';
import { TEST_VECTOR_MASTER_XPUB, TEST_VECTOR_PHRASE } from '../../dev/fakes/secretVectors';
import { BIP84_RECEIVE_ADDRESSES, BIP84_XPUB, BIP84_ZPUB } from '../../dev/fakes/sampleKeys';
import { AppError } from '../../src/core/domain/errors/AppError';
import {
  getFieldText,
  KEY_FIELD_LABEL,
  pasteKeyText,
  pressControls,
  SECRET_MESSAGE,
  submitKeyText,
  typeText,
  waitForRoute,
} from '../support/userActions';
import { openAddWallet, PREVIEW_HEADING, segwit } from './addWalletSetup';

const BIP84_LEGACY_ADDRESS = '1JaUQDVNRdhfNsVncGkXedaPSM5Gc54Hso';
const CORE_LISTING = SAMPLE_EXPORTS.bitcoinCore.text;

async function saveWallet(app) {
  await pressControls('Save wallet');
  await waitForRoute(app, 'WalletDetail');
  return (await app.services.wallets.listWallets()).at(-1);
}

describe('the form', () => {
  it('shows the label error and the key error together, and keeps the key text', async () => {
    await openAddWallet();

    await submitKeyText('', BIP84_ZPUB.slice(0, -1));

    expect(await screen.findByText('Enter a label of 1 to 40 characters.')).toBeOnTheScreen();
    expect(screen.getByText('A public key here is mistyped or incomplete.')).toBeOnTheScreen();
    expect(getFieldText(KEY_FIELD_LABEL)).toBe(BIP84_ZPUB.slice(0, -1));
  });

  it('reports "Already added." for another spelling of a stored wallet', async () => {
    await openAddWallet({ wallets: [{ label: 'Savings', keyText: BIP84_ZPUB }], isSynced: false });

    await submitKeyText('Again', `wpkh(${BIP84_XPUB}/0/*)`);

    expect(await screen.findByText('Already added.')).toBeOnTheScreen();
  });

  it('reports a clipboard that cannot be read', async () => {
    const app = await openAddWallet();
    jest.spyOn(app.device.clipboard, 'readText').mockRejectedValue(new Error('read failed'));

    await pressControls('Paste');

    expect(await screen.findByText('Something went wrong.')).toBeOnTheScreen();
  });

  it('reports an empty clipboard and keeps the key text', async () => {
    const app = await openAddWallet();
    await typeText(KEY_FIELD_LABEL, BIP84_ZPUB);

    await pasteKeyText(app, ' \n');

    expect(await screen.findByText('There is no text to paste.')).toBeOnTheScreen();
    expect(getFieldText(KEY_FIELD_LABEL)).toBe(BIP84_ZPUB);
  });

  it('refuses text above 256 KiB before it enters the field', async () => {
    const app = await openAddWallet();

    await pasteKeyText(app, 'x'.repeat(256 * 1024 + 1));

    expect(await screen.findByText(/The limit is 256 KiB/)).toBeOnTheScreen();
    expect(getFieldText(KEY_FIELD_LABEL)).toBe('');
  });

  it('saves the chosen script type and gap limit, offline and without a source', async () => {
    const app = await openAddWallet({ source: null });
    act(() => app.device.connectivity.setOnline(false));
    await pressControls(/^Script type/, /^Legacy/, /^Gap limit/);
    await typeText('Gap limit', '75');
    await pressControls('Save');

    await submitKeyText('Old', BIP84_XPUB);

    expect(await saveWallet(app)).toMatchObject({ scriptType: 'p2pkh', gapLimit: 75 });
  });

  it("saves the export's name and proposed gap limit when the user gave none", async () => {
    const app = await openAddWallet();

    await submitKeyText('', CORE_LISTING.replace(/"next_index": 3/g, '"next_index": 64'));
    await pressControls(/^Taproot/, 'Continue');

    expect(await screen.findByText('Gap limit raised to 64')).toBeOnTheScreen();
    expect(await saveWallet(app)).toMatchObject({ label: 'Node wallet', gapLimit: 64 });
  });

  it.each([
    ['This is a master key', `pkh(${TEST_VECTOR_MASTER_XPUB}/0/*)`],
    ['No change addresses', `pkh(${BIP84_XPUB}/7/*)`],
    ['Part of this export is left out', `wpkh(${BIP84_XPUB}/0/*)\ncombo(${BIP84_XPUB}/0/*)`],
  ])('shows the warning "%s"', async (expectedTitle, keyText) => {
    await openAddWallet();

    await submitKeyText('Old', keyText);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('goes back from the preview to the filled form', async () => {
    await openAddWallet();
    await submitKeyText('Savings', BIP84_ZPUB);
    await screen.findByText(PREVIEW_HEADING);

    await pressControls('Back');

    expect(getFieldText(KEY_FIELD_LABEL)).toBe(BIP84_ZPUB);
  });

  it('asks before discarding a filled form', async () => {
    const app = await openAddWallet();
    await typeText('Label', 'Savings');

    await pressControls('Back', 'Discard');

    await waitForRoute(app, 'Home');
  });

  it('keeps the preview across the app lock', async () => {
    const app = await openAddWallet({ preferences: { biometricLock: true } });
    await submitKeyText('Savings', BIP84_ZPUB);
    await screen.findByText(PREVIEW_HEADING);

    act(() => app.device.appLifecycle.setStatus('background'));
    expect(screen.queryByText(PREVIEW_HEADING)).toBeNull();
    act(() => app.device.appLifecycle.setStatus('active'));

    expect(await saveWallet(app)).toMatchObject({ label: 'Savings', keyText: BIP84_ZPUB });
  });

  it("opens a wallet's export steps from the help link", async () => {
    await openAddWallet();

    await pressControls('Where do I find my public key?', 'Sparrow');

    expect(screen.getByText(/Under Script Policy/)).toBeOnTheScreen();
  });
});

describe('secrets', () => {
  it.each(['Label', KEY_FIELD_LABEL])(
    'clears "%s" and dismisses the keyboard when a typed phrase is recognised',
    async fieldLabel => {
      const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
      await openAddWallet();

      for (const word of TEST_VECTOR_PHRASE.split(' ')) {
        if (dismissKeyboard.mock.calls.length === 0) {
          await typeText(fieldLabel, `${getFieldText(fieldLabel)}${word} `);
        }
      }

      expect(screen.getByText(SECRET_MESSAGE)).toBeOnTheScreen();
      expect(getFieldText(fieldLabel)).toBe('');
      expect(dismissKeyboard).toHaveBeenCalled();
    },
  );

  it('clears a phrase that is pasted as a UR', async () => {
    const app = await openAddWallet();

    await pasteKeyText(app, encodeUrFrames(TEST_VECTOR_PHRASE)[0]);

    expect(await screen.findByText(SECRET_MESSAGE)).toBeOnTheScreen();
    expect(getFieldText(KEY_FIELD_LABEL)).toBe('');
  });

  it('clears the clipboard on request', async () => {
    const app = await openAddWallet();
    await pasteKeyText(app, TEST_VECTOR_PHRASE);

    await pressControls('Clear clipboard');

    expect(app.device.clipboard.text).toBe('');
  });
});

describe('the chooser', () => {
  it('selects no script type for a bare xpub, and does not connect', async () => {
    const app = await openAddWallet();

    await submitKeyText('Savings', BIP84_XPUB);

    expect(await screen.findAllByRole('radio', { checked: false })).toHaveLength(4);
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
    expect(app.connector.calls).toEqual([]);
  });

  it('marks the script type that has history, and saves it when chosen', async () => {
    const chain = new FakeChain();
    chain.payAddress(BIP84_LEGACY_ADDRESS, 50_000);
    const app = await openAddWallet({ chain });
    await submitKeyText('Savings', BIP84_XPUB);

    await pressControls('Check which has history');
    await within(screen.getByRole('radio', { name: /Legacy/ })).findByText('Has history');
    expect(screen.getAllByText('No history')).toHaveLength(3);
    await pressControls(/Legacy/, 'Continue');

    expect(await saveWallet(app)).toMatchObject({ scriptType: 'p2pkh' });
  });

  it('shows a failed check as an error and not as "No history"', async () => {
    const app = await openAddWallet();
    app.connector.connectionError = new AppError('proxy_unreachable', 'refused');
    await submitKeyText('Savings', BIP84_XPUB);

    await pressControls('Check which has history');

    expect(await screen.findByText(/Tor proxy unreachable/)).toBeOnTheScreen();
    expect(screen.queryByText('No history')).toBeNull();
  });

  it('closes the connection when the check is stopped', async () => {
    const app = await openAddWallet();
    app.connector.beforeCall = () => new Promise(() => undefined);
    await submitKeyText('Savings', BIP84_XPUB);
    await pressControls('Check which has history');
    await waitFor(() => expect(app.connector.openConnectionCount).toBe(1));

    await pressControls('Stop checking');

    await waitFor(() => expect(app.connector.openConnectionCount).toBe(0));
    expect(screen.queryByText('Checking…')).toBeNull();
  });

  it("offers only the export's wallets that are not stored", async () => {
    await openAddWallet({ wallets: [segwit], isSynced: false });

    await submitKeyText('Node', CORE_LISTING);

    expect(await screen.findByText('Already added as “Exported”.')).toBeOnTheScreen();
    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  it('offers both readings of a bare wildcard', async () => {
    await openAddWallet();

    await submitKeyText('Savings', `wpkh(${BIP84_XPUB}/*)`);

    const twoChainOption = await screen.findByRole('radio', { name: /Receive and change/ });
    expect(within(twoChainOption).getByLabelText(BIP84_RECEIVE_ADDRESSES[0])).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /One list/ })).toBeOnTheScreen();
  });
});
