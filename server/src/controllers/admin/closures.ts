import {
  formatCalendarDate,
  formatTimeRange,
  getCalendarDate,
  type List,
  type StoreQuery,
} from '@coilside/domain';
import type { ClosureEdit, ManagedClosure, NewClosure } from '@coilside/domain/admin';
import { compact } from 'es-toolkit';
import { ApiError, createNotFoundError } from '../../ApiError';
import type { Database } from '../../database/connection';
import {
  type ClosureRow,
  deleteClosure,
  findClosureById,
  findClosureByKey,
  insertClosure,
  lockClosures,
  selectClosuresFrom,
  updateClosure,
} from '../../models/managedStores';
import { selectStores } from '../../models/stores';
import { runAuditedChange } from './audit';
import type { ManagerContext } from './context';
import { assertIdsExist } from './references';
import { addVersion, assertVersion } from './versions';

/** Returns the earliest date that is today at some store. */
async function getEarliestLocalDate({ database, clock }: ManagerContext): Promise<string> {
  const now = clock.getTime();
  const dates = (await selectStores(database)).map(({ timeZone }) => getCalendarDate(now, timeZone));
  return dates.sort()[0] ?? getCalendarDate(now);
}

function describeClosure({ date, storeName, name, hours }: ClosureRow): string {
  return compact([formatCalendarDate(date), storeName ?? 'all stores', name, formatTimeRange(hours)]).join(
    ' · ',
  );
}

function createDateError(status: number, code: string, message: string): ApiError {
  return new ApiError(status, code, message, { errors: [{ path: 'date', message: 'Choose another date' }] });
}

async function loadClosure(database: Database, closureId: string): Promise<ClosureRow> {
  const closure = await findClosureById(database, closureId);
  if (!closure) throw createNotFoundError('Closure', closureId);
  return closure;
}

async function assertClosureAllowed(
  context: ManagerContext,
  values: NewClosure,
  closureId?: string,
): Promise<void> {
  const dateText = formatCalendarDate(values.date);
  if (values.date < (await getEarliestLocalDate(context)))
    throw createDateError(422, 'date_passed', `${dateText} has passed.`);
  await assertIdsExist(context.database, 'stores', compact([values.storeId]));
  const other = await findClosureByKey(context.database, values);
  if (other && other.id !== closureId) {
    throw createDateError(
      409,
      'closure_exists',
      `${dateText} already has a closure for ${other.storeName ?? 'all stores'}.`,
    );
  }
}

/** With `storeId`, leaves out the closures of other single stores. */
export async function listClosures(
  context: ManagerContext,
  { storeId }: StoreQuery,
): Promise<List<ManagedClosure>> {
  const closures = await selectClosuresFrom(context.database, await getEarliestLocalDate(context));
  return {
    items: closures.filter((closure) => !storeId || (closure.storeId ?? storeId) === storeId).map(addVersion),
  };
}

export async function createClosure(context: ManagerContext, values: NewClosure): Promise<void> {
  await runAuditedChange(
    context,
    async (database) => {
      await lockClosures(database);
      await assertClosureAllowed({ ...context, database }, values);
      return loadClosure(database, await insertClosure(database, values));
    },
    (closure) => `Added closure ${describeClosure(closure)}`,
  );
}

export async function editClosure(
  context: ManagerContext,
  closureId: string,
  { version, ...values }: ClosureEdit,
): Promise<void> {
  await runAuditedChange(
    context,
    async (database) => {
      await lockClosures(database);
      const stored = await loadClosure(database, closureId);
      assertVersion(addVersion(stored), version);
      await assertClosureAllowed({ ...context, database }, values, closureId);
      await updateClosure(database, closureId, values);
      return [stored, await loadClosure(database, closureId)].map(describeClosure);
    },
    ([storedText, editedText]) =>
      storedText === editedText ? null : `Changed closure ${storedText} to ${editedText}`,
  );
}

export async function removeClosure(context: ManagerContext, closureId: string): Promise<void> {
  await runAuditedChange(
    context,
    async (database) => {
      await lockClosures(database);
      const stored = await loadClosure(database, closureId);
      await deleteClosure(database, closureId);
      return stored;
    },
    (closure) => `Removed closure ${describeClosure(closure)}`,
  );
}
