import { call } from '../api/client';
import { useWords } from '../i18n/useWords';
import { Confirm, useDialog } from '../parts/Dialog';
import { Heading } from '../parts/Page';
import { RowButton, Table } from '../parts/Table';

export function JobsPage() {
  const { t } = useWords();
  const [dialog, open] = useDialog();
  return (
    <>
      <Heading title={t('page.jobs')} />
      <Table
        route="GET /admin/jobs"
        input={{}}
        name={t('page.jobs')}
        first={['failedAt', 'desc']}
        empty={t('empty.jobs')}
        columns={[
          { label: t('field.when'), sort: 'failedAt', as: 'moment', value: job => job.failedAt },
          { label: t('field.name'), sort: 'name', value: job => job.name },
          { label: t('job.cause'), value: job => job.cause },
          { label: t('job.tries'), as: 'number', value: job => job.tries },
        ]}
        actions={({ id, name }) => (
          <RowButton
            label={t('common.retry')}
            onClick={() =>
              open(close => (
                <Confirm
                  title={name}
                  action={t('common.retry')}
                  onClose={close}
                  run={() => call('POST /admin/jobs/:id/retry', { params: { id } })}
                >
                  {t('job.retryHint')}
                </Confirm>
              ))
            }
          />
        )}
      />
      {dialog}
    </>
  );
}
