-- name: InsertEmail :one
INSERT INTO emails (user_id, recipient, subject, body, send_after)
VALUES (@user_id, @recipient, @subject, @body, @now) RETURNING id;

-- name: ListDueEmailIDs :many
SELECT id FROM emails WHERE send_after <= @now ORDER BY send_after LIMIT 1000;

-- name: LockDueEmail :one
SELECT * FROM emails WHERE id = @id AND send_after <= @now FOR UPDATE;

-- name: PostponeEmail :exec
UPDATE emails SET attempt_count = attempt_count + 1, send_after = @send_after WHERE id = @id;

-- name: DeleteEmail :exec
DELETE FROM emails WHERE id = @id;

-- name: DeleteUserEmails :exec
DELETE FROM emails WHERE user_id = @user_id;
