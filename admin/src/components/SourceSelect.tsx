import { type ChangeSource, changeSourceSchema } from '@coilside/domain/admin';
import type { ReactElement } from 'react';
import { Select } from './form/controls';

export function formatActor(actor: string | null): string {
  return actor ?? 'Command line';
}

/** Filters a history by who made the change. */
export function SourceSelect({
  onChange,
}: {
  onChange(source: ChangeSource | undefined): void;
}): ReactElement {
  return (
    <Select
      aria-label="Made by"
      onChange={(event) => onChange(changeSourceSchema.safeParse(event.target.value).data)}
    >
      <option value="">By anyone</option>
      <option value="manager">By managers</option>
      <option value="command_line">By command line</option>
    </Select>
  );
}
