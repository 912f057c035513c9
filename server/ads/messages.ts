/** Writing in a thread. Whatever touches an offer locks its ad first, and then the thread. */
import { and, eq, sql } from 'drizzle-orm';
import { isListed, offerFault } from '../../contract/ads.rules';
import { toPaise } from '../../contract/amounts';
import type { Message, NewMessage } from '../../contract/chat';
import type { Context } from '../context';
import { only } from '../db/helpers';
import type { Db } from '../db/types';
import { ApiError, forbidden, invalidField, notFound } from '../errors';
import { publish, publishing } from '../live/signals';
import { notify, notifyInPlace } from '../notifications/notify';
import type { Identity } from '../people/users';
import { madeBefore } from '../people/written';
import { declineOffers, lockThreads, routeOf, tellBuyers } from './news';
import { isVisibleAd } from './reading';
import { lockAd } from './selling';
import { ads, messages, threads } from './tables';
import { canWriteTo, findMessage, isThreadOf, messageJson, seenBy } from './threads';

const OFFER_FAULTS = {
  own: 'This is your own ad',
  zero: 'Must be more than 0',
  tooHigh: 'Must be below the listed price',
  reserved: 'This ad is reserved',
  sold: 'This ad is sold',
  deleted: 'This ad was deleted',
};

const badOffer = (fault: keyof typeof OFFER_FAULTS) =>
  invalidField('offerAmount', OFFER_FAULTS[fault]);

const lockAdOf = async (tx: Db, reader: Identity, threadId: string) => {
  const [ad] = await tx
    .select()
    .from(ads)
    .where(
      sql`ads.id = (select ad_id from threads where threads.id = ${threadId} and ${isThreadOf(reader)})`,
    )
    .for('no key update');
  return ad;
};

const closed = () => new ApiError('thread_closed', 'The other person can no longer be reached.');

async function write(
  tx: Db,
  sender: Identity,
  threadId: string,
  { body, offerAmount }: NewMessage,
  once: { idempotencyKey: string | undefined; requestHash: string },
) {
  const { userId, companyId } = sender;
  const ad = offerAmount === undefined ? undefined : await lockAdOf(tx, sender, threadId);
  const createdAt = new Date();
  const [thread] = await tx
    .update(threads)
    .set({ lastNumber: sql`last_number + 1`, activeAt: createdAt })
    .where(and(eq(threads.id, threadId), isThreadOf(sender)))
    .returning({
      number: threads.lastNumber,
      buyerId: threads.buyerId,
      sellerId: threads.sellerId,
      canWrite: canWriteTo(userId),
      title: sql<string>`(select title from ads where ads.id = threads.ad_id)`,
    });
  if (!thread) throw notFound('thread');
  const otherId = thread.buyerId === userId ? thread.sellerId : thread.buyerId;
  if (!otherId || !thread.canWrite) throw closed();

  if (offerAmount !== undefined) {
    if (thread.sellerId === userId) throw badOffer('own');
    const fault = ad ? offerFault(offerAmount, { ...ad, price: ad.pricePaise / 100 }) : 'deleted';
    if (fault) throw badOffer(fault);
    await tx
      .update(messages)
      .set({ offerStatus: 'declined', isReplaced: true })
      .where(and(eq(messages.threadId, threadId), eq(messages.offerStatus, 'open')));
  }
  const offer =
    offerAmount !== undefined &&
    ({ offerPaise: toPaise(offerAmount), offerStatus: 'open' } as const);
  const id = crypto.randomUUID();
  const { message } = only(
    await tx
      .insert(messages)
      .values({
        id,
        ...once,
        ...offer,
        threadId,
        companyId,
        authorId: userId,
        number: thread.number,
        body,
        createdAt,
      })
      .returning({
        message: messageJson,
        published: publishing([{ userIds: [otherId, userId], threadId, messageId: id }]),
      }),
  );
  const notice = {
    userId: otherId,
    actorId: userId,
    facts: { title: thread.title },
    targetRoute: routeOf(threadId),
  };
  return { message, notice };
}

