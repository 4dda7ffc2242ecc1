const CATALOG_TABLES = [
  'products',
  'cross_references',
  'match_decisions',
  'compressor_profiles',
  'rated_model_profiles',
];

/**
 * Each write to a catalog table replaces the tokens of catalog_changes with a new one. It skips the tokens that an
 * open transaction has deleted, so a long import makes no other write wait.
 */
export const catalogChangesSql = String.raw`
CREATE FUNCTION record_catalog_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM catalog_changes WHERE token IN (SELECT token FROM catalog_changes FOR UPDATE SKIP LOCKED);
  INSERT INTO catalog_changes DEFAULT VALUES;
  RETURN NULL;
END $$;
${CATALOG_TABLES.map(
  (table) => `
CREATE TRIGGER ${table}_catalog_change AFTER INSERT OR UPDATE OR DELETE ON ${table}
EXECUTE FUNCTION record_catalog_change();`,
).join('')}
`;
