import { MAX_PHOTO_SIDE } from '../../contract/photos.rules';
import { PHOTO_QUALITY, type PhotoSource, type Picked } from './photoTypes';

/** At a desk, a browser would only open the same file dialog. */
export const hasCamera = (): boolean => matchMedia('(pointer: coarse)').matches;

const chooseFiles = (source: PhotoSource, multiple: boolean) =>
  new Promise<File[]>(chosen => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple,
    });
    if (source === 'camera') input.setAttribute('capture', 'environment');
    input.onchange = input.oncancel = () => chosen([...(input.files ?? [])]);
    input.click();
  });

async function scaledDown(file: File): Promise<string> {
  const picture = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(picture.width, picture.height));
  const [width, height] = [Math.ceil(picture.width * scale), Math.ceil(picture.height * scale)];
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('The browser has no canvas');
  // A JPEG would turn what is transparent black.
  Object.assign(pen, { fillStyle: 'white', imageSmoothingQuality: 'high' }).fillRect(
    0,
    0,
    width,
    height,
  );
  pen.drawImage(picture, 0, 0, width, height);
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY }),
  );
}

export async function pickPhotos(source: PhotoSource, selectionLimit: number): Promise<Picked> {
  const files = await chooseFiles(source, selectionLimit > 1);
  // One more than fit, so that the form can say that some were left out.
  return Promise.all(files.slice(0, selectionLimit + 1).map(scaledDown)).catch(
    () => 'unreadable' as const,
  );
}
