import { Anchor, Text } from '@mantine/core';
import { Link } from 'react-router';
import { call } from '../../api/client';
import { useRead } from '../../api/hooks';
import { useWords } from '../../i18n/useWords';
import { Confirm, useDialog } from '../../parts/Dialog';
import { DayFilters, Filter } from '../../parts/Filters';
import { Notice, Tag } from '../../parts/Notice';
import { Heading } from '../../parts/Page';
import { RowButton, Table, type RowOf } from '../../parts/Table';
import { useFilters } from '../../parts/useFilters';

type Payment = RowOf<'GET /admin/payments'>;

const SHOWN = ['any', 'stuck'] as const;

function RefundState({ refundState, isStuck, refundFault }: Payment) {
  const { t } = useWords();
  if (!refundState) return null;
  return (
    <>
      <Tag tone={isStuck ? 'bad' : refundState === 'processed' ? 'good' : 'waiting'}>
        {t(`refund.${refundState}`)}
      </Tag>
      {refundFault && (
        <Text size="xs" lang="en">
          {refundFault}
        </Text>
      )}
    </>
  );
}

export function PaymentsPage() {
  const { t, options } = useWords();
  const filters = useFilters();
  const [dialog, open] = useDialog();
  const refund = filters.oneOf('refund', SHOWN);
  const stuck = useRead('GET /admin/payments', { query: { refund: 'stuck', limit: 1 } });

  const retry = ({ id }: Payment) =>
    open(close => (
      <Confirm
        title={id}
        action={t('common.retry')}
        onClose={close}
        run={() => call('POST /admin/payments/:id/refund', { params: { id } })}
      >
        {t('payment.retryHint')}
      </Confirm>
    ));

  return (
    <>
      <Heading title={t('page.payments')} hint={t('hint.payments')} />
      {refund !== 'stuck' && Boolean(stuck.data?.items.length) && (
        <Notice tone="waiting">
          <Anchor component={Link} to="?refund=stuck" c="inherit" inherit underline="always">
            {t('payment.someStuck')}
          </Anchor>
        </Notice>
      )}
      <Table
        route="GET /admin/payments"
        input={{ query: { refund, ...filters.days() } }}
        name={t('page.payments')}
        first={['createdAt', 'desc']}
        empty={t(refund === 'stuck' ? 'payment.noneStuck' : 'empty.history')}
        filters={
          <>
            <Filter name="refund" label={t('page.payments')} options={options('refunds', SHOWN)} />
            <DayFilters />
          </>
        }
        actions={payment =>
          payment.isStuck && <RowButton label={t('common.retry')} onClick={() => retry(payment)} />
        }
        columns={[
          { label: t('payment.id'), value: row => row.id },
          { label: t('field.when'), sort: 'createdAt', as: 'moment', value: row => row.createdAt },
          { label: t('field.brand'), value: row => row.brand },
          { label: t('history.amount'), as: 'rupees', value: row => row.amount },
          { label: t('payment.refunded'), as: 'rupees', value: row => row.refunded },
          {
            label: t('payment.refund'),
            value: row => row.refundState && t(`refund.${row.refundState}`),
            view: row => <RefundState {...row} />,
          },
          { label: t('payment.refundId'), isDetail: true, value: row => row.refundId },
          { label: t('payment.razorpayOrder'), isDetail: true, value: row => row.razorpayOrderId },
          { label: t('payment.order'), isDetail: true, value: row => row.orderId },
          { label: t('stock.value'), isDetail: true, value: row => row.denomination },
          { label: t('field.email'), isDetail: true, value: row => row.email },
        ]}
      />
      {dialog}
    </>
  );
}
