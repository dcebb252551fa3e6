import {type ReactNode, useRef} from 'react';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import type {ScannerProps} from '../camera';
import {RearCamera} from './RearCamera';
import type {WithLog} from './withLog';

// A new array on each render would rebuild the camera's output.
const QR_ONLY: TargetBarcodeFormat[] = ['qr-code'];

export function Scanner({
  onCode,
  ...preview
}: WithLog<ScannerProps>): ReactNode {
  const failureLogged = useRef(false);
  const output = useBarcodeScannerOutput({
    barcodeFormats: QR_ONLY,
    onBarcodeScanned(codes) {
      for (const {rawValue} of codes) {
        if (rawValue) {
          onCode(rawValue);
        }
      }
    },
    // It speaks of one frame, and the next is on its way. A line for each would fill the log.
    onError(error) {
      if (!failureLogged.current) {
        failureLogged.current = true;
        preview.log.warn('frame not scanned', error);
      }
    },
  });
  return <RearCamera output={output} {...preview} />;
}
