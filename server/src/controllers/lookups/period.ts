import { getCalendarDate, getPromotionAudience } from '@coilside/domain';
import type { PeriodQuery } from '@coilside/domain/admin';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import type { ServerContext } from '../../context';
import type { Period } from '../../models/activity';
import { selectStores } from '../../models/stores';

function addCalendarDays(calendarDate: string, dayCount: number): string {
  return getCalendarDate(addDays(parseISO(calendarDate), dayCount));
}

/** Returns the `dayCount` days that end today. Every count uses the time zone of most stores, so that stores add up. */
export async function getPeriod(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  { dayCount, storeId }: PeriodQuery,
): Promise<Period> {
  const { timeZone } = getPromotionAudience(await selectStores(database), null);
  const lastDate = getCalendarDate(clock.getTime(), timeZone);
  return { firstDate: addCalendarDays(lastDate, 1 - dayCount), lastDate, timeZone, storeId };
}

export function shiftPeriod(period: Period, dayCount: number): Period {
  return {
    ...period,
    firstDate: addCalendarDays(period.firstDate, dayCount),
    lastDate: addCalendarDays(period.lastDate, dayCount),
  };
}
