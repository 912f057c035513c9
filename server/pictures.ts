import { createHash } from 'node:crypto';
import { MAX_PHOTO_SIDE } from '../contract/photos.rules';
import { invalidField } from './errors';

const MAX_MEGAPIXELS = 64;

let loading: ReturnType<typeof loadSharp> | undefined;

/** Once only: between the two calls, a picture that another thread is reading would be refused. */
const loadSharp = async () => {
  const { default: sharp } = await import('sharp');
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['Jpeg', 'Png', 'Webp'].map(format => `VipsForeignLoad${format}Buffer`),
  });
  return sharp;
};

/** A file's pixels, upright and within `side`. Nothing else of the file is kept. A refusal names `field`. */
export async function readPicture(file: Buffer, side: number, field: string) {
  const sharp = await (loading ??= loadSharp());
  const refuse = (cause: string) => () => Promise.reject(invalidField(field, cause));
  const notAPicture = refuse('This is not a JPEG, PNG or WebP picture');

  const { width, height } = await (file.length > 0
    ? sharp(file, { limitInputPixels: false }).metadata().catch(notAPicture)
    : notAPicture());
  if (width * height > MAX_MEGAPIXELS * 1e6)
    await refuse(`The picture has over ${MAX_MEGAPIXELS} megapixels`)();
  const { data, info } = await sharp(file)
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuse('The picture is damaged or cut short'));
  return {
    ...info,
    draw: () =>
      sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } }),
  };
}

const MAX_BYTES = 500_000;
const THUMBNAIL_SIDE = 400;
/** A noisy picture needs its quality, and then its size, stepped down. Each is a quality and a scale. */
const STEPS = [
  [82, 1],
  [65, 1],
  [50, 1],
  [50, 0.75],
  [45, 0.55],
  [40, 0.4],
] as const;

export async function encodePhoto(file: Buffer) {
  const { width, height, draw } = await readPicture(file, MAX_PHOTO_SIDE, 'body');
  const asJpeg = (side: number, quality: number) =>
    draw()
      .flatten({ background: 'white' })
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality })
      .toBuffer();

  let jpeg: Buffer = Buffer.alloc(0);
  for (const [quality, scale] of STEPS) {
    jpeg = await asJpeg(Math.round(MAX_PHOTO_SIDE * scale), quality);
    if (jpeg.length <= MAX_BYTES) break;
  }
  return { jpeg, thumbnail: await asJpeg(THUMBNAIL_SIDE, 75), ratio: width / height };
}

/** As an id, so that the same picture is stored once. */
export const digestOf = (picture: Buffer) =>
  createHash('sha256').update(picture).digest('hex').slice(0, 32);
