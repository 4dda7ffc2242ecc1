import { formatCount } from '@coilside/domain';
import { describeImportCounts } from '@coilside/domain/admin';
import { kebabCase } from 'es-toolkit';
import {
  formatProblem,
  type ImportErrorCode,
  type ImportProblem,
  type ImportRefusal,
  type ProblemCode,
  quoteValue,
} from '../importers/errors';
import type { ImportKind } from '../importers/kinds';
import { MAX_REPORTED_COUNT } from '../importers/limits';
import type { ImportSummary } from '../importers/types';
import { printError, printLine } from './terminal';

const REFUSAL_REMEDIES: Partial<Record<ImportErrorCode, string>> = {
  count_outdated: 'If that time is wrong, set it with --as-of.',
  count_time_in_future: 'Correct --as-of.',
  encoding_mismatch:
    'Save it as "CSV UTF-8", or name its encoding: most Windows programs need --encoding windows-1252.',
  file_truncated: 'Pass --partial if it lists only changes, or --force if it is right.',
  rows_invalid: 'Correct the file, or pass --skip-invalid to import the valid rows.',
  sheet_ambiguous: 'Select one with --sheet.',
  sheet_not_found: 'Select one with --sheet.',
};

const PROBLEM_REMEDIES: Partial<Record<ProblemCode, string>> = {
  attachment_not_found: 'paths are relative to the imported file, or to --attachments',
  decimal_mark_ambiguous: 'pass --decimal-mark point or comma',
  decimal_mark_mismatch: 'correct it, or set --decimal-mark',
  file_time_in_future: "correct the exporting computer's clock, or pass the export's time as --as-of",
  staff_revoked: '"staff restore" lifts the revocation',
  unlisted_accounts_kept: 'pass --force to remove them, or --partial to keep them without this warning',
};

function describeProblem(problem: ImportProblem): string {
  const remedy = problem.code && PROBLEM_REMEDIES[problem.code];
  const text = formatProblem(problem);
  return remedy ? text.replace(/\.?$/, `; ${remedy}$&`) : text;
}

function describeReason({ code, reason, names: [name = ''] = [] }: ImportRefusal): string {
  if (code === 'option_unsupported') return reason.replace(name, `--${kebabCase(name)}`);
  if (code === 'columns_missing') {
    return `${reason} Rename a header with --map "Your header=${name}", or give all rows one value with --set "${name}=value".`;
  }
  return [reason, REFUSAL_REMEDIES[code]].filter(Boolean).join(' ');
}

export function describeRefusal(refusal: ImportRefusal): string {
  const lineCount = new Set(refusal.problems.map((problem) => problem.line)).size;
  const listNote = lineCount >= MAX_REPORTED_COUNT ? ` The first ${MAX_REPORTED_COUNT}:` : '';
  const problemLines = refusal.problems.map((problem) => `  ${describeProblem(problem)}`);
  return [describeReason(refusal) + listNote, ...problemLines].join('\n');
}

export function printSummary(kind: ImportKind, summary: ImportSummary, isDryRun = false): void {
  const { ignoredColumns, skippedCount, warningCount, warnings } = summary;
  const counts = describeImportCounts(kind, summary);
  printLine(
    isDryRun ? `Dry run of ${kind}: ${counts}. Nothing was written.` : `Imported ${kind}: ${counts}.`,
  );
  if (ignoredColumns.length > 0) printLine(`Ignored columns: ${ignoredColumns.map(quoteValue).join(', ')}`);
  for (const problem of summary.problems) printLine(`Skipped ${describeProblem(problem)}`);
  if (skippedCount > MAX_REPORTED_COUNT) {
    printLine(
      `Skipped ${formatCount(skippedCount - MAX_REPORTED_COUNT, 'more row')}; --skipped-file lists all.`,
    );
  }
  for (const warning of warnings) {
    // A warning with a code needs the operator, so it goes to standard error, which cron mails.
    const print = warning.code ? printError : printLine;
    print(`Warning: ${describeProblem(warning)}`);
  }
  if (warningCount > warnings.length) {
    printLine(`${formatCount(warningCount - warnings.length, 'more warning')} not shown.`);
  }
}
