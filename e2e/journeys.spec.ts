import { createRecruiter, createSeeker, KOTHRUD } from './support/builders';
import { expect, test } from './support/fixtures';
import { dropNextResponse } from './support/network';
import type { Phone } from './support/phone';

test.use({ viewport: { width: 360, height: 640 } });

async function duplicateJobAt(phone: Phone, locality: string) {
  await phone.tap('Options for Cashier');
  await phone.tap(/^Duplicate job/);
  await phone.tap('Another place', 'radio');
  await phone.page.keyboard.type(`${locality} Pune`);
  await phone.page
    .getByRole('button', { name: `${locality} Pune` })
    .first()
    .click();
  await phone.tap('Publish');
}

test('a shop worker signs up and applies in Hindi while the connection keeps dropping', async ({
  phone,
  page,
  backend,
}) => {
  test.slow();
  const number = backend.allocatePhone();
  await phone.launch(undefined, { storedItems: { language: 'hi' } });

  await test.step('the code arrives although its response is lost', async () => {
    await page.getByLabel('मोबाइल नंबर').fill(number);
    await dropNextResponse(page, 'POST', '/auth/otp/request');
    await phone.tap('कोड पाएँ');
    await expect(page.getByText(/कनेक्ट नहीं हो सका/)).toBeVisible();
    await phone.tap('कोड पाएँ');
    await expect(page.getByText('कोड डालें')).toBeVisible();
    await page
      .getByLabel('6 अंकों का कोड')
      .fill(await backend.readOtpCode(number));
  });

  await test.step('the role is kept although its response is lost', async () => {
    await phone.tap(/मुझे नौकरी चाहिए/);
    await dropNextResponse(page, 'PUT', '/account/role');
    await phone.tap('आगे बढ़ें');
    await expect(page.getByLabel('आपका नाम')).toBeVisible();
  });

  await test.step('onboarding is filled in offline', async () => {
    await phone.setDeviceState({ isOffline: true, gpsPosition: KOTHRUD });
    await page.getByLabel('आपका नाम').fill('रमेश यादव');
    await page.getByLabel('आपकी स्किल').fill('बिलिंग');
    await phone.tap('“बिलिंग” जोड़ें');
    await phone.tap('₹18,000', 'radio');
    await phone.tap('आगे बढ़ें');
    await phone.tap('मेरी अभी की लोकेशन लें');
    await expect(page.getByRole('switch')).toBeInViewport({ ratio: 1 });
    await phone.tap('आगे बढ़ें');
    await phone.setDeviceState({ isOffline: false });
    await dropNextResponse(page, 'PUT', '/profile');
    await phone.tap(/^\d+ नौकरियाँ/);
    await expect(
      page.getByRole('button', { name: /Pune.*घर से 10 किमी/ }),
    ).toBeVisible();
  });

  await test.step('a search made offline loads on reconnecting', async () => {
    await phone.setDeviceState({ isOffline: true });
    await phone.tap(/या कंपनी खोजें/);
    await phone.tap(/^बिलिंग$/);
    await expect(page.getByText('आप ऑफ़लाइन हैं')).toBeVisible();
    await phone.setDeviceState({ isOffline: false });
  });

  await test.step('the application shows although its response is lost', async () => {
    await page.getByRole('button', { name: /% मेल/ }).first().click();
    await dropNextResponse(page, 'POST', '/applications');
    await phone.tap('आवेदन करें');
    await expect(
      page.getByRole('button', { name: /^आवेदन किया$/ }),
    ).toBeVisible();
  });

  const { api } = await backend.signIn(number);
  expect((await api.GET('/applications')).data!.items).toHaveLength(1);
});

test('a parent turns 20 minutes into a radius and sees the hours given back', async ({
  phone,
  page,
  backend,
}) => {
  const parent = await backend.signUp('seeker');
  await phone.launch(parent);
  await phone.setDeviceState({ gpsPosition: KOTHRUD });
  await page.getByLabel('Your name').fill('Meera Kulkarni');
  await phone.tap('Customer service', 'checkbox');
  await phone.tap('₹18,000', 'radio');
  await phone.tap('Continue');
  await phone.tap('Use my current location');
  await expect(page.getByText(/Pune, Maharashtra/)).toBeVisible();
  await phone.tap('Continue');

  await expect(page.getByRole('radio', { name: '20 min' })).toBeInViewport();
  await phone.tap('20 min', 'radio');
  await expect(page.getByText('up to about 17 min')).toBeVisible();
  await phone.tap(/^Show \d+ jobs$/);
  await page
    .getByRole('button', { name: /% match/ })
    .first()
    .click();
  await phone.tap('See the time you would save');
  await phone.tap('60 min', 'radio');

  await expect(
    page.getByText(/Get back about \d+\shours a month/),
  ).toBeVisible();
  expect((await parent.api.GET('/profile')).data!.radius_km).toBe(3);
});

test('a recruiter posts 15 openings at three branches and fills one branch', async ({
  phone,
  page,
  backend,
}) => {
  test.slow();
  const recruiter = await createRecruiter(backend);
  const listJobs = async () =>
    (await recruiter.api.GET('/company/jobs')).data!.items;
  await phone.launch(recruiter);

  await test.step('the job is posted at the office', async () => {
    await phone.tap('Post job');
    await page.getByLabel('Job title').fill('Cashier');
    await page.getByLabel('Description').fill('Make bills at the counter.');
    await phone.tap(/^5$/, 'radio');
    await phone.tap('Customer service', 'checkbox');
    await page.getByLabel('Minimum salary').fill('16000');
    await page.getByLabel('Maximum salary').fill('20000');
    await phone.tap('Publish');
  });

  await test.step('it is duplicated once for each branch, also when a response is lost', async () => {
    await duplicateJobAt(phone, 'Hadapsar');
    await expect(page.getByText('Hadapsar · 5 openings')).toBeVisible();
    await dropNextResponse(page, 'POST', '/jobs');
    await duplicateJobAt(phone, 'Baner');
    await expect(page.getByText(/We could not connect/)).toBeVisible();
    await phone.tap('Publish');
    await expect(page.getByLabel('Job title')).toBeHidden();
    expect((await listJobs()).map(job => job.openings)).toEqual([5, 5, 5]);
  });

  await test.step('the fifth hire at a branch offers to close its job', async () => {
    const [{ id: jobId }] = await listJobs();
    for (const name of ['Asha', 'Bhim', 'Charu', 'Dev', 'Esha']) {
      const seeker = await createSeeker(backend, KOTHRUD, { name });
      const { data } = await seeker.api.POST('/applications', {
        body: { job_id: jobId },
      });
      await recruiter.api.PATCH('/applications/{id}', {
        params: { path: { id: data!.id } },
        body: { stage: name === 'Esha' ? 'offered' : 'hired' },
      });
    }
    await phone.tap(/^Cashier Baner/);

    await phone.tap(/^Hire$/);
    await expect(page.getByText('Hire Esha?')).toBeVisible();
    await phone.tap(/^Hire$/);
    await phone.tap('Close job');
    await expect(page.getByText('Close this job?')).toBeVisible();
    await phone.tap('Close job');
    await expect(page.getByText('Job closed')).toBeVisible();
  });

  expect((await listJobs()).map(job => job.status)).toEqual([
    'open',
    'open',
    'closed',
  ]);
});
