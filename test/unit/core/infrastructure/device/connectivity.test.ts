import { AppState, NativeEventEmitter, NativeModules } from 'react-native';
import { connectivity } from '../../../../../src/core/infrastructure/device/connectivity';

// netinfo's JavaScript is real. Its native module is a mock that, like iOS, omits reachability.
jest.mock('react-native', () => {
  const { EventEmitter } = require('node:events');
  const events = new EventEmitter();
  return {
    Platform: { OS: 'ios' },
    AppState: { addEventListener: jest.fn(() => ({ remove: jest.fn() })) },
    NativeModules: { RNCNetInfo: { configure: jest.fn(), getCurrentState: jest.fn() } },
    NativeEventEmitter: jest.fn(() => events),
  };
});

const WIFI_STATE = { type: 'wifi', isConnected: true };
const OFFLINE_STATE = { type: 'none', isConnected: false };
const { getCurrentState } = NativeModules.RNCNetInfo;
const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });

it('sends no reachability request', async () => {
  getCurrentState.mockResolvedValue(WIFI_STATE);

  await connectivity.isOnline();

  expect(fetchSpy).not.toHaveBeenCalled();
});

it.each([
  [true, WIFI_STATE],
  [true, { ...WIFI_STATE, isInternetReachable: false }],
  [true, { type: 'unknown', isConnected: false }],
  [false, OFFLINE_STATE],
])('returns isOnline %s for %j', async (expectedIsOnline, nativeState) => {
  getCurrentState.mockResolvedValue(nativeState);

  expect(await connectivity.isOnline()).toBe(expectedIsOnline);
});

it('reports a change that happened in the background', async () => {
  const listener = jest.fn();
  const unsubscribe = connectivity.subscribe(listener);
  new NativeEventEmitter().emit('netInfo.networkStatusDidChange', OFFLINE_STATE);
  getCurrentState.mockResolvedValue(WIFI_STATE);

  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  handleAppState('active');
  await new Promise(setImmediate);
  unsubscribe();

  expect(listener).toHaveBeenLastCalledWith(true);
});

it('reports changes until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = connectivity.subscribe(listener);

  new NativeEventEmitter().emit('netInfo.networkStatusDidChange', WIFI_STATE);
  unsubscribe();
  new NativeEventEmitter().emit('netInfo.networkStatusDidChange', OFFLINE_STATE);

  expect(listener).toHaveBeenLastCalledWith(true);
});
