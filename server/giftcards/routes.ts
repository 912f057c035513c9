import { giftCardRoutes } from '../../contract/giftcards';
import type { App, Context } from '../context';
import { addRoutes } from '../http/routes';
import { createOrders } from './orders';
import { createProducts } from './products';
import { createRedeem } from './redeem';

export function serveGiftCards(app: App, { database, keys }: Context): void {
  const products = createProducts(database.db);
  const orders = createOrders(database.db, keys);
  const redeem = createRedeem(database.redemptions, keys, products, orders);

  addRoutes(app, giftCardRoutes, {
    'GET /giftcard-products': ({ query }) => products.list(query),
    'GET /giftcard-products/:id': ({ params }) => products.find(params.id),
    'POST /giftcard-orders': ({ caller, headers, body }) =>
      redeem(caller.walletId, headers['idempotency-key'], body),
    'GET /giftcard-orders': ({ caller, query }) => orders.list(caller.walletId, query),
  });
}
