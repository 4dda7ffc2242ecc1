import { z } from 'zod';
import { emailSchema } from '../schemas/user';

export const emailParamsSchema = z.object({ email: emailSchema });

/** `name` is null until the person enters one in the app. */
export const managerSchema = z.object({ email: z.string(), name: z.string().nullable() });
export type Manager = z.infer<typeof managerSchema>;
