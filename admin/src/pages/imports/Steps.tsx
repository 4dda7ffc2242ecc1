import clsx from 'clsx';
import { Check } from 'lucide-react';
import type { ReactElement } from 'react';

const STEP_LABELS = ['Choose a file', 'Match columns', 'Confirm and import'];

/** `step` counts from 1. */
export function Steps({ step }: { step: number }): ReactElement {
  return (
    <ol aria-label="Steps" className="flex items-center gap-3 px-1">
      {STEP_LABELS.map((label, index) => {
        const [isDone, isCurrent] = [index + 1 < step, index + 1 === step];
        return (
          <li
            key={label}
            aria-current={isCurrent && 'step'}
            className="group flex flex-auto items-center gap-2 last:flex-none"
          >
            <span
              className={clsx(
                'grid size-7 shrink-0 place-items-center rounded-full border-[1.5px] text-sm font-bold',
                isDone && 'border-success bg-success-tint text-success',
                isCurrent && 'border-selected bg-selected text-on-selected',
                !isDone && !isCurrent && 'border-control text-secondary',
              )}
            >
              {isDone ? <Check size={16} /> : index + 1}
            </span>
            <span
              className={clsx(
                'whitespace-nowrap',
                isDone || isCurrent ? 'font-bold text-heading' : 'text-secondary',
                !isCurrent && 'max-sm:sr-only',
              )}
            >
              {label}
            </span>
            <span
              className={clsx(
                'ml-1 h-0.5 flex-1 rounded group-last:hidden',
                isDone ? 'bg-progress' : 'bg-border',
              )}
            />
          </li>
        );
      })}
    </ol>
  );
}
