import { Button } from '@mantine/core';
import { pointsInRupees } from '../../../contract/points';
import { call } from '../../api/client';
import { useWords } from '../../i18n/useWords';
import { useDialog } from '../../parts/Dialog';
import { FormDialog } from '../../parts/FormDialog';
import { Table, type RowOf } from '../../parts/Table';
import { titleOf, useOrderColumns } from './columns';

type Order = RowOf<'GET /admin/cashback-orders'>;

export function PendingOrders({ show }: { show: 'due' | 'large' | 'all' }) {
  const { t, number, rupees } = useWords();
  const [dialog, open] = useDialog();
  const ofOrder = useOrderColumns();

  function decide(status: 'confirmed' | 'rejected', chosen: Order[]) {
    const total = chosen.reduce((sum, { points }) => sum + points, 0);
    const hint = t('cashback.decideHint', {
      orders: number(chosen.length),
      points: number(total),
      worth: rupees(pointsInRupees(total)),
    });
    const orders = chosen.map(({ id, points }) => ({ id, points }));
    open(close => (
      <FormDialog
        title={t(`queue.${show}`)}
        deed={{ action: t(`cashback.${status}`), hint }}
        initial={{ reason: '' }}
        fields={
          status === 'rejected'
            ? [
                {
                  name: 'reason',
                  label: t('field.reason'),
                  hint: t('cashback.reasonHint'),
                  required: true,
                },
              ]
            : []
        }
        save={({ all }) =>
          call('POST /admin/cashback-orders/decide', { body: { orders, status, ...all } })
        }
        onClose={close}
      />
    ));
  }

  return (
    <>
      <Table
        route="GET /admin/cashback-orders"
        input={{ query: { show } }}
        name={t(`queue.${show}`)}
        first={['createdAt', 'asc']}
        empty={t('moderation.none')}
        bulk={{
          nameOf: titleOf,
          actions: chosen =>
            (['confirmed', 'rejected'] as const).map(status => (
              <Button
                key={status}
                variant={status === 'confirmed' ? undefined : 'default'}
                disabled={chosen.length === 0}
                onClick={() => decide(status, chosen)}
              >
                {t(`cashback.${status}`)}
              </Button>
            )),
        }}
        columns={[
          { label: t('field.when'), sort: 'createdAt', as: 'day', value: row => row.createdAt },
          ...ofOrder,
          { label: t('history.amount'), as: 'rupees', value: row => row.amount },
          { label: t('history.points'), as: 'number', value: row => row.points },
          { label: t('cashback.windowEnds'), as: 'day', value: row => row.confirmsOn },
          {
            label: t('cashback.reported'),
            isDetail: show !== 'large',
            value: row => t(row.isHeld ? 'entry.confirmed' : 'entry.pending'),
          },
        ]}
      />
      {dialog}
    </>
  );
}
