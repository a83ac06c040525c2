import type { Page } from '@playwright/test';

import type { Backend } from './backend';

/** Signs in to the back office with the staff test login. */
export async function signInStaff(page: Page, backend: Backend) {
  const { url, email, password } = await (
    await fetch(`${backend.apiUrl}/dev/staff-login`)
  ).json();
  await page.goto(url);
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Searches from the company queue, and opens the newest company with the given name. */
export async function openCompany(page: Page, name: string) {
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name: 'Search' }).click();
  await page.waitForURL(/tab=all/);
  await page.getByRole('link', { name }).first().click();
}

export async function confirmWithReason(
  page: Page,
  label: string,
  reason: string,
) {
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox').fill(reason);
  await dialog.getByRole('button', { name: label }).click();
}
