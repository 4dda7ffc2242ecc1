import { z } from 'zod';
import { phaseSchema } from './compressor';

export const PHOTO_CONTENT_TYPES: readonly string[] = ['image/jpeg', 'image/png', 'image/webp'];
export const MAX_PHOTO_MEGABYTES = 10;
export const MAX_PHOTO_BYTE_COUNT = MAX_PHOTO_MEGABYTES * 1024 * 1024;
export const MAX_PHOTO_MEGAPIXELS = 50;
export const MAX_PHOTO_PIXEL_COUNT = MAX_PHOTO_MEGAPIXELS * 1_000_000;
/** A photo is reduced to this many pixels on its longer side before it is read or stored. */
export const REDUCED_PHOTO_SIZE = 1600;

const pointSchema = z.object({ x: z.number(), y: z.number() });
export type Point = z.infer<typeof pointSchema>;

/** Clockwise from the top left of the text as it is read. In a response, fractions of the photo's width and height. */
const quadSchema = z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]).meta({ id: 'Quad' });
export type Quad = z.infer<typeof quadSchema>;

const nameplateFieldSchema = z.enum(['model', 'serial', 'voltage', 'phase', 'refrigerant', 'lra']);
export type NameplateField = z.infer<typeof nameplateFieldSchema>;

const uncertainCharacterSchema = z.object({
  /** An index into the first model candidate, or into the serial. */
  index: z.int(),
  /** The character at `index` first. A single option means that no other reading is known. */
  options: z.array(z.string()),
  /** The options differ in voltage or phase, and the printed supply does not settle it: preselect none. */
  decidesSupply: z.boolean(),
  corners: quadSchema.nullable(),
});
export type UncertainCharacter = z.infer<typeof uncertainCharacterSchema>;

export const nameplateReadingSchema = z
  .object({
    /** `unit` is any equipment but a compressor. Null when the plate does not tell. */
    kind: z.enum(['compressor', 'unit']).nullable(),
    model: z.object({
      /** Best first. Empty for an unreadable photo. */
      candidates: z.array(z.string()),
      /** Every character of the first candidate is certain, and the printed supply agrees with its code. */
      isConfident: z.boolean(),
      uncertainCharacters: z.array(uncertainCharacterSchema),
    }),
    serial: z.string().nullable(),
    uncertainSerialCharacters: z.array(uncertainCharacterSchema),
    /** The 60 Hz rating, as `GET /crossref` takes it. */
    voltage: z.string().nullable(),
    phase: phaseSchema.nullable(),
    refrigerant: z.string().nullable(),
    lra: z.number().nullable(),
    /** Where each value is printed. */
    regions: z.array(z.object({ field: nameplateFieldSchema, corners: quadSchema })),
    /** All text from top to bottom, then the barcodes, which have no corners. */
    lines: z.array(z.object({ text: z.string(), corners: quadSchema.nullable() })),
  })
  .meta({ id: 'NameplateReading' });
export type NameplateReading = z.infer<typeof nameplateReadingSchema>;
