export const findNearestStockSql = String.raw`
-- The store closest to from_store_id that has unreserved stock of the product, as the API's nearestAvailable.
CREATE FUNCTION find_nearest_stock(for_product_id bigint, from_store_id bigint) RETURNS json
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    SELECT json_build_object('storeId', other.id::text, 'availableCount', on_hand - reserved)
    FROM list_stock_levels(for_product_id) JOIN stores other ON other.id = store_id
    JOIN stores origin ON origin.id = from_store_id
    WHERE is_stocked AND on_hand > reserved
    ORDER BY (other.lat - origin.lat) ^ 2 + ((other.lng - origin.lng) * cosd(origin.lat)) ^ 2, other.id LIMIT 1);
END $$;
`;
