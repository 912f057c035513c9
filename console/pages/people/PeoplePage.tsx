import { Button, Text } from '@mantine/core';
import { Link } from 'react-router';
import { PERSON_ROLES, STATUSES } from '../../../contract/access';
import type { Person } from '../../../contract/people';
import { useWords } from '../../i18n/useWords';
import { useDialog } from '../../parts/Dialog';
import { Filter } from '../../parts/Filters';
import { Tag } from '../../parts/Notice';
import { Heading } from '../../parts/Page';
import { RowButton, Table } from '../../parts/Table';
import { useFilters } from '../../parts/useFilters';
import { Adoption } from './Adoption';
import { PersonForm } from './PersonForm';

export function PeopleTable({
  companyId,
  onEdit,
}: {
  companyId?: string;
  onEdit: (person: Person) => void;
}) {
  const { t, options, day } = useWords();
  const filters = useFilters();
  return (
    <Table
      route="GET /admin/people"
      input={{
        query: {
          companyId,
          role: filters.oneOf('role', PERSON_ROLES),
          status: filters.oneOf('status', STATUSES),
        },
      }}
      name={t('page.people')}
      first={['name', 'asc']}
      empty={t('empty.people')}
      filters={
        <>
          <Filter name="role" label={t('field.role')} options={options('role', PERSON_ROLES)} />
          <Filter name="status" label={t('field.status')} options={options('status', STATUSES)} />
        </>
      }
      actions={person => <RowButton label={t('common.edit')} onClick={() => onEdit(person)} />}
      columns={[
        {
          label: t('field.name'),
          sort: 'name',
          value: row => row.name,
          view: row => (
            <>
              <Text size="sm" fw={600}>
                {row.name}
              </Text>
              {row.managerEmail && (
                <Text size="xs" c="dimmed">
                  {t('person.reportsTo', { email: row.managerEmail })}
                </Text>
              )}
            </>
          ),
        },
        { label: t('field.email'), sort: 'email', value: row => row.email },
        {
          label: t('field.role'),
          value: row => t(`role.${row.role}`),
          view: row =>
            row.status === 'left' ? (
              <Tag tone="muted">{t('status.left')}</Tag>
            ) : (
              t(`role.${row.role}`)
            ),
        },
        {
          label: t('person.lastActive'),
          sort: 'lastActiveOn',
          value: row => row.lastActiveOn,
          view: ({ lastActiveOn, joinedOn }) =>
            lastActiveOn
              ? day(lastActiveOn)
              : !joinedOn && (
                  <Text size="sm" c="dimmed">
                    {t('person.notJoined')}
                  </Text>
                ),
        },
        { label: t('person.employeeId'), isDetail: true, value: row => row.employeeId },
        { label: t('person.managerEmail'), isDetail: true, value: row => row.managerEmail },
        { label: t('field.status'), isDetail: true, value: row => t(`status.${row.status}`) },
        { label: t('person.joined'), isDetail: true, value: row => row.joinedOn },
      ]}
    />
  );
}

export function PeoplePage() {
  const { t } = useWords();
  const [dialog, open] = useDialog();
  const edit = (person?: Person) => open(close => <PersonForm person={person} onClose={close} />);
  return (
    <>
      <Heading title={t('page.people')}>
        <Button component={Link} to="/imports" variant="default">
          {t('person.import')}
        </Button>
        <Button onClick={() => edit()}>{t('person.add')}</Button>
      </Heading>
      <Adoption />
      <PeopleTable onEdit={edit} />
      {dialog}
    </>
  );
}
