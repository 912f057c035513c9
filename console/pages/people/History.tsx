import { useWords } from '../../i18n/useWords';
import { PageTabs } from '../../parts/PageTabs';
import { Table } from '../../parts/Table';

export function History({ id }: { id: string }) {
  const { t } = useWords();
  const shared = {
    input: { params: { id } },
    first: ['createdAt', 'desc'] as ['createdAt', 'desc'],
    empty: t('empty.history'),
  };
  const when = {
    label: t('field.when'),
    sort: 'createdAt',
    as: 'moment',
    value: (row: { createdAt: string }) => row.createdAt,
  } as const;

  return (
    <PageTabs
      labelOf={name => t(`history.${name}`)}
      panels={{
        ledger: (
          <Table
            route="GET /admin/accounts/:id/ledger"
            name={t('history.ledger')}
            {...shared}
            columns={[
              when,
              { label: t('field.kind'), value: row => t(`entry.${row.type}`) },
              { label: t('field.brand'), value: row => row.brand ?? row.reason },
              { label: t('history.order'), value: row => row.orderId },
              { label: t('field.status'), value: row => t(`entry.${row.status}`) },
              { label: t('history.amount'), as: 'rupees', value: row => row.orderAmount },
              { label: t('history.points'), as: 'number', value: row => row.points },
            ]}
          />
        ),
        clicks: (
          <Table
            route="GET /admin/accounts/:id/clicks"
            name={t('history.clicks')}
            {...shared}
            columns={[
              when,
              { label: t('field.merchant'), value: row => row.merchant },
              { label: t('field.ref'), value: row => row.id },
              { label: t('merchant.rate'), as: 'number', value: row => row.cashbackRatePct },
            ]}
          />
        ),
        orders: (
          <Table
            route="GET /admin/accounts/:id/orders"
            name={t('history.orders')}
            {...shared}
            columns={[
              when,
              { label: t('field.brand'), value: row => row.brand },
              { label: t('field.status'), value: row => t(`order.${row.status}`) },
              { label: t('field.expires'), as: 'day', value: row => row.expiresOn },
              { label: t('stock.value'), as: 'rupees', value: row => row.denomination },
            ]}
          />
        ),
        sessions: (
          <Table
            route="GET /admin/accounts/:id/sessions"
            name={t('history.sessions')}
            {...shared}
            columns={[
              when,
              { label: t('field.kind'), value: row => t(`history.${row.place}`) },
              { label: t('field.expires'), as: 'moment', value: row => row.expiresAt },
            ]}
          />
        ),
      }}
    />
  );
}
