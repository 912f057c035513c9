import { Anchor, Group, Image, Text } from '@mantine/core';
import { REPORT_REASONS, type ReportType } from '../../contract/moderation.rules';
import { thumbnailOf } from '../../contract/photos.rules';
import { call } from '../api/client';
import { useWords } from '../i18n/useWords';
import { Confirm, useDialog } from '../parts/Dialog';
import { Heading } from '../parts/Page';
import { PageTabs } from '../parts/PageTabs';
import { RowButton, Table, type RowOf } from '../parts/Table';

type Written = RowOf<'GET /admin/posts'>;

const REMOVALS = {
  post: 'DELETE /admin/posts/:id',
  comment: 'DELETE /admin/comments/:id',
  ad: 'DELETE /admin/ads/:id',
  message: 'DELETE /admin/messages/:id',
  review: 'DELETE /admin/reviews/:id',
} as const;

function Content({ text, photoUrls }: Written) {
  const { t } = useWords();
  return (
    <Group align="start" gap="sm" miw={200}>
      {photoUrls.map(photoUrl => (
        <Anchor key={photoUrl} href={photoUrl} target="_blank" rel="noreferrer" flex="none">
          <Image
            src={thumbnailOf(photoUrl)}
            alt={t('moderation.photo')}
            w={64}
            h={64}
            radius="md"
          />
        </Anchor>
      ))}
      <Text size="sm" style={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>
        {text}
      </Text>
    </Group>
  );
}

export function ModerationPage() {
  const { t } = useWords();
  const [dialog, open] = useDialog();

  const ask = (verb: 'remove' | 'keep', row: Written, run: () => Promise<unknown>) => (
    <RowButton
      label={t(`moderation.${verb}`)}
      onClick={() =>
        open(close => (
          <Confirm title={row.author} action={t(`moderation.${verb}`)} run={run} onClose={close}>
            <Content {...row} />
            {t(`moderation.${verb}Hint`)}
          </Confirm>
        ))
      }
    />
  );
  const remove = (type: ReportType, row: Written, id = row.id) =>
    ask('remove', row, () => call(REMOVALS[type], { params: { id } }));
  const reasonOf = ({ reason }: { reason: string }) => {
    const known = REPORT_REASONS.find(each => each === reason);
    return known ? t(`reason.${known}`) : reason;
  };
  const columns = [
    {
      label: t('field.when'),
      sort: 'createdAt',
      as: 'day',
      value: (row: Written) => row.createdAt,
    },
    { label: t('moderation.author'), value: (row: Written) => row.author },
    {
      label: t('moderation.content'),
      value: (row: Written) => row.text,
      view: (row: Written) => <Content {...row} />,
    },
  ] as const;
  const tableOf = (type: Exclude<ReportType, 'message'>) => (
    <Table
      route={`GET /admin/${type}s`}
      input={{}}
      name={t(`moderation.${type}s`)}
      first={['createdAt', 'desc']}
      empty={t('empty.history')}
      columns={[...columns]}
      actions={row => remove(type, row)}
    />
  );

  return (
    <>
      <Heading title={t('page.moderation')} />
      <PageTabs
        labelOf={name => t(`moderation.${name}`)}
        panels={{
          reports: (
            <Table
              route="GET /admin/reports"
              input={{}}
              name={t('moderation.reports')}
              first={['createdAt', 'asc']}
              empty={t('moderation.none')}
              columns={[
                ...columns,
                { label: t('moderation.kind'), value: ({ type }) => t(`reported.${type}`) },
                { label: t('field.reason'), value: reasonOf },
              ]}
              actions={row => (
                <>
                  {ask('keep', row, () =>
                    call('DELETE /admin/reports/:id', { params: { id: row.id } }),
                  )}
                  {remove(row.type, row, row.targetId)}
                </>
              )}
            />
          ),
          posts: tableOf('post'),
          comments: tableOf('comment'),
          ads: tableOf('ad'),
          reviews: tableOf('review'),
        }}
      />
      {dialog}
    </>
  );
}
