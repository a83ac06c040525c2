-- name: GetNotifiedStatuses :one
SELECT a.stage, c.status FROM applications a, companies c LIMIT 1;
