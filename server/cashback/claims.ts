/** Claims for cashback that never tracked. */
import { and, eq, or, sql } from 'drizzle-orm';
import { toPaise } from '../../contract/amounts';
import { addDays, daysFromToday, istDay } from '../../contract/calendar';
import type { Claim, NewClaim } from '../../contract/cashback';
import { bareOrderId, claimFault, RETURN_WINDOW_DAYS } from '../../contract/cashback.rules';
import { iso } from '../admin/table';
import type { Context } from '../context';
import { lockName, only } from '../db/helpers';
import type { Db } from '../db/types';
import { ApiError, invalidField, keyReused, notFound } from '../errors';
import { ledgerEntries as entries } from '../ledger/tables';
import { notify } from '../notifications/notify';
import { merchants } from '../offers/tables';
import type { Change } from '../records/change';
import { codeKey } from '../text';
import { planEntry, writeEntries } from './orders';
import { claims, clicks } from './tables';

export const CLAIM_COLUMNS = {
  id: claims.id,
  status: claims.status,
  orderId: claims.orderId,
  amount: sql<number>`claims.amount_paise::float8 / 100`,
  points: sql<number>`(select claims.amount_paise * rate_basis_points / 100000 from clicks where ref = claims.click_ref)::int`,
  orderedOn: claims.orderedOn,
  reason: claims.reason,
  createdAt: iso(sql`claims.created_at`),
};

const TIME_FAULTS = {
  too_early: 'The merchant has 72 hours to report an order. Claim it after that.',
  too_late: 'A claim must be made within 60 days of the click.',
};

type Claimed = Pick<typeof claims.$inferSelect, 'walletId' | 'merchantId' | 'orderId' | 'bareId'>;

/** Whose wallet already has this order. One's own is found however its number is typed. */
async function holderOf(
  db: Db,
  { walletId, merchantId, orderId, bareId }: Claimed,
): Promise<string | undefined> {
  const own = await db
    .select({ key: entries.orderKey })
    .from(entries)
    .where(and(eq(entries.walletId, walletId), eq(entries.merchantId, merchantId)));
  if (own.some(({ key }) => key !== null && bareOrderId(key) === bareId)) return walletId;
  const [entry] = await db
    .select({ walletId: entries.walletId })
    .from(entries)
    .where(
      and(
        eq(entries.merchantId, merchantId),
        or(...[codeKey(orderId), bareId].map(key => eq(entries.orderKey, key))),
      ),
    );
  const [paid] = await db
    .select()
    .from(claims)
    .where(
      and(
        eq(claims.merchantId, merchantId),
        eq(claims.bareId, bareId),
        eq(claims.status, 'approved'),
      ),
    );
  return (entry ?? paid)?.walletId;
}

