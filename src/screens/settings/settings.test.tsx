import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../test/builders/account';
import { buildSettings } from '../../../test/builders/notifications';
import { refuse } from '../../../test/fakeApi';
import { createFullStorage } from '../../../test/fakeServices';
import { renderScreen } from '../../../test/render';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { SettingsScreen } from './SettingsScreen';

function renderSettings(routes, services) {
  return renderScreen(SettingsScreen, {
    routes: { 'GET /account/settings': buildSettings(), ...routes },
    services,
  });
}

function createPermissions(status, requestedStatus) {
  let currentStatus = status;
  return {
    check: async () => currentStatus,
    request: async () => (currentStatus = requestedStatus),
    openSettings: jest.fn(),
  };
}

test('a switch returns to its saved value when the change fails', async () => {
  renderSettings({
    'PATCH /account/settings': refuse(429, 'Please wait a moment.'),
  });

  await userEvent.press(await screen.findByRole('switch', { name: /Invites/ }));

  expect(await screen.findByText('Please wait a moment.')).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.getByRole('switch', { name: /Invites/ })).toBeChecked(),
  );
});

test.each([
  [/Language/, 'English'],
  [/Appearance/, 'Dark'],
])(
  'a choice of %s that cannot be stored shows an error',
  async (row, option) => {
    renderSettings({}, { storage: createFullStorage() });

    await userEvent.press(await screen.findByRole('button', { name: row }));
    await userEvent.press(await screen.findByRole('radio', { name: option }));

    expect(
      await screen.findByText(/Could not save on this phone/),
    ).toBeOnTheScreen();
  },
);

test('an employer has only the switch for applicants', async () => {
  renderSettings({ 'GET /account': buildUser({ role: 'employer' }) });

  await screen.findByRole('switch', { name: /Applicants/ });

  expect(screen.getAllByRole('switch')).toHaveLength(1);
});

test('a blocked location permission opens the system settings', async () => {
  const permissions = createPermissions('blocked', 'blocked');
  renderSettings({}, { permissions });

  await userEvent.press(await screen.findByText('Not allowed. Tap to change.'));

  expect(permissions.openSettings).toHaveBeenCalled();
});

test('a location permission that can be requested is requested in the app', async () => {
  const permissions = createPermissions('denied', 'granted');
  renderSettings({}, { permissions });

  await userEvent.press(await screen.findByText('Not allowed. Tap to change.'));

  expect(await screen.findByText(/^Allowed/)).toBeOnTheScreen();
  expect(permissions.openSettings).not.toHaveBeenCalled();
});

test('an unconfirmed e-mail address can get its link again', async () => {
  renderSettings({
    'GET /account': buildUser({ email: 'priya@example.test' }),
    'POST /account/email-confirmation': null,
  });

  await userEvent.press(await screen.findByText('Confirm your e-mail'));

  expect(
    await screen.findByText('Link sent. Check your inbox.'),
  ).toBeOnTheScreen();
});

test('a refused deletion shows the reason and keeps the session', async () => {
  const { services } = renderScreen(DeleteAccountScreen, {
    routes: {
      'GET /account/deletion-preview': {
        forfeited_balance_inr: 0,
        has_pending_payout: false,
        active_application_count: 0,
        open_job_count: 0,
      },
      'DELETE /account': refuse(409, 'A payout is pending.'),
    },
  });

  await userEvent.press(
    await screen.findByRole('button', { name: 'Delete my account' }),
  );
  await userEvent.press(
    await screen.findByRole('button', { name: 'Delete forever' }),
  );

  expect(await screen.findByText('A payout is pending.')).toBeOnTheScreen();
  expect(await services.tokenStore.getToken()).not.toBeNull();
});
