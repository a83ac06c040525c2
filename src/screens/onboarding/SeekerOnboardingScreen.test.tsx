import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildHistogram, buildProfile } from '../../../test/builders/profile';
import { pressControl } from '../../../test/controls';
import { listRequests, refuse } from '../../../test/fakeApi';
import {
  createMemoryStorage,
  defaultServices,
} from '../../../test/fakeServices';
import { renderScreen } from '../../../test/render';
import { emptyProfileForm } from '../profile/form/profileForm';
import { SeekerOnboardingScreen } from './SeekerOnboardingScreen';

const DRAFT_KEY = 'account:seekerOnboarding';
const WORK_TITLE = 'What work can you do?';
const HOME_TITLE = 'Where do you live?';

const filledValues = {
  ...emptyProfileForm,
  name: 'Priya Kale',
  skills: ['Billing'],
  expected_salary: '₹ 18,000',
  home: { lat: 18.5074, lng: 73.8077, label: 'Kothrud, Pune, Maharashtra' },
};

function renderStep(step, { values, routes, services } = {}) {
  const draft = { ...filledValues, ...values, step };
  return renderScreen(SeekerOnboardingScreen, {
    storedItems: { [DRAFT_KEY]: JSON.stringify(draft) },
    services,
    routes: {
      'GET /skills': { items: [] },
      'GET /jobs/histogram': buildHistogram(),
      'PUT /profile': buildProfile(),
      ...routes,
    },
  });
}

afterEach(() => jest.restoreAllMocks());

test('names each missing field of the first step', async () => {
  renderStep('work', { values: emptyProfileForm });

  await pressControl('Continue');

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  expect(screen.getByText(/at least one skill/)).toBeOnTheScreen();
  expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
});

test.each([
  ['18.5', /whole rupees only/],
  ['-500', /cannot be negative/],
])('names the cause for the salary %s', async (salary, message) => {
  renderStep('work', { values: { expected_salary: salary } });

  await pressControl('Continue');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a refused referral code keeps the first step open', async () => {
  renderStep('work', {
    values: { referrer_code: 'AAAAAAAA' },
    routes: {
      'POST /referral-codes/check': refuse(422, 'Unknown code.', 'code'),
    },
  });

  await pressControl('Continue');

  expect(await screen.findByText('Unknown code.')).toBeOnTheScreen();
  expect(screen.getByText(WORK_TITLE)).toBeOnTheScreen();
});

test('a lost connection during the code check does not block the step', async () => {
  renderStep('work', {
    values: { referrer_code: 'K7M4QX2P' },
    routes: {
      'POST /referral-codes/check': () =>
        Promise.reject(new Error('network failure')),
    },
  });

  await pressControl('Continue');

  expect(await screen.findByText(HOME_TITLE)).toBeOnTheScreen();
});

test('fills in the referral code of the link that opened the app', async () => {
  const links = {
    ...defaultServices.links,
    getInitialUrl: async () => 'aaspaas://r/K7M4QX2P',
  };

  renderStep('work', { services: { links } });

  expect(await screen.findByLabelText('Referral code')).toHaveDisplayValue(
    'K7M4QX2P',
  );
});

test('Android Back returns to the previous step', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  renderStep('work');
  await pressControl('Continue');
  await screen.findByText(HOME_TITLE);

  const pressBack = addListener.mock.lastCall[1];
  await act(async () => pressBack());

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Priya Kale');
});

test('dragging the slider updates the count without a request', async () => {
  const { requests } = renderStep('travel');
  await screen.findByText('Show 30 jobs');

  fireEvent(screen.getByLabelText('Distance'), 'valueChange', 4);

  expect(await screen.findByText('Show 12 jobs')).toBeOnTheScreen();
  expect(listRequests(requests, 'GET /jobs/histogram')).toHaveLength(1);
});

test('the minutes follow the travel mode', async () => {
  renderStep('travel');
  await screen.findByText('up to about 40 min');

  await pressControl('Walk', 'radio');

  expect(screen.getByText('up to about 150 min')).toBeOnTheScreen();
});

test('saves a hidden profile with a 10 km radius by default', async () => {
  const { requests } = renderStep('travel');

  await pressControl('Show 30 jobs');

  await waitFor(() =>
    expect(listRequests(requests, 'PUT /profile')[0].body).toMatchObject({
      expected_salary: 18000,
      home_lat: 18.5074,
      radius_km: 10,
      discoverable: false,
    }),
  );
});

test('removes the draft once the profile is saved', async () => {
  const { services } = renderStep('travel');

  await pressControl('Show 30 jobs');

  await waitFor(async () =>
    expect(await services.storage.getItem(DRAFT_KEY)).toBeNull(),
  );
});

test('a skipped home is left out of the profile', async () => {
  const { requests } = renderStep('home', { values: { home: null } });

  await pressControl('Skip for now');
  await pressControl('Finish');

  await waitFor(() =>
    expect(listRequests(requests, 'PUT /profile')).toHaveLength(1),
  );
  expect(listRequests(requests, 'PUT /profile')[0].body).not.toHaveProperty(
    'home_lat',
  );
});

test.each([
  ['email', WORK_TITLE],
  ['referrer_code', WORK_TITLE],
  ['home_lat', HOME_TITLE],
  [undefined, 'How far can you travel?'],
])('a refusal of the field %s shows on "%s"', async (field, title) => {
  renderStep('travel', {
    values: { email: 'priya@', referrer_code: 'AAAAAAAA' },
    routes: { 'PUT /profile': refuse(422, 'Refused.', field) },
  });

  await pressControl('Show 30 jobs');

  expect(await screen.findByText('Refused.')).toBeOnTheScreen();
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('offers to sign out on the first step', async () => {
  const { services } = renderStep('work', {
    routes: { 'POST /auth/sign-out': null },
  });
  await pressControl('Sign out');

  await userEvent.press(await screen.findByText('Sign out'));

  await waitFor(async () =>
    expect(await services.tokenStore.getToken()).toBeNull(),
  );
});

test('shows no step until the draft has been read', async () => {
  const storage = createMemoryStorage();
  const readItem = jest.fn(key =>
    key === DRAFT_KEY ? new Promise(() => {}) : storage.getItem(key),
  );
  renderStep('home', {
    services: { storage: { ...storage, getItem: readItem } },
  });

  await waitFor(() => expect(readItem).toHaveBeenCalledWith(DRAFT_KEY));

  expect(screen.queryByText(WORK_TITLE)).not.toBeOnTheScreen();
});

test('a home that was pinned offline is left for the server to name', async () => {
  const { requests } = renderStep('travel', {
    values: { home: { ...filledValues.home, label: '' } },
  });

  await pressControl('Show 30 jobs');

  await waitFor(() =>
    expect(listRequests(requests, 'PUT /profile')[0].body).not.toHaveProperty(
      'home_label',
    ),
  );
});

test('a travel time sets the largest radius within it', async () => {
  renderStep('travel');

  await pressControl('45 min', 'radio');

  expect(screen.getByText('up to about 44 min')).toBeOnTheScreen();
});

test('a chosen travel time outlasts a change of travel mode', async () => {
  renderStep('travel');
  await pressControl('45 min', 'radio');

  await pressControl('Walk', 'radio');

  expect(screen.getByText('3 km')).toBeOnTheScreen();
});

test('a radius from the slider outlasts a change of travel mode', async () => {
  renderStep('travel');
  await pressControl('45 min', 'radio');
  fireEvent(screen.getByLabelText('Distance'), 'valueChange', 4);

  await pressControl('Walk', 'radio');

  expect(screen.getByText('4 km')).toBeOnTheScreen();
});
