import { z } from 'zod';

/** A date input accepts any year, such as 0027 for a typed "27". */
export const editedDateSchema = z.iso
  .date('Enter a date')
  .refine((date) => date >= '2000-01-01', 'Check the year');

/** Chosen when the form for a new record opens, so that a repeated request cannot create a second record. */
export const creationKeySchema = z.string().regex(/^[0-9A-F]{8}$/);
