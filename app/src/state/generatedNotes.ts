import { KIT_REQUEST_PREFIX } from '@coilside/domain';

/** The beginnings of the lines that the app, not the user, writes into the order's note. */
export const NOTE_PREFIXES = {
  kitRequest: KIT_REQUEST_PREFIX,
  repeatedRequest: 'For another kit:',
  warrantyClaim: 'Compressor under warranty:',
};

/** Returns the note that new lines join. An emptied cart drops the generated lines, which were about removed parts. */
export function getRetainedNote({ lines, note }: { lines: readonly unknown[]; note: string }): string {
  if (lines.length > 0) return note;
  const prefixes = Object.values(NOTE_PREFIXES);
  return note
    .split('\n')
    .filter((line) => !prefixes.some((prefix) => line.startsWith(prefix)))
    .join('\n');
}
