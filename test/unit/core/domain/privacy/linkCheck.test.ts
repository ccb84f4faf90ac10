import fc from 'fast-check';
import { AddressClusters } from '../../../../../src/core/domain/privacy/AddressClusters';
import { checkLinks, groupUtxosByCluster } from '../../../../../src/core/domain/privacy/linkCheck';

function buildSpend(ownAddresses, foreignInputCount = 0) {
  return { inputCount: 1 + foreignInputCount, ownInputCount: 1, ownAddresses };
}

function buildAddressClusters(transactions) {
  const addressClusters = new AddressClusters();
  transactions.forEach(transaction => addressClusters.addTransaction(transaction));
  return addressClusters;
}

function buildUtxo(address, overrides = {}) {
  return { outpoint: `${address}:0`, address, valueSats: 10_000, isReused: false, ...overrides };
}

function buildClusters({ transactions = [], utxos, notes = [] }) {
  return groupUtxosByCluster(buildAddressClusters(transactions), utxos, notes);
}

function listOutpoints(clusters) {
  return clusters.map(cluster => cluster.utxos.map(utxo => utxo.outpoint));
}

/** An independent implementation: graph traversal from `startAddress`. */
function findReachableAddresses(transactions, startAddress) {
  const reachable = new Set([startAddress]);
  for (const address of reachable) {
    transactions
      .filter(spend => spend.inputCount === spend.ownInputCount)
      .filter(spend => spend.ownAddresses.includes(address))
      .forEach(spend => spend.ownAddresses.forEach(member => reachable.add(member)));
  }
  return reachable;
}

describe('groupUtxosByCluster', () => {
  it('merges clusters transitively through a spent address', () => {
    const clusters = buildClusters({
      transactions: [buildSpend(['a', 'spent']), buildSpend(['spent', 'c'])],
      utxos: [buildUtxo('a'), buildUtxo('b'), buildUtxo('c')],
    });

    expect(listOutpoints(clusters)).toEqual([['a:0', 'c:0'], ['b:0']]);
  });

  it('merges nothing for a transaction with a foreign input', () => {
    const clusters = buildClusters({
      transactions: [buildSpend(['a', 'b'], 1)],
      utxos: [buildUtxo('a'), buildUtxo('b')],
    });

    expect(listOutpoints(clusters)).toEqual([['a:0'], ['b:0']]);
  });

  it('puts the UTXOs of one address in one cluster', () => {
    const clusters = buildClusters({
      utxos: [buildUtxo('a'), buildUtxo('a', { outpoint: 'a:1' })],
    });

    expect(listOutpoints(clusters)).toEqual([['a:0', 'a:1']]);
  });

  it('lists a transaction note once when it involves two addresses of the cluster', () => {
    const note = { walletId: 'w', refType: 'tx', refId: 't', text: 'Rent' };

    const [cluster] = buildClusters({
      transactions: [buildSpend(['a', 'spent'])],
      utxos: [buildUtxo('a')],
      notes: ['a', 'spent'].map(address => ({ ...note, address })),
    });

    expect(cluster.notes).toMatchObject([note]);
  });

  it('equals the connected components of the transactions without foreign inputs', () => {
    const addresses = [...'abcdefghijkl'];
    const spendArbitrary = fc
      .tuple(fc.array(fc.constantFrom(...addresses), { minLength: 1, maxLength: 4 }), fc.nat(1))
      .map(([ownAddresses, foreignInputCount]) => buildSpend(ownAddresses, foreignInputCount));

    fc.assert(
      fc.property(fc.array(spendArbitrary, { maxLength: 12 }), transactions => {
        const utxos = addresses.map(address => buildUtxo(address));
        const clusters = buildClusters({ transactions, utxos });

        expect(listOutpoints(clusters).flat()).toHaveLength(addresses.length);
        for (const cluster of clusters) {
          const members = cluster.utxos.map(utxo => utxo.address);
          expect(new Set(members)).toEqual(findReachableAddresses(transactions, members[0]));
        }
      }),
      { seed: 329, numRuns: 200 },
    );
  });
});

describe('checkLinks', () => {
  const clusters = buildClusters({
    transactions: [buildSpend(['a', 'b'])],
    utxos: [
      buildUtxo('a', { valueSats: 50_000 }),
      buildUtxo('b', { valueSats: 20_000, isReused: true }),
      buildUtxo('c', { valueSats: 999 }),
    ],
  });

  it.each([
    [['a:0'], 'single_utxo'],
    [['a:0', 'b:0'], 'already_linked'],
    [['a:0', 'c:0'], 'joins_clusters'],
  ])('returns for %j the verdict %s', (outpoints, expectedVerdict) => {
    expect(checkLinks(clusters, new Set(outpoints)).verdict).toBe(expectedVerdict);
  });

  it('totals the selected UTXOs apart from the others in their clusters', () => {
    expect(checkLinks(clusters, new Set(['a:0', 'c:0']))).toMatchObject({
      selectedCount: 2,
      selectedSats: 50_999,
      otherCount: 1,
      otherSats: 20_000,
    });
  });

  it('counts dust and reuse among the selected UTXOs only', () => {
    expect(checkLinks(clusters, new Set(['a:0', 'c:0']))).toMatchObject({
      dustCount: 1,
      reusedCount: 0,
    });
  });

  it('returns null when the selected outpoints are no longer unspent', () => {
    expect(checkLinks(clusters, new Set(['spent:0']))).toBeNull();
  });
});
