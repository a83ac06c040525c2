-- name: CanReportSubject :one
SELECT (CASE @subject_type::dispute_subject
    WHEN 'job' THEN EXISTS (SELECT 1 FROM jobs j WHERE j.id = @subject_id AND j.status <> 'draft')
    WHEN 'referral' THEN EXISTS (SELECT 1 FROM referrals r WHERE r.id = @subject_id AND r.referrer_id = @reporter_id)
    WHEN 'payout' THEN EXISTS (SELECT 1 FROM payouts p WHERE p.id = @subject_id AND p.user_id = @reporter_id)
END)::boolean;

-- name: CountDisputesSince :one
SELECT count(*)::integer FROM disputes WHERE reporter_id = @reporter_id AND created_at > @since;

-- name: UpsertDispute :one
INSERT INTO disputes (reporter_id, subject_type, subject_id, reason, note, created_at)
VALUES (@reporter_id, @subject_type, @subject_id, @reason, @note, @now)
ON CONFLICT (subject_id, reporter_id) WHERE outcome IS NULL
DO UPDATE SET reason = excluded.reason, note = coalesce(excluded.note, disputes.note)
RETURNING *;

-- name: GetDisputeDetail :one
SELECT * FROM dispute_details WHERE id = @id;

-- name: SetDisputeOutcome :execrows
UPDATE disputes SET outcome = @outcome::dispute_outcome, resolved_at = @now::timestamptz WHERE id = @id AND outcome IS NULL;

-- name: ClearDisputeNotes :exec
UPDATE disputes SET note = NULL WHERE reporter_id = @reporter_id;
