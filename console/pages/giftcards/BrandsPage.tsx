import { CARD_USES } from '../../../contract/giftcards.rules';
import { call } from '../../api/client';
import { useWords } from '../../i18n/useWords';
import { useDialog, type Close } from '../../parts/Dialog';
import { FormDialog } from '../../parts/FormDialog';
import { Marked } from '../../parts/Mark';
import { Heading } from '../../parts/Page';
import { RowButton, Table, type RowOf } from '../../parts/Table';

function BrandForm({
  brand,
  onClose,
}: {
  brand: RowOf<'GET /admin/giftcard-brands'>;
  onClose: Close;
}) {
  const { t, options } = useWords();
  return (
    <FormDialog
      title={brand.brand}
      initial={{
        discountPct: String(brand.discountPct),
        use: brand.use ?? '',
        howToUse: brand.howToUse ?? '',
        terms: brand.terms ?? '',
        logoUrl: brand.logoUrl ?? '',
      }}
      fields={[
        { name: 'discountPct', label: t('brand.discount'), hint: t('brand.discountHint') },
        {
          name: 'use',
          label: t('brand.use'),
          as: [{ value: '', label: '—' }, ...options('use', CARD_USES)],
        },
        { name: 'howToUse', label: t('brand.howToUse'), as: 'lines' },
        { name: 'terms', label: t('brand.terms'), as: 'lines' },
        { name: 'logoUrl', label: t('field.logo'), as: 'logo' },
      ]}
      save={({ changed }) =>
        call('PATCH /admin/giftcard-brands/:id', { params: { id: brand.id }, body: changed })
      }
      onClose={onClose}
    />
  );
}

export function BrandsPage() {
  const { t } = useWords();
  const [dialog, open] = useDialog();
  return (
    <>
      <Heading title={t('page.brands')} />
      <Table
        route="GET /admin/giftcard-brands"
        input={{}}
        name={t('page.brands')}
        first={['brand', 'asc']}
        empty={t('empty.stock')}
        actions={brand => (
          <RowButton
            label={t('common.edit')}
            onClick={() => open(close => <BrandForm brand={brand} onClose={close} />)}
          />
        )}
        columns={[
          {
            label: t('field.brand'),
            sort: 'brand',
            value: row => row.brand,
            view: row => <Marked name={row.brand} logoUrl={row.logoUrl} />,
          },
          { label: t('field.category'), value: row => row.category },
          { label: t('brand.use'), value: row => row.use && t(`use.${row.use}`) },
          { label: t('brand.discount'), as: 'number', value: row => row.discountPct },
          { label: t('brand.howToUse'), isDetail: true, value: row => row.howToUse },
          { label: t('brand.terms'), isDetail: true, value: row => row.terms },
        ]}
      />
      {dialog}
    </>
  );
}
