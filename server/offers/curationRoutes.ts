import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { daysFromToday } from '../../contract/calendar';
import { curationRoutes } from '../../contract/offers.admin';
import { readForm, renamed, saveForm } from '../admin/form';
import { readTable } from '../admin/table';
import type { App, Context } from '../context';
import type { Db } from '../db/types';
import { ApiError, notFound } from '../errors';
import { addRoutes } from '../http/routes';
import { logoColumn } from '../logos/logos';
import { MERCHANT_TABLE, offerStates, offerTable } from './curation';
import { merchantColumns } from './merchantsFile';
import { offerColumns } from './offersFile';
import { saveMerchants, type MerchantInput } from './saveMerchants';
import { saveOffers, type OfferInput } from './saveOffers';
import { merchants, offers } from './tables';

/** A stored offer, as the input that would leave it as it is. */
async function findOffer(db: Db, id: string) {
  const [offer] = await db
    .select({ ...offerTable().columns, day: offers.expiresOn, at: offers.expiresAt })
    .from(offers)
    .where(eq(offers.id, id));
  if (!offer) throw notFound('offer');
  const { day, at, companies } = offer;
  const input: OfferInput = {
    ...offer,
    line: 0,
    merchant: offer.merchant.name,
    expiresOn: offer.isOpenEnded || !day ? null : { day, at },
    companies: companies.length > 0 ? companies : null,
  };
  return { input, revision: offer.revision };
}

export function serveCuration(app: App, context: Context): void {
  const { database } = context;
  const readMerchant = ({
    cashbackRatePct,
    retired,
    ...form
  }: Record<string, string | boolean | undefined>) => ({
    ...readForm(
      context,
      { ...merchantColumns, logoUrl: logoColumn },
      { ...form, rateBasisPoints: cashbackRatePct },
    ),
    retired: retired as boolean | undefined,
    line: 0,
  });

  addRoutes(app, curationRoutes, {
    'GET /admin/offers': ({ query }) =>
      readTable(
        database,
        { ...offerTable(), where: query.state && offerStates()[query.state] },
        query,
      ),

    'POST /admin/offers': request =>
      saveForm(context, request, async change => {
        const id = randomUUID();
        const form = readForm(context, offerColumns, {
          expiresOn: '',
          ...request.body,
        }) as OfferInput;
        await saveOffers(change, [
          {
            ...form,
            verifiedOn: null,
            line: 0,
            id,
            ref: `console-${id}`,
          },
        ]);
        return { action: 'offer.add', subject: form.title, subjectId: id };
      }),

    'PATCH /admin/offers/:id': request =>
      saveForm(context, request, async change => {
        const { params, body } = request;
        const input = {
          ...(await findOffer(change.db, params.id)).input,
          ...readForm(context, offerColumns, body),
        };
        await saveOffers(change, [input]);
        const action = !body.status
          ? 'offer.edit'
          : body.status === 'active'
            ? 'offer.restore'
            : 'offer.withdraw';
        return { action, subject: input.title, subjectId: params.id };
      }),

    'POST /admin/offers/:id/verify': request =>
      saveForm(context, request, async change => {
        const { input, revision } = await findOffer(change.db, request.params.id);
        if (revision !== request.body.revision)
          throw new ApiError(
            'changed',
            'The offer has changed since it was shown. Check it again.',
          );
        await saveOffers(change, [{ ...input, verifiedOn: daysFromToday(0), isChecked: true }]);
        return {
          action: 'offer.verify',
          subject: input.title,
          subjectId: request.params.id,
          fields: [],
        };
      }),

    'GET /admin/merchants': ({ query }) => readTable(database, MERCHANT_TABLE, query),

    'POST /admin/merchants': request =>
      saveForm(context, request, async change => {
        const input = { ...(readMerchant(request.body) as MerchantInput), id: randomUUID() };
        await saveMerchants(change, [input]);
        return { action: 'merchant.add', subject: input.name, subjectId: input.id };
      }),

    'PATCH /admin/merchants/:id': request =>
      saveForm(context, request, async change => {
        const { id, name, category } = merchants;
        const [stored] = await change.db
          .select({ id, name, category })
          .from(merchants)
          .where(eq(id, request.params.id));
        if (!stored) throw notFound('merchant');
        const input = { ...stored, ...readMerchant(request.body) };
        await saveMerchants(change, [input]);
        const action =
          input.retired === undefined
            ? 'merchant.edit'
            : input.retired
              ? 'merchant.retire'
              : 'merchant.restore';
        return { action, subject: renamed(stored.name, input.name), subjectId: stored.id };
      }),
  });
}
