import type { ImportJob, ImportKind, ImportKindDetails, ImportMapping } from '@coilside/domain/admin';
import { uniq } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Checkbox, Input, Select } from '../../components/form/controls';
import { formatLocalTime, parseLocalTime, PARTIAL_STOCK_TEXT } from './countTime';
import type { ImportDraft } from './useImportDraft';

const ENCODING_LABELS = { '': 'Unicode (UTF-8)', 'windows-1252': 'Windows' };
const DECIMAL_MARK_LABELS = { '': 'Automatic', point: '1,234.50', comma: '1.234,50' };
const TRUNCATION_CODES = ['file_truncated', 'unlisted_accounts_kept'];

function describeReplacement(kind: ImportKind): string {
  return kind === 'prices'
    ? 'Deletes the stored prices that the file lacks, also those of accounts that it does not list.'
    : 'Each model or part in the file loses its stored rows that the file lacks.';
}

function looksTruncated({ refusal, summary }: ImportJob): boolean {
  const findings = [refusal, ...(summary?.refusals ?? []), ...(summary?.warnings ?? [])];
  return findings.some((finding) => TRUNCATION_CODES.includes(finding?.code ?? ''));
}

function OptionRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <label className="grid items-center gap-2 sm:grid-cols-[1fr_minmax(0,14.25rem)]">
      <span className="font-bold text-heading">{label}</span>
      {children}
    </label>
  );
}

interface OptionsCardProps {
  job: ImportJob;
  details: ImportKindDetails;
  draft: ImportDraft;
}

export function OptionsCard({
  job,
  details: { kind, options },
  draft: { settings, changeSettings },
}: OptionsCardProps): ReactElement {
  const { preview, refusal } = job;
  const sheetNames = refusal?.code.startsWith('sheet_') ? refusal.names : preview?.sheetNames;

  function renderSelect(
    label: string,
    name: 'sheetName' | 'encoding' | 'decimalMark',
    labels: Record<string, string>,
    defaultValue = '',
  ): ReactElement {
    const value = settings.mapping[name] ?? defaultValue;
    return (
      <OptionRow label={label}>
        <Select
          value={value}
          onChange={({ target }) =>
            changeSettings({ mapping: { [name]: target.value || undefined } as ImportMapping })
          }
        >
          {uniq([...Object.keys(labels), value]).map((option) => (
            <option key={option} value={option}>
              {labels[option] ?? (option || 'Choose one')}
            </option>
          ))}
        </Select>
      </OptionRow>
    );
  }

  function renderFlag(
    name: 'partial' | 'replace' | 'force',
    text: { label: string; hint: string },
  ): ReactElement {
    return (
      <Checkbox
        {...text}
        checked={settings[name] ?? false}
        onChange={({ target }) => changeSettings({ [name]: target.checked })}
      />
    );
  }

  return (
    <Card title="Options">
      <div className="space-y-3">
        {settings.asOf && (
          <OptionRow label="Counted at">
            <Input
              type="datetime-local"
              defaultValue={formatLocalTime(settings.asOf)}
              onChange={({ target }) =>
                changeSettings({ asOf: parseLocalTime(target.value) ?? settings.asOf })
              }
            />
          </OptionRow>
        )}
        {sheetNames
          ? renderSelect(
              'Worksheet',
              'sheetName',
              Object.fromEntries(sheetNames.map((name) => [name, name])),
              preview?.sheetName,
            )
          : (preview || refusal) && renderSelect('Text encoding', 'encoding', ENCODING_LABELS)}
        {renderSelect('Number format', 'decimalMark', DECIMAL_MARK_LABELS)}
        {kind === 'inventory' && renderFlag('partial', PARTIAL_STOCK_TEXT)}
        {options.includes('replace') &&
          renderFlag('replace', {
            label: 'Remove what the file leaves out',
            hint: describeReplacement(kind),
          })}
        {kind === 'prices' &&
          settings.replace &&
          renderFlag('partial', {
            label: 'The file lists only some accounts',
            hint: 'The other accounts keep their prices.',
          })}
        {(settings.force || looksTruncated(job)) &&
          renderFlag('force', {
            label: 'The file is complete',
            hint: 'Accepts it although it looks cut short.',
          })}
      </div>
    </Card>
  );
}
