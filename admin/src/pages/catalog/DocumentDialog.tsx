import type { ProductSummary } from '@coilside/domain';
import {
  type DocumentEdit,
  documentEditSchema,
  type ManagedDocument,
  managedDocumentSchema,
  UPLOAD_RULES,
  UPLOADED_DOCUMENT_PREFIX,
} from '@coilside/domain/admin';
import { noop, union, without, zipObject } from 'es-toolkit';
import { X } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FileButton } from '../../components/FileButton';
import { renderOptions } from '../../components/form/controls';
import { FieldError } from '../../components/form/FieldError';
import { CheckboxField, SelectField, TextField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { ImportNotice } from '../../components/ImportNotice';
import { Notice } from '../../components/Notice';
import { PartPicker } from '../../components/PartPicker';
import { api } from '../../lib/api';
import { describeError, InputError } from '../../lib/describeError';
import { formatAcceptedTypes, uploadFile } from '../../lib/uploadFile';
import { useAction } from '../../lib/useAction';
import { useCreationKey } from '../../lib/useCreationKey';
import { useEditForm } from '../../lib/useEditForm';
import { DOCUMENT_TYPE_LABELS } from './labels';

interface ProductsFieldProps {
  partNosById: Record<string, string>;
  onPick(product: ProductSummary): void;
}

function ProductsField({ partNosById, onPick }: ProductsFieldProps): ReactElement {
  const { field } = useController<DocumentEdit, 'productIds'>({ name: 'productIds' });
  return (
    <fieldset className="flex min-w-0 flex-col gap-1.5">
      <legend className="mb-1.5 text-sm font-bold text-heading">Covers</legend>
      <PartPicker
        label="Add a model or part"
        onSelect={(product) => {
          onPick(product);
          field.onChange(union(field.value, [product.id]));
        }}
      />
      <div className="flex max-h-40 flex-wrap gap-1.5 overflow-y-auto empty:hidden">
        {field.value.map((id) => (
          <Button
            key={id}
            className="-outline-offset-2"
            aria-label={`Remove ${partNosById[id]}`}
            onClick={() => field.onChange(without(field.value, id))}
          >
            {partNosById[id]} <X size={16} />
          </Button>
        ))}
      </div>
      <FieldError name="productIds" />
    </fieldset>
  );
}

interface DocumentDialogProps {
  /** Without it, the dialog adds a document. */
  document?: ManagedDocument;
  /** The first product that a new document covers. */
  product?: ProductSummary;
  onClose(): void;
}

export function DocumentDialog({ document, product, onClose }: DocumentDialogProps): ReactElement {
  const creationKey = useCreationKey();
  const [partNosById, setPartNosById] = useState(
    product
      ? { [product.id]: product.partNo }
      : zipObject(document?.productIds ?? [], document?.partNos ?? []),
  );
  const [chosenName, setChosenName] = useState<string>();
  const addPartNos = (ids: string[], partNos: string[]): void =>
    setPartNosById((known) => ({ ...known, ...zipObject(ids, partNos) }));
  const upload = useAction((file: File) => uploadFile('document', file), {
    onError: noop,
    onSuccess: ({ fileName }, { name }) => selectFile(fileName, name),
  });
  const form = useEditForm({
    schema: documentEditSchema,
    defaultValues: document ?? {
      title: '',
      type: 'spec',
      fileName: '',
      productIds: product ? [product.id] : [],
      withdrawn: false,
      version: '',
    },
    parseCurrent(current) {
      const stored = managedDocumentSchema.parse(current);
      addPartNos(stored.productIds, stored.partNos);
      return stored;
    },
    async save(values): Promise<void> {
      if (upload.isPending) throw new InputError('The file is still uploading. Save once it has finished.');
      await (document
        ? api.put(`/admin/documents/${document.id}`, values)
        : api.post('/admin/documents', { ...values, creationKey }));
    },
    successMessage: (_, { title }) => `Saved ${title}`,
    onSuccess: onClose,
  });

  function selectFile(fileName: string, originalName: string): void {
    const { getValues, setValue } = form.methods;
    const options = { shouldDirty: true, shouldValidate: true };
    setChosenName(originalName);
    setValue('fileName', fileName, options);
    if (!getValues('title'))
      setValue('title', originalName.replace(/\.pdf$/i, '').replaceAll('_', ' '), options);
  }

  return (
    <FormDialog title={document ? 'Edit document' : 'Upload a document'} form={form} onClose={onClose}>
      <div className="flex flex-col gap-1.5">
        <div className="flex items-center gap-3">
          <FileButton
            accept={formatAcceptedTypes(UPLOAD_RULES.document)}
            isPending={upload.isPending}
            onSelect={upload.run}
          >
            {document || chosenName ? 'Replace the PDF' : 'Choose a PDF'}
          </FileButton>
          <p role="status" className="min-w-0 wrap-anywhere text-secondary">
            {upload.isPending ? 'Uploading…' : chosenName}
          </p>
        </div>
        {upload.error ? (
          <Notice tone="danger">{describeError(upload.error)}</Notice>
        ) : (
          <FieldError name="fileName" />
        )}
      </div>
      <TextField name="title" label="Title" />
      <SelectField name="type" label="Type">
        {renderOptions(DOCUMENT_TYPE_LABELS)}
      </SelectField>
      <ProductsField partNosById={partNosById} onPick={({ id, partNo }) => addPartNos([id], [partNo])} />
      {document && <CheckboxField name="withdrawn" label="Withdrawn" hint="The app no longer lists it." />}
      {document && !document.sourcePath.startsWith(UPLOADED_DOCUMENT_PREFIX) && (
        <ImportNotice kind="documents">{`that lists ${document.sourcePath} overwrites these values.`}</ImportNotice>
      )}
    </FormDialog>
  );
}
