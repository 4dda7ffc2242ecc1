import { formatCount } from '../formatCount';
import type { ImportKind } from './importKinds';
import type { ImportCounts, ImportProgress } from './imports';

const PROGRESS_LABELS: Record<Exclude<ImportProgress['stage'], 'waiting'>, [verb: string, noun: string]> = {
  reading: ['Read', 'row'],
  checking: ['Checking', 'row'],
  checking_files: ['Checked', 'file'],
  writing: ['Comparing and writing', 'row'],
  copying_files: ['Copied', 'file'],
};

export function describeImportProgress({ stage, count }: ImportProgress): string {
  if (stage === 'waiting') return 'Waiting for another import to finish';
  const [verb, noun] = PROGRESS_LABELS[stage];
  return `${verb} ${formatCount(count, noun)}`;
}

/** Such as "36 added, 1,184 changed, 2,995 unchanged, 3 skipped". */
export function describeImportCounts(kind: ImportKind, counts: ImportCounts): string {
  const requiredCounts = {
    added: counts.addedCount,
    changed: counts.changedCount,
    unchanged: counts.unchangedCount,
  };
  const optionalCounts = {
    [kind === 'inventory' ? 'missing and set to 0' : 'removed']: counts.removedCount,
    repeated: counts.duplicateCount,
    skipped: counts.skippedCount,
  };
  return [
    ...Object.entries(requiredCounts),
    ...Object.entries(optionalCounts).filter(([, count]) => count > 0),
  ]
    .map(([label, count]) => `${count.toLocaleString('en-US')} ${label}`)
    .join(', ');
}
