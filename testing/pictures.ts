import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

export const plainPicture = (width = 40, height = 30, background = 'teal') =>
  sharp({ create: { width, height, channels: 4, background } });

export const noisyPicture = (width, height) =>
  sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
