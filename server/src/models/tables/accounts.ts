import type { NotificationTarget, Units } from '@coilside/domain';
import type { ColumnType, Generated, GeneratedAlways, JSONColumnType } from 'kysely';
import type { Timestamp } from './columnTypes';

export interface AccountTables {
  accounts: {
    id: GeneratedAlways<string>;
    accountNo: string;
    name: string;
    discountPercent: ColumnType<string, number | undefined, number>;
    closed: Generated<boolean>;
  };
  accountContacts: { email: string; accountId: string };
  accountPrices: { accountId: string; productId: string; priceCents: number };
  accountRequests: {
    id: GeneratedAlways<string>;
    userId: string;
    accountNo: string;
    status: 'pending' | 'approved';
    createdAt: Timestamp;
  };
  accountRevocations: { email: string; accountId: string };
  accountAccess: { userId: GeneratedAlways<string>; accountId: GeneratedAlways<string> };
  staffMembers: { email: string; storeId: string };
  users: {
    id: GeneratedAlways<string>;
    email: string;
    name: string | null;
    phone: string | null;
    customerAccountNo: string | null;
    defaultStoreId: string | null;
    units: Generated<Units>;
    defaultRefrigerant: Generated<string>;
    notifyPromos: Generated<boolean>;
    promosAsked: Generated<boolean>;
    createdAt: Timestamp;
  };
  sessions: { tokenHash: Buffer; userId: string; pushToken: string | null; lastUsedAt: Timestamp };
  signInCodes: {
    email: string;
    address: string;
    codeHash: Buffer;
    attemptCount: number;
    expiresAt: Timestamp;
  };
  longSignInCodes: { email: string; codeHash: Buffer; expiresAt: Timestamp };
  rateLimits: { key: string; points: number; expire: string | null };
  notifications: {
    id: GeneratedAlways<string>;
    userId: string;
    title: string;
    body: string;
    target: JSONColumnType<NotificationTarget | null, string | null>;
    orderState: string | null;
    read: Generated<boolean>;
    createdAt: Generated<string>;
  };
}
