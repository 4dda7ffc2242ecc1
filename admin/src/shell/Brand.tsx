import type { ReactElement } from 'react';
import logoUrl from '../logo.svg';

export function Brand(): ReactElement {
  return (
    <div className="flex items-center gap-3">
      <img src={logoUrl} alt="" className="size-10 rounded-[10px]" />
      <div>
        <p className="text-lg font-extrabold text-heading">Coilside</p>
        <p className="text-sm font-bold tracking-wide text-link uppercase">Admin</p>
      </div>
    </div>
  );
}
