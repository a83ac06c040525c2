import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  buildJobCard,
  buildJobDetail,
  buildPage,
} from '../../../../test/builders/jobs';
import { buildCluster, KOTHRUD } from '../../../../test/builders/map';
import { pressControl } from '../../../../test/controls';
import { refuse } from '../../../../test/fakeApi';
import { layOutMap } from '../../../../test/map';
import { renderScreen } from '../../../../test/render';
import { JobMap } from './JobMap';

const LONE_JOB = buildCluster({
  lat: 18.53,
  job_id: 'job-1',
  salary_max: 21_000,
});
const ONE_SPOT = buildCluster({ lat: 18.48, job_count: 2 });
const SPREAD_JOBS = buildCluster({
  lng: 73.84,
  job_count: 9,
  is_single_spot: false,
  bounds: { south: 18.5, west: 73.835, north: 18.51, east: 73.845 },
});

async function renderJobMap(routes = {}) {
  const { requests } = renderScreen(
    () => (
      <JobMap
        area={{ ...KOTHRUD, radius_km: 5 }}
        filters={{ type: ['full_time', 'contract'] }}
      />
    ),
    {
      routes: {
        'GET /jobs/clusters': buildPage([LONE_JOB, ONE_SPOT, SPREAD_JOBS]),
        'GET /jobs/job-1': buildJobDetail(),
        'GET /jobs': buildPage([
          buildJobCard({ id: 'job-2', title: 'Cook' }),
          buildJobCard({ id: 'job-3', title: 'Waiter' }),
        ]),
        ...routes,
      },
    },
  );
  await layOutMap();
  return {
    getLastQuery: (route: string) =>
      requests.filter(request => request.route === route).at(-1)!.query,
  };
}

afterEach(() => jest.restoreAllMocks());

test('shows the salary of a lone job and the size of a cluster', async () => {
  await renderJobMap();

  expect(await screen.findByText('₹21k')).toBeOnTheScreen();
  expect(screen.getByText('9')).toBeOnTheScreen();
});

test("requests clusters with the feed's filters", async () => {
  const { getLastQuery } = await renderJobMap();

  await screen.findByText('₹21k');

  expect(getLastQuery('GET /jobs/clusters').getAll('type')).toEqual([
    'full_time',
    'contract',
  ]);
});

test('tapping a pin shows its card', async () => {
  await renderJobMap();

  await pressControl('1 job, up to ₹21,000 a month');

  expect(await screen.findByText('Billing Executive')).toBeOnTheScreen();
});

test('the card leaves out the perks on a small screen', async () => {
  jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({ width: 360, height: 640, scale: 2, fontScale: 1 });
  await renderJobMap();

  await pressControl(/^1 job/);

  expect(await screen.findByText('1.2 km')).toBeOnTheScreen();
  expect(screen.queryByText('Meals')).toBeNull();
});

test('tapping the map hides the card', async () => {
  await renderJobMap();
  await pressControl(/^1 job/);
  await screen.findByText('Billing Executive');

  fireEvent.press(screen.getByTestId('map-background'));

  expect(screen.queryByText('Billing Executive')).toBeNull();
});

test('tapping a cluster zooms in', async () => {
  const { getLastQuery } = await renderJobMap();

  await pressControl(/^9 jobs/);

  await waitFor(() =>
    expect(getLastQuery('GET /jobs/clusters').get('zoom')).toBe('15'),
  );
});

test('jobs on one spot open as a list', async () => {
  const { getLastQuery } = await renderJobMap();

  await pressControl(/^2 jobs/);

  expect(await screen.findByText('Waiter')).toBeOnTheScreen();
  expect(getLastQuery('GET /jobs').getAll('bounds')).toEqual([
    '18.48,73.8077,18.48,73.8077',
  ]);
});

test('the zoom buttons are hidden while a list is open', async () => {
  await renderJobMap();

  await pressControl(/^2 jobs/);

  await screen.findByText('Waiter');
  expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull();
});

test('a failure shows its message, and Retry loads the pins', async () => {
  const answer = jest
    .fn()
    .mockImplementationOnce(refuse(500, 'Something broke.'))
    .mockReturnValue(buildPage([LONE_JOB]));
  await renderJobMap({ 'GET /jobs/clusters': answer });
  await screen.findByText('Something broke.');

  await pressControl('Retry');

  expect(await screen.findByText('₹21k')).toBeOnTheScreen();
});

test('offline, it shows the home pin and says why jobs are missing', async () => {
  onlineManager.setOnline(false);

  await renderJobMap({
    'GET /jobs/clusters': () => Promise.reject(new Error('offline')),
    'GET /health': () => Promise.reject(new Error('offline')),
  });

  expect(
    await screen.findByText('Connect to the internet to see jobs here.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Home' })).toBeOnTheScreen();
});
