import 'react-native-gesture-handler/jestSetup';

// Mocks for the native modules that cannot be passed in through `services`.

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  SafeAreaListener: 'SafeAreaListener',
}));

jest.mock('@lodev09/react-native-true-sheet', () =>
  jest.requireActual('@lodev09/react-native-true-sheet/mock'),
);

jest.mock('@lodev09/react-native-true-sheet/reanimated', () => ({
  ...jest.requireActual('@lodev09/react-native-true-sheet/reanimated/mock'),
  ...jest.requireActual('./mocks/trueSheet'),
}));

// Jest compiles no CSS, so every theme variable resolves to one valid colour.
jest.mock('uniwind', () => ({
  ...jest.requireActual('uniwind'),
  useCSSVariable: (names: string | string[]) =>
    Array.isArray(names) ? names.map(() => 'gray') : 'gray',
}));

jest.mock('expo-video', () => jest.requireActual('./mocks/expoVideo'));

jest.mock('expo-font', () => ({ useFonts: jest.fn(() => [true, null]) }));

jest.mock('expo-image', () => ({ Image: jest.requireActual('react-native').Image }));

jest.mock('expo-keep-awake', () => jest.requireActual('./mocks/expoKeepAwake'));

jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('./mocks/dateTimePicker'),
);
