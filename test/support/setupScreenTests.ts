import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-date-picker', () => 'DatePicker');

// A library's pending timer would otherwise outlive its test file.
jest.useFakeTimers();

// Libraries use deprecated React Native APIs, each of which logs a long stack.
jest.spyOn(console, 'warn').mockImplementation();

// Listeners and library timers update state outside `act`, as they do in the app. Any other error fails the test.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation().mockClear();
});

afterEach(() => {
  expect(
    console.error.mock.calls.filter(([message]) => !String(message).includes('not wrapped in act')),
  ).toEqual([]);
});
