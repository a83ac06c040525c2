import type { Backend } from './support/backend';
import {
  applyToJob,
  createHiringCompany,
  createRecruiter,
  createSeeker,
} from './support/builders';
import { expect, test } from './support/fixtures';
import { pickFromGallery } from './support/flows';
import { dropNextResponse } from './support/network';

async function createApplication(backend: Backend) {
  const { office, recruiter, job } = await createHiringCompany(backend);
  const seeker = await createSeeker(backend, office);
  await applyToJob(seeker, job);
  return { recruiter, seeker };
}

test('feedback is unavailable until Interviewed, and then saves once', async ({
  phone,
  page,
  backend,
}) => {
  const { recruiter } = await createApplication(backend);
  const addFeedback = page.getByRole('button', { name: 'Add feedback' });
  await phone.launch(recruiter);
  await phone.tap(/^Billing Executive/);
  await phone.tap('Shortlist');
  await phone.tap(/^Priya Kale.*Shortlisted/);
  await expect(addFeedback).toBeDisabled();

  await phone.tap('Mark interviewed');
  await expect(addFeedback).toBeEnabled();
  await addFeedback.click();
  await page.getByRole('slider').locator('[tabindex]').nth(3).click();
  await phone.tap('Save feedback');

  await expect(page.getByRole('img', { name: '4 of 5 stars' })).toBeVisible();
  await expect(addFeedback).toBeHidden();
  expect((await recruiter.api.GET('/company')).data?.feedback_count).toBe(1);
});

test('talent search does not list a seeker who is not discoverable', async ({
  phone,
  page,
  backend,
}) => {
  const { office, recruiter } = await createHiringCompany(backend);
  await createSeeker(backend, office, {
    name: 'Meera Patil',
    discoverable: true,
  });
  await createSeeker(backend, office, {
    name: 'Suresh Naik',
    discoverable: false,
  });
  await phone.launch(recruiter);

  await phone.tap('Talent', 'tab');

  await expect(page.getByText('Meera Patil')).toBeVisible();
  await expect(page.getByText('1 person')).toBeVisible();
  await expect(page.getByText('Suresh Naik')).toBeHidden();
});

test('an invite from talent search reaches the seeker', async ({
  phone,
  page,
  backend,
}) => {
  const { office, recruiter, job } = await createHiringCompany(backend);
  const seeker = await createSeeker(backend, office, { discoverable: true });
  await phone.launch(recruiter);
  await phone.tap(/^Billing Executive/);
  await phone.tap('Find people nearby');

  await phone.tap('Invite to apply');

  await expect(page.getByText('Invited')).toBeVisible();
  expect((await seeker.api.GET('/invites')).data?.items).toMatchObject([
    { job_id: job.id },
  ]);
});

test.describe('on a phone set to another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('an interview is scheduled in IST', async ({ phone, page, backend }) => {
    const { recruiter, seeker } = await createApplication(backend);
    await phone.launch(recruiter);
    await phone.tap(/^Billing Executive/);
    await phone.tap('Shortlist');
    await phone.tap('Schedule interview');

    await phone.tap('11:00 am', 'radio');
    await phone.tap(/^Confirm/);

    await expect(page.getByText('Interview time sent')).toBeVisible();
    const { data } = await seeker.api.GET('/applications');
    expect(new Date(data!.items[0].interview_at!).toISOString()).toContain(
      'T05:30:00',
    );
  });
});

test('a minimum salary above the maximum is refused beside the field', async ({
  phone,
  page,
  backend,
}) => {
  const { recruiter } = await createHiringCompany(backend);
  await phone.launch(recruiter);
  await phone.tap('Options for Billing Executive');
  await phone.tap('Edit job');

  await page.getByLabel('Minimum salary').fill('30000');
  await phone.tap('Save changes');

  const message = 'The lowest salary cannot be above the highest.';
  await expect(page.getByText(message, { exact: true })).toBeVisible();
  await expect(page.getByText(`Minimum salary: ${message}`)).toBeInViewport();
  await expect(page.getByLabel('Minimum salary')).toBeFocused();
});

