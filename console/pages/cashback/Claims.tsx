import { NativeSelect, Text } from '@mantine/core';
import { CLAIM_STATUSES } from '../../../contract/cashback.rules';
import { call } from '../../api/client';
import { useWords } from '../../i18n/useWords';
import { useDialog } from '../../parts/Dialog';
import { FormDialog } from '../../parts/FormDialog';
import { Tag } from '../../parts/Notice';
import { RowButton, Table, type RowOf } from '../../parts/Table';
import { useFilters } from '../../parts/useFilters';
import { titleOf, useOrderColumns } from './columns';

export function Claims() {
  const { t, options, day } = useWords();
  const filters = useFilters();
  const [dialog, open] = useDialog();
  const ofOrder = useOrderColumns();
  const status = filters.oneOf('status', CLAIM_STATUSES) ?? 'open';
  const reason = {
    name: 'reason',
    label: t('field.reason'),
    hint: t('cashback.reasonHint'),
  } as const;

  function actions(claim: RowOf<'GET /admin/claims'>) {
    const params = { id: claim.id };
    const approve = () =>
      open(close => (
        <FormDialog
          title={titleOf(claim)}
          deed={{ action: t('claim.approve'), hint: t('claim.approveHint') }}
          initial={{ amount: claim.amount.toFixed(2), reason: '' }}
          fields={[{ name: 'amount', label: t('history.amount'), required: true }, reason]}
          save={({ all, key }) =>
            call('POST /admin/claims/:id/approve', { params, body: all }, key)
          }
          onClose={close}
        />
      ));
    const reject = () =>
      open(close => (
        <FormDialog
          title={titleOf(claim)}
          deed={{ action: t('cashback.rejected'), hint: t('claim.rejectHint') }}
          initial={{ reason: '' }}
          fields={[{ ...reason, required: true }]}
          save={({ all, key }) => call('POST /admin/claims/:id/reject', { params, body: all }, key)}
          onClose={close}
        />
      ));
    return (
      <>
        <RowButton label={t('claim.approve')} onClick={approve} />
        <RowButton label={t('cashback.rejected')} onClick={reject} />
      </>
    );
  }

  return (
    <>
      <Table
        route="GET /admin/claims"
        input={{ query: { status } }}
        name={t('queue.claims')}
        first={['createdAt', status === 'open' ? 'asc' : 'desc']}
        empty={t(status === 'open' ? 'moderation.none' : 'empty.history')}
        filters={
          <NativeSelect
            aria-label={t('field.status')}
            data={options('claim', CLAIM_STATUSES)}
            value={status}
            onChange={({ target }) => filters.set({ status: target.value })}
          />
        }
        actions={status === 'open' ? actions : undefined}
        columns={[
          { label: t('field.when'), sort: 'createdAt', as: 'day', value: row => row.createdAt },
          ...ofOrder,
          {
            label: t('claim.orderedOn'),
            value: row => row.orderedOn,
            view: row => (
              <>
                {day(row.orderedOn)}
                <Text size="xs">{`${t('claim.clickedAt')} ${day(row.clickedAt)}, ${row.clickRef}`}</Text>
                {row.isContested && <Tag tone="bad">{t('claim.contested')}</Tag>}
              </>
            ),
          },
          { label: t('history.amount'), as: 'rupees', value: row => row.amount },
          { label: t('history.points'), as: 'number', value: row => row.points },
          { label: t('field.reason'), isDetail: status === 'open', value: row => row.reason },
          { label: t('field.ref'), isDetail: true, value: row => row.clickRef },
          { label: t('claim.clickedAt'), isDetail: true, value: row => row.clickedAt },
        ]}
      />
      {dialog}
    </>
  );
}
