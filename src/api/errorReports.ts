import { Platform } from 'react-native';

import type { Services } from '../services/types';
import { createApiClient } from './client';
import { limits } from './limits';

const IDENTIFYING_PATTERNS = [
  /eyJ[\w-]+\.[\w-]+\.[\w-]+/g, // Session token.
  /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi, // Record id.
  /[\w.+-]+@[a-z][\w.-]*/gi, // E-mail address or UPI ID.
  /\d{5} ?\d{4,}/g, // Phone or bank account number.
  /\d+\.\d{3,}/g, // Coordinate.
];

function redactText(text: string, maxLength: number): string {
  return IDENTIFYING_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '[redacted]'),
    text,
  ).slice(0, maxLength);
}

/** Sends an error without the token, and without any value that could identify the user or a location. */
export function reportError(services: Services, error: unknown): void {
  const stack = error instanceof Error ? error.stack : undefined;
  createApiClient({ services })
    .POST('/error-reports', {
      body: {
        platform: Platform.OS === 'ios' ? 'ios' : 'android',
        app_version: services.appVersion,
        message: redactText(String(error), limits.ErrorMessage.maxLength),
        stack: stack && redactText(stack, limits.ErrorStack.maxLength),
      },
    })
    // The user can do nothing about a lost report.
    .catch(() => {});
}
