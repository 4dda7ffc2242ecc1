import clsx from 'clsx';
import type { ReactElement } from 'react';
import { NavLink } from 'react-router';

/** Links to the sections of a page, each of which has its own URL. */
export function Tabs({ tabs }: { tabs: { label: string; path: string }[] }): ReactElement {
  return (
    <nav aria-label="Sections" className="flex flex-wrap gap-2">
      {tabs.map(({ label, path }) => (
        <NavLink
          key={path}
          to={path}
          end
          className={({ isActive }) =>
            clsx(
              'flex min-h-10 items-center rounded-full border-[1.5px] px-4 font-bold',
              isActive
                ? 'border-selected bg-selected text-on-selected'
                : 'border-control bg-surface text-heading hover:bg-inset',
            )
          }
        >
          {label}
        </NavLink>
      ))}
    </nav>
  );
}
