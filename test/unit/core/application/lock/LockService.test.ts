import { FakeAppLifecycle } from '../../../../../dev/fakes/device/FakeAppLifecycle';
import { FakeBiometrics } from '../../../../../dev/fakes/device/FakeBiometrics';
import { FakeClock } from '../../../../../dev/fakes/device/FakeClock';
import {
  LockService,
  MAX_SYSTEM_DIALOG_MS,
  PROMPT_REUSE_MS,
} from '../../../../../src/core/application/lock/LockService';

async function startLock({ isEnabled = true } = {}) {
  const storedPreferences = { biometricLock: isEnabled };
  const preferences = {
    getPreferences: async () => storedPreferences,
    updatePreferences: jest.fn(async changes => Object.assign(storedPreferences, changes)),
  };
  const device = {
    appLifecycle: new FakeAppLifecycle(),
    biometrics: new FakeBiometrics(),
    clock: new FakeClock(),
  };
  const lock = new LockService({ preferences, device });
  await lock.start();
  return { lock, preferences, storedPreferences, ...device };
}

async function startUnlockedLock() {
  const context = await startLock();
  await context.lock.unlock('Unlock');
  return context;
}

function createDeferred() {
  let resolve;
  const promise = new Promise<any>(resolvePromise => (resolve = resolvePromise));
  return { promise, resolve };
}

describe('locking', () => {
  it.each([true, false])('starts with isLocked %s when the preference says so', async isEnabled => {
    const { lock } = await startLock({ isEnabled });

    expect(lock.isLocked()).toBe(isEnabled);
  });

  it.each([
    ['background', true],
    ['inactive', false],
  ] as const)('on %s has isLocked %s', async (status, expectedIsLocked) => {
    const { lock, appLifecycle } = await startUnlockedLock();

    appLifecycle.setStatus(status);

    expect(lock.isLocked()).toBe(expectedIsLocked);
  });

  it('does not lock in the background after disableLock', async () => {
    const { lock, appLifecycle } = await startUnlockedLock();

    await lock.disableLock();
    appLifecycle.setStatus('background');

    expect(lock.isLocked()).toBe(false);
  });
});

describe('unlock', () => {
  it.each([
    ['success', false],
    ['cancelled', true],
    ['failed', true],
  ] as const)('after %s has isLocked %s', async (result, expectedIsLocked) => {
    const { lock, biometrics } = await startLock();
    biometrics.result = result;

    expect(await lock.unlock('Unlock')).toBe(result);
    expect(lock.isLocked()).toBe(expectedIsLocked);
  });

  it('stays locked when the prompt rejects', async () => {
    const { lock, biometrics } = await startLock();
    biometrics.authenticate = () => Promise.reject(new Error('no activity'));

    expect(await lock.unlock('Unlock')).toBe('failed');
    expect(lock.isLocked()).toBe(true);
  });

  it('shows one prompt for two simultaneous requests', async () => {
    const { lock, biometrics } = await startLock();

    await Promise.all([lock.unlock('Unlock'), lock.unlock('Unlock')]);

    expect(biometrics.promptMessages).toHaveLength(1);
  });

  it('does not reuse a finished prompt', async () => {
    const { lock, biometrics, appLifecycle } = await startUnlockedLock();
    appLifecycle.setStatus('background');
    appLifecycle.setStatus('active');
    biometrics.result = 'cancelled';

    await lock.unlock('Unlock');

    expect(lock.isLocked()).toBe(true);
  });

  it('replaces a prompt that never settles, and locks again afterwards', async () => {
    const { lock, biometrics, clock, appLifecycle } = await startLock();
    biometrics.result = createDeferred().promise;
    void lock.unlock('Unlock');
    clock.advanceTime(PROMPT_REUSE_MS + 1);
    biometrics.result = 'success';

    await lock.unlock('Unlock');
    expect(lock.isLocked()).toBe(false);

    appLifecycle.setStatus('background');
    expect(lock.isLocked()).toBe(true);
  });

  it('stays unlocked after a slow passcode entry that Android reports as background', async () => {
    const { lock, biometrics, clock, appLifecycle } = await startLock();
    const prompt = createDeferred();
    biometrics.result = prompt.promise;

    const unlocking = lock.unlock('Unlock');
    appLifecycle.setStatus('background');
    clock.advanceTime(MAX_SYSTEM_DIALOG_MS + 1);
    prompt.resolve('success');
    await unlocking;
    appLifecycle.setStatus('active');

    expect(lock.isLocked()).toBe(false);
  });
});

it('locks on a late return after a prompt succeeded in the background', async () => {
  const { lock, clock, appLifecycle } = await startLock();
  appLifecycle.setStatus('background');
  await lock.unlock('Unlock');

  clock.advanceTime(MAX_SYSTEM_DIALOG_MS + 1);
  appLifecycle.setStatus('active');

  expect(lock.isLocked()).toBe(true);
});

describe('enableLock', () => {
  it.each([
    ['success', true],
    ['cancelled', false],
    ['failed', false],
  ] as const)('after %s stores biometricLock %s', async (result, expectedIsEnabled) => {
    const { lock, biometrics, storedPreferences } = await startLock({ isEnabled: false });
    biometrics.result = result;

    await lock.enableLock('Turn on');

    expect(storedPreferences.biometricLock).toBe(expectedIsEnabled);
  });

  it('locks at the next background transition, not at once', async () => {
    const { lock, appLifecycle } = await startLock({ isEnabled: false });

    await lock.enableLock('Turn on');
    expect(lock.isLocked()).toBe(false);

    appLifecycle.setStatus('background');
    expect(lock.isLocked()).toBe(true);
  });

  it('leaves the lock off when the preference cannot be saved', async () => {
    const { lock, preferences, appLifecycle } = await startLock({ isEnabled: false });
    preferences.updatePreferences.mockRejectedValue(new Error('disk full'));

    await expect(lock.enableLock('Turn on')).rejects.toThrow('disk full');
    appLifecycle.setStatus('background');

    expect(lock.isLocked()).toBe(false);
  });
});

describe('runSystemDialog', () => {
  it.each([
    [1_000, false],
    [-1_000, true],
    [MAX_SYSTEM_DIALOG_MS + 1, true],
  ])('after %d ms in the background has isLocked %s', async (durationMs, expectedIsLocked) => {
    const { lock, appLifecycle, clock } = await startUnlockedLock();
    const dialog = createDeferred();

    const running = lock.runSystemDialog(() => dialog.promise);
    appLifecycle.setStatus('background');
    clock.advanceTime(durationMs);
    dialog.resolve(true);
    await running;
    appLifecycle.setStatus('active');

    expect(lock.isLocked()).toBe(expectedIsLocked);
  });

  it('locks at the second background transition of a dialog that never settles', async () => {
    const { lock, appLifecycle } = await startUnlockedLock();
    void lock.runSystemDialog(() => createDeferred().promise);
    appLifecycle.setStatus('background');
    appLifecycle.setStatus('active');

    appLifecycle.setStatus('background');

    expect(lock.isLocked()).toBe(true);
  });
});
