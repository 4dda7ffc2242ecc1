import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { type Tone, TONE_CLASSES } from './tones';

interface StatCardProps {
  label: string;
  value: string;
  unit?: string;
  icon: LucideIcon;
  tone?: Tone;
  /** Shown beside the value, such as a trend badge. */
  children?: ReactNode;
}

export function StatCard({
  label,
  value,
  unit,
  icon: Icon,
  tone = 'neutral',
  children,
}: StatCardProps): ReactElement {
  return (
    <div
      role="group"
      aria-label={label}
      className="flex items-center gap-3 rounded-2xl border-[1.5px] bg-surface px-4 py-3"
    >
      <span
        className={clsx(
          'grid size-11 shrink-0 place-items-center rounded-xl max-sm:hidden',
          TONE_CLASSES[tone],
        )}
      >
        <Icon size={20} />
      </span>
      <div className="min-w-0 flex-1">
        <p className="text-overline">{label}</p>
        <div className="flex flex-wrap items-center justify-between gap-x-2">
          <p className="text-2xl font-extrabold text-heading tabular-nums">
            {value} {unit && <span className="text-sm font-semibold text-secondary">{unit}</span>}
          </p>
          {children}
        </div>
      </div>
    </div>
  );
}
