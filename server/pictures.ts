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
