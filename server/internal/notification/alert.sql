-- name: InsertJobAnnouncement :exec
INSERT INTO job_announcements (job_id, created_at) VALUES (@job_id, @now) ON CONFLICT DO NOTHING;

-- name: ListDueJobAnnouncementIDs :many
SELECT a.job_id FROM job_announcements a JOIN jobs j ON j.id = a.job_id JOIN companies c ON c.id = j.company_id
WHERE c.status = 'verified' OR j.status <> 'open' ORDER BY a.created_at LIMIT 1000;

-- name: LockDueJobAnnouncement :one
SELECT a.last_home_lat, a.last_user_id, j.status, j.job_type, j.lat, j.lng, j.skills, j.min_experience, j.salary_max
FROM job_announcements a JOIN jobs j ON j.id = a.job_id JOIN companies c ON c.id = j.company_id
WHERE a.job_id = @job_id AND (c.status = 'verified' OR j.status <> 'open')
FOR UPDATE OF a;

-- name: AdvanceJobAnnouncement :exec
UPDATE job_announcements SET last_home_lat = @last_home_lat, last_user_id = @last_user_id WHERE job_id = @job_id;

-- name: DeleteJobAnnouncement :exec
DELETE FROM job_announcements WHERE job_id = @job_id;

-- name: ListSeekersInBounds :many
SELECT user_id, home_lat::float8 AS home_lat, home_lng::float8 AS home_lng,
    radius_km, skills, job_types, experience_years, expected_salary
FROM seeker_profiles p
WHERE (p.home_lat, p.user_id) > (@after_lat::float8, @after_user_id::uuid) AND p.home_lat <= @north::float8
    AND p.home_lng BETWEEN @west::float8 AND @east::float8
ORDER BY p.home_lat, p.user_id LIMIT @row_limit::integer;

-- CountJobAlerts counts one alert for each user that wants alerts and is below the limit, and returns those users.
-- The order prevents a deadlock between two jobs.
-- name: CountJobAlerts :many
INSERT INTO job_alert_counts AS counts (day_start, user_id)
SELECT @day_start::timestamptz, u.id FROM users u
WHERE u.id = ANY(@user_ids::uuid[]) AND NOT is_notification_muted(u, 'new_job') ORDER BY u.id
ON CONFLICT (day_start, user_id) DO UPDATE SET alert_count = counts.alert_count + 1
WHERE counts.alert_count < @daily_limit::integer
RETURNING user_id;

-- name: DeleteJobAlertCountsBefore :exec
DELETE FROM job_alert_counts WHERE day_start < @cutoff;
