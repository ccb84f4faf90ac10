import { screen, waitFor } from '@testing-library/react-native';
import { FakeChain } from '../../dev/fakes/FakeChain';
import { TEST_VECTOR_XPRV } from '../../dev/fakes/secretVectors';
import { BIP84_RECEIVE_ADDRESSES, BIP84_XPUB } from '../../dev/fakes/sampleKeys';
import { SampleWallet } from '../../dev/fakes/SampleWallet';
import { renderApp } from '../support/renderApp';
import {
  getFieldText,
  pressControls,
  SECRET_MESSAGE,
  typeText,
  waitForRoute,
} from '../support/userActions';

const savings = new SampleWallet('Savings');

async function openWallet(wallet, chain = new FakeChain()) {
  const app = await renderApp({ chain, wallets: [wallet] });
  app.navigate('WalletDetail', { walletId: app.wallets[0].id });
  return app;
}

function waitForWallet(app, expectedFields) {
  return waitFor(async () =>
    expect(await app.services.wallets.listWallets()).toMatchObject([expectedFields]),
  );
}

describe('the wallet menu', () => {
  it('renames the wallet', async () => {
    await openWallet(savings);
    await pressControls('Wallet menu', 'Rename');

    await typeText('Label', '  House  fund ');
    await pressControls('Save');

    expect(await screen.findByRole('header', { name: 'House fund' })).toBeOnTheScreen();
  });

  it('clears a secret from the new label', async () => {
    await openWallet(savings);
    await pressControls('Wallet menu', 'Rename');

    await typeText('Label', TEST_VECTOR_XPRV);

    expect(screen.getByText(SECRET_MESSAGE)).toBeOnTheScreen();
    expect(getFieldText('Label')).toBe('');
  });

  it('refuses a gap limit of 19 and keeps the text', async () => {
    await openWallet(savings);
    await pressControls('Wallet menu', /^Edit gap limit/);

    await typeText('Gap limit', '19');
    await pressControls('Save');

    expect(await screen.findByText('Enter a whole number from 20 to 200.')).toBeOnTheScreen();
    expect(getFieldText('Gap limit')).toBe('19');
  });

  it('copies the descriptor from Wallet info', async () => {
    const app = await openWallet(savings);

    await pressControls('Wallet menu', /^Wallet info/, 'Copy descriptor');

    expect(app.device.clipboard.text.split('#')[0]).toBe(savings.descriptor);
  });

  it('shows the origin of every multisig key in Wallet info', async () => {
    await openWallet(new SampleWallet('Vault', { scriptType: 'multi' }));

    await pressControls('Wallet menu', /^Wallet info/);

    expect(screen.getAllByText("m/48'/0'/0'/2'")).toHaveLength(3);
  });

  it('opens the label transfer', async () => {
    const app = await openWallet(savings);

    await pressControls('Wallet menu', /^Labels/);

    await waitForRoute(app, 'LabelTransfer');
  });

  it('keeps the wallet when the deletion is cancelled', async () => {
    const app = await openWallet(savings);
    await pressControls('Wallet menu', 'Delete');
    await screen.findByText(/your notes are removed/);

    await pressControls('Cancel');

    expect(await app.services.wallets.listWallets()).toHaveLength(1);
  });
});

describe('a wallet without history', () => {
  it('says so and shows the first address', async () => {
    await openWallet(savings);

    expect(await screen.findByText('No activity found')).toBeOnTheScreen();
    expect(screen.getByLabelText(savings.getAddress('receive', 0))).toBeOnTheScreen();
  });

  it('finds a payment past the gap after the limit is raised', async () => {
    const chain = new FakeChain();
    chain.payAddress(savings.getAddress('receive', 25), 50_000);
    const app = await openWallet(savings, chain);
    await pressControls(/^Gap limit/);

    await typeText('Gap limit', '30');
    await pressControls('Save');

    await waitForWallet(app, { gapLimit: 30, pendingSats: 50_000 });
  });

  it('finds the history under another script type and changes to it in place', async () => {
    const chain = new FakeChain();
    chain.payAddress(BIP84_RECEIVE_ADDRESSES[1], 50_000);
    const app = await openWallet(
      { label: 'Ledger', keyText: BIP84_XPUB, scriptType: 'p2pkh' },
      chain,
    );

    await pressControls(/^Script type/, 'Check which has history');
    await pressControls(/Has history/, 'Change script type');

    await waitForRoute(app, 'WalletDetail');
    await waitForWallet(app, { id: app.wallets[0].id, scriptType: 'p2wpkh', pendingSats: 50_000 });
  });
});
