import { createSeeker } from '../e2e/support/builders';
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
  const seeker = await createSeeker(backend);
  await backend.postDev('/wallet/credit', {
    user_id: seeker.userId,
    amount_inr: 300,
  });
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

  const { data: payouts } = await seeker.api.GET('/payouts');
  await backend.postDev(`/payouts/${payouts!.items[0].id}/settle`, {
    outcome: 'failed',
  });
  await app.page
    .getByText(app.matchText('wallet:payout.step.failed'))
    .first()
    .waitFor();
  await app.capture('failed');
  await app.goBack();
  await app.tap('wallet:history.open');
  await app.tap('wallet:history.payouts.tab', 'tab');
  await app.capture('withdrawals');
});
