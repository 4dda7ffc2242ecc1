import { normalizePartNumber } from '@coilside/domain';
import { z } from 'zod';
import { JPEG_URI_PREFIX, type Photo } from '../services/camera/photo';
import { createPersistedStore } from './createPersistedStore';

export interface NameplatePhoto extends Photo {
  /** In epoch milliseconds. It also identifies the photo. */
  takenAt: number;
}

interface NameplatePhotoState {
  photo: NameplatePhoto | null;
  /** The model that was looked up from `photo`, normalized. Empty for a search by specs, and null before either. */
  plateKey: string | null;
}

/** After this time, a lookup of the same model is probably for another job. */
const MAX_ATTACHMENT_AGE_MS = 4 * 60 * 60_000;

/** Holds only the latest photo. It is stored because a phone may close the app while the user fetches a sign-in code. */
export const useNameplatePhotoStore = createPersistedStore<NameplatePhotoState>({
  name: 'nameplatePhoto',
  label: 'the photo',
  version: 1,
  initialState: { photo: null, plateKey: null },
  fieldSchemas: {
    photo: z
      .object({
        uri: z.string().startsWith(JPEG_URI_PREFIX),
        width: z.number(),
        height: z.number(),
        takenAt: z.number(),
      })
      .nullable(),
    plateKey: z.string().nullable(),
  },
  clearUserData: () => ({ photo: null, plateKey: null }),
});

export function saveNameplatePhoto(photo: Photo): void {
  useNameplatePhotoStore.setState({ photo: { ...photo, takenAt: Date.now() }, plateKey: null });
}

/** Attaches the photo to the lookups of `plateText`, or to none. */
export function attachPhoto(plateText: string | null): void {
  useNameplatePhotoStore.setState({ plateKey: plateText && normalizePartNumber(plateText) });
}

export function useAttachedPhoto(plateText: string, now: Date): NameplatePhoto | null {
  return useNameplatePhotoStore(({ photo, plateKey }) =>
    photo &&
    plateKey === normalizePartNumber(plateText) &&
    now.getTime() - photo.takenAt < MAX_ATTACHMENT_AGE_MS
      ? photo
      : null,
  );
}
