import {
  computeNetworkTotals,
  findOldestSyncTime,
} from '../../../../../src/core/domain/wallet/networkTotals';

function buildWallet(id, network) {
  return { id, network, confirmedSats: 100, pendingSats: 20, pendingChangeSats: 3 };
}

describe('computeNetworkTotals', () => {
  it('sums mainnet and testnet separately', () => {
    const wallets = [
      buildWallet('a', 'testnet'),
      buildWallet('b', 'mainnet'),
      buildWallet('c', 'mainnet'),
    ];

    expect(computeNetworkTotals(wallets)).toMatchObject({
      primary: { walletIds: ['b', 'c'], confirmedSats: 200, pendingSats: 40, pendingChangeSats: 6 },
      secondary: { network: 'testnet', confirmedSats: 100 },
    });
  });

  it('makes testnet primary when no wallet is on mainnet', () => {
    expect(computeNetworkTotals([buildWallet('a', 'testnet')])).toMatchObject({
      primary: { network: 'testnet' },
      secondary: null,
    });
  });

  it('returns a zero mainnet total without wallets', () => {
    expect(computeNetworkTotals([]).primary).toMatchObject({
      network: 'mainnet',
      confirmedSats: 0,
    });
  });
});

describe('findOldestSyncTime', () => {
  it('ignores wallets that have never synced', () => {
    const wallets = [{ lastSyncAt: 300 }, { lastSyncAt: null }, { lastSyncAt: 200 }];

    expect(findOldestSyncTime(wallets)).toBe(200);
  });
});
