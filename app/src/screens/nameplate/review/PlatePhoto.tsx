import type { NameplateReading, Point, Quad } from '@coilside/domain';
import {
  createRectangle,
  interpolateQuad,
  mapQuad,
  measureBounds,
  measureDirection,
  measureQuad,
  rotatePoint,
} from '@coilside/domain/nameplate';
import { clamp, minBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { useIsKeyboardVisible } from '../../../components';
import { THEMES } from '../../../constants/theme';
import { ZoomablePhoto } from '../../../features/photo/ZoomablePhoto';
import type { Size } from '../../../services/camera/frames';
import type { Photo } from '../../../services/camera/photo';
import type { PlateForm } from './usePlateForm';

interface PlatePhotoProps {
  photo: Photo;
  reading: NameplateReading | undefined;
  form: PlateForm;
  onPressLine: (text: string) => void;
}

/** A gloved tap this many points from a line's middle still means that line. */
const MAX_TAP_DISTANCE = 40;
const MARK_MARGIN = 2;
const MAX_PHOTO_HEIGHT = 340;
/** The marks lie on the photo, which does not change with the theme. */
const { colors: MARK_COLORS } = THEMES.light.page;

function scaleQuad(quad: Quad, { width, height }: Size): Quad {
  return mapQuad(quad, ({ x, y }) => ({ x: x * width, y: y * height }));
}

function addMargin(quad: Quad): Quad {
  const { width, height } = measureQuad(quad);
  const [x, y] = [MARK_MARGIN / Math.max(width, 1), MARK_MARGIN / Math.max(height, 1)];
  return mapQuad(createRectangle(-x, -y, 1 + x, 1 + y), (point) => interpolateQuad(quad, point));
}

function measureLineDistance(quad: Quad, point: Point): number {
  const direction = measureDirection([quad]);
  const { left, top, right, bottom } = measureBounds(quad, direction);
  const { x, y } = rotatePoint(point, -direction);
  const distance = Math.hypot(x - clamp(x, left, right), y - (top + bottom) / 2);
  return distance <= Math.max(MAX_TAP_DISTANCE, (bottom - top) / 2) ? distance : Infinity;
}

/** The photo, with a mark on each value and uncertain character. */
export function PlatePhoto({ photo, reading, form, onPressLine }: PlatePhotoProps): ReactElement {
  const heightRatio = useIsKeyboardVisible() ? 0.2 : 0.26;
  const height = Math.min(useWindowDimensions().height * heightRatio, MAX_PHOTO_HEIGHT);
  const marks = [
    ...(reading?.regions ?? []).flatMap(({ field, corners }) =>
      form.isEdited(field) ? [] : [{ corners, color: MARK_COLORS.info }],
    ),
    ...Object.values(form.choices)
      .flat()
      .flatMap(({ corners }) => (corners ? [{ corners, color: MARK_COLORS.accent }] : [])),
  ];

  function handlePress(point: Point, size: Size): void {
    const distances = (reading?.lines ?? []).map(({ text, corners }) => ({
      text,
      distance: corners ? measureLineDistance(scaleQuad(corners, size), point) : Infinity,
    }));
    const nearestLine = minBy(distances, ({ distance }) => distance);
    if (nearestLine && nearestLine.distance < Infinity) onPressLine(nearestLine.text);
  }

  function renderMarks(size: Size): ReactElement {
    return (
      <Svg {...size} aria-hidden>
        {marks.map(({ corners, color }, index) => (
          <Polygon
            key={index}
            points={addMargin(scaleQuad(corners, size))
              .map(({ x, y }) => `${x},${y}`)
              .join(' ')}
            fill="none"
            stroke={color}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    );
  }

  return (
    <ZoomablePhoto
      photo={photo}
      height={height}
      renderOverlay={renderMarks}
      onPressPoint={reading && handlePress}
    />
  );
}
