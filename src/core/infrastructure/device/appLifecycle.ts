import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle, AppStatus } from '../../application/ports/deviceServices';

/** iOS reports "unknown" during launch, and always follows it with a change event. */
function toAppStatus(state: AppStateStatus): AppStatus {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export const appLifecycle: AppLifecycle = {
  getStatus: () => toAppStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => listener(toAppStatus(state)));
    return () => subscription.remove();
  },
};
