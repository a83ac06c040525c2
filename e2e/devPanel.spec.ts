import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, server }) => {
  await page.setViewportSize({ width: 1000, height: 900 });
  await page.goto(`${process.env.PREVIEW_URL}?api=${server.apiUrl}`);
});

test('the test seeker opens on jobs near Andheri', async ({ page }) => {
  await page.getByRole('button', { name: 'Seeker in Andheri' }).click();

  await expect(
    page.frameLocator('iframe').getByText(/\d+ jobs near you/),
  ).toBeVisible();
});

test('the SMS inbox shows a requested code', async ({ page, backend }) => {
  const app = page.frameLocator('iframe');

  await app.getByLabel('Mobile number').fill(backend.allocatePhone());
  await app.getByRole('button', { name: 'Get code' }).click();

  await expect(page.getByLabel('SMS inbox')).toContainText(
    /\d{6} is your Aaspaas code/,
  );
});

test('the offline switch reaches the app', async ({ page }) => {
  await page.getByLabel('Offline').check();

  await expect(
    page.frameLocator('iframe').getByRole('button', { name: 'Get code' }),
  ).toBeDisabled();
});
