import { SampleWallet } from '../../../dev/fakes/SampleWallet';
import { TEST_VECTOR_PHRASE } from '../../../dev/fakes/secretVectors';
import { deriveAddressAtIndex } from '../../../src/core/domain/descriptor/deriveAddress';
import { parseWalletExport } from '../../../src/core/domain/import/parseWalletExport';
import { setUpWallet } from '../../support/syncHarness';

const [OTHER_CANDIDATE] = parseWalletExport(new SampleWallet('other').descriptor).candidates;

describe('addWallet', () => {
  it('rejects another spelling of a stored wallet', async () => {
    const { harness, wallet } = await setUpWallet();

    await expect(harness.addWallet(wallet.extendedKey)).rejects.toMatchObject({
      code: 'wallet_duplicate',
    });
  });

  it.each([
    [{ label: '   ' }, 'label_invalid'],
    [{ label: 'x'.repeat(41) }, 'label_invalid'],
    [{ label: TEST_VECTOR_PHRASE }, 'secret_rejected'],
    [{ gapLimit: 19 }, 'gap_limit_invalid'],
    [{ gapLimit: 201 }, 'gap_limit_invalid'],
    [{ gapLimit: 20.5 }, 'gap_limit_invalid'],
  ])('rejects %j with %s', async (overrides, code) => {
    const { wallets } = (await setUpWallet()).harness.services;

    await expect(
      wallets.addWallet({ label: 'Other', candidate: OTHER_CANDIDATE, gapLimit: 20, ...overrides }),
    ).rejects.toMatchObject({ code });
    expect(await wallets.listWallets()).toHaveLength(1);
  });
});

describe('renameWallet', () => {
  it.each([
    ["x'); DROP TABLE wallets; --", "x'); DROP TABLE wallets; --"],
    ['  Cold\r\n storage ', 'Cold storage'],
    ['🟠'.repeat(40), '🟠'.repeat(40)],
  ])('stores %j as %j', async (label, expectedLabel) => {
    const { harness, walletId } = await setUpWallet();

    await harness.services.wallets.renameWallet(walletId, label);

    expect((await harness.services.wallets.getWallet(walletId)).label).toBe(expectedLabel);
  });
});

describe('changeScriptType', () => {
  it('watches the addresses of the new type', async () => {
    const { chain, wallet, harness, walletId, syncOnce } = await setUpWallet();
    const [taproot] = parseWalletExport(wallet.bareKey, { scriptType: 'p2tr' }).candidates;
    chain.payAddress(deriveAddressAtIndex(taproot.descriptor, 'receive', 3).address, 50_000);
    await syncOnce();

    await harness.services.wallets.changeScriptType(walletId, 'p2tr');

    expect((await syncOnce()).pendingTotalSats).toBe(50_000);
  });

  it('refuses a wallet with history', async () => {
    const { harness, walletId, payReceiveIndex, syncOnce } = await setUpWallet();
    payReceiveIndex(0, 50_000);
    await syncOnce();

    await expect(harness.services.wallets.changeScriptType(walletId, 'p2tr')).rejects.toMatchObject(
      { code: 'script_type_fixed' },
    );
  });
});

it('shows the same state after a restart', async () => {
  const { harness, walletId, payReceiveIndex, syncOnce } = await setUpWallet();
  payReceiveIndex(0, 50_000);
  const stateBefore = await syncOnce();

  await harness.restart();

  expect(await harness.readState(walletId)).toEqual(stateBefore);
});
