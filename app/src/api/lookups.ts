import type { LookupReport } from '@coilside/domain';
import { noop } from 'es-toolkit';
import { useApi } from '../context/RuntimeContext';
import { noContentSchema } from './client';

/** Returns a function that has a lookup counted. A failed report is dropped, since a retry could count it twice. */
export function useReportLookup(): (report: LookupReport) => void {
  const api = useApi();
  return (report) => void api.post('/lookups', noContentSchema, { body: report }).catch(noop);
}
