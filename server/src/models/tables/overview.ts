import type { LookupReport } from '@coilside/domain';
import type { LookupOutcome } from '@coilside/domain/admin';
import type { Generated, JSONColumnType } from 'kysely';

export interface OverviewTables {
  lookupCounts: {
    kind: LookupReport['kind'];
    date: string;
    storeId: string;
    key: string;
    text: string;
    answers: JSONColumnType<Record<string, string>>;
    outcome: LookupOutcome;
    count: Generated<number>;
  };
  staleStockEmails: { storeCode: string; email: string };
}
