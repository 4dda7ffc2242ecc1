import { indexTablesSql } from './indexTables';
import { synonymsSql } from './synonyms';

export const aliasesMigration = String.raw`
ALTER TABLE products ADD mfg_part_no text;
CREATE INDEX products_mfg_part_key ON products (normalize_key(mfg_part_no) COLLATE "C") WHERE mfg_part_no IS NOT NULL;

CREATE TABLE product_aliases (
  product_id bigint NOT NULL REFERENCES products,
  alias text NOT NULL,
  alias_key text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_key(alias)) STORED,
  type text CHECK (type IN ('manufacturer', 'oem', 'competitor', 'barcode')),
  PRIMARY KEY (product_id, alias_key)
);
-- Not unique: several products can replace one OEM part.
CREATE INDEX product_aliases_key ON product_aliases (alias_key);
CREATE INDEX product_aliases_gtin ON product_aliases (lpad(alias_key, 14, '0') COLLATE "default")
  WHERE alias_key ~ '^(\d{8}|\d{12,14})$' AND coalesce(type, 'barcode') = 'barcode';
${synonymsSql}
${indexTablesSql}
`;
