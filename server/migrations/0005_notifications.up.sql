CREATE TYPE notification_type AS ENUM (
    'new_job', 'status_change', 'interview_reminder', 'invite', 'referral_reward', 'payout_result',
    'new_applicant', 'application_withdrawn', 'company_status', 'dispute_result'
);

ALTER TABLE users
    ADD notify_new_jobs boolean NOT NULL DEFAULT true,
    ADD notify_applications boolean NOT NULL DEFAULT true,
    ADD notify_invites boolean NOT NULL DEFAULT true,
    ADD notify_money boolean NOT NULL DEFAULT true;

CREATE FUNCTION is_notification_muted(recipient users, type notification_type) RETURNS boolean
LANGUAGE sql IMMUTABLE AS $$
    SELECT CASE
        WHEN type = 'new_job' THEN NOT recipient.notify_new_jobs
        WHEN type IN ('status_change', 'interview_reminder', 'new_applicant', 'application_withdrawn')
            THEN NOT recipient.notify_applications
        WHEN type = 'invite' THEN NOT recipient.notify_invites
        WHEN type IN ('referral_reward', 'payout_result') THEN NOT recipient.notify_money
        ELSE false
    END
$$;

-- The tables of this file have no foreign keys, so that notifying a user never waits for a lock on that user.
-- Names are looked up when a notification is read, so none outlives its account.
CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL,
    type notification_type NOT NULL,
    job_id uuid,
    application_id uuid,
    data jsonb NOT NULL DEFAULT '{}',
    is_muted boolean NOT NULL DEFAULT false, -- Reaches open sockets, to refresh their screens, but is never listed.
    is_read boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX notifications_user ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX notifications_unread ON notifications (user_id) WHERE NOT is_read AND NOT is_muted;
CREATE INDEX notifications_created ON notifications USING brin (created_at);

-- Subqueries run only for the rows of one page. With joins, a generic plan may read all of a user's rows.
CREATE VIEW notification_details AS
SELECT n.*,
    coalesce((SELECT j.title FROM jobs j WHERE j.id = n.job_id), '')::text AS job_title,
    coalesce((SELECT j.location_label FROM jobs j WHERE j.id = n.job_id), '')::text AS job_location,
    coalesce((SELECT c.name FROM jobs j JOIN companies c ON c.id = j.company_id WHERE j.id = n.job_id), '')::text AS company_name,
    coalesce((SELECT a.interview_note FROM applications a WHERE a.id = n.application_id), '')::text AS interview_note,
    coalesce((
        SELECT p.name FROM applications a
        JOIN seeker_profiles p ON p.user_id = a.seeker_id
        JOIN jobs j ON j.id = a.job_id JOIN companies c ON c.id = j.company_id
        WHERE a.id = n.application_id AND c.status <> 'suspended'
    ), '')::text AS applicant_name
FROM notifications n;

-- PostgreSQL delivers these signals at commit, to every replica. Package live reads them.
CREATE FUNCTION signal_notification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('live', json_build_object('user_id', NEW.user_id, 'notification_id', NEW.id)::text);
    RETURN NULL;
END
$$;
CREATE TRIGGER signal_notification AFTER INSERT ON notifications FOR EACH ROW EXECUTE FUNCTION signal_notification();

CREATE FUNCTION signal_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('live', json_build_object('user_id', OLD.user_id, 'ended_session_id', OLD.id)::text);
    RETURN NULL;
END
$$;
CREATE TRIGGER signal_session_end AFTER DELETE ON sessions FOR EACH ROW EXECUTE FUNCTION signal_session_end();

-- A job whose alerts are due. The two last_ columns hold the sort key of the last seeker that was scanned.
CREATE TABLE job_announcements (
    job_id uuid PRIMARY KEY,
    last_home_lat double precision NOT NULL DEFAULT 0,
    last_user_id uuid NOT NULL DEFAULT '00000000-0000-0000-0000-000000000000',
    created_at timestamptz NOT NULL
);
CREATE INDEX seeker_profiles_home ON seeker_profiles (home_lat, user_id, home_lng);

CREATE TABLE job_alert_counts (
    day_start timestamptz NOT NULL,
    user_id uuid NOT NULL,
    alert_count integer NOT NULL DEFAULT 1,
    PRIMARY KEY (day_start, user_id)
);

CREATE TABLE interview_reminders (
    interview_at timestamptz NOT NULL,
    application_id uuid NOT NULL,
    PRIMARY KEY (interview_at, application_id)
);
CREATE INDEX applications_interview ON applications (interview_at) WHERE stage = 'interview_scheduled';

-- The outbox. A row is deleted once its message is sent or abandoned.
CREATE TABLE emails (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL,
    recipient text NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    send_after timestamptz NOT NULL
);
CREATE INDEX emails_user ON emails (user_id);

CREATE TABLE email_confirmations (
    token_hash bytea PRIMARY KEY,
    user_id uuid NOT NULL,
    email text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX email_confirmations_user ON email_confirmations (user_id);

-- Refuses a row for a deleted user. The trigger argument names the column that holds the user id.
-- The lock waits for a deletion in progress, so a request that was authenticated before it cannot write after it.
CREATE FUNCTION require_active_user() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    owner_id uuid;
BEGIN
    EXECUTE format('SELECT ($1).%I', TG_ARGV[0]) INTO owner_id USING NEW;
    IF (SELECT deleted_at IS NOT NULL FROM users WHERE id = owner_id FOR KEY SHARE) THEN
        RAISE 'insert into % for a deleted user', TG_TABLE_NAME USING ERRCODE = 'AA401';
    END IF;
    RETURN NEW;
END
$$;
CREATE TRIGGER require_active_user BEFORE INSERT ON sessions FOR EACH ROW EXECUTE FUNCTION require_active_user('user_id');
CREATE TRIGGER require_active_user BEFORE INSERT ON uploads FOR EACH ROW EXECUTE FUNCTION require_active_user('owner_id');
CREATE TRIGGER require_active_user BEFORE INSERT ON recruiters FOR EACH ROW EXECUTE FUNCTION require_active_user('user_id');
CREATE TRIGGER require_active_user BEFORE INSERT ON applications FOR EACH ROW EXECUTE FUNCTION require_active_user('seeker_id');
CREATE TRIGGER require_active_user BEFORE INSERT ON saved_jobs FOR EACH ROW EXECUTE FUNCTION require_active_user('seeker_id');
