import type { ImportJob, ImportKind, ImportState, ServiceName } from '@coilside/domain/admin';
import type { ColumnType, Generated, JSONColumnType } from 'kysely';

/** A JSON column that an insert may leave out. */
type OptionalJson<Value> = ColumnType<Value, string | null | undefined, string | null>;

export interface AdminTables {
  importMappings: { kind: ImportKind; name: string; mapping: JSONColumnType<object> };
  auditEntries: {
    id: Generated<string>;
    actor: string | null;
    summary: string;
    createdAt: Generated<string>;
  };
  distributor: {
    name: string | null;
    logoFileName: string | null;
    supportUrl: string | null;
    privacyUrl: string | null;
  };
  imports: {
    id: Generated<string>;
    kind: ImportKind;
    fileName: string;
    actor: string | null;
    state: ImportState;
    version: Generated<number>;
    uploadKey: Generated<string>;
    settings: OptionalJson<ImportJob['settings']>;
    mappingName: string | null;
    progress: OptionalJson<ImportJob['progress']>;
    preview: OptionalJson<ImportJob['preview']>;
    summary: OptionalJson<ImportJob['summary']>;
    counts: OptionalJson<ImportJob['counts']>;
    refusal: OptionalJson<ImportJob['refusal']>;
    missingPaths: OptionalJson<string[]>;
    heartbeatAt: string | null;
    attemptCount: Generated<number>;
    updatedAt: Generated<string>;
  };
  serviceCalls: { name: ServiceName; calledAt: string; error: string | null };
  managers: { email: string };
  staffRevocations: { email: string; storeId: string };
}
