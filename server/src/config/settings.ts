import { homedir } from 'node:os';
import { resolve } from 'node:path';
import { APP_VERSION_PATTERN, DEFAULT_DISTRIBUTOR_NAME } from '@coilside/domain';
import { pickBy } from 'es-toolkit';
import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

/** fetch refuses a URL with credentials, and quotes it in the error. */
const endpointUrlSchema = httpUrlSchema.refine(
  (url) => !/^\w+:\/\/[^/?#]*@/.test(url),
  'must hold no user name or password',
);

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.union([z.cidrv4(), z.cidrv6()]).refine((subnet) => !subnet.endsWith('/0')),
]);

/** `true` is read as 1 proxy. Passed to Express, it would trust an X-Forwarded-For address that the client made up. */
const trustProxySchema = z.string().transform((text, context): number | string[] => {
  if (/^\d+$/.test(text)) return Number(text);
  const flag = z.stringbool().safeParse(text);
  if (flag.success) return Number(flag.data);
  const addresses = text.trim().split(/[\s,]+/);
  if (z.array(proxyAddressSchema).safeParse(addresses).success) return addresses;
  context.addIssue(
    'must be the number of proxies, or their addresses or subnets, such as 127.0.0.1,10.0.0.0/8',
  );
  return z.NEVER;
});

export const adminSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  /** The default is outside the clone, which an upgrade replaces. */
  FILES_DIRECTORY: z
    .string()
    .default(() => resolve(homedir(), '.local/share/coilside/files'))
    .transform((directory) => resolve(directory)),
});

const WEBHOOK_SETTING_NAMES = ['PUSH_WEBHOOK_URL', 'ORDER_WEBHOOK_URL'] as const;
export type WebhookSettingName = (typeof WEBHOOK_SETTING_NAMES)[number];

const serverFieldsSchema = adminSettingsSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must hold an email address'),
  AUTH_SECRET: z.string().min(32, 'must have 32 characters or more'),
  WARRANTY_API_URL: endpointUrlSchema,
  WARRANTY_API_KEY: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DISTRIBUTOR_NAME: z.string().default(DEFAULT_DISTRIBUTOR_NAME),
  PUSH_WEBHOOK_URL: endpointUrlSchema.optional(),
  ORDER_WEBHOOK_URL: endpointUrlSchema.optional(),
  WEBHOOK_SECRET: z.string().min(16, 'must have 16 characters or more').optional(),
  MIN_APP_VERSION: z.string().regex(APP_VERSION_PATTERN, 'must be a version such as 1.1.0').optional(),
  /** The DSN that the web app was built with; the Content-Security-Policy allows its origin. */
  EXPO_PUBLIC_SENTRY_DSN: httpUrlSchema.optional(),
  TRUST_PROXY: trustProxySchema.default(0),
  /** The default is shorter than the app's 10 s request timeout. */
  DATABASE_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(3600).default(8),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export const serverSettingsSchema = serverFieldsSchema
  .refine((settings) => settings.WEBHOOK_SECRET || !WEBHOOK_SETTING_NAMES.some((name) => settings[name]), {
    path: ['WEBHOOK_SECRET'],
  })
  .refine((settings) => settings.WEBHOOK_SECRET !== settings.AUTH_SECRET, {
    path: ['WEBHOOK_SECRET'],
    message: 'must differ from AUTH_SECRET, because each webhook receiver holds a copy',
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
