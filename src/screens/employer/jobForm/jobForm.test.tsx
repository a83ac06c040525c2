import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildCompany,
  buildCompanyJob,
  buildTalent,
} from '../../../../test/builders/company';
import { buildPage } from '../../../../test/builders/jobs';
import { buildPlace } from '../../../../test/builders/profile';
import { fillField, pressControl } from '../../../../test/controls';
import { createDeferred } from '../../../../test/deferred';
import { renderEmployerApp } from '../../../../test/employer';
import { listBodies, listRequests, refuse } from '../../../../test/fakeApi';
import { advanceTime } from '../../../../test/time';
import { limits } from '../../../api/limits';

const echoJob = request => buildCompanyJob(request.body);
const createJob = request => Response.json(echoJob(request), { status: 201 });

async function openJobForm(action) {
  await pressControl('Options for Billing Executive');
  await pressControl(action);
  await screen.findByLabelText('Job title');
}

/** The answers to a retry whose first request has published job-2. */
const retryRoutes = {
  'POST /jobs': () => buildCompanyJob({ id: 'job-2' }),
  'PATCH /jobs/job-2': echoJob,
};

/** Publishes a duplicate whose first request fails. answerRetry answers the second, and a third creates a job. */
async function failToPublish(answerRetry = retryRoutes['POST /jobs']) {
  const app = renderEmployerApp({
    ...retryRoutes,
    'POST /jobs': jest
      .fn(createJob)
      .mockImplementationOnce(refuse(504, 'Try again.'))
      .mockImplementationOnce(answerRetry),
  });
  await openJobForm(/Duplicate job/);
  await pressControl('Publish');
  await screen.findByText('Try again.');
  return app;
}

function listIdempotencyKeys(requests) {
  return listRequests(requests, 'POST /jobs').map(request =>
    request.headers.get('Idempotency-Key'),
  );
}

test('a draft needs only a title', async () => {
  const { requests } = renderEmployerApp({ 'POST /jobs': createJob });
  await pressControl('Post job');
  await fillField('Job title', 'Cashier');

  await pressControl('Save draft');

  expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
  expect(listBodies(requests, 'POST /jobs')).toMatchObject([
    { title: 'Cashier', status: 'draft' },
  ]);
});

test('a draft with an unreadable salary is not saved', async () => {
  renderEmployerApp();
  await pressControl('Post job');
  await fillField('Job title', 'Cashier');
  await fillField('Minimum salary', 'ten');

  await pressControl('Save draft');

  expect(await screen.findByText(/^Minimum salary: /)).toBeOnTheScreen();
});

test('publishing names every missing field', async () => {
  renderEmployerApp();
  await pressControl('Post job');

  await pressControl('Publish');

  expect(
    await screen.findByText(
      'Please check: Job title, Description, Skills, Minimum salary, Maximum salary',
    ),
  ).toBeOnTheScreen();
});

test('a new maximum clears the refusal of the salary range', async () => {
  renderEmployerApp({
    'PATCH /jobs/job-1': refuse(422, 'The minimum is too high.', 'salary_min'),
  });
  await openJobForm(/Edit job/);
  await pressControl('Save changes');
  await screen.findByText('The minimum is too high.');

  await fillField('Maximum salary', '30000');

  expect(screen.queryByText('The minimum is too high.')).toBeNull();
});

