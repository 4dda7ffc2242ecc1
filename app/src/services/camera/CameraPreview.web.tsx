import { delay } from 'es-toolkit';
import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { takePhoto } from './browserPhotos';
import { openCameraTrack, recordTorchCapability } from './browserStream';
import type { CameraPreviewProps } from './CameraProvider';

const DECODE_INTERVAL_MS = 150;
const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/**
 * Replaces expo-camera's web view, which has no resolution setting, hides the track's capabilities, and
 * leaves the camera running when it is unmounted during startup.
 */
export function CameraPreview({ isTorchOn, onCode, onReady, onFailure }: CameraPreviewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [playingTrack, setPlayingTrack] = useState<MediaStreamTrack | null>(null);
  const emitCode = useEffectEvent((code: string) => onCode?.(code));
  const emitReady = useEffectEvent(onReady);
  const emitFailure = useEffectEvent(onFailure);
  const isDecoding = onCode !== undefined;

  useEffect(() => {
    let isActive = true;
    let track: MediaStreamTrack | undefined;
    async function startCamera(): Promise<void> {
      track = await openCameraTrack();
      const video = videoRef.current;
      if (!isActive || !video) return track.stop();
      track.onended = () => emitFailure('camera');
      video.srcObject = new MediaStream([track]);
      await video.play();
      if (!isActive) return;
      recordTorchCapability(track);
      setPlayingTrack(track);
      emitReady({ takePhoto: (framing) => takePhoto(video, framing) });
    }
    startCamera().catch(() => isActive && emitFailure('camera'));
    return () => {
      isActive = false;
      track?.stop();
    };
  }, []);

  useEffect(() => {
    if (!playingTrack?.getCapabilities().torch) return;
    playingTrack
      .applyConstraints({ advanced: [{ torch: isTorchOn }] })
      .catch(() => isTorchOn && playingTrack.readyState === 'live' && emitFailure('camera'));
  }, [playingTrack, isTorchOn]);

  useEffect(() => {
    if (!isDecoding) return;
    let isActive = true;
    async function decodeFrames(): Promise<void> {
      const decodeFrame = await (await import('./browserDecoder')).createFrameDecoder();
      while (isActive) {
        const video = videoRef.current;
        const code = video && video.readyState >= video.HAVE_CURRENT_DATA && (await decodeFrame(video));
        if (code && isActive) emitCode(code);
        await delay(DECODE_INTERVAL_MS);
      }
    }
    decodeFrames().catch(() => isActive && emitFailure('decoder'));
    return () => {
      isActive = false;
    };
  }, [isDecoding]);

  return <video ref={videoRef} aria-hidden muted playsInline style={VIDEO_STYLE} />;
}
