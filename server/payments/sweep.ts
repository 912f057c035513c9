/** Finds the payments that nobody told us about, and ends the holds that have run out. */
import { and, eq, lte, sql } from 'drizzle-orm';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../contract/calendar';
import type { Context } from '../context';
import { giftCardOrders as orders } from '../giftcards/tables';
import { defineJob, type Worker } from '../jobs/queue';
import type { Razorpay } from '../outside/razorpay';
import { applyPayments, failOrder } from './settle';

const AT_ONCE = 8;
/** The next sweep starts on the minute, and holds must end on time. */
const TIME_TO_ASK_MS = 40_000;
/** A failed payment can be authorised up to 5 days later. */
const WATCHED_FOR_MS = 6 * DAY_MS;

type Order = typeof orders.$inferSelect;

/** Each minute while it is pending, and then ever more rarely. */
function nextCheckOf({ status, createdAt }: Order): Date | null {
  const age = Date.now() - createdAt.getTime();
  if (age > WATCHED_FOR_MS) return null;
  const gap = status === 'pending' ? 0 : Math.min(age, 12 * HOUR_MS);
  return new Date(Date.now() + Math.max(gap, MINUTE_MS / 2));
}

async function check(context: Context, razorpay: Razorpay, { status, razorpayOrderId }: Order) {
  if (!razorpayOrderId) return;
  const all = await razorpay.paymentsOf(razorpayOrderId);
  await applyPayments(context, all);
  // For an account that does not capture by itself. Razorpay returns what is never captured.
  const isUnpaid =
    ['pending', 'failed'].includes(status) && all.every(each => each.status !== 'captured');
  const authorised = isUnpaid && all.find(each => each.status === 'authorized');
  if (authorised) await applyPayments(context, [await razorpay.capture(authorised)]);
}

async function checkDueOrders(context: Context, razorpay: Razorpay): Promise<void> {
  const { db } = context.database;
  const [began, now] = [performance.now(), new Date()];
  while (performance.now() - began < TIME_TO_ASK_MS) {
    const due = await db
      .select()
      .from(orders)
      .where(lte(orders.checkAt, now))
      .orderBy(sql`${orders.status} <> 'pending'`, orders.checkAt)
      .limit(AT_ONCE);
    if (due.length === 0) return;

    const failures: unknown[] = [];
    await Promise.all(
      due.map(async order => {
        const checkAt = await check(context, razorpay, order).then(
          () => nextCheckOf(order),
          (error: unknown) => {
            failures.push(error);
            // No order leaves the watch unasked.
            return nextCheckOf(order) ?? new Date(Date.now() + DAY_MS);
          },
        );
        await db.update(orders).set({ checkAt }).where(eq(orders.id, order.id));
      }),
    );
    if (failures.length > 0) context.report('Razorpay was not asked about an order', failures[0]);
    if (failures.length === AT_ONCE) return;
  }
}

export async function sweepPayments(context: Context): Promise<void> {
  if (context.razorpay) await checkDueOrders(context, context.razorpay);
  const lapsed = await context.database.db
    .select({ id: orders.id })
    .from(orders)
    .where(and(sql`${orders.status} = 'pending'`, lte(orders.holdsUntil, new Date())));
  for (const { id } of lapsed) await failOrder(context, id, 'lapsed');
}

const sweep = defineJob('payment-sweep', {
  cron: '* * * * *',
  retryLimit: 0,
  deleteAfterSeconds: 3600,
});

export const doPaymentSweep = (context: Context): Worker =>
  sweep.worker(() => sweepPayments(context));
