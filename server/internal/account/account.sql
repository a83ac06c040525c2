-- name: GetUserSettings :one
SELECT language, notify_new_jobs, notify_applications, notify_invites, notify_money FROM users WHERE id = @id;

-- name: UpdateUserSettings :one
UPDATE users SET
    language = coalesce(sqlc.narg(language), language),
    notify_new_jobs = coalesce(sqlc.narg(notify_new_jobs), notify_new_jobs),
    notify_applications = coalesce(sqlc.narg(notify_applications), notify_applications),
    notify_invites = coalesce(sqlc.narg(notify_invites), notify_invites),
    notify_money = coalesce(sqlc.narg(notify_money), notify_money)
WHERE id = @user_id
RETURNING language, notify_new_jobs, notify_applications, notify_invites, notify_money;

-- name: GetDeletionCounts :one
SELECT
    (SELECT count(*) FROM applications a
        WHERE a.seeker_id = @user_id::uuid AND a.stage NOT IN ('hired', 'rejected', 'withdrawn'))::integer AS active_application_count,
    (SELECT count(*) FROM recruiters r JOIN jobs j ON j.company_id = r.company_id
        WHERE r.user_id = @user_id::uuid AND j.status = 'open')::integer AS open_job_count;

-- name: GetUserIDByPhone :one
SELECT id FROM users WHERE phone = @phone::text;

-- name: LockUserForDeletion :one
SELECT phone::text FROM users WHERE id = @id AND deleted_at IS NULL FOR UPDATE;

-- name: DeleteRecruiter :one
DELETE FROM recruiters WHERE user_id = @user_id RETURNING company_id;

-- name: DeleteSeekerProfile :exec
DELETE FROM seeker_profiles WHERE user_id = @user_id;

-- name: EraseUser :exec
WITH saved AS (DELETE FROM saved_jobs WHERE seeker_id = @user_id),
    images AS (DELETE FROM uploads WHERE owner_id = @user_id),
    notices AS (DELETE FROM notifications n WHERE n.user_id = @user_id),
    tokens AS (DELETE FROM sessions s WHERE s.user_id = @user_id),
    codes AS (DELETE FROM otp_codes o WHERE o.phone = @phone::text)
UPDATE users SET phone = NULL, email = NULL, email_confirmed_at = NULL, deleted_at = @now::timestamptz
WHERE users.id = @user_id;
