import * as schemas from '../../contract/schemas';
import type { App, Context } from '../context';
import { findMerchant, toMerchant } from './merchants';
import { createOfferList, findOffer } from './offers';
import { createPageCache } from './pageCache';
import { createRanking } from './ranking';

export function offerRoutes(app: App, { database: { db } }: Context): void {
  const cached = createPageCache();
  const listOffers = createOfferList(db);
  const ranking = createRanking(db);

  app.get(
    '/offers',
    {
      schema: {
        summary: "The company's live offers, newest first",
        querystring: schemas.offersQuery,
        response: { 200: schemas.pageOf(schemas.offerSummary) },
      },
    },
    (request, reply) => cached(request, reply, view => listOffers(view, request.query)),
  );

  app.get(
    '/offers/:id',
    {
      schema: {
        summary: 'One offer, live or expired',
        params: schemas.byId,
        response: { 200: schemas.offer },
      },
    },
    (request, reply) => cached(request, reply, view => findOffer(db, view, request.params.id)),
  );

  app.get(
    '/merchants',
    {
      schema: {
        summary: 'Merchants, most live offers first',
        querystring: schemas.merchantsQuery,
        response: { 200: schemas.pageOf(schemas.rankedMerchant) },
      },
    },
    (request, reply) => cached(request, reply, view => ranking.merchants(view, request.query)),
  );

  app.get(
    '/merchants/:id',
    {
      schema: {
        summary: 'One merchant',
        params: schemas.byId,
        response: { 200: schemas.merchant },
      },
    },
    (request, reply) =>
      cached(request, reply, async () => toMerchant(await findMerchant(db, request.params.id))),
  );

  app.get(
    '/categories',
    {
      schema: {
        summary: 'Categories that have live offers, most first',
        querystring: schemas.pageQuery,
        response: { 200: schemas.pageOf(schemas.category) },
      },
    },
    (request, reply) =>
      cached(request, reply, view => ranking.categories(view, request.query.cursor)),
  );
}
