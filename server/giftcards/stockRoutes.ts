import { sql } from 'drizzle-orm';
import { daysFromToday } from '../../contract/calendar';
import { stockRoutes } from '../../contract/giftcards.admin';
import { MIN_CARD_DAYS } from '../../contract/giftcards.rules';
import type { Reply } from '../../contract/routes';
import { readTable } from '../admin/table';
import type { App, Context } from '../context';
import { addRoutes } from '../http/routes';
import { ON_SALE, giftCardProducts as products } from './tables';

const WARNING_DAYS = 30;

type Values = Reply<'GET /admin/stock'>['items'][number]['values'];

function stockByValue() {
  const [soonest, warning] = [
    daysFromToday(MIN_CARD_DAYS),
    daysFromToday(MIN_CARD_DAYS + WARNING_DAYS),
  ];
  const onSale = sql.raw(ON_SALE);
  return sql<Values>`(select coalesce(json_agg(stock order by value), '[]') from (
    select denomination as value,
      count(*) filter (where ${onSale} and expires_on >= ${soonest}) as "onSale",
      count(*) filter (where ${onSale} and expires_on >= ${soonest} and expires_on < ${warning}) as expiring,
      count(*) filter (where ${onSale} and expires_on < ${soonest}) as "tooLate",
      count(*) filter (where held and withdrawn_by is null and code_hash is not null) as held,
      count(*) filter (where not issued and (withdrawn_by is not null or code_hash is null)) as withdrawn,
      count(*) filter (where issued) as issued
    from gift_cards where product_id = gift_card_products.id group by denomination) stock)`;
}

export function serveStock(app: App, { database }: Context): void {
  const { id, brand, category } = products;
  addRoutes(app, stockRoutes, {
    'GET /admin/stock': ({ query }) =>
      readTable(
        database,
        {
          table: products,
          id,
          columns: { id, brand, category, values: stockByValue() },
          sorts: { brand: { by: products.brandKey } },
        },
        query,
      ),
  });
}
