-- name: InsertUpload :one
INSERT INTO uploads (owner_id, jpeg, created_at) VALUES (@owner_id, @jpeg, @now) RETURNING id;

-- name: GetUploadJPEG :one
SELECT jpeg FROM uploads WHERE id = @id;

-- name: DeleteUpload :exec
DELETE FROM uploads WHERE id = @id;
