import type { JSONColumnType } from 'kysely';

export interface AdminTables {
  importMappings: { kind: string; name: string; mapping: JSONColumnType<object> };
  staffRevocations: { email: string; storeId: string };
}
