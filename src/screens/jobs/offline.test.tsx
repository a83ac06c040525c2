import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildApplication } from '../../../test/builders/applications';
import { buildJobCard, buildPage } from '../../../test/builders/jobs';
import { renderApp } from '../../../test/render';
import { createSeekerRoutes } from '../../../test/seekerRoutes';
import { advanceTime } from '../../../test/time';
import { REQUEST_TIMEOUT_MS } from '../../api/client';

const job = buildJobCard();
const application = buildApplication({ stage: 'shortlisted' });

const failToConnect = () => Promise.reject(new TypeError('connection refused'));
const neverRespond = () => new Promise(() => {});

const outages = {
  'without a network': {
    fetch: failToConnect,
    connectivity: {
      subscribe(listener) {
        listener(false);
        return () => {};
      },
    },
  },
  'with the server unreachable': { fetch: failToConnect },
};

/** Runs the app online until the cache is stored, then starts it again with services. */
async function restartApp(services) {
  const { storage } = renderApp({
    routes: {
      ...createSeekerRoutes([job]),
      'GET /applications': buildPage([application]),
    },
  }).services;
  await screen.findByText(job.title);
  await waitFor(async () => {
    const cache = await storage.getItem('account:queries');
    expect(cache).toContain('share_url');
    expect(cache).toContain('loadedJobSearch');
  });
  // Android unmounts the app on Back, and its timers keep running.
  screen.unmount();
  await advanceTime(5000);
  renderApp({ services: { ...services, storage } });
}

describe.each(Object.entries(outages))('after a restart %s', (_, services) => {
  test('the last feed shows under the banner', async () => {
    await restartApp(services);

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(await screen.findByText(job.title)).toBeOnTheScreen();
  });

  test('an unopened job opens with Apply disabled', async () => {
    await restartApp(services);

    await userEvent.press(await screen.findByText(job.title));

    expect(await screen.findByLabelText('Apply now')).toBeDisabled();
  });

  test('the applications show', async () => {
    await restartApp(services);

    await userEvent.press(await screen.findByLabelText('Applications'));

    expect(await screen.findByText('Shortlisted')).toBeOnTheScreen();
  });
});

test('a search that is not cached leads back to the last feed', async () => {
  await restartApp(outages['without a network']);
  await userEvent.press(await screen.findByText('Best ranked'));
  await userEvent.press(await screen.findByText('Newest'));

  await userEvent.press(await screen.findByText('Show my last list'));

  expect(await screen.findByText(job.title)).toBeOnTheScreen();
});

test('the cached feed shows before any response arrives', async () => {
  await restartApp({ fetch: neverRespond });

  expect(await screen.findByText(job.title)).toBeOnTheScreen();
});

test('the details of a feed page load in one request', async () => {
  const jobs = ['a', 'b', 'c'].map(id => buildJobCard({ id, title: id }));
  const { requests } = renderApp({ routes: createSeekerRoutes(jobs) });

  await screen.findByText('c');

  const requestedIds = requests
    .filter(({ route }) => route === 'GET /jobs/details')
    .map(({ query }) => query.getAll('id'));
  expect(requestedIds).toEqual([['a', 'b', 'c']]);
});

test('the feed loads by itself when the server answers again', async () => {
  const searchJobs = jest.fn(() => buildPage([job]));
  searchJobs.mockImplementationOnce(failToConnect);
  renderApp({
    routes: {
      ...createSeekerRoutes(),
      'GET /jobs': searchJobs,
      'GET /health': null,
    },
  });

  await screen.findByText('Offline');

  expect(await screen.findByText(job.title)).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();
});

test('a feed that takes 15 seconds offers Retry', async () => {
  const searchJobs = jest.fn(() => buildPage([job]));
  searchJobs.mockImplementationOnce(neverRespond);
  renderApp({ routes: { ...createSeekerRoutes(), 'GET /jobs': searchJobs } });
  await waitFor(() => expect(searchJobs).toHaveBeenCalled());

  await advanceTime(REQUEST_TIMEOUT_MS);
  await userEvent.press(await screen.findByText('Retry'));

  expect(await screen.findByText(job.title)).toBeOnTheScreen();
});
