-- name: GetProfile :one
SELECT sqlc.embed(p), u.email FROM seeker_profiles p JOIN users u ON u.id = p.user_id WHERE p.user_id = @user_id;

-- name: UpsertProfile :exec
INSERT INTO seeker_profiles (
    user_id, name, photo_id, skills, experience_years, expected_salary, job_types, home_lat, home_lng, home_label,
    radius_km, discoverable, travel_mode, current_commute_minutes, referral_code, referred_by, created_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)
ON CONFLICT (user_id) DO UPDATE SET
    name = excluded.name, photo_id = excluded.photo_id, skills = excluded.skills,
    experience_years = excluded.experience_years, expected_salary = excluded.expected_salary,
    job_types = excluded.job_types, home_lat = excluded.home_lat, home_lng = excluded.home_lng,
    home_label = excluded.home_label, radius_km = excluded.radius_km, discoverable = excluded.discoverable,
    travel_mode = excluded.travel_mode, current_commute_minutes = excluded.current_commute_minutes;
