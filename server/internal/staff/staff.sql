-- name: UpsertStaffAccount :one
INSERT INTO staff_accounts (email, password_hash) VALUES (@email, @password_hash)
ON CONFLICT (email) DO UPDATE SET password_hash = excluded.password_hash
RETURNING id;

-- name: DisableStaffAccount :one
UPDATE staff_accounts SET password_hash = NULL WHERE email = @email RETURNING id;

-- name: GetEnabledStaffAccount :one
SELECT * FROM staff_accounts WHERE email = @email AND password_hash IS NOT NULL;

-- name: CountSignInAttempt :one
INSERT INTO staff_sign_in_attempts AS attempts (email_hash, attempt_count, expires_at) VALUES (@email_hash, 1, @expires_at)
ON CONFLICT (email_hash) DO UPDATE
SET attempt_count = CASE WHEN attempts.expires_at > @now THEN attempts.attempt_count + 1 ELSE 1 END,
    expires_at = CASE WHEN attempts.expires_at > @now THEN attempts.expires_at ELSE excluded.expires_at END
RETURNING attempt_count, expires_at;

-- name: DeleteSignInAttempts :exec
DELETE FROM staff_sign_in_attempts WHERE email_hash = @email_hash;

-- The lock and the comparison keep a sign-in from outliving a parallel password change.
-- name: InsertStaffSession :exec
INSERT INTO staff_sessions (token_hash, staff_id, expires_at)
SELECT @token_hash, id, @expires_at FROM staff_accounts WHERE id = @staff_id AND password_hash = @password_hash FOR SHARE;

-- name: GetStaffSessionMember :one
SELECT a.id, a.email FROM staff_sessions s JOIN staff_accounts a ON a.id = s.staff_id
WHERE s.token_hash = @token_hash AND s.expires_at > @now;

-- name: DeleteStaffSession :exec
DELETE FROM staff_sessions WHERE token_hash = @token_hash;

-- name: DeleteStaffSessionsOf :exec
DELETE FROM staff_sessions WHERE staff_id = @staff_id;

-- name: DeleteExpiredStaffSessions :exec
DELETE FROM staff_sessions WHERE expires_at <= @now;

-- name: DeleteExpiredSignInAttempts :exec
DELETE FROM staff_sign_in_attempts WHERE expires_at <= @now;

-- name: InsertAuditEntry :exec
INSERT INTO audit_entries (staff_id, action, subject_id, company_id, note, created_at)
VALUES (@staff_id, @action, @subject_id, @company_id, @note, @now);

-- name: ClearAuditNotesAbout :exec
UPDATE audit_entries SET note = NULL
WHERE subject_id IN (
    SELECT p.id FROM payouts p WHERE p.user_id = @user_id
    UNION ALL SELECT r.id FROM referrals r WHERE r.referrer_id = @user_id OR r.referee_id = @user_id
    UNION ALL SELECT d.id FROM disputes d WHERE d.reporter_id = @user_id
    UNION ALL SELECT f.id FROM applications a JOIN interview_feedback f ON f.application_id = a.id WHERE a.seeker_id = @user_id
    UNION ALL SELECT c.company_id FROM recruiters c WHERE c.user_id = @user_id
);
