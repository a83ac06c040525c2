import createClient, { type Client } from 'openapi-fetch';

import { i18n } from '../i18n';
import type { ImageFile, Services } from '../services/types';
import { createRequiredContext } from '../utils/createRequiredContext';
import { ApiError, ConnectionError } from './errors';
import type { paths } from './schema';

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

export const [ApiContext, useApi] =
  createRequiredContext<ApiClient>('ApiContext');

interface ClientOptions {
  services: Pick<Services, 'apiUrl' | 'fetch'>;
  token?: string;
  onUnauthorized?(): void;
  onUnreachable?(): void;
}

/** Returns a client whose requests reject with ApiError or ConnectionError unless the status is 2xx. */
export function createApiClient({
  services,
  token,
  onUnauthorized,
  onUnreachable,
}: ClientOptions): ApiClient {
  return createClient<paths>({
    baseUrl: services.apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : undefined,
    async fetch(request) {
      request.headers.set('Accept-Language', i18n.language);
      try {
        return await sendRequest(services, request);
      } catch (error) {
        if (error instanceof ApiError && error.status === 401) {
          onUnauthorized?.();
        }
        if (
          error instanceof ConnectionError &&
          error.reason === 'unreachable'
        ) {
          onUnreachable?.();
        }
        throw error;
      }
    },
  });
}

async function sendRequest(
  services: ClientOptions['services'],
  request: Request,
): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const response = await services
    .fetch(request, { signal: controller.signal })
    .catch(() => {
      throw new ConnectionError(
        controller.signal.aborted ? 'timeout' : 'unreachable',
      );
    })
    .finally(() => clearTimeout(timer));
  if (response.ok) {
    return response;
  }
  // The API always answers in JSON, so any other error page comes from a proxy in front of it.
  if (!response.headers.get('Content-Type')?.startsWith('application/json')) {
    throw new ConnectionError('unreachable');
  }
  throw new ApiError(response.status, await response.json());
}

/** Returns the body of a response. The client has already rejected every status but 2xx. */
export async function readData<Data>(
  request: Promise<{ data?: Data }>,
): Promise<Data> {
  return (await request).data as Data;
}

/** Returns the request options that upload file as the multipart field `image`. */
export function toImageUpload(file: ImageFile) {
  const form = new FormData();
  // The DOM typings, which the preview compiles this file with, do not know the phone's { uri, name, type } form.
  form.append('image', file as unknown as Blob);
  return { body: { image: '' }, bodySerializer: () => form };
}
