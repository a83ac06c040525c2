import { i18n } from '../i18n';
import type { components } from './schema';

/** The server answered with a message for the user. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly field?: string;

  constructor(status: number, body: components['schemas']['Error']) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.field = body.field;
  }
}

/** No answer came from the server. */
export class ConnectionError extends Error {
  readonly reason: 'unreachable' | 'timeout';

  constructor(reason: ConnectionError['reason']) {
    super(`request failed with reason ${reason}`);
    this.reason = reason;
  }
}

/** Returns the sentence to show the user for any failed request. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) {
    return error.message;
  }
  return i18n.t(
    error instanceof ConnectionError
      ? `common:error.${error.reason}`
      : 'common:error.unknown',
  );
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
