import type { FilePreview, ImportKindDetails } from '@coilside/domain/admin';
import { sortBy, uniq } from 'es-toolkit';
import { ArrowLeft, CircleCheck, Pin } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Badge } from '../../components/Badge';
import { ShowMoreButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Input, Select } from '../../components/form/controls';
import type { ColumnSource } from './columnSources';
import { formatColumnLabel } from './labels';
import type { ImportDraft } from './useImportDraft';

type Column = ImportKindDetails['columns'][number];

const REQUIREMENT_LABELS = { required: 'Required', new_rows: 'For new rows', optional: 'Optional' };
const ROW_CLASSES = 'grid grid-cols-[minmax(0,1fr)_1rem_minmax(0,2fr)] gap-x-2 border-t px-5';
const CONSTANT_OPTION = 'constant';
const HEADER_OPTION_PREFIX = 'header:';
/** A kind with more columns starts with its unused optional ones hidden. */
const MAX_EXPANDED_COLUMN_COUNT = 10;

interface ColumnRowProps {
  column: Column;
  headers: string[];
  source: ColumnSource | undefined;
  onChange(source: ColumnSource | undefined): void;
}

function parseOption(option: string): ColumnSource | undefined {
  if (option === CONSTANT_OPTION) return { constant: '' };
  return option ? { header: option.slice(HEADER_OPTION_PREFIX.length) } : undefined;
}

function ConstantInput({
  column: { name, choices },
  source,
  onChange,
}: Omit<ColumnRowProps, 'headers'>): ReactElement {
  const value = source?.constant ?? '';
  const props = {
    'aria-label': `${formatColumnLabel(name)} for every row`,
    value,
    onChange: ({ target }: { target: { value: string } }) => onChange({ constant: target.value }),
  };
  if (!choices || (value && !choices.some((choice) => choice.value === value)))
    return <Input icon={Pin} placeholder="Value" {...props} />;
  return (
    <Select {...props}>
      <option value="">Choose one</option>
      {choices.map((choice) => (
        <option key={choice.value} value={choice.value}>
          {choice.label}
        </option>
      ))}
    </Select>
  );
}

function ColumnRow({ headers, ...props }: ColumnRowProps): ReactElement {
  const { column, source, onChange } = props;
  const label = formatColumnLabel(column.name);
  const headerOption = source?.header ? HEADER_OPTION_PREFIX + source.header : '';
  const isConstant = source?.constant !== undefined;
  return (
    <div className={`${ROW_CLASSES} py-3`}>
      <div>
        <p className="font-bold wrap-anywhere text-heading">{label}</p>
        <p className="text-sm text-secondary">{REQUIREMENT_LABELS[column.requirement]}</p>
      </div>
      <ArrowLeft size={16} className="mt-3 text-secondary" />
      <div className="space-y-2">
        <Select
          aria-label={label}
          value={isConstant ? CONSTANT_OPTION : headerOption}
          onChange={(event) => onChange(parseOption(event.target.value))}
        >
          <option value="">
            {column.requirement === 'required' ? 'Choose a column' : 'Not in this file'}
          </option>
          {headers.map((header) => (
            <option key={header} value={HEADER_OPTION_PREFIX + header}>
              {header}
            </option>
          ))}
          <option value={CONSTANT_OPTION}>Same for every row</option>
        </Select>
        {isConstant && <ConstantInput {...props} />}
      </div>
    </div>
  );
}

interface ColumnsCardProps {
  preview: FilePreview;
  details: ImportKindDetails;
  draft: ImportDraft;
}

export function ColumnsCard({
  preview,
  details,
  draft: { sources, incompleteNames, setSource },
}: ColumnsCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(details.columns.length <= MAX_EXPANDED_COLUMN_COUNT);
  const headers = uniq(preview.headers.map(({ header }) => header));
  const unusedHeaders = headers.filter(
    (header) => !Object.values(sources).some((source) => source?.header === header),
  );
  // Headers such as "spec:Voltage" define columns of their own.
  const extraColumns = uniq([
    ...preview.headers.flatMap((header) => header.defaultColumnNames),
    ...Object.keys(sources),
  ])
    .filter((name) => !details.columns.some((column) => column.name === name))
    .map((name): Column => ({ name, requirement: 'optional' }));
  const columns = sortBy(
    [...details.columns, ...extraColumns],
    [({ requirement }) => requirement === 'optional'],
  );
  const shownColumns = columns.filter(
    ({ name, requirement }) => isExpanded || requirement !== 'optional' || name in sources,
  );
  return (
    <Card
      isFlush
      title="Columns"
      actions={
        incompleteNames.length === 0 ? (
          <Badge tone="success" icon={CircleCheck}>
            All matched
          </Badge>
        ) : (
          <Badge tone="warning">{incompleteNames.length} to match</Badge>
        )
      }
    >
      <div aria-hidden className={`${ROW_CLASSES} bg-inset/60 py-2 text-overline`}>
        <span className="col-span-2">Coilside field</span>
        <span>From your file</span>
      </div>
      {shownColumns.map((column) => (
        <ColumnRow
          key={column.name}
          column={column}
          headers={headers}
          source={sources[column.name]}
          onChange={(source) => setSource(column.name, source)}
        />
      ))}
      {shownColumns.length < columns.length && (
        <ShowMoreButton onClick={() => setIsExpanded(true)}>
          Show optional fields ({columns.length - shownColumns.length})
        </ShowMoreButton>
      )}
      {unusedHeaders.length > 0 && (
        <div className={`${ROW_CLASSES} py-3`}>
          <p className="col-span-2 text-secondary">Not imported</p>
          <ul aria-label="Not imported" className="flex flex-wrap gap-1.5">
            {unusedHeaders.map((header) => (
              <li
                key={header}
                className="max-w-full truncate rounded-full border bg-inset px-2.5 py-0.5 text-sm font-semibold text-secondary"
              >
                {header}
              </li>
            ))}
          </ul>
          {details.kind === 'products' && (
            <Select
              aria-label="Import as a spec"
              className="col-start-3 mt-2"
              value=""
              onChange={({ target: { value: header } }) => setSource(`spec:${header}`, { header })}
            >
              <option value="">Import as a spec…</option>
              {unusedHeaders.map((header) => (
                <option key={header} value={header}>
                  {header}
                </option>
              ))}
            </Select>
          )}
        </div>
      )}
    </Card>
  );
}
