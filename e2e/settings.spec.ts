import type { Account } from './support/backend';
import {
  allocateEmptyPosition,
  createRecruiter,
  createSeeker,
  createSeekerWithBalance,
  createSeekerWithPayout,
  publishJob,
} from './support/builders';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function openSettings(phone: Phone, account: Account, tab = 'Profile') {
  await phone.launch(account);
  await phone.tap(tab, 'tab');
  await phone.tap('Settings');
}

async function readSettings(account: Account) {
  return (await account.api.GET('/account/settings')).data;
}

test('switching new jobs off stops their alerts', async ({
  phone,
  backend,
}) => {
  const home = allocateEmptyPosition();
  const seeker = await createSeeker(backend, home);
  await openSettings(phone, seeker);

  await phone.tap(/New jobs near you/, 'switch');
  await expect
    .poll(() => readSettings(seeker))
    .toMatchObject({ notify_new_jobs: false });
  await publishJob(await createRecruiter(backend, home));
  await backend.postDev('/clock/advance', { hours: 0 });

  expect((await seeker.api.GET('/notifications')).data!.items).toEqual([]);
});

test('choosing a language changes the app and tells the server', async ({
  phone,
  page,
  backend,
}) => {
  const seeker = await createSeeker(backend);
  await openSettings(phone, seeker);

  await phone.tap(/Language/);
  await phone.tap('हिन्दी', 'radio');

  await expect(page.getByRole('heading', { name: 'सेटिंग' })).toBeVisible();
  await expect
    .poll(() => readSettings(seeker))
    .toMatchObject({ language: 'hi' });
});

test('signing out returns to Welcome and revokes the token', async ({
  phone,
  page,
  backend,
}) => {
  const recruiter = await createRecruiter(backend);
  await openSettings(phone, recruiter, 'Company');

  await phone.tap(/Sign out/);
  await phone.tap(/^Sign out$/);

  await expect(page.getByLabel('Mobile number')).toBeVisible();
  await expect(recruiter.api.GET('/account')).rejects.toThrow('401');
});

test('deletion warns of the balance, then clears the account from the phone', async ({
  phone,
  page,
  backend,
}) => {
  const seeker = await createSeekerWithBalance(backend, 100);
  await openSettings(phone, seeker);
  await phone.tap('Delete account');
  await expect(page.getByText('You will lose ₹100')).toBeVisible();

  await phone.tap('Delete my account');
  await phone.tap('Delete forever');

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(page.getByLabel('Mobile number')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    'Priya',
  );
  await expect(seeker.api.GET('/account')).rejects.toThrow('401');
});

test('a pending payout blocks deletion, with the reason', async ({
  phone,
  page,
  backend,
}) => {
  const seeker = await createSeekerWithPayout(backend, 300);
  await openSettings(phone, seeker);

  await phone.tap('Delete account');

  await expect(page.getByText('A withdrawal is on its way')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Delete my account' }),
  ).toBeDisabled();
});

test('deleting the account elsewhere signs an open app out', async ({
  phone,
  page,
  backend,
}) => {
  const seeker = await createSeeker(backend);
  await openSettings(phone, seeker);

  await (await backend.signIn(seeker.phone)).api.DELETE('/account');

  await expect(page.getByLabel('Mobile number')).toBeVisible();
});

test('the privacy notice can be read before signing in', async ({
  phone,
  page,
}) => {
  await phone.launch();

  await page.getByRole('link', { name: 'Privacy notice' }).click();

  await expect(page.getByText(/a keyed hash/)).toBeVisible();
});

test('a seeker reports a job', async ({ phone, page, backend }) => {
  const job = await publishJob(await createRecruiter(backend));
  await phone.launch(await createSeeker(backend), {
    link: `aaspaas://jobs/${job.id}`,
  });

  await phone.tap('Report this job');
  await phone.tap('They asked me for money', 'radio');
  await phone.tap('Send report');

  await expect(page.getByText(/Report sent/)).toBeVisible();
});
