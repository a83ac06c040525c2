import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../test/builders/account';
import { buildProfile } from '../../../test/builders/profile';
import { pressControl } from '../../../test/controls';
import { createDeferred } from '../../../test/deferred';
import { refuse } from '../../../test/fakeApi';
import { renderApp, renderScreen } from '../../../test/render';
import { advanceTime } from '../../../test/time';
import { ProfileScreen } from './ProfileScreen';

function renderProfile(routes = {}, services = {}) {
  return renderScreen(ProfileScreen, {
    routes: { 'GET /profile': buildProfile(), ...routes },
    services,
  });
}

async function openEditor(title, routes = {}) {
  const context = renderApp({
    routes: { 'GET /profile': buildProfile(), ...routes },
  });
  await userEvent.press(await screen.findByLabelText('Profile'));
  await userEvent.press(await screen.findByText(title));
  return context;
}

test('the discoverable switch moves back when the save fails', async () => {
  renderProfile({ 'PATCH /profile': refuse(500, 'Could not save.') });

  await userEvent.press(await screen.findByRole('switch'));

  expect(await screen.findByText('Could not save.')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('the discoverable switch is disabled offline', async () => {
  renderProfile();
  await screen.findByRole('switch');

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('switch')).toBeDisabled();
});

test('resends the link for an unconfirmed e-mail', async () => {
  renderProfile({
    'GET /account': buildUser({ email: 'priya@example.com' }),
    'POST /account/email-confirmation': null,
  });

  await userEvent.press(await screen.findByText('Send the link again'));

  expect(await screen.findByText(/Link sent/)).toBeOnTheScreen();
});

test('marks a confirmed e-mail and offers no resend', async () => {
  const email = 'priya@example.com';
  renderProfile({
    'GET /account': buildUser({ email, is_email_confirmed: true }),
    'GET /profile': buildProfile({ email }),
  });

  expect(await screen.findByText(`${email} · Confirmed`)).toBeOnTheScreen();
  expect(screen.queryByText('Send the link again')).toBeNull();
});

test('explains a denied camera', async () => {
  renderProfile(
    {},
    { imagePicker: { pickImage: async () => ({ outcome: 'denied' }) } },
  );
  await userEvent.press(await screen.findByLabelText('Add a photo'));

  await userEvent.press(await screen.findByText('Take a photo'));

  expect(await screen.findByText(/Allow the camera/)).toBeOnTheScreen();
});

test('an editor sends only its own fields', async () => {
  const { requests } = await openEditor('Experience', {
    'PATCH /profile': buildProfile({ experience_years: 3 }),
  });

  await userEvent.press(
    await screen.findByLabelText('Increase: Work experience'),
  );
  await userEvent.press(screen.getByText('Save'));

  await waitFor(() => expect(screen.queryByText('Save')).not.toBeOnTheScreen());
  expect(
    requests.find(request => request.route === 'PATCH /profile').body,
  ).toEqual({ experience_years: 3 });
});

test('a refused e-mail stays in its field with the reason', async () => {
  await openEditor('Name and e-mail', {
    'PATCH /profile': refuse(422, 'Not an address.', 'email'),
  });

  await userEvent.paste(await screen.findByLabelText('E-mail'), 'priya@');
  await userEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Not an address.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('priya@');
});

test('leaving an editor with changes asks first', async () => {
  await openEditor('Name and e-mail');
  await userEvent.paste(await screen.findByLabelText('Your name'), 'Priya K');

  await userEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a refresh that started before a save does not undo it', async () => {
  const oldResponse = createDeferred();
  const getProfile = jest
    .fn(() => oldResponse.promise)
    .mockReturnValueOnce(buildProfile());
  renderProfile({
    'GET /profile': getProfile,
    'PATCH /profile': buildProfile({ discoverable: true }),
  });
  await screen.findByRole('switch');
  await advanceTime(60_000);
  act(() => onlineManager.setOnline(false));
  act(() => onlineManager.setOnline(true));
  await pressControl(/Discoverable/, 'switch');
  await advanceTime();

  oldResponse.resolve(buildProfile({ discoverable: false }));
  await advanceTime();

  expect(getProfile).toHaveBeenCalledTimes(2);
  expect(screen.getByRole('switch')).toBeChecked();
});
