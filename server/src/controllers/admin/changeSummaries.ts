import { formatCount } from '@coilside/domain';
import { compact, difference } from 'es-toolkit';

/** Returns such as `added 2 parts` and `removed 1 part`. */
export function describeChangedList(storedIds: string[], editedIds: string[], noun: string): string[] {
  const addedCount = difference(editedIds, storedIds).length;
  const removedCount = difference(storedIds, editedIds).length;
  return compact([
    addedCount > 0 && `added ${formatCount(addedCount, noun)}`,
    removedCount > 0 && `removed ${formatCount(removedCount, noun)}`,
  ]);
}

/** Returns the audit summary of an edit to `record`, or null if every entry of `changes` is false. */
export function summarizeChanges(record: string, changes: (string | false)[]): string | null {
  const text = compact(changes).join(', ');
  return text ? `Changed ${record}: ${text}` : null;
}
