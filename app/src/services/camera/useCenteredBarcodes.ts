import { isCaseCode } from '@coilside/domain';
import type { BarcodeScanningResult, CameraViewProps } from 'expo-camera';
import { sortBy } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { getScanFrameSize } from './frames';

/** iOS reports each barcode of an image as its own event. Events within this time are compared. */
const BATCH_DURATION_MS = 150;

/** Returns an empty string for an event without data, and for a part of an ITF barcode, which decodes as a shorter number. */
function getCode({ type, raw, data }: Partial<BarcodeScanningResult>): string {
  // On Android `data` is ML Kit's display value, which can omit part of the encoded text.
  const code = raw || data || '';
  return type === 'itf14' && !isCaseCode(code) ? '' : code;
}

/** Returns `CameraView` props that report the barcodes in the scan frame to `onCode`, nearest to the center first. */
export function useCenteredBarcodes(
  onCode: ((code: string) => void) | undefined,
): Pick<CameraViewProps, 'onLayout' | 'onBarcodeScanned'> {
  const viewSize = useRef({ width: 0, height: 0 });
  const batch = useRef<BarcodeScanningResult[]>([]);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  /** Returns null for a barcode without a position: Code 39 has no bounds on iOS, and others can have empty ones. */
  function getCenterOffset({ bounds }: Partial<BarcodeScanningResult>): { x: number; y: number } | null {
    if (!bounds?.size.width) return null;
    const { origin, size } = bounds;
    const { width, height } = viewSize.current;
    return { x: origin.x + (size.width - width) / 2, y: origin.y + (size.height - height) / 2 };
  }

  function calculateCenterDistance(barcode: BarcodeScanningResult): number {
    const offset = getCenterOffset(barcode);
    return offset ? Math.hypot(offset.x, offset.y) : Number.MAX_VALUE;
  }

  function isOutsideFrame(barcode: BarcodeScanningResult): boolean {
    const offset = getCenterOffset(barcode);
    const { width, height } = getScanFrameSize(viewSize.current);
    return offset !== null && (Math.abs(offset.x) > width / 2 || Math.abs(offset.y) > height / 2);
  }

  function flushBatch(): void {
    for (const barcode of sortBy(batch.current.splice(0), [calculateCenterDistance]))
      onCode?.(getCode(barcode));
  }

  function addToBatch(barcode: BarcodeScanningResult): void {
    if (getCode(barcode) === '') return;
    // Android reports only the first barcode of an image, which can be a neighbor of the one that the user aims at.
    if (isOutsideFrame(barcode)) return;
    if (batch.current.length === 0) timer.current = setTimeout(flushBatch, BATCH_DURATION_MS);
    batch.current.push(barcode);
  }

  return {
    onLayout: ({ nativeEvent }) => void (viewSize.current = nativeEvent.layout),
    onBarcodeScanned: onCode && addToBatch,
  };
}
