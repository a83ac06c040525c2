-- name: GetJobRequirements :one
SELECT skills, min_experience, salary_max FROM jobs WHERE id = @id AND company_id = @company_id;

-- name: ListDiscoverableSeekers :many
SELECT p.user_id, p.name, p.photo_id, p.skills, p.experience_years, p.expected_salary, p.job_types,
    p.home_lat::double precision AS home_lat, p.home_lng::double precision AS home_lng,
    (i.id IS NOT NULL)::boolean AS is_invited, (a.id IS NOT NULL)::boolean AS has_applied
FROM seeker_profiles p
LEFT JOIN invites i ON i.seeker_id = p.user_id AND i.job_id = sqlc.narg(job_id)
LEFT JOIN applications a ON a.seeker_id = p.user_id AND a.job_id = sqlc.narg(job_id)
WHERE p.user_id = ANY(@ids::uuid[]) AND p.discoverable AND p.home_lat IS NOT NULL
ORDER BY array_position(@ids::uuid[], p.user_id);
