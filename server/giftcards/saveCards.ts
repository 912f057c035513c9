import { and, eq, not } from 'drizzle-orm';
import { daysFromToday, type Day } from '../../contract/calendar';
import { MIN_CARD_DAYS } from '../../contract/giftcards.rules';
import { nameKey } from '../../contract/names';
import { inBatches, isAnyOf, upsertMany } from '../db/helpers';
import type { Db } from '../db/types';
import { distinctInputs, orStored, quote, type Change, type Input } from '../records/change';
import { decideWithdrawal, type Status } from '../records/withdrawal';
import { brandKey, codeKey } from '../text';
import { listDenominations, planBrands, writeBrands, type Brand } from './brands';
import { hashCode, sealCard, unsealCard } from './secrets';
import { giftCards, giftCardProducts as products } from './tables';

export interface CardInput extends Input {
  brand: string;
  category: string;
  denomination: number;
  code: string;
  pin?: string | null;
  expiresOn: Day;
  status?: Status | null;
}

const ISSUED = 'the card was already issued, so it cannot change';
const UNSELLABLE = `cannot be sold, since a card needs ${MIN_CARD_DAYS} days left`;

async function storedCards(db: Db, codeHashes: string[]) {
  const rows = await db
    .select({ card: giftCards, brand: products.brand })
    .from(giftCards)
    .innerJoin(products, eq(products.id, giftCards.productId))
    .where(isAnyOf(giftCards.codeHash, codeHashes));
  return new Map(rows.map(({ card, brand }) => [card.codeHash, { ...card, brand }]));
}

type Stored = NonNullable<ReturnType<Awaited<ReturnType<typeof storedCards>>['get']>>;
type Fields = Pick<Stored, 'productId' | 'sealed' | 'denomination' | 'expiresOn' | 'withdrawnBy'>;
type Decision = { write: Fields; note?: string } | { skip: string } | 'unchanged';

/** Of two spellings that differ only in leading zeros, the one that kept them is right. */
function undamaged<Value extends string | null>(given: Value, stored: Value | undefined): Value {
  const isSame = given && stored && codeKey(given) === codeKey(stored);
  return isSame && nameKey(given).length <= nameKey(stored).length ? stored : given;
}

function decideCard(
  { keys, source }: Change,
  input: CardInput,
  productId: string,
  before: Stored | undefined,
  days: { today: Day; soonest: Day },
): Decision {
  const { denomination, expiresOn } = input;
  const known = before && unsealCard(keys, before.sealed);
  // An expiry that is moved to today or before withdraws a card. One that time has reached does not.
  const isPulled =
    before &&
    expiresOn <= days.today &&
    (expiresOn !== before.expiresOn || before.withdrawnBy !== null);
  const wish = isPulled ? 'withdrawn' : input.status;
  const state = decideWithdrawal(before?.withdrawnBy, wish, source);

  if (
    before &&
    known &&
    (before.productId !== productId || codeKey(known.code) !== codeKey(input.code))
  ) {
    // Under another spelling a card can be withdrawn, and nothing else.
    if (wish !== 'withdrawn' || before.issued || 'skip' in state) {
      const first = `${quote(before.brand)} ₹${before.denomination} card that expires on ${before.expiresOn}`;
      return {
        skip: `this code is already ${before.issued ? 'issued' : 'stored'}, as the ${first}`,
      };
    }
    return state.withdrawnBy === before.withdrawnBy
      ? 'unchanged'
      : { write: { ...before, ...state } };
  }
  if ('skip' in state) return state;

  const secrets = {
    code: undamaged(input.code, known?.code),
    pin: undamaged(orStored(input.pin, known?.pin), known?.pin),
  };
  const isSame =
    before?.denomination === denomination &&
    before.expiresOn === expiresOn &&
    before.withdrawnBy === state.withdrawnBy &&
    known?.code === secrets.code &&
    known.pin === secrets.pin;
  if (isSame) return 'unchanged';
  if (before?.issued) return { skip: ISSUED };

  const tooLate =
    !state.withdrawnBy && expiresOn < days.soonest
      ? `the card ${expiresOn < days.today ? 'expired' : 'expires'} on ${expiresOn} and ${UNSELLABLE}`
      : undefined;
  if (tooLate && !before) return { skip: tooLate };
  return {
    write: { productId, sealed: sealCard(keys, secrets), denomination, expiresOn, ...state },
    note: tooLate,
  };
}

