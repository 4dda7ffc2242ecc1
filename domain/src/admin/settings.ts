import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../schemas/common';
import { changeSourceSchema, textPageQuerySchema, versionSchema } from './common';
import { storedFileNameSchema } from './files';

const MAX_URL_LENGTH = 500;
const CONTACT_URL_PATTERN = /^(mailto:[^\s@]+@[^\s@]+|tel:\+?[\d().-]{7,})$/;

function isWebUrl(text: string): boolean {
  return /^https?:\/\/\S+$/.test(text) && z.httpUrl().safeParse(text).success;
}

export const distributorSettingsSchema = z.object({
  /** Null selects the server's DISTRIBUTOR_NAME. */
  name: createTextSchema(80).regex(/^.+$/, 'Enter the name on one line').nullable(),
  logoFileName: storedFileNameSchema.nullable(),
  supportUrl: createTextSchema(MAX_URL_LENGTH)
    .refine(
      (url) => isWebUrl(url) || CONTACT_URL_PATTERN.test(url),
      'Enter a link like https://example.com/help, mailto:help@example.com or tel:214-555-0142',
    )
    .nullable(),
  privacyUrl: createTextSchema(MAX_URL_LENGTH)
    .refine(isWebUrl, 'Enter a link like https://example.com/privacy')
    .nullable(),
  version: versionSchema,
});
export type DistributorSettings = z.infer<typeof distributorSettingsSchema>;

export const distributorSettingsResponseSchema = distributorSettingsSchema.extend({
  /** The server's DISTRIBUTOR_NAME. */
  defaultName: z.string(),
});
export type DistributorSettingsResponse = z.infer<typeof distributorSettingsResponseSchema>;

export const serviceStatusSchema = z.object({
  name: z.enum(['mail', 'warranty', 'push_webhook', 'order_webhook']),
  /** Null when the server's settings do not name the service. */
  host: z.string().nullable(),
  /** The time of the latest call, to the minute. */
  calledAt: timestampSchema.nullable(),
  /** Why that call failed, if it did. */
  error: z.string().nullable(),
  /** The deliveries that failed and will be tried again. */
  retryCount: z.int(),
});
export type ServiceStatus = z.infer<typeof serviceStatusSchema>;
export type ServiceName = ServiceStatus['name'];

export const auditEntrySchema = z.object({
  id: idSchema,
  /** The manager's email, or null for the command line. */
  actor: z.string().nullable(),
  summary: z.string(),
  createdAt: timestampSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditQuerySchema = textPageQuerySchema.extend({ source: changeSourceSchema.optional() });
export type AuditQuery = z.infer<typeof auditQuerySchema>;
