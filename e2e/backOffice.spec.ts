import {
  confirmWithReason,
  openCompany,
  signInStaff,
} from './support/backOffice';
import {
  createRecruiter,
  createSeeker,
  createSeekerWithPayout,
  KOTHRUD,
  publishJob,
} from './support/builders';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 800 } });

function formatPhone(phone: string): string {
  return `+91 ${phone.slice(0, 5)} ${phone.slice(5)}`;
}

test('staff verify a company, and the audit log records it', async ({
  page,
  backend,
}) => {
  const name = 'Tulsi Tiffin Service';
  const recruiter = await createRecruiter(backend, KOTHRUD, {
    name,
    isVerified: false,
  });
  await signInStaff(page, backend);
  await openCompany(page, name);

  await page.getByRole('button', { name: 'Verify' }).click();

  await expect(page.getByRole('status')).toHaveText('Company verified');
  expect((await recruiter.api.GET('/company')).data?.status).toBe('verified');
  await page.getByRole('link', { name: 'Audit log' }).click();
  await expect(page.getByRole('row', { name })).toContainText(
    'Company verified',
  );
});

test('staff return a company with a reason', async ({ page, backend }) => {
  const name = 'Neem Tree Bakery';
  const recruiter = await createRecruiter(backend, KOTHRUD, {
    name,
    isVerified: false,
  });
  await signInStaff(page, backend);
  await openCompany(page, name);

  await page.getByRole('button', { name: 'Return' }).click();
  await confirmWithReason(page, 'Return', 'Add your GSTIN');

  await expect(page.getByRole('status')).toHaveText('Company returned');
  expect((await recruiter.api.GET('/company')).data?.return_reason).toBe(
    'Add your GSTIN',
  );
});

test('staff refuse a payout, and the balance returns', async ({
  page,
  backend,
}) => {
  const seeker = await createSeekerWithPayout(backend, 300);
  await signInStaff(page, backend);
  await page.getByRole('link', { name: 'Payouts' }).click();

  await page
    .getByRole('row', { name: formatPhone(seeker.phone) })
    .getByRole('button', { name: 'Refuse' })
    .click();
  await confirmWithReason(page, 'Refuse', 'The name does not match');

  await expect(page.getByRole('status')).toHaveText('Payout refused');
  expect((await seeker.api.GET('/wallet')).data?.withdrawable_inr).toBe(300);
});

test('staff close a reported job', async ({ page, backend }) => {
  const job = await publishJob(await createRecruiter(backend));
  const seeker = await createSeeker(backend);
  await seeker.api.POST('/disputes', {
    body: { subject_type: 'job', subject_id: job.id, reason: 'asks_for_money' },
  });
  await signInStaff(page, backend);
  await page.getByRole('link', { name: 'Disputes' }).click();
  await page
    .getByRole('row', { name: formatPhone(seeker.phone) })
    .getByRole('link', { name: 'Review' })
    .click();

  await page.getByLabel('Close the job').check();
  await page.getByRole('button', { name: 'Resolve' }).click();

  await expect(page.getByRole('status')).toHaveText('Dispute resolved');
  await expect(page.getByText('Closed', { exact: true })).toBeVisible();
});
