import { Button } from '@mantine/core';
import { Link, useParams } from 'react-router';
import { useRead } from '../../api/hooks';
import { useWords } from '../../i18n/useWords';
import { useDialog } from '../../parts/Dialog';
import { Notice } from '../../parts/Notice';
import { Heading, Loaded } from '../../parts/Page';
import { Adoption } from '../people/Adoption';
import { PeopleTable } from '../people/PeoplePage';
import { PersonForm } from '../people/PersonForm';
import { CompanyForm } from './CompanyForm';

export function CompanyPage() {
  const { t } = useWords();
  const { id = '' } = useParams();
  const [dialog, open] = useDialog();
  return (
    <Loaded query={useRead('GET /admin/companies/:id', { params: { id } })}>
      {company => (
        <>
          <Heading title={company.name} hint={company.emailDomains.join(', ')}>
            <Button component={Link} to="awards" variant="default">
              {t('page.awards')}
            </Button>
            <Button
              variant="default"
              onClick={() => open(close => <CompanyForm company={company} onClose={close} />)}
            >
              {t('company.edit')}
            </Button>
            <Button onClick={() => open(close => <PersonForm adminOf={id} onClose={close} />)}>
              {t('company.addAdmin')}
            </Button>
          </Heading>
          {company.admins === 0 && <Notice tone="waiting">{t('company.noAdminHint')}</Notice>}
          <Adoption companyId={id} />
          <PeopleTable
            companyId={id}
            onEdit={person => open(close => <PersonForm person={person} onClose={close} />)}
          />
          {dialog}
        </>
      )}
    </Loaded>
  );
}
