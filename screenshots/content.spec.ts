import {
  allocateEmptyPosition,
  createRecruiter,
  createSeeker,
  moveNorth,
  publishJob,
} from '../e2e/support/builders';
import { limits } from '../src/api/limits';
import { test } from './support/fixtures';

const LONG_TITLE =
  'Senior Regional Pharmacy Sales and Customer Relationship Executive (Night Shift)';
const LONG_PERSON_NAME = 'Venkatanarasimha Subrahmanyam Krishnamurthy';
const LONG_COMPANY_NAME =
  'Shree Siddhivinayak Pharmaceuticals and Surgical Distributors Private Limited';
const LONG_LABEL =
  'Chhatrapati Sambhaji Maharaj Industrial Estate, Chhatrapati Sambhajinagar, Maharashtra';

test('empty', async ({ app, backend }) => {
  const home = allocateEmptyPosition();
  await publishJob(await createRecruiter(backend, moveNorth(home, 12.3)));
  await app.launch(await createSeeker(backend, home));
  await app.capture('feed');
  await app.tap('notifications:title');
  await app.capture('notifications');
  await app.goBack();
  await app.tap('common:tab.applications', 'tab');
  for (const section of ['applied', 'invites', 'saved']) {
    await app.tap(`applications:${section}.tab`, 'tab');
    await app.capture(section);
  }
  await app.tap('common:tab.refer', 'tab');
  await app.capture('refer');
  await app.tap('wallet:balance.withdraw');
  await app.captureModal('below the minimum');

  await app.launch(
    await createSeeker(backend, home, {
      home_lat: undefined,
      home_lng: undefined,
      home_label: undefined,
    }),
  );
  await app.capture('no home');

  await app.launch(await createRecruiter(backend, allocateEmptyPosition()));
  await app.capture('dashboard');
  await app.tap('common:tab.talent', 'tab');
  await app.capture('talent');
});

test('extreme content', async ({ app, backend, seeker: sampleSeeker }) => {
  const { data: catalogue } = await sampleSeeker.api.GET('/skills', {
    params: { query: { limit: limits.Skills.maxItems } },
  });
  const skills = catalogue!.items.map(skill => skill.id);
  const office = allocateEmptyPosition();
  const recruiter = await createRecruiter(backend, office, {
    name: LONG_COMPANY_NAME,
    recruiter_name: LONG_PERSON_NAME,
    office_label: LONG_LABEL,
  });
  const job = await publishJob(recruiter, {
    title: LONG_TITLE,
    skills,
    salary_min: 800_000,
    salary_max: 1_000_000,
    openings: limits.Openings.maximum,
    perks: limits.FixedPerk.enum.slice(-limits.Perks.maxItems),
  });
  const seeker = await createSeeker(backend, moveNorth(office, 42), {
    name: LONG_PERSON_NAME,
    skills,
    expected_salary: 1_000_000,
    home_label: LONG_LABEL,
    radius_km: limits.RadiusKm.maximum,
    discoverable: true,
  });
  await seeker.api.POST('/applications', { body: { job_id: job.id } });
  await backend.postDev('/wallet/credit', {
    user_id: seeker.userId,
    amount_inr: 1_000_000,
  });

  await app.launch(seeker);
  await app.capture('feed');
  await app.tapItem(LONG_TITLE);
  await app.captureScrolling('job', 3);
  await app.goBack();
  for (const tab of ['applications', 'refer', 'profile']) {
    await app.tap(`common:tab.${tab}`, 'tab');
    await app.capture(tab);
  }

  await app.launch(recruiter);
  await app.capture('dashboard');
  await app.tapItem(LONG_TITLE);
  await app.capture('applicants');
  await app.tapItem(LONG_PERSON_NAME);
  await app.capture('applicant');
});
