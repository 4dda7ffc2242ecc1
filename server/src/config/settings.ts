import { resolve } from 'node:path';
import { pickBy } from 'es-toolkit';
import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

export const adminSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  FILES_DIRECTORY: z
    .string()
    .default('files')
    .transform((directory) => resolve(directory)),
});

export const serverSettingsSchema = adminSettingsSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must hold an email address'),
  AUTH_SECRET: z.string().min(32, 'must have 32 characters or more'),
  WARRANTY_API_URL: httpUrlSchema,
  WARRANTY_API_KEY: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DISTRIBUTOR_NAME: z.string().default('Coilside'),
  PUSH_WEBHOOK_URL: httpUrlSchema.optional(),
  /** The DSN that the web app was built with; the Content-Security-Policy allows its origin. */
  EXPO_PUBLIC_SENTRY_DSN: httpUrlSchema.optional(),
  /** The number of reverse proxies in front of the server. */
  TRUST_PROXY: z.coerce
    .number('must be the number of proxies in front of the server')
    .int()
    .min(0)
    .default(0),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
export type ServerSettings = z.infer<typeof serverSettingsSchema>;

/** Validates `environment`. The error names each bad variable but not its value, which may be a secret. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const result = schema.safeParse(pickBy({ ...environment }, (value) => value !== ''));
  if (result.success) return result.data;
  const messages = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return environment[name] ? `${name}: ${message}` : `${name} is required`;
  });
  throw new Error(`Invalid settings: ${messages.join('; ')}`);
}
