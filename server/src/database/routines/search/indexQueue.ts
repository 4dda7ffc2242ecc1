/** A trigger with a transition table handles one event, so each table needs three. */
function buildQueueTriggers(table: string, queueColumn: string, idColumn: string): string {
  const queueRows = (source: string): string =>
    `INSERT INTO search_queue (${queueColumn}) SELECT array_agg(DISTINCT ${idColumn}) FROM ${source} HAVING count(*) > 0;`;
  // A price change, the most common update of a product, leaves the index alone.
  const comparedColumns =
    table === 'products'
      ? 'id, kind, part_no, mfg_part_no, brand, description, category, specs, discontinued, superseded_by_id'
      : '*';
  return `
    CREATE FUNCTION queue_changed_${table}() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      CASE TG_OP
        WHEN 'INSERT' THEN ${queueRows('new_rows')}
        WHEN 'DELETE' THEN ${queueRows('old_rows')}
        ELSE ${queueRows(`(SELECT ${comparedColumns} FROM new_rows EXCEPT SELECT ${comparedColumns} FROM old_rows) changed`)}
      END CASE;
      RETURN NULL;
    END $$;
    CREATE TRIGGER queue_search_insert AFTER INSERT ON ${table} REFERENCING NEW TABLE AS new_rows
      EXECUTE FUNCTION queue_changed_${table}();
    CREATE TRIGGER queue_search_delete AFTER DELETE ON ${table} REFERENCING OLD TABLE AS old_rows
      EXECUTE FUNCTION queue_changed_${table}();
    CREATE TRIGGER queue_search_update AFTER UPDATE ON ${table} REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
      EXECUTE FUNCTION queue_changed_${table}();`;
}

/** Records what `refreshSearchIndex` has to index, whoever changed it. */
export const indexQueueSql = [
  buildQueueTriggers('products', 'product_ids', 'id'),
  buildQueueTriggers('product_aliases', 'product_ids', 'product_id'),
  buildQueueTriggers('compressors', 'product_ids', 'product_id'),
  buildQueueTriggers('compressor_ratings', 'product_ids', 'product_id'),
  buildQueueTriggers('documents', 'document_ids', 'id'),
  buildQueueTriggers('document_models', 'document_ids', 'document_id'),
].join('\n');
