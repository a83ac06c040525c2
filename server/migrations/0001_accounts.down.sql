DROP TABLE sessions, otp_codes, users;
DROP TYPE user_role;
