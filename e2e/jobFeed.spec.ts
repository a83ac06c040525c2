import type { Page } from '@playwright/test';

import type { Backend } from './support/backend';
import {
  allocateEmptyPosition,
  applyToJob,
  changeStage,
  closeJob,
  createRecruiter,
  createSeeker,
  moveNorth,
  publishJob,
  type Recruiter,
} from './support/builders';
import { expect, test } from './support/fixtures';

/** The track of the slider starts half a thumb from its edge. */
const TRACK_INSET = 13;

/** Interviews one new applicant for each of ratings, on a job that is then closed. */
async function recordRatings(
  backend: Backend,
  recruiter: Recruiter,
  ratings: number[],
) {
  const job = await publishJob(recruiter);
  for (const rating of ratings) {
    const applicant = await createSeeker(backend);
    const application = await applyToJob(applicant, job);
    await changeStage(recruiter, application, 'interviewed');
    await recruiter.api.POST('/feedback', {
      body: { application_id: application.id, attended: true, rating },
    });
  }
  await closeJob(recruiter, job);
}

function locateCards(page: Page) {
  return page.getByRole('button', { name: /% match/ });
}

/** Presses the slider at the point of its track that stands for radiusKm. */
async function setRadius(page: Page, radiusKm: number) {
  const slider = page.getByRole('slider');
  const { width, height } = (await slider.boundingBox())!;
  const trackWidth = width - 2 * TRACK_INSET;
  const x = TRACK_INSET + (trackWidth * (radiusKm - 1)) / 49;
  await slider.click({ position: { x, y: height / 2 } });
}

test('widening an empty radius sets 15 km and reloads the feed', async ({
  phone,
  page,
  backend,
}) => {
  const home = allocateEmptyPosition();
  await publishJob(await createRecruiter(backend, moveNorth(home, 12.3)));
  const seeker = await createSeeker(backend, home);
  await phone.launch(seeker);
  await expect(page.getByText('No jobs within 10 km')).toBeVisible();
  await expect(page.getByText('The nearest is 12.3 km away.')).toBeVisible();

  await phone.tap('Widen to 15 km');

  await expect(locateCards(page)).toContainText(['Billing Executive']);
  expect((await seeker.api.GET('/profile')).data!.radius_km).toBe(15);
});

test('a job at 9.8 km is listed within 10 km and hidden within 5 km', async ({
  phone,
  page,
  backend,
}) => {
  const home = allocateEmptyPosition();
  await publishJob(await createRecruiter(backend, moveNorth(home, 9.8)));
  await phone.launch(await createSeeker(backend, home));
  await expect(locateCards(page)).toContainText(['9.8 km']);

  await phone.tap('Filters');
  await setRadius(page, 5);
  await phone.tap('Show 0 jobs');

  await expect(page.getByText('No jobs within 5 km')).toBeVisible();
  await expect(locateCards(page)).toHaveCount(0);
});

test('a job of a pending company is not listed', async ({
  phone,
  page,
  backend,
}) => {
  const home = allocateEmptyPosition();
  const verified = await createRecruiter(backend, home);
  const pending = await createRecruiter(backend, home, { isVerified: false });
  await publishJob(verified, { title: 'Cashier' });
  await publishJob(pending, { title: 'Driver' });

  await phone.launch(await createSeeker(backend, home));

  await expect(locateCards(page)).toHaveText([/Cashier/]);
});

test('of two equal jobs, the company rated 4.5 ranks above the one rated 2.0', async ({
  phone,
  page,
  backend,
}) => {
  const home = allocateEmptyPosition();
  const highlyRated = await createRecruiter(backend, moveNorth(home, 3));
  const poorlyRated = await createRecruiter(backend, moveNorth(home, -3));
  await recordRatings(backend, highlyRated, [4, 4, 4, 5, 5, 5]);
  await recordRatings(backend, poorlyRated, [2, 2, 2, 2, 2]);
  await publishJob(highlyRated, { title: 'Cashier' });
  await publishJob(poorlyRated, { title: 'Clerk' });

  await phone.launch(await createSeeker(backend, home));

  await expect(locateCards(page)).toHaveText([/Cashier.*4\.5/, /Clerk.*2\.0/]);
});

test('a keyword narrows the feed and becomes a recent search', async ({
  phone,
  page,
  backend,
}) => {
  const home = allocateEmptyPosition();
  const recruiter = await createRecruiter(backend, home);
  await publishJob(recruiter, { title: 'Cashier' });
  await publishJob(recruiter, { title: 'Gardener' });
  await phone.launch(await createSeeker(backend, home));

  await phone.tap('Search job or company');
  await page.getByRole('textbox').fill('garden');
  await page.keyboard.press('Enter');
  await expect(locateCards(page)).toHaveText([/Gardener/]);

  await phone.tap('Clear search');
  await expect(locateCards(page)).toHaveCount(2);
  await phone.tap('Search job or company');
  await expect(page.getByRole('button', { name: /^garden$/ })).toBeVisible();
});

test('a saved job is listed under Saved, and marked once it closes', async ({
  phone,
  page,
  backend,
}) => {
  const home = allocateEmptyPosition();
  const recruiter = await createRecruiter(backend, home);
  const job = await publishJob(recruiter);
  await phone.launch(await createSeeker(backend, home));

  await phone.tap('Save Billing Executive');
  await phone.tap('Saved jobs');
  await expect(page.getByRole('tab', { name: 'Saved · 1' })).toBeVisible();
  await closeJob(recruiter, job);
  await page.reload();
  await phone.tap('Saved jobs');

  await expect(page.getByText('Job closed')).toBeVisible();
});
