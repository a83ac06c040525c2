// Fails a test that logs an error or a warning, such as an update outside act().
import { format } from 'node:util';

// react-native-modal 13 uses this deprecated API.
const IGNORED_PATTERN = /^InteractionManager has been deprecated/;

let messages;

function recordMessage(...args) {
  const message = format(...args);
  if (!IGNORED_PATTERN.test(message)) {
    messages.push(message);
  }
}

beforeEach(() => {
  messages = [];
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

afterEach(() => expect(messages).toEqual([]));
