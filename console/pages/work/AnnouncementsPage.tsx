import { Button, Group } from '@mantine/core';
import { call } from '../../api/client';
import { useWords } from '../../i18n/useWords';
import { Confirm, useDialog, type Close } from '../../parts/Dialog';
import { FormDialog, type Field } from '../../parts/FormDialog';
import { Tag } from '../../parts/Notice';
import { Heading } from '../../parts/Page';
import { RowButton, Table, type RowOf } from '../../parts/Table';
import { AwardsField, awardsIn } from './AwardsField';

type Announcement = RowOf<'GET /admin/announcements'>;

interface Props {
  kind: Announcement['kind'];
  stored?: Announcement;
  onClose: Close;
}

function AnnouncementForm({ kind, stored, onClose }: Props) {
  const { t } = useWords();
  const awardsField: Field<'awards'> = {
    name: 'awards',
    label: '',
    as: field => <AwardsField {...field} />,
  };
  return (
    <FormDialog
      title={t(stored ? 'announcement.edit' : `announce.${kind}`)}
      deed={
        stored ? undefined : { action: t('announcement.publish'), hint: t(`announceHint.${kind}`) }
      }
      initial={{
        title: stored?.title ?? '',
        body: stored?.body ?? '',
        pinned: stored?.pinned ?? false,
        awards: '[]',
      }}
      fields={[
        { name: 'title', label: t('announcement.title'), required: true },
        { name: 'body', label: t('announcement.body'), as: 'lines', required: true },
        { name: 'pinned', label: t('announcement.pin'), as: 'check' },
        ...(kind === 'reward' && !stored ? [awardsField] : []),
      ]}
      save={({ all, changed, key }) => {
        if (stored)
          return call('PATCH /admin/announcements/:id', {
            params: { id: stored.id },
            body: changed,
          });
        const awards = awardsIn(all.awards).map(({ email, points }) => ({ email, points }));
        return call('POST /admin/announcements', { body: { ...all, kind, awards } }, key);
      }}
      onClose={onClose}
    />
  );
}

export function AnnouncementsPage() {
  const { t } = useWords();
  const [dialog, open] = useDialog();
  const write = (kind: Props['kind'], stored?: Announcement) => () =>
    open(close => <AnnouncementForm kind={kind} stored={stored} onClose={close} />);
  const remove =
    ({ id, title }: Announcement) =>
    () =>
      open(close => (
        <Confirm
          title={title}
          action={t('moderation.remove')}
          onClose={close}
          run={() => call('DELETE /admin/announcements/:id', { params: { id } })}
        >
          {t('announcement.removeHint')}
        </Confirm>
      ));

  return (
    <>
      <Heading title={t('page.announcements')}>
        <Button variant="default" onClick={write('reward')}>
          {t('announce.reward')}
        </Button>
        <Button onClick={write('news')}>{t('announce.news')}</Button>
      </Heading>
      <Table
        route="GET /admin/announcements"
        input={{}}
        name={t('page.announcements')}
        first={['createdAt', 'desc']}
        empty={t('empty.history')}
        actions={row => (
          <>
            <RowButton label={t('common.edit')} onClick={write(row.kind, row)} />
            <RowButton label={t('moderation.remove')} onClick={remove(row)} />
          </>
        )}
        columns={[
          { label: t('field.when'), sort: 'createdAt', as: 'day', value: row => row.createdAt },
          {
            label: t('announcement.title'),
            value: row => row.title,
            view: row => (
              <Group gap="xs">
                {row.title}
                {row.pinned && <Tag tone="waiting">{t('announcement.pinned')}</Tag>}
              </Group>
            ),
          },
          { label: t('field.kind'), value: row => t(`announcement.${row.kind}`) },
          { label: t('award.recipients'), as: 'number', value: row => row.recipientCount || null },
          { label: t('history.points'), as: 'number', value: row => row.points || null },
          { label: t('announcement.body'), isDetail: true, value: row => row.body },
        ]}
      />
      {dialog}
    </>
  );
}
