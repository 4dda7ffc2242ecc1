export const accountsMigration = String.raw`
CREATE TABLE accounts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  account_no text NOT NULL UNIQUE,
  name text NOT NULL,
  discount_percent numeric(6, 3) NOT NULL DEFAULT 0 CHECK (discount_percent BETWEEN 0 AND 100)
);

CREATE TABLE account_contacts (
  email text NOT NULL,
  account_id bigint NOT NULL REFERENCES accounts,
  PRIMARY KEY (email, account_id)
);

CREATE TABLE account_prices (
  account_id bigint NOT NULL REFERENCES accounts,
  product_id bigint NOT NULL REFERENCES products,
  price_cents integer NOT NULL CHECK (price_cents >= 0),
  PRIMARY KEY (account_id, product_id)
);

-- The account's own price, else the list price less its discount. A null account gets the list price.
-- It returns a table so that the planner inlines it into a lateral join.
CREATE FUNCTION get_price(for_product_id bigint, list_price_cents integer, for_account_id bigint)
RETURNS TABLE (price_cents integer) LANGUAGE sql STABLE ROWS 1 AS $$
  SELECT coalesce(
    (SELECT price_cents FROM account_prices WHERE account_id = for_account_id AND product_id = for_product_id),
    round(list_price_cents
      * (100 - coalesce((SELECT discount_percent FROM accounts WHERE id = for_account_id), 0)) / 100)::integer)
$$;

CREATE TABLE staff_members (
  email text PRIMARY KEY,
  store_id bigint NOT NULL REFERENCES stores
);

CREATE TABLE users (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email text NOT NULL UNIQUE,
  name text,
  phone text,
  -- The number that the user entered. Only a row of account_access makes it effective.
  customer_account_no text,
  default_store_id bigint REFERENCES stores,
  units text NOT NULL DEFAULT 'imperial',
  default_refrigerant text NOT NULL DEFAULT 'R-410A',
  notify_promos boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  push_token text UNIQUE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- The layout that rate-limiter-flexible requires.
CREATE TABLE rate_limits (key varchar(255) PRIMARY KEY, points integer NOT NULL DEFAULT 0, expire bigint);

CREATE TABLE account_requests (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  account_no text NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'approved')),
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, account_no)
);

-- Keyed by email, so that a revocation survives imports, requests and the deletion of the user.
CREATE TABLE account_revocations (
  email text NOT NULL,
  account_id bigint NOT NULL REFERENCES accounts,
  PRIMARY KEY (email, account_id)
);

CREATE VIEW account_access AS
SELECT users.id AS user_id, grants.account_id
FROM users, LATERAL (
  SELECT account_id FROM account_contacts WHERE email = users.email
  UNION
  SELECT accounts.id FROM account_requests JOIN accounts USING (account_no)
  WHERE user_id = users.id AND status = 'approved'
) grants
WHERE NOT EXISTS (SELECT FROM account_revocations WHERE email = users.email AND account_id = grants.account_id);

CREATE TABLE notifications (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  body text NOT NULL,
  target jsonb,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX notifications_user ON notifications (user_id, id);

-- Staff who leave a store lose what they were told about its customers.
CREATE FUNCTION delete_staff_notifications() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.store_id IS DISTINCT FROM OLD.store_id THEN
    DELETE FROM notifications USING users
    WHERE users.id = user_id AND users.email = OLD.email AND target->>'kind' IN ('staff_order', 'account_requests');
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER delete_staff_notifications AFTER UPDATE OR DELETE ON staff_members
  FOR EACH ROW EXECUTE FUNCTION delete_staff_notifications();
`;
