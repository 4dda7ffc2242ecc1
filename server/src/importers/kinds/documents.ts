import { documentTypeSchema } from '@coilside/domain';
import { MAX_DOCUMENT_BYTES } from '../limits';
import { createKeywordParser } from '../parsers/keywords';
import { copyAttachments, inspectAttachments, parseRelativePath } from '../staging/attachments';
import { countChanges, mergeRows, recordChanges } from '../staging/mergeRows';
import { createReferenceListParser } from '../staging/references';
import type { Importer } from '../types';
import { createTextColumn, WITHDRAWN_COLUMN } from './sharedColumns';

const parseDocumentType = createKeywordParser(documentTypeSchema.options, {
  spec: ['specs', 'spec sheet', 'specification', 'specifications'],
  wiring: ['wiring diagram'],
  install: ['installation', 'installation guide', 'installation manual', 'install guide'],
  consumer: ['consumer literature', 'brochure'],
});

export const documentsImporter: Importer = {
  columns: {
    title: createTextColumn(200),
    type: { type: 'text', parse: parseDocumentType },
    model_nos: {
      field: 'model_ids',
      type: 'bigint[]',
      parse: createReferenceListParser('products'),
      displaySql: "(SELECT string_agg(part_no, '; ') FROM products WHERE id = ANY(model_ids))",
    },
    file_path: { field: 'source_path', type: 'text', parse: parseRelativePath },
    withdrawn: WITHDRAWN_COLUMN,
  },
  key: { file_path: 'source_path' },
  references: ['products'],
  tables: ['documents', 'document_models'],
  validateRows: (run) =>
    inspectAttachments(run, {
      column: 'file_path',
      field: 'source_path',
      extensions: ['pdf'],
      maxBytes: MAX_DOCUMENT_BYTES,
    }),
  async writeRows(run) {
    await mergeRows(run, {
      table: 'documents',
      keyFields: ['source_path'],
      valueFields: ['title', 'type', 'file_name', 'size_kb', 'withdrawn'],
      sourceSql: 'SELECT * FROM staged_rows JOIN attachments USING (line)',
    });
    await recordChanges(
      run,
      'changed',
      `DELETE FROM document_models USING staged_rows JOIN documents USING (source_path)
      WHERE document_id = documents.id AND model_id <> ALL(model_ids) RETURNING line`,
    );
    await mergeRows(run, {
      table: 'document_models',
      keyFields: ['model_id', 'document_id'],
      valueFields: [],
      sourceSql: `SELECT line, unnest(model_ids) AS model_id, id AS document_id
        FROM staged_rows JOIN documents USING (source_path)`,
      isDetail: true,
    });
    await copyAttachments(run);
    return countChanges(run);
  },
};
