import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Selects React Native's test implementation of Animated, in which animations end at once.
Platform.constants.isDisableAnimations = true;

// react-native-modal uses InteractionManager, whose first access logs a deprecation warning.
const consoleWarn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
void require('react-native').InteractionManager;
consoleWarn.mockRestore();

configure({ asyncUtilTimeout: 10_000 });

// The services are real, so screens update whenever their I/O ends and not inside `act`.
// Tests wait for the result with `findBy` or `waitFor`; events still run inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
