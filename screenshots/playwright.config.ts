import { defineConfig } from '@playwright/test';

import e2eConfig from '../playwright.config';
import type { Variant } from './support/app';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

function defineVariant(
  name: string,
  viewport: typeof LARGE_PHONE,
  variant: Variant,
) {
  return {
    name,
    testIgnore: 'web.spec.ts',
    use: { viewport, variant, isMobile: true },
  };
}

export default defineConfig<{ variant: Variant }>({
  ...e2eConfig,
  testDir: '.',
  outputDir: '../build/screenshot-results',
  globalSetup: '../e2e/support/globalSetup.ts',
  timeout: 240_000,
  use: { ...e2eConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  // Each language, appearance, size and text size occurs at least once.
  projects: [
    defineVariant('en', LARGE_PHONE, { language: 'en', appearance: 'light' }),
    defineVariant('en-large-text', SMALL_PHONE, {
      language: 'en',
      appearance: 'dark',
      hasLargeText: true,
    }),
    defineVariant('hi', SMALL_PHONE, { language: 'hi', appearance: 'light' }),
    defineVariant('mr', LARGE_PHONE, { language: 'mr', appearance: 'dark' }),
    defineVariant('kn-large-text', SMALL_PHONE, {
      language: 'kn',
      appearance: 'light',
      hasLargeText: true,
    }),
    { name: 'web', testMatch: 'web.spec.ts' },
  ],
});
