-- name: ListPublishedJobs :many
SELECT j.id, j.company_id, j.status, j.title, j.job_type, j.salary_min, j.salary_max, j.lat, j.lng, j.location_label, j.perks,
    j.skills, j.min_experience, j.openings, j.published_at::timestamptz AS published_at,
    (CASE WHEN @includes_description::boolean THEN j.description ELSE '' END)::text AS description,
    EXISTS (SELECT 1 FROM invites i WHERE i.job_id = j.id AND i.seeker_id = @seeker_id) AS is_invited
FROM jobs j
WHERE j.id = ANY(@ids::uuid[]) AND j.status <> 'draft'
ORDER BY array_position(@ids::uuid[], j.id);

-- GetSeekerActivity returns applied_job_ids and application_ids as parallel arrays.
-- name: GetSeekerActivity :one
SELECT ARRAY(SELECT s.job_id FROM saved_jobs s WHERE s.seeker_id = @seeker_id)::uuid[] AS saved_job_ids,
    array_agg(a.job_id)::uuid[] AS applied_job_ids, array_agg(a.id)::uuid[] AS application_ids
FROM applications a WHERE a.seeker_id = @seeker_id;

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
