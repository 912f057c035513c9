import { eq, or } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { AuditAction } from '../../contract/audit.rules';
import { cashbackAdminRoutes } from '../../contract/cashback.admin';
import { readForm, saveForm } from '../admin/form';
import { readTable } from '../admin/table';
import type { App, Context } from '../context';
import type { Db } from '../db/types';
import { invalidField } from '../errors';
import { addRoutes } from '../http/routes';
import { money } from '../imports/cells/numbers';
import { email as readEmail } from '../imports/cells/text';
import { required } from '../imports/columns';
import { users } from '../people/tables';
import { applyChange, type Change } from '../records/change';
import { answerClaim } from './claims';
import { adjust, answerCorrection, decideOrders } from './curation';
import { claimsThatAre, pendingOrders, UNMATCHED, WAITING_CORRECTIONS } from './queues';
import { sumLines } from './settlement';
import { unmatchedOrders } from './tables';
import { findWaiting, matchOrder } from './unmatched';

export function serveCashbackAdmin(app: App, context: Context): void {
  const { database } = context;

  async function findPerson(db: Db, typed: string) {
    const { email = '' } = readForm(context, { email: required(readEmail) }, { email: typed });
    const [person] = await db
      .select()
      .from(users)
      .where(or(eq(users.email, email), eq(users.personalEmail, email)));
    if (!person) throw invalidField('email', 'nobody has this email');
    return person;
  }

  function paiseIn(typed: string | undefined): number | undefined {
    const { amount } = readForm(context, { amount: required(money) }, { amount: typed });
    if (amount && (amount.foreign || amount.paise <= 0))
      throw invalidField('amount', 'give an amount in rupees, above 0');
    return amount?.paise;
  }

  /** One deed on one record. `run` resolves to the number of the order that it is about. */
  const deed = (
    request: FastifyRequest<{ Params: { id: string } }>,
    action: AuditAction,
    run: (change: Change, id: string) => Promise<string>,
  ) =>
    saveForm(context, request, async change => ({
      action,
      subjectId: request.params.id,
      subject: await run(change, request.params.id),
    }));

  addRoutes(app, cashbackAdminRoutes, {
    'GET /admin/cashback-orders': ({ query }) =>
      readTable(database, pendingOrders(query.show), query),

    async 'POST /admin/cashback-orders/decide'({ actor, body }) {
      await applyChange(context, { actor, source: 'console' }, change =>
        decideOrders(change, body),
      );
      return { ok: true };
    },

    'GET /admin/claims': ({ query }) => readTable(database, claimsThatAre(query.status), query),
    'POST /admin/claims/:id/approve': request =>
      deed(request, 'claim.approve', (change, id) =>
        answerClaim(change, id, {
          status: 'approved',
          reason: request.body?.reason ?? '',
          amountPaise: paiseIn(request.body?.amount),
        }),
      ),
    'POST /admin/claims/:id/reject': request =>
      deed(request, 'claim.reject', (change, id) =>
        answerClaim(change, id, { status: 'rejected', ...request.body }),
      ),

    'GET /admin/corrections': ({ query }) => readTable(database, WAITING_CORRECTIONS, query),
    'POST /admin/corrections/:id/accept': request =>
      deed(request, 'correction.accept', (change, id) =>
        answerCorrection(change, id, request.body ?? { reason: '' }),
      ),
    'POST /admin/corrections/:id/dismiss': request =>
      deed(request, 'correction.dismiss', answerCorrection),

    async 'GET /admin/unmatched-orders'({ query }) {
      const page = await readTable(database, UNMATCHED, query);
      const items = page.items.map(row => {
        const { status, amountPaise } = sumLines(row.lines);
        return { ...row, status, amount: amountPaise / 100 };
      });
      return { ...page, items };
    },
    'POST /admin/unmatched-orders/:id/match': request =>
      deed(request, 'unmatched.match', async (change, id) =>
        matchOrder(
          change,
          id,
          (await findPerson(change.db, request.body.email)).walletId,
          request.body.merchant,
        ),
      ),
    'POST /admin/unmatched-orders/:id/dismiss': request =>
      deed(request, 'unmatched.dismiss', async (change, id) => {
        change.write(tx =>
          tx.update(unmatchedOrders).set({ state: 'dismissed' }).where(eq(unmatchedOrders.id, id)),
        );
        return (await findWaiting(change.db, id)).orderId;
      }),

    'POST /admin/adjustments': request =>
      saveForm(context, request, async change => {
        const { email, points, reason } = request.body;
        const { id, walletId } = await findPerson(change.db, email);
        change.write(tx => adjust(tx, walletId, points, reason));
        return { action: 'points.adjust', subject: String(points), subjectId: id, personId: id };
      }),
  });
}
