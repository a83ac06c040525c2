DROP FUNCTION require_active_user, signal_session_end, signal_notification, is_notification_muted CASCADE;
DROP INDEX applications_interview, seeker_profiles_home;
DROP VIEW notification_details;
DROP TABLE email_confirmations, emails, interview_reminders, job_alert_counts, job_announcements, notifications;
ALTER TABLE users DROP notify_new_jobs, DROP notify_applications, DROP notify_invites, DROP notify_money;
DROP TYPE notification_type;
