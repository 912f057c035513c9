import { plural, wording } from './define';

const aboutDeals = (type: 'deal' | 'nearby', en: string, fr: string) =>
  wording<{ merchant: string; discount: string; others: number }>({
    type,
    canWait: true,
    en: ({ merchant, discount, others }, { number }) =>
      `${en} ${merchant}: ${discount}${others > 0 ? `, and ${number(others)} more ${others > 1 ? 'deals' : 'deal'}` : ''}`,
    fr: ({ merchant, discount, others }, format) =>
      `${fr} ${merchant}\u00a0: ${discount}${others > 0 ? `, et ${plural(others, format, 'offre')} de plus` : ''}`,
  });

export const offers = {
  newDeals: aboutDeals('deal', 'New at', 'Nouveau chez'),
  nearbyDeals: aboutDeals('nearby', 'Near you at', 'Près de vous, chez'),
};
