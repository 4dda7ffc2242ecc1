import { formatCount } from '@coilside/domain';
import { compact, difference } from 'es-toolkit';

function formatValue(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return value === null ? 'none' : JSON.stringify(value);
}

/** Describes each field of `labels` whose value differs, such as `discount percent from 5 to 10`. */
export function describeChangedFields<Name extends string>(
  stored: Record<NoInfer<Name>, unknown>,
  edited: Record<NoInfer<Name>, unknown>,
  labels: Record<Name, string>,
): string[] {
  return (Object.keys(labels) as Name[]).flatMap((name) => {
    const [storedText, editedText] = [stored[name], edited[name]].map(formatValue);
    return storedText === editedText ? [] : `${labels[name]} from ${storedText} to ${editedText}`;
  });
}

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
