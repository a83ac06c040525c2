import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildJobCard, buildPage } from '../../../../test/builders/jobs';
import {
  buildHistogram,
  buildProfile,
} from '../../../../test/builders/profile';
import { fillField, pressControl } from '../../../../test/controls';
import { createDeferred } from '../../../../test/deferred';
import { refuse } from '../../../../test/fakeApi';
import { renderApp } from '../../../../test/render';
import { createSeekerRoutes } from '../../../../test/seekerRoutes';
import { advanceTime } from '../../../../test/time';

const jobs = ['Cashier', 'Driver', 'Cook'].map(title =>
  buildJobCard({ id: title, title }),
);

function renderFeed(routes = {}) {
  return renderApp({ routes: { ...createSeekerRoutes(jobs), ...routes } });
}

function getLastFeedQuery(requests) {
  const { query } = requests.findLast(({ route }) => route === 'GET /jobs');
  return Object.fromEntries(query);
}

async function searchKeyword(keyword) {
  await pressControl('Search job or company');
  await fillField('Job, skill or company', keyword);
  await pressControl('Search');
}

/** Returns a histogram whose jobCount jobs all lie at nearestKm. */
function buildDistantHistogram(nearestKm, jobCount) {
  const histogram = buildHistogram();
  const steps = histogram.steps.map(step => ({
    ...step,
    total_count: step.radius_km < nearestKm ? 0 : jobCount,
  }));
  return { ...histogram, steps, nearest_km: nearestKm };
}

test('a card shows the minutes beside the kilometres', async () => {
  renderApp({ routes: createSeekerRoutes() });

  expect(await screen.findByText('1.2 km')).toBeOnTheScreen();
  expect(screen.getByText('about 10 min')).toBeOnTheScreen();
});

test('prompts for a home, and does not search, when the profile has none', async () => {
  const { requests } = renderFeed({
    'GET /profile': buildProfile({ home_lat: undefined, home_lng: undefined }),
  });

  expect(await screen.findByText('Set home location')).toBeOnTheScreen();
  expect(requests.map(({ route }) => route)).not.toContain('GET /jobs');
});

test('requests the chosen sort', async () => {
  const { requests } = renderFeed();

  await pressControl(/Best ranked/);
  await pressControl(/Nearest/, 'radio');

  await waitFor(() => expect(getLastFeedQuery(requests).sort).toBe('nearest'));
});

describe('filters', () => {
  test('requests the chosen job type and minimum salary', async () => {
    const { requests } = renderFeed();

    await pressControl('Filters');
    await pressControl('Part-time', 'checkbox');
    await pressControl('₹15,000', 'radio');
    await pressControl('Show 30 jobs');

    await waitFor(() =>
      expect(getLastFeedQuery(requests)).toMatchObject({
        type: 'part_time',
        min_salary: '15000',
      }),
    );
    expect(await screen.findByLabelText('Filters, 2 on')).toBeOnTheScreen();
  });

  test('keeps the sheet open with the refusal when the radius is not saved', async () => {
    renderFeed({ 'PATCH /profile': refuse(429, 'Too many requests.') });
    await pressControl('Filters');

    fireEvent(await screen.findByLabelText('Distance'), 'valueChange', 5);
    await pressControl('Show 15 jobs');

    expect(await screen.findByText('Too many requests.')).toBeOnTheScreen();
    expect(screen.getByText('Show 15 jobs')).toBeOnTheScreen();
  });
});

describe('keyword search', () => {
  test('requests the trimmed keyword', async () => {
    const { requests } = renderFeed();

    await searchKeyword('  tally ');

    await waitFor(() => expect(getLastFeedQuery(requests).q).toBe('tally'));
  });

  test('lists a repeated keyword once among the recent searches', async () => {
    renderFeed();
    for (const keyword of ['tally', 'Tally']) {
      await searchKeyword(keyword);
      await pressControl('Clear search');
    }

    await pressControl('Search job or company');

    expect(screen.getAllByRole('button', { name: /tally/i })).toHaveLength(1);
  });
});

