import { openCompany, signInStaff } from './support/backOffice';
import { allocateEmptyPosition, createSeeker } from './support/builders';
import { expect, test } from './support/fixtures';
import { signInWithCode } from './support/flows';

test('a recruiter signs up, is verified by staff, and hires a seeker', async ({
  phone,
  page,
  backend,
}) => {
  test.slow();
  const position = allocateEmptyPosition();
  const seeker = await createSeeker(backend, position);
  const recruiterNumber = backend.allocatePhone();

  await test.step('the recruiter signs up', async () => {
    await phone.launch();
    await phone.setDeviceState({ gpsPosition: position });
    await signInWithCode(phone, backend, recruiterNumber);
    await phone.tap('I want to hire');
    await phone.tap('Continue');
    await page.getByLabel('Company name').fill('Tapti Valley Stores');
    await page.getByLabel('GSTIN').fill('27aapfu0939f1zv');
    await page.getByLabel('Your name').fill('Rekha Joshi');
    await phone.tap('Use my current location');
    await expect(page.getByRole('button', { name: 'Zoom in' })).toBeAttached();
    await phone.tap('Create company');
    await expect(page.getByText('Pending verification')).toBeVisible();
  });

  await test.step('the recruiter posts a job', async () => {
    await phone.tap('Post job');
    await page.getByLabel('Job title').fill('Cashier');
    await page.getByLabel('Description').fill('Make bills at the counter.');
    await page.getByLabel('Skills').fill('Billing');
    await page.getByLabel('Skills').press('Enter');
    await page.getByLabel('Minimum salary').fill('18,000');
    await page.getByLabel('Maximum salary').fill('24000');
    await phone.tap('Meals', 'checkbox');
    await phone.tap('Publish');
    await expect(page.getByText('Not visible')).toBeVisible();
  });

  await test.step('the seeker cannot see the job', async () => {
    await phone.launch(seeker);
    await expect(page.getByText('No jobs within 10 km')).toBeVisible();
  });

  await test.step('staff verify the company', async () => {
    await signInStaff(page, backend);
    await openCompany(page, 'Tapti Valley Stores');
    await page.getByRole('button', { name: 'Verify' }).click();
    await expect(page.getByText('Verified', { exact: true })).toBeVisible();
  });

  await test.step('the seeker applies', async () => {
    await phone.launch(seeker);
    await phone.tap(/Cashier.*% match/);
    await phone.tap('Apply now');
    await expect(page.getByText('Application sent')).toBeVisible();
  });

  await test.step('the recruiter interviews, rates and hires', async () => {
    await phone.launch(await backend.signIn(recruiterNumber));
    await phone.tap(/^Cashier/);
    await phone.tap('Shortlist');
    await phone.tap('Schedule interview');
    await phone.tap('11:00 am', 'radio');
    await phone.tap(/^Confirm/);
    await phone.tap('Mark interviewed');
    await phone.tap('Add feedback');
    await page.getByRole('slider').click();
    await phone.tap('Save feedback');
    await phone.tap('Make offer');
    await expect(page.getByText('Offer the job to Priya Kale?')).toBeVisible();
    await phone.tap('Make offer');
    await phone.tap('Hire');
    await expect(page.getByText('Hire Priya Kale?')).toBeVisible();
    await phone.tap('Hire');
    await phone.tap(/^Back$/);
    await expect(page.getByText('1 of 1 hired')).toBeVisible();
  });

  await test.step('the seeker sees the result', async () => {
    await phone.launch(seeker);
    await phone.tap('Applications', 'tab');
    await expect(page.getByText('Hired', { exact: true })).toBeVisible();
  });
});
