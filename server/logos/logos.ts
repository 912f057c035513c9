import { and, lt, sql } from 'drizzle-orm';
import { DAY_MS } from '../../contract/calendar';
import { only } from '../db/helpers';
import type { Db } from '../db/types';
import { link } from '../imports/cells/links';
import { optional } from '../imports/columns';
import { digestOf, readPicture } from '../pictures';
import { logos } from './tables';

const SIDE = 256;

export const isUploaded = (url: string | null | undefined) =>
  /^\/logos\/[0-9a-f-]{36}$/.test(url ?? '');

/** A form's logo is a link, or the path of an upload. */
export const logoColumn = optional((cell, settings) =>
  isUploaded(cell) ? cell : link(cell, settings),
);

/** Resolves to the logo's path. It is drawn anew, so nothing of the file but its pixels is kept. */
export async function storeLogo(db: Db, file: Buffer): Promise<string> {
  const png = await (await readPicture(file, SIDE, 'logoUrl')).draw().png().toBuffer();
  const createdAt = new Date();
  const { id } = only(
    await db
      .insert(logos)
      .values({ id: digestOf(png), png, createdAt })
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
