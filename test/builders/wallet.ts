import type { Payout, Referral, Wallet } from '../../src/api/schema';

export function buildWallet(overrides: Partial<Wallet> = {}): Wallet {
  return {
    balance_inr: 400,
    pending_inr: 100,
    withdrawable_inr: 300,
    min_payout_inr: 200,
    daily_remaining_inr: 10000,
    reward_inr: 100,
    reward_delay_days: 7,
    referrals_until_payout: 0,
    referral_code: 'K7M4QX2P',
    share_url: 'https://api.test/r/K7M4QX2P',
    ...overrides,
  };
}

export function buildReferral(overrides: Partial<Referral> = {}): Referral {
  return {
    id: 'referral-1',
    referee_name: 'Sneha',
    status: 'joined',
    reward_inr: 100,
    created_at: '2027-01-02T06:00:00Z',
    ...overrides,
  };
}

export function buildPayout(overrides: Partial<Payout> = {}): Payout {
  return {
    id: 'payout-1',
    amount_inr: 300,
    method: 'upi',
    destination_masked: 'pr•••@okaxis',
    status: 'requested',
    created_at: '2027-01-05T06:00:00Z',
    ...overrides,
  };
}
