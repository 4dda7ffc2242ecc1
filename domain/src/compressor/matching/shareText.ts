import { compact } from 'es-toolkit';
import type { ComparisonRow, CrossRefMatch, SourceCompressor } from '../../schemas';
import { comparisonRowSchema } from '../../schemas';
import {
  COMPARISON_STATUS_LABELS,
  MATCH_BASIS_LABELS,
  MATCH_GRADE_LABELS,
  NOT_ON_FILE_LABEL,
} from './labels';

export interface ComparisonGroup {
  status: ComparisonRow['status'];
  /** Such as "3 different". */
  heading: string;
  rows: ComparisonRow[];
}

/** Splits the side-by-side table into its non-empty sections, differences first. */
export function groupComparisonRows(comparison: readonly ComparisonRow[]): ComparisonGroup[] {
  return comparisonRowSchema.shape.status.options.flatMap((status) => {
    const rows = comparison.filter((row) => row.status === status);
    return rows.length > 0 ? { status, heading: `${rows.length} ${status}`, rows } : [];
  });
}

function formatRow({ label, original, replacement, advice }: ComparisonRow): string {
  const values = original === replacement ? [original] : [original, replacement];
  const text = values.map((value) => value ?? NOT_ON_FILE_LABEL).join(' → ');
  return `- ${label}: ${compact([text, advice]).join('. ')}`;
}

/** Formats the side-by-side table as a message to the office. */
export function formatComparisonText(
  source: Pick<SourceCompressor, 'brand' | 'model'>,
  match: CrossRefMatch,
): string {
  const header = [
    source.model && `Original: ${compact([source.brand, source.model]).join(' ')}`,
    `Replacement: ${compact([match.brand, match.model]).join(' ')} (part ${match.partNo})`,
    `${MATCH_GRADE_LABELS[match.compatibility]} · ${MATCH_BASIS_LABELS[match.matchBasis].long}`,
    match.matchNotes,
  ];
  const groups = groupComparisonRows(match.comparison).map(({ status, rows }) => [
    COMPARISON_STATUS_LABELS[status],
    ...rows.map(formatRow),
  ]);
  const notes = match.installNotes.length > 0 && ['Notes', ...match.installNotes.map((note) => `- ${note}`)];
  return compact([compact(header), ...groups, notes])
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
