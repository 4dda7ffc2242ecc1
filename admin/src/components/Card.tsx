import clsx from 'clsx';
import { type ReactElement, type ReactNode, useId } from 'react';

interface CardProps {
  title?: string;
  description?: ReactNode;
  actions?: ReactNode;
  /** Omits the padding around `children`, for a table. */
  isFlush?: boolean;
  className?: string;
  children: ReactNode;
}

export function Card({ title, description, actions, isFlush, className, children }: CardProps): ReactElement {
  const titleId = useId();
  return (
    <section
      aria-labelledby={title && titleId}
      className={clsx('min-w-0 overflow-clip rounded-2xl border-[1.5px] bg-surface', className)}
    >
      {title && (
        <div className="flex min-h-14 flex-wrap items-center gap-x-3 gap-y-2 px-5 py-3">
          <h2 id={titleId} className="text-lg font-extrabold wrap-anywhere text-heading">
            {title}
          </h2>
          {description && <p className="text-sm text-secondary">{description}</p>}
          {actions && <div className="ml-auto flex max-w-full flex-wrap items-center gap-2">{actions}</div>}
        </div>
      )}
      {isFlush ? children : <div className={clsx('p-5', title && 'pt-1')}>{children}</div>}
    </section>
  );
}
