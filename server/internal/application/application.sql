-- name: GetPublishedJobForShare :one
SELECT j.company_id, j.status, j.skills, j.min_experience, j.salary_max, j.lat, j.lng, c.status AS company_status
FROM jobs j JOIN companies c ON c.id = j.company_id
WHERE j.id = @id AND j.status <> 'draft'
FOR SHARE OF j;

-- name: FindApplicationID :one
SELECT id FROM applications WHERE job_id = @job_id AND seeker_id = @seeker_id::uuid;

-- name: InsertApplication :one
INSERT INTO applications (job_id, seeker_id, stage, match_pct, distance_tenths_km, cell_distance_tenths_km, created_at, updated_at)
VALUES (@job_id, @seeker_id::uuid, 'applied', @match_pct, @distance_tenths_km, @cell_distance_tenths_km, @now, @now)
RETURNING id;

-- name: AcceptInvite :exec
UPDATE invites SET status = 'applied' WHERE job_id = @job_id AND seeker_id = @seeker_id;

-- name: InsertStageEvents :exec
INSERT INTO application_events (application_id, stage, created_at)
SELECT unnest(@application_ids::uuid[]), @stage::stage, @now::timestamptz;

-- name: GetApplicationForUpdate :one
SELECT sqlc.embed(a), j.company_id FROM applications a JOIN jobs j ON j.id = a.job_id
WHERE a.id = @id FOR NO KEY UPDATE OF a;

-- name: SetApplicationStage :exec
UPDATE applications SET stage = @stage, interview_at = @interview_at, interview_note = @interview_note, updated_at = @now
WHERE id = @id;

-- name: RejectActiveApplications :many
UPDATE applications SET stage = 'rejected', updated_at = @now
WHERE id IN (
    SELECT id FROM applications active
    WHERE active.job_id = ANY(@job_ids::uuid[]) AND active.stage <= 'offered'
    ORDER BY id FOR NO KEY UPDATE
)
RETURNING id;

-- name: WithdrawActiveApplications :many
UPDATE applications SET stage = 'withdrawn', updated_at = @now
WHERE id IN (
    SELECT id FROM applications active
    WHERE active.seeker_id = @seeker_id::uuid AND active.stage <= 'offered'
    ORDER BY id FOR NO KEY UPDATE
)
RETURNING id, job_id, (SELECT company_id FROM jobs WHERE jobs.id = applications.job_id) AS company_id;

-- name: AnonymiseApplications :many
UPDATE applications SET seeker_id = NULL, interview_note = NULL, distance_tenths_km = cell_distance_tenths_km
WHERE seeker_id = @seeker_id::uuid
RETURNING id;

-- name: ClearFeedbackNotes :exec
UPDATE interview_feedback SET note = NULL WHERE application_id = ANY(@application_ids::uuid[]);

-- name: DeleteSeekerInvites :exec
DELETE FROM invites WHERE seeker_id = @seeker_id;

-- name: ListApplicationsByID :many
SELECT sqlc.embed(a), j.title AS job_title, j.status AS job_status, j.location_label, j.skills AS job_skills,
    j.company_id, c.name AS company_name, c.logo_id, c.status AS company_status
FROM unnest(@ids::uuid[]) WITH ORDINALITY AS requested (id, ordinal)
JOIN applications a ON a.id = requested.id
JOIN jobs j ON j.id = a.job_id
JOIN companies c ON c.id = j.company_id
ORDER BY requested.ordinal;

-- name: ListStageEvents :many
SELECT * FROM application_events WHERE application_id = ANY(@application_ids::uuid[]) ORDER BY id;

-- name: ListRecruiterContacts :many
SELECT r.company_id, r.name, u.phone::text AS phone
FROM recruiters r JOIN users u ON u.id = r.user_id
WHERE r.company_id = ANY(@company_ids::uuid[]) AND u.deleted_at IS NULL;

-- name: ListApplicantProfiles :many
SELECT p.user_id, p.name, p.photo_id, p.skills, p.experience_years, p.expected_salary, p.job_types, u.phone
FROM seeker_profiles p JOIN users u ON u.id = p.user_id
WHERE p.user_id = ANY(@user_ids::uuid[]);

-- name: ListSeekerApplicationKeys :many
SELECT id, updated_at FROM applications
WHERE seeker_id = @seeker_id::uuid AND (updated_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY updated_at DESC, id DESC
LIMIT @row_limit::integer;

-- name: CountSeekerApplications :one
SELECT count(*)::integer FROM applications WHERE seeker_id = @seeker_id::uuid;

-- name: CountJobApplications :one
SELECT (
    SELECT coalesce(sum(s.application_count), 0) FROM stage_counts s
    WHERE s.job_id = j.id AND (sqlc.narg(stage)::stage IS NULL OR s.stage = sqlc.narg(stage))
)::integer
FROM jobs j WHERE j.id = @job_id AND j.company_id = @company_id;

-- Both applicant lists merge one short index scan per stage, so one index serves every stage filter.

-- name: ListApplicantKeysByMatch :many
SELECT candidate.id, candidate.negated_match, candidate.distance
FROM stage_counts s, LATERAL (
    SELECT a.id, (-a.match_pct)::integer AS negated_match, a.cell_distance_tenths_km AS distance FROM applications a
    WHERE a.job_id = s.job_id AND a.stage = s.stage
        AND (-a.match_pct, a.cell_distance_tenths_km, a.id) > (@after_negated_match::integer, @after_distance::integer, @after_id::uuid)
    ORDER BY -a.match_pct, a.cell_distance_tenths_km, a.id
    LIMIT @row_limit::integer
) candidate
WHERE s.job_id = @job_id AND (sqlc.narg(stage)::stage IS NULL OR s.stage = sqlc.narg(stage))
ORDER BY candidate.negated_match, candidate.distance, candidate.id
LIMIT @row_limit::integer;

-- name: ListApplicantKeysByDistance :many
SELECT candidate.id, candidate.negated_match, candidate.distance
FROM stage_counts s, LATERAL (
    SELECT a.id, (-a.match_pct)::integer AS negated_match, a.cell_distance_tenths_km AS distance FROM applications a
    WHERE a.job_id = s.job_id AND a.stage = s.stage
        AND (a.cell_distance_tenths_km, -a.match_pct, a.id) > (@after_distance::integer, @after_negated_match::integer, @after_id::uuid)
    ORDER BY a.cell_distance_tenths_km, -a.match_pct, a.id
    LIMIT @row_limit::integer
) candidate
WHERE s.job_id = @job_id AND (sqlc.narg(stage)::stage IS NULL OR s.stage = sqlc.narg(stage))
ORDER BY candidate.distance, candidate.negated_match, candidate.id
LIMIT @row_limit::integer;

-- name: InsertFeedback :one
INSERT INTO interview_feedback (application_id, company_id, attended, rating, note, created_at)
VALUES (@application_id, @company_id, @attended, @rating, @note, @now)
RETURNING *;

-- name: ListApplicationFeedback :many
SELECT * FROM interview_feedback WHERE application_id = ANY(@application_ids::uuid[]);

-- name: VoidFeedback :execrows
UPDATE interview_feedback SET voided_at = @now::timestamptz WHERE id = @id AND company_id = @company_id AND voided_at IS NULL;
