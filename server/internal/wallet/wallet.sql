-- name: GetWalletTotals :one
SELECT p.referral_code,
    (SELECT coalesce(sum(e.amount_inr), 0) FROM wallet_entries e WHERE e.user_id = p.user_id)::integer AS withdrawable_inr,
    (SELECT coalesce(sum(r.reward_inr), 0) FROM referrals r
        WHERE r.referrer_id = p.user_id AND r.status = 'qualified')::integer AS pending_inr,
    (SELECT coalesce(sum(o.amount_inr), 0) FROM payouts o
        WHERE o.user_id = p.user_id AND o.status <> 'failed' AND o.created_at >= @day_start)::integer AS requested_today_inr
FROM seeker_profiles p WHERE p.user_id = @user_id;

-- name: InsertWalletEntry :exec
INSERT INTO wallet_entries (user_id, amount_inr, kind, ref_id, created_at) VALUES (@user_id, @amount_inr, @kind, @ref_id, @now);

-- name: ListWalletEntries :many
SELECT * FROM wallet_entries
WHERE user_id = @user_id AND (created_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY created_at DESC, id DESC LIMIT @row_limit::integer;

-- name: InsertPayout :one
INSERT INTO payouts (
    user_id, idempotency_key, amount_inr, method, destination_masked, destination_ciphertext, destination_hash, created_at
) VALUES (@user_id, @idempotency_key, @amount_inr, @method, @destination_masked, @destination_ciphertext, @destination_hash, @now)
RETURNING *;

-- name: GetPayoutByKey :one
SELECT * FROM payouts WHERE user_id = @user_id AND idempotency_key = @idempotency_key;

-- name: GetPayoutOfUser :one
SELECT * FROM payouts WHERE user_id = @user_id AND id = @id;

-- name: ListPayoutsOfUser :many
SELECT * FROM payouts
WHERE user_id = @user_id AND (created_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY created_at DESC, id DESC LIMIT @row_limit::integer;

-- name: ApprovePayout :execrows
UPDATE payouts SET status = 'processing', approved_at = @now::timestamptz WHERE id = @id AND status = 'requested';

-- name: GetProcessingPayout :one
SELECT * FROM payouts WHERE id = @id AND status = 'processing';

-- name: ListProcessingPayoutIDs :many
SELECT id FROM payouts WHERE status = 'processing' ORDER BY created_at;

-- name: SettlePayout :one
UPDATE payouts SET status = @new_status, provider_ref = @provider_ref, failure_reason = @failure_reason,
    settled_at = @now::timestamptz
WHERE id = @id AND status = @old_status
RETURNING *;

-- name: HasPendingPayout :one
SELECT EXISTS (SELECT 1 FROM payouts WHERE user_id = @user_id AND status IN ('requested', 'processing'));

-- name: ErasePayoutDestinations :exec
UPDATE payouts SET destination_masked = '', destination_ciphertext = NULL, destination_hash = NULL, failure_reason = NULL
WHERE user_id = @user_id;
