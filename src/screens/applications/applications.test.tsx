import { screen, userEvent } from '@testing-library/react-native';

import {
  buildApplication,
  buildInvite,
} from '../../../test/builders/applications';
import { buildJobCard, buildPage } from '../../../test/builders/jobs';
import { pressControl } from '../../../test/controls';
import { refuse } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/render';
import { createSeekerRoutes } from '../../../test/seekerRoutes';
import { ApplicationsScreen } from './ApplicationsScreen';

function renderSection(section, routes) {
  return renderScreen(ApplicationsScreen, {
    params: { section },
    routes: { ...createSeekerRoutes(), ...routes },
  });
}

test('shows the stage of each application', async () => {
  renderSection('applied', {
    'GET /applications': buildPage([
      buildApplication({ id: 'first', stage: 'shortlisted' }),
      buildApplication({ id: 'second', stage: 'rejected' }),
    ]),
  });

  expect(await screen.findByText('Shortlisted')).toBeOnTheScreen();
  expect(screen.getByText('Not selected')).toBeOnTheScreen();
});

test('shows the distance apart from the company name, which can be truncated', async () => {
  renderSection('applied', {
    'GET /applications': buildPage([buildApplication({ distance_km: 2.8 })]),
  });

  expect(await screen.findByText('· 2.8 km')).toBeOnTheScreen();
});

test('counts the items of each section', async () => {
  renderSection('applied', {
    'GET /invites': { ...buildPage([buildInvite()]), total_count: 21 },
  });

  expect(await screen.findByText('Invites · 21')).toBeOnTheScreen();
});

test('marks a saved job that has closed', async () => {
  renderSection('saved', {
    'GET /saved-jobs': buildPage([buildJobCard({ status: 'closed' })]),
  });

  expect(await screen.findByText('Job closed')).toBeOnTheScreen();
});

test('shows the refusal of an accepted invite', async () => {
  renderSection('invites', {
    'GET /invites': buildPage([buildInvite()]),
    'POST /applications': refuse(409, 'This job has closed.'),
  });

  await userEvent.press(await screen.findByText('Accept and apply'));

  expect(await screen.findByText('This job has closed.')).toBeOnTheScreen();
});

test('an invite that can no longer be declined leaves the list', async () => {
  const invites = [buildInvite()];
  renderSection('invites', {
    'GET /invites': () => buildPage(invites),
    'POST /invites/invite-1/decline'() {
      invites.pop();
      return refuse(409, 'This invite was already answered.')();
    },
  });

  await pressControl('Decline');

  expect(await screen.findByText('No invites right now')).toBeOnTheScreen();
});
