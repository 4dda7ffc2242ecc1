import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from './common';

export const unitsSchema = z.enum(['imperial', 'metric']);
export type Units = z.infer<typeof unitsSchema>;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Use 254 characters or fewer')
  .regex(z.regexes.email, 'Enter an email like name@company.com');

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    name: z.string().nullable(),
    phone: z.string().nullable(),
    customerAccountNo: z.string().nullable(),
    /** Null until `accountStatus` is `approved`, so that a request does not reveal whether a number exists. */
    accountName: z.string().nullable(),
    accountStatus: z.enum(['none', 'pending', 'approved']),
    /** A second account that waits for approval while an approved one is in use. Release 1.0.0 cached none. */
    pendingAccountNo: z.string().nullable().default(null),
    role: z.enum(['tech', 'staff']),
    /** May use the web admin. Release 1.0.0 cached none. */
    isManager: z.boolean().default(false),
    staffStoreId: idSchema.nullable(),
    defaultStoreId: idSchema.nullable(),
    units: unitsSchema,
    defaultRefrigerant: z.string(),
    /** The device token of the session that made the request. */
    pushToken: z.string().nullable(),
    notifyPromos: z.boolean(),
    /** The app has asked whether to send offers, or the user has set `notifyPromos`. */
    promosAsked: z.boolean().optional(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const contactDetailsSchema = z.object({
  name: createTextSchema(80).min(1, 'Enter your name'),
  phone: createTextSchema(30).regex(
    /^$|^(?=(\D*\d){7})[\d\s().+x-]+$/,
    'Enter a phone number like 214-555-0142',
  ),
});
export type ContactDetails = z.infer<typeof contactDetailsSchema>;

export const updateUserSchema = z
  .strictObject({
    name: contactDetailsSchema.shape.name,
    phone: contactDetailsSchema.shape.phone.nullable(),
    defaultStoreId: idSchema.nullable(),
    units: unitsSchema,
    defaultRefrigerant: createTextSchema(20).min(1),
    pushToken: createTextSchema(1024)
      .min(1)
      .regex(/^[!-~]+$/)
      .nullable(),
    notifyPromos: z.boolean(),
    promosAsked: z.boolean(),
  })
  .partial();
export type UpdateUserRequest = z.infer<typeof updateUserSchema>;

export const SHORT_CODE_LIFETIME_MINUTES = 10;
export const LONG_CODE_DIGIT_COUNT = 16;
/** An email receives at most one long code in this time, and the code stays valid for at least as long. */
export const LONG_CODE_INTERVAL_MINUTES = 5;

export const requestCodeSchema = z.object({
  email: emailSchema,
  isLong: z.boolean().optional().describe("Emails a 16-digit code, to which the email's limits do not apply"),
});
export type RequestCodeRequest = z.infer<typeof requestCodeSchema>;

/** Returns the time after its email for which a code is sure to work. */
export function getCodeLifetimeMinutes({ isLong }: Pick<RequestCodeRequest, 'isLong'>): number {
  return isLong ? LONG_CODE_INTERVAL_MINUTES : SHORT_CODE_LIFETIME_MINUTES;
}

/** `sentAt` is in epoch milliseconds. */
export function hasCodeExpired(request: Pick<RequestCodeRequest, 'isLong'>, sentAt: number): boolean {
  return Date.now() - sentAt >= getCodeLifetimeMinutes(request) * 60_000;
}

export const verifyCodeSchema = z.object({
  email: emailSchema,
  // A code that is copied from an email often has spaces around or inside it.
  code: z
    .string()
    .overwrite((text) => text.replace(/\s/g, ''))
    .regex(/^(\d{6}|\d{16})$/, 'Enter all the digits from the email'),
});
export type VerifyCodeRequest = z.infer<typeof verifyCodeSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  user: userSchema,
  /** True when this sign-in created the user. */
  isNewUser: z.boolean().optional(),
});
export type Session = z.infer<typeof sessionSchema>;
