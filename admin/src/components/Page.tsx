import { noop } from 'es-toolkit';
import { Menu } from 'lucide-react';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { Button } from './Button';

/** Opens the navigation, which is a drawer in a narrow window. */
export const OpenMenuContext = createContext<() => void>(noop);

interface PageProps {
  title: string;
  subtitle?: ReactNode;
  badge?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/** The root of every page: a sticky header, and `children` in a column. */
export function Page({ title, subtitle, badge, actions, children }: PageProps): ReactElement {
  const openMenu = use(OpenMenuContext);
  return (
    <main className="min-w-0 flex-1">
      <title>{`${title} · Coilside admin`}</title>
      <header className="top-0 z-10 flex min-h-18 flex-wrap items-center gap-x-3 gap-y-2 border-b bg-surface px-4 py-2 sm:px-6 md:sticky">
        <Button variant="icon" icon={Menu} aria-label="Menu" className="-ml-2 lg:hidden" onClick={openMenu} />
        <div className="min-w-0 flex-1 basis-40">
          <div className="flex items-center gap-3">
            <h1 className="text-xl font-extrabold tracking-tight wrap-anywhere text-heading">{title}</h1>
            {badge}
          </div>
          {subtitle && <p className="text-sm wrap-anywhere text-secondary">{subtitle}</p>}
        </div>
        {actions && <div className="flex flex-wrap items-center gap-2">{actions}</div>}
      </header>
      <div className="mx-auto flex max-w-312 flex-col gap-4 px-4 py-5 sm:px-6">{children}</div>
    </main>
  );
}
