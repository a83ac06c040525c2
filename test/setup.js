import './failOnConsole';

import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { FakeFileReader } from './FakeFileReader';

global.FileReader = FakeFileReader;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/Modal/Modal', () => require('./MockModal'));

configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => {
  // Time passes only while a test waits, so no result depends on the date or the load of the machine.
  jest.useFakeTimers({
    now: Date.parse('2027-01-10T11:00:00+05:30'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  onlineManager.setOnline(true);
});
