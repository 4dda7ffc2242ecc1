import { BYTES_PER_MB, UPLOAD_RULES } from '@coilside/domain/admin';
import clsx from 'clsx';
import { FileCheck, FileUp } from 'lucide-react';
import { type ReactElement, useId, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { formatNumber } from '../../lib/format';
import { formatAcceptedTypes } from '../../lib/uploadFile';

/** A drop zone for the form's `file`. A transparent file input covers it, and handles both clicks and drops. */
export function FileField(): ReactElement {
  const {
    field: { value: file, onChange, ref },
    fieldState: { error },
  } = useController<{ file: File | null }, 'file'>({ name: 'file' });
  const { trigger } = useFormContext();
  const [isDragging, setIsDragging] = useState(false);
  const noteId = useId();
  const Icon = file && !error ? FileCheck : FileUp;
  const hint = file
    ? `${formatNumber(Math.ceil(file.size / 1024))} KB. Click to choose another.`
    : `CSV, TSV or xlsx, up to ${UPLOAD_RULES.table.maxBytes / BYTES_PER_MB} MB. Its headers can have any names.`;
  return (
    <div
      className={clsx(
        'relative flex flex-col items-center justify-center gap-2 rounded-xl border-[1.5px] border-dashed p-8 text-center hover:bg-inset has-focus-visible:outline-2',
        error ? 'border-danger' : 'border-control',
        isDragging && 'bg-inset',
      )}
    >
      <Icon size={32} className="text-secondary" />
      <p className="text-lg font-extrabold wrap-anywhere text-heading">
        {file?.name ?? 'Drop a file here, or click to choose one'}
      </p>
      <p id={noteId} role="status" className={error ? 'font-semibold text-danger' : 'text-secondary'}>
        {error?.message ?? hint}
      </p>
      <input
        ref={ref}
        type="file"
        aria-label="File"
        aria-describedby={noteId}
        aria-invalid={Boolean(error)}
        accept={formatAcceptedTypes(UPLOAD_RULES.table)}
        title=""
        className="absolute inset-0 size-full cursor-pointer opacity-0"
        onDragEnter={() => setIsDragging(true)}
        onDragLeave={() => setIsDragging(false)}
        onDrop={() => setIsDragging(false)}
        onChange={({ target }) => {
          onChange(target.files?.[0] ?? file);
          void trigger('file');
          // Otherwise choosing the same file again, after correcting it, fires no change event.
          target.value = '';
        }}
      />
    </div>
  );
}
