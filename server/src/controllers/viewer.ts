import type { User } from '@coilside/domain';

/** The authenticated user of a request. */
export interface Viewer {
  user: User;
  /** The approved customer account, which decides prices. */
  accountId: string | null;
  tokenHash: Buffer;
  /** Decides which offers the request's prices include. */
  requestedAt: Date;
}

export type CustomerViewer = Viewer & { accountId: string };
export type StaffViewer = Viewer & { user: { staffStoreId: string } };
