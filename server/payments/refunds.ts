import { and, eq, inArray, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { DAY_MS, HOUR_MS } from '../../contract/calendar';
import type { Context } from '../context';
import type { Db } from '../db/types';
import { notFound } from '../errors';
import { defineJob, Later, type Jobs, type Worker } from '../jobs/queue';
import { RazorpayRefusal, type Razorpay, type Refund } from '../outside/razorpay';
import { payments } from './tables';

export const refundJob = defineJob<{ paymentId: string }>('refund', { atOnce: 4 });

/** Razorpay could not make it, has not taken it within an hour, or has had it for longer than it says it needs. */
export const isStuck = () => sql<boolean>`coalesce(${payments.refundState} <> 'processed' and (
  ${payments.refundState} = 'failed' or ${payments.refundDueAt} < case ${payments.refundState}
    when 'due' then ${new Date(Date.now() - HOUR_MS)}::timestamptz
    else ${new Date(Date.now() - 10 * DAY_MS)}::timestamptz end), false)`;

/**
 * Asks for all that Razorpay says is left, so a refund made in its dashboard is not made twice. Resolves to nothing when
 * nothing is left. The key follows the amount, since a repeat must have the same body.
 */
async function refundTheRest(razorpay: Razorpay, paymentId: string, round: number) {
  const { amount, amount_refunded } = await razorpay.payment(paymentId);
  const rest = amount - amount_refunded;
  return rest > 0
    ? razorpay.createRefund(paymentId, rest, `${paymentId}-${round}-${rest}`)
    : undefined;
}

export const sendRefunds = ({ database: { db }, razorpay }: Context): Worker =>
  refundJob.worker(async ({ paymentId }) => {
    const isOwed = and(
      eq(payments.id, paymentId),
      inArray(payments.refundState, ['due', 'pending']),
    );
    const [payment] = await db.select().from(payments).where(isOwed);
    if (!payment) return;
    if (!razorpay) throw new Later(HOUR_MS);

    const isThisRound = and(isOwed, eq(payments.refundRound, payment.refundRound));
    const asking = payment.refundId
      ? razorpay.refund(payment.refundId)
      : refundTheRest(razorpay, paymentId, payment.refundRound);
    const refund = await asking.catch(async (error: unknown) => {
      if (error instanceof RazorpayRefusal)
        await db.update(payments).set({ refundFault: error.description }).where(isThisRound);
      throw error;
    });
    const refundState = refund?.status ?? 'processed';
    const refundedPaise = payment.amountPaise - (refund?.status === 'failed' ? refund.amount : 0);
    await db
      .update(payments)
      .set({ refundState, refundId: refund?.id, refundedPaise, refundFault: null })
      .where(isThisRound);
    // The webhook usually tells first.
    if (refundState === 'pending') throw new Later(6 * HOUR_MS);
  });

/** A webhook's word on how a refund that we owed has ended. */
export async function noteRefundEnded(
  db: Db,
  { id, payment_id, status, amount }: Refund,
): Promise<void> {
  const isOwed = and(eq(payments.id, payment_id), isNotNull(payments.refundState));
  const isOurs = eq(payments.refundId, id);
  if (status === 'processed')
    await db
      .update(payments)
      .set({ refundState: status })
      .where(and(isOwed, isOurs, eq(payments.refundState, 'pending')));
  if (status !== 'failed') return;
  // One that was made in the dashboard, or whose answer was lost, has no id here.
  const wasTakenAsDone = and(isNull(payments.refundId), eq(payments.refundState, 'processed'));
  await db
    .update(payments)
    .set({
      refundState: status,
      refundId: id,
      refundedPaise: sql`${payments.amountPaise} - ${amount}`,
    })
    .where(and(isOwed, or(isOurs, wasTakenAsDone)));
}

/** It starts from what Razorpay says is left, so it is safe whatever became of the last try. */
export async function refundAgain(tx: Db, jobs: Jobs, paymentId: string): Promise<void> {
  const changed = await tx
    .update(payments)
    .set({
      refundState: sql`case ${payments.refundState} when 'pending' then 'pending' else 'due' end`,
      refundId: sql`case ${payments.refundState} when 'pending' then ${payments.refundId} end`,
      refundRound: sql`${payments.refundRound} + 1`,
    })
    .where(and(eq(payments.id, paymentId), sql`${payments.refundState} <> 'processed'`))
    .returning({ id: payments.id });
  if (changed.length === 0) throw notFound('refund that is owed');
  await jobs.enqueue(tx, refundJob, { paymentId });
}
