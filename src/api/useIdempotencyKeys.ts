import { useRef } from 'react';

/** A key must be unique within one account, and need not be secret. */
export function generateIdempotencyKey(): string {
  return `${Date.now()}-${Math.random().toString(36).slice(2)}`;
}

/** Returns a function that gives equal request bodies one key while the caller is mounted, so that no retry acts twice. */
export function useIdempotencyKeys(): (body: object) => string {
  const keysByBody = useRef<Record<string, string>>({});
  return body =>
    (keysByBody.current[JSON.stringify(body)] ??= generateIdempotencyKey());
}
