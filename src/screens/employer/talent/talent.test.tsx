import { screen, waitFor } from '@testing-library/react-native';

import {
  buildCompany,
  buildCompanyJob,
  buildTalent,
} from '../../../../test/builders/company';
import { buildPage } from '../../../../test/builders/jobs';
import { pressControl } from '../../../../test/controls';
import { employerRoutes } from '../../../../test/employer';
import { listBodies, refuse } from '../../../../test/fakeApi';
import { renderScreen } from '../../../../test/render';
import { TalentScreen } from './TalentScreen';

function renderTalent(routes = {}) {
  return renderScreen(TalentScreen, {
    routes: {
      ...employerRoutes,
      'GET /talent': buildPage([buildTalent()]),
      ...routes,
    },
  });
}

test('choosing a job searches for its skills around its workplace', async () => {
  const rider = buildCompanyJob({
    id: 'job-2',
    title: 'Rider',
    skills: ['Delivery'],
    lat: 18.48,
  });
  const { requests } = renderTalent({
    'GET /company/jobs': buildPage([buildCompanyJob(), rider]),
  });

  await pressControl('For Billing Executive');
  await pressControl(/Rider/, 'radio');

  await screen.findByText('For Rider');
  expect(Object.fromEntries(requests.at(-1).query)).toMatchObject({
    job_id: 'job-2',
    skills: 'Delivery',
    lat: '18.48',
  });
});

test('an invited person is marked and cannot be invited again', async () => {
  const { requests } = renderTalent({
    'POST /invites': request => request.body,
  });

  await pressControl('Invite to apply');

  expect(await screen.findByText('Invited')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Invite to apply' })).toBeNull();
  expect(listBodies(requests, 'POST /invites')).toEqual([
    { job_id: 'job-1', seeker_id: 'seeker-1' },
  ]);
});

test('a refused invite shows the message of the server', async () => {
  renderTalent({
    'POST /invites': refuse(429, 'You can send 100 invites a day.'),
  });

  await pressControl('Invite to apply');

  expect(
    await screen.findByText('You can send 100 invites a day.'),
  ).toBeOnTheScreen();
});

test('an empty result offers a wider radius', async () => {
  renderTalent({
    'GET /talent': ({ query }) =>
      buildPage(query.get('radius_km') === '15' ? [buildTalent()] : []),
  });

  await pressControl('Widen to 15 km');

  expect(await screen.findByText('Priya Kale')).toBeOnTheScreen();
});

test('a company without open jobs searches by skills', async () => {
  renderTalent({ 'GET /company/jobs': buildPage([]) });

  await pressControl('Billing', 'checkbox');

  expect(await screen.findByText('Priya Kale')).toBeOnTheScreen();
  expect(screen.getByText('Post a job to invite')).toBeOnTheScreen();
});

test('an added skill joins the skills of the job', async () => {
  const { requests } = renderTalent({
    'GET /skills': buildPage([{ id: 'tally', label: 'Tally' }]),
  });

  await pressControl('Add skill');
  await pressControl('Tally', 'checkbox');
  await pressControl('Show people');

  await waitFor(() =>
    expect(requests.at(-1).query.getAll('skills')).toEqual([
      'Billing',
      'Tally',
    ]),
  );
});

test('a pending company is told when search opens', async () => {
  renderTalent({ 'GET /company': buildCompany({ status: 'pending' }) });

  expect(await screen.findByText('Opens after verification')).toBeOnTheScreen();
});
