import { limits } from '../../../src/api/limits';
import type { PayoutPage, User } from '../../../src/api/schema';
import { ActionSection } from './ActionSection';
import { callServer } from './devApi';

async function settleRequestedPayout(outcome: string) {
  const payout = (await callServer<PayoutPage>('/payouts')).items.find(
    item => item.status === 'requested',
  );
  if (!payout) {
    throw new Error('This account has no payout that waits for approval.');
  }
  await callServer(`/dev/payouts/${payout.id}/settle`, { outcome });
}

export function ClockAndPayoutSection() {
  return (
    <ActionSection
      title="Clock and payouts"
      actions={{
        '+1 day': () => callServer('/dev/clock/advance', { hours: 24 }),
        '+7 days': () => callServer('/dev/clock/advance', { hours: 7 * 24 }),
        'Pay payout': () => settleRequestedPayout('paid'),
        'Fail payout': () => settleRequestedPayout('failed'),
        'Time payout out': () => settleRequestedPayout('timeout'),
      }}
    />
  );
}

async function emitNotification(type: string) {
  const user = await callServer<User>('/account');
  await callServer('/dev/notifications', { user_id: user.id, type });
}

export function NotificationSection() {
  const actions = limits.NotificationType.enum.map(type => [
    type.replaceAll('_', ' '),
    () => emitNotification(type),
  ]);
  return (
    <ActionSection
      title="Send a notification"
      actions={Object.fromEntries(actions)}
    />
  );
}
