import { KIT_REQUEST_PREFIX } from '@coilside/domain';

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
