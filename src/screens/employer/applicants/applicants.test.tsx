import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildApplicant,
  buildCompany,
  buildCompanyJob,
  buildReceivedApplication,
  buildStageCounts,
} from '../../../../test/builders/company';
import { buildPage } from '../../../../test/builders/jobs';
import { pressControl } from '../../../../test/controls';
import { employerRoutes } from '../../../../test/employer';
import { listBodies, refuse } from '../../../../test/fakeApi';
import { defaultServices } from '../../../../test/fakeServices';
import { renderScreen } from '../../../../test/render';
import { formatTimeOfDay } from '../../../utils/dates';
import { ApplicantsScreen } from './ApplicantsScreen';
import { listInterviewDays, listInterviewTimes } from './interviewSlots';

const LIST_ROUTE = 'GET /jobs/job-1/applications';
const STAGE_ROUTE = 'PATCH /applications/application-1';

const interviewed = {
  stage: 'interviewed',
  allowed_stages: ['offered', 'hired', 'rejected'],
  can_record_feedback: true,
};

function renderApplicants(overrides = {}, routes = {}, services = {}) {
  const application = buildReceivedApplication(overrides);
  return renderScreen(ApplicantsScreen, {
    params: { jobId: 'job-1' },
    services,
    routes: {
      ...employerRoutes,
      'GET /company/jobs/job-1': buildCompanyJob({
        stage_counts: buildStageCounts({ [application.stage]: 1 }),
      }),
      [LIST_ROUTE]: buildPage([application]),
      [STAGE_ROUTE]: request => ({ ...application, ...request.body }),
      ...routes,
    },
  });
}

test('a distance is shown as approximate', async () => {
  renderApplicants({ distance_km: 1.2 });

  expect(await screen.findByText('about 1.2 km')).toBeOnTheScreen();
});

test.each([
  [/^Shortlisted/, 'radio', 'stage', 'shortlisted'],
  ['Nearest', 'tab', 'sort', 'distance'],
])(
  '%s reloads the list with that choice',
  async (name, role, parameter, expectedValue) => {
    const page = { ...buildPage([buildReceivedApplication()]), total_count: 2 };
    const { requests } = renderApplicants({}, { [LIST_ROUTE]: page });

    await pressControl(name, role);

    await waitFor(() =>
      expect(requests.at(-1).query.get(parameter)).toBe(expectedValue),
    );
  },
);

test('only the stages that the server allows have a button', async () => {
  renderApplicants({ allowed_stages: ['hired'] });

  expect(await screen.findByRole('button', { name: 'Hire' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Shortlist|Reject/ })).toBeNull();
});

test('a refused stage change shows the message of the server', async () => {
  renderApplicants(
    {},
    { [STAGE_ROUTE]: refuse(409, 'This application was withdrawn.') },
  );

  await pressControl('Shortlist');

  expect(
    await screen.findByText('This application was withdrawn.'),
  ).toBeOnTheScreen();
});

test('Reject is sent only after a confirmation', async () => {
  const { requests } = renderApplicants();

  await pressControl('Reject');

  expect(await screen.findByText('Reject Priya Kale?')).toBeOnTheScreen();
  expect(listBodies(requests, STAGE_ROUTE)).toEqual([]);
  await pressControl('Reject');
  await screen.findByText('Applicant rejected');
  expect(listBodies(requests, STAGE_ROUTE)).toEqual([{ stage: 'rejected' }]);
});

test('rescheduling keeps the day and the note', async () => {
  const now = Date.now();
  const [oldTime, newTime] = listInterviewTimes(listInterviewDays(now)[3], now);
  const { requests } = renderApplicants({
    stage: 'interview_scheduled',
    interview_at: new Date(oldTime).toISOString(),
    interview_note: 'Ask for Rekha',
  });
  await pressControl(/Change/);

  await pressControl(formatTimeOfDay(newTime), 'radio');
  await pressControl(/^Confirm/);

  await screen.findByText('Interview time sent');
  expect(listBodies(requests, STAGE_ROUTE)).toEqual([
    {
      stage: 'interview_scheduled',
      interview_at: new Date(newTime).toISOString(),
      interview_note: 'Ask for Rekha',
    },
  ]);
});

test('feedback needs a rating', async () => {
  renderApplicants(interviewed);
  await pressControl(/Add feedback/);

  await pressControl('Save feedback');

  expect(
    await screen.findByText('Tap a star to give a rating.'),
  ).toBeOnTheScreen();
});

test('a screen reader can set the rating', async () => {
  const { requests } = renderApplicants(interviewed, {
    'POST /feedback': request => request.body,
  });
  await pressControl(/Add feedback/);

  fireEvent(await screen.findByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await pressControl('Save feedback');

  await screen.findByText('Feedback saved');
  expect(listBodies(requests, 'POST /feedback')).toMatchObject([
    { rating: 1, attended: true },
  ]);
});

test('Call opens the dialer with the number of the applicant', async () => {
  const openUrl = jest.fn(async () => 'opened');
  renderApplicants({}, {}, { links: { ...defaultServices.links, openUrl } });

  await pressControl('Call Priya Kale');

  expect(openUrl).toHaveBeenCalledWith('tel:+919100000002');
});

test('a deleted applicant has no name and no Call button', async () => {
  renderApplicants({
    stage: 'withdrawn',
    allowed_stages: [],
    applicant: buildApplicant({ name: '', is_deleted: true, phone: undefined }),
  });

  expect(await screen.findByText('Deleted account')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
});

test('stage changes are disabled offline, with the reason', async () => {
  renderApplicants();
  await screen.findByText('Priya Kale');

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Shortlist' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
  expect(
    screen.getByText('Connect to the internet to do this.'),
  ).toBeOnTheScreen();
});

test('a suspended company sees no applicant', async () => {
  renderApplicants(
    {},
    { 'GET /company': buildCompany({ status: 'suspended' }) },
  );

  expect(
    await screen.findByText('Your company is suspended'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Priya Kale')).toBeNull();
});

test('a job without applicants has no stage filter', async () => {
  const job = buildCompanyJob({ stage_counts: buildStageCounts() });
  renderApplicants(
    {},
    { 'GET /company/jobs/job-1': job, [LIST_ROUTE]: buildPage([]) },
  );

  await screen.findByText('No applicants yet');

  expect(screen.queryByRole('radio')).toBeNull();
});

test('the header names the branch', async () => {
  renderApplicants();

  expect(await screen.findByText('Kothrud')).toBeOnTheScreen();
});

test('a job with a vacant opening is not called filled', async () => {
  const job = buildCompanyJob({
    openings: 3,
    stage_counts: buildStageCounts({ hired: 2 }),
  });
  renderApplicants({}, { 'GET /company/jobs/job-1': job });

  await screen.findByText('Hired 2');

  expect(screen.queryByText(/Every opening is filled/)).not.toBeOnTheScreen();
});
