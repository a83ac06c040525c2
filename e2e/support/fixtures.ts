import { expect, test as base } from '@playwright/test';

import { Backend } from './backend';
import { Phone } from './phone';
import { startServer, type TestServer } from './server';

// Each worker has its own server, so a test may advance the clock.
export const test = base.extend<
  { phone: Phone },
  { server: TestServer; backend: Backend }
>({
  server: [
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  backend: [
    ({ server }, provide) => provide(new Backend(server.apiUrl)),
    { scope: 'worker' },
  ],
  async phone({ page, server }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(new Phone(page, server.apiUrl));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
