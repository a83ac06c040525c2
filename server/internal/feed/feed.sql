-- name: ListPublishedJobs :many
SELECT j.id, j.company_id, j.status, j.title, j.job_type, j.salary_min, j.salary_max, j.lat, j.lng, j.location_label, j.perks,
    j.skills, j.min_experience, j.openings, j.published_at::timestamptz AS published_at,
    (CASE WHEN @includes_description::boolean THEN j.description ELSE '' END)::text AS description,
    (s.job_id IS NOT NULL)::boolean AS is_saved,
    a.id AS application_id
FROM jobs j
LEFT JOIN saved_jobs s ON s.job_id = j.id AND s.seeker_id = @seeker_id
LEFT JOIN applications a ON a.job_id = j.id AND a.seeker_id = @seeker_id
WHERE j.id = ANY(@ids::uuid[]) AND j.status <> 'draft';

-- name: ListInvitedJobIDs :many
SELECT job_id FROM invites WHERE seeker_id = @seeker_id AND job_id = ANY(@job_ids::uuid[]);

-- name: InsertSavedJob :exec
INSERT INTO saved_jobs (seeker_id, job_id, created_at) VALUES (@seeker_id, @job_id, @now) ON CONFLICT DO NOTHING;

-- name: DeleteSavedJob :exec
DELETE FROM saved_jobs WHERE seeker_id = @seeker_id AND job_id = @job_id;

-- name: ListSavedJobs :many
SELECT job_id, created_at FROM saved_jobs
WHERE seeker_id = @seeker_id AND (created_at, job_id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY created_at DESC, job_id DESC LIMIT @row_limit::integer;

-- name: CountSavedJobs :one
SELECT count(*)::integer FROM saved_jobs WHERE seeker_id = @seeker_id;
