-- Each queue is two queries: one reads a page of ids from an index, and one joins the details of those ids.
-- A queue is oldest first while it waits for staff, and newest first otherwise.

-- Each count stops at 100, which the pages show as "99+".
-- name: CountWaitingWork :one
SELECT
    (SELECT count(*) FROM (
        SELECT 1 FROM companies c
        WHERE c.status = 'pending' AND c.return_reason IS NULL AND EXISTS (SELECT 1 FROM recruiters r WHERE r.company_id = c.id)
        ORDER BY c.created_at LIMIT 100
    ) counted)::integer AS company_count,
    (SELECT count(*) FROM (SELECT 1 FROM payouts p WHERE p.status = 'requested' ORDER BY p.created_at LIMIT 100) counted)::integer AS payout_count,
    (SELECT count(*) FROM (SELECT 1 FROM disputes d WHERE d.outcome IS NULL ORDER BY d.created_at LIMIT 100) counted)::integer AS dispute_count;

-- A company whose recruiter has deleted the account no longer waits.
-- name: ListWaitingCompanyIDs :many
SELECT c.id FROM companies c
WHERE c.status = 'pending' AND c.return_reason IS NULL AND EXISTS (SELECT 1 FROM recruiters r WHERE r.company_id = c.id)
ORDER BY c.created_at, c.id
LIMIT @row_limit::integer OFFSET @row_offset::integer;

-- name: ListCompanyIDs :many
SELECT id FROM companies
WHERE sqlc.narg(status)::company_status IS NULL
    OR (status = sqlc.narg(status) AND (status <> 'pending' OR return_reason IS NOT NULL))
ORDER BY created_at DESC, id DESC
LIMIT @row_limit::integer OFFSET @row_offset::integer;

-- name: SearchCompanyIDs :many
SELECT id FROM companies
WHERE companies.name ILIKE @name_pattern::text OR gstin = @gstin::text
    OR companies.id = (SELECT r.company_id FROM recruiters r JOIN users u ON u.id = r.user_id WHERE u.phone = @phone::text)
ORDER BY companies.created_at DESC, companies.id DESC
LIMIT @row_limit::integer OFFSET @row_offset::integer;

-- name: ListCompanyRows :many
SELECT c.id, c.name, c.gstin, c.office_label, c.status, c.return_reason, c.created_at, r.name AS recruiter_name, u.phone,
    (SELECT count(*) FROM jobs j WHERE j.company_id = c.id AND j.status = 'open')::integer AS open_job_count
FROM unnest(@ids::uuid[]) WITH ORDINALITY AS requested (id, ordinal)
JOIN companies c ON c.id = requested.id
LEFT JOIN recruiters r ON r.company_id = c.id
LEFT JOIN users u ON u.id = r.user_id
ORDER BY requested.ordinal;

-- name: GetCompanyForReview :one
SELECT sqlc.embed(c), r.name AS recruiter_name, u.phone,
    (SELECT count(*) FROM companies other WHERE other.gstin = c.gstin AND other.id <> c.id)::integer AS same_gstin_count
FROM companies c
LEFT JOIN recruiters r ON r.company_id = c.id
LEFT JOIN users u ON u.id = r.user_id
WHERE c.id = @id;

-- name: ListCompanyFeedback :many
SELECT f.id, f.company_id, f.attended, f.rating, f.note, f.created_at, f.voided_at, j.title AS job_title, p.name AS applicant_name
FROM interview_feedback f
JOIN applications a ON a.id = f.application_id
JOIN jobs j ON j.id = a.job_id
LEFT JOIN seeker_profiles p ON p.user_id = a.seeker_id
WHERE f.company_id = @company_id
ORDER BY f.created_at DESC, f.id
LIMIT @row_limit::integer OFFSET @row_offset::integer;

-- name: ListRequestedPayoutIDs :many
SELECT id FROM payouts WHERE status = 'requested' ORDER BY created_at, id
LIMIT @row_limit::integer OFFSET @row_offset::integer;

