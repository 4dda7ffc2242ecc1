import { z } from 'zod';

/** The distributor's name until a manager or DISTRIBUTOR_NAME sets one. */
export const DEFAULT_DISTRIBUTOR_NAME = 'Coilside';

export const distributorSchema = z.object({
  name: z.string(),
  logoUrl: z.string().nullable(),
  /** An http, https, mailto or tel URL. */
  supportUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
});
export type Distributor = z.infer<typeof distributorSchema>;
