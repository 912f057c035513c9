import { and, lt, sql } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import { DAY_MS } from '../../contract/calendar';
import { only } from '../db/helpers';
import type { Db } from '../db/types';
import { invalidField } from '../errors';
import { link } from '../imports/cells/links';
import { optional } from '../imports/columns';
import { logos } from './tables';

const SIDE = 256;
const MAX_PIXELS = 40_000_000;

export const isUploaded = (url: string | null | undefined) =>
  /^\/logos\/[0-9a-f-]{36}$/.test(url ?? '');

/** A form's logo is a link, or the path of an upload. */
export const logoColumn = optional((cell, settings) =>
  isUploaded(cell) ? cell : link(cell, settings),
);

/** Resolves to the logo's path. It is drawn anew, so nothing of the file but its pixels is kept. */
export async function storeLogo(db: Db, file: Buffer): Promise<string> {
  const { default: sharp } = await import('sharp');
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['Jpeg', 'Png', 'Webp'].map(format => `VipsForeignLoad${format}Buffer`),
  });
  let png;
  try {
    png = await sharp(file, { limitInputPixels: MAX_PIXELS })
      .autoOrient()
      .resize(SIDE, SIDE, { fit: 'inside', withoutEnlargement: true })
      .png()
      .toBuffer();
  } catch {
    throw invalidField(
      'logoUrl',
      'This is not a whole JPEG, PNG or WebP picture of at most 40 megapixels',
    );
  }
  const createdAt = new Date();
  const digest = createHash('sha256').update(png).digest('hex').slice(0, 32);
  const { id } = only(
    await db
      .insert(logos)
      .values({ id: digest, png, createdAt })
      .onConflictDoUpdate({ target: logos.id, set: { createdAt } })
      .returning({ id: logos.id }),
  );
  return `/logos/${id}`;
}

export async function dropUnusedLogos(db: Db): Promise<void> {
  const unusedBy = (table: string) =>
    sql.raw(`not exists (select from ${table} where logo_url = '/logos/' || logos.id)`);
  await db
    .delete(logos)
    .where(
      and(
        lt(logos.createdAt, new Date(Date.now() - DAY_MS)),
        unusedBy('merchants'),
        unusedBy('companies'),
        unusedBy('gift_card_products'),
      ),
    );
}
