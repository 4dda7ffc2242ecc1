import { type BarcodeSettings, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps } from './CameraProvider';
import { useCenteredBarcodes } from './useCenteredBarcodes';

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['qr', 'upc_a', 'ean13', 'code128', 'code39', 'datamatrix'],
};

export function CameraPreview({ isTorchOn, onCode, onReady, onFailure }: CameraPreviewProps): ReactElement {
  const scannerProps = useCenteredBarcodes(onCode);
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      {...scannerProps}
      onCameraReady={onReady}
      onMountError={() => onFailure('camera')}
    />
  );
}
