import { createStore } from 'zustand/vanilla';
import { FakeAppLifecycle } from '../../../dev/fakes/device/FakeAppLifecycle';
import { startConnectionPolicy } from '../../../src/app/connectionPolicy';

function startPolicy({ isLocked = false, isOnline = true, status = 'active' } = {}) {
  const calls = [];
  const appLifecycle = new FakeAppLifecycle();
  appLifecycle.setStatus(status);
  const lockState = createStore(() => isLocked);
  const store = createStore(() => ({ isOnline }));
  const stopPolicy = startConnectionPolicy({
    sync: { resume: () => calls.push('resume'), suspend: async () => calls.push('suspend') },
    lock: { isLocked: lockState.getState, subscribe: lockState.subscribe },
    appLifecycle,
    store,
  });
  return { calls, appLifecycle, lockState, store, stopPolicy };
}

it.each([{ isLocked: true }, { isOnline: false }, { status: 'background' }])(
  'does not resume when it starts with %j',
  initialState => {
    expect(startPolicy(initialState).calls).toEqual([]);
  },
);

it('suspends in the background and resumes on return', () => {
  const { calls, appLifecycle } = startPolicy();

  appLifecycle.setStatus('background');
  appLifecycle.setStatus('active');

  expect(calls).toEqual(['resume', 'suspend', 'resume']);
});

it('neither suspends nor syncs again for the inactive status', () => {
  const { calls, appLifecycle } = startPolicy();

  appLifecycle.setStatus('inactive');
  appLifecycle.setStatus('active');

  expect(calls).toEqual(['resume']);
});

it('suspends while offline', () => {
  const { calls, store } = startPolicy();

  store.setState({ isOnline: false });
  store.setState({ isOnline: true });

  expect(calls).toEqual(['resume', 'suspend', 'resume']);
});

it('resumes only when the last condition is met', () => {
  const { calls, lockState, store } = startPolicy({ isLocked: true, isOnline: false });

  store.setState({ isOnline: true });
  expect(calls).toEqual([]);

  lockState.setState(false);
  expect(calls).toEqual(['resume']);
});

it('suspends when it is stopped, and then ignores changes', () => {
  const { calls, appLifecycle, stopPolicy } = startPolicy();

  stopPolicy();
  appLifecycle.setStatus('active');

  expect(calls).toEqual(['resume', 'suspend']);
});
