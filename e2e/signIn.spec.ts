import { expect, test } from './support/fixtures';

test('a new number signs in with the code from the SMS', async ({
  phone,
  page,
  backend,
}) => {
  const number = backend.allocatePhone();
  await phone.launch();

  await page.getByLabel('Mobile number').fill(number);
  await phone.tap('Get code');
  await expect(page.getByText('Enter the code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await backend.readOtpCode(number));

  await expect(page.getByText('What brings you here?')).toBeVisible();
});

test('a revoked token returns to Welcome', async ({ phone, page, backend }) => {
  const account = await backend.signUp('seeker');
  await account.api.POST('/auth/sign-out');

  await phone.launch(account);

  await expect(page.getByText('Work close to home')).toBeVisible();
});
