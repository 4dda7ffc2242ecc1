import { formatDocumentModels, formatFileSize, type ProductSummary } from '@coilside/domain';
import { type ManagedDocument, managedDocumentSchema } from '@coilside/domain/admin';
import { FileText, Upload } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { SearchInput } from '../../components/SearchInput';
import { CellNote, createActionColumn, Table } from '../../components/Table';
import { useApiList } from '../../lib/queries';
import { useUrlParam } from '../../lib/useUrlParam';
import { DocumentDialog } from './DocumentDialog';
import { DOCUMENT_TYPE_LABELS } from './labels';

/** Lists the documents of `product`, or all documents. */
export function DocumentsCard({ product }: { product?: ProductSummary }): ReactElement {
  const [q] = useUrlParam('q');
  const documents = useApiList('/admin/documents', managedDocumentSchema, { q, productId: product?.id });
  const [isAdding, setIsAdding] = useState(false);
  const [editedDocument, setEditedDocument] = useState<ManagedDocument>();
  return (
    <Card
      isFlush
      title="Documents"
      actions={
        <>
          {!product && <SearchInput label="Find a title or model" />}
          <Button variant={product ? 'secondary' : 'primary'} icon={Upload} onClick={() => setIsAdding(true)}>
            Upload a document
          </Button>
        </>
      }
    >
      <QueryState
        query={documents}
        empty={
          <EmptyState icon={FileText} title={q ? 'No document matches' : 'No documents yet'}>
            Upload a spec sheet, wiring diagram or installation guide as a PDF.
          </EmptyState>
        }
      >
        {(rows) => (
          <Table<ManagedDocument>
            label="Documents"
            rows={rows}
            getRowKey={({ id }) => id}
            columns={[
              {
                header: 'Document',
                renderCell: ({ url, title, type, sizeKb }) => (
                  <>
                    <a
                      href={url}
                      target="_blank"
                      rel="noreferrer"
                      className="block py-0.5 wrap-anywhere text-link hover:underline"
                    >
                      {title}
                    </a>
                    <CellNote>
                      {DOCUMENT_TYPE_LABELS[type]} · {formatFileSize(sizeKb)}
                    </CellNote>
                  </>
                ),
              },
              {
                header: 'Covers',
                renderCell: (row) =>
                  formatDocumentModels(
                    { ...row, modelIds: row.productIds, modelNos: row.partNos },
                    { q, modelId: product?.id },
                  ),
              },
              createActionColumn((row) => (
                <>
                  {row.withdrawn && <Badge tone="danger">Withdrawn</Badge>}
                  <Button
                    variant="link"
                    aria-label={`Edit ${row.title}`}
                    onClick={() => setEditedDocument(row)}
                  >
                    Edit
                  </Button>
                </>
              )),
            ]}
          />
        )}
      </QueryState>
      {isAdding && <DocumentDialog product={product} onClose={() => setIsAdding(false)} />}
      {editedDocument && (
        <DocumentDialog document={editedDocument} onClose={() => setEditedDocument(undefined)} />
      )}
    </Card>
  );
}