/** A repeat is rare, so it is looked for only once the write has failed, as it must on its key. */
export async function sendMessage(
  { database, keys }: Context,
  sender: Identity,
  threadId: string,
  content: NewMessage,
  idempotencyKey?: string,
): Promise<Message> {
  const requestHash = keys.hashRequest(JSON.stringify([threadId, content]));
  try {
    return await database.transaction(async tx => {
      const { message, notice } = await write(tx, sender, threadId, content, {
        idempotencyKey,
        requestHash,
      });
      await notifyInPlace(tx, message.kind === 'offer' ? 'adOffer' : 'adMessage', [notice]);
      return message;
    });
  } catch (error) {
    const earlier = await madeBefore(
      database.db,
      messages,
      sender.userId,
      idempotencyKey,
      requestHash,
    );
    if (!earlier) throw error;
    return findMessage(database.db, sender, earlier);
  }
}

/** Resolves to the id of this buyer's thread, new or not. */
export const approach = (
  { database, keys }: Context,
  buyer: Identity,
  adId: string,
  offerAmount: number | undefined,
  idempotencyKey?: string,
) =>
  database.transaction(async tx => {
    const { userId: buyerId, companyId } = buyer;
    const requestHash = keys.hashRequest(JSON.stringify([adId, offerAmount]));
    const earlier = await madeBefore(tx, messages, buyerId, idempotencyKey, requestHash);
    if (earlier) return (await findMessage(tx, buyer, earlier)).threadId;

    const { authorId: sellerId, title, status } = await lockAd(tx, adId, isVisibleAd(buyer));
    const isOffer = offerAmount !== undefined;
    if (sellerId === buyerId)
      throw isOffer ? badOffer('own') : invalidField('id', OFFER_FAULTS.own);
    const [known] = await tx
      .select({ id: threads.id })
      .from(threads)
      .where(and(eq(threads.adId, adId), eq(threads.buyerId, buyerId)));
    if (!known && !isOffer && !isListed(status))
      throw new ApiError('not_on_sale', 'This ad is sold.');
    const id = known?.id ?? crypto.randomUUID();
    if (!known)
      await tx
        .insert(threads)
        .values({ id, companyId, adId, buyerId, sellerId, activeAt: new Date() });

    if (isOffer) await write(tx, buyer, id, { offerAmount }, { idempotencyKey, requestHash });
    else if (!known) await publish(tx, [{ userIds: [sellerId, buyerId], threadId: id }]);
    const notice = {
      userId: sellerId,
      actorId: buyerId,
      facts: { title },
      targetRoute: routeOf(id),
    };
    if (!known)
      await notify(tx, isOffer ? 'adOffer' : 'adInterest', [{ ...notice, onceKey: routeOf(id) }], {
        byMail: true,
      });
    else if (isOffer) await notifyInPlace(tx, 'adOffer', [notice]);
    return id;
  });

export const answerOffer = (
  { database }: Context,
  seller: Identity,
  id: string,
  offerStatus: 'accepted' | 'declined',
) =>
  database.transaction(async tx => {
    const { threadId, senderId, kind } = await findMessage(tx, seller, id);
    if (kind !== 'offer') throw notFound('offer');
    if (senderId === seller.userId) throw forbidden();
    const ad = await lockAdOf(tx, seller, threadId);
    if (!ad) throw notFound('offer');
    const all = await lockThreads(tx, ad.id);
    if (
      offerStatus === 'accepted' &&
      (await tx.$count(threads, and(eq(threads.id, threadId), canWriteTo(seller.userId)))) === 0
    )
      throw closed();
    const [answered] = await tx
      .update(messages)
      .set({ offerStatus })
      .where(and(eq(messages.id, id), eq(messages.offerStatus, 'open')))
      .returning({ message: messageJson });
    if (!answered) throw new ApiError('offer_closed', 'This offer is no longer open.');

    const its = all.filter(thread => thread.id === threadId);
    await tellBuyers(
      tx,
      ad,
      its,
      its,
      offerStatus === 'accepted' ? 'offerAccepted' : 'offerDeclined',
    );
    if (offerStatus === 'accepted') {
      await tx.update(ads).set({ status: 'reserved' }).where(eq(ads.id, ad.id));
      await tellBuyers(tx, ad, all, await declineOffers(tx, all, 'open'), 'offerDeclined');
    }
    return seenBy(seller.userId, answered.message);
  });
