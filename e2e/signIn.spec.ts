import { expect, test } from './support/fixtures';
import { signInWithCode } from './support/flows';

test('a new number signs in with the code from the SMS', async ({
  phone,
  page,
  backend,
}) => {
  const number = backend.allocatePhone();
  await phone.launch();

  await signInWithCode(phone, backend, number);

  await expect(page.getByText('What brings you here?')).toBeVisible();
});

test('a revoked token returns to Welcome', async ({ phone, page, backend }) => {
  const account = await backend.signUp('seeker');
  await account.api.POST('/auth/sign-out');

  await phone.launch(account);

  await expect(page.getByText('Work close to home')).toBeVisible();
});
