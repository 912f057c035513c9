import { giftCardRoutes } from '../../contract/giftcards';
import type { App, Context } from '../context';
import { addRoutes } from '../http/routes';
import { createProducts } from './products';

export function serveGiftCards(app: App, context: Context): void {
  const products = createProducts(context);
  addRoutes(app, giftCardRoutes, {
    'GET /giftcard-products': ({ query }) => products.list(query),
    'GET /giftcard-products/:id': ({ params }) => products.find(params.id),
    'GET /giftcard-categories': () => products.categories(),
  });
}
