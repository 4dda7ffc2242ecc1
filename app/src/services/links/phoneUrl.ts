/** Builds a `tel:` URL. An extension such as "x12" is dialed after a pause. */
export function buildPhoneUrl(phone: string): string {
  const dialStrings = phone.split(/x/i).map((part) => part.replace(/[^\d+]/g, ''));
  return `tel:${dialStrings.filter(Boolean).join(',')}`;
}
