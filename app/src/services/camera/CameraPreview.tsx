import { type BarcodeSettings, CameraView } from 'expo-camera';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps } from './CameraProvider';
import { takePhoto } from './phonePhotos';
import { useCenteredBarcodes } from './useCenteredBarcodes';

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['qr', 'upc_a', 'upc_e', 'ean13', 'ean8', 'itf14', 'code128', 'code39', 'datamatrix'],
};

export function CameraPreview({ isTorchOn, onCode, onReady, onFailure }: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const [isRunning, setIsRunning] = useState(false);
  const scannerProps = useCenteredBarcodes(onCode);

  function handleReady(): void {
    const cameraView = cameraRef.current;
    if (!cameraView) return;
    setIsRunning(true);
    onReady({ takePhoto: (framing) => takePhoto(cameraView, framing) });
  }

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      // iOS sets the torch only before its session runs, which has no effect, and when this prop changes.
      enableTorch={isTorchOn && isRunning}
      barcodeScannerSettings={SCANNER_SETTINGS}
      {...scannerProps}
      onCameraReady={handleReady}
      onMountError={() => onFailure('camera')}
    />
  );
}
