import type { Page } from '@playwright/test';

import type { Backend } from './support/backend';
import {
  allocateEmptyPosition,
  createRecruiter,
  createSeeker,
  moveNorth,
  publishJob,
} from './support/builders';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

/** Opens the map on one lone job, two jobs 600 m apart, and three jobs on one spot. */
async function openMap(backend: Backend, phone: Phone) {
  const home = allocateEmptyPosition();
  const recruiter = await createRecruiter(backend, home);
  const jobs = [
    { title: 'Pharmacist', distanceKm: 9.5, salary_max: 31_000 },
    { title: 'Cashier', distanceKm: -8.2, salary_max: 22_000 },
    { title: 'Packer', distanceKm: -8.8, salary_max: 23_000 },
    ...['Cook', 'Waiter', 'Cleaner'].map(title => ({
      title,
      distanceKm: 0.5,
      salary_max: 24_000,
    })),
  ];
  for (const { distanceKm, ...job } of jobs) {
    await publishJob(recruiter, {
      ...job,
      ...moveNorth(home, distanceKm),
      location_label: 'Main Road',
    });
  }
  await phone.launch(await createSeeker(backend, home));
  await phone.page.getByText('Map', { exact: true }).click();
  await expect(phone.page.getByText('₹31k')).toBeVisible();
}

async function countJobsOnPins(page: Page): Promise<number> {
  const pins = await page
    .getByRole('button', { name: /^\d+ jobs?, up to/ })
    .all();
  const labels = await Promise.all(
    pins.map(pin => pin.getAttribute('aria-label')),
  );
  return labels.reduce((sum, label) => sum + parseInt(label!, 10), 0);
}

test('pins and clusters account for every job in range', async ({
  backend,
  phone,
  page,
}) => {
  await openMap(backend, phone);

  await expect(page.getByText('6 jobs near you')).toBeVisible();
  expect(await countJobsOnPins(page)).toBe(6);
});

test('tapping a salary pin shows its card, which opens the job', async ({
  backend,
  phone,
  page,
}) => {
  await openMap(backend, phone);

  await phone.tap('1 job, up to ₹31,000 a month');
  await page.getByText('Pharmacist').click();

  await expect(page.getByRole('button', { name: /^Apply/ })).toBeVisible();
});

test('tapping a cluster zooms in until its jobs separate', async ({
  backend,
  phone,
  page,
}) => {
  await openMap(backend, phone);

  await phone.tap(/^2 jobs, up to/);

  await expect(page.getByText('₹22k')).toBeInViewport();
  await expect(page.getByText('₹23k')).toBeInViewport();
});

test('jobs on one spot open as a list', async ({ backend, phone, page }) => {
  await openMap(backend, phone);

  await phone.tap(/^3 jobs, up to/);

  await expect(
    page.getByRole('heading', { name: '3 jobs here' }),
  ).toBeVisible();
  await expect(page.getByText(/^(Cook|Waiter|Cleaner)$/)).toHaveCount(3);
});

test('a drag that starts on a pin moves the map and opens nothing', async ({
  backend,
  phone,
  page,
}) => {
  await openMap(backend, phone);
  const pin = page.getByText('₹31k');
  await pin.hover();
  const start = (await pin.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(start.x - 80, start.y + 100, { steps: 10 });
  await page.mouse.up();

  await expect
    .poll(async () => (await pin.boundingBox())!.y)
    .toBeGreaterThan(start.y + 60);
  await expect(page.getByRole('button', { name: 'Close' })).toBeHidden();
});

test('the recentre button brings the whole radius back', async ({
  backend,
  phone,
  page,
}) => {
  await openMap(backend, phone);
  await phone.tap(/^2 jobs, up to/);
  await expect(page.getByRole('img', { name: 'Home' })).not.toBeInViewport();

  await phone.tap('Show the whole area');

  await expect(page.getByRole('img', { name: 'Home' })).toBeInViewport();
  await expect(page.getByText('₹31k')).toBeInViewport();
});

test('offline after a restart, the map shows its pins and cards without tiles', async ({
  backend,
  phone,
  page,
}) => {
  await openMap(backend, phone);
  await page.waitForFunction(() =>
    /"clusters".*"details"|"details".*"clusters"/.test(
      Object.values(localStorage).join(),
    ),
  );
  await page.route('**/tiles/**', route => route.abort());
  await phone.setDeviceState({ isOffline: true });

  await page.reload();
  await page.getByText('Map', { exact: true }).click();
  await phone.tap('1 job, up to ₹31,000 a month');

  await expect(page.getByText('Pharmacist')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Home' })).toBeVisible();
  await expect(page.getByTestId('map-circle')).toBeVisible();
});

test('dragging the map under the home pin renames the home', async ({
  backend,
  phone,
  page,
}) => {
  await phone.launch(await createSeeker(backend));
  await page.getByText('Kothrud, Pune').click();
  await page.getByText('Drag the map to move the pin').scrollIntoViewIfNeeded();
  await phone.tap('Zoom out');
  await phone.tap('Zoom out');
  const pin = (await page.getByRole('img', { name: /^Pin\./ }).boundingBox())!;

  await page.mouse.move(pin.x, pin.y);
  await page.mouse.down();
  await page.mouse.move(pin.x - 150, pin.y, { steps: 10 });
  await page.mouse.up();

  await expect(
    page.getByText(/^(?!Kothrud).*Pune, Maharashtra$/),
  ).toBeVisible();
});
