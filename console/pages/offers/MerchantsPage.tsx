import { Button } from '@mantine/core';
import { call } from '../../api/client';
import { useWords } from '../../i18n/useWords';
import { Confirm, useDialog, type Close } from '../../parts/Dialog';
import { FormDialog } from '../../parts/FormDialog';
import { Marked } from '../../parts/Mark';
import { Tag } from '../../parts/Notice';
import { Heading } from '../../parts/Page';
import { RowButton, Table, type RowOf } from '../../parts/Table';

type Merchant = RowOf<'GET /admin/merchants'>;

function MerchantForm({ merchant, onClose }: { merchant?: Merchant; onClose: Close }) {
  const { t } = useWords();
  return (
    <FormDialog
      title={t(merchant ? 'merchant.edit' : 'merchant.add')}
      initial={{
        name: merchant?.name ?? '',
        category: merchant?.category ?? '',
        url: merchant?.url ?? '',
        cashbackRatePct: String(merchant?.cashbackRatePct ?? ''),
        trackingUrlTemplate: merchant?.trackingUrlTemplate ?? '',
        returnWindowDays: String(merchant?.returnWindowDays ?? ''),
        cashbackTerms: merchant?.cashbackTerms ?? '',
        priceFeedUrl: merchant?.priceFeedUrl ?? '',
        logoUrl: merchant?.logoUrl ?? '',
      }}
      fields={[
        {
          name: 'name',
          label: t('field.name'),
          hint: merchant && t('merchant.renameHint'),
          required: true,
        },
        { name: 'category', label: t('field.category'), required: true },
        { name: 'url', label: t('field.link') },
        { name: 'cashbackRatePct', label: t('merchant.rate') },
        {
          name: 'trackingUrlTemplate',
          label: t('merchant.tracking'),
          hint: t('merchant.trackingHint'),
        },
        { name: 'returnWindowDays', label: t('merchant.window'), hint: t('merchant.windowHint') },
        { name: 'cashbackTerms', label: t('merchant.terms'), as: 'lines' },
        { name: 'priceFeedUrl', label: t('merchant.feed'), hint: t('merchant.feedHint') },
        { name: 'logoUrl', label: t('field.logo'), as: 'logo' },
      ]}
      save={({ all, changed, key }) =>
        merchant
          ? call('PATCH /admin/merchants/:id', { params: { id: merchant.id }, body: changed })
          : call('POST /admin/merchants', { body: all }, key)
      }
      onClose={onClose}
    />
  );
}

export function MerchantsPage() {
  const { t } = useWords();
  const [dialog, open] = useDialog();
  const status = ({ retired }: Merchant) => t(retired ? 'merchant.retired' : 'status.active');

  function actions(merchant: Merchant) {
    const verb = merchant.retired ? 'restore' : 'retire';
    const run = () =>
      call('PATCH /admin/merchants/:id', {
        params: { id: merchant.id },
        body: { retired: !merchant.retired },
      });
    return (
      <>
        <RowButton
          label={t('common.edit')}
          onClick={() => open(close => <MerchantForm merchant={merchant} onClose={close} />)}
        />
        <RowButton
          label={t(`common.${verb}`)}
          onClick={() =>
            open(close => (
              <Confirm title={merchant.name} action={t(`common.${verb}`)} run={run} onClose={close}>
                {t(`merchant.${verb}Hint`)}
              </Confirm>
            ))
          }
        />
      </>
    );
  }

  return (
    <>
      <Heading title={t('page.merchants')}>
        <Button onClick={() => open(close => <MerchantForm onClose={close} />)}>
          {t('merchant.add')}
        </Button>
      </Heading>
      <Table
        route="GET /admin/merchants"
        input={{}}
        name={t('page.merchants')}
        first={['name', 'asc']}
        empty={t('empty.merchants')}
        actions={actions}
        columns={[
          {
            label: t('field.name'),
            sort: 'name',
            value: row => row.name,
            view: row => <Marked {...row} />,
          },
          { label: t('field.category'), sort: 'category', value: row => row.category },
          { label: t('merchant.rate'), as: 'number', value: row => row.cashbackRatePct },
          {
            label: t('field.status'),
            value: status,
            view: row => <Tag tone={row.retired ? 'muted' : 'good'}>{status(row)}</Tag>,
          },
          { label: t('field.link'), isDetail: true, value: row => row.url },
          { label: t('merchant.tracking'), isDetail: true, value: row => row.trackingUrlTemplate },
        ]}
      />
      {dialog}
    </>
  );
}
