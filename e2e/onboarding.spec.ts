import {
  createRecruiter,
  createSeeker,
  KOTHRUD,
  publishJob,
} from './support/builders';
import { expect, test } from './support/fixtures';
import { fillWorkStep, signInWithCode } from './support/flows';
import type { Phone } from './support/phone';

const KOTHRUD_LABEL = 'Kothrud, Pune, Maharashtra';
const GPS_BUTTON = 'Use my current location';

async function completeWorkStep(phone: Phone) {
  await fillWorkStep(phone);
  await phone.tap('Continue');
}

async function searchForKothrud(phone: Phone) {
  await phone.page.getByLabel('Search for your area').fill('Kothrud');
  await phone.page
    .getByRole('button', { name: /^Kothrud Pune/ })
    .first()
    .click();
}

async function finishOnboarding(phone: Phone) {
  await phone.tap('Continue');
  await phone.tap(/^Show [\d,]+ jobs?$/);
}

test.beforeAll(async ({ backend }) => {
  await publishJob(await createRecruiter(backend));
});

test('a new number reaches ranked jobs, applies and finds the application after a reload', async ({
  phone,
  page,
  backend,
}) => {
  const number = backend.allocatePhone();
  await phone.launch();
  await signInWithCode(phone, backend, number);
  await phone.tap(/I want a job/);
  await phone.tap('Continue');
  await completeWorkStep(phone);
  await searchForKothrud(phone);
  await finishOnboarding(phone);
  await expect(page.getByText('Best ranked')).toBeVisible();
  const { api } = await backend.signIn(number);
  const bestJob = (await api.GET('/jobs')).data!.items[0];

  await page
    .getByRole('button', { name: /% match/ })
    .first()
    .click();
  await phone.tap('Apply now');
  await expect(page.getByRole('button', { name: /^Applied$/ })).toBeVisible();
  await page.reload();
  await phone.tap('Applications', 'tab');

  await expect(page.getByText('Applied · 1')).toBeVisible();
  await expect(page.getByText(bestJob.title).last()).toBeVisible();
});

test('address search completes setup when the location permission is denied', async ({
  phone,
  page,
  backend,
}) => {
  const seeker = await backend.signUp('seeker');
  await phone.launch(seeker);
  await phone.setDeviceState({ locationPermission: 'denied' });
  await completeWorkStep(phone);

  await phone.tap(GPS_BUTTON);
  await expect(page.getByText(/Location is not allowed. Search/)).toBeVisible();
  await searchForKothrud(phone);
  await finishOnboarding(phone);

  await expect(page.getByText(/jobs? near you/)).toBeVisible();
  expect((await seeker.api.GET('/profile')).data!.home_label).toBe(
    KOTHRUD_LABEL,
  );
});

test('the pin comes into view on a small phone once a place is chosen', async ({
  phone,
  page,
  backend,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await phone.launch(await backend.signUp('seeker'));
  await completeWorkStep(phone);

  await searchForKothrud(phone);

  await expect(page.getByRole('img', { name: /pin/i })).toBeInViewport({
    ratio: 1,
  });
});

test('address search takes over when the GPS fix times out', async ({
  phone,
  page,
  backend,
}) => {
  await phone.launch(await backend.signUp('seeker'));
  await phone.setDeviceState({ gpsPosition: null });
  await completeWorkStep(phone);

  await phone.tap(GPS_BUTTON);
  await expect(page.getByText(/could not find you in time/)).toBeVisible();
  await searchForKothrud(phone);

  await expect(page.getByText(KOTHRUD_LABEL)).toBeVisible();
});

test('a GPS fix outside India is explained', async ({
  phone,
  page,
  backend,
}) => {
  await phone.launch(await backend.signUp('seeker'));
  await phone.setDeviceState({ gpsPosition: { lat: 0, lng: 0 } });
  await completeWorkStep(phone);

  await phone.tap(GPS_BUTTON);

  await expect(page.getByText(/outside India/)).toBeVisible();
});

test('a GPS fix becomes the home', async ({ phone, page, backend }) => {
  const seeker = await backend.signUp('seeker');
  await phone.launch(seeker);
  await phone.setDeviceState({ gpsPosition: KOTHRUD });
  await completeWorkStep(phone);

  await phone.tap(GPS_BUTTON);
  await expect(page.getByText(/Pune, Maharashtra/)).toBeVisible();
  await finishOnboarding(phone);

  await expect(page.getByText(/jobs? near you/)).toBeVisible();
  expect((await seeker.api.GET('/profile')).data).toMatchObject({
    home_lat: KOTHRUD.lat,
    home_lng: KOTHRUD.lng,
  });
});

test('unfinished onboarding resumes at its step after a restart', async ({
  phone,
  page,
  backend,
}) => {
  await phone.launch(await backend.signUp('seeker'));
  await completeWorkStep(phone);
  await searchForKothrud(phone);

  await page.reload();

  await expect(page.getByText(KOTHRUD_LABEL)).toBeVisible();
  await phone.tap('Back');
  await expect(page.getByLabel('Your name')).toHaveValue('Priya Kale');
});

test('the feed asks for a home that was skipped', async ({
  phone,
  page,
  backend,
}) => {
  await phone.launch(await backend.signUp('seeker'));
  await completeWorkStep(phone);

  await phone.tap('Skip for now');
  await phone.tap('Finish');

  await expect(
    page.getByRole('button', { name: 'Set home location' }),
  ).toBeVisible();
});

test('a referral code typed in lower case with a space is stored as joined', async ({
  phone,
  page,
  backend,
}) => {
  const referrer = await createSeeker(backend);
  const code = (
    await referrer.api.GET('/wallet')
  ).data!.referral_code.toLowerCase();
  await phone.launch(await backend.signUp('seeker'));
  await fillWorkStep(phone);

  await phone.tap('I have a referral code');
  await page
    .getByLabel('Referral code')
    .fill(`${code.slice(0, 4)} ${code.slice(4)}`);
  await phone.tap('Continue');
  await searchForKothrud(phone);
  await finishOnboarding(phone);

  await expect(page.getByText(/jobs? near you/)).toBeVisible();
  expect((await referrer.api.GET('/referrals')).data!.items).toMatchObject([
    { referee_name: 'Priya', status: 'joined' },
  ]);
});
