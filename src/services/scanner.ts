import { createElement } from 'react';
import { loadImage } from 'react-native-nitro-image';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import {
  createBarcodeScanner,
  useBarcodeScannerOutput,
  type Barcode,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import { cameraPermission } from './cameraPermission';
import type { CameraAnswer, CameraProps } from './scannerTypes';

const barcodeFormats: TargetBarcodeFormat[] = ['ean-13', 'ean-8', 'upc-a', 'upc-e'];

const valuesOf = (barcodes: Barcode[]) => barcodes.flatMap(({ rawValue }) => rawValue ?? []);

export async function askForCamera(): Promise<CameraAnswer> {
  const status = await cameraPermission();
  return status === 'granted' ? status : status === 'unavailable' ? 'missing' : 'refused';
}

/** The library's own CodeScanner throws where there is no back camera. */
export function CameraView({ height, onCodes, onFailure }: CameraProps) {
  const [back, front] = [useCameraDevice('back'), useCameraDevice('front')];
  const output = useBarcodeScannerOutput({
    barcodeFormats,
    onBarcodeScanned: found => onCodes(valuesOf(found)),
    onError: onFailure,
  });
  const device = back ?? front;
  return device
    ? createElement(Camera, {
        device,
        isActive: true,
        outputs: [output],
        onError: onFailure,
        style: { height },
      })
    : null;
}

export async function barcodesIn(uri: string): Promise<string[]> {
  const image = await loadImage({ filePath: uri });
  return valuesOf(await createBarcodeScanner({ barcodeFormats }).scanCodesInImageAsync(image));
}
