import { eq, sql } from 'drizzle-orm';
import { daysFromToday } from '../../contract/calendar';
import { stockRoutes } from '../../contract/giftcards.admin';
import { MIN_CARD_DAYS } from '../../contract/giftcards.rules';
import type { Reply } from '../../contract/routes';
import { readForm, saveForm } from '../admin/form';
import { readTable } from '../admin/table';
import type { App, Context } from '../context';
import { notFound } from '../errors';
import { addRoutes } from '../http/routes';
import { logoColumn } from '../logos/logos';
import { brandFileColumns } from './brandsFile';
import { brandColumns } from './products';
import { saveBrands } from './saveBrands';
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
      count(*) filter (where reserved) as reserved,
      count(*) filter (where issued) as issued
    from gift_cards where product_id = gift_card_products.id group by denomination) stock)`;
}

export function serveStock(app: App, context: Context): void {
  const { database } = context;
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

    'GET /admin/giftcard-brands': ({ query }) =>
      readTable(
        database,
        {
          table: products,
          id,
          columns: {
            id,
            category,
            ...brandColumns,
            discountPct: sql<number>`discount_basis_points::float8 / 100`,
          },
          sorts: { brand: { by: products.brandKey } },
        },
        query,
      ),

    'PATCH /admin/giftcard-brands/:id': request =>
      saveForm(context, request, async change => {
        const [stored] = await change.db
          .select({ brand })
          .from(products)
          .where(eq(id, request.params.id));
        if (!stored) throw notFound('brand');
        const { discountPct, ...form } = request.body;
        const columns = { ...brandFileColumns, logoUrl: logoColumn };
        const input = readForm(context, columns, { ...form, discountBasisPoints: discountPct });
        await saveBrands(change, [{ ...input, ...stored, line: 0 }]);
        return { action: 'brand.edit', subject: stored.brand, subjectId: request.params.id };
      }),
  });
}
