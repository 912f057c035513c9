import { plural, wording, type Format, type Text } from './define';

interface Card {
  brand: string;
  denomination: number;
}

interface Paid extends Card {
  paise: number;
  points: number;
  orderId: string;
  paymentId?: string;
}

/** A sentence about a card, given its name in that language. */
function about<Facts extends Card>(
  en: (card: string, facts: Facts, format: Format) => string,
  fr: typeof en,
): Text<Facts> {
  const french = (word: string) => (facts: Facts, format: Format) =>
    fr(`${word} ${facts.brand} de ${format.rupees(facts.denomination)}`, facts, format);
  return {
    en: (facts, format) =>
      en(`${format.rupees(facts.denomination)} ${facts.brand} gift card`, facts, format),
    fr: french('carte cadeau'),
    frCA: french('carte-cadeau'),
  };
}

const sum = ({ paise, points }: Paid, format: Format, and: string) =>
  [paise > 0 && format.rupees(paise / 100), points > 0 && plural(points, format, 'point')]
    .filter(Boolean)
    .join(` ${and} `);

const references = {
  en: ({ orderId, paymentId }: Paid) =>
    `Order: ${orderId}${paymentId ? `\nPayment: ${paymentId}` : ''}`,
  fr: ({ orderId, paymentId }: Paid) =>
    `Commande\u00a0: ${orderId}${paymentId ? `\nPaiement\u00a0: ${paymentId}` : ''}`,
};

const isReady = about(
  card => `Your ${card} is ready.`,
  card => `Votre ${card} est prête.`,
);

export const giftcards = {
  cardIssued: wording<Card>({ type: 'transaction', ...isReady }),

  cardBought: wording<Paid>({
    type: 'transaction',
    ...isReady,
    detail: {
      en: (paid, format) =>
        `You paid ${sum(paid, format, 'and')}. The code is in the app.\n${references.en(paid)}`,
      fr: (paid, format) =>
        `Vous avez payé ${sum(paid, format, 'et')}. Le code est dans l’application.\n${references.fr(paid)}`,
    },
  }),

  orderRefunded: wording<Paid>({
    type: 'transaction',
    ...about<Paid>(
      (card, paid, format) => `We are giving back ${sum(paid, format, 'and')} for a ${card}.`,
      (card, paid, format) => `Nous vous rendons ${sum(paid, format, 'et')} pour une ${card}.`,
    ),
    detail: {
      en: paid =>
        `Money goes back the way that it came, usually within 7 working days.\n${references.en(paid)}`,
      fr: paid =>
        `La somme revient sur votre moyen de paiement, en général sous 7\u00a0jours ouvrés.\n${references.fr(paid)}`,
    },
  }),

  orderLapsed: wording<Card>({
    type: 'transaction',
    ...about(
      card => `No payment came for your ${card}, so it was not issued.`,
      card => `Faute de paiement, votre ${card} n’a pas été émise.`,
    ),
  }),

  cardExpiring: wording<Card & { expiresOn: string }>({
    type: 'transaction',
    canWait: true,
    ...about<Card & { expiresOn: string }>(
      (card, { expiresOn }, { day }) => `Your ${card} is valid only through ${day(expiresOn)}.`,
      (card, { expiresOn }, { day }) =>
        `Votre ${card} n’est valable que jusqu’au ${day(expiresOn)}.`,
    ),
  }),
};
