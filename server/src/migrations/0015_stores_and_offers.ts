export const storesAndOffersMigration = String.raw`
ALTER TABLE stores
  ADD elevation_ft integer,
  ADD after_hours_phone text,
  ADD pickup_note text;

CREATE TABLE store_closures (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  date date NOT NULL,
  -- Null means every store that has no row of its own for the date.
  store_id bigint REFERENCES stores,
  name text,
  -- {"open": "07:00", "close": "12:00"} shortens the day. Null closes the store all day.
  hours jsonb
);
CREATE UNIQUE INDEX store_closures_key ON store_closures (date, coalesce(store_id, 0));

ALTER TABLE promotions
  ADD discount_percent numeric(6, 3) CHECK (discount_percent > 0 AND discount_percent <= 100);

CREATE TABLE promotion_products (
  product_id bigint NOT NULL REFERENCES products,
  promotion_id bigint NOT NULL REFERENCES promotions ON DELETE CASCADE,
  PRIMARY KEY (product_id, promotion_id)
);
CREATE INDEX ON promotion_products (promotion_id, product_id);

ALTER TABLE users ADD promos_asked boolean NOT NULL DEFAULT false;
UPDATE users SET promos_asked = true WHERE notify_promos;
`;
