import { call } from '../../api/client';
import { useWords } from '../../i18n/useWords';
import { Confirm, useDialog } from '../../parts/Dialog';
import { FormDialog } from '../../parts/FormDialog';
import { RowButton, Table, type RowOf } from '../../parts/Table';

export function Unmatched() {
  const { t, rupees } = useWords();
  const [dialog, open] = useDialog();

  function actions({ id, orderId, amount }: RowOf<'GET /admin/unmatched-orders'>) {
    const [params, title] = [{ id }, `${orderId}, ${rupees(amount)}`];
    const match = () =>
      open(close => (
        <FormDialog
          title={title}
          deed={{ action: t('unmatched.match'), hint: t('unmatched.matchHint') }}
          initial={{ email: '', merchant: '' }}
          fields={[
            { name: 'email', label: t('field.email'), as: 'email', required: true },
            {
              name: 'merchant',
              label: t('field.merchant'),
              hint: t('offer.merchantHint'),
              required: true,
            },
          ]}
          save={({ all, key }) =>
            call('POST /admin/unmatched-orders/:id/match', { params, body: all }, key)
          }
          onClose={close}
        />
      ));
    const dismiss = () =>
      open(close => (
        <Confirm
          title={title}
          action={t('common.dismiss')}
          run={() => call('POST /admin/unmatched-orders/:id/dismiss', { params })}
          onClose={close}
        >
          {t('unmatched.dismissHint')}
        </Confirm>
      ));
    return (
      <>
        <RowButton label={t('unmatched.match')} onClick={match} />
        <RowButton label={t('common.dismiss')} onClick={dismiss} />
      </>
    );
  }

  return (
    <>
      <Table
        route="GET /admin/unmatched-orders"
        input={{}}
        name={t('queue.unmatched')}
        first={['createdAt', 'asc']}
        empty={t('moderation.none')}
        actions={actions}
        columns={[
          { label: t('field.when'), sort: 'createdAt', as: 'day', value: row => row.createdAt },
          { label: t('history.order'), value: row => row.orderId },
          { label: t('claim.clickedAt'), value: row => row.clickRef },
          { label: t('source.title'), value: row => row.source },
          { label: t('field.status'), value: row => t(`entry.${row.status}`) },
          { label: t('history.amount'), as: 'rupees', value: row => row.amount },
          { label: t('claim.orderedOn'), isDetail: true, value: row => row.orderedOn },
        ]}
      />
      {dialog}
    </>
  );
}
