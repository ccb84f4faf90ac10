import type { AppLifecycle, Unsubscribe } from '../core/application/ports/deviceServices';
import type { Services } from '../core/application/services';
import type { AppStore } from '../presentation/store/appStore';

interface Dependencies {
  readonly sync: Pick<Services['sync'], 'resume' | 'suspend'>;
  readonly lock: Pick<Services['lock'], 'isLocked' | 'subscribe'>;
  readonly appLifecycle: AppLifecycle;
  readonly store: Pick<AppStore, 'getState' | 'subscribe'>;
}

/**
 * Allows connections only while the app is in the foreground, unlocked and online. "inactive"
 * counts as the foreground: iOS reports it for a system prompt or the control centre.
 * Calling the result suspends the sync.
 */
export function startConnectionPolicy(dependencies: Dependencies): Unsubscribe {
  const { sync, lock, appLifecycle, store } = dependencies;
  let isResumed = false;

  function setResumed(shouldResume: boolean): void {
    if (shouldResume === isResumed) {
      return;
    }
    isResumed = shouldResume;
    if (shouldResume) {
      sync.resume();
    } else {
      void sync.suspend();
    }
  }

  function applyPolicy(): void {
    const isInForeground = appLifecycle.getStatus() !== 'background';
    setResumed(isInForeground && !lock.isLocked() && store.getState().isOnline);
  }

  const subscriptions = [
    appLifecycle.subscribe(applyPolicy),
    lock.subscribe(applyPolicy),
    store.subscribe(applyPolicy),
  ];
  applyPolicy();

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    setResumed(false);
  };
}
