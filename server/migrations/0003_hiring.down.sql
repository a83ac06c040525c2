DROP TABLE saved_jobs, invites, interview_feedback, application_events, applications, jobs, recruiters, companies;
DROP TYPE invite_status, stage, job_status, company_status;
