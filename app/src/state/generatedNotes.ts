import { KIT_REQUEST_PREFIX } from '@coilside/domain';
import { difference } from 'es-toolkit';

/** The beginnings of the lines that the app, not the user, writes into the order's note. */
export const NOTE_PREFIXES = {
  kitRequest: KIT_REQUEST_PREFIX,
  repeatedRequest: 'For another kit:',
  warrantyClaim: 'Compressor under warranty:',
};

export function listGeneratedLines(note: string): string[] {
  const prefixes = Object.values(NOTE_PREFIXES);
  return note.split('\n').filter((line) => prefixes.some((prefix) => line.startsWith(prefix)));
}

/** Removes the generated lines that `orderNote` has, so that the next order does not repeat a request or a claim. */
export function omitOrderedNotes(cartNote: string, orderNote: string): string {
  return difference(cartNote.split('\n'), listGeneratedLines(orderNote)).join('\n');
}
