import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { expect } from '@playwright/test';

import { SERVER_EXECUTABLE } from './globalSetup';

export interface TestServer {
  apiUrl: string;
  backofficeUrl: string;
  stop(): Promise<void>;
}

async function findFreeAddress(): Promise<string> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return `127.0.0.1:${port}`;
}

/** Starts the dev server on free ports, with the sample data in a temporary database. */
export async function startServer(): Promise<TestServer> {
  const [apiAddress, backofficeAddress] = await Promise.all([
    findFreeAddress(),
    findFreeAddress(),
  ]);
  const apiUrl = `http://${apiAddress}`;
  const child = spawn(SERVER_EXECUTABLE, ['-temporary'], {
    env: {
      ...process.env,
      API_ADDRESS: apiAddress,
      BACKOFFICE_ADDRESS: backofficeAddress,
      PUBLIC_URL: apiUrl,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  await expect(() => fetch(`${apiUrl}/health`)).toPass({
    timeout: 90_000,
    intervals: [200],
  });
  return {
    apiUrl,
    backofficeUrl: `http://${backofficeAddress}`,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
