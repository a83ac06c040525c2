import type { LiveEvent, NotificationType } from '../src/api/schema';
import type { PushChannel, PushMessage } from '../src/services/types';

interface FakePushChannel extends PushChannel {
  emit(message: PushMessage): void;
}

/** Returns a PushChannel that delivers what `emit` is given, and the messages of realChannel if there is one. */
export function createFakePushChannel(
  realChannel?: PushChannel,
): FakePushChannel {
  const handlers = new Set<(message: PushMessage) => void>();
  const emit = (message: PushMessage) =>
    handlers.forEach(handler => handler(message));
  realChannel?.onMessage(emit);
  return {
    emit,
    register: token => realChannel?.register(token) ?? (() => {}),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}

/** Returns an event that exists only on the phone. `POST /dev/notifications` makes one that is also listed. */
export function createTestEvent(type: NotificationType): LiveEvent {
  return {
    is_muted: false,
    notification: {
      id: `test-${type}`,
      type,
      title: `Test event: ${type}`,
      body: '',
      payload: {},
      read: false,
      created_at: new Date().toISOString(),
    },
  };
}
