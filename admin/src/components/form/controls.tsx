import clsx from 'clsx';
import { ChevronDown, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';

export const CONTROL_CLASSES =
  'min-h-10 w-full rounded-[10px] border-[1.5px] border-control bg-surface px-3 font-medium text-primary -outline-offset-1 placeholder:text-placeholder disabled:bg-inset aria-invalid:border-danger';

export interface InputProps extends ComponentProps<'input'> {
  icon?: LucideIcon;
  /** Such as "%" or "ft". */
  unit?: string;
}

export function Input({ icon: Icon, unit, className, ...props }: InputProps): ReactElement {
  return (
    <div className={clsx('relative flex max-w-full items-center', className)}>
      {Icon && <Icon size={18} className="pointer-events-none absolute left-3 text-placeholder" />}
      <input className={clsx(CONTROL_CLASSES, Icon && 'pl-10', unit && 'pr-10')} {...props} />
      {unit && <span className="pointer-events-none absolute right-3 text-secondary">{unit}</span>}
    </div>
  );
}

export function Select({ className, ...props }: ComponentProps<'select'>): ReactElement {
  return (
    <div className={clsx('relative flex items-center', className)}>
      <select className={clsx(CONTROL_CLASSES, 'appearance-none truncate pr-9')} {...props} />
      <ChevronDown size={18} className="pointer-events-none absolute right-3" />
    </div>
  );
}

export interface CheckboxProps extends ComponentProps<'input'> {
  label: string;
  hint?: string;
  /** Draws a switch in place of the box. */
  isSwitch?: boolean;
}

const SWITCH_CLASSES =
  'h-6 w-11 appearance-none rounded-full bg-control p-0.5 before:block before:size-5 before:rounded-full before:bg-surface before:transition-transform checked:bg-selected checked:before:translate-x-5';

export function Checkbox({ label, hint, isSwitch, className, ...props }: CheckboxProps): ReactElement {
  return (
    <label className={clsx('flex min-h-8 cursor-pointer items-center gap-3', className)}>
      <input
        type="checkbox"
        role={isSwitch ? 'switch' : undefined}
        className={clsx('shrink-0 cursor-pointer', isSwitch ? SWITCH_CLASSES : 'size-5 accent-selected')}
        {...props}
      />
      <span>
        <span className="font-semibold text-heading">{label}</span>
        {hint && <span className="block text-sm text-secondary">{hint}</span>}
      </span>
    </label>
  );
}

/** Returns one option for each entry of `labelsByValue`. */
export function renderOptions(labelsByValue: Record<string, string>): ReactElement[] {
  return Object.entries(labelsByValue).map(([value, label]) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));
}
