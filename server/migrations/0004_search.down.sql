DROP INDEX saved_jobs_seeker;
DROP FUNCTION insert_search_tombstone, set_updated_xid CASCADE;
DROP TABLE search_tombstones;
ALTER TABLE seeker_profiles DROP COLUMN updated_xid;
ALTER TABLE jobs DROP COLUMN updated_xid;
ALTER TABLE interview_feedback DROP COLUMN updated_xid;
ALTER TABLE companies DROP COLUMN updated_xid;
