import { Button, Group, Text, TextInput, Title } from '@mantine/core';
import type { Reply } from '../../../contract/routes';
import { call } from '../../api/client';
import { isMissing, useRead } from '../../api/hooks';
import { useWords } from '../../i18n/useWords';
import { Confirm, useDialog } from '../../parts/Dialog';
import { FormDialog } from '../../parts/FormDialog';
import { Notice } from '../../parts/Notice';
import { Figures, Heading, Loaded } from '../../parts/Page';
import { useFilters } from '../../parts/useFilters';
import { AdjustForm } from './AdjustForm';
import { History } from './History';
import { PersonForm } from './PersonForm';

function Account({ account }: { account: Reply<'GET /admin/accounts'> }) {
  const { t, number, day } = useWords();
  const [dialog, open] = useDialog();
  const { id, name, email, personalEmail, company, role, status, joinedOn, erasesAt, points } =
    account;
  const facts = [
    email,
    personalEmail,
    company.name,
    t(status === 'left' ? 'status.left' : `role.${role}`),
  ];

  const endSessions = () =>
    open(close => (
      <Confirm
        title={name}
        action={t('person.endSessions')}
        onClose={close}
        run={() => call('DELETE /admin/accounts/:id/sessions', { params: { id } })}
      >
        {t('person.endSessionsHint')}
      </Confirm>
    ));
  const setPersonalEmail = () =>
    open(close => (
      <FormDialog
        title={name}
        initial={{ email: personalEmail ?? '' }}
        onClose={close}
        fields={[
          {
            name: 'email',
            label: t('person.personalEmail'),
            hint: t('person.personalEmailHint'),
            as: 'email',
          },
        ]}
        save={({ all }) =>
          call('PUT /admin/accounts/:id/personal-email', { params: { id }, body: all })
        }
      />
    ));

  return (
    <>
      <Group justify="space-between">
        <div>
          <Title order={2}>{name}</Title>
          <Text size="sm" c="dimmed">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </div>
        <Group gap="xs">
          <Button
            variant="default"
            onClick={() => open(close => <PersonForm person={account} onClose={close} />)}
          >
            {t('common.edit')}
          </Button>
          <Button
            variant="default"
            onClick={() => open(close => <AdjustForm name={name} email={email} onClose={close} />)}
          >
            {t('adjust.title')}
          </Button>
          {status === 'left' && (
            <Button variant="default" onClick={setPersonalEmail}>
              {t('person.personalEmail')}
            </Button>
          )}
          <Button variant="default" onClick={endSessions}>
            {t('person.endSessions')}
          </Button>
        </Group>
      </Group>
      {erasesAt && <Notice tone="waiting">{t('person.erases', { date: day(erasesAt) })}</Notice>}
      <Figures
        figures={[
          [t('points.balance'), number(points.balance)],
          [t('points.pending'), number(points.pending)],
          [t('points.owed'), number(points.owed)],
          [t('person.joined'), joinedOn ? day(joinedOn) : t('person.notJoined')],
        ]}
      />
      <History key={id} id={id} />
      {dialog}
    </>
  );
}

export function LookUpPage() {
  const { t } = useWords();
  const filters = useFilters();
  const email = filters.text('email');
  const query = useRead('GET /admin/accounts', { query: { email } }, email !== '');
  return (
    <>
      <Heading title={t('page.person')} />
      <form action={form => filters.set({ email: form.get('email') as string, q: '' })}>
        <Group align="end" gap="xs">
          <TextInput
            key={email}
            name="email"
            type="email"
            label={t('field.email')}
            defaultValue={email}
            w={340}
            required
          />
          <Button type="submit">{t('person.find')}</Button>
        </Group>
      </form>
      {isMissing(query.error) ? (
        <Notice tone="muted">{t('person.unknown')}</Notice>
      ) : (
        email && <Loaded query={query}>{account => <Account account={account} />}</Loaded>
      )}
    </>
  );
}
