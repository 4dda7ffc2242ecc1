import type { Coordinates } from '@coilside/domain';
import { useMemo, useState } from 'react';
import { type PanZoomProps, usePanZoomGesture } from '../../../../components';
import { type Box, fitViewport, getBoxCenter, transformViewport, type Viewport } from './viewport';

interface ViewportControls {
  viewport: Viewport;
  updateViewport(update: (viewport: Viewport) => Viewport): void;
  gestureProps: PanZoomProps;
}

/** Fits `framedPoints` into `contentBox` until the user moves the map, and again when they change. */
export function useViewport(framedPoints: readonly Coordinates[], contentBox: Box): ViewportControls {
  const fittedViewport = useMemo(() => fitViewport(framedPoints, contentBox), [framedPoints, contentBox]);
  const [override, setOverride] = useState<{ base: Viewport; viewport: Viewport } | null>(null);
  const resolveViewport = (state: typeof override): Viewport =>
    state?.base === fittedViewport ? state.viewport : fittedViewport;

  function updateViewport(update: (viewport: Viewport) => Viewport): void {
    setOverride((state) => ({ base: fittedViewport, viewport: update(resolveViewport(state)) }));
  }

  const gestureProps = usePanZoomGesture(({ factor, shift, anchor = getBoxCenter(contentBox) }) =>
    updateViewport((viewport) =>
      transformViewport(viewport, factor, anchor, { x: anchor.x + shift.x, y: anchor.y + shift.y }),
    ),
  );
  return { viewport: resolveViewport(override), updateViewport, gestureProps };
}
