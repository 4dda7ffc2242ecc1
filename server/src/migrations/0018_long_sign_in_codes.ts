export const longSignInCodesMigration = String.raw`
-- All requests of one interval have the same expires_at, so the primary key admits one code per interval.
CREATE TABLE long_sign_in_codes (
  email text NOT NULL,
  expires_at timestamptz NOT NULL,
  code_hash bytea NOT NULL,
  PRIMARY KEY (email, expires_at)
);
`;
