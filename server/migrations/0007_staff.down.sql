DROP INDEX referrals_created, companies_name, companies_waiting, referrals_status, companies_gstin, companies_created, companies_status;
DROP VIEW dispute_details;
DROP TABLE disputes, audit_entries, staff_sign_in_attempts, staff_sessions, staff_accounts;
DROP TYPE staff_action, dispute_outcome, dispute_reason, dispute_subject;
