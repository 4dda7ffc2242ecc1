import clsx from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';
import { Link, type LinkProps } from 'react-router';

const BOX_CLASSES = 'min-h-10 rounded-[10px] border-[1.5px] px-4';
const VARIANT_CLASSES = {
  /** At most one on a page. */
  primary: `${BOX_CLASSES} border-accent bg-accent text-on-accent hover:brightness-110`,
  secondary: `${BOX_CLASSES} border-control bg-surface text-heading hover:bg-inset`,
  danger: `${BOX_CLASSES} border-danger bg-danger text-surface hover:brightness-110`,
  link: 'min-h-8 rounded-md px-1 text-link hover:underline',
  /** Needs an `aria-label`. */
  icon: 'size-10 rounded-[10px] text-secondary hover:bg-inset',
};

interface StyleProps {
  variant?: keyof typeof VARIANT_CLASSES;
  icon?: LucideIcon;
  className?: string;
}

function buildClassName({ variant = 'secondary', className }: StyleProps): string {
  return clsx(
    'inline-flex shrink-0 items-center justify-center gap-2 font-bold whitespace-nowrap active:translate-y-px disabled:opacity-50',
    VARIANT_CLASSES[variant],
    className,
  );
}

export interface ButtonProps extends StyleProps, ComponentProps<'button'> {
  /** Shows a spinner and ignores clicks. Unlike `disabled`, it keeps the keyboard focus. */
  isPending?: boolean;
}

export function Button({
  variant,
  icon: Icon,
  className,
  isPending,
  onClick,
  children,
  ...props
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      aria-disabled={isPending}
      className={buildClassName({ variant, className })}
      onClick={isPending ? (event) => event.preventDefault() : onClick}
      {...props}
    >
      {isPending ? (
        <LoaderCircle size={18} className="motion-safe:animate-spin" />
      ) : (
        Icon && <Icon size={18} />
      )}
      {children}
    </button>
  );
}

export function ButtonLink({
  variant,
  icon: Icon,
  className,
  children,
  ...props
}: StyleProps & LinkProps): ReactElement {
  return (
    <Link className={buildClassName({ variant, className })} {...props}>
      {Icon && <Icon size={18} />}
      {children}
    </Link>
  );
}

/** The last row of a card whose list has more items. */
export function ShowMoreButton(props: ButtonProps): ReactElement {
  return (
    <div className="border-t p-2 text-center">
      <Button variant="link" {...props} />
    </div>
  );
}
