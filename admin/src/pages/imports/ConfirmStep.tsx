import { formatCount } from '@coilside/domain';
import { importConfirmationSchema, type ImportJob, type ReportedSummary } from '@coilside/domain/admin';
import { type ReactElement, useId } from 'react';
import { Button, ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { api } from '../../lib/api';
import { formatDateTime } from '../../lib/format';
import { useEditForm } from '../../lib/useEditForm';
import { CountCards } from './CountCards';
import { ImportFrame } from './ImportFrame';
import { formatColumnLabel } from './labels';
import { SummaryReport } from './reports';
import { countValidRows } from './countValidRows';

function listFacts({ asOf, partial, mapping: { constants = {} } }: ImportJob['settings']): string[][] {
  const stockFacts = asOf
    ? [
        ['Counted at', formatDateTime(asOf)],
        ['Parts that the file leaves out', partial ? 'Keep their count' : 'Are set to 0'],
      ]
    : [];
  return [
    ...Object.entries(constants).map(([name, value]) => [`${formatColumnLabel(name)} of every row`, value]),
    ...stockFacts,
  ];
}

export function ConfirmStep({ job, summary }: { job: ImportJob; summary: ReportedSummary }): ReactElement {
  const formId = useId();
  const form = useEditForm({
    schema: importConfirmationSchema,
    defaultValues: { version: job.version, mappingName: null },
    save: (confirmation) => api.post(`/admin/imports/${job.id}/confirm`, confirmation),
  });
  const rowCount = countValidRows(summary);
  return (
    <ImportFrame
      job={job}
      step={3}
      actions={
        <>
          <ButtonLink to={`/imports/${job.id}`} replace>
            Back
          </ButtonLink>
          <Button type="submit" form={formId} variant="primary" isPending={form.isSaving}>
            {rowCount > 0 ? `Import ${formatCount(rowCount, 'row')}` : 'Import'}
          </Button>
        </>
      }
    >
      <CountCards counts={summary} />
      <Card
        title="Ready to import"
        description="All rows change together, and ordering goes on meanwhile. There is no undo."
      >
        <Form id={formId} form={form}>
          <div className="grid items-start gap-5 md:grid-cols-2">
            <dl className="space-y-2 rounded-xl bg-inset p-4">
              {[['File', job.fileName], ...listFacts(job.settings)].map(([label, value]) => (
                <div key={label} className="flex justify-between gap-4">
                  <dt className="text-secondary">{label}</dt>
                  <dd className="text-right font-bold wrap-anywhere text-heading">{value}</dd>
                </div>
              ))}
            </dl>
            <TextField
              name="mappingName"
              valueType="nullableText"
              label="Remember these columns as"
              placeholder="Optional"
              hint="Pick this name for the next such file. It replaces a saved mapping of the same name."
            />
          </div>
        </Form>
      </Card>
      <SummaryReport job={job} summary={summary} />
    </ImportFrame>
  );
}
