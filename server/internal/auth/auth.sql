-- name: LockPhone :exec
SELECT pg_advisory_xact_lock(hashtextextended(@phone::text, 0));

-- name: ListOtpTimes :many
SELECT created_at FROM otp_codes WHERE phone = @phone AND created_at > @since ORDER BY id DESC;

-- name: InsertOtp :one
INSERT INTO otp_codes (phone, code_hash, created_at) VALUES (@phone, @code_hash, @now) RETURNING id;

-- name: DeleteOtp :exec
DELETE FROM otp_codes WHERE id = @id;

-- name: CountOtpAttempt :one
UPDATE otp_codes SET attempt_count = attempt_count + 1
WHERE id = (SELECT max(id) FROM otp_codes newest WHERE newest.phone = @phone)
RETURNING *;

-- name: MarkOtpUsed :execrows
UPDATE otp_codes SET used_at = @now::timestamptz WHERE id = @id AND used_at IS NULL;

-- name: DeleteOtpsBefore :exec
DELETE FROM otp_codes WHERE created_at < @cutoff;

-- name: UpsertUser :one
INSERT INTO users (phone, language, consent_version, created_at)
VALUES (@phone::text, @language, @consent_version, @now)
ON CONFLICT (phone) DO UPDATE SET language = excluded.language, consent_version = excluded.consent_version
RETURNING id;

-- name: GetAccount :one
SELECT id, phone::text AS phone, email, email_confirmed_at, role, created_at,
    (EXISTS (SELECT 1 FROM seeker_profiles p WHERE p.user_id = users.id)
        OR EXISTS (SELECT 1 FROM recruiters r WHERE r.user_id = users.id))::boolean AS is_onboarded
FROM users WHERE id = @id AND deleted_at IS NULL;

-- name: SetUserRole :execrows
UPDATE users SET role = @role::user_role WHERE id = @id AND (role IS NULL OR role = @role::user_role);

-- name: InsertSession :one
INSERT INTO sessions (user_id, expires_at) VALUES (@user_id, @expires_at) RETURNING id;

-- name: GetSessionRole :one
SELECT u.role FROM sessions s JOIN users u ON u.id = s.user_id WHERE s.id = @id AND s.user_id = @user_id AND u.deleted_at IS NULL;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = @id;

-- name: DeleteSessionsBefore :exec
DELETE FROM sessions WHERE expires_at < @cutoff;

-- name: LockActiveUser :one
SELECT id FROM users WHERE id = @id AND deleted_at IS NULL FOR NO KEY UPDATE;
