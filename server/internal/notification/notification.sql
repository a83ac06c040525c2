-- name: InsertNotifications :many
INSERT INTO notifications (user_id, type, job_id, application_id, data, is_muted, created_at)
SELECT u.id, @type::notification_type, sqlc.narg(job_id)::uuid, sqlc.narg(application_id)::uuid, @data::jsonb,
    is_notification_muted(u, @type::notification_type), @now::timestamptz
FROM users u WHERE u.id = ANY(@user_ids::uuid[]) AND u.deleted_at IS NULL
RETURNING id;

-- name: InsertApplicantNotifications :exec
INSERT INTO notifications (user_id, type, job_id, application_id, data, is_muted, created_at)
SELECT u.id, 'status_change', a.job_id, a.id, @data::jsonb, is_notification_muted(u, 'status_change'), @now::timestamptz
FROM applications a JOIN users u ON u.id = a.seeker_id
WHERE a.id = ANY(@application_ids::uuid[]) AND u.deleted_at IS NULL;

-- name: ListNotifiedRecruiterIDs :many
SELECT user_id FROM recruiters WHERE company_id = @company_id;

-- name: GetNotification :one
SELECT sqlc.embed(n), u.language, u.email, u.email_confirmed_at
FROM notification_details n JOIN users u ON u.id = n.user_id WHERE n.id = @id;

-- name: ListNotifications :many
SELECT * FROM notification_details
WHERE user_id = @user_id AND NOT is_muted AND (created_at, id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY created_at DESC, id DESC LIMIT @row_limit::integer;

-- name: CountUnreadNotifications :one
SELECT count(*)::integer FROM notifications WHERE user_id = @user_id AND NOT is_read AND NOT is_muted;

-- name: MarkNotificationRead :execrows
UPDATE notifications SET is_read = true WHERE id = @id AND user_id = @user_id;

-- name: MarkAllNotificationsRead :exec
UPDATE notifications SET is_read = true WHERE user_id = @user_id AND NOT is_read AND NOT is_muted;

-- name: DeleteNotificationsBefore :exec
DELETE FROM notifications WHERE created_at < @cutoff;

-- name: ClaimInterviewReminders :many
WITH claimed AS (
    INSERT INTO interview_reminders (interview_at, application_id)
    SELECT due.interview_at, due.id FROM applications due
    JOIN jobs j ON j.id = due.job_id JOIN companies c ON c.id = j.company_id
    WHERE due.stage = 'interview_scheduled' AND due.seeker_id IS NOT NULL AND c.status <> 'suspended'
        AND due.interview_at > @now::timestamptz AND due.interview_at < @horizon::timestamptz
    ORDER BY due.id
    ON CONFLICT DO NOTHING RETURNING interview_at, application_id
)
SELECT a.id, a.job_id, a.seeker_id::uuid AS seeker_id, claimed.interview_at
FROM claimed JOIN applications a ON a.id = claimed.application_id;

-- name: DeleteInterviewRemindersBefore :exec
DELETE FROM interview_reminders WHERE interview_at < @cutoff;
