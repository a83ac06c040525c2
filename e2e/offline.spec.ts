import type { Backend } from './support/backend';
import {
  allocateEmptyPosition,
  applyToJob,
  createRecruiter,
  createSeeker,
  publishJob,
} from './support/builders';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

/** Launches a seeker who has applied to Cashier but not to Driver, and waits until both are stored. */
async function launchWithStoredCache(phone: Phone, backend: Backend) {
  const home = allocateEmptyPosition();
  const recruiter = await createRecruiter(backend, home);
  const job = await publishJob(recruiter, { title: 'Cashier' });
  await publishJob(recruiter, { title: 'Driver', description: 'Drive a van.' });
  const seeker = await createSeeker(backend, home);
  await applyToJob(seeker, job);
  await phone.launch(seeker);
  await phone.page.waitForFunction(() =>
    ['Drive a van.', 'allowed_stages'].every(text =>
      localStorage.getItem('account:queries')?.includes(text),
    ),
  );
}

const outages = {
  'without a network': (phone: Phone) =>
    phone.setDeviceState({ isOffline: true }),
  'with the server unreachable': (phone: Phone, backend: Backend) =>
    phone.page.route(`${backend.apiUrl}/**`, route => route.abort()),
};

for (const [outage, startOutage] of Object.entries(outages)) {
  test(`after a restart ${outage}, a cached job shows the banner and disables Apply`, async ({
    phone,
    page,
    backend,
  }) => {
    await launchWithStoredCache(phone, backend);
    await startOutage(phone, backend);
    await page.reload();

    await phone.tap(/Driver.*% match/);

    await expect(page.getByText('Drive a van.')).toBeVisible();
    await expect(page.getByRole('alert')).toContainText('Offline');
    await expect(page.getByLabel('Apply now')).toBeDisabled();
  });

  test(`after a restart ${outage}, an application shows and disables Withdraw`, async ({
    phone,
    page,
    backend,
  }) => {
    await launchWithStoredCache(phone, backend);
    await startOutage(phone, backend);
    await page.reload();

    await phone.tap('Applications', 'tab');
    await phone.tap(/Cashier.*just now/);

    await expect(page.getByLabel('Withdraw')).toBeDisabled();
  });
}

test('Apply is enabled again when the network returns', async ({
  phone,
  page,
  backend,
}) => {
  await launchWithStoredCache(phone, backend);
  await phone.tap(/Driver.*% match/);
  await phone.setDeviceState({ isOffline: true });
  await expect(page.getByLabel('Apply now')).toBeDisabled();

  await phone.setDeviceState({ isOffline: false });

  await expect(page.getByLabel('Apply now')).toBeEnabled();
});
