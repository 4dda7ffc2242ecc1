import {
  IMPORT_KIND_LABELS,
  type ImportMapping,
  type SavedMapping,
  savedMappingSchema,
} from '@coilside/domain/admin';
import { Columns3 } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Button, ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { CellNote, createActionColumn, Table } from '../../components/Table';
import { api } from '../../lib/api';
import { useApiList } from '../../lib/queries';
import { formatColumnLabel } from './labels';

function describeMapping({ columnMap = {}, constants = {} }: ImportMapping): string {
  return [
    ...Object.entries(columnMap).flatMap(([header, names]) =>
      [names]
        .flat()
        .map((name) => (name ? `${formatColumnLabel(name)} from ${header}` : `${header} is ignored`)),
    ),
    ...Object.entries(constants).map(([name, value]) => `${formatColumnLabel(name)} is always ${value}`),
  ].join(' · ');
}

export function SavedMappings(): ReactElement {
  const mappings = useApiList('/admin/import-mappings', savedMappingSchema);
  const [deletedMapping, setDeletedMapping] = useState<SavedMapping>();
  const emptyState = (
    <EmptyState icon={Columns3} title="No saved mappings">
      Name a mapping when you confirm an import, and the next file needs no matching.
    </EmptyState>
  );
  return (
    <Card isFlush title="Saved mappings">
      <QueryState query={mappings} empty={emptyState}>
        {(rows) => (
          <Table<SavedMapping>
            label="Mappings"
            rows={rows}
            getRowKey={({ kind, name }) => `${kind} ${name}`}
            columns={[
              {
                header: 'Name',
                className: 'min-w-36 wrap-anywhere',
                renderCell: ({ kind, name }) => (
                  <>
                    {name}
                    <CellNote>{IMPORT_KIND_LABELS[kind]}</CellNote>
                  </>
                ),
              },
              {
                header: 'Columns',
                className: 'min-w-64 text-sm wrap-anywhere',
                renderCell: ({ mapping }) => describeMapping(mapping),
              },
              createActionColumn((savedMapping) => {
                const { kind, name } = savedMapping;
                return (
                  <>
                    <ButtonLink
                      variant="link"
                      aria-label={`Use ${name}`}
                      to={`/imports/new?${new URLSearchParams({ kind, mapping: name })}`}
                    >
                      Use
                    </ButtonLink>
                    <Button
                      variant="link"
                      aria-label={`Delete ${name}`}
                      onClick={() => setDeletedMapping(savedMapping)}
                    >
                      Delete
                    </Button>
                  </>
                );
              }),
            ]}
          />
        )}
      </QueryState>
      {deletedMapping && (
        <ConfirmDialog
          title={`Delete “${deletedMapping.name}”?`}
          confirmLabel="Delete mapping"
          successMessage="Deleted the mapping"
          onConfirm={() =>
            api.delete(
              `/admin/import-mappings/${deletedMapping.kind}/${encodeURIComponent(deletedMapping.name)}`,
            )
          }
          onClose={() => setDeletedMapping(undefined)}
        >
          <p>A scheduled import that names this mapping will fail. Imported data stays.</p>
        </ConfirmDialog>
      )}
    </Card>
  );
}
