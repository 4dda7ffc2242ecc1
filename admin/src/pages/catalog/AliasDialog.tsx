import { aliasTypeSchema, productAliasSchema } from '@coilside/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { renderOptions } from '../../components/form/controls';
import { SelectField, TextField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { PartField } from '../../components/form/PartField';
import { ImportNotice } from '../../components/ImportNotice';
import { api } from '../../lib/api';
import { useEditForm } from '../../lib/useEditForm';
import { ALIAS_TYPE_LABELS } from './labels';

const aliasFormSchema = productAliasSchema.extend({
  productId: z.string().min(1, 'Choose the product'),
  type: z.string().transform((type) => aliasTypeSchema.safeParse(type).data ?? null),
});

interface AliasDialogProps {
  /** Without it, the dialog asks for the product. */
  productId?: string;
  alias?: string;
  onClose(): void;
}

export function AliasDialog({ productId = '', alias = '', onClose }: AliasDialogProps): ReactElement {
  const form = useEditForm({
    schema: aliasFormSchema,
    defaultValues: { productId, alias, type: '' },
    save: ({ productId: id, ...body }) => api.put(`/admin/products/${id}/aliases`, body),
    successMessage: (_, values) => `Added the alias ${values.alias}`,
    onSuccess: onClose,
  });
  return (
    <FormDialog title="Add an alias" form={form} submitLabel="Add alias" onClose={onClose}>
      <TextField
        name="alias"
        label="Number"
        hint="Another number for the same product. Searching or scanning it finds the product."
        data-autofocus
      />
      {!productId && <PartField name="productId" valueKey="id" label="Find the product" />}
      <SelectField name="type" label="Type">
        <option value="">Other number</option>
        {renderOptions(ALIAS_TYPE_LABELS)}
      </SelectField>
      <ImportNotice kind="aliases">
        that replaces this product's list removes this number, unless its file has it.
      </ImportNotice>
    </FormDialog>
  );
}