test('a half-filled form is restored after leaving it', async () => {
  renderEmployerApp();
  await pressControl('Post job');
  await fillField('Job title', 'Cashier');
  await pressControl('Back');

  await pressControl('Post job');

  expect(
    await screen.findByText('We kept what you entered last time.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Cashier');
});

test('Start over removes the stored values', async () => {
  const { services } = renderEmployerApp(
    {},
    { storedItems: { 'account:jobForm:post:new': '{"title":"Cashier"}' } },
  );
  await pressControl('Post job');

  await pressControl('Start over');

  expect(screen.getByLabelText('Job title')).toHaveDisplayValue('');
  expect(await services.storage.getItem('account:jobForm:post:new')).toBeNull();
});

test('a saved job leaves no stored values', async () => {
  const { services } = renderEmployerApp({ 'POST /jobs': createJob });
  await pressControl('Post job');
  await fillField('Job title', 'Cashier');

  await pressControl('Save draft');

  await screen.findByText('Draft saved');
  expect(await services.storage.getItem('account:jobForm:post:new')).toBeNull();
});

test('publishing again after a restart repeats the idempotency key', async () => {
  const { requests, services } = await failToPublish();
  screen.unmount();
  const restartedApp = renderEmployerApp(retryRoutes, {
    services: { storage: services.storage },
  });
  await openJobForm(/Duplicate job/);

  await pressControl('Publish');

  await screen.findByText('Job published');
  const [firstKey] = listIdempotencyKeys(requests);
  expect(firstKey).toBeTruthy();
  expect(listIdempotencyKeys(restartedApp.requests)).toEqual([firstKey]);
});

test('a job that changed after a failed request keeps its idempotency key', async () => {
  const { requests } = await failToPublish(createJob);
  await fillField('Job title', 'Cashier');

  await pressControl('Publish');

  await screen.findByText('Job published');
  const [firstKey, secondKey] = listIdempotencyKeys(requests);
  expect(secondKey).toBe(firstKey);
});

test('a changed retry asks before it touches the job that the failed request created', async () => {
  const { requests } = await failToPublish();
  await fillField('Job title', 'Cashier');

  await pressControl('Publish');

  await screen.findByText(/“Billing Executive” is already saved/);
  expect(listRequests(requests, 'PATCH /jobs/job-2')).toEqual([]);
});

test('Update that job saves the latest values in the earlier job', async () => {
  const { requests } = await failToPublish();
  await fillField('Job title', 'Cashier');
  await pressControl('Publish');

  await pressControl(/Update that job/);

  await screen.findByText('Job published');
  expect(listBodies(requests, 'PATCH /jobs/job-2')).toMatchObject([
    { title: 'Cashier' },
  ]);
});

test('Keep both saves the latest values under a new idempotency key', async () => {
  const { requests } = await failToPublish();
  await fillField('Job title', 'Cashier');
  await pressControl('Publish');

  await pressControl(/Keep both/);

  await screen.findByText('Job published');
  const [firstKey, , lastKey] = listIdempotencyKeys(requests);
  expect(lastKey).toEqual(expect.not.stringContaining(firstKey));
});

test('an update after Save draft leaves open a job that the failed request published', async () => {
  const { requests } = await failToPublish();
  await pressControl('Save draft');

  await pressControl(/Update that job/);

  await screen.findByText('Job published');
  expect(listBodies(requests, 'PATCH /jobs/job-2')).toMatchObject([
    { status: 'open' },
  ]);
});

test('an earlier job that has been closed cannot be updated', async () => {
  await failToPublish(() => buildCompanyJob({ id: 'job-2', status: 'closed' }));

  await pressControl('Publish');

  await screen.findByText('Keep both');
  expect(screen.queryByText('Update that job')).toBeNull();
});

test('a duplicate moves to a known branch with one tap', async () => {
  const branch = { lat: 18.48, lng: 73.8, location_label: 'Warje, Pune' };
  const { requests } = renderEmployerApp({
    'GET /company/jobs': buildPage([
      buildCompanyJob(),
      buildCompanyJob({ id: 'job-2', title: 'Rider', ...branch }),
    ]),
    'POST /jobs': createJob,
  });
  await openJobForm(/Duplicate job/);

  await pressControl('Warje', 'radio');
  await pressControl('Publish');

  await screen.findByText('Job published');
  expect(listBodies(requests, 'POST /jobs')).toMatchObject([
    { title: 'Billing Executive', status: 'open', ...branch },
  ]);
});

test.each([
  ['Staff discount', 'Staff discount'],
  ['PAID LEAVE', 'paid_leave'],
])('the typed perk %s is saved as %s', async (text, expectedPerk) => {
  const { requests } = renderEmployerApp({ 'PATCH /jobs/job-1': echoJob });
  await openJobForm(/Edit job/);
  await fillField('Your own perk', text);
  await pressControl(/^Add “/);

  await pressControl('Save changes');

  await screen.findByText('Changes saved');
  expect(listBodies(requests, 'PATCH /jobs/job-1')[0].perks).toEqual([
    'meals',
    expectedPerk,
  ]);
});

test('no perk can be added past the limit', async () => {
  const perks = limits.FixedPerk.enum.slice(-limits.Perks.maxItems);
  renderEmployerApp({ 'GET /company/jobs/job-1': buildCompanyJob({ perks }) });

  await openJobForm(/Edit job/);

  expect(screen.getByRole('checkbox', { name: /ESI/ })).toBeDisabled();
  expect(screen.queryByLabelText('Your own perk')).toBeNull();
});

test('a verified company sees how many people live nearby', async () => {
  renderEmployerApp();

  await openJobForm(/Edit job/);

  expect(await screen.findByText('86')).toBeOnTheScreen();
});

test('a pending company sees no nearby counts', async () => {
  renderEmployerApp({ 'GET /company': buildCompany({ status: 'pending' }) });

  await openJobForm(/Edit job/);

  expect(screen.queryByText('within 5 km')).toBeNull();
});

test('saving is disabled offline, with the reason', async () => {
  renderEmployerApp();
  await pressControl('Post job');

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Save draft' })).toBeDisabled();
  expect(
    screen.getByText('Connect to the internet to do this.'),
  ).toBeOnTheScreen();
});

test('an open job can be closed from its form, which then leaves', async () => {
  const { requests } = renderEmployerApp({ 'PATCH /jobs/job-1': echoJob });
  await openJobForm(/Edit job/);
  await pressControl('Close job');
  await screen.findByText('Close this job?');

  await pressControl('Close job');

  await waitFor(() =>
    expect(screen.queryByLabelText('Job title')).not.toBeOnTheScreen(),
  );
  expect(listBodies(requests, 'PATCH /jobs/job-1')).toEqual([
    { status: 'closed' },
  ]);
});

test('a late GPS fix does not replace the office chosen meanwhile', async () => {
  const fix = createDeferred();
  renderEmployerApp(
    { 'GET /places/reverse': buildPlace({ lat: 19 }) },
    { services: { location: { getPosition: () => fix.promise } } },
  );
  await pressControl('Post job');
  await pressControl('Another place', 'radio');
  await pressControl('Use my current location');
  await pressControl(/office/i, 'radio');

  fix.resolve({ outcome: 'found', position: { lat: 19, lng: 73.8 } });
  await advanceTime();

  expect(screen.getByRole('radio', { name: /office/i })).toBeChecked();
});

test('editing a job refreshes its matches in talent search', async () => {
  const talent = buildTalent({ match_pct: 88 });
  renderEmployerApp({
    'GET /talent': () => buildPage([talent]),
    'PATCH /jobs/job-1': echoJob,
  });
  await pressControl('Talent', 'tab');
  await screen.findByText('88%');
  await pressControl('Jobs', 'tab');
  await openJobForm(/Edit job/);

  talent.match_pct = 70;
  await pressControl('Save changes');
  await pressControl('Talent', 'tab');

  expect(await screen.findByText('70%')).toBeOnTheScreen();
});
