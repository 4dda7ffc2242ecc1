const HAS_TORCH_KEY = 'coilside.hasTorch';

// The DOM types omit the `torch` member of the MediaStream Image Capture specification.
declare global {
  interface MediaTrackCapabilities {
    torch?: boolean;
  }
  interface MediaTrackConstraintSet {
    torch?: boolean;
  }
}

/** Opens the rear camera, else any camera. */
export async function openCameraTrack(): Promise<MediaStreamTrack> {
  // The default of 640 x 480 does not resolve the bars of a long Code 128 serial.
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: 1920, height: 1080 },
  });
  const [track] = stream.getVideoTracks();
  if (!track) throw new Error('getUserMedia returned a stream without a video track');
  return track;
}

/** Call it once `track` is playing: Chromium on Android reports the torch only then. */
export function recordTorchCapability(track: MediaStreamTrack): void {
  localStorage.setItem(HAS_TORCH_KEY, String(Boolean(track.getCapabilities().torch)));
}

/** Only a running track reports its torch. Until one has run, a touch device is assumed to have one. */
export function readTorchCapability(): boolean {
  const recordedValue = localStorage.getItem(HAS_TORCH_KEY);
  if (recordedValue !== null) return recordedValue === 'true';
  return (
    'torch' in navigator.mediaDevices.getSupportedConstraints() && matchMedia('(pointer: coarse)').matches
  );
}
