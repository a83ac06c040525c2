import { expect, type Page } from '@playwright/test';

import type { TestServer } from './server';

/** Signs in to the back office with the test login, and opens the page of the company with that name. */
export async function openCompanyAsStaff(
  page: Page,
  server: TestServer,
  name: string,
) {
  const response = await fetch(`${server.apiUrl}/dev/staff-login`);
  const { email, password } = await response.json();
  await page.goto(server.backofficeUrl);
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Companies' })).toBeVisible();
  await page.goto(
    `${server.backofficeUrl}/companies?${new URLSearchParams({ tab: 'all', q: name })}`,
  );
  await page.getByRole('link', { name }).click();
}
