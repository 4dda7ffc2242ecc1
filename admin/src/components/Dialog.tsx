import { DialogTitle, Dialog as HeadlessDialog } from '@headlessui/react';
import { noop } from 'es-toolkit';
import { X } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';

export interface DialogProps {
  title: string;
  /** Without it, the user cannot dismiss the dialog. */
  onClose?(): void;
  children: ReactNode;
}

/** A modal that is open while it is mounted. A click beside it does not close it, so a stray one loses no input. */
export function Dialog({ title, onClose, children }: DialogProps): ReactElement {
  return (
    <HeadlessDialog
      open
      onClose={onClose ?? noop}
      // The second click of the double click that opened the dialog must not take the focus from its first field.
      onMouseDown={(event) => event.target === event.currentTarget && event.preventDefault()}
      className="fixed inset-0 z-20 flex overflow-y-auto bg-scrim p-4 outline-none"
    >
      <div className="m-auto flex w-full max-w-lg min-w-0 flex-col gap-4 rounded-3xl bg-surface p-6 shadow-2xl">
        <div className="flex items-start justify-between gap-3">
          <DialogTitle className="text-lg font-extrabold wrap-anywhere text-heading sm:text-xl">
            {title}
          </DialogTitle>
          {onClose && (
            <Button variant="icon" icon={X} aria-label="Close" className="-m-1.5" onClick={onClose} />
          )}
        </div>
        {children}
      </div>
    </HeadlessDialog>
  );
}

export function DialogActions({ children }: { children: ReactNode }): ReactElement {
  return <div className="mt-2 flex flex-wrap justify-end gap-2">{children}</div>;
}