-- name: ListPayoutIDsByStatus :many
SELECT id FROM payouts WHERE status = @status ORDER BY created_at DESC, id DESC
LIMIT @row_limit::integer OFFSET @row_offset::integer;

-- name: ListPayoutRows :many
SELECT p.id, p.amount_inr, p.method, p.destination_masked, p.status, p.provider_ref, p.failure_reason, p.created_at,
    s.name AS seeker_name, s.referral_code, u.phone,
    (SELECT count(DISTINCT other.user_id) FROM payouts other WHERE other.destination_hash = p.destination_hash)::integer
        AS destination_account_count
FROM unnest(@ids::uuid[]) WITH ORDINALITY AS requested (id, ordinal)
JOIN payouts p ON p.id = requested.id
JOIN users u ON u.id = p.user_id
LEFT JOIN seeker_profiles s ON s.user_id = p.user_id
ORDER BY requested.ordinal;

-- name: ListReferralIDs :many
SELECT id FROM referrals WHERE sqlc.narg(status)::referral_status IS NULL OR status = sqlc.narg(status)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit::integer OFFSET @row_offset::integer;

-- name: SearchReferralIDs :many
SELECT id FROM referrals
WHERE referrer_id = coalesce(
    (SELECT p.user_id FROM seeker_profiles p WHERE p.referral_code = @code),
    (SELECT u.id FROM users u WHERE u.phone = @phone::text)
)
ORDER BY referrals.created_at DESC, referrals.id DESC
LIMIT @row_limit::integer OFFSET @row_offset::integer;

-- name: ListReferralRows :many
SELECT r.id, r.status, r.reward_inr, r.reward_at, r.created_at,
    referrer.name AS referrer_name, referrer.referral_code, referrer_user.phone AS referrer_phone,
    referee.name AS referee_name, referee_user.phone AS referee_phone
FROM unnest(@ids::uuid[]) WITH ORDINALITY AS requested (id, ordinal)
JOIN referrals r ON r.id = requested.id
JOIN users referrer_user ON referrer_user.id = r.referrer_id
JOIN users referee_user ON referee_user.id = r.referee_id
LEFT JOIN seeker_profiles referrer ON referrer.user_id = r.referrer_id
LEFT JOIN seeker_profiles referee ON referee.user_id = r.referee_id
ORDER BY requested.ordinal;

-- name: ListOpenDisputeIDs :many
SELECT id FROM disputes WHERE outcome IS NULL ORDER BY created_at, id
LIMIT @row_limit::integer OFFSET @row_offset::integer;

-- name: ListResolvedDisputeIDs :many
SELECT id FROM disputes WHERE outcome IS NOT NULL ORDER BY resolved_at DESC, id DESC
LIMIT @row_limit::integer OFFSET @row_offset::integer;

-- name: ListDisputeRows :many
SELECT * FROM dispute_details WHERE id = ANY(@ids::uuid[]) ORDER BY array_position(@ids::uuid[], id);

-- name: CountOpenDisputesOfSubject :one
SELECT count(*)::integer FROM disputes WHERE subject_id = @subject_id AND outcome IS NULL;

-- name: ListAuditEntries :many
SELECT e.action, e.subject_id, e.company_id, e.note, e.created_at, s.email AS staff_email, c.name AS company_name,
    d.outcome, p.amount_inr, seeker.name AS seeker_name
FROM (
    SELECT * FROM audit_entries WHERE sqlc.narg(company_id)::uuid IS NULL OR audit_entries.company_id = sqlc.narg(company_id)
    ORDER BY audit_entries.id DESC
    LIMIT @row_limit::integer OFFSET @row_offset::integer
) e
JOIN staff_accounts s ON s.id = e.staff_id
LEFT JOIN companies c ON c.id = e.company_id
LEFT JOIN disputes d ON d.id = e.subject_id
LEFT JOIN payouts p ON p.id = e.subject_id
LEFT JOIN referrals r ON r.id = e.subject_id
LEFT JOIN seeker_profiles seeker ON seeker.user_id = coalesce(p.user_id, r.referrer_id, d.reporter_id)
ORDER BY e.id DESC;
