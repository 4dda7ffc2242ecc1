import { type Synonym, synonymSchema } from '@coilside/domain';
import { synonymEditSchema } from '@coilside/domain/admin';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { CheckboxField, TextField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { api } from '../../lib/api';
import { useEditForm } from '../../lib/useEditForm';

/** The alternatives share one field, so the error of any of them is that field's. */
const synonymFormSchema = synonymEditSchema.extend({
  alternatives: z.string().transform((text, context) => {
    const phrases = compact(text.split(/[,;]/).map((phrase) => phrase.trim()));
    for (const { message } of synonymEditSchema.shape.alternatives.safeParse(phrases).error?.issues ?? [])
      context.addIssue(message);
    return phrases;
  }),
});

type EditedSynonym = Pick<Synonym, 'phrase'> & Partial<Synonym>;

function convertToFormValues({
  phrase,
  alternatives = [],
  isTwoWay = false,
  version = 0,
}: EditedSynonym): z.input<typeof synonymFormSchema> {
  return { phrase, alternatives: alternatives.join(', '), isTwoWay, version };
}

/** Adds a synonym when `synonym` has no `id`. */
export function SynonymDialog({
  synonym,
  onClose,
}: {
  synonym: EditedSynonym;
  onClose(): void;
}): ReactElement {
  const form = useEditForm({
    schema: synonymFormSchema,
    defaultValues: convertToFormValues(synonym),
    parseCurrent: (current) => convertToFormValues(synonymSchema.parse(current)),
    save: (values) =>
      synonym.id ? api.put(`/admin/synonyms/${synonym.id}`, values) : api.post('/admin/synonyms', values),
    successMessage: (_, { phrase }) => `Saved the synonym “${phrase}”`,
    onSuccess: onClose,
  });
  return (
    <FormDialog title={synonym.id ? 'Edit synonym' : 'Add a synonym'} form={form} onClose={onClose}>
      <TextField
        name="phrase"
        label="A search for"
        hint="The technician's word, such as “pookie”."
        data-autofocus
      />
      <TextField
        name="alternatives"
        label="Also finds"
        hint="Your catalog's words, with commas between them, such as “mastic, duct sealant”."
      />
      <CheckboxField
        name="isTwoWay"
        label="Works both ways"
        hint="A search for any of these finds all the others."
      />
    </FormDialog>
  );
}
