export const allocationTriggersSql = String.raw`
-- These triggers queue allocate_stock in the transaction that frees the stock, whichever import, command or request
-- that is. The job also runs every minute.

-- Any count can fill a backorder or end a shortage. The trigger does not read the rows: an import has millions.
CREATE FUNCTION queue_allocation_after_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job('allocate_stock', max_attempts => 1)
  WHERE EXISTS (SELECT FROM reservations WHERE backordered_qty > 0) OR EXISTS (SELECT FROM stock_shortages);
  RETURN NULL;
END $$;
CREATE TRIGGER queue_allocation_after_count AFTER INSERT OR UPDATE ON inventory
  FOR EACH STATEMENT EXECUTE FUNCTION queue_allocation_after_count();
-- A snapshot that changes no row still releases the reservations of earlier pickups.
CREATE TRIGGER queue_allocation_after_count AFTER INSERT OR UPDATE ON stock_snapshots
  FOR EACH STATEMENT EXECUTE FUNCTION queue_allocation_after_count();

CREATE FUNCTION queue_allocation_after_release() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job('allocate_stock', max_attempts => 1)
  WHERE EXISTS (SELECT FROM released JOIN reservations USING (product_id, store_id)
    WHERE reservations.backordered_qty > 0);
  RETURN NULL;
END $$;
CREATE TRIGGER queue_allocation_after_release AFTER DELETE ON reservations REFERENCING OLD TABLE AS released
  FOR EACH STATEMENT EXECUTE FUNCTION queue_allocation_after_release();
CREATE TRIGGER queue_allocation_after_release AFTER DELETE ON stock_shortages REFERENCING OLD TABLE AS released
  FOR EACH STATEMENT EXECUTE FUNCTION queue_allocation_after_release();
`;
