import { Tabs } from '@mantine/core';
import { useWords } from '../../i18n/useWords';
import { Table } from '../../parts/Table';
import { useFilters } from '../../parts/useFilters';

const TABS = ['ledger', 'clicks', 'orders', 'sessions'] as const;

export function History({ id }: { id: string }) {
  const { t } = useWords();
  const filters = useFilters();
  const tab = filters.oneOf('tab', TABS) ?? 'ledger';
  const shared = {
    input: { params: { id } },
    name: t(`history.${tab}`),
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
    <Tabs
      value={tab}
      keepMounted={false}
      onChange={next => filters.set({ tab: next ?? '', q: '' })}
      styles={{ panel: { paddingTop: '1rem' } }}
    >
      <Tabs.List>
        {TABS.map(name => (
          <Tabs.Tab key={name} value={name}>
            {t(`history.${name}`)}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      <Tabs.Panel value="ledger">
        <Table
          route="GET /admin/accounts/:id/ledger"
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
      </Tabs.Panel>
      <Tabs.Panel value="clicks">
        <Table
          route="GET /admin/accounts/:id/clicks"
          {...shared}
          columns={[
            when,
            { label: t('field.merchant'), value: row => row.merchant },
            { label: t('field.ref'), value: row => row.id },
            { label: t('merchant.rate'), as: 'number', value: row => row.cashbackRatePct },
          ]}
        />
      </Tabs.Panel>
      <Tabs.Panel value="orders">
        <Table
          route="GET /admin/accounts/:id/orders"
          {...shared}
          columns={[
            when,
            { label: t('field.brand'), value: row => row.brand },
            { label: t('field.status'), value: row => t(`order.${row.status}`) },
            { label: t('field.expires'), as: 'day', value: row => row.expiresOn },
            { label: t('stock.value'), as: 'rupees', value: row => row.denomination },
          ]}
        />
      </Tabs.Panel>
      <Tabs.Panel value="sessions">
        <Table
          route="GET /admin/accounts/:id/sessions"
          {...shared}
          columns={[
            when,
            { label: t('field.kind'), value: row => t(`history.${row.place}`) },
            { label: t('field.expires'), as: 'moment', value: row => row.expiresAt },
          ]}
        />
      </Tabs.Panel>
    </Tabs>
  );
}
