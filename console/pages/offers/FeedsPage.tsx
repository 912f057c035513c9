import { Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { HOUR_MS } from '../../../contract/calendar';
import { call } from '../../api/client';
import { useWords } from '../../i18n/useWords';
import { Failure, Tag } from '../../parts/Notice';
import { Heading } from '../../parts/Page';
import { RowButton, Table, type RowOf } from '../../parts/Table';

type Feed = RowOf<'GET /admin/feeds'>;

const TONES = { due: 'waiting', fetching: 'waiting', idle: 'good', failed: 'bad' } as const;

const stateOf = ({ state, error }: Feed) => (state === 'idle' && error ? 'failed' : state);
const hoursSince = (instant: string) =>
  Math.round((10 * (Date.now() - Date.parse(instant))) / HOUR_MS) / 10;

export function FeedsPage() {
  const { t } = useWords();
  const asking = useMutation({
    mutationFn: (id: string) => call('POST /admin/feeds/:id/fetch', { params: { id } }),
  });
  return (
    <>
      <Heading title={t('page.feeds')} hint={t('hint.feeds')} />
      <Failure error={asking.error} />
      <Table
        route="GET /admin/feeds"
        input={{}}
        name={t('page.feeds')}
        first={['name', 'asc']}
        empty={t('feed.none')}
        isUnsettled={({ state }) => state !== 'idle'}
        actions={({ id, state }) =>
          state === 'idle' && (
            <RowButton label={t('feed.fetch')} onClick={() => asking.mutate(id)} />
          )
        }
        columns={[
          { label: t('field.merchant'), sort: 'name', value: row => row.name },
          {
            label: t('feed.age'),
            as: 'number',
            value: row => row.fetchedAt && Math.max(0, hoursSince(row.fetchedAt)),
          },
          {
            label: t('feed.size'),
            as: 'number',
            value: row => row.bytes && Math.ceil(row.bytes / 1000),
          },
          { label: t('feed.items'), as: 'number', value: row => row.items },
          { label: t('feed.quotes'), as: 'number', value: row => row.quotes },
          {
            label: t('field.status'),
            value: row => t(`feed.${stateOf(row)}`),
            view: row => (
              <>
                <Tag tone={TONES[stateOf(row)]}>{t(`feed.${stateOf(row)}`)}</Tag>
                <Text size="xs" lang="en">
                  {row.error ?? row.remark}
                </Text>
              </>
            ),
          },
          { label: t('field.details'), isDetail: true, value: row => row.error ?? row.remark },
          { label: t('feed.tried'), isDetail: true, value: row => row.triedAt },
          { label: t('field.link'), isDetail: true, value: row => row.url },
        ]}
      />
    </>
  );
}
