import { QueryObserver } from '@tanstack/react-query';
import mitt from 'mitt';
import { FakeConnectivity } from '../../../../dev/fakes/device/FakeConnectivity';
import { createAppStore, PROGRESS_INTERVAL_MS } from '../../../../src/presentation/store/appStore';
import { createQueryClient, reloadQueries } from '../../../../src/presentation/store/queryClient';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openStore() {
  const rows = [
    { id: 'savings', syncState: 'idle' },
    { id: 'spending', syncState: 'idle' },
  ];
  const events = mitt();
  const listWallets = jest.fn(async () => rows.map(row => ({ ...row })));
  const store = await createAppStore({
    events,
    device: { connectivity: new FakeConnectivity() },
    preferences: { getPreferences: async () => ({ unit: 'btc' }) },
    source: { getSource: async () => null },
    wallets: { listWallets },
  });
  const emitProgress = progress => events.emit('syncProgress', { walletId: 'savings', progress });
  const listSyncStates = () => store.getState().wallets.map(wallet => wallet.syncState);
  return { store, rows, events, listWallets, emitProgress, listSyncStates };
}

describe('createAppStore', () => {
  it('marks a wallet as syncing at its first progress event', async () => {
    const { emitProgress, listSyncStates } = await openStore();

    emitProgress({ checkedAddressCount: 0 });

    expect(listSyncStates()).toEqual(['syncing', 'idle']);
  });

  it('publishes only the latest progress of an interval', async () => {
    const { store, emitProgress } = await openStore();
    const publishedCounts = [];
    store.subscribe(state => publishedCounts.push(state.syncProgress.savings.checkedAddressCount));

    [0, 1, 2, 3].forEach(checkedAddressCount => emitProgress({ checkedAddressCount }));
    jest.advanceTimersByTime(PROGRESS_INTERVAL_MS);

    expect(publishedCounts).toEqual([0, 3]);
  });

  it('goes from syncing directly to the stored result', async () => {
    const { store, rows, emitProgress } = await openStore();
    const publishedStates = [];
    store.subscribe(state => publishedStates.push(state.wallets[0].syncState));

    emitProgress({ checkedAddressCount: 0 });
    rows[0].syncState = 'ok';
    emitProgress(null);
    await jest.runAllTimersAsync();

    expect(publishedStates).toEqual(['syncing', 'ok']);
  });

  it('keeps the identity of a wallet that did not change', async () => {
    const { store, rows, events } = await openStore();
    const [previousSavings, previousSpending] = store.getState().wallets;

    rows[0].syncState = 'ok';
    events.emit('dataChanged');
    await jest.runAllTimersAsync();

    expect(store.getState().wallets[0]).not.toBe(previousSavings);
    expect(store.getState().wallets[1]).toBe(previousSpending);
  });

  it('keeps its wallets when a reload fails', async () => {
    const { events, listWallets, listSyncStates } = await openStore();

    listWallets.mockRejectedValue(new Error('disk I/O error'));
    events.emit('dataChanged');
    await jest.runAllTimersAsync();

    expect(listSyncStates()).toEqual(['idle', 'idle']);
  });
});

describe('reloadQueries', () => {
  it('restarts a first load that began before the write', async () => {
    const queryClient = createQueryClient();
    let storedValue = 'before';
    const observer = new QueryObserver(queryClient, {
      queryKey: ['value'],
      queryFn: () => {
        const value = storedValue;
        return new Promise(resolve => setTimeout(() => resolve(value), 10));
      },
    });
    observer.subscribe(() => undefined);

    storedValue = 'after';
    void reloadQueries(queryClient);
    await jest.advanceTimersByTimeAsync(20);

    expect(observer.getCurrentResult().data).toBe('after');
  });
});
