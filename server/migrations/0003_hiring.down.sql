DROP TABLE saved_jobs, invites, interview_feedback, application_events, stage_counts, applications, jobs, recruiters, companies;
DROP FUNCTION count_inserted_applications, count_updated_applications;
DROP TYPE invite_status, stage, job_status, company_status;
