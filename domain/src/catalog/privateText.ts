import { compact, uniq } from 'es-toolkit';
import { detectSerial } from '../warranty/serial';
import { classifyText } from './classifyText';

const CONTACT_PATTERN = /\S@|\b\d{3}\D{1,2}\d{3}\D\d{4}\b/;

/** Returns true if `text` holds a labelled serial, an email address or a phone number. No count stores such text. */
export function hasPrivateText(text: string): boolean {
  return CONTACT_PATTERN.test(text) || classifyText(text, 'typed').serial?.isLabelled === true;
}

/** Returns the numbers in `text` that have the form of a serial, as most part numbers do: `HC41TE114`. */
export function listPossibleSerials(text: string): string[] {
  const wordSerials = text.split(/[^a-z\d-]+/i).map(detectSerial);
  return uniq(compact([classifyText(text, 'typed').serial?.serial, ...wordSerials]));
}
