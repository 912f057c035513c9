import { Group } from '@mantine/core';
import { useWords } from '../../i18n/useWords';
import { Tag } from '../../parts/Notice';
import { Heading } from '../../parts/Page';
import { Table, type RowOf } from '../../parts/Table';

const LOW_STOCK = 10;
const COUNTS = ['onSale', 'reserved', 'issued', 'tooLate', 'held', 'withdrawn'] as const;

const linesOf = ({ id, brand, values }: RowOf<'GET /admin/stock'>) =>
  values.map(stock => ({ ...stock, brand, id: `${id} ${stock.value}` }));
type Line = ReturnType<typeof linesOf>[number];

export function StockPage() {
  const { t, number } = useWords();
  const warnings = ({ onSale, expiring }: Line) =>
    [
      onSale < LOW_STOCK && t(onSale === 0 ? 'stock.out' : 'stock.low'),
      expiring > 0 && t('stock.expiring', { cards: number(expiring) }),
    ].filter(text => text !== false);
  return (
    <>
      <Heading title={t('page.stock')} hint={t('hint.stock', { low: LOW_STOCK })} />
      <Table
        route="GET /admin/stock"
        input={{}}
        name={t('page.stock')}
        first={['brand', 'asc']}
        empty={t('empty.stock')}
        lines={linesOf}
        columns={[
          { label: t('field.brand'), sort: 'brand', value: line => line.brand },
          { label: t('stock.value'), as: 'rupees', value: line => line.value },
          {
            label: t('stock.warnings'),
            value: line => warnings(line).join(', '),
            view: line => (
              <Group gap={4}>
                {warnings(line).map(text => (
                  <Tag key={text} tone={line.onSale === 0 ? 'bad' : 'waiting'}>
                    {text}
                  </Tag>
                ))}
              </Group>
            ),
          },
          ...COUNTS.map(count => ({
            label: t(`stock.${count}`),
            as: 'number' as const,
            value: (line: Line) => line[count],
          })),
        ]}
      />
    </>
  );
}
