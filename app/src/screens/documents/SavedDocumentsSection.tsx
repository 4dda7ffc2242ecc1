import { formatFileSize, type ProductDocument } from '@coilside/domain';
import { sumBy } from 'es-toolkit';
import { type ReactElement, useEffect } from 'react';
import { Banner, Card, Section } from '../../components';
import { useServices } from '../../context/RuntimeContext';
import { DocumentRow, type DocumentRowProps } from '../../features/documents/DocumentRow';
import type { QueryResult } from '../../features/query/useCacheNotice';
import { type SavedDocument, selectNewerVersion } from '../../state/savedDocuments';
import { preloadPdfView } from './pdf/preloadPdfView';

interface SavedDocumentsSectionProps {
  records: readonly SavedDocument[];
  libraryQuery: QueryResult<ProductDocument[]>;
  getRowProps: (document: ProductDocument) => DocumentRowProps;
}

export function SavedDocumentsSection({
  records,
  libraryQuery,
  getRowProps,
}: SavedDocumentsSectionProps): ReactElement {
  const { requiresOpenTab } = useServices().fileStorage;
  const totalSize = formatFileSize(sumBy(records, ({ document }) => document.sizeKb));
  useEffect(() => preloadPdfView(), []);
  return (
    <Section
      title="On this device"
      trailing={requiresOpenTab ? totalSize : `Opens without a signal · ${totalSize}`}
    >
      {requiresOpenTab && (
        <Banner
          title="Keep this tab open"
          message="This address isn't secure (https), so your browser can't restart Coilside without a signal."
        />
      )}
      <Card divided role="region" aria-label="On this device">
        {records.map((record) => {
          const listedDocument = libraryQuery.data?.find(({ id }) => id === record.documentId);
          const newerVersion = selectNewerVersion(record, listedDocument, libraryQuery.dataUpdatedAt);
          return (
            <DocumentRow
              key={record.documentId}
              {...getRowProps(newerVersion ?? record.document)}
              isUpdate={newerVersion !== undefined}
            />
          );
        })}
      </Card>
    </Section>
  );
}
