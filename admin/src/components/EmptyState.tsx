import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { type Tone, TONE_CLASSES } from './tones';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  action?: ReactNode;
  /** Says what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  tone = 'neutral',
  title,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <div className="mx-auto flex max-w-md flex-col items-center gap-2 px-5 py-8 text-center">
      <span className={clsx('grid size-12 place-items-center rounded-2xl', TONE_CLASSES[tone])}>
        <Icon size={24} />
      </span>
      <p className="text-lg font-extrabold wrap-anywhere text-heading">{title}</p>
      {children && <p className="wrap-anywhere text-secondary">{children}</p>}
      {action && <div className="mt-2 flex flex-wrap justify-center gap-2">{action}</div>}
    </div>
  );
}