describe('empty feed', () => {
  test('gives the count of the wider radius and the nearest distance', async () => {
    renderFeed({
      'GET /jobs': buildPage([]),
      'GET /jobs/histogram': buildDistantHistogram(12.3, 14),
    });

    expect(
      await screen.findByText(
        'There are 14 jobs within 15 km. The nearest is 12.3 km away.',
      ),
    ).toBeOnTheScreen();
  });

  test('widens past the next step to reach the nearest job', async () => {
    const { requests } = renderFeed({
      'GET /jobs': buildPage([]),
      'GET /jobs/histogram': buildDistantHistogram(31.4, 2),
      'PATCH /profile': ({ body }) => buildProfile(body),
    });

    await pressControl('Show the nearest job');

    await waitFor(() =>
      expect(getLastFeedQuery(requests).radius_km).toBe('32'),
    );
  });

  test('widens to 50 km at most', async () => {
    renderFeed({
      'GET /profile': buildProfile({ radius_km: 48 }),
      'GET /jobs': buildPage([]),
    });

    expect(await screen.findByText('Widen to 50 km')).toBeOnTheScreen();
  });

  test('offers only a change of home at 50 km', async () => {
    renderFeed({
      'GET /profile': buildProfile({ radius_km: 50 }),
      'GET /jobs': buildPage([]),
      'GET /jobs/histogram': buildHistogram(0),
    });

    expect(await screen.findByText('Change home location')).toBeOnTheScreen();
    expect(screen.queryByText(/Widen/)).toBeNull();
  });

  test('offers to clear the filters that caused it', async () => {
    renderFeed({
      'GET /jobs': ({ query }) => buildPage(query.has('type') ? [] : jobs),
    });
    await pressControl('Filters');
    await pressControl('Contract', 'checkbox');
    await pressControl(/^Show/);
    await screen.findByText('No jobs match your filters');

    await pressControl('Clear filters');

    expect(await screen.findByText('Cashier')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('renders one card again', async () => {
    renderFeed({ 'PUT /saved-jobs/Driver': null });
    await screen.findByText('Cook');
    // Each render gives the title element a new props object.
    const getTitleProps = job => screen.getByText(job.title).props;
    const propsBefore = jobs.map(getTitleProps);

    await pressControl('Save Driver');
    await screen.findByLabelText('Remove Driver from saved');

    const renderedJobs = jobs.filter(
      (job, index) => getTitleProps(job) !== propsBefore[index],
    );
    expect(renderedJobs.map(job => job.title)).toEqual(['Driver']);
  });

  test('is not undone by a page that was loading', async () => {
    const cashier = { ...jobs[0] };
    const nextPage = createDeferred();
    const { requests } = renderFeed({
      'GET /jobs': ({ query }) =>
        query.has('cursor')
          ? nextPage.promise
          : { ...buildPage([cashier]), next_cursor: 'next' },
      'PUT /saved-jobs/Cashier'() {
        cashier.is_saved = true;
        return null;
      },
    });
    await screen.findByText('Cashier');
    await waitFor(() => expect(getLastFeedQuery(requests).cursor).toBe('next'));
    await pressControl('Save Cashier');

    nextPage.resolve(buildPage([jobs[1]]));

    await screen.findByText('Driver');
    expect(
      screen.getByLabelText('Remove Cashier from saved'),
    ).toBeOnTheScreen();
  });

  test('stays unsaved when a save and its undo both fail', async () => {
    const response = createDeferred();
    renderFeed({
      'PUT /saved-jobs/Driver': () => response.promise,
      'DELETE /saved-jobs/Driver': refuse(500, 'Failed.'),
    });
    await pressControl('Save Driver');
    await pressControl('Remove Driver from saved');

    response.resolve(refuse(500, 'Failed.')());
    await advanceTime();

    expect(await screen.findByLabelText('Save Driver')).toBeOnTheScreen();
  });

  test('shows a refusal and empties the heart again', async () => {
    renderFeed({ 'PUT /saved-jobs/Driver': refuse(409, 'The list is full.') });

    await pressControl('Save Driver');

    expect(await screen.findByText('The list is full.')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Save Driver')).toBeOnTheScreen();
  });
});
