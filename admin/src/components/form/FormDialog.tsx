import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from '../Button';
import { Dialog, DialogActions, type DialogProps } from '../Dialog';
import { DiscardDialog } from './DiscardDialog';
import { Form, type FormProps } from './Form';

interface FormDialogProps<Values extends FieldValues, Output> extends DialogProps, FormProps<Values, Output> {
  submitLabel?: string;
  onClose(): void;
}

/** Asks before it closes with unsaved input. To close it after a save, pass `onClose` as the form's `onSuccess`. */
export function FormDialog<Values extends FieldValues, Output>({
  form,
  submitLabel = 'Save',
  onClose,
  children,
  ...props
}: FormDialogProps<Values, Output>): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = (): void => (form.isDirty ? setIsConfirming(true) : onClose());
  return (
    <Dialog {...props} onClose={requestClose}>
      <Form form={form}>
        {children}
        <DialogActions>
          <Button onClick={requestClose}>Cancel</Button>
          <Button type="submit" variant="primary" isPending={form.isSaving}>
            {submitLabel}
          </Button>
        </DialogActions>
      </Form>
      {isConfirming && <DiscardDialog onKeep={() => setIsConfirming(false)} onDiscard={onClose} />}
    </Dialog>
  );
}
