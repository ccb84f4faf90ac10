import { BIP84_RECEIVE_ADDRESSES } from '../../../dev/fakes/sampleKeys';
import { SampleWallet } from '../../../dev/fakes/SampleWallet';
import { setUpInsights } from './setUpInsights';

const [FOREIGN_ADDRESS] = BIP84_RECEIVE_ADDRESSES;

/** Receive index 4 is the last used address, and the gap limit is 20. */
async function setUpLookup() {
  const context = await setUpInsights();
  context.payReceiveIndex(4, 10_000);
  await context.syncOnce();
  return { ...context, lookup: context.services.addressLookup };
}

describe('address lookup', () => {
  it('finds a stored address in an upper-case URI without deriving', async () => {
    const { lookup, wallet } = await setUpLookup();
    const uri = `bitcoin:${wallet.getAddress('receive', 4)}`.toUpperCase();
    const onProgress = jest.fn();

    const result = await lookup.findAddress(uri, { onProgress });

    expect(result).toMatchObject({ status: 'found', chain: 'receive', index: 4, isUsed: true });
    expect(onProgress).not.toHaveBeenCalled();
  });

  it('finds the address 200 past the last used one, without a request', async () => {
    const { lookup, wallet, server } = await setUpLookup();
    const requestCount = server.requests.length;

    const result = await lookup.findAddress(wallet.getAddress('receive', 204));

    expect(result).toMatchObject({ status: 'found', index: 204, requiredGapLimit: 200 });
    expect(server.requests).toHaveLength(requestCount);
  });

  it('returns the smallest gap limit with which a sync finds a payment', async () => {
    const { lookup, services, walletId, wallet, payReceiveIndex, syncOnce } = await setUpLookup();
    payReceiveIndex(30, 7_000);
    const { requiredGapLimit } = await lookup.findAddress(wallet.getAddress('receive', 30));

    const totalsSats = [];
    for (const gapLimit of [requiredGapLimit - 1, requiredGapLimit]) {
      await services.wallets.setGapLimit(walletId, gapLimit);
      totalsSats.push((await syncOnce()).pendingTotalSats);
    }

    expect(totalsSats).toEqual([10_000, 17_000]);
  });

  it('reports how far each chain was checked, and derives nothing twice', async () => {
    const { lookup } = await setUpLookup();
    const onProgress = jest.fn();

    const firstResult = await lookup.findAddress(FOREIGN_ADDRESS);
    const secondResult = await lookup.findAddress(FOREIGN_ADDRESS, { onProgress });

    expect(firstResult.checkedWallets[0].ranges).toEqual([
      { chain: 'receive', addressCount: 205 },
      { chain: 'change', addressCount: 200 },
    ]);
    expect(secondResult).toEqual(firstResult);
    expect(onProgress).not.toHaveBeenCalled();
  });

  it('does not check a mainnet wallet for a testnet address', async () => {
    const { lookup } = await setUpLookup();
    const address = new SampleWallet('other', { network: 'testnet' }).getAddress('receive', 0);

    expect(await lookup.findAddress(address)).toMatchObject({
      status: 'not_found',
      checkedWallets: [{ ranges: [] }],
    });
  });

  it('stops after the current batch when it is aborted', async () => {
    const { lookup } = await setUpLookup();
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    const result = await lookup.findAddress(FOREIGN_ADDRESS, {
      signal: controller.signal,
      onProgress,
    });

    expect(result).toEqual({ status: 'cancelled' });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
