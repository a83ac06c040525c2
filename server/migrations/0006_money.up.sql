CREATE TYPE referral_status AS ENUM ('joined', 'qualified', 'rewarded', 'void');
CREATE TYPE wallet_entry_kind AS ENUM ('referral', 'payout', 'reversal');
CREATE TYPE payout_method AS ENUM ('upi', 'bank');
CREATE TYPE payout_status AS ENUM ('requested', 'processing', 'paid', 'failed');

-- Every code ever issued, so that the code of a deleted account is never issued again.
CREATE TABLE issued_referral_codes (
    code text PRIMARY KEY
);

CREATE TABLE referrals (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    referrer_id uuid NOT NULL REFERENCES users,
    referee_id uuid NOT NULL UNIQUE REFERENCES users,
    referee_phone_hash bytea NOT NULL UNIQUE, -- Keyed. Outlives the account: a number is a referee once, ever.
    status referral_status NOT NULL DEFAULT 'joined',
    reward_inr integer NOT NULL,
    reward_at timestamptz,
    created_at timestamptz NOT NULL,
    CHECK (referrer_id <> referee_id)
);
CREATE INDEX referrals_referrer ON referrals (referrer_id, created_at DESC, id DESC);
CREATE INDEX referrals_due ON referrals (reward_at) WHERE status = 'qualified';

CREATE TABLE wallet_entries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    amount_inr integer NOT NULL,
    kind wallet_entry_kind NOT NULL,
    ref_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (kind, ref_id), -- One reward per referral; one debit and at most one reversal per payout.
    CHECK (amount_inr <> 0 AND (amount_inr < 0) = (kind = 'payout'))
);
CREATE INDEX wallet_entries_user ON wallet_entries (user_id, created_at DESC, id DESC) INCLUDE (amount_inr);

CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'wallet_entries is append-only';
END $$;
CREATE TRIGGER wallet_entries_append_only BEFORE UPDATE OR DELETE ON wallet_entries
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_change();

-- The destination columns are emptied when the user deletes the account.
CREATE TABLE payouts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    idempotency_key text NOT NULL,
    amount_inr integer NOT NULL CHECK (amount_inr > 0),
    method payout_method NOT NULL,
    destination_masked text NOT NULL,
    destination_ciphertext bytea,
    destination_hash bytea, -- Keyed. Finds one destination on several accounts.
    status payout_status NOT NULL DEFAULT 'requested',
    provider_ref text,
    failure_reason text,
    created_at timestamptz NOT NULL,
    approved_at timestamptz,
    settled_at timestamptz,
    UNIQUE (user_id, idempotency_key)
);
CREATE INDEX payouts_user ON payouts (user_id, created_at DESC, id DESC);
CREATE INDEX payouts_status ON payouts (status, created_at, id);
CREATE INDEX payouts_destination ON payouts (destination_hash);
