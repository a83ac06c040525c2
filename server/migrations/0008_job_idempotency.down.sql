ALTER TABLE jobs DROP idempotency_key;
