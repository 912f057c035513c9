import { istDay, istTime } from '../../../contract/calendar';
import { endsWithItsDay } from '../../../contract/format';
import type { CuratedOffer } from '../../../contract/offers.admin';
import { call } from '../../api/client';
import { useWords } from '../../i18n/useWords';
import type { Close } from '../../parts/Dialog';
import { FormDialog } from '../../parts/FormDialog';

/** As a file would give it. */
export function expiryOf({ expiresAt, isOpenEnded }: CuratedOffer): string {
  if (isOpenEnded || !expiresAt) return '';
  const at = Date.parse(expiresAt);
  return endsWithItsDay(expiresAt) ? istDay(at) : `${istDay(at)} ${istTime(at)}`;
}

export function OfferForm({ offer, onClose }: { offer?: CuratedOffer; onClose: Close }) {
  const { t, options } = useWords();
  return (
    <FormDialog
      title={t(offer ? 'offer.edit' : 'offer.add')}
      initial={{
        merchant: offer?.merchant.name ?? '',
        kind: offer?.kind ?? 'coupon',
        discountText: offer?.discountText ?? '',
        title: offer?.title ?? '',
        url: offer?.url ?? '',
        code: offer?.code ?? '',
        terms: offer?.terms ?? '',
        imageUrl: offer?.imageUrl ?? '',
        startsOn: offer?.startsOn ?? '',
        expiresOn: offer ? expiryOf(offer) : '',
        companies: offer?.companies.join(', ') ?? '',
        lat: String(offer?.lat ?? ''),
        lng: String(offer?.lng ?? ''),
        featured: offer?.featured ?? false,
      }}
      fields={[
        {
          name: 'merchant',
          label: t('field.merchant'),
          hint: t('offer.merchantHint'),
          required: true,
        },
        { name: 'kind', label: t('field.kind'), as: options('kind', ['coupon', 'corporate']) },
        { name: 'discountText', label: t('offer.discount'), required: true },
        { name: 'title', label: t('offer.title'), required: true },
        { name: 'url', label: t('field.link'), required: true },
        { name: 'code', label: t('offer.code') },
        { name: 'terms', label: t('offer.terms'), as: 'lines' },
        { name: 'imageUrl', label: t('offer.image') },
        { name: 'startsOn', label: t('offer.starts'), as: 'date' },
        { name: 'expiresOn', label: t('offer.ends'), hint: t('offer.endsHint') },
        { name: 'companies', label: t('page.companies'), hint: t('offer.companiesHint') },
        { name: 'lat', label: t('field.lat'), hint: t('offer.latHint') },
        { name: 'lng', label: t('field.lng') },
        { name: 'featured', label: t('offer.featured'), as: 'check' },
      ]}
      save={({ all, changed, key }) =>
        offer
          ? call('PATCH /admin/offers/:id', { params: { id: offer.id }, body: changed })
          : call('POST /admin/offers', { body: all }, key)
      }
      onClose={onClose}
    />
  );
}
