import { createTemporaryDatabase } from '@coilside/dev/server/postgres';
import { inject } from 'vitest';

/** Creates a copy of `templateName`, by default the run's empty, migrated database. */
export function createTestDatabase(templateName = inject('templateDatabaseName')) {
  return createTemporaryDatabase(templateName);
}
