DROP TABLE payouts, wallet_entries, referrals, issued_referral_codes;
DROP FUNCTION refuse_ledger_change;
DROP TYPE payout_status, payout_method, wallet_entry_kind, referral_status;
