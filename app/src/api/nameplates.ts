import { type NameplateReading, nameplateReadingSchema } from '@coilside/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../context/RuntimeContext';
import { convertToBytes, type Photo } from '../services/camera/photo';
import type { NameplatePhoto } from '../state/nameplatePhoto';
import { selectViewerScope, useSessionStore } from '../state/session';
import type { RequestOptions } from './client';

/** Allows for an upload on one bar, and for the server's queue. */
const PHOTO_TIMEOUT_MS = 75_000;

export function buildPhotoRequest(photo: Photo): RequestOptions {
  return {
    body: convertToBytes(photo),
    headers: { 'Content-Type': 'image/jpeg' },
    timeoutMs: PHOTO_TIMEOUT_MS,
  };
}

/** Reads `photo` once. It waits for a sign-in, and after a failure runs again when the connection returns. */
export function useNameplateReadingQuery(photo: NameplatePhoto): UseQueryResult<NameplateReading> {
  const api = useApi();
  const viewerScope = useSessionStore(selectViewerScope);
  const isSignedIn = useSessionStore(({ user }) => user !== null);
  return useQuery({
    queryKey: ['nameplate', viewerScope, photo.takenAt],
    queryFn: ({ signal }) =>
      api.post('/nameplates/read', nameplateReadingSchema, { ...buildPhotoRequest(photo), signal }),
    enabled: isSignedIn,
    staleTime: Infinity,
    gcTime: 0,
    refetchOnReconnect: true,
    meta: { isPersisted: false, viewerScope },
  });
}
