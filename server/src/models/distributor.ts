import type { DistributorSettings } from '@coilside/domain/admin';
import type { Database, DatabaseTransaction } from '../database/connection';

type DistributorRow = Omit<DistributorSettings, 'version'>;

const FIELDS = ['name', 'logoFileName', 'supportUrl', 'privacyUrl'] as const;

export function selectDistributor(database: Database): Promise<DistributorRow> {
  return database.selectFrom('distributor').select(FIELDS).executeTakeFirstOrThrow();
}

export function lockDistributor(transaction: DatabaseTransaction): Promise<DistributorRow> {
  return transaction.selectFrom('distributor').select(FIELDS).forUpdate().executeTakeFirstOrThrow();
}

export function updateDistributor(database: Database, values: DistributorRow): Promise<DistributorRow> {
  return database.updateTable('distributor').set(values).returning(FIELDS).executeTakeFirstOrThrow();
}
