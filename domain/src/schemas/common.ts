import { z } from 'zod';

export const MAX_QUERY_LENGTH = 100;
export const MAX_PAGE_SIZE = 100;

/** The request header in which the app sends its version. */
export const APP_VERSION_HEADER = 'X-App-Version';
export const APP_VERSION_PATTERN = /^\d+\.\d+\.\d+$/;

export const idSchema = z.string().regex(/^[1-9]\d{0,17}$/, 'Must be an id that the API returned');
export const timestampSchema = z.iso.datetime({ offset: true });
/** A calendar date, `YYYY-MM-DD`, that never shifts with the time zone. */
export const calendarDateSchema = z.iso.date();
export const centsSchema = z.int().min(0).max(2_147_483_647);

/** Trimmed text that PostgreSQL can store: it holds no NUL and no unpaired surrogate. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength} characters or fewer`)
    .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'Remove the unreadable character');
}

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().optional() });
}

export interface List<Item> {
  items: Item[];
  nextCursor?: string;
}

export const idParamsSchema = z.object({ id: idSchema });

export const pageQuerySchema = z.object({
  cursor: idSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(25),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** RFC 9457 problem details. Some values of `code` add members of their own. */
export const problemSchema = z
  .looseObject({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: z.string(),
    detail: z.string(),
    errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
  })
  .meta({ id: 'Problem' });
export type Problem = z.infer<typeof problemSchema>;

export const healthSchema = z.object({ status: z.literal('ok') });
