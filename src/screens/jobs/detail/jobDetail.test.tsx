import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { buildApplication } from '../../../../test/builders/applications';
import { buildJobCard, buildJobDetail } from '../../../../test/builders/jobs';
import { buildProfile } from '../../../../test/builders/profile';
import { pressControl } from '../../../../test/controls';
import { listBodies, refuse } from '../../../../test/fakeApi';
import { defaultServices } from '../../../../test/fakeServices';
import { renderScreen } from '../../../../test/render';
import { JobDetailScreen } from './JobDetailScreen';

function renderDetail(overrides = {}, { routes = {}, services = {} } = {}) {
  return renderScreen(JobDetailScreen, {
    params: { jobId: 'job-1' },
    services,
    routes: {
      'GET /profile': buildProfile(),
      'GET /jobs/job-1': buildJobDetail(overrides),
      ...routes,
    },
  });
}

function renderApplication(overrides, { routes = {}, services = {} } = {}) {
  const application = buildApplication(overrides);
  return renderDetail(
    { application_id: application.id },
    {
      services,
      routes: { 'GET /applications/application-1': application, ...routes },
    },
  );
}

test('measures the distance from the coordinates', async () => {
  renderDetail({ card: buildJobCard({ distance_km: 99 }) });

  expect(
    await screen.findByText('Erandwane, Pune · 1.2 km in a straight line'),
  ).toBeOnTheScreen();
});

test('shows the hours saved against the current commute', async () => {
  renderDetail({
    monthly_commute: {
      travel_hours: 8.7,
      cost_inr: 262,
      current_commute_minutes: 55,
      hours_saved: 39,
    },
  });

  expect(
    await screen.findByText('Get back about 39 hours a month'),
  ).toBeOnTheScreen();
});

test('shows the monthly travel time and cost when no hours are saved', async () => {
  renderDetail();

  expect(
    await screen.findByText('About 9 hours of travel a month'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Costs about ₹262 a month')).toBeOnTheScreen();
});

test('says that the company recorded its feedback score', async () => {
  const { company } = buildJobCard();
  renderDetail({
    card: buildJobCard({
      company: { ...company, feedback_score: 4.6, feedback_count: 23 },
    }),
  });

  expect(
    await screen.findByText(/23 ratings that the company recorded/),
  ).toBeOnTheScreen();
});

test('explains the neutral rank of a company without a score', async () => {
  renderDetail();

  await pressControl('Why this job');

  expect(await screen.findByText(/gets a middle score/)).toBeOnTheScreen();
  expect(screen.getByText('18 of 30')).toBeOnTheScreen();
});

test('shares the link with the referral code', async () => {
  const shareText = jest.fn().mockResolvedValue('shared');
  renderDetail({}, { services: { sharing: { shareText } } });

  await pressControl('Share this job');

  expect(shareText).toHaveBeenCalledWith(
    expect.stringContaining(buildJobDetail().share_url),
  );
});

test('a closed job offers no Apply', async () => {
  renderDetail({ card: buildJobCard({ status: 'closed' }) });

  expect(await screen.findByText(/This job is closed/)).toBeOnTheScreen();
  expect(screen.queryByText('Apply now')).toBeNull();
});

test('a closed job shows no openings', async () => {
  renderDetail({ card: buildJobCard({ status: 'closed' }) });

  await screen.findByText(/This job is closed/);
  expect(screen.queryByText(/opening/)).toBeNull();
});

test('shows the refusal of an application', async () => {
  renderDetail(
    {},
    { routes: { 'POST /applications': refuse(409, 'This job has closed.') } },
  );

  await pressControl('Apply now');

  expect(await screen.findByText('This job has closed.')).toBeOnTheScreen();
});

test('shows Applied when the server recorded an application whose response was lost', async () => {
  const detail = buildJobDetail();
  const routes = {
    'GET /jobs/job-1': () => detail,
    'GET /applications/application-1': buildApplication(),
    'POST /applications'() {
      detail.application_id = 'application-1';
      return refuse(504, 'No answer.')();
    },
  };
  renderDetail({}, { routes });

  await pressControl('Apply now');

  expect(await screen.findByRole('button', { name: 'Applied' })).toBeDisabled();
});

describe('application', () => {
  test('the timeline shows the interview time in IST and the note', async () => {
    renderApplication({
      stage: 'interview_scheduled',
      events: [
        { stage: 'applied', created_at: '2027-01-04T06:00:00Z' },
        { stage: 'interview_scheduled', created_at: '2027-01-06T06:00:00Z' },
      ],
      interview_at: '2027-01-12T05:30:00Z',
      interview_note: 'Bring your Aadhaar card.',
    });

    expect(await screen.findByText('Tue 12 Jan, 11:00 am')).toBeOnTheScreen();
    expect(screen.getByText('Bring your Aadhaar card.')).toBeOnTheScreen();
  });

  test('dials the recruiter', async () => {
    const openUrl = jest.fn().mockResolvedValue('opened');
    renderApplication(
      { recruiter: { name: 'Meera', phone: '+919100000002' } },
      { services: { links: { ...defaultServices.links, openUrl } } },
    );

    await pressControl('Call recruiter');

    expect(openUrl).toHaveBeenCalledWith('tel:+919100000002');
  });

  test('offers no Withdraw unless the server allows it', async () => {
    renderApplication({ stage: 'offered', allowed_stages: [] });

    await screen.findByText('4 Jan');

    expect(screen.queryByText('Withdraw')).toBeNull();
  });

  test('withdraws only after the confirmation', async () => {
    const { requests } = renderApplication(
      {},
      { routes: { 'PATCH /applications/application-1': buildApplication() } },
    );
    const route = 'PATCH /applications/application-1';

    await pressControl('Withdraw');
    expect(listBodies(requests, route)).toEqual([]);
    await pressControl('Withdraw application');

    await waitFor(() =>
      expect(listBodies(requests, route)).toEqual([{ stage: 'withdrawn' }]),
    );
  });
});

test('does not ask for a current commute that the profile has', async () => {
  renderDetail(
    {},
    {
      routes: { 'GET /profile': buildProfile({ current_commute_minutes: 5 }) },
    },
  );

  await screen.findByText(/in a straight line/);

  expect(
    screen.queryByText('See the time you would save'),
  ).not.toBeOnTheScreen();
});

test('the confirmation closes when a withdrawal happened but its response was lost', async () => {
  let application = buildApplication();
  const routes = {
    'GET /health': {},
    'GET /applications/application-1': () => application,
    'PATCH /applications/application-1'() {
      application = buildApplication({
        stage: 'withdrawn',
        allowed_stages: [],
      });
      throw new TypeError('connection reset');
    },
  };
  renderApplication({}, { routes });
  await pressControl('Withdraw');

  await pressControl('Withdraw application');

  await waitFor(() =>
    expect(screen.queryByText('Keep it')).not.toBeOnTheScreen(),
  );
});

test('no scroll view around the report sheet takes a tap to close the keyboard', async () => {
  renderDetail();

  await pressControl(/^Report/);

  const tapModes = screen
    .UNSAFE_getAllByType(ScrollView)
    .map(view => view.props.keyboardShouldPersistTaps);
  expect(tapModes).toEqual(['handled', 'handled']);
});
