import { z } from 'zod';
import { accountNoSchema } from '../schemas/account';
import { createTextSchema, idSchema } from '../schemas/common';
import { emailSchema } from '../schemas/user';
import { versionSchema } from './common';

export const emailParamsSchema = z.object({ email: emailSchema });

/** `name` is null until the person enters one in the app. */
export const managerSchema = z.object({ email: z.string(), name: z.string().nullable() });
export type Manager = z.infer<typeof managerSchema>;

const storeIdSchema = z.string().min(1, 'Choose a store').pipe(idSchema);

export const newStaffMemberSchema = z.object({ email: emailSchema, storeId: storeIdSchema });
export type NewStaffMember = z.infer<typeof newStaffMemberSchema>;

export const staffMoveSchema = z.object({ storeId: storeIdSchema, version: versionSchema });
export type StaffMove = z.infer<typeof staffMoveSchema>;

export const staffMemberSchema = managerSchema.extend({
  storeId: idSchema,
  storeCode: z.string(),
  storeName: z.string(),
  /** A revoked person has no staff access, and imports ignore the email. */
  isRevoked: z.boolean(),
  version: versionSchema,
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

const DISCOUNT_MESSAGE = 'Enter a number from 0 to 100';

export const newAccountSchema = z.object({
  accountNo: z.string().trim().min(1, 'Enter the account number').pipe(accountNoSchema),
  name: createTextSchema(200).min(1, 'Enter the name'),
  discountPercent: z.number(DISCOUNT_MESSAGE).min(0, DISCOUNT_MESSAGE).max(100, DISCOUNT_MESSAGE),
});
export type NewAccount = z.infer<typeof newAccountSchema>;

export const accountEditSchema = newAccountSchema
  .omit({ accountNo: true })
  .extend({ closed: z.boolean(), version: versionSchema });
export type AccountEdit = z.infer<typeof accountEditSchema>;

export const accountSummarySchema = z.object({
  id: idSchema,
  accountNo: z.string(),
  name: z.string(),
  discountPercent: z.number(),
  closed: z.boolean(),
});
export type AccountSummary = z.infer<typeof accountSummarySchema>;

const membershipSchema = managerSchema.extend({
  /** A `contact` comes from an import or a manager; the others began as the person's own request. */
  status: z.enum(['contact', 'approved', 'pending', 'revoked']),
});
export type Membership = z.infer<typeof membershipSchema>;

export const accountDetailSchema = accountSummarySchema.extend({
  version: versionSchema,
  members: z.array(membershipSchema),
});
export type AccountDetail = z.infer<typeof accountDetailSchema>;

export const memberParamsSchema = z.object({ id: idSchema, email: emailSchema });
export type MemberParams = z.infer<typeof memberParamsSchema>;
