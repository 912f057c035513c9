import { Text } from '@mantine/core';
import { isHeld, referenceOf } from '../../../contract/dining.rules';
import { call } from '../../api/client';
import { useWords } from '../../i18n/useWords';
import { Confirm, useDialog } from '../../parts/Dialog';
import { Tag } from '../../parts/Notice';
import { Heading } from '../../parts/Page';
import { PageTabs } from '../../parts/PageTabs';
import { RowButton, Table, type RowOf } from '../../parts/Table';

type Booking = RowOf<'GET /admin/bookings'>;

const TONES = {
  requested: 'waiting',
  confirmed: 'good',
  declined: 'bad',
  cancelled: 'muted',
} as const;

const Reachable = ({ name, phone }: { name: string; phone: string | null }) => (
  <>
    {name}
    <Text size="xs">{phone}</Text>
  </>
);

export function BookingsPage() {
  const { t, slot } = useWords();
  const [dialog, open] = useDialog();

  function actions({ id, status: was, task, restaurant, slotAt }: Booking) {
    const ask = (verb: 'confirm' | 'decline' | 'told', run: () => Promise<unknown>) => (
      <RowButton
        label={t(`booking.${verb}`)}
        onClick={() =>
          open(close => (
            <Confirm
              title={`${restaurant.name}, ${slot(slotAt)}`}
              action={t(`booking.${verb}`)}
              run={run}
              onClose={close}
            >
              {t(`booking.${verb}Hint`)}
            </Confirm>
          ))
        }
      />
    );
    if (!isHeld(was))
      return (
        task === 'cancel' &&
        ask('told', () => call('POST /admin/bookings/:id/told', { params: { id } }))
      );
    const answer = (status: 'confirmed' | 'declined') => () =>
      call('POST /admin/bookings/:id/answer', { params: { id }, body: { status, was } });
    return (
      <>
        {was === 'requested' && ask('confirm', answer('confirmed'))}
        {ask('decline', answer('declined'))}
      </>
    );
  }

  const status = (row: Booking) => t(`booking.${row.status}`);
  const tableOf = (show: 'waiting' | 'all') => (
    <Table
      route="GET /admin/bookings"
      input={{ query: { show } }}
      name={t(`bookings.${show}`)}
      first={['slotAt', 'asc']}
      empty={t(show === 'all' ? 'empty.history' : 'moderation.none')}
      actions={actions}
      columns={[
        { label: t('field.when'), sort: 'slotAt', as: 'moment', value: row => row.slotAt },
        {
          label: t('booking.restaurant'),
          value: row => row.restaurant.name,
          view: row => <Reachable {...row.restaurant} />,
        },
        {
          label: t('booking.diner'),
          value: row => row.diner,
          view: row => (
            <Reachable name={`${row.diner} (${referenceOf(row.id)})`} phone={row.phone} />
          ),
        },
        { label: t('booking.guests'), as: 'number', value: row => row.partySize },
        { label: t('restaurant.discount'), as: 'number', value: row => row.discountPct },
        { label: t('field.ref'), isDetail: true, value: row => referenceOf(row.id) },
        {
          label: t('field.status'),
          value: status,
          view: row => <Tag tone={TONES[row.status]}>{status(row)}</Tag>,
        },
      ]}
    />
  );

  return (
    <>
      <Heading title={t('page.bookings')} hint={t('hint.bookings')} />
      <PageTabs
        labelOf={name => t(`bookings.${name}`)}
        panels={{ waiting: tableOf('waiting'), all: tableOf('all') }}
      />
      {dialog}
    </>
  );
}
