import {
  createWebSocketPushChannel,
  SESSION_ENDED_CODE,
} from './webSocketPushChannel';

const RESTART_CODE = 1012;

function registerChannel() {
  const sockets = [];
  jest.spyOn(globalThis, 'WebSocket').mockImplementation((url, protocols) => {
    const socket = { url, protocols, close: jest.fn() };
    sockets.push(socket);
    return socket;
  });
  const channel = createWebSocketPushChannel('https://api.test');
  const handler = jest.fn();
  channel.onMessage(handler);
  return { sockets, handler, unregister: channel.register('secret') };
}

/** Closes the newest socket and returns the delay before the next one. */
function measureReconnectDelayMs(sockets) {
  const closedAt = Date.now();
  sockets.at(-1).onclose({ code: RESTART_CODE });
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeAll(() => {
  globalThis.WebSocket ??= class {};
});

beforeEach(() => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => jest.restoreAllMocks());

test('sends the token as a subprotocol, not in the URL', () => {
  const { sockets } = registerChannel();

  expect(sockets).toMatchObject([
    { url: 'wss://api.test/events', protocols: ['bearer', 'secret'] },
  ]);
});

test('asks for a resync on opening, then delivers events', () => {
  const { sockets, handler } = registerChannel();

  sockets[0].onopen();
  sockets[0].onmessage({ data: '{"is_muted":true}' });

  expect(handler.mock.calls).toEqual([['resync'], [{ is_muted: true }]]);
});

test('doubles the reconnect delay up to a limit', () => {
  const { sockets } = registerChannel();

  const delaysMs = Array.from({ length: 7 }, () =>
    measureReconnectDelayMs(sockets),
  );

  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('resets the reconnect delay after a socket opens', () => {
  const { sockets } = registerChannel();
  measureReconnectDelayMs(sockets);

  sockets[1].onopen();

  expect(measureReconnectDelayMs(sockets)).toBe(500);
});

test('does not reconnect after the session has ended', () => {
  const { sockets } = registerChannel();

  sockets[0].onclose({ code: SESSION_ENDED_CODE });
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

test('unregistering cancels a pending reconnect', () => {
  const { sockets, unregister } = registerChannel();
  sockets[0].onclose({ code: RESTART_CODE });

  unregister();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
