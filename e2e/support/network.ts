import type { Page } from '@playwright/test';

/** Lets the next request with method to path reach the server, and drops its response. */
export async function dropNextResponse(
  page: Page,
  method: string,
  path: string,
) {
  let hasDropped = false;
  await page.route(
    url => url.pathname === path,
    async route => {
      if (hasDropped || route.request().method() !== method) {
        return route.fallback();
      }
      hasDropped = true;
      await route.fetch();
      await route.abort();
    },
  );
}
