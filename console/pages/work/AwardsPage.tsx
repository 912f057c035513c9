import { Button, NativeSelect } from '@mantine/core';
import { useState } from 'react';
import { useParams } from 'react-router';
import { pointsInRupees } from '../../../contract/points';
import { financialYear } from '../../../contract/work.rules';
import { call } from '../../api/client';
import { useRead } from '../../api/hooks';
import { useWords } from '../../i18n/useWords';
import { useDialog, type Close } from '../../parts/Dialog';
import { FormDialog } from '../../parts/FormDialog';
import { Figures, Heading, Loaded } from '../../parts/Page';
import { PageTabs } from '../../parts/PageTabs';
import { Table } from '../../parts/Table';
import { useFilters } from '../../parts/useFilters';

const YEARS_SHOWN = 8;

const yearName = (year: number) => `${year}–${String(year + 1).slice(2)}`;

function FundingForm({ companyId, onClose }: { companyId: string; onClose: Close }) {
  const { t } = useWords();
  // Separators are dropped. A decimal point is not, so that the server refuses it.
  const pointsIn = (typed: string) => Number(typed.replace(/\s|,(?=(\d\d,)*\d{3})/g, ''));
  return (
    <FormDialog
      title={t('pool.fund')}
      initial={{ points: '', reason: '' }}
      fields={[
        { name: 'points', label: t('history.points'), hint: t('pool.pointsHint'), required: true },
        { name: 'reason', label: t('field.reason'), hint: t('pool.reasonHint'), required: true },
      ]}
      save={({ all, key }) =>
        call(
          'POST /admin/companies/:id/funding',
          { params: { id: companyId }, body: { ...all, points: pointsIn(all.points) } },
          key,
        )
      }
      onClose={onClose}
    />
  );
}

/** An admin's own company's, or for an operator the one in the address. */
export function AwardsPage() {
  const { t, number, rupees } = useWords();
  const { id: companyId } = useParams();
  const filters = useFilters();
  const [dialog, open] = useDialog();
  const company = useRead(
    'GET /admin/companies/:id',
    { params: { id: companyId ?? '' } },
    companyId !== undefined,
  );
  const [thisYear] = useState(() => financialYear(Date.now()));
  const years = Array.from({ length: YEARS_SHOWN }, (_, back) => thisYear - back);
  const year = years.find(each => String(each) === filters.text('year')) ?? thisYear;

  return (
    <>
      <Heading title={t('page.awards')} hint={company.data?.name}>
        {companyId && (
          <Button
            onClick={() => open(close => <FundingForm companyId={companyId} onClose={close} />)}
          >
            {t('pool.fund')}
          </Button>
        )}
      </Heading>
      <Loaded query={useRead('GET /admin/funding', { query: { companyId, limit: 1 } })}>
        {({ pool }) => (
          <Figures
            figures={[
              [t('pool.left'), number(pool)],
              [t('pool.worth'), rupees(pointsInRupees(pool))],
            ]}
          />
        )}
      </Loaded>
      <PageTabs
        labelOf={name => t(`pool.${name}`)}
        panels={{
          awards: (
            <Table
              route="GET /admin/awards"
              input={{ query: { companyId, year } }}
              name={`${t('page.awards')} ${yearName(year)}`}
              first={['name', 'asc']}
              empty={t('empty.history')}
              filters={
                <NativeSelect
                  aria-label={t('award.year')}
                  data={years.map(each => ({
                    value: String(each),
                    label: `${t('award.year')} ${yearName(each)}`,
                  }))}
                  value={String(year)}
                  onChange={event => filters.set({ year: event.target.value })}
                />
              }
              columns={[
                { label: t('field.name'), sort: 'name', value: row => row.name },
                { label: t('field.email'), value: row => row.email },
                { label: t('person.employeeId'), value: row => row.employeeId },
                { label: t('award.year'), isDetail: true, value: () => yearName(year) },
                { label: t('page.awards'), as: 'number', value: row => row.awards },
                { label: t('history.points'), as: 'number', value: row => row.points },
                { label: t('pool.worth'), as: 'rupees', value: row => pointsInRupees(row.points) },
              ]}
            />
          ),
          funding: (
            <Table
              route="GET /admin/funding"
              input={{ query: { companyId } }}
              name={t('pool.funding')}
              first={['createdAt', 'desc']}
              empty={t('pool.none')}
              columns={[
                {
                  label: t('field.when'),
                  sort: 'createdAt',
                  as: 'moment',
                  value: row => row.createdAt,
                },
                { label: t('field.reason'), value: row => row.reason },
                { label: t('history.points'), as: 'number', value: row => row.points },
              ]}
            />
          ),
        }}
      />
      {dialog}
    </>
  );
}
