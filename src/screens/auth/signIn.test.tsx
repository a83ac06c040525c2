import { screen, userEvent } from '@testing-library/react-native';

import { buildUser } from '../../../test/builders/account';
import { fillField } from '../../../test/controls';
import { refuse } from '../../../test/fakeApi';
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
