export const deliveryMigration = String.raw`
-- The state that the target order had when the notification was stored. A retry compares it with the current one.
ALTER TABLE notifications ADD order_state text;
CREATE INDEX notifications_unread ON notifications (user_id, id) WHERE NOT read;

-- Each client address has its own code, so that a stranger's request does not replace the user's.
ALTER TABLE sign_in_codes
  ADD address text NOT NULL DEFAULT '',
  DROP CONSTRAINT sign_in_codes_pkey,
  ADD PRIMARY KEY (email, address);

-- The member search.
CREATE INDEX users_text ON users USING gin ((email || ' ' || coalesce(name, '')) gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX accounts_text ON accounts USING gin ((account_no || ' ' || name) gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX account_contacts_account ON account_contacts (account_id);
CREATE INDEX account_requests_account ON account_requests (account_no);
`;
