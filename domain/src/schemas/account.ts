import { z } from 'zod';
import { createTextSchema, idSchema, MAX_QUERY_LENGTH, pageQuerySchema, timestampSchema } from './common';
import { contactDetailsSchema } from './user';

export const accountNoSchema = createTextSchema(40).toUpperCase().min(1, 'Enter your account number');

/** Staff need the name and phone number to confirm that the user works for the account's company. */
export const accountRequestFormSchema = z.object({
  customerAccountNo: accountNoSchema,
  name: contactDetailsSchema.shape.name,
  phone: contactDetailsSchema.shape.phone.min(1, 'Enter a number that the store can call'),
});

/** `name` and `phone` are stored in the user's profile. */
export const selectAccountSchema = accountRequestFormSchema.partial({ name: true, phone: true });
export type SelectAccountRequest = z.infer<typeof selectAccountSchema>;

/** An account that the user may pick without waiting for approval. */
export const customerAccountSchema = z.object({ accountNo: z.string(), name: z.string() });
export type CustomerAccount = z.infer<typeof customerAccountSchema>;

const accountUserSchema = z.object({
  userId: idSchema,
  email: z.string(),
  name: z.string().nullable(),
  phone: z.string().nullable(),
  accountNo: z.string(),
});

/** A pending request, as staff see it. */
export const accountRequestSchema = accountUserSchema.extend({
  id: idSchema,
  /** Null when no account has `accountNo`; such a request can only be declined. */
  accountName: z.string().nullable(),
  /** True when this email's access to the account was revoked; approval lifts the revocation. */
  wasRevoked: z.boolean(),
  createdAt: timestampSchema,
});
export type AccountRequest = z.infer<typeof accountRequestSchema>;

export const accountDecisionSchema = z.object({ decision: z.enum(['approve', 'decline']) });
export type AccountDecision = z.infer<typeof accountDecisionSchema>['decision'];

/** A user who has access to an account, as staff see it. */
export const accountMemberSchema = accountUserSchema.extend({ accountName: z.string() });
export type AccountMember = z.infer<typeof accountMemberSchema>;

export const accountMemberQuerySchema = pageQuerySchema.extend({
  q: createTextSchema(MAX_QUERY_LENGTH).default(''),
});
export type AccountMemberQuery = z.infer<typeof accountMemberQuerySchema>;

export const revokeAccessSchema = z.object({ userId: idSchema, accountNo: accountNoSchema });
export type RevokeAccessRequest = z.infer<typeof revokeAccessSchema>;
