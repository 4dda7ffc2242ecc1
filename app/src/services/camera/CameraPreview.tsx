import { type BarcodeSettings, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps } from './CameraProvider';

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['qr', 'upc_a', 'ean13', 'code128', 'code39', 'datamatrix'],
};

export function CameraPreview({ isTorchOn, onCode, onReady, onFailure }: CameraPreviewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      // On Android `data` is ML Kit's display value, which can omit part of the encoded text.
      onBarcodeScanned={onCode && (({ raw, data }) => onCode(raw ?? data))}
      onCameraReady={onReady}
      onMountError={() => onFailure('camera')}
    />
  );
}
