CREATE TYPE user_role AS ENUM ('seeker', 'employer');

-- A deleted user keeps its row, without phone or email, so that ledgers and applications stay whole.
CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    phone text UNIQUE,
    email text,
    email_confirmed_at timestamptz,
    role user_role,
    language text NOT NULL,
    consent_version integer NOT NULL,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz,
    CHECK ((phone IS NULL) = (deleted_at IS NOT NULL))
);

-- Only the newest code of a phone number is valid. Older rows count towards the hourly limit.
CREATE TABLE otp_codes (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    phone text NOT NULL,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    used_at timestamptz
);
CREATE INDEX otp_codes_phone ON otp_codes (phone, id);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);
CREATE INDEX sessions_expiry ON sessions (expires_at);
