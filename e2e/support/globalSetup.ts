import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const SERVER_EXECUTABLE = path.resolve('build/e2e-server');

/** Builds the dev server and the preview, and serves the preview on a free port. */
export default async function setUp() {
  execFileSync('go', ['build', '-o', SERVER_EXECUTABLE, './dev'], {
    cwd: 'server',
    stdio: 'inherit',
  });

  const { build, preview } = await import('vite');
  const config = {
    configFile: 'dev/preview/vite.config.mts',
    logLevel: 'error',
  } as const;
  await build(config);
  const previewServer = await preview({ ...config, preview: { port: 0 } });
  process.env.PREVIEW_URL = previewServer.resolvedUrls!.local[0];
  return () => previewServer.close();
}
