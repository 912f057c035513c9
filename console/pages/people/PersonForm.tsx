import { PERSON_ROLES, STATUSES } from '../../../contract/access';
import type { Person } from '../../../contract/people';
import { call } from '../../api/client';
import { useWords } from '../../i18n/useWords';
import type { Close } from '../../parts/Dialog';
import { FormDialog } from '../../parts/FormDialog';

interface Props {
  person?: Person;
  /** The company whose admin a new person is to be. */
  adminOf?: string;
  onClose: Close;
}

export function PersonForm({ person, adminOf, onClose }: Props) {
  const { t, options } = useWords();
  const role = adminOf && 'admin';
  return (
    <FormDialog
      title={t(person ? 'person.edit' : role ? 'company.addAdmin' : 'person.add')}
      initial={{
        name: person?.name ?? '',
        email: person?.email ?? '',
        employeeId: person?.employeeId ?? '',
        managerEmail: person?.managerEmail ?? '',
        role: person?.assignedRole ?? role ?? '',
        status: person?.status ?? 'active',
      }}
      fields={[
        { name: 'name', label: t('field.name'), required: true },
        {
          name: 'email',
          label: t('field.email'),
          hint: person?.joinedOn ? t('person.emailHint') : undefined,
          as: 'email',
          required: true,
        },
        { name: 'employeeId', label: t('person.employeeId') },
        { name: 'managerEmail', label: t('person.managerEmail'), as: 'email' },
        {
          name: 'role',
          label: t('field.role'),
          hint: t('person.roleHint'),
          as: [{ value: '', label: t('person.autoRole') }, ...options('role', PERSON_ROLES)],
        },
        {
          name: 'status',
          label: t('field.status'),
          hint: t('person.statusHint'),
          as: options('status', STATUSES),
        },
      ]}
      save={({ all: { name, email }, changed, key }) =>
        person
          ? call('PATCH /admin/people/:id', { params: { id: person.id }, body: changed })
          : call(
              'POST /admin/people',
              { query: { companyId: adminOf }, body: { name, email, role, ...changed } },
              key,
            )
      }
      onClose={onClose}
    />
  );
}
