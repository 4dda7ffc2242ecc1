import { z } from 'zod';
import { createTextSchema, MAX_QUERY_LENGTH, pageQuerySchema } from '../schemas/common';

/** Identifies the values that a form was opened with. A write with an outdated one gets 409 `version_conflict`. */
export const versionSchema = z.string().max(64);

export const countSchema = z.object({ count: z.int() });

export const textPageQuerySchema = pageQuerySchema.extend({
  q: createTextSchema(MAX_QUERY_LENGTH).default(''),
});
export type TextPageQuery = z.infer<typeof textPageQuerySchema>;

/** Who made a change: a manager in the web admin, or the command line. */
export const changeSourceSchema = z.enum(['manager', 'command_line']);
export type ChangeSource = z.infer<typeof changeSourceSchema>;
