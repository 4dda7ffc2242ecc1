import { formatTimeRange, type StoreHours, WEEKDAY_NAMES } from '@coilside/domain';
import type { StoreDetail, StoreEdit } from '@coilside/domain/admin';
import { createNotFoundError } from '../../ApiError';
import { findStoreDetail, lockStoreDetail, updateStore } from '../../models/managedStores';
import { runAuditedChange } from './audit';
import { describeChangedFields, summarizeChanges } from './changeSummaries';
import type { AdminContext } from './context';
import { addVersion, assertVersion } from './versions';

const FIELD_LABELS = {
  phone: 'phone',
  afterHoursPhone: 'after-hours phone',
  curbsideEnabled: 'curbside',
  pickupNote: 'pickup note',
  elevationFt: 'elevation',
};

function describeChangedHours(storedHours: StoreHours[], editedHours: StoreHours[]): string[] {
  return WEEKDAY_NAMES.flatMap((dayName, index) => {
    const [storedText, editedText] = [storedHours, editedHours].map((hours) =>
      formatTimeRange(hours.find(({ day }) => day === index)),
    );
    return storedText === editedText ? [] : `${dayName} from ${storedText} to ${editedText}`;
  });
}

export async function getStoreDetail({ database }: AdminContext, storeId: string): Promise<StoreDetail> {
  const store = await findStoreDetail(database, storeId);
  if (!store) throw createNotFoundError('Store', storeId);
  return addVersion(store);
}

export async function editStore(
  context: AdminContext,
  storeId: string,
  { version, ...values }: StoreEdit,
): Promise<StoreDetail> {
  const result = await runAuditedChange(
    context,
    async (database) => {
      const stored = await lockStoreDetail(database, storeId);
      if (!stored) throw createNotFoundError('Store', storeId);
      assertVersion(addVersion(stored), version);
      await updateStore(database, storeId, values);
      return { stored, edited: await getStoreDetail({ ...context, database }, storeId) };
    },
    ({ stored, edited }) =>
      summarizeChanges(`store ${stored.name}`, [
        ...describeChangedFields(stored, edited, FIELD_LABELS),
        ...describeChangedHours(stored.hours, edited.hours),
      ]),
  );
  return result.edited;
}
