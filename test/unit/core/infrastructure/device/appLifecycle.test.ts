import { AppState } from 'react-native';
import { appLifecycle } from '../../../../../src/core/infrastructure/device/appLifecycle';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['inactive', 'unknown'],
])('returns %s when currentState is %s', (expectedStatus, currentState) => {
  AppState.currentState = currentState;

  expect(appLifecycle.getStatus()).toBe(expectedStatus);
});

it('reports changes until unsubscribed', () => {
  const nativeListeners = new Set();
  AppState.addEventListener.mockImplementation((_eventName, nativeListener) => {
    nativeListeners.add(nativeListener);
    return { remove: () => nativeListeners.delete(nativeListener) };
  });
  const listener = jest.fn();
  const unsubscribe = appLifecycle.subscribe(listener);

  nativeListeners.forEach(nativeListener => nativeListener('background'));
  unsubscribe();
  nativeListeners.forEach(nativeListener => nativeListener('active'));

  expect(listener.mock.calls).toEqual([['background']]);
});
