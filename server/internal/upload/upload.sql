-- name: InsertUpload :one
INSERT INTO uploads (owner_id, jpeg, created_at) VALUES (@owner_id, @jpeg, @now) RETURNING id;

-- name: GetUpload :one
SELECT jpeg, EXISTS (SELECT 1 FROM companies c WHERE c.logo_id = u.id) AS is_logo FROM uploads u WHERE u.id = @id;

-- name: DeleteUpload :exec
DELETE FROM uploads WHERE id = @id;
