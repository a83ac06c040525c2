-- name: InsertJob :one
INSERT INTO jobs (
    company_id, status, job_type, lat, lng, min_experience, salary_min, salary_max, openings,
    published_at, created_at, updated_at, title, location_label, skills, perks, description, idempotency_key
) VALUES (
    @company_id, @status, @job_type, @lat, @lng, @min_experience, @salary_min, @salary_max, @openings,
    @published_at, @now, @now, @title, @location_label, @skills, @perks, @description, @idempotency_key
)
RETURNING id;

-- name: GetJobIDByIdempotencyKey :one
SELECT id FROM jobs WHERE company_id = @company_id AND idempotency_key = @idempotency_key::text;

-- name: UpdateJob :exec
UPDATE jobs
SET status = @status, job_type = @job_type, lat = @lat, lng = @lng, min_experience = @min_experience,
    salary_min = @salary_min, salary_max = @salary_max, openings = @openings, published_at = @published_at,
    updated_at = @now, title = @title, location_label = @location_label, skills = @skills, perks = @perks,
    description = @description
WHERE id = @id;

-- name: GetCompanyJob :one
SELECT * FROM jobs WHERE id = @id AND company_id = @company_id;

-- name: GetCompanyJobForUpdate :one
SELECT * FROM jobs WHERE id = @id AND company_id = @company_id FOR NO KEY UPDATE;

-- name: DeleteDraftJob :exec
DELETE FROM jobs WHERE id = @id AND status = 'draft';

-- name: CloseOpenJobs :many
UPDATE jobs SET status = 'closed', updated_at = @now
WHERE company_id = @company_id AND status = 'open' AND (sqlc.narg(id)::uuid IS NULL OR id = sqlc.narg(id))
RETURNING id;

-- name: ListCompanyJobs :many
SELECT sqlc.embed(jobs), ranked.status_rank
FROM jobs, LATERAL (SELECT (CASE status WHEN 'open' THEN 2 WHEN 'draft' THEN 1 ELSE 0 END)::integer AS status_rank) ranked
WHERE company_id = @company_id AND (sqlc.narg(status)::job_status IS NULL OR status = sqlc.narg(status))
    AND (ranked.status_rank, created_at, id) < (@before_rank::integer, @before_time::timestamptz, @before_id::uuid)
ORDER BY ranked.status_rank DESC, created_at DESC, id DESC
LIMIT @row_limit::integer;

-- name: ListStageCounts :many
SELECT * FROM stage_counts WHERE job_id = ANY(@job_ids::uuid[]);
