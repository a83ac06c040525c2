DROP TABLE seeker_profiles, uploads;
DROP TYPE travel_mode, job_type;
