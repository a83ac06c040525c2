import type { Account } from './support/backend';
import {
  allocateEmptyPosition,
  applyToJob,
  changeStage,
  createRecruiter,
  createSeeker,
  inviteSeeker,
  publishJob,
} from './support/builders';
import { expect, test as base } from './support/fixtures';
import { fillWorkStep, signInWithCode } from './support/flows';

const test = base.extend<{
  seeker: Account;
  recruiter: Account;
  home: ReturnType<typeof allocateEmptyPosition>;
}>({
  home: ({}, provide) => provide(allocateEmptyPosition()),
  seeker: async ({ backend, home }, provide) =>
    provide(await createSeeker(backend, home)),
  recruiter: async ({ backend, home }, provide) =>
    provide(await createRecruiter(backend, home)),
});

test('a new matching job raises the badge, and its notification opens the job', async ({
  phone,
  page,
  seeker,
  recruiter,
}) => {
  await phone.launch(seeker);
  await expect(page.getByText('No jobs within 10 km')).toBeVisible();

  await publishJob(recruiter);
  await phone.tap('Notifications, 1 unread');
  await phone.tap(/^Unread, New job near you/);

  await expect(page.getByRole('button', { name: 'Apply now' })).toBeVisible();
  await expect
    .poll(
      async () => (await seeker.api.GET('/notifications')).data!.unread_count,
    )
    .toBe(0);
});

test('an open screen shows a stage change without a refresh', async ({
  phone,
  page,
  seeker,
  recruiter,
}) => {
  const application = await applyToJob(seeker, await publishJob(recruiter));
  await phone.launch(seeker);
  await phone.tap('Applications', 'tab');
  await expect(page.getByText('Applied · 1')).toBeVisible();

  await changeStage(recruiter, application, 'shortlisted');

  await expect(page.getByRole('status')).toContainText('You are shortlisted');
  await expect(
    page.getByText('Shortlisted', { exact: true }).last(),
  ).toBeVisible();
});

test('an event missed while offline shows after reconnecting', async ({
  phone,
  page,
  backend,
  seeker,
}) => {
  await phone.launch(seeker);
  await phone.tap('Notifications');
  await expect(page.getByText('Nothing new yet')).toBeVisible();
  await phone.setDeviceState({ isOffline: true });
  await backend.postDev('/notifications', {
    user_id: seeker.userId,
    type: 'referral_reward',
  });

  await phone.setDeviceState({ isOffline: false });

  await expect(
    page.getByRole('button', { name: /^Unread, You earned ₹100/ }),
  ).toBeVisible();
});

test('Mark all read clears the badge', async ({
  phone,
  page,
  backend,
  seeker,
}) => {
  for (const type of ['referral_reward', 'payout_result']) {
    await backend.postDev('/notifications', { user_id: seeker.userId, type });
  }
  await phone.launch(seeker);
  await phone.tap('Notifications, 2 unread');

  await phone.tap('Mark all read');
  await phone.tap('Back');

  await expect(
    page.getByRole('button', { name: 'Notifications', exact: true }),
  ).toBeVisible();
});

test('an invite notification opens the invites', async ({
  phone,
  page,
  seeker,
  recruiter,
}) => {
  const job = await publishJob(recruiter, { skills: ['Welding'] });
  await seeker.api.PATCH('/profile', { body: { discoverable: true } });
  await inviteSeeker(recruiter, seeker, job);
  await phone.launch(seeker);

  await phone.tap('Notifications, 1 unread');
  await phone.tap(/You are invited to apply/);

  await expect(page.getByRole('tab', { name: /^Invites/ })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('a recruiter opens a new applicant from the Alerts tab', async ({
  phone,
  page,
  seeker,
  recruiter,
}) => {
  const job = await publishJob(recruiter);
  await phone.launch(recruiter);
  await phone.tap(/Alerts/, 'tab');

  await applyToJob(seeker, job);
  await phone.tap(/Priya Kale applied for Billing Executive/);

  await expect(page.getByRole('button', { name: /Call/ })).toBeVisible();
});

test('the fake push channel delivers a test event', async ({
  phone,
  page,
  seeker,
}) => {
  await phone.launch(seeker);
  await expect(page.getByText('No jobs within 10 km')).toBeVisible();

  await page.evaluate(() =>
    new BroadcastChannel('dev:push').postMessage('invite'),
  );

  await expect(page.getByRole('status')).toContainText('Test event: invite');
});

test('a job link opens the job', async ({ phone, page, seeker, recruiter }) => {
  const job = await publishJob(recruiter);

  await phone.launch(seeker, { link: `aaspaas://jobs/${job.id}` });

  await expect(page.getByText(job.description)).toBeVisible();
});

test('a shared link waits through sign-up, and fills in its referral code', async ({
  phone,
  page,
  backend,
  seeker,
  recruiter,
}) => {
  const job = await publishJob(recruiter);
  const code = (await seeker.api.GET('/profile')).data!.referral_code;
  const number = backend.allocatePhone();
  await phone.launch(undefined, {
    link: `https://aaspaas.test/j/${job.id}?ref=${code}`,
  });

  await signInWithCode(phone, backend, number);
  await phone.tap(/I want a job/);
  await phone.tap('Continue');
  await fillWorkStep(phone);
  await phone.tap('Continue');
  await phone.tap('Use my current location');
  await expect(page.getByText(/Mumbai/).first()).toBeVisible();
  await phone.tap('Continue');
  await phone.tap(/^Show [\d,]+ jobs?$|^Finish$/);

  await expect(page.getByText(job.description)).toBeVisible();
  expect((await seeker.api.GET('/referrals')).data!.items).toHaveLength(1);
});
