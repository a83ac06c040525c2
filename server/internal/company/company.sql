-- name: GetRecruiterCompany :one
SELECT c.id, c.name, c.gstin, c.logo_id, c.office_lat, c.office_lng, c.office_label, c.status, c.return_reason,
    r.name AS recruiter_name
FROM recruiters r JOIN companies c ON c.id = r.company_id
WHERE r.user_id = @user_id;

-- name: GetCompanyTotals :one
SELECT feedback.rating_sum, feedback.rating_count,
    (SELECT count(*) FROM jobs j WHERE j.company_id = @company_id AND j.status = 'open')::integer AS open_job_count,
    (SELECT coalesce(sum(s.application_count), 0)
        FROM jobs j JOIN stage_counts s ON s.job_id = j.id AND s.stage = 'applied'
        WHERE j.company_id = @company_id AND j.status = 'open')::integer AS unreviewed_applicant_count
FROM (
    SELECT coalesce(sum(f.rating), 0)::integer AS rating_sum, count(*)::integer AS rating_count
    FROM interview_feedback f
    WHERE f.company_id = @company_id AND f.voided_at IS NULL AND f.created_at > @feedback_since
) feedback;

-- name: InsertCompany :one
INSERT INTO companies (name, gstin, office_lat, office_lng, office_label, created_at)
VALUES (@name, @gstin, @office_lat, @office_lng, @office_label, @now)
RETURNING id;

-- name: InsertRecruiter :exec
INSERT INTO recruiters (user_id, company_id, name) VALUES (@user_id, @company_id, @name);

-- name: SetRecruiterName :exec
UPDATE recruiters SET name = @name WHERE user_id = @user_id;

-- name: GetCompanyForUpdate :one
SELECT * FROM companies WHERE id = @id FOR NO KEY UPDATE;

-- name: UpdateCompanyDetails :exec
UPDATE companies
SET name = @name, gstin = @gstin, office_lat = @office_lat, office_lng = @office_lng, office_label = @office_label,
    status = @status, reinstated_status = @reinstated_status, return_reason = NULL
WHERE id = @id;

-- name: SetCompanyLogo :exec
UPDATE companies SET logo_id = @logo_id WHERE id = @id;

-- name: SetCompanyStatus :exec
UPDATE companies SET status = @status, reinstated_status = @reinstated_status, return_reason = @return_reason
WHERE id = @id;
