import { ORDER_STATUSES } from '../../../contract/giftcards.rules';
import { call } from '../../api/client';
import { useWords } from '../../i18n/useWords';
import { useDialog, type Close } from '../../parts/Dialog';
import { DayFilters, Filter } from '../../parts/Filters';
import { FormDialog } from '../../parts/FormDialog';
import { Tag } from '../../parts/Notice';
import { Heading } from '../../parts/Page';
import { RowButton, Table, type RowOf } from '../../parts/Table';
import { useFilters } from '../../parts/useFilters';

type Order = RowOf<'GET /admin/giftcard-orders'>;

const TONES = { pending: 'waiting', issued: 'good', failed: 'muted', refunded: 'bad' } as const;

function VoidForm({ order, onClose }: { order: Order; onClose: Close }) {
  const { t, number, rupees } = useWords();
  const sums = { price: rupees(order.price), points: number(order.pointsUsed) };
  return (
    <FormDialog
      title={[`${order.brand} ${rupees(order.denomination)}`, order.email]
        .filter(Boolean)
        .join(' · ')}
      deed={{ action: t('void.confirm'), hint: t('void.hint', sums) }}
      initial={{ reason: '' }}
      fields={[
        { name: 'reason', label: t('field.reason'), hint: t('void.reasonHint'), required: true },
      ]}
      save={({ all }) =>
        call('POST /admin/giftcard-orders/:id/void', { params: { id: order.id }, body: all })
      }
      onClose={onClose}
    />
  );
}

export function OrdersPage() {
  const { t, options } = useWords();
  const filters = useFilters();
  const [dialog, open] = useDialog();
  return (
    <>
      <Heading title={t('page.orders')} hint={t('hint.orders')} />
      <Table
        route="GET /admin/giftcard-orders"
        input={{ query: { status: filters.oneOf('status', ORDER_STATUSES), ...filters.days() } }}
        name={t('page.orders')}
        first={['createdAt', 'desc']}
        empty={t('empty.history')}
        filters={
          <>
            <Filter
              name="status"
              label={t('field.status')}
              options={options('order', ORDER_STATUSES)}
            />
            <DayFilters />
          </>
        }
        actions={order =>
          order.status === 'issued' && (
            <RowButton
              label={t('void.action')}
              onClick={() => open(close => <VoidForm order={order} onClose={close} />)}
            />
          )
        }
        columns={[
          { label: t('field.when'), sort: 'createdAt', as: 'moment', value: row => row.createdAt },
          { label: t('field.email'), value: row => row.email },
          { label: t('field.brand'), value: row => row.brand },
          {
            label: t('field.status'),
            value: row => t(`order.${row.status}`),
            view: row => (
              <Tag tone={TONES[row.status]}>
                {t(row.cause ? `cause.${row.cause}` : `order.${row.status}`)}
              </Tag>
            ),
          },
          { label: t('stock.value'), as: 'rupees', value: row => row.denomination },
          { label: t('payment.price'), as: 'rupees', value: row => row.price },
          { label: t('history.points'), as: 'number', value: row => row.pointsUsed },
          {
            label: t('job.cause'),
            isDetail: true,
            value: row => row.cause && t(`cause.${row.cause}`),
          },
          { label: t('field.reason'), isDetail: true, value: row => row.reason },
          { label: t('payment.order'), isDetail: true, value: row => row.id },
          { label: t('payment.razorpayOrder'), isDetail: true, value: row => row.razorpayOrderId },
        ]}
      />
      {dialog}
    </>
  );
}
