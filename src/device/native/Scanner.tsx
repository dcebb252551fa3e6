import type {ReactNode} from 'react';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import type {ScannerProps} from '../camera';
import {RearCamera} from './RearCamera';

// A new array on each render would rebuild the camera's output.
const QR_ONLY: TargetBarcodeFormat[] = ['qr-code'];

export function Scanner({onCode, ...preview}: ScannerProps): ReactNode {
  const output = useBarcodeScannerOutput({
    barcodeFormats: QR_ONLY,
    onBarcodeScanned(codes) {
      for (const {rawValue} of codes) {
        if (rawValue) {
          onCode(rawValue);
        }
      }
    },
    // It speaks of one frame, and the next is on its way.
    onError() {},
  });
  return <RearCamera output={output} {...preview} />;
}
