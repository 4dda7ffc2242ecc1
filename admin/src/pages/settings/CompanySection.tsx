import {
  type DistributorSettings,
  type DistributorSettingsResponse,
  distributorSettingsResponseSchema,
  distributorSettingsSchema,
  UPLOAD_RULES,
} from '@coilside/domain/admin';
import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FileButton } from '../../components/FileButton';
import { TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { api } from '../../lib/api';
import { describeError } from '../../lib/describeError';
import { useApiQuery } from '../../lib/queries';
import { formatAcceptedTypes, uploadFile } from '../../lib/uploadFile';
import { type Action, useAction } from '../../lib/useAction';
import { useEditForm } from '../../lib/useEditForm';

function LogoField({ upload }: { upload: Action<File> }): ReactElement {
  const { field } = useController<DistributorSettings, 'logoFileName'>({ name: 'logoFileName' });
  return (
    <fieldset className="min-w-0 space-y-1.5">
      <legend className="text-sm font-bold text-heading">Logo</legend>
      <div className="flex flex-wrap items-center gap-3">
        {field.value ? (
          <img
            src={`/api/files/${field.value}`}
            alt="Your logo"
            className="h-18 max-w-36 rounded-xl border-[1.5px] bg-on-hero object-contain p-2"
          />
        ) : (
          <p className="grid h-18 w-32 place-items-center rounded-xl border-[1.5px] border-dashed border-control text-secondary">
            No logo
          </p>
        )}
        <FileButton
          accept={formatAcceptedTypes(UPLOAD_RULES.logo)}
          isPending={upload.isPending}
          onSelect={(file) => upload.run(file)}
        >
          Upload a logo
        </FileButton>
        {field.value && (
          <Button variant="link" onClick={() => field.onChange(null)}>
            Remove logo
          </Button>
        )}
      </div>
      {upload.error ? (
        <Notice tone="danger">{describeError(upload.error)}</Notice>
      ) : (
        <p className="text-sm text-secondary">PNG, JPEG or WebP. The app shows it on white.</p>
      )}
    </fieldset>
  );
}

function CompanyForm({
  settings: { defaultName, ...defaultValues },
}: {
  settings: DistributorSettingsResponse;
}): ReactElement {
  const form = useEditForm({
    schema: distributorSettingsSchema,
    defaultValues,
    save: (values) => api.put('/admin/settings', values, distributorSettingsSchema),
    getSavedValues: (values) => values,
    successMessage: 'Saved the settings',
  });
  const upload = useAction((file: File) => uploadFile('logo', file), {
    onSuccess: ({ fileName }) => form.methods.setValue('logoFileName', fileName, { shouldDirty: true }),
    onError: noop,
  });
  return (
    <Form form={form}>
      <div className="grid gap-4 lg:grid-cols-2">
        <Card title="Name and logo" description="Shown in the app and in emails.">
          <div className="space-y-4">
            <TextField
              name="name"
              label="Distributor name"
              valueType="nullableText"
              hint={`Left empty, it is “${defaultName}”.`}
            />
            <LogoField upload={upload} />
          </div>
        </Card>
        <Card title="Links" description="Shown in the app, on More and Sign in.">
          <div className="space-y-4">
            <TextField
              name="supportUrl"
              label="Support link"
              valueType="nullableText"
              inputMode="url"
              hint="A web page, or a link that starts with mailto: or tel:"
            />
            <TextField
              name="privacyUrl"
              label="Privacy policy link"
              valueType="nullableText"
              inputMode="url"
              hint="The app stores require one."
            />
          </div>
        </Card>
      </div>
      <div className="flex items-center justify-end gap-3">
        {form.isDirty && <p className="text-secondary">Not saved yet</p>}
        <Button type="submit" variant="primary" isPending={form.isSaving} disabled={upload.isPending}>
          Save settings
        </Button>
      </div>
    </Form>
  );
}

export function CompanySection(): ReactElement {
  const query = useApiQuery('/admin/settings', distributorSettingsResponseSchema, {}, { gcTime: 0 });
  return <QueryState query={query}>{(settings) => <CompanyForm settings={settings} />}</QueryState>;
}
