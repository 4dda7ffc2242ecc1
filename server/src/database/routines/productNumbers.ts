export const productNumbersSql = String.raw`
-- The numbers that name a product besides its part number. key is as normalize_key returns it.
CREATE VIEW alias_numbers AS
SELECT id AS product_id, mfg_part_no AS number, normalize_key(mfg_part_no) COLLATE "C" AS key, 'manufacturer' AS type
FROM products WHERE mfg_part_no IS NOT NULL
UNION ALL
SELECT product_id, alias, alias_key, coalesce(type, 'alias') FROM product_aliases;

-- Each barcode as a GTIN-14, so that a UPC-A equals the EAN-13 that a scanner reports for it.
CREATE VIEW product_barcodes AS
SELECT id AS product_id, upc AS number, lpad(upc, 14, '0') AS gtin FROM products WHERE upc IS NOT NULL
UNION ALL
SELECT product_id, alias, lpad(alias_key, 14, '0') COLLATE "default"
FROM product_aliases WHERE alias_key ~ '^(\d{8}|\d{12,14})$' AND coalesce(type, 'barcode') = 'barcode';
`;
