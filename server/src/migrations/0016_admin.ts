export const adminMigration = String.raw`
-- Keyed by email, so that a manager exists before the first sign-in and after the deletion of the user.
CREATE TABLE managers (email text PRIMARY KEY);

CREATE TABLE audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- The manager's email, or null for the command line.
  actor text,
  summary text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
`;
