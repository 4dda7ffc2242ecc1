import type { BarcodeScanningResult, CameraViewProps } from 'expo-camera';
import { sortBy } from 'es-toolkit';
import { useEffect, useRef } from 'react';

/** The camera reports each barcode of a frame as its own event. Events within this time are compared. */
const BATCH_DURATION_MS = 150;

/** Returns `CameraView` props that report the barcodes in view to `onCode`, nearest to the center first. */
export function useCenteredBarcodes(
  onCode: ((code: string) => void) | undefined,
): Pick<CameraViewProps, 'onLayout' | 'onBarcodeScanned'> {
  const viewSize = useRef({ width: 0, height: 0 });
  const batch = useRef<BarcodeScanningResult[]>([]);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function calculateCenterDistance({ bounds }: Partial<BarcodeScanningResult>): number {
    // Some barcode types have no bounds, or an empty rectangle.
    if (!bounds?.size.width) return Number.MAX_VALUE;
    const { origin, size } = bounds;
    const { width, height } = viewSize.current;
    return Math.hypot(origin.x + (size.width - width) / 2, origin.y + (size.height - height) / 2);
  }

  function flushBatch(): void {
    // On Android `data` is ML Kit's display value, which can omit part of the encoded text.
    for (const { raw, data } of sortBy(batch.current.splice(0), [calculateCenterDistance]))
      onCode?.(raw ?? data);
  }

  function addToBatch(barcode: BarcodeScanningResult): void {
    if (batch.current.length === 0) timer.current = setTimeout(flushBatch, BATCH_DURATION_MS);
    batch.current.push(barcode);
  }

  return {
    onLayout: ({ nativeEvent }) => void (viewSize.current = nativeEvent.layout),
    onBarcodeScanned: onCode && addToBatch,
  };
}
