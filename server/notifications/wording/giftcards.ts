import { wording } from './define';

interface Card {
  brand: string;
  denomination: number;
}

export const giftcards = {
  cardIssued: wording<Card>({
    type: 'transaction',
    en: (card, { rupees }) => `Your ${rupees(card.denomination)} ${card.brand} gift card is ready.`,
    fr: (card, { rupees }) =>
      `Votre carte cadeau ${card.brand} de ${rupees(card.denomination)} est prête.`,
    frCA: (card, { rupees }) =>
      `Votre carte-cadeau ${card.brand} de ${rupees(card.denomination)} est prête.`,
  }),
};
