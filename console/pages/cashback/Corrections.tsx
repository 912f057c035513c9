import { call } from '../../api/client';
import { useWords } from '../../i18n/useWords';
import { Confirm, useDialog } from '../../parts/Dialog';
import { FormDialog } from '../../parts/FormDialog';
import { RowButton, Table, type RowOf } from '../../parts/Table';
import { titleOf, useOrderColumns } from './columns';

type Correction = RowOf<'GET /admin/corrections'>;

export function Corrections() {
  const { t, number, rupees } = useWords();
  const [dialog, open] = useDialog();
  const ofOrder = useOrderColumns();
  const standing = ({ status, amount }: Correction['was']) =>
    `${t(`entry.${status}`)}, ${rupees(amount)}`;

  function actions(correction: Correction) {
    const params = { id: correction.id };
    const accept = () =>
      open(close => (
        <FormDialog
          title={titleOf(correction)}
          deed={{
            action: t('correction.accept'),
            hint: t('correction.acceptHint', { points: number(correction.points) }),
          }}
          initial={{ reason: '' }}
          fields={[{ name: 'reason', label: t('field.reason'), hint: t('correction.reasonHint') }]}
          save={({ all, key }) =>
            call('POST /admin/corrections/:id/accept', { params, body: all }, key)
          }
          onClose={close}
        />
      ));
    const dismiss = () =>
      open(close => (
        <Confirm
          title={titleOf(correction)}
          action={t('common.dismiss')}
          run={() => call('POST /admin/corrections/:id/dismiss', { params })}
          onClose={close}
        >
          {t('correction.dismissHint')}
        </Confirm>
      ));
    return (
      <>
        <RowButton label={t('correction.accept')} onClick={accept} />
        <RowButton label={t('common.dismiss')} onClick={dismiss} />
      </>
    );
  }

  return (
    <>
      <Table
        route="GET /admin/corrections"
        input={{}}
        name={t('queue.corrections')}
        first={['createdAt', 'asc']}
        empty={t('moderation.none')}
        actions={actions}
        columns={[
          { label: t('field.when'), sort: 'createdAt', as: 'day', value: row => row.createdAt },
          ...ofOrder,
          { label: t('correction.was'), value: row => standing(row.was) },
          { label: t('correction.reported'), value: row => standing(row.reported) },
          { label: t('history.points'), as: 'number', value: row => row.points },
        ]}
      />
      {dialog}
    </>
  );
}
