import type { ComponentProps, ReactElement } from 'react';

/** A button for one of a few choices. Pass `aria-pressed` where a choice stays selected. */
export function Chip(props: ComponentProps<'button'>): ReactElement {
  return (
    <button
      type="button"
      className="min-h-10 rounded-full border-[1.5px] border-control bg-surface px-4 font-bold text-heading hover:bg-inset aria-pressed:border-selected aria-pressed:bg-selected aria-pressed:text-on-selected"
      {...props}
    />
  );
}
