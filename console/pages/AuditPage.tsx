import { AUDIT_ACTIONS } from '../../contract/audit.rules';
import { useWords } from '../i18n/useWords';
import { Filter } from '../parts/Filters';
import { Heading } from '../parts/Page';
import { Table } from '../parts/Table';
import { useFilters } from '../parts/useFilters';

export function AuditPage() {
  const { t, options, actor } = useWords();
  const action = useFilters().oneOf('action', AUDIT_ACTIONS);
  return (
    <>
      <Heading title={t('page.audit')} hint={t('hint.audit')} />
      <Table
        route="GET /admin/audit"
        input={{ query: { action } }}
        name={t('page.audit')}
        first={['createdAt', 'desc']}
        empty={t('empty.history')}
        filters={
          <Filter
            name="action"
            label={t('field.action')}
            options={options('action', AUDIT_ACTIONS)}
          />
        }
        columns={[
          { label: t('field.when'), sort: 'createdAt', as: 'moment', value: row => row.createdAt },
          { label: t('field.who'), value: actor },
          { label: t('field.action'), value: row => t(`action.${row.action}`) },
          { label: t('field.subject'), value: row => row.subject },
          {
            label: t('field.details'),
            value: ({ imported, fields }) =>
              imported ? t(`file.${imported.kind}`) : fields.join(', '),
          },
        ]}
      />
    </>
  );
}
