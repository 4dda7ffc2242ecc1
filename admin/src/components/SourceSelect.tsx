import { type ChangeSource, changeSourceSchema } from '@coilside/domain/admin';
import type { ReactElement } from 'react';
import { useUrlParam } from '../lib/useUrlParam';
import { Select } from './form/controls';

export function formatActor(actor: string | null): string {
  return actor ?? 'Command line';
}

/** Reads the value that SourceSelect keeps in the URL. */
export function useSourceFilter(): ChangeSource | undefined {
  return changeSourceSchema.safeParse(useUrlParam('source')[0]).data;
}

/** Filters a history by who made the change. */
export function SourceSelect(): ReactElement {
  const [source, setSource] = useUrlParam('source');
  return (
    <Select aria-label="Made by" value={source} onChange={({ target }) => setSource(target.value)}>
      <option value="">By anyone</option>
      <option value="manager">By managers</option>
      <option value="command_line">By command line</option>
    </Select>
  );
}