test('a half-filled job survives a restart', async ({
  phone,
  page,
  backend,
}) => {
  await phone.launch(await createRecruiter(backend));
  await phone.tap('Post job');
  await page.getByLabel('Job title').fill('Store Manager');
  await phone.tap('Part-time', 'radio');

  await page.reload();
  await phone.tap('Post job');

  await expect(page.getByLabel('Job title')).toHaveValue('Store Manager');
  await expect(page.getByRole('radio', { name: 'Part-time' })).toBeChecked();
});

test('a job that is edited after a lost response is saved once, with the edit', async ({
  phone,
  page,
  backend,
}) => {
  const recruiter = await createRecruiter(backend);
  await phone.launch(recruiter);
  await phone.tap('Post job');
  await page.getByLabel('Job title').fill('Cashier');
  await dropNextResponse(page, 'POST', '/jobs');
  await phone.tap('Save draft');
  await expect(page.getByText(/We could not connect/)).toBeVisible();

  await page.getByLabel('Job title').fill('Head Cashier');
  await phone.tap('Save draft');
  await phone.tap(/Update that job/);

  await expect(page.getByText('Draft saved')).toBeVisible();
  expect((await recruiter.api.GET('/company/jobs')).data?.items).toMatchObject([
    { title: 'Head Cashier' },
  ]);
});

test('a job is duplicated for a new branch', async ({
  phone,
  page,
  backend,
}) => {
  const { recruiter } = await createHiringCompany(backend);
  await phone.launch(recruiter);
  await phone.tap('Options for Billing Executive');
  await phone.tap('Duplicate job');

  await phone.tap('Another place', 'radio');
  await page.getByPlaceholder('Area, village or PIN code').fill('Baner Pune');
  await phone.tap(/^Baner/);
  await phone.tap(/^5$/, 'radio');
  await phone.tap('Publish');

  await expect(page.getByText(/^Baner.* · 5 openings/)).toBeVisible();
  await expect(page.getByText('Karve Nagar · 1 opening')).toBeVisible();
});

test('closing a job rejects the applicant that it warned of', async ({
  phone,
  page,
  backend,
}) => {
  const { recruiter } = await createApplication(backend);
  await phone.launch(recruiter);
  await phone.tap(/^Billing Executive/);
  await phone.tap('Options for Billing Executive');
  await phone.tap('Close job');
  await expect(page.getByText('This rejects 1 applicant.')).toBeVisible();

  await phone.tap('Close job');

  await expect(
    page.getByRole('button', { name: /^Priya Kale.*Rejected/ }),
  ).toBeVisible();
});

test('a logo chosen in onboarding is uploaded after a restart', async ({
  phone,
  page,
  backend,
}) => {
  const recruiter = await backend.signUp('employer');
  await phone.launch(recruiter);
  await page.getByLabel('Company name').fill('Neem Tree Bakery');
  await page.getByLabel('Your name').fill('Rekha Joshi');
  await phone.tap('Use my current location');
  await expect(page.getByText(/^Drag the map/)).toBeVisible();
  const image = await page
    .getByRole('button', { name: 'Settings' })
    .screenshot();
  await phone.tap(/^Add a logo/);
  await pickFromGallery(phone, image);
  await expect(page.getByText('Logo chosen')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Logo chosen')).toBeVisible();
  await phone.tap('Create company');

  await expect(page.locator('img[src*="/uploads/"]')).toBeAttached();
});

test('a logo is uploaded from the Company tab', async ({
  phone,
  page,
  backend,
}) => {
  await phone.launch(await createRecruiter(backend));
  await phone.tap('Company', 'tab');
  const logoButton = page.getByRole('button', { name: 'Change logo' });
  const image = await logoButton.screenshot();
  await logoButton.click();

  await pickFromGallery(phone, image);

  await expect(logoButton.locator('img')).toHaveAttribute('src', /\/uploads\//);
});
