-- name: GetVisibleJob :one
SELECT sqlc.embed(j), c.name AS company_name, c.logo_id
FROM jobs j JOIN companies c ON c.id = j.company_id
WHERE j.id = @id AND j.status = 'open' AND c.status = 'verified';

-- name: IsReferralCodeActive :one
SELECT EXISTS (SELECT 1 FROM seeker_profiles WHERE referral_code = @code);
