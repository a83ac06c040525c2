-- name: SetUserEmail :execrows
UPDATE users SET email = @email, email_confirmed_at = NULL WHERE id = @id AND email IS DISTINCT FROM @email;

-- name: CountEmailConfirmations :one
SELECT count(*)::integer FROM email_confirmations WHERE user_id = @user_id AND created_at > @since;

-- name: InsertEmailConfirmation :exec
INSERT INTO email_confirmations (token_hash, user_id, email, created_at) VALUES (@token_hash, @user_id, @email, @now);

-- name: ConfirmUserEmail :execrows
UPDATE users u SET email_confirmed_at = coalesce(u.email_confirmed_at, @now::timestamptz)
FROM email_confirmations c
WHERE c.token_hash = @token_hash AND c.created_at > @since AND u.id = c.user_id AND u.email = c.email;

-- name: DeleteUserEmailConfirmations :exec
DELETE FROM email_confirmations WHERE user_id = @user_id;

-- name: DeleteEmailConfirmationsBefore :exec
DELETE FROM email_confirmations WHERE created_at < @cutoff;
