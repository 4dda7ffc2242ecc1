import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { type Tone, TONE_CLASSES } from './tones';

interface BadgeProps {
  tone?: Tone;
  icon?: LucideIcon;
  children: ReactNode;
}

export function Badge({ tone = 'neutral', icon: Icon, children }: BadgeProps): ReactElement {
  return (
    <span
      className={clsx(
        'inline-flex items-center gap-1 rounded-full border border-current/25 px-2.5 py-0.5 text-sm font-semibold whitespace-nowrap',
        TONE_CLASSES[tone],
      )}
    >
      {Icon && <Icon size={14} strokeWidth={2.5} />}
      {children}
    </span>
  );
}