const valueOf = ({ denomination, expiresOn, withdrawnBy }: Fields, soonest: Day) =>
  withdrawnBy || expiresOn < soonest ? 0 : denomination * 100;

const totalOf = (paise: number) => (paise < 0 ? 'cardsRemoved' : 'cardsAdded');

interface Planned {
  line: number;
  storedId: number | undefined;
  /** What it adds to the stock's value. */
  paise: number;
  card: Fields & { codeHash: string };
}

/** A card may have been issued since it was read, so those that change are locked and looked at again. */
async function writeCards(tx: Db, { outcome, count }: Change, planned: Planned[]): Promise<void> {
  const unissued = await tx
    .select({ id: giftCards.id })
    .from(giftCards)
    .where(
      and(
        isAnyOf(
          giftCards.id,
          planned.flatMap(({ storedId }) => storedId ?? []),
        ),
        not(giftCards.issued),
      ),
    )
    .for('no key update');
  const editable = new Set(unissued.map(({ id }) => id));

  const cards = [];
  for (const { line, storedId, paise, card } of planned) {
    if (storedId === undefined || editable.has(storedId)) {
      cards.push(card);
    } else {
      outcome.updated--;
      count(totalOf(paise), -Math.abs(paise));
      outcome.skipped.push({ line, reason: ISSUED });
    }
  }
  await upsertMany(tx, giftCards, cards, { columns: [giftCards.codeHash] });
}

/** A code is one card, whatever its brand and however it is punctuated. */
export async function saveCards(change: Change, inputs: CardInput[]): Promise<void> {
  const { db, keys, outcome } = change;
  const days = { today: change.today, soonest: daysFromToday(MIN_CARD_DAYS) };
  const brands = await planBrands(change, inputs);
  const given = await distinctInputs(
    change,
    inputs,
    input => `${brandKey(input.brand)} ${codeKey(input.code)}`,
    {
      brand: brandKey,
      category: nameKey,
      code: nameKey,
    },
  );

  const touched = new Set<Brand>();
  const productIds = new Set<string>();
  const firstLines = new Map<string, number>();
  change.write(tx => writeBrands(tx, touched));

  for await (const batch of inBatches([...given.values()])) {
    const hashed = batch.map(input => ({ input, codeHash: hashCode(keys, input.code) }));
    const stored = await storedCards(
      db,
      hashed.map(({ codeHash }) => codeHash),
    );
    const planned: Planned[] = [];
    for (const { input, codeHash } of hashed) {
      const { line } = input;
      const brand = brands.get(brandKey(input.brand));
      if (!brand) throw new Error('A brand was not planned');
      const before = stored.get(codeHash);
      const first = firstLines.get(codeHash);
      const decision: Decision =
        first === undefined
          ? decideCard(change, input, brand.product.id, before, days)
          : { skip: `this code is the same as that on line ${first}` };

      if (decision !== 'unchanged' && 'skip' in decision) {
        outcome.skipped.push({ line, reason: decision.skip });
        continue;
      }
      const isOwn = !before || before.productId === brand.product.id;
      const isChanged = decision !== 'unchanged' || (isOwn && brand.isRecategorised);
      outcome[!isChanged ? 'unchanged' : before ? 'updated' : 'added']++;
      if (isChanged && isOwn) touched.add(brand);
      if (decision === 'unchanged') continue;

      const { productId, sealed, denomination, expiresOn, withdrawnBy } = decision.write;
      const paise =
        valueOf(decision.write, days.soonest) - (before ? valueOf(before, days.soonest) : 0);
      change.count(totalOf(paise), Math.abs(paise));
      planned.push({
        paise,
        line,
        storedId: before?.id,
        card: { codeHash, productId, sealed, denomination, expiresOn, withdrawnBy },
      });
      firstLines.set(codeHash, line);
      productIds.add(productId);
      if (decision.note) outcome.notes.push({ line, reason: decision.note });
    }
    change.write(tx => writeCards(tx, change, planned));
  }
  change.write(tx => listDenominations(tx, [...productIds]));
}
