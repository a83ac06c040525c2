import { act, screen, userEvent } from '@testing-library/react-native';

import {
  buildNotification,
  buildNotificationPage,
} from '../../../test/builders/notifications';
import { refuse } from '../../../test/fakeApi';
import { createFakePushChannel } from '../../../test/fakeServices';
import { renderScreen } from '../../../test/render';
import { useLiveEvents } from '../../api/liveEvents';
import { getDestination } from './destination';
import { NotificationsScreen } from './NotificationsScreen';

function LiveNotificationsScreen() {
  useLiveEvents();
  return <NotificationsScreen />;
}

/** Renders an empty list, then stores a notification on the fake server and pushes message. */
async function pushAfterLoading(message) {
  const pushChannel = createFakePushChannel();
  let page = buildNotificationPage();
  renderScreen(LiveNotificationsScreen, {
    routes: { 'GET /notifications': () => page },
    services: { pushChannel },
  });
  await screen.findByText('Nothing new yet');
  page = buildNotificationPage(buildNotification({ title: 'Listed title' }));
  act(() => pushChannel.emit(message));
  await screen.findByText('Listed title');
}

test('groups notifications under Today and Earlier', async () => {
  const page = buildNotificationPage(
    buildNotification({ id: '1' }),
    buildNotification({ id: '2' }),
    buildNotification({ id: '3', created_at: '2020-01-01T00:00:00Z' }),
  );
  renderScreen(NotificationsScreen, { routes: { 'GET /notifications': page } });

  await screen.findByText('Today');

  expect(
    screen
      .getAllByText(/^(Today|Earlier)$/)
      .map(heading => heading.props.children),
  ).toEqual(['Today', 'Earlier']);
});

test('keeps notifications unread when marking them fails', async () => {
  renderScreen(NotificationsScreen, {
    routes: {
      'GET /notifications': buildNotificationPage(buildNotification()),
      'POST /notifications/read': refuse(429, 'Please wait a moment.'),
    },
  });

  await userEvent.press(
    await screen.findByRole('button', { name: 'Mark all read' }),
  );

  expect(await screen.findByText('Please wait a moment.')).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: /^Unread/ }),
  ).toBeOnTheScreen();
});

test('a live event refreshes the list and shows its title', async () => {
  await pushAfterLoading({
    notification: buildNotification({ title: 'Pushed title' }),
    is_muted: false,
  });

  expect(screen.getByText('Pushed title')).toBeOnTheScreen();
});

test('a muted event refreshes the list silently', async () => {
  await pushAfterLoading({
    notification: buildNotification({ title: 'Pushed title' }),
    is_muted: true,
  });

  expect(screen.queryByText('Pushed title')).toBeNull();
});

test('a resync fetches what was missed', async () => {
  await pushAfterLoading('resync');

  expect(screen.queryByText('Nothing new yet')).toBeNull();
});

test.each([
  ['new_job', 'JobDetail', { jobId: 'job' }],
  ['status_change', 'JobDetail', { jobId: 'job' }],
  ['interview_reminder', 'JobDetail', { jobId: 'job' }],
  [
    'invite',
    'SeekerTabs',
    { screen: 'Applications', params: { section: 'invites' } },
  ],
  ['referral_reward', 'SeekerTabs', { screen: 'Refer' }],
  ['payout_result', 'PayoutDetail', { payoutId: 'payout' }],
  ['new_applicant', 'ApplicantDetail', { applicationId: 'application' }],
  [
    'application_withdrawn',
    'ApplicantDetail',
    { applicationId: 'application' },
  ],
  ['company_status', 'EmployerTabs', { screen: 'Company' }],
])('%s opens %s', (type, name, params) => {
  const payload = {
    job_id: 'job',
    application_id: 'application',
    payout_id: 'payout',
  };

  expect(
    getDestination(buildNotification({ type, payload })).payload,
  ).toMatchObject({ name, params });
});
