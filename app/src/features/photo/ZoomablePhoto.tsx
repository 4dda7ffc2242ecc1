import type { Point } from '@coilside/domain';
import { clamp } from 'es-toolkit';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { IconButton, type PanZoomStep, Touchable, usePanZoomGesture } from '../../components';
import { RADIUS, SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import type { Size } from '../../services/camera/frames';

interface ZoomablePhotoProps {
  /** Without its size, the photo is taken to have the shape of the view. */
  photo: { uri: string } & Partial<Size>;
  height: number;
  /** Draws over the photo, whose size on the screen is `size`. */
  renderOverlay?: (size: Size) => ReactNode;
  /** `point` is relative to the photo's top left corner. */
  onPressPoint?: (point: Point, size: Size) => void;
}

/** `x` and `y` are the offset of the photo's center from the view's. */
const FITTED_TRANSFORM = { zoom: 1, x: 0, y: 0 };
const BUTTON_ZOOM = 2.5;
const MAX_ZOOM = 8;

/** Zooms by pinch or, for gloves, a button, and pans by dragging. */
export function ZoomablePhoto({
  photo,
  height,
  renderOverlay,
  onPressPoint,
}: ZoomablePhotoProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const [transform, setTransform] = useState(FITTED_TRANSFORM);
  const pressedPoint = useRef<Point>({ x: 0, y: 0 });
  const aspectRatio = (photo.width ?? width) / (photo.height ?? height);
  const fittedWidth = Math.min(width, height * aspectRatio);

  function limitTransform({ zoom, x, y }: typeof transform): typeof transform {
    const maxX = Math.max(0, (fittedWidth * zoom - width) / 2);
    const maxY = Math.max(0, ((fittedWidth / aspectRatio) * zoom - height) / 2);
    return { zoom, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  function applyStep({ factor, shift, anchor = { x: width / 2, y: height / 2 } }: PanZoomStep): void {
    const [anchorX, anchorY] = [anchor.x - width / 2, anchor.y - height / 2];
    setTransform((previous) => {
      const zoom = clamp(previous.zoom * factor, 1, MAX_ZOOM);
      const ratio = zoom / previous.zoom;
      return limitTransform({
        zoom,
        x: anchorX + (previous.x - anchorX) * ratio + shift.x,
        y: anchorY + (previous.y - anchorY) * ratio + shift.y,
      });
    });
  }

  const gestureProps = usePanZoomGesture(applyStep);
  const { zoom, x, y } = limitTransform(transform);
  const size = { width: fittedWidth * zoom, height: (fittedWidth / aspectRatio) * zoom };
  const origin = { left: (width - size.width) / 2 + x, top: (height - size.height) / 2 + y };
  return (
    <View
      style={[styles.view, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <View
        {...gestureProps}
        {...(zoom === 1 && { onWheel: undefined })}
        style={zoom === 1 ? styles.fittedArea : styles.zoomedArea}
      >
        <View style={[styles.photo, size, origin]}>
          <Image
            alt="Nameplate photo"
            aria-label="Nameplate photo"
            source={{ uri: photo.uri }}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
          <View style={StyleSheet.absoluteFill}>{renderOverlay?.(size)}</View>
        </View>
        {onPressPoint && (
          <Touchable
            aria-hidden
            tabIndex={-1}
            testID="photo-surface"
            onPressIn={({ nativeEvent: { locationX, locationY } }) => {
              pressedPoint.current = { x: locationX - origin.left, y: locationY - origin.top };
            }}
            onPress={() => onPressPoint(pressedPoint.current, size)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <IconButton
        variant="tonal"
        icon={zoom > 1 ? 'zoom-out' : 'zoom-in'}
        label={zoom > 1 ? 'Zoom out' : 'Zoom in'}
        onPress={() => setTransform({ ...FITTED_TRANSFORM, zoom: zoom > 1 ? 1 : BUTTON_ZOOM })}
        style={styles.zoomButton}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  view: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.hero },
  // `touchAction` keeps a browser from zooming the whole page. Until the photo is zoomed, the page still scrolls.
  fittedArea: { flex: 1, touchAction: 'pan-y' },
  zoomedArea: { flex: 1, touchAction: 'none' },
  photo: { position: 'absolute', pointerEvents: 'none' },
  zoomButton: { position: 'absolute', right: SPACE.xs, bottom: SPACE.xs },
}));
