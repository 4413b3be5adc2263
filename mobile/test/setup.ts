import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import fc from 'fast-check';

import { FakeWebSocket } from './FakeWebSocket';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native/Libraries/Modal/Modal', () => require('./ModalMock'));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  useReducedMotion: () => true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The testing library would include an icon's glyph in its control's name.
jest.mock('@react-native-vector-icons/ionicons', () => ({ Ionicons: 'Ionicons' }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));
jest.mock('expo-video', () => ({
  useVideoPlayer: jest.fn(() => ({
    status: 'idle',
    pause: jest.fn(),
    addListener: () => ({ remove() {} }),
  })),
  VideoView: 'VideoView',
}));

Object.assign(globalThis, { WebSocket: FakeWebSocket });
configure({ asyncUtilTimeout: 8000 });
fc.configureGlobal({ seed: 20270109, numRuns: 200 });

beforeEach(() => AsyncStorage.clear());
