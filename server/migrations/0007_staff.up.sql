CREATE TYPE dispute_subject AS ENUM ('job', 'referral', 'payout');
CREATE TYPE dispute_reason AS ENUM (
    'asks_for_money', 'fake', 'filled', 'abusive', 'interview_did_not_happen', 'reward_missing', 'payout_missing', 'other'
);
CREATE TYPE dispute_outcome AS ENUM ('dismiss', 'close_job', 'suspend_company', 'void_feedback', 'void_referral');
CREATE TYPE staff_action AS ENUM (
    'verify_company', 'return_company', 'suspend_company', 'reinstate_company', 'void_feedback',
    'approve_payout', 'refuse_payout', 'void_referral', 'resolve_dispute'
);

-- A disabled account keeps its row, without a password, so that the audit log stays whole.
CREATE TABLE staff_accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    password_hash bytea
);

CREATE TABLE staff_sessions (
    token_hash bytea PRIMARY KEY,
    staff_id uuid NOT NULL REFERENCES staff_accounts,
    expires_at timestamptz NOT NULL
);

-- Counts sign-in attempts for any typed address, so that the limit does not reveal which accounts exist.
CREATE TABLE staff_sign_in_attempts (
    email_hash bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE audit_entries (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    staff_id uuid NOT NULL REFERENCES staff_accounts,
    action staff_action NOT NULL,
    subject_id uuid NOT NULL,
    company_id uuid, -- The company that the action affects, if any.
    note text,
    created_at timestamptz NOT NULL
);
CREATE INDEX audit_entries_company ON audit_entries (company_id, id);
CREATE INDEX audit_entries_subject ON audit_entries (subject_id);

CREATE TABLE disputes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    reporter_id uuid NOT NULL REFERENCES users,
    subject_type dispute_subject NOT NULL,
    subject_id uuid NOT NULL,
    reason dispute_reason NOT NULL,
    note text,
    outcome dispute_outcome,
    created_at timestamptz NOT NULL,
    resolved_at timestamptz,
    CHECK ((outcome IS NULL) = (resolved_at IS NULL))
);
CREATE UNIQUE INDEX disputes_open_subject ON disputes (subject_id, reporter_id) WHERE outcome IS NULL;
CREATE INDEX disputes_reporter ON disputes (reporter_id, created_at);
CREATE INDEX disputes_open ON disputes (created_at, id) WHERE outcome IS NULL;
CREATE INDEX disputes_resolved ON disputes (resolved_at, id) WHERE outcome IS NOT NULL;
CREATE TRIGGER require_active_user BEFORE INSERT ON disputes FOR EACH ROW EXECUTE FUNCTION require_active_user('reporter_id');

CREATE VIEW dispute_details AS
SELECT d.*, reporter.name AS reporter_name, reporter.referral_code AS reporter_code, u.phone AS reporter_phone,
    j.title AS job_title, j.description AS job_description, j.status AS job_status,
    c.id AS company_id, c.name AS company_name, c.status AS company_status,
    a.stage AS application_stage, f.id AS feedback_id, f.rating AS feedback_rating,
    r.status AS referral_status, r.reward_at,
    p.status AS payout_status, p.amount_inr, p.destination_masked, p.provider_ref
FROM disputes d
JOIN users u ON u.id = d.reporter_id
LEFT JOIN seeker_profiles reporter ON reporter.user_id = d.reporter_id
LEFT JOIN jobs j ON j.id = d.subject_id
LEFT JOIN companies c ON c.id = j.company_id
LEFT JOIN applications a ON a.job_id = j.id AND a.seeker_id = d.reporter_id
LEFT JOIN interview_feedback f ON f.application_id = a.id AND f.voided_at IS NULL
LEFT JOIN referrals r ON r.id = d.subject_id
LEFT JOIN payouts p ON p.id = d.subject_id;

-- The queues of the back office.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX companies_name ON companies USING gin (name gin_trgm_ops);
CREATE INDEX companies_waiting ON companies (created_at, id) WHERE status = 'pending' AND return_reason IS NULL;
CREATE INDEX companies_status ON companies (status, created_at, id);
CREATE INDEX companies_created ON companies (created_at, id);
CREATE INDEX companies_gstin ON companies (gstin) WHERE gstin IS NOT NULL;
CREATE INDEX referrals_status ON referrals (status, created_at, id);
CREATE INDEX referrals_created ON referrals (created_at, id);
