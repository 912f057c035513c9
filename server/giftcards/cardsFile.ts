import { and, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { daysFromToday } from '../../contract/calendar';
import { nameKey } from '../../contract/names';
import { MAX_CATEGORY_LENGTH } from '../../contract/rules';
import { inBatches, isAnyOf, lookUp, upsertMany } from '../db/helpers';
import { readDate } from '../imports/cells/dates';
import { wholeRupees } from '../imports/cells/numbers';
import { code, text } from '../imports/cells/text';
import { optional, orStored, required, type Row } from '../imports/columns';
import { defineKind, distinctRows, type Job } from '../imports/kind';
import { refuse } from '../imports/refusal';
import { brandKey, codeKey } from '../text';
import { sealCard, unsealCard } from './secrets';
import { giftCards, giftCardProducts as products } from './tables';

const columns = {
  brand: required(text(120)),
  category: required(text(MAX_CATEGORY_LENGTH)),
  denomination: required(wholeRupees),
  code: required(code(200)),
  pin: optional(code(40)),
  expires_on: required(readDate),
};

type CardRow = Row<typeof columns>;

/** A spreadsheet keeps 15 digits of a number and zeroes the rest. Ten such codes are no accident. */
function refuseRoundedCodes(rows: CardRow[]): void {
  const long = rows.filter(row => /^\d{16,}$/.test(row.code));
  const [first] = long;
  if (first && long.length >= 10 && long.every(row => /^\d{15}0+$/.test(row.code))) {
    throw refuse(
      first.line,
      'code',
      `a spreadsheet has damaged these codes: all ${long.length} long ones end in 0, as it keeps only 15 digits. Use the original file`,
    );
  }
}

/** Finds or plans each brand's product. A brand keeps the spelling that it first came with. */
async function planProducts(rows: CardRow[], { tx }: Job) {
  const brands = new Map<string, { first: CardRow; rows: CardRow[] }>();
  for (const row of rows) {
    const key = brandKey(row.brand);
    const brand = brands.get(key) ?? { first: row, rows: [] };
    if (nameKey(row.category) !== nameKey(brand.first.category)) {
      throw refuse(
        row.line,
        'category',
        `line ${brand.first.line} gives this brand another category`,
      );
    }
    brand.rows.push(row);
    brands.set(key, brand);
  }
  const stored = await lookUp(
    brands.keys(),
    keys => tx.select().from(products).where(isAnyOf(products.brandKey, keys)),
    product => product.brandKey,
  );
  return [...brands].map(([key, { first, rows: cards }]) => {
    const { brand, category } = first;
    const before = stored.get(key);
    const product = {
      id: randomUUID(),
      brandKey: key,
      brand,
      denominations: [],
      ...before,
      category,
    };
    const recategorised = before !== undefined && nameKey(before.category) !== nameKey(category);
    return { product, recategorised, cards };
  });
}

type Product = Awaited<ReturnType<typeof planProducts>>[number];

/** Of two spellings that differ only in leading zeros, the one that kept them is right. */
function undamaged<Value extends string | null>(given: Value, stored: Value | undefined): Value {
  const isSame = given && stored && codeKey(given) === codeKey(stored);
  return isSame && nameKey(given).length <= nameKey(stored).length ? stored : given;
}

async function applyCards(batch: { row: CardRow; of: Product }[], job: Job, saved: Set<string>) {
  const { tx, keys, outcome } = job;
  const today = daysFromToday(0);
  const hashed = batch.map(card => ({
    ...card,
    codeHash: keys.hashCardCode(codeKey(card.row.code)),
  }));
  const identityOf = (productId: string, codeHash: string) => `${productId} ${codeHash}`;
  const found = await tx
    .select()
    .from(giftCards)
    .where(
      sql`(${giftCards.productId}, ${giftCards.codeHash}) in (select * from unnest(
        ${sql.param(hashed.map(({ of }) => of.product.id))}::uuid[],
        ${sql.param(hashed.map(({ codeHash }) => codeHash))}::text[]))`,
    );
  const stored = new Map(found.map(card => [identityOf(card.productId, card.codeHash), card]));

  const plans = hashed.map(({ row, of, codeHash }) => {
    const before = stored.get(identityOf(of.product.id, codeHash));
    const known = before && unsealCard(keys, before.sealed);
    const secrets = {
      code: undamaged(row.code, known?.code),
      pin: undamaged(orStored(row.pin, known?.pin), known?.pin),
    };
    const isSame =
      before?.denomination === row.denomination &&
      before.expiresOn === row.expires_on &&
      known?.code === secrets.code &&
      known.pin === secrets.pin;
    return { row, of, codeHash, before, secrets, isSame };
  });

  // Locked before the check, so that a card cannot be issued between the check and the change.
  const edited = plans.flatMap(({ before, isSame }) => (before && !isSame ? [before.id] : []));
  const unissued = await tx
    .select({ id: giftCards.id })
    .from(giftCards)
    .where(and(isAnyOf(giftCards.id, edited), sql`not ${giftCards.issued}`))
    .for('update');
  const editable = new Set(unissued.map(({ id }) => id));

  const cards = [];
  const touched = [];
  for (const { row, of, codeHash, before, secrets, isSame } of plans) {
    const { line, denomination, expires_on: expiresOn } = row;
    if (isSame && !of.recategorised) {
      outcome.unchanged++;
    } else if (before && !isSame && !editable.has(before.id)) {
      outcome.skipped.push({ line, reason: 'the card was already issued, so it cannot change' });
    } else if (!isSame && expiresOn < today) {
      outcome.skipped.push({ line, reason: `the card expired on ${expiresOn}` });
    } else {
      outcome[before ? 'updated' : 'added']++;
      const productId = of.product.id;
      if (!saved.has(productId)) touched.push(of.product);
      saved.add(productId);
      if (isSame) continue;
      cards.push({ productId, codeHash, sealed: sealCard(keys, secrets), denomination, expiresOn });
    }
  }
  await upsertMany(tx, products, touched, { columns: [products.id] });
  await upsertMany(tx, giftCards, cards, { columns: [giftCards.productId, giftCards.codeHash] });
}

export const cardsFile = defineKind(giftCards, columns, async (rows, job) => {
  // Before repeats are dropped, since rounding turns neighbouring codes into repeats.
  refuseRoundedCodes(rows);
  const brands = await planProducts(rows, job);
  for (const { cards } of brands) refuseRoundedCodes(cards);

  const cards = [];
  for (const of of brands) {
    const distinct = await distinctRows(of.cards, job, row => codeKey(row.code), {
      brand: brandKey,
      category: nameKey,
      code: nameKey,
    });
    for (const row of distinct.values()) cards.push({ row, of });
  }

  const saved = new Set<string>();
  for await (const batch of inBatches(cards)) await applyCards(batch, job, saved);
  await job.tx
    .update(products)
    .set({
      denominations: sql`array(select distinct denomination from gift_cards
        where product_id = gift_card_products.id order by 1)`,
    })
    .where(isAnyOf(products.id, [...saved]));
});
