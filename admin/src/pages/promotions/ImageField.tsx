import { type PromotionEdit, type PromotionOptions, UPLOAD_RULES } from '@coilside/domain/admin';
import { noop, uniqBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { FileButton } from '../../components/FileButton';
import { Notice } from '../../components/Notice';
import { describeError } from '../../lib/describeError';
import { formatAcceptedTypes, uploadFile } from '../../lib/uploadFile';
import { useAction } from '../../lib/useAction';
import { PromotionImage } from './PromotionImage';

export function ImageField({ recentImages }: { recentImages: PromotionOptions['images'] }): ReactElement {
  const { field } = useController<PromotionEdit, 'imageFileName'>({ name: 'imageFileName' });
  const [ownFileName, setOwnFileName] = useState(field.value);
  const upload = useAction((file: File) => uploadFile('image', file), {
    onError: noop,
    onSuccess({ fileName }) {
      setOwnFileName(fileName);
      field.onChange(fileName);
    },
  });
  const choices = [
    { fileName: null, label: 'No image' },
    ...recentImages.map(({ fileName, title }) => ({ fileName, label: `The image of ${title}` })),
    { fileName: ownFileName, label: 'Your image' },
    { fileName: field.value, label: 'The chosen image' },
  ];
  return (
    <fieldset className="flex min-w-0 flex-col gap-2">
      <legend className="mb-1.5 text-sm font-bold text-heading">
        Image <span className="font-medium text-secondary">· best at 1200 × 600</span>
      </legend>
      <div className="flex flex-wrap gap-2.5">
        {uniqBy(choices, ({ fileName }) => fileName).map(({ fileName, label }) => (
          <button
            key={fileName}
            type="button"
            aria-label={label}
            title={label}
            aria-pressed={fileName === field.value}
            className="rounded-lg ring-selected ring-offset-2 ring-offset-surface aria-pressed:ring-2"
            onClick={() => field.onChange(fileName)}
          >
            <PromotionImage fileName={fileName} className="w-22 rounded-lg" />
          </button>
        ))}
        <FileButton
          accept={formatAcceptedTypes(UPLOAD_RULES.image)}
          className="border-dashed"
          isPending={upload.isPending}
          onSelect={upload.run}
        >
          Upload
        </FileButton>
      </div>
      {upload.error && <Notice tone="danger">{describeError(upload.error)}</Notice>}
    </fieldset>
  );
}
