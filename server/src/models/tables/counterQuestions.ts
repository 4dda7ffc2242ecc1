import type { CrossRefQuery } from '@coilside/domain';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from './columnTypes';

export interface CounterQuestionTables {
  counterQuestions: {
    id: GeneratedAlways<string>;
    userId: string;
    accountId: string;
    storeId: string;
    requestHash: string;
    lookup: CrossRefQuery;
    warrantySerial: string | null;
    photo: Buffer | null;
    version: Generated<number>;
    createdAt: Timestamp;
    repliedAt: Timestamp | null;
    replyProductId: string | null;
    replyNote: Generated<string>;
  };
}
