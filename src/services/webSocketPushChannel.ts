import type { PushChannel, PushMessage } from './types';

const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** The close code with which the server reports that the session has ended. */
export const SESSION_ENDED_CODE = 1008;

/** Returns the production PushChannel, which holds a WebSocket to `GET /events`. */
export function createWebSocketPushChannel(apiUrl: string): PushChannel {
  const handlers = new Set<(message: PushMessage) => void>();

  function dispatch(message: PushMessage) {
    handlers.forEach(handler => handler(message));
  }

  return {
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    register(token) {
      let socket: WebSocket;
      let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
      let failureCount = 0;

      function connect() {
        // The token travels as a subprotocol, because proxies log URLs.
        socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`, [
          'bearer',
          token,
        ]);
        socket.onopen = () => {
          failureCount = 0;
          dispatch('resync');
        };
        socket.onmessage = event => dispatch(JSON.parse(event.data));
        socket.onclose = event => {
          if (event.code === SESSION_ENDED_CODE) {
            // The requests of the resync get a 401, which signs the user out.
            dispatch('resync');
          } else {
            reconnectTimer = setTimeout(
              connect,
              computeReconnectDelayMs(failureCount++),
            );
          }
        };
      }

      connect();
      return () => {
        clearTimeout(reconnectTimer);
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
      };
    },
  };
}

/** Doubles with each failure. The jitter spreads out the phones that one server restart disconnected. */
function computeReconnectDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(
    FIRST_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return ceilingMs * (0.5 + Math.random() / 2);
}
