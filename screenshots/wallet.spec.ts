import { createSeekerWithBalance, settlePayout } from '../e2e/support/builders';
import { test } from './support/fixtures';

test('referrals', async ({ app, seeker }) => {
  await app.launch(seeker);
  await app.tap('common:tab.refer', 'tab');
  await app.captureScrolling('refer');
  await app.tapItem('Sneha');
  await app.captureModal('referral');
  await app.tap('wallet:history.open');
  await app.capture('history');
  await app.tap('wallet:history.payouts.tab', 'tab');
  await app.capture('no withdrawals');
});

test('withdrawal', async ({ app, backend }) => {
  const seeker = await createSeekerWithBalance(backend, 300);
  await app.launch(seeker);
  await app.tap('common:tab.refer', 'tab');
  await app.tap('wallet:balance.withdraw');
  await app.capture('upi');
  await app.tap('wallet:method.bank', 'tab');
  await app.captureScrolling('bank');
  await app.tap('wallet:method.upi', 'tab');
  await app.fill('wallet:method.upi', 'priya@gmail.com');
  await app.tap('common:action.continue');
  await app.capture('upi refused');
  await app.fill('wallet:method.upi', 'priya@okaxis');
  await app.tap('common:action.continue');
  await app.capture('confirmation');
  await app.tap('wallet:confirm.action');
  await app.capture('requested');

  await settlePayout(backend, seeker, 'failed');
  await app.page.getByRole('status').waitFor();
  await app.capture('failed');
  await app.waitUntilToastHides();

  await app.goBack();
  await app.tap('wallet:balance.withdraw');
  await app.fill('wallet:method.upi', 'priya@okaxis');
  await app.tap('common:action.continue');
  await app.tap('wallet:confirm.action');
  await app.waitUntilIdle();
  await settlePayout(backend, seeker, 'paid');
  await app.page.getByRole('status').waitFor();
  await app.waitUntilToastHides();
  await app.capture('paid');
  await app.goBack();
  await app.tap('wallet:history.open');
  await app.capture('activity');
  await app.tap('wallet:history.payouts.tab', 'tab');
  await app.capture('withdrawals');
});
