import { useEffect, useRef } from 'react';
import { useReportLookup } from '../../../api/lookups';
import { useStableCallback } from '../../../components';
import { getLookupKey } from '../../../features/crossref/crossRefParams';
import type { Lookup } from '../../../features/crossref/lookup/useLookup';
import type { CrossRefParams } from '../../../navigation/routes';

/** Reports each plate once: after the server's first answer that is no question, or when the user leaves at one. */
export function useLookupReport(params: CrossRefParams, { request, query }: Lookup): void {
  const reportLookup = useReportLookup();
  const reportedKeyRef = useRef<string>(undefined);
  const lookupKey = getLookupKey(params);
  const status = query.isFetchedAfterMount && query.isSuccess ? query.data.status : undefined;

  const reportOnce = useStableCallback(() => {
    if (!request || !status || reportedKeyRef.current === lookupKey) return;
    reportedKeyRef.current = lookupKey;
    reportLookup({ kind: 'compressor', query: request });
  });

  useEffect(() => {
    if (status !== 'needs_input') reportOnce();
  }, [status, lookupKey, reportOnce]);
  useEffect(() => reportOnce, [reportOnce]);
}
