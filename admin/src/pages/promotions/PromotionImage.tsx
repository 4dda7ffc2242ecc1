import clsx from 'clsx';
import { Tag } from 'lucide-react';
import type { ReactElement } from 'react';

/** As the app shows it: never cropped, and a tag when there is none. */
export function PromotionImage({
  fileName,
  className,
}: {
  fileName: string | null;
  className?: string;
}): ReactElement {
  return (
    <span
      className={clsx(
        'relative grid aspect-2/1 shrink-0 place-items-center overflow-clip bg-hero text-hero-accent',
        className,
      )}
    >
      {fileName ? (
        <img
          src={`/api/files/${fileName}`}
          alt=""
          loading="lazy"
          className="absolute inset-0 size-full object-contain"
        />
      ) : (
        <Tag className="h-auto w-1/5" />
      )}
    </span>
  );
}
