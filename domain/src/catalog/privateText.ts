import { detectSerial } from '../warranty/serial';
import { classifyText } from './classifyText';

const CONTACT_PATTERN = /\S@|\b\d{3}\D{1,2}\d{3}\D\d{4}\b/;

/** Returns true if `text` may hold a serial number, an email address or a phone number. No count stores such text. */
export function hasPrivateText(text: string): boolean {
  return (
    CONTACT_PATTERN.test(text) ||
    classifyText(text, 'typed').serial !== null ||
    text.split(/[^a-z\d-]+/i).some(detectSerial)
  );
}
