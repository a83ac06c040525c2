-- name: FindInvite :one
SELECT * FROM invites WHERE job_id = @job_id AND seeker_id = @seeker_id;

-- name: LockUserAgainstDeletion :exec
SELECT 1 FROM users WHERE id = @id FOR KEY SHARE;

-- name: GetInviteeState :one
SELECT EXISTS (SELECT 1 FROM seeker_profiles p WHERE p.user_id = @seeker_id AND p.discoverable) AS is_discoverable,
    EXISTS (SELECT 1 FROM applications a WHERE a.job_id = @job_id AND a.seeker_id = @seeker_id) AS has_applied;

-- name: CountInvitesSince :one
SELECT count(*)::integer FROM invites WHERE company_id = @company_id AND created_at > @since;

-- name: InsertInvite :one
INSERT INTO invites (job_id, company_id, seeker_id, created_at) VALUES (@job_id, @company_id, @seeker_id, @now)
RETURNING *;

-- name: ListUnansweredInvites :many
SELECT i.* FROM invites i JOIN jobs j ON j.id = i.job_id JOIN companies c ON c.id = i.company_id
WHERE i.seeker_id = @seeker_id AND i.status = 'sent' AND j.status = 'open' AND c.status = 'verified'
    AND (i.created_at, i.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY i.created_at DESC, i.id DESC
LIMIT @row_limit::integer;

-- name: CountUnansweredInvites :one
SELECT count(*)::integer FROM invites i JOIN jobs j ON j.id = i.job_id JOIN companies c ON c.id = i.company_id
WHERE i.seeker_id = @seeker_id AND i.status = 'sent' AND j.status = 'open' AND c.status = 'verified';

-- name: DeclineInvite :one
UPDATE invites SET status = CASE status WHEN 'sent' THEN 'ignored' ELSE status END
WHERE id = @id AND seeker_id = @seeker_id
RETURNING status;
