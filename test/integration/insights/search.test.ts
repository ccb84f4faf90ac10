import { BIP84_RECEIVE_ADDRESSES } from '../../../dev/fakes/sampleKeys';
import { setUpInsights } from './setUpInsights';

const [PAYEE_ADDRESS] = BIP84_RECEIVE_ADDRESSES;

async function setUpSearch() {
  const context = await setUpInsights();
  const { services, wallet, payReceiveIndex, spendPayments, syncOnce } = context;
  const receiptTxid = payReceiveIndex(0, 5_000_000_000);
  const paymentTxid = spendPayments(
    [receiptTxid],
    [
      { address: PAYEE_ADDRESS, valueSats: 2_000_000 },
      { address: wallet.getAddress('change', 0), valueSats: 4_997_999_000 },
    ],
  );
  await syncOnce();
  const searchWallets = (text, limit = 10) => services.search.searchWallets(text, limit);
  return { ...context, receiptTxid, paymentTxid, searchWallets };
}

describe('search', () => {
  it('finds a transaction and its UTXO by an upper-case txid prefix', async () => {
    const { searchWallets, paymentTxid } = await setUpSearch();

    expect(await searchWallets(paymentTxid.slice(0, 10).toUpperCase())).toMatchObject({
      transactions: { items: [{ txid: paymentTxid }] },
      utxos: { items: [{ txid: paymentTxid, vout: 1 }] },
    });
  });

  it('finds only the UTXO with the given vout', async () => {
    const { searchWallets, paymentTxid } = await setUpSearch();

    expect((await searchWallets(`${paymentTxid}:1`)).utxos.items).toHaveLength(1);
    expect((await searchWallets(`${paymentTxid}:0`)).utxos.items).toEqual([]);
  });

  it('finds an address by its last characters in upper case', async () => {
    const { searchWallets, wallet } = await setUpSearch();
    const address = wallet.getAddress('receive', 3);

    expect((await searchWallets(address.slice(-8).toUpperCase())).addresses.items).toMatchObject([
      { address, chain: 'receive', index: 3 },
    ]);
  });

  it.each([`bitcoin:${PAYEE_ADDRESS}?amount=1`, '0.02', '−2,001,000 sats'])(
    'finds an outgoing payment by %s',
    async text => {
      const { searchWallets, paymentTxid } = await setUpSearch();

      expect((await searchWallets(text)).transactions.items).toMatchObject([{ txid: paymentTxid }]);
    },
  );

  it('finds a UTXO whose value exceeds 32 bits', async () => {
    const { searchWallets } = await setUpSearch();

    expect((await searchWallets('49.97 999 000 BTC')).utxos.items).toMatchObject([{ vout: 1 }]);
  });

  it('treats SQL in a note and in the query as text', async () => {
    const { searchWallets, services, walletId, receiptTxid } = await setUpSearch();
    const text = "100% Zoë'; DROP TABLE notes; --";
    await services.notes.saveNote({ walletId, refType: 'tx', refId: receiptTxid }, text);

    expect((await searchWallets("% ZOË'; drop")).notes.items).toMatchObject([{ text }]);
  });

  it('reports that a section has more than limit items', async () => {
    const { searchWallets } = await setUpSearch();

    const { addresses } = await searchWallets('bc1q', 5);

    expect([addresses.items.length, addresses.hasMore]).toEqual([5, true]);
  });
});
