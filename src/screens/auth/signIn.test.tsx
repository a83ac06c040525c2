import { screen, userEvent } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { buildUser } from '../../../test/builders/account';
import { fillField } from '../../../test/controls';
import { listBodies, refuse } from '../../../test/fakeApi';
import { renderApp } from '../../../test/render';

const challenge = { phone: '+919100000001', resend_after_seconds: 30 };

async function requestCode(phone) {
  await userEvent.paste(await screen.findByLabelText('Mobile number'), phone);
  await userEvent.press(screen.getByRole('button', { name: 'Get code' }));
}

test('shows the refusal of a number and keeps the typed text', async () => {
  renderApp({
    token: null,
    routes: {
      'POST /auth/otp/request': refuse(
        422,
        'That number has 9 digits.',
        'phone',
      ),
    },
  });

  await requestCode('910000000');

  expect(
    await screen.findByText('That number has 9 digits.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(
    '910000000',
  );
});

test.each(['123456', '१२३४५६', '123 456'])(
  'signs in with the code typed as %s',
  async typedCode => {
    const { services, requests } = renderApp({
      token: null,
      routes: {
        'POST /auth/otp/request': challenge,
        'POST /auth/otp/verify': {
          token: 'new-token',
          user: buildUser({ role: undefined }),
        },
        'GET /account': buildUser({ role: undefined }),
      },
    });
    await requestCode('9100000001');

    await fillField('6-digit code', typedCode);

    expect(await screen.findByText('What brings you here?')).toBeOnTheScreen();
    expect(
      requests.find(request => request.route === 'POST /auth/otp/verify').body
        .code,
    ).toBe('123456');
    expect(await services.tokenStore.getToken()).toBe('new-token');
  },
);

test('a 401 returns to Welcome and clears the account from the phone', async () => {
  const { services } = renderApp({
    storedItems: { 'account:draft': 'private', language: 'en' },
    routes: { 'GET /account': refuse(401, 'Please sign in again.') },
  });

  expect(await screen.findByText('Work close to home')).toBeOnTheScreen();
  expect(await services.tokenStore.getToken()).toBeNull();
  expect(await services.storage.getAllKeys()).toEqual(['language']);
});

test('opens code entry when the number has just been sent a code', async () => {
  renderApp({
    token: null,
    routes: {
      'POST /auth/otp/request': refuse(
        429,
        'Wait 20 s.',
        undefined,
        'otp_resend_too_soon',
      ),
    },
  });

  await requestCode('9100000001');

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

test('empties the boxes after a wrong code', async () => {
  renderApp({
    token: null,
    routes: {
      'POST /auth/otp/request': challenge,
      'POST /auth/otp/verify': refuse(422, 'That code is not right.'),
    },
  });
  await requestCode('9100000001');

  await fillField('6-digit code', '000000');

  expect(await screen.findByText('That code is not right.')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('a seventh digit does not send the code again', async () => {
  const { requests } = renderApp({
    token: null,
    routes: {
      'POST /auth/otp/request': challenge,
      'POST /auth/otp/verify': () =>
        Promise.reject(new TypeError('connection reset')),
    },
  });
  await requestCode('9100000001');
  await fillField('6-digit code', '123456');
  await screen.findByText(/could not connect/);

  await fillField('6-digit code', '1234567');
  await screen.findByText(/could not connect/);

  expect(listBodies(requests, 'POST /auth/otp/verify')).toHaveLength(1);
});

test('closes the keyboard before code entry opens its own', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderApp({ token: null, routes: { 'POST /auth/otp/request': challenge } });

  await requestCode('9100000001');

  await screen.findByLabelText('6-digit code');
  expect(dismissKeyboard).toHaveBeenCalled();
});
