-- ListReadableJobs omits drafts, and hidden jobs that the seeker has not saved, applied to or been invited to.
-- name: ListReadableJobs :many
SELECT j.id, j.title, j.job_type, j.salary_min, j.salary_max, j.lat, j.lng, j.location_label, j.perks,
    j.skills, j.min_experience, j.openings, j.published_at::timestamptz AS published_at,
    (CASE WHEN @includes_description::boolean THEN j.description ELSE '' END)::text AS description,
    j.company_id, c.name AS company_name, c.logo_id AS company_logo_id,
    (c.status = 'verified')::boolean AS is_company_verified,
    (j.status = 'open' AND c.status = 'verified')::boolean AS is_open,
    (s.job_id IS NOT NULL)::boolean AS is_saved,
    a.id AS application_id
FROM jobs j
JOIN companies c ON c.id = j.company_id
LEFT JOIN saved_jobs s ON s.job_id = j.id AND s.seeker_id = @seeker_id
LEFT JOIN applications a ON a.job_id = j.id AND a.seeker_id = @seeker_id
WHERE j.id = ANY(@ids::uuid[]) AND j.status <> 'draft' AND (
    (j.status = 'open' AND c.status = 'verified') OR s.job_id IS NOT NULL OR a.id IS NOT NULL
    OR EXISTS (SELECT 1 FROM invites i WHERE i.job_id = j.id AND i.seeker_id = @seeker_id)
)
ORDER BY array_position(@ids::uuid[], j.id);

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
