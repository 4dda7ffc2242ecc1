import { MAX_PHOTO_MEGABYTES, MAX_PHOTO_MEGAPIXELS } from '@coilside/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner } from '../../../components';
import { useServices } from '../../../context/RuntimeContext';
import type { RunningCamera } from '../../../services/camera/CameraProvider';
import type { Framing } from '../../../services/camera/frames';
import { type Photo, PhotoRefusalError } from '../../../services/camera/photo';
import { saveNameplatePhoto } from '../../../state/nameplatePhoto';

export interface PhotoCapture {
  isPending: boolean;
  failureBanner: ReactNode;
  takePhoto(camera: RunningCamera, framing: Framing): void;
  pickPhoto(): void;
}

const FAILURE_TEXTS = {
  not_image: { title: "That file isn't a photo we can open", message: 'Choose a JPEG, PNG or WebP picture.' },
  too_large: {
    title: 'That photo is too large',
    message: `The limit is ${MAX_PHOTO_MEGABYTES} MB and ${MAX_PHOTO_MEGAPIXELS} megapixels. Crop it, or take a new one.`,
  },
  other: { title: "We didn't get the photo", message: 'Try again.' },
};

/** Gets a photo from the camera or the library, stores it, and calls `onSaved`. */
export function usePhotoCapture(onSaved: () => void): PhotoCapture {
  const { camera, haptics } = useServices();
  // It is given a running promise, because a browser opens its file dialog only directly from a tap.
  const { mutate, isPending, error } = useMutation<Photo | null, Error, Promise<Photo | null>>({
    mutationFn: (request) => request,
    gcTime: 0,
  });

  function handlePhoto(photo: Photo | null): void {
    if (!photo) return;
    saveNameplatePhoto(photo);
    onSaved();
  }

  return {
    isPending,
    failureBanner: error && (
      <Banner tone="danger" {...FAILURE_TEXTS[error instanceof PhotoRefusalError ? error.reason : 'other']} />
    ),
    takePhoto(runningCamera, framing) {
      haptics.playFeedback('selection');
      mutate(runningCamera.takePhoto(framing), { onSuccess: handlePhoto });
    },
    pickPhoto: () => mutate(camera.pickPhoto(), { onSuccess: handlePhoto }),
  };
}
