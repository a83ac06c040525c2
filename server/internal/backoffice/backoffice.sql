-- name: CountWaitingWork :one
SELECT (SELECT count(*) FROM companies c WHERE c.status = 'pending' AND c.return_reason IS NULL)::integer AS company_count,
    (SELECT count(*) FROM payouts p WHERE p.status = 'requested')::integer AS payout_count,
    (SELECT count(*) FROM disputes d WHERE d.outcome IS NULL)::integer AS dispute_count;

-- Each queue is oldest first while it waits for staff, and newest first otherwise.
-- The inner query selects the page, so that the joins and counts run for its rows only.

-- name: ListCompanyQueue :many
SELECT c.id, c.name, c.gstin, c.office_label, c.status, c.return_reason, c.created_at, r.name AS recruiter_name, u.phone,
    (SELECT count(*) FROM jobs j WHERE j.company_id = c.id AND j.status = 'open')::integer AS open_job_count
FROM (
    SELECT * FROM companies
    WHERE (sqlc.narg(status)::company_status IS NULL
            OR (companies.status = sqlc.narg(status) AND (return_reason IS NOT NULL) = @is_returned::boolean))
        AND (@search_text::text = '' OR strpos(lower(companies.name), lower(@search_text)) > 0 OR gstin = @search_code::text
            OR companies.id = (
                SELECT company_id FROM recruiters JOIN users ON users.id = recruiters.user_id WHERE users.phone = @search_phone::text
            ))
    ORDER BY CASE WHEN @is_oldest_first::boolean THEN companies.created_at END, companies.created_at DESC, companies.id DESC
    LIMIT @row_limit::integer OFFSET @row_offset::integer
) c
LEFT JOIN recruiters r ON r.company_id = c.id
LEFT JOIN users u ON u.id = r.user_id
ORDER BY CASE WHEN @is_oldest_first::boolean THEN c.created_at END, c.created_at DESC, c.id DESC;

-- name: GetCompanyForReview :one
SELECT sqlc.embed(c), r.name AS recruiter_name, u.phone,
    (SELECT count(*) FROM companies other WHERE other.gstin = c.gstin AND other.id <> c.id)::integer AS same_gstin_count
FROM companies c
LEFT JOIN recruiters r ON r.company_id = c.id
LEFT JOIN users u ON u.id = r.user_id
WHERE c.id = @id;

-- name: ListCompanyFeedback :many
SELECT f.id, f.attended, f.rating, f.note, f.created_at, f.voided_at, j.title AS job_title, p.name AS applicant_name
FROM interview_feedback f
JOIN applications a ON a.id = f.application_id
JOIN jobs j ON j.id = a.job_id
LEFT JOIN seeker_profiles p ON p.user_id = a.seeker_id
WHERE f.company_id = @company_id
ORDER BY f.created_at DESC, f.id
LIMIT @row_limit::integer OFFSET @row_offset::integer;

-- name: ListPayoutQueue :many
SELECT p.id, p.amount_inr, p.method, p.destination_masked, p.status, p.provider_ref, p.failure_reason, p.created_at,
    s.name AS seeker_name, s.referral_code, u.phone,
    (SELECT count(DISTINCT other.user_id) FROM payouts other WHERE other.destination_hash = p.destination_hash)::integer
        AS destination_account_count
FROM (
    SELECT * FROM payouts WHERE payouts.status = @status
    ORDER BY CASE WHEN @is_oldest_first::boolean THEN payouts.created_at END, payouts.created_at DESC, payouts.id DESC
    LIMIT @row_limit::integer OFFSET @row_offset::integer
) p
JOIN users u ON u.id = p.user_id
LEFT JOIN seeker_profiles s ON s.user_id = p.user_id
ORDER BY CASE WHEN @is_oldest_first::boolean THEN p.created_at END, p.created_at DESC, p.id DESC;

-- name: ListReferralQueue :many
SELECT r.id, r.status, r.reward_inr, r.reward_at, r.created_at,
    referrer.name AS referrer_name, referrer.referral_code, referrer_user.phone AS referrer_phone,
    referee.name AS referee_name, referee_user.phone AS referee_phone
FROM (
    SELECT * FROM referrals
    WHERE (sqlc.narg(status)::referral_status IS NULL OR referrals.status = sqlc.narg(status))
        AND (@search_code::text = '' OR referrer_id = coalesce(
            (SELECT user_id FROM seeker_profiles WHERE seeker_profiles.referral_code = @search_code),
            (SELECT users.id FROM users WHERE users.phone = @search_phone::text)
        ))
    ORDER BY referrals.created_at DESC, referrals.id DESC
    LIMIT @row_limit::integer OFFSET @row_offset::integer
) r
JOIN users referrer_user ON referrer_user.id = r.referrer_id
JOIN users referee_user ON referee_user.id = r.referee_id
LEFT JOIN seeker_profiles referrer ON referrer.user_id = r.referrer_id
LEFT JOIN seeker_profiles referee ON referee.user_id = r.referee_id
ORDER BY r.created_at DESC, r.id DESC;

-- name: ListOpenDisputes :many
SELECT * FROM dispute_details WHERE outcome IS NULL ORDER BY created_at, id
LIMIT @row_limit::integer OFFSET @row_offset::integer;

-- name: ListResolvedDisputes :many
SELECT * FROM dispute_details WHERE outcome IS NOT NULL ORDER BY resolved_at DESC, id
LIMIT @row_limit::integer OFFSET @row_offset::integer;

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
