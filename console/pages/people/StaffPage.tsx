import { Button } from '@mantine/core';
import { STAFF_ROLES, STATUSES } from '../../../contract/access';
import { call } from '../../api/client';
import { useWords } from '../../i18n/useWords';
import { useDialog, type Close } from '../../parts/Dialog';
import { FormDialog } from '../../parts/FormDialog';
import { Heading } from '../../parts/Page';
import { RowButton, Table, type RowOf } from '../../parts/Table';

type Member = RowOf<'GET /admin/staff'>;

function StaffForm({ member, onClose }: { member?: Member; onClose: Close }) {
  const { t, options } = useWords();
  return (
    <FormDialog
      title={member?.email ?? t('staff.add')}
      initial={{
        email: '',
        name: member?.name ?? '',
        role: member?.role ?? 'curator',
        status: member?.status ?? 'active',
      }}
      fields={[
        { name: 'name', label: t('field.name'), required: true },
        member
          ? { name: 'status', label: t('field.status'), as: options('status', STATUSES) }
          : { name: 'email', label: t('field.email'), as: 'email', required: true },
        { name: 'role', label: t('field.role'), as: options('role', STAFF_ROLES) },
      ]}
      save={({ all, changed, key }) =>
        member
          ? call('PATCH /admin/staff/:id', { params: { id: member.id }, body: changed })
          : call('POST /admin/staff', { body: all }, key)
      }
      onClose={onClose}
    />
  );
}

export function StaffPage() {
  const { t } = useWords();
  const [dialog, open] = useDialog();
  const edit = (member?: Member) => open(close => <StaffForm member={member} onClose={close} />);
  return (
    <>
      <Heading title={t('page.staff')} hint={t('hint.staff')}>
        <Button onClick={() => edit()}>{t('staff.add')}</Button>
      </Heading>
      <Table
        route="GET /admin/staff"
        input={{}}
        name={t('page.staff')}
        first={['name', 'asc']}
        empty={t('empty.staff')}
        actions={member => <RowButton label={t('common.edit')} onClick={() => edit(member)} />}
        columns={[
          { label: t('field.name'), sort: 'name', value: row => row.name },
          { label: t('field.email'), sort: 'email', value: row => row.email },
          { label: t('field.role'), value: row => t(`role.${row.role}`) },
          { label: t('field.status'), value: row => t(`status.${row.status}`) },
        ]}
      />
      {dialog}
    </>
  );
}
