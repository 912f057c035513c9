import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { MAX_PHOTO_SIDE } from '../../contract/photos.rules';
import { cameraPermission } from './cameraPermission';
import { PHOTO_QUALITY, type PhotoSource, type Picked } from './photoTypes';

export const hasCamera = (): boolean => true;

const OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIDE,
  maxHeight: MAX_PHOTO_SIDE,
  quality: PHOTO_QUALITY,
  // An iPhone's HEIC comes as JPEG.
  assetRepresentationMode: 'compatible',
} as const;

/** The gallery is the system's own picker, which needs no permission. */
export async function pickPhotos(source: PhotoSource, selectionLimit: number): Promise<Picked> {
  if (source === 'camera' && (await cameraPermission()) !== 'granted') return 'cameraDenied';
  const { assets = [], errorCode } = await (source === 'camera'
    ? launchCamera(OPTIONS)
    : launchImageLibrary({ ...OPTIONS, selectionLimit }));
  if (errorCode) return errorCode === 'others' ? 'unreadable' : 'cameraDenied';
  return assets.flatMap(({ uri }) => uri ?? []);
}
