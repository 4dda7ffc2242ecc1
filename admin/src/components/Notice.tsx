import clsx from 'clsx';
import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { TONE_CLASSES } from './tones';

const ICONS = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone?: keyof typeof ICONS;
  action?: ReactNode;
  children: ReactNode;
}

export function Notice({ tone = 'neutral', action, children }: NoticeProps): ReactElement {
  const Icon = ICONS[tone];
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      className={clsx('flex flex-wrap items-center gap-3 rounded-xl px-3 py-2.5', TONE_CLASSES[tone])}
    >
      <div className="flex min-w-0 flex-1 basis-48 gap-2">
        <Icon size={18} className="mt-px shrink-0" />
        <div className="min-w-0 space-y-1 wrap-anywhere">{children}</div>
      </div>
      {action}
    </div>
  );
}
