import { screen, userEvent } from '@testing-library/react-native';

import {
  buildPayout,
  buildReferral,
  buildWallet,
} from '../../../test/builders/wallet';
import { renderScreen } from '../../../test/render';
import { ReferScreen } from './ReferScreen';

function renderRefer(routes = {}, services = {}) {
  return renderScreen(ReferScreen, {
    services,
    routes: {
      'GET /wallet': buildWallet(),
      'GET /referrals': { items: [], next_cursor: null },
      'GET /payouts': { items: [], next_cursor: null },
      ...routes,
    },
  });
}

test('shares the code and the link', async () => {
  const shareText = jest.fn();
  renderRefer({}, { sharing: { shareText } });

  await userEvent.press(await screen.findByText('Share'));

  expect(shareText).toHaveBeenCalledWith(
    expect.stringMatching(/code K7M4QX2P .* https:\/\/api.test\/r\/K7M4QX2P$/),
  );
});

test.each([
  ['joined', 'Has not applied yet'],
  ['qualified', '₹100 arrives on 14 Jan'],
  ['rewarded', 'Paid on 14 Jan'],
  ['void', 'No reward for this referral'],
])('describes a %s referral', async (status, summary) => {
  const referral = buildReferral({ status, reward_at: '2027-01-14T06:00:00Z' });

  renderRefer({ 'GET /referrals': { items: [referral], next_cursor: null } });

  expect(await screen.findByText(summary)).toBeOnTheScreen();
});

test('appends the next page of referrals', async () => {
  renderRefer({
    'GET /referrals': ({ query }) =>
      query.has('cursor')
        ? {
            items: [buildReferral({ id: 'referral-2', referee_name: 'Imran' })],
            next_cursor: null,
          }
        : { items: [buildReferral()], next_cursor: 'page-2' },
  });

  await userEvent.press(await screen.findByText('Show more'));

  expect(await screen.findByText('Imran')).toBeOnTheScreen();
  expect(screen.getByText('Sneha')).toBeOnTheScreen();
});

test('pending rewards do not count towards the minimum', async () => {
  renderRefer({
    'GET /wallet': buildWallet({
      balance_inr: 300,
      pending_inr: 300,
      withdrawable_inr: 0,
      referrals_until_payout: 2,
    }),
  });

  await userEvent.press(await screen.findByText('Withdraw'));

  expect(
    await screen.findByText(/You have ₹0 ready. 2 more referral rewards/),
  ).toBeOnTheScreen();
});

test('shows only the payouts that are not settled', async () => {
  const items = [
    buildPayout(),
    buildPayout({ id: 'payout-2', amount_inr: 500, status: 'paid' }),
  ];

  renderRefer({ 'GET /payouts': { items, next_cursor: null } });

  expect(await screen.findByText('₹300 withdrawal')).toBeOnTheScreen();
  expect(screen.queryByText('₹500 withdrawal')).toBeNull();
});
