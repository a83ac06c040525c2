import {
  confirmWithReason,
  openCompany,
  signInStaff,
} from '../e2e/support/backOffice';
import {
  allocateEmptyPosition,
  applyToJob,
  changeStage,
  createHiringCompany,
  createRecruiter,
  createSeeker,
  moveNorth,
  publishJob,
} from '../e2e/support/builders';
import { test } from './support/fixtures';

test('seeker edge cases', async ({ app, phone, backend }) => {
  const home = allocateEmptyPosition();
  const recruiter = await createRecruiter(backend, moveNorth(home, 3));
  const closedJob = await publishJob(recruiter, { title: 'Cashier' });
  await publishJob(recruiter, { title: 'Cook' });
  await publishJob(recruiter, { title: 'Waiter' });
  const seeker = await createSeeker(backend, home, {
    email: 'priya@example.com',
  });
  const params = { path: { id: closedJob.id } };
  await seeker.api.PUT('/saved-jobs/{id}', { params });
  await recruiter.api.PATCH('/jobs/{id}', {
    params,
    body: { status: 'closed' },
  });

  await app.launch(seeker);
  await app.tap('jobs:feed.map', 'tab');
  await app.tap('map:cluster');
  await app.capture('jobs on one spot');
  await app.tapItem('Cook');
  await app.tap('jobs:detail.apply');
  await app.capture('just applied');
  await app.waitUntilToastHides();
  await app.goBack();
  await app.tap('jobs:feed.savedJobs');
  await app.capture('saved');
  await app.tapItem('Cashier');
  await app.capture('closed job');
  await app.goBack();
  await app.tap('common:tab.profile', 'tab');
  await app.captureScrolling('unconfirmed e-mail');
  await app.tap('profile:home.title');
  await phone.setDeviceState({ locationPermission: 'blocked' });
  await app.tap('pickers:location.useGps');
  await app.capture('location blocked');
  await app.fill('pickers:location.searchLabel', 'Zzyzx');
  await app.capture('place not found');
});

test('employer edge cases', async ({ app, page, backend }) => {
  const name = 'Neem Tree Bakery';
  const recruiter = await createRecruiter(backend, allocateEmptyPosition(), {
    name,
  });
  await publishJob(recruiter, { status: 'draft' });
  await app.launch(recruiter);
  await app.tap('employer:job.menu');
  await app.tap('employer:action.delete');
  await app.captureModal('delete draft');
  await app.tap('common:tab.company', 'tab');
  await app.tap('employer:company.edit');
  await app.fill('employer:company.name', 'Neem Bakers');
  await app.tap('common:action.save');
  await app.captureModal('new verification');

  await signInStaff(page, backend);
  await openCompany(page, name);
  await page.getByRole('button', { name: 'Suspend' }).click();
  await confirmWithReason(page, 'Suspend', 'Asked applicants for money');
  await page.getByRole('status').waitFor();
  await app.launch(recruiter);
  await app.capture('suspended dashboard');
  await app.tap('common:tab.talent', 'tab');
  await app.capture('suspended talent');
});

test('returned company', async ({ app, page, backend }) => {
  const name = 'Tulsi Tiffin Service';
  const recruiter = await createRecruiter(backend, allocateEmptyPosition(), {
    name,
    isVerified: false,
  });
  await publishJob(recruiter);
  await signInStaff(page, backend);
  await openCompany(page, name);
  await page.getByRole('button', { name: 'Return' }).click();
  await confirmWithReason(page, 'Return', 'Add the GSTIN on your shop licence');
  await page.getByRole('status').waitFor();

  await app.launch(recruiter);
  await app.capture('dashboard');
  await app.tap('common:tab.talent', 'tab');
  await app.capture('talent');
  await app.tap('common:tab.company', 'tab');
  await app.capture('company');
  await app.tap('employer:status.returned.action');
  await app.capture('edit company');
});

test('filled job', async ({ app, backend }) => {
  const { office, recruiter, job } = await createHiringCompany(backend);
  await app.launch(recruiter);
  await app.tapItem(job.title);
  await app.capture('no applicants');

  const application = await applyToJob(
    await createSeeker(backend, office),
    job,
  );
  await changeStage(recruiter, application, 'hired');
  await recruiter.api.POST('/feedback', {
    body: {
      application_id: application.id,
      attended: true,
      rating: 4,
      note: 'Quick at the counter, and lives close by.',
    },
  });
  await app.launch(recruiter);
  await app.capture('dashboard');
  await app.tapItem(job.title);
  await app.capture('applicants');
  await app.tapItem('Priya Kale');
  await app.captureScrolling('hired applicant', 2);
});
