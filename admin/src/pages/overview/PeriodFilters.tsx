import { idSchema, storeSchema } from '@coilside/domain';
import { LOOKUP_RETENTION_DAYS, type PeriodQuery } from '@coilside/domain/admin';
import type { ReactElement } from 'react';
import { Select } from '../../components/form/controls';
import { useApiList } from '../../lib/queries';
import { useUrlParam } from '../../lib/useUrlParam';

const DAY_COUNTS = [7, 30, LOOKUP_RETENTION_DAYS] as const;

/** Reads the values that PeriodFilters keeps in the URL. */
export function usePeriodQuery(): PeriodQuery {
  const [days] = useUrlParam('days');
  const [store] = useUrlParam('store');
  return {
    dayCount: DAY_COUNTS.find((dayCount) => dayCount === Number(days)) ?? DAY_COUNTS[0],
    storeId: idSchema.safeParse(store).data,
  };
}

export function PeriodFilters(): ReactElement {
  const stores = useApiList('/stores', storeSchema).data ?? [];
  const { dayCount, storeId = '' } = usePeriodQuery();
  const [, setDays] = useUrlParam('days');
  const [, setStore] = useUrlParam('store');
  return (
    <>
      <Select
        aria-label="Store"
        className="w-40"
        value={storeId}
        onChange={({ target }) => setStore(target.value)}
      >
        <option value="">All stores</option>
        {stores.map(({ id, name }) => (
          <option key={id} value={id}>
            {name}
          </option>
        ))}
      </Select>
      <Select aria-label="Period" value={dayCount} onChange={({ target }) => setDays(target.value)}>
        {DAY_COUNTS.map((count) => (
          <option key={count} value={count}>
            Last {count} days
          </option>
        ))}
      </Select>
    </>
  );
}
