-- name: ReserveReferralCode :execrows
INSERT INTO issued_referral_codes (code) VALUES (@code) ON CONFLICT DO NOTHING;

-- The lock keeps the referrer from being deleted before the referral is stored.
-- name: GetReferrerByCode :one
SELECT u.id FROM seeker_profiles p JOIN users u ON u.id = p.user_id
WHERE p.referral_code = @code AND u.deleted_at IS NULL FOR KEY SHARE OF u;

-- name: HasBeenReferee :one
SELECT EXISTS (SELECT 1 FROM referrals WHERE referee_phone_hash = @phone_hash);

-- name: InsertReferral :exec
INSERT INTO referrals (referrer_id, referee_id, referee_phone_hash, reward_inr, created_at)
VALUES (@referrer_id, @referee_id, @phone_hash, @reward_inr, @now);

-- name: QualifyReferral :exec
UPDATE referrals SET status = 'qualified', reward_at = @reward_at::timestamptz
WHERE referee_id = @referee_id AND status = 'joined';

-- name: ListDueReferralIDs :many
SELECT id FROM referrals WHERE status = 'qualified' AND reward_at <= @now::timestamptz ORDER BY reward_at LIMIT 1000;

-- name: LockReferrerAgainstDeletion :exec
SELECT 1 FROM referrals r JOIN users u ON u.id = r.referrer_id WHERE r.id = @referral_id FOR KEY SHARE OF u;

-- name: MarkReferralRewarded :one
UPDATE referrals SET status = 'rewarded' WHERE id = @id AND status = 'qualified' AND reward_at <= @now::timestamptz
RETURNING *;

-- name: VoidReferral :execrows
UPDATE referrals SET status = 'void', reward_at = NULL WHERE id = @id AND status IN ('joined', 'qualified');

-- name: VoidReferralsOfUser :exec
UPDATE referrals SET status = 'void', reward_at = NULL
WHERE (referrer_id = @user_id OR referee_id = @user_id) AND status IN ('joined', 'qualified');

-- name: ListReferrals :many
SELECT r.id, r.status, r.reward_inr, r.reward_at, r.created_at,
    coalesce(split_part(p.name, ' ', 1), '')::text AS referee_name
FROM referrals r LEFT JOIN seeker_profiles p ON p.user_id = r.referee_id
WHERE r.referrer_id = @referrer_id AND (r.created_at, r.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY r.created_at DESC, r.id DESC LIMIT @row_limit::integer;