export const makeClaim = (
  { database, keys }: Context,
  walletId: string,
  request: NewClaim,
  idempotencyKey?: string,
): Promise<Claim> =>
  database.transaction(async tx => {
    const { clickRef, orderId, orderedOn } = request;
    // A person's claims take turns.
    await lockName(tx, `claims ${walletId}`);
    const [click] = await tx
      .select()
      .from(clicks)
      .where(and(eq(clicks.ref, clickRef), eq(clicks.walletId, walletId)));
    if (!click) throw notFound('click');

    const [requestHash, bareId] = [keys.hashRequest(JSON.stringify(request)), bareOrderId(orderId)];
    const earlier = await tx
      .select({
        ...CLAIM_COLUMNS,
        key: claims.idempotencyKey,
        hash: claims.requestHash,
        clickRef: claims.clickRef,
        bareId: claims.bareId,
        merchantId: claims.merchantId,
      })
      .from(claims)
      .where(eq(claims.walletId, walletId));
    const keyed = earlier.find(({ key }) => key === idempotencyKey);
    if (keyed && keyed.hash !== requestHash) throw keyReused();
    const open = earlier.filter(({ status }) => status === 'open');
    const repeated = keyed ?? open.find(({ hash }) => hash === requestHash);
    if (repeated) return repeated;

    const fault = claimFault(click.createdAt.getTime(), Date.now());
    if (fault) throw new ApiError(fault, TIME_FAULTS[fault]);
    if (orderedOn < istDay(click.createdAt.getTime()) || orderedOn > daysFromToday(0))
      throw invalidField('orderedOn', 'Give a day from that of the click to today');
    const { merchantId } = click;
    if (
      open.some(
        claim =>
          claim.clickRef === clickRef ||
          (claim.merchantId === merchantId && claim.bareId === bareId),
      )
    )
      throw new ApiError(
        'already_claimed',
        'A claim for this click or this order is waiting for an answer.',
      );
    // That someone else has the order is for a curator to know, and not for whoever types its number.
    const claim = { walletId, merchantId, orderId, bareId };
    if ((await holderOf(tx, claim)) === walletId)
      throw new ApiError('already_tracked', 'This order is already in your history.');

    const values = {
      ...claim,
      clickRef,
      orderedOn,
      idempotencyKey,
      requestHash,
      amountPaise: toPaise(request.amount),
      createdAt: new Date(),
    };
    return only(await tx.insert(claims).values(values).returning(CLAIM_COLUMNS));
  });

export type Verdict = { reason: string } & (
  { status: 'rejected' } | { status: 'approved'; amountPaise?: number }
);

/** Changes run one at a time, so of two answers the second finds the first. Resolves to the order's number. */
export async function answerClaim(change: Change, id: string, verdict: Verdict): Promise<string> {
  const [found] = await change.db
    .select({
      claim: claims,
      click: clicks,
      merchant: merchants.name,
      windowDays: merchants.returnWindowDays,
    })
    .from(claims)
    .innerJoin(clicks, eq(clicks.ref, claims.clickRef))
    .innerJoin(merchants, eq(merchants.id, claims.merchantId))
    .where(eq(claims.id, id));
  if (!found) throw notFound('claim');
  const { claim, click, merchant, windowDays } = found;
  const { walletId, orderId, orderedOn } = claim;
  if (claim.status !== 'open')
    throw new ApiError('already_answered', `This claim was already ${claim.status}.`);

  const close = (fields: Partial<typeof claim>) =>
    change.write(tx =>
      tx
        .update(claims)
        .set({ reason: verdict.reason || null, answeredAt: new Date(), ...fields })
        .where(eq(claims.id, id)),
    );
  const notice = { walletId, targetRoute: `clicks/${click.ref}` };
  const facts = { merchant, reason: verdict.reason };
  if (verdict.status === 'rejected') {
    close({ status: 'rejected' });
    change.write(tx => notify(tx, 'claimRejected', [{ ...notice, facts }], { byMail: true }));
    return orderId;
  }

  const holder = await holderOf(change.db, claim);
  if (holder && holder !== walletId)
    throw new ApiError('order_taken', "This order's points have gone to someone else.");
  if (holder) {
    close({ status: 'tracked' });
    return orderId;
  }
  const { amountPaise = claim.amountPaise } = verdict;
  const isReturnable = addDays(orderedOn, windowDays ?? RETURN_WINDOW_DAYS) > change.today;
  const order = { click, orderKey: codeKey(orderId), orderId, orderedOn, parts: [] };
  const { entry } = planEntry(change, order, 0, {
    status: isReturnable ? 'pending' : 'confirmed',
    amountPaise,
    isVouched: true,
  });
  close({ status: 'approved', amountPaise });
  change.write(async tx => {
    await writeEntries(tx, [entry]);
    await notify(
      tx,
      'claimApproved',
      [{ ...notice, facts: { ...facts, points: entry.points, isPending: isReturnable } }],
      { byMail: true },
    );
  });
  return orderId;
}
