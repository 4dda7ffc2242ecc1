import {
  IMPORT_KIND_LABELS,
  importJobSchema,
  type ImportKindDetails,
  importKindSchema,
  type SavedMapping,
  savedMappingSchema,
  UPLOAD_RULES,
} from '@coilside/domain/admin';
import { isFuture } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useNavigate, useSearchParams } from 'react-router';
import { z } from 'zod';
import { Button, ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { renderOptions } from '../../components/form/controls';
import { CheckboxField, SelectField, TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { api } from '../../lib/api';
import { useApiList } from '../../lib/queries';
import { describeSizeProblem } from '../../lib/uploadFile';
import { useEditForm } from '../../lib/useEditForm';
import { parseLocalTime, PARTIAL_STOCK_TEXT } from './countTime';
import { FileField } from './FileField';
import { formatColumnLabel, KIND_DESCRIPTIONS } from './labels';
import { ProgressBar } from './ProgressBar';
import { Steps } from './Steps';
import { useImportKinds } from './useImportKinds';

const uploadFormSchema = z
  .object({
    kind: z.string().min(1, 'Choose what the file holds'),
    file: z.custom<File | null>().superRefine((file, context) => {
      const problem = file ? describeSizeProblem(file, UPLOAD_RULES.table) : 'Choose a file';
      if (problem) context.addIssue({ code: 'custom', message: problem });
    }),
    mappingName: z.string(),
    countedAt: z.string(),
    partial: z.boolean(),
  })
  .superRefine(({ kind, countedAt }, context) => {
    const time = parseLocalTime(countedAt);
    if (kind !== 'inventory' || (time && !isFuture(time))) return;
    const message = time ? 'Enter a time that is not in the future' : 'Enter the date and time of the count';
    context.addIssue({ code: 'custom', path: ['countedAt'], message });
  });

/** A link can name a saved mapping, or a store, whose own mapping is then selected. */
function findLinkedMapping(mappings: SavedMapping[], params: URLSearchParams): SavedMapping | undefined {
  return mappings.find(
    ({ kind, name, mapping }) =>
      kind === params.get('kind') &&
      (name === params.get('mapping') || mapping.constants?.store_code === params.get('store')),
  );
}

function describeKind({ kind, columns }: ImportKindDetails): string {
  const labels = columns
    .filter(({ requirement }) => requirement === 'required')
    .map(({ name }) => formatColumnLabel(name));
  return `${KIND_DESCRIPTIONS[kind]} Required: ${labels.join(', ')}.`;
}

function UploadForm({
  kinds,
  mappings,
}: {
  kinds: ImportKindDetails[];
  mappings: SavedMapping[];
}): ReactElement {
  const navigate = useNavigate();
  const [searchParams] = useSearchParams();
  const [uploadedRatio, setUploadedRatio] = useState(0);
  const form = useEditForm({
    schema: uploadFormSchema,
    defaultValues: {
      kind: importKindSchema.safeParse(searchParams.get('kind')).data ?? '',
      file: null,
      mappingName: findLinkedMapping(mappings, searchParams)?.name ?? '',
      countedAt: '',
      partial: false,
    },
    save: ({ kind, file, mappingName, countedAt, partial }) =>
      api.upload('/admin/imports', file as File, importJobSchema, {
        params: {
          kind,
          fileName: file?.name,
          mappingName: mappings.find((mapping) => mapping.kind === kind && mapping.name === mappingName)
            ?.name,
          ...(kind === 'inventory' && { asOf: parseLocalTime(countedAt), partial }),
        },
        onUploadProgress: ({ progress = 0 }) => setUploadedRatio(progress),
      }),
    onSuccess: ({ id }) => void navigate(`/imports/${id}`, { replace: true }),
  });
  const kind = useWatch({ control: form.methods.control, name: 'kind' });
  const details = kinds.find((item) => item.kind === kind);
  const mappingNames = mappings.filter((mapping) => mapping.kind === kind).map(({ name }) => name);
  return (
    <Form form={form}>
      <div className="grid gap-5 md:grid-cols-2">
        <div className="flex flex-col gap-4">
          <SelectField name="kind" label="What the file holds" hint={details && describeKind(details)}>
            <option value="">Choose one</option>
            {renderOptions(IMPORT_KIND_LABELS)}
          </SelectField>
          {details && details.missingKinds.length > 0 && (
            <Notice tone="warning">
              Import {details.missingKinds.join(' and ')} first if this file names any. There are none yet.
            </Notice>
          )}
          {mappingNames.length > 0 && (
            <SelectField key={kind} name="mappingName" label="Saved mapping">
              <option value="">None: match the columns next</option>
              {mappingNames.map((name) => (
                <option key={name} value={name}>
                  {name}
                </option>
              ))}
            </SelectField>
          )}
          {kind === 'inventory' && (
            <>
              <TextField
                name="countedAt"
                type="datetime-local"
                label="Counted at"
                hint="When your ERP made the export, in your time zone. If unsure, go earlier: with a time that is too late, a part that was picked up can sell again."
              />
              <CheckboxField name="partial" {...PARTIAL_STOCK_TEXT} />
            </>
          )}
        </div>
        <FileField />
      </div>
      {form.isSaving && <ProgressBar label="Uploading" ratio={uploadedRatio} />}
      <div className="flex flex-wrap items-center justify-end gap-3">
        <p className="text-sm text-secondary">Nothing changes until step 3</p>
        <Button type="submit" variant="primary" isPending={form.isSaving}>
          Upload and continue
        </Button>
      </div>
    </Form>
  );
}

export function UploadPage(): ReactElement {
  const kindsQuery = useImportKinds();
  const mappingsQuery = useApiList('/admin/import-mappings', savedMappingSchema);
  return (
    <Page
      title="Import a file"
      subtitle="Step 1 of 3"
      actions={<ButtonLink to="/imports">Cancel</ButtonLink>}
    >
      <Steps step={1} />
      <Card>
        <QueryState query={kindsQuery}>
          {(kinds) => (
            <QueryState query={mappingsQuery}>
              {(mappings) => <UploadForm kinds={kinds} mappings={mappings} />}
            </QueryState>
          )}
        </QueryState>
      </Card>
    </Page>
  );
}
