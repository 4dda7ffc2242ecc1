export const findNearestStockSql = String.raw`
-- The store closest to from_store_id that has unreserved stock of the product, as the API's nearestAvailable.
-- It returns a table so that the planner inlines it, and sorts the stores once for all products of a statement.
CREATE FUNCTION find_nearest_stock(for_product_id bigint, from_store_id bigint)
RETURNS TABLE (nearest_stock json) LANGUAGE sql STABLE ROWS 1 AS $$
  SELECT json_build_object('storeId', store_id::text, 'availableCount', available_count)
  FROM (
    SELECT store_id, on_hand - reserved AS available_count FROM list_stock_levels(for_product_id) WHERE is_stocked
    OFFSET 0 -- Keeps the planner from evaluating reserved once for each use.
  ) stocked
  WHERE available_count > 0
  ORDER BY array_position(ARRAY(
    SELECT other.id FROM stores other JOIN stores origin ON origin.id = from_store_id
    ORDER BY (other.lat - origin.lat) ^ 2 + ((other.lng - origin.lng) * cosd(origin.lat)) ^ 2, other.id
  ), store_id)
  LIMIT 1
$$;
`;
