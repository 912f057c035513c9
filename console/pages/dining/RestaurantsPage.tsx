import { Button } from '@mantine/core';
import { call } from '../../api/client';
import { useWords } from '../../i18n/useWords';
import { Confirm, useDialog, type Close } from '../../parts/Dialog';
import { FormDialog } from '../../parts/FormDialog';
import { Tag } from '../../parts/Notice';
import { Heading } from '../../parts/Page';
import { RowButton, Table, type RowOf } from '../../parts/Table';
import { MenuField } from './MenuField';

type Restaurant = RowOf<'GET /admin/restaurants'>;

function RestaurantForm({ stored, onClose }: { stored?: Restaurant; onClose: Close }) {
  const { t } = useWords();
  const text = (field: Exclude<keyof Restaurant, 'menuImageUrls'>) => String(stored?.[field] ?? '');
  return (
    <FormDialog
      title={t(stored ? 'restaurant.edit' : 'restaurant.add')}
      initial={{
        name: text('name'),
        cuisine: text('cuisine'),
        address: text('address'),
        lat: text('lat'),
        lng: text('lng'),
        phone: text('phone'),
        bookingEmail: text('bookingEmail'),
        hours: text('hours'),
        discountPct: text('discountPct'),
        rating: text('givenRating'),
        menuImageUrls: stored?.menuImageUrls.join(' ') ?? '',
      }}
      fields={[
        { name: 'name', label: t('field.name'), required: true },
        {
          name: 'cuisine',
          label: t('restaurant.cuisine'),
          hint: t('restaurant.cuisineHint'),
          required: true,
        },
        { name: 'address', label: t('restaurant.address'), required: true },
        { name: 'lat', label: t('field.lat'), hint: t('field.latHint'), required: true },
        { name: 'lng', label: t('field.lng'), required: true },
        { name: 'phone', label: t('restaurant.phone') },
        {
          name: 'bookingEmail',
          label: t('restaurant.email'),
          hint: t('restaurant.emailHint'),
          as: 'email',
        },
        { name: 'hours', label: t('restaurant.hours'), hint: t('restaurant.hoursHint') },
        { name: 'discountPct', label: t('restaurant.discount') },
        { name: 'rating', label: t('restaurant.rating'), hint: t('restaurant.ratingHint') },
        { name: 'menuImageUrls', label: t('menu.title'), as: field => <MenuField {...field} /> },
      ]}
      save={({ all, changed, key }) =>
        stored
          ? call('PATCH /admin/restaurants/:id', { params: { id: stored.id }, body: changed })
          : call('POST /admin/restaurants', { body: all }, key)
      }
      onClose={onClose}
    />
  );
}

export function RestaurantsPage() {
  const { t } = useWords();
  const [dialog, open] = useDialog();
  const status = ({ isWithdrawn }: Restaurant) =>
    t(isWithdrawn ? 'state.withdrawn' : 'status.active');

  function actions(restaurant: Restaurant) {
    const { id, name, isWithdrawn } = restaurant;
    const verb = isWithdrawn ? 'restore' : 'withdraw';
    const run = () =>
      call('PATCH /admin/restaurants/:id', {
        params: { id },
        body: { status: isWithdrawn ? 'active' : 'withdrawn' },
      });
    return (
      <>
        <RowButton
          label={t('common.edit')}
          onClick={() => open(close => <RestaurantForm stored={restaurant} onClose={close} />)}
        />
        <RowButton
          label={t(`common.${verb}`)}
          onClick={() =>
            open(close => (
              <Confirm title={name} action={t(`common.${verb}`)} run={run} onClose={close}>
                {t(`restaurant.${verb}Hint`)}
              </Confirm>
            ))
          }
        />
      </>
    );
  }

  return (
    <>
      <Heading title={t('page.restaurants')}>
        <Button onClick={() => open(close => <RestaurantForm onClose={close} />)}>
          {t('restaurant.add')}
        </Button>
      </Heading>
      <Table
        route="GET /admin/restaurants"
        input={{}}
        name={t('page.restaurants')}
        first={['name', 'asc']}
        empty={t('restaurant.none')}
        actions={actions}
        columns={[
          { label: t('field.name'), sort: 'name', value: row => row.name },
          { label: t('restaurant.cuisine'), value: row => row.cuisine },
          { label: t('restaurant.address'), value: row => row.address },
          { label: t('restaurant.discount'), as: 'number', value: row => row.discountPct },
          { label: t('restaurant.rating'), as: 'number', value: row => row.rating },
          {
            label: t('field.status'),
            value: status,
            view: row => <Tag tone={row.isWithdrawn ? 'muted' : 'good'}>{status(row)}</Tag>,
          },
          { label: t('field.ref'), isDetail: true, value: row => row.ref },
          { label: t('field.lat'), isDetail: true, value: row => row.lat },
          { label: t('field.lng'), isDetail: true, value: row => row.lng },
          { label: t('restaurant.phone'), isDetail: true, value: row => row.phone },
          { label: t('restaurant.email'), isDetail: true, value: row => row.bookingEmail },
          { label: t('restaurant.hours'), isDetail: true, value: row => row.hours },
        ]}
      />
      {dialog}
    </>
  );
}
