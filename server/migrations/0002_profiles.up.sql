CREATE TYPE job_type AS ENUM ('full_time', 'part_time', 'internship', 'contract');
CREATE TYPE travel_mode AS ENUM ('walk', 'cycle', 'two_wheeler', 'auto', 'bus');

-- The random id is the only secret in the URL of an image.
CREATE TABLE uploads (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES users,
    jpeg bytea NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX uploads_owner ON uploads (owner_id);

CREATE TABLE seeker_profiles (
    user_id uuid PRIMARY KEY REFERENCES users,
    name text NOT NULL,
    photo_id uuid REFERENCES uploads ON DELETE SET NULL,
    skills text[] NOT NULL, -- Catalogue ids and custom names.
    experience_years integer NOT NULL,
    expected_salary integer NOT NULL,
    job_types text[] NOT NULL,
    home_lat double precision,
    home_lng double precision,
    home_label text,
    radius_km integer NOT NULL,
    discoverable boolean NOT NULL,
    travel_mode travel_mode NOT NULL,
    current_commute_minutes integer,
    referral_code text NOT NULL UNIQUE,
    referred_by uuid REFERENCES users,
    created_at timestamptz NOT NULL,
    CHECK ((home_lat IS NULL) = (home_lng IS NULL))
);
CREATE INDEX seeker_profiles_photo ON seeker_profiles (photo_id) WHERE photo_id IS NOT NULL;
