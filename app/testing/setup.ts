import {Dimensions} from 'react-native';

import {answerStorage, stampStorage} from '@/api/savedAnswers';
import {deviceStorage} from '@/atoms/storedAtom';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-config', () => ({GOOGLE_MAPS_API_KEY: 'stand-in'}));
jest.mock('react-native-maps', () => require('./standInMaps'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React notes a stack for each element, and Jest's 100 frames are a seventh of a test's time.
Error.stackTraceLimit = 12;

Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});

beforeEach(() => {
  [deviceStorage, answerStorage, stampStorage].forEach(storage =>
    storage.clearAll(),
  );
});
