import { and, lt, sql } from 'drizzle-orm';
import { DAY_MS } from '../../contract/calendar';
import { only } from '../db/helpers';
import type { Db } from '../db/types';
import { digestOf, encodePhoto } from '../pictures';
import { menus } from './tables';

export const isUploadedMenu = (url: string) => /^\/menus\/[0-9a-f-]{36}$/.test(url);

/** Resolves to its path. */
export async function storeMenu(db: Db, file: Buffer): Promise<string> {
  const { jpeg } = await encodePhoto(file);
  const createdAt = new Date();
  const { id } = only(
    await db
      .insert(menus)
      .values({ id: digestOf(jpeg), jpeg, createdAt })
      .onConflictDoUpdate({ target: menus.id, set: { createdAt } })
      .returning({ id: menus.id }),
  );
  return `/menus/${id}`;
}

export async function dropUnusedMenus(db: Db): Promise<void> {
  await db
    .delete(menus)
    .where(
      and(
        lt(menus.createdAt, new Date(Date.now() - DAY_MS)),
        sql`not exists (select from (select unnest(menu_image_urls) url from restaurants) used where url = '/menus/' || menus.id)`,
      ),
    );
}
