import type { ImportJob, ImportKindDetails, ImportSettings } from '@coilside/domain/admin';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { api } from '../../lib/api';
import { queryClient } from '../../lib/queries';
import {
  buildColumnMapping,
  type ColumnSource,
  type ColumnSources,
  isSourceComplete,
  readColumnSources,
} from './columnSources';

const CHECK_DELAY_MS = 600;

export interface ImportDraft {
  settings: ImportSettings;
  sources: ColumnSources;
  /** The columns that are required, or were given a constant, and have no text yet. */
  incompleteNames: string[];
  /** True until the server has the latest edit and the import's query shows it. */
  isUnsent: boolean;
  error: Error | null;
  setSource(columnName: string, source: ColumnSource | undefined): void;
  changeSettings(changes: Partial<ImportSettings>): void;
  checkAgain(): void;
}

/** Holds the manager's edits to an import's settings, and has the server repeat the dry run after each. */
export function useImportDraft(job: ImportJob, { columns }: ImportKindDetails): ImportDraft {
  const { preview } = job;
  const [unsentSettings, setUnsentSettings] = useState<ImportSettings>();
  const [editedSources, setEditedSources] = useState<ColumnSources>();
  const check = useMutation({
    // Mutations of one scope run in sequence, so the latest edit arrives last.
    scope: { id: `import ${job.id}` },
    mutationFn: (sentSettings: ImportSettings) => api.post(`/admin/imports/${job.id}/check`, sentSettings),
    async onSuccess(_, sentSettings) {
      await queryClient.invalidateQueries({ queryKey: [`/admin/imports/${job.id}`] });
      setUnsentSettings((current) => (current === sentSettings ? undefined : current));
    },
  });
  const scheduleCheck = useDebouncedCallback(check.mutate, CHECK_DELAY_MS, { flushOnExit: true });

  const settings = unsentSettings ?? job.settings;
  const checkedSources = preview ? readColumnSources(preview, job.settings.mapping) : {};
  // A finished dry run is shown with the sources that it used, which a colleague may have changed. Only a constant
  // that still lacks its value is unknown to the server.
  const sources =
    job.state === 'checked' && !unsentSettings
      ? {
          ...Object.fromEntries(
            Object.entries(editedSources ?? {}).filter(([, source]) => !isSourceComplete(source)),
          ),
          ...checkedSources,
        }
      : (editedSources ?? checkedSources);

  function sendSettings(nextSettings: ImportSettings, nextSources: ColumnSources | undefined): void {
    setEditedSources(nextSources);
    setUnsentSettings(nextSettings);
    scheduleCheck(nextSettings);
  }

  function sendSources(nextSources: ColumnSources, { mapping, ...options } = settings): void {
    if (!preview) return sendSettings({ ...options, mapping }, undefined);
    sendSettings(
      { ...options, mapping: { ...mapping, ...buildColumnMapping(preview, nextSources) } },
      nextSources,
    );
  }

  return {
    settings,
    sources,
    incompleteNames: columns
      .filter(
        ({ name, requirement }) =>
          preview && (requirement === 'required' || sources[name]) && !isSourceComplete(sources[name]),
      )
      .map(({ name }) => name),
    isUnsent: unsentSettings !== undefined,
    error: check.error,
    setSource: (columnName, source) => sendSources({ ...sources, [columnName]: source }),
    changeSettings(changes) {
      const mapping = { ...settings.mapping, ...changes.mapping };
      const hasSameHeaders =
        mapping.sheetName === settings.mapping.sheetName && mapping.encoding === settings.mapping.encoding;
      if (hasSameHeaders) sendSources(sources, { ...settings, ...changes, mapping });
      else sendSettings({ ...settings, ...changes, mapping }, undefined);
    },
    checkAgain() {
      sendSources(sources);
      scheduleCheck.flush();
    },
  };
}
