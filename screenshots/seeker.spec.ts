import type { Backend } from '../e2e/support/backend';
import { createSeeker } from '../e2e/support/builders';
import { writeGrid } from './support/contactSheet';
import { test } from './support/fixtures';

const SALES_JOB = 'Pharmacy Sales Associate';

const ANDHERI = { lat: 19.1197, lng: 72.8468 };

/** Creates a seeker who has not applied yet. */
function createNewSeeker(backend: Backend, radiusKm = 10) {
  return createSeeker(backend, ANDHERI, {
    home_label: 'Andheri, Mumbai, Maharashtra',
    skills: [
      'billing',
      'cash_handling',
      'excel',
      'customer_service',
      'stock_keeping',
      'marathi',
    ],
    radius_km: radiusKm,
    current_commute_minutes: 55,
  });
}

test('feed', async ({ app, page, backend }) => {
  // The radius is small enough for the map to show a single job.
  await app.launch(await createNewSeeker(backend, 3));
  await app.captureScrolling('list', 2);
  await app.tap('jobs:feed.count');
  await app.captureModal('sort');
  await app.tap('jobs:filters.title');
  await app.tap('common:jobType.part_time', 'checkbox');
  await app.capture('filters');
  await app.tap('jobs:filters.showCount');
  await app.capture('filtered');
  await app.tap('jobs:feed.map', 'tab');
  await app.capture('map');
  await page
    .getByText(/^₹[\d.]+k$/)
    .first()
    .dispatchEvent('click');
  await app.capture('map selection');
  await app.tap('jobs:feed.list', 'tab');
  await app.tap('jobs:search.placeholder');
  await app.capture('search');
  await app.fill('jobs:search.label', 'Astronaut');
  await page.keyboard.press('Enter');
  await app.capture('no results');
});

test('job detail', async ({ app, backend }) => {
  await app.launch(await createNewSeeker(backend));
  await app.tapItem('₹');
  await app.captureScrolling('detail');
  await app.tapItem(app.matchText('jobs:estimate.title'));
  await app.captureModal('estimate');
  await app.tapItem(app.matchText('jobs:rank.title'));
  await app.captureModal('ranking');
  await app.tap('jobs:safety.report');
  await app.captureModal('report');
});

test('applications', async ({ app, seeker }) => {
  await app.launch(seeker);
  await app.tap('notifications:bellUnread');
  await app.capture('notifications');
  await app.goBack();
  await app.tap('common:tab.applications', 'tab');
  await app.capture('applied');
  await app.tap('applications:invites.tab', 'tab');
  await app.capture('invites');
  await app.tap('applications:applied.tab', 'tab');
  await app.tapItem(SALES_JOB);
  await app.captureScrolling('application', 2);
  await app.tap('applications:withdraw.action');
  await app.captureModal('withdraw');
});

test('profile', async ({ app, seeker }) => {
  await app.launch(seeker);
  await app.tap('common:tab.profile', 'tab');
  await app.captureScrolling('profile');
  await app.tap('profile:photo.add');
  await app.captureModal('photo');
  for (const section of [
    'home',
    'travel',
    'skills',
    'experience',
    'salary',
    'contact',
  ]) {
    await app.tap(`profile:${section}.title`);
    await app.capture(section);
    await app.goBack();
  }
  await app.tap('profile:contact.title');
  await app.fill('profile:name.label', 'Priya');
  await app.goBack();
  await app.captureModal('discard');
});

test('settings', async ({ app, seeker }) => {
  await app.launch(seeker);
  await app.tap('common:tab.profile', 'tab');
  await app.tap('settings:title');
  await app.captureScrolling('settings');
  await app.tap('settings:appearance.title');
  await app.captureModal('appearance');
  for (const article of ['help', 'privacy', 'terms', 'about']) {
    await app.tap(`settings:${article}.title`);
    await app.capture(article);
    await app.goBack();
  }
  await app.tap('common:action.signOut');
  await app.captureModal('sign out');
  await app.tap('settings:delete.title');
  await app.capture('delete account');
  await app.tap('settings:delete.submit');
  await app.captureModal('delete confirmation');
});

test('readme', async ({ app, browser, backend }, { project }) => {
  test.skip(project.name !== 'en', 'The README has one image.');
  await app.launch();
  const images = [await app.capture('welcome')];
  await app.launch(await createNewSeeker(backend));
  images.push(await app.capture('list'));
  await app.tap('jobs:feed.map', 'tab');
  images.push(await app.capture('map'));
  await app.tap('jobs:feed.list', 'tab');
  await app.tapItem('₹');
  images.push(await app.capture('detail'));

  const screenshots = images.map(image => ({ label: '', image }));
  await writeGrid(
    browser,
    screenshots,
    images.length,
    'docs/images/seeker.png',
  );
});
