export interface Size {
  width: number;
  height: number;
}

/** An aiming frame, centered in the camera's view. */
export interface Framing {
  viewSize: Size;
  frameSize: Size;
}

export interface Crop extends Size {
  originX: number;
  originY: number;
}

const MAX_SCAN_FRAME_WIDTH = 420;
const SCAN_FRAME_ASPECT_RATIO = 4 / 3;
/** A photo also keeps some of what surrounds the frame, since the tap on the shutter moves the phone. */
const CROP_MARGIN_RATIO = 1.15;

export function getScanFrameSize(viewSize: Size): Size {
  const width = Math.min(viewSize.width * 0.8, MAX_SCAN_FRAME_WIDTH);
  return { width, height: Math.min(width / SCAN_FRAME_ASPECT_RATIO, viewSize.height * 0.55) };
}

/** Returns the pixels of an image that are in the frame, when the image is scaled to cover the view. */
export function calculateCrop(imageSize: Size, { viewSize, frameSize }: Framing): Crop {
  const scale =
    CROP_MARGIN_RATIO * Math.min(imageSize.width / viewSize.width, imageSize.height / viewSize.height);
  const width = Math.min(Math.round(frameSize.width * scale), imageSize.width);
  const height = Math.min(Math.round(frameSize.height * scale), imageSize.height);
  return {
    originX: Math.floor((imageSize.width - width) / 2),
    originY: Math.floor((imageSize.height - height) / 2),
    width,
    height,
  };
}
