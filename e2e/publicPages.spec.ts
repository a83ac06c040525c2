import { createRecruiter, createSeeker, publishJob } from './support/builders';
import { expect, test } from './support/fixtures';

test('a shared job shows the code of the sharer to copy', async ({
  page,
  context,
  backend,
}) => {
  const job = await publishJob(await createRecruiter(backend));
  const sharer = await createSeeker(backend);
  const code = (await sharer.api.GET('/profile')).data?.referral_code;
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(`${backend.apiUrl}/j/${job.id}?ref=${code}`);

  await page.getByRole('button', { name: 'Copy' }).click();

  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(code);
});

test('a user deletes the account without the app', async ({
  page,
  backend,
}) => {
  const seeker = await createSeeker(backend);
  await page.goto(`${backend.apiUrl}/delete-account`);
  await page.getByLabel('Mobile number').fill(seeker.phone);
  await page.getByRole('button', { name: 'Get code' }).click();
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();

  await codeField.fill(await backend.readOtpCode(seeker.phone));
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading')).toHaveText('Your account is deleted');
  await expect(seeker.api.GET('/account')).rejects.toThrow('401');
});
