import {
  createTextSchema,
  type MatchDecision,
  type MatchDecisionRequest,
  matchDecisionRequestSchema,
} from '@coilside/domain';
import type { MatchReview } from '@coilside/domain/admin';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { FormDialog } from '../../components/form/FormDialog';
import { PartField } from '../../components/form/PartField';
import { Notice } from '../../components/Notice';
import { api } from '../../lib/api';
import { InputError } from '../../lib/describeError';
import { useEditForm } from '../../lib/useEditForm';

const BLOCK_CAUSES = ['Does not fit', 'Wrong application', 'Early failures', 'Discontinued'];

/** The stored reason is both together, such as "Does not fit. The shell is too wide". */
const blockReasonSchema = z
  .object({ cause: z.string(), details: createTextSchema(250) })
  .refine(({ cause, details }) => cause || details, {
    path: ['details'],
    message: 'Choose a reason, or write one',
  });

/** A review's model is already settled, so the server must not read it as a typo of another one. */
export function saveDecision(request: MatchDecisionRequest): Promise<void> {
  return api.put('/admin/match-decisions', { ...request, asTyped: true });
}

function CauseChips(): ReactElement {
  const { field } = useController<z.infer<typeof blockReasonSchema>>({
    name: 'cause',
    rules: { deps: ['details'] },
  });
  return (
    <div role="group" aria-label="Reason for blocking" className="flex flex-wrap items-center gap-2">
      <p className="mr-1 font-bold text-heading">Reason for blocking</p>
      {BLOCK_CAUSES.map((cause) => (
        <Chip
          key={cause}
          aria-pressed={field.value === cause}
          onClick={() => field.onChange(field.value === cause ? '' : cause)}
        >
          {cause}
        </Chip>
      ))}
    </div>
  );
}

interface BlockFormProps {
  pair: Pick<MatchDecision, 'sourceModel' | 'partNo' | 'version'>;
  onClose(): void;
}

export function BlockForm({ pair, onClose }: BlockFormProps): ReactElement {
  const form = useEditForm({
    schema: blockReasonSchema,
    defaultValues: { cause: '', details: '' },
    save: ({ cause, details }) =>
      saveDecision({ ...pair, decision: 'blocked', reason: compact([cause, details]).join('. ') }),
    successMessage: `Blocked ${pair.partNo} for ${pair.sourceModel}`,
    onSuccess: onClose,
  });
  return (
    <div className="rounded-xl border bg-surface p-4">
      <Form form={form}>
        <CauseChips />
        <div className="flex flex-wrap items-start gap-x-2">
          <TextField
            name="details"
            label="Details"
            hint="Technicians see the reason and the details."
            className="flex-1 basis-64"
          />
          <Button className="mt-6" onClick={onClose}>
            Cancel
          </Button>
          <Button className="mt-6" type="submit" variant="danger" isPending={form.isSaving}>
            Block match
          </Button>
        </div>
      </Form>
    </div>
  );
}

export function AddMatchDialog({ review, onClose }: { review: MatchReview; onClose(): void }): ReactElement {
  const { sourceModel, decisions } = review;
  const form = useEditForm({
    schema: matchDecisionRequestSchema,
    defaultValues: { sourceModel, partNo: '', decision: 'approved', reason: '' },
    async save(request) {
      const stored = decisions.find(({ partNo }) => partNo === request.partNo);
      if (stored?.decision === 'blocked')
        throw new InputError(`${stored.partNo} is blocked for this model. Undo that first.`);
      await saveDecision({ ...request, version: stored?.version ?? 0 });
    },
    successMessage: (_, { partNo }) => `Approved ${partNo} for ${sourceModel}`,
    onSuccess: onClose,
  });
  return (
    <FormDialog
      title={`Add a match for ${sourceModel}`}
      form={form}
      submitLabel="Add match"
      onClose={onClose}
    >
      <PartField name="partNo" valueKey="partNo" kind="compressor" label="Find the replacement" />
      <TextField
        name="reason"
        label="Note (optional)"
        hint="Technicians see this, such as “Needs a new mounting kit”."
      />
      <Notice>
        A compressor that is known to be unsafe here, such as by its refrigerant, voltage or phase, is never
        offered.
      </Notice>
    </FormDialog>
  );
}
