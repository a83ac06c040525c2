-- updated_xid is the transaction that last wrote a row. The search index reads the rows
-- of the transactions that its previous snapshot could not see.
CREATE FUNCTION set_updated_xid() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.updated_xid = pg_current_xact_id()::text::bigint;
    RETURN NEW;
END $$;

ALTER TABLE companies ADD COLUMN updated_xid bigint NOT NULL DEFAULT 0;
CREATE INDEX companies_updated_xid ON companies (updated_xid);
CREATE TRIGGER set_updated_xid BEFORE INSERT OR UPDATE ON companies FOR EACH ROW EXECUTE FUNCTION set_updated_xid();

ALTER TABLE interview_feedback ADD COLUMN updated_xid bigint NOT NULL DEFAULT 0;
CREATE INDEX interview_feedback_updated_xid ON interview_feedback (updated_xid);
CREATE TRIGGER set_updated_xid BEFORE INSERT OR UPDATE ON interview_feedback FOR EACH ROW EXECUTE FUNCTION set_updated_xid();

ALTER TABLE jobs ADD COLUMN updated_xid bigint NOT NULL DEFAULT 0;
CREATE INDEX jobs_updated_xid ON jobs (updated_xid);
CREATE TRIGGER set_updated_xid BEFORE INSERT OR UPDATE ON jobs FOR EACH ROW EXECUTE FUNCTION set_updated_xid();

ALTER TABLE seeker_profiles ADD COLUMN updated_xid bigint NOT NULL DEFAULT 0;
CREATE INDEX seeker_profiles_updated_xid ON seeker_profiles (updated_xid);
CREATE TRIGGER set_updated_xid BEFORE INSERT OR UPDATE ON seeker_profiles FOR EACH ROW EXECUTE FUNCTION set_updated_xid();

-- A tombstone tells the index that the job or seeker profile with this id was deleted.
CREATE TABLE search_tombstones (
    id uuid NOT NULL,
    updated_xid bigint NOT NULL DEFAULT 0
);
CREATE INDEX search_tombstones_updated_xid ON search_tombstones (updated_xid);
CREATE TRIGGER set_updated_xid BEFORE INSERT OR UPDATE ON search_tombstones FOR EACH ROW EXECUTE FUNCTION set_updated_xid();

-- The argument names the id column of the table.
CREATE FUNCTION insert_search_tombstone() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO search_tombstones (id) VALUES ((to_jsonb(OLD) ->> TG_ARGV[0])::uuid);
    RETURN NULL;
END $$;

CREATE TRIGGER insert_search_tombstone AFTER DELETE ON jobs
FOR EACH ROW WHEN (OLD.status <> 'draft') EXECUTE FUNCTION insert_search_tombstone('id');
CREATE TRIGGER insert_search_tombstone AFTER DELETE ON seeker_profiles
FOR EACH ROW EXECUTE FUNCTION insert_search_tombstone('user_id');

CREATE INDEX saved_jobs_seeker ON saved_jobs (seeker_id, created_at DESC, job_id DESC);
