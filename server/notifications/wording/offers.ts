import { plural, wording } from './define';

export const offers = {
  newDeals: wording<{ merchant: string; discount: string; others: number }>({
    type: 'deal',
    canWait: true,
    en: ({ merchant, discount, others }, { number }) =>
      `New at ${merchant}: ${discount}${others > 0 ? `, and ${number(others)} more ${others > 1 ? 'deals' : 'deal'}` : ''}`,
    fr: ({ merchant, discount, others }, format) =>
      `Nouveau chez ${merchant}\u00a0: ${discount}${others > 0 ? `, et ${plural(others, format, 'offre')} de plus` : ''}`,
  }),
};
