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
  const response = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined;
  const hasOutcome = response?.questions.length === 0 || response?.status === 'not_found';

  const reportOnce = useStableCallback(() => {
    if (!request || !response || reportedKeyRef.current === lookupKey) return;
    reportedKeyRef.current = lookupKey;
    reportLookup({ kind: 'compressor', query: request });
  });

  useEffect(() => {
    if (hasOutcome) reportOnce();
  }, [hasOutcome, lookupKey, reportOnce]);
  useEffect(() => reportOnce, [reportOnce]);
}
