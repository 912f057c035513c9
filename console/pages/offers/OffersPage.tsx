import { Button, Group, Text } from '@mantine/core';
import type { CuratedOffer } from '../../../contract/offers.admin';
import { OFFER_STATES, VERIFIED_FOR_DAYS } from '../../../contract/offers.rules';
import { call } from '../../api/client';
import { useWords } from '../../i18n/useWords';
import { Confirm, useDialog } from '../../parts/Dialog';
import { Filter } from '../../parts/Filters';
import { Tag } from '../../parts/Notice';
import { Heading } from '../../parts/Page';
import { RowButton, Table } from '../../parts/Table';
import { useFilters } from '../../parts/useFilters';
import { expiryOf, OfferForm } from './OfferForm';
import { VerifyDialog } from './VerifyDialog';

const TONES = {
  waiting: 'waiting',
  scheduled: 'muted',
  live: 'good',
  expired: 'muted',
  withdrawn: 'bad',
} as const;
const VIEWS = {
  verify: { state: 'waiting', first: ['added', 'asc'] },
  stale: { state: 'stale', first: ['verifiedOn', 'asc'] },
  offers: { state: undefined, first: ['added', 'desc'] },
} as const;

function Offers({ view }: { view: keyof typeof VIEWS }) {
  const { t, options, deadline } = useWords();
  const [dialog, open] = useDialog();
  const chosen = useFilters().oneOf('state', OFFER_STATES);
  const { state, first } = VIEWS[view];

  function actions(offer: CuratedOffer) {
    const [verb, status] =
      offer.state === 'withdrawn'
        ? (['restore', 'active'] as const)
        : (['withdraw', 'withdrawn'] as const);
    const run = () =>
      call('PATCH /admin/offers/:id', { params: { id: offer.id }, body: { status } });
    return (
      <>
        {verb === 'withdraw' && (
          <RowButton
            label={t('offer.verify')}
            onClick={() => open(close => <VerifyDialog offer={offer} onClose={close} />)}
          />
        )}
        <RowButton
          label={t('common.edit')}
          onClick={() => open(close => <OfferForm offer={offer} onClose={close} />)}
        />
        <RowButton
          label={t(`common.${verb}`)}
          onClick={() =>
            open(close => (
              <Confirm title={offer.title} action={t(`common.${verb}`)} run={run} onClose={close}>
                {t(`offer.${verb}Hint`)}
              </Confirm>
            ))
          }
        />
      </>
    );
  }

  return (
    <>
      <Heading title={t(`page.${view}`)} hint={t(`hint.${view}`, { days: VERIFIED_FOR_DAYS })}>
        <Button onClick={() => open(close => <OfferForm onClose={close} />)}>
          {t('offer.add')}
        </Button>
      </Heading>
      <Table
        route="GET /admin/offers"
        input={{ query: { state: state ?? chosen } }}
        name={t(`page.${view}`)}
        first={[...first]}
        filters={
          !state && (
            <Filter
              name="state"
              label={t('field.status')}
              options={options('state', OFFER_STATES)}
            />
          )
        }
        empty={t(`empty.${view}`)}
        actions={actions}
        columns={[
          {
            label: t('offer.title'),
            sort: 'title',
            value: offer => offer.title,
            view: offer => (
              <>
                <Text size="sm" fw={600}>
                  {offer.title}
                </Text>
                <Text size="sm" c="dimmed">{`${offer.merchant.name} · ${offer.discountText}`}</Text>
              </>
            ),
          },
          {
            label: t('field.status'),
            value: offer => t(`state.${offer.state}`),
            view: offer => (
              <Group gap={4}>
                <Tag tone={TONES[offer.state]}>{t(`state.${offer.state}`)}</Tag>
                {offer.featured && <Tag tone="waiting">{t('offer.featured')}</Tag>}
              </Group>
            ),
          },
          {
            label: t('offer.verified'),
            sort: 'verifiedOn',
            as: 'day',
            value: offer => offer.verifiedOn,
          },
          {
            label: t('offer.ends'),
            sort: 'expiresAt',
            value: expiryOf,
            view: ({ expiresAt, isOpenEnded }) =>
              expiresAt && !isOpenEnded ? deadline(expiresAt) : t('offer.openEnded'),
          },
          { label: t('field.ref'), isDetail: true, value: offer => offer.ref },
          { label: t('field.merchant'), isDetail: true, value: offer => offer.merchant.name },
          { label: t('offer.discount'), isDetail: true, value: offer => offer.discountText },
          { label: t('offer.code'), isDetail: true, value: offer => offer.code },
          { label: t('field.link'), isDetail: true, value: offer => offer.url },
          {
            label: t('page.companies'),
            isDetail: true,
            value: offer => offer.companies.join(', '),
          },
        ]}
      />
      {dialog}
    </>
  );
}

export const QueuePage = () => <Offers view="verify" />;
export const StalePage = () => <Offers view="stale" />;
export const OffersPage = () => <Offers view="offers" />;
