import type { Generated, JSONColumnType } from 'kysely';

export interface AdminTables {
  importMappings: { kind: string; name: string; mapping: JSONColumnType<object> };
  auditEntries: {
    id: Generated<string>;
    actor: string | null;
    summary: string;
    createdAt: Generated<string>;
  };
  managers: { email: string };
  staffRevocations: { email: string; storeId: string };
}
