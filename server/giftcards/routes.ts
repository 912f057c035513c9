import * as schemas from '../../contract/schemas';
import type { App, Context } from '../context';
import { createOrders } from './orders';
import { createProducts } from './products';
import { createRedeem } from './redeem';

export function giftCardRoutes(app: App, { database, keys }: Context): void {
  const products = createProducts(database.db);
  const orders = createOrders(database.db, keys);
  const redeem = createRedeem(database.redemptions, keys, products, orders);

  app.get(
    '/giftcard-products',
    {
      schema: {
        summary: 'The gift card catalog, by brand',
        querystring: schemas.pageQuery,
        response: { 200: schemas.pageOf(schemas.giftCardProduct) },
      },
    },
    ({ query }) => products.list(query.cursor),
  );

  app.get(
    '/giftcard-products/:id',
    {
      schema: {
        summary: "One brand's gift cards",
        params: schemas.byId,
        response: { 200: schemas.giftCardProduct },
      },
    },
    ({ params }) => products.find(params.id),
  );

  app.post(
    '/giftcard-orders',
    {
      schema: {
        summary: 'Spend points on a gift card. The same key returns the same order',
        headers: schemas.redeemHeaders,
        body: schemas.redeemRequest,
        response: { 201: schemas.giftCardOrder },
      },
    },
    async ({ caller, headers, body }, reply) =>
      reply.code(201).send(await redeem(caller.walletId, headers['idempotency-key'], body)),
  );

  app.get(
    '/giftcard-orders',
    {
      schema: {
        summary: "The user's own cards, newest first",
        querystring: schemas.pageQuery,
        response: { 200: schemas.pageOf(schemas.giftCardOrder) },
      },
    },
    ({ caller, query }) => orders.list(caller.walletId, query.cursor),
  );
}
