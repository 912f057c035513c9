import { offerRoutes } from '../../contract/offers';
import type { App, Context } from '../context';
import { addRoutes } from '../http/routes';
import { findMerchant, toMerchant } from './merchants';
import { rememberArea } from './nearby';
import { createOfferList, findOffer, listNearby } from './offers';
import { createPageCache, viewpointOf } from './pageCache';
import { createRanking } from './ranking';

export function serveOffers(app: App, { database }: Context): void {
  const { db } = database;
  const { cached, cachedPage, cachedItems } = createPageCache();
  const listOffers = createOfferList(database);
  const ranking = createRanking(db);

  addRoutes(app, offerRoutes, {
    'GET /offers': (request, reply) =>
      cachedItems(request, reply, view => listOffers(view, request.query)),
    async 'GET /offers/nearby'({ caller, query }) {
      const [page] = await Promise.all([
        listNearby(database.searches, viewpointOf(caller), query),
        query.cursor ? undefined : rememberArea(db, caller.userId, query),
      ]);
      return page;
    },
    'GET /offers/:id': (request, reply) =>
      cached(request, reply, view => findOffer(db, view, request.params.id)),
    'GET /merchants': (request, reply) =>
      cachedPage(request, reply, view => ranking.merchants(view, request.query)),
    'GET /merchants/:id': (request, reply) =>
      cached(request, reply, async () => {
        const found = await findMerchant(db, request.params.id);
        return { ...found, ...toMerchant(found) };
      }),
    'GET /categories': (request, reply) =>
      cachedPage(request, reply, view => ranking.categories(view, request.query)),
  });
}
