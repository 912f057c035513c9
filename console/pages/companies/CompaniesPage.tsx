import { Anchor, Button } from '@mantine/core';
import { Link } from 'react-router';
import { useRead } from '../../api/hooks';
import { useWords } from '../../i18n/useWords';
import { useDialog } from '../../parts/Dialog';
import { Marked } from '../../parts/Mark';
import { Tag } from '../../parts/Notice';
import { Figures, Heading, Loaded } from '../../parts/Page';
import { Table, type RowOf } from '../../parts/Table';
import { CompanyForm } from './CompanyForm';

const SUMS = ['balance', 'pending', 'owed'] as const;

export function CompaniesPage() {
  const { t, rupees, number } = useWords();
  const [dialog, open] = useDialog();
  return (
    <>
      <Heading title={t('page.companies')} hint={t('hint.companies')}>
        <Button onClick={() => open(close => <CompanyForm onClose={close} />)}>
          {t('company.add')}
        </Button>
      </Heading>
      <Loaded query={useRead('GET /admin/outstanding', {})}>
        {sums => <Figures figures={SUMS.map(sum => [t(`points.${sum}`), rupees(sums[sum])])} />}
      </Loaded>
      <Table
        route="GET /admin/companies"
        input={{}}
        name={t('page.companies')}
        first={['name', 'asc']}
        empty={t('empty.companies')}
        columns={[
          {
            label: t('field.name'),
            sort: 'name',
            value: row => row.name,
            view: row => (
              <Anchor component={Link} to={`/companies/${row.id}`} size="sm" fw={600}>
                <Marked {...row} />
              </Anchor>
            ),
          },
          { label: t('company.domains'), value: row => row.emailDomains.join(', ') },
          {
            label: t('company.admins'),
            as: 'number',
            value: row => row.admins,
            view: ({ admins }) =>
              admins > 0 ? number(admins) : <Tag tone="waiting">{t('company.noAdmin')}</Tag>,
          },
          ...SUMS.map(sum => ({
            label: t(`points.${sum}`),
            as: 'rupees' as const,
            value: (row: RowOf<'GET /admin/companies'>) => row.outstanding[sum],
          })),
        ]}
      />
      {dialog}
    </>
  );
}
