import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import i18next from 'i18next';
import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

import { initializeLocales } from '../../src/locales';
import { failOnConsoleOutput } from './failOnConsole';

// The sheet positions itself from layout measurements, which Jest lacks. Playwright runs the real one.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
// An icon that is rendered without App would load its font and update after the test.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

setUpTests();
configure({ asyncUtilTimeout: 5000 });
initializeLocales();
i18next.options.saveMissing = true;
i18next.on('missingKey', (_languages, _namespace, key) => console.error(`key=${key} has no text`));
failOnConsoleOutput();
// Timers run only inside a test's steps (findBy, waitFor, advanceTime), so the app never updates
// between two of them, and the machine's load cannot change a result.
beforeEach(() => {
  jest.useFakeTimers();
});
beforeEach(() => AsyncStorage.clear());
