ALTER TABLE jobs ADD idempotency_key text;
CREATE UNIQUE INDEX jobs_idempotency_key ON jobs (company_id, idempotency_key) WHERE idempotency_key IS NOT NULL;
