import { z } from 'zod';

/** Identifies the values that a form was opened with. A write with an outdated one gets 409 `version_conflict`. */
export const versionSchema = z.string().max(64);

export const countSchema = z.object({ count: z.int() });
