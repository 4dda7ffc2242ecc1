import { countSchema } from '@coilside/domain/admin';
import clsx from 'clsx';
import { groupBy } from 'es-toolkit';
import { LogOut } from 'lucide-react';
import { type ReactElement, type ReactNode, useState } from 'react';
import { NavLink } from 'react-router';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { DiscardDialog } from '../components/form/DiscardDialog';
import { formatNumber } from '../lib/format';
import { useApiQuery } from '../lib/queries';
import { useSession } from '../lib/session';
import { signOut } from '../lib/signOut';
import { hasUnsavedInput } from '../lib/unsavedInput';
import { Brand } from './Brand';
import { NAVIGATION_ITEMS, type NavigationItem } from './routes';

function PendingCount({ path }: { path: string }): ReactNode {
  const count = useApiQuery(path, countSchema).data?.count;
  return count ? <Badge>{formatNumber(count)}</Badge> : null;
}

function SidebarLink({
  item: { label, path, icon: Icon, countPath },
  onClick,
}: {
  item: NavigationItem;
  onClick?(): void;
}): ReactElement {
  return (
    <NavLink
      to={path}
      onClick={onClick}
      className={({ isActive }) =>
        clsx(
          'relative flex min-h-10 items-center gap-2.5 rounded-xl pr-2 pl-3 font-semibold',
          isActive
            ? 'bg-hero text-on-hero before:absolute before:inset-y-2 before:left-0 before:w-1 before:rounded-r before:bg-accent'
            : 'text-secondary hover:bg-inset',
        )
      }
    >
      <Icon size={18} className="shrink-0" />
      <span className="flex-1 whitespace-nowrap">{label}</span>
      {countPath && <PendingCount path={countPath} />}
    </NavLink>
  );
}

export function Sidebar({ onNavigate }: { onNavigate?(): void }): ReactElement {
  const displayName = useSession(({ manager }) => manager?.name ?? manager?.email ?? '');
  const [isConfirming, setIsConfirming] = useState(false);
  const initials = displayName.split(' ', 2).map(([letter]) => letter);
  return (
    <nav aria-label="Pages" className="flex h-dvh w-60 flex-col border-r bg-surface">
      <div className="flex h-18 shrink-0 items-center border-b px-5">
        <Brand />
      </div>
      <div className="flex-1 space-y-5 overflow-y-auto px-3 py-5">
        {Object.entries(groupBy(NAVIGATION_ITEMS, (item) => item.group)).map(([group, items]) => (
          <div key={group} className="space-y-0.5">
            <p className="px-3 pb-1 text-overline">{group}</p>
            {items.map((item) => (
              <SidebarLink key={item.path} item={item} onClick={onNavigate} />
            ))}
          </div>
        ))}
      </div>
      <div className="m-3 flex items-center gap-2 rounded-xl bg-inset py-2 pl-2">
        <span
          aria-hidden
          className="grid size-9 shrink-0 place-items-center rounded-[10px] bg-hero text-sm font-bold text-on-hero uppercase"
        >
          {initials}
        </span>
        <div className="min-w-0 flex-1 text-sm">
          <p title={displayName} className="truncate font-bold text-heading">
            {displayName}
          </p>
          <p className="text-secondary">Manager</p>
        </div>
        <Button
          variant="icon"
          icon={LogOut}
          aria-label="Sign out"
          title="Sign out"
          onClick={() => (hasUnsavedInput() ? setIsConfirming(true) : signOut())}
        />
      </div>
      {isConfirming && <DiscardDialog onKeep={() => setIsConfirming(false)} onDiscard={signOut} />}
    </nav>
  );
}
