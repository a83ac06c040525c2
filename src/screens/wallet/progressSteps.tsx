import type { TFunction } from 'i18next';

import type { Payout, Referral } from '../../api/schema';
import { Text } from '../../components/Text';
import type { TimelineStep } from '../../components/Timeline';
import { formatDay } from '../../utils/dates';
import { formatRupees } from '../../utils/format';

const stepMarks = {
  done: { icon: 'check-circle', tone: 'success' },
  current: { icon: 'radiobox-marked', tone: 'violet' },
  upcoming: { icon: 'radiobox-blank', tone: 'neutral' },
  failed: { icon: 'close-circle', tone: 'error' },
} as const;

type StepState = keyof typeof stepMarks;

function createStep(
  t: TFunction,
  state: StepState,
  title: string,
  { time, note }: { time?: string; note?: string } = {},
): TimelineStep {
  return {
    ...stepMarks[state],
    title,
    dateText: time && formatDay(t, time),
    detail: note ? (
      <Text variant="meta" color="textSecondary">
        {note}
      </Text>
    ) : undefined,
  };
}

export function listPayoutSteps(t: TFunction, payout: Payout): TimelineStep[] {
  const requested = createStep(t, 'done', t('wallet:payout.step.requested'), {
    time: payout.created_at,
  });
  const approved = createStep(t, 'done', t('wallet:payout.step.approved'), {
    time: payout.approved_at,
  });
  const paidTitle = t('wallet:payout.step.paid');
  const time = payout.settled_at;
  switch (payout.status) {
    case 'requested':
      return [
        requested,
        createStep(t, 'current', t('wallet:payout.step.checking')),
        createStep(t, 'upcoming', paidTitle),
      ];
    case 'processing':
      return [
        requested,
        approved,
        createStep(t, 'current', t('wallet:payout.step.sending')),
      ];
    case 'paid':
      return [requested, approved, createStep(t, 'done', paidTitle, { time })];
    case 'failed':
      return [
        requested,
        ...(payout.approved_at ? [approved] : []),
        createStep(t, 'failed', t('wallet:payout.step.failed'), {
          time,
          note: payout.failure_reason,
        }),
      ];
  }
}

export function listReferralSteps(
  t: TFunction,
  referral: Referral,
): TimelineStep[] {
  const joined = createStep(t, 'done', t('wallet:referral.step.joined'), {
    time: referral.created_at,
  });
  if (referral.status === 'void') {
    return [joined, createStep(t, 'failed', t('wallet:referral.summary.void'))];
  }
  const states: Record<typeof referral.status, [StepState, StepState]> = {
    joined: ['current', 'upcoming'],
    qualified: ['done', 'current'],
    rewarded: ['done', 'done'],
  };
  const [applicationState, rewardState] = states[referral.status];
  const amount = formatRupees(referral.reward_inr);
  return [
    joined,
    createStep(t, applicationState, t('wallet:referral.step.applied')),
    createStep(t, rewardState, t('wallet:referral.step.rewarded', { amount }), {
      time: referral.reward_at,
    }),
  ];
}
