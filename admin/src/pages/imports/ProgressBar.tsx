import clsx from 'clsx';
import type { ReactElement } from 'react';

/** Without `ratio`, from 0 to 1, the bar only shows that work is going on. */
export function ProgressBar({ label, ratio }: { label: string; ratio?: number }): ReactElement {
  const percent = ratio === undefined ? undefined : Math.round(Math.min(ratio, 1) * 100);
  return (
    <div className="space-y-2">
      <p className="font-semibold text-heading">{label}</p>
      <div
        role="progressbar"
        aria-label={label}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-border"
      >
        <div
          className={clsx(
            'h-full rounded-full bg-progress',
            percent === undefined && 'motion-safe:animate-slide',
          )}
          style={{ width: `${percent ?? 33}%` }}
        />
      </div>
    </div>
  );
}
