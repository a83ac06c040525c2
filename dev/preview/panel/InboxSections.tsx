import { useQuery } from '@tanstack/react-query';

import { OUTGOING_KEY } from '../deviceState';
import { callServer } from './devApi';

const POLL_INTERVAL_MS = 1500;
const VISIBLE_MESSAGE_COUNT = 3;

interface Message {
  phone?: string;
  to?: string;
  body: string;
}

export function InboxSection({ title, path }: { title: string; path: string }) {
  const inbox = useQuery({
    queryKey: [path],
    queryFn: () => callServer<{ items: Message[] }>(path),
    refetchInterval: POLL_INTERVAL_MS,
  });
  const messages = inbox.data?.items.slice(0, VISIBLE_MESSAGE_COUNT) ?? [];
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {messages.map((message, index) => (
        <p key={index}>
          <small>{message.phone ?? message.to}</small>
          <br />
          {message.body}
        </p>
      ))}
      {messages.length === 0 && (
        <small>
          {inbox.isSuccess ? 'No messages yet.' : 'Waiting for the server…'}
        </small>
      )}
    </section>
  );
}

export function OutgoingSection() {
  const outgoing = useQuery({
    queryKey: ['outgoing'],
    queryFn: () => localStorage.getItem(OUTGOING_KEY),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return (
    <section>
      <h2>Last share, call or link</h2>
      {outgoing.data ? <p>{outgoing.data}</p> : <small>Nothing yet.</small>}
    </section>
  );
}
