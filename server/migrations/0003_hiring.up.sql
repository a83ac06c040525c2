CREATE TYPE company_status AS ENUM ('pending', 'verified', 'suspended');
CREATE TYPE job_status AS ENUM ('draft', 'open', 'closed');
CREATE TYPE stage AS ENUM (
    'applied', 'shortlisted', 'interview_scheduled', 'interviewed', 'offered', 'hired', 'rejected', 'withdrawn'
);
CREATE TYPE invite_status AS ENUM ('sent', 'applied', 'ignored');

CREATE TABLE companies (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    gstin text,
    logo_id uuid REFERENCES uploads ON DELETE SET NULL,
    office_lat double precision NOT NULL,
    office_lng double precision NOT NULL,
    office_label text NOT NULL,
    status company_status NOT NULL DEFAULT 'pending',
    return_reason text,
    reinstated_status company_status NOT NULL DEFAULT 'pending', -- The status after a suspension ends.
    created_at timestamptz NOT NULL
);
CREATE INDEX companies_logo ON companies (logo_id) WHERE logo_id IS NOT NULL;

CREATE TABLE recruiters (
    user_id uuid PRIMARY KEY REFERENCES users,
    company_id uuid NOT NULL REFERENCES companies,
    name text NOT NULL
);
CREATE INDEX recruiters_company ON recruiters (company_id);

CREATE TABLE jobs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id uuid NOT NULL REFERENCES companies,
    status job_status NOT NULL,
    job_type job_type NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    min_experience integer NOT NULL,
    salary_min integer NOT NULL,
    salary_max integer NOT NULL,
    openings integer NOT NULL,
    published_at timestamptz,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    title text NOT NULL,
    location_label text NOT NULL,
    skills text[] NOT NULL, -- Catalogue ids and custom names.
    perks text[] NOT NULL,
    description text NOT NULL,
    CHECK (salary_min <= salary_max),
    CHECK (status = 'draft' OR (published_at IS NOT NULL AND cardinality(skills) > 0))
);
CREATE INDEX jobs_company ON jobs (company_id, status);

-- seeker_id becomes NULL when the seeker deletes the account.
CREATE TABLE applications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    job_id uuid NOT NULL REFERENCES jobs,
    seeker_id uuid REFERENCES users,
    stage stage NOT NULL,
    match_pct integer NOT NULL,
    distance_tenths_km integer NOT NULL,
    cell_distance_tenths_km integer NOT NULL, -- From the privacy cell; the only distance a recruiter sees.
    interview_at timestamptz,
    interview_note text,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (job_id, seeker_id)
);
CREATE INDEX applications_seeker ON applications (seeker_id, updated_at DESC, id DESC);
CREATE INDEX applications_by_match ON applications (job_id, stage, (-match_pct), cell_distance_tenths_km, id);
CREATE INDEX applications_by_distance ON applications (job_id, stage, cell_distance_tenths_km, (-match_pct), id);

-- Triggers keep these counts, so that reading them costs the same for any number of applicants.
-- Applications are never deleted.
CREATE TABLE stage_counts (
    job_id uuid NOT NULL REFERENCES jobs,
    stage stage NOT NULL,
    application_count integer NOT NULL,
    PRIMARY KEY (job_id, stage)
);

CREATE FUNCTION count_inserted_applications() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO stage_counts
    SELECT job_id, stage, count(*) FROM new_rows GROUP BY job_id, stage ORDER BY job_id, stage
    ON CONFLICT (job_id, stage) DO UPDATE
    SET application_count = stage_counts.application_count + excluded.application_count;
    RETURN NULL;
END $$;

-- ORDER BY fixes the lock order, so that parallel stage changes cannot deadlock.
CREATE FUNCTION count_updated_applications() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO stage_counts
    SELECT job_id, stage, sum(delta)
    FROM (SELECT job_id, stage, 1 AS delta FROM new_rows UNION ALL SELECT job_id, stage, -1 FROM old_rows) changes
    GROUP BY job_id, stage HAVING sum(delta) <> 0 ORDER BY job_id, stage
    ON CONFLICT (job_id, stage) DO UPDATE
    SET application_count = stage_counts.application_count + excluded.application_count;
    RETURN NULL;
END $$;

CREATE TRIGGER count_inserted AFTER INSERT ON applications REFERENCING NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION count_inserted_applications();
CREATE TRIGGER count_updated AFTER UPDATE ON applications REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION count_updated_applications();

CREATE TABLE application_events (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    application_id uuid NOT NULL REFERENCES applications,
    stage stage NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX application_events_application ON application_events (application_id, id);

CREATE TABLE interview_feedback (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    application_id uuid NOT NULL UNIQUE REFERENCES applications,
    company_id uuid NOT NULL REFERENCES companies,
    attended boolean NOT NULL,
    rating integer NOT NULL CHECK (rating BETWEEN 1 AND 5),
    note text,
    created_at timestamptz NOT NULL,
    voided_at timestamptz
);
CREATE INDEX interview_feedback_company ON interview_feedback (company_id, created_at);

CREATE TABLE invites (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    job_id uuid NOT NULL REFERENCES jobs,
    company_id uuid NOT NULL REFERENCES companies,
    seeker_id uuid NOT NULL REFERENCES users,
    status invite_status NOT NULL DEFAULT 'sent',
    created_at timestamptz NOT NULL,
    UNIQUE (job_id, seeker_id)
);
CREATE INDEX invites_seeker ON invites (seeker_id, created_at DESC, id DESC);
CREATE INDEX invites_company ON invites (company_id, created_at);

CREATE TABLE saved_jobs (
    seeker_id uuid NOT NULL REFERENCES users,
    job_id uuid NOT NULL REFERENCES jobs,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (seeker_id, job_id)
);
CREATE INDEX saved_jobs_job ON saved_jobs (job_id); -- Deleting a draft checks this foreign key.
