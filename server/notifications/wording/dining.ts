import { plural, wording, type Format } from './define';

interface Table {
  restaurant: string;
  slotAt: string;
  partySize: number;
  percent: number;
}

/** Each is given the restaurant, and the day and time. */
type Say = (at: string, when: string) => string;

const aboutTable = (en: Say, fr: Say) => {
  const say =
    (words: Say) =>
    (table: Table, { slot }: Format) =>
      words(table.restaurant, slot(table.slotAt));
  return wording<Table>({ type: 'dining', en: say(en), fr: say(fr) });
};

const claimInFrench = (discount: string) => (table: Table, format: Format) =>
  `Pour ${plural(table.partySize, format, 'personne')}. Montrez la réservation dans l’application en arrivant${table.percent > 0 ? `, pour obtenir ${format.percent(table.percent)} de ${discount}` : ''}.`;

const newInFrench =
  (discount: string) =>
  (
    { restaurant, percent, others }: { restaurant: string; percent: number; others: number },
    format: Format,
  ) =>
    `${format.percent(percent)} de ${discount} chez ${restaurant}${others > 0 ? `, et du nouveau dans ${plural(others, format, 'restaurant')} de plus` : ''}`;

export const dining = {
  bookingConfirmed: wording<Table>({
    ...aboutTable(
      (at, when) => `Your table at ${at} is confirmed for ${when}.`,
      (at, when) => `Votre table chez ${at} est confirmée\u00a0: ${when}.`,
    ),
    detail: {
      en: ({ partySize, percent }, format) =>
        `Party of ${partySize}. Show the booking in the app when you arrive${percent > 0 ? `, for ${format.percent(percent)} off the bill` : ''}.`,
      fr: claimInFrench('réduction'),
      frCA: claimInFrench('rabais'),
    },
  }),
  bookingDeclined: aboutTable(
    (at, when) => `${at} has no table for you on ${when}.`,
    (at, when) => `${at} n’a pas de table pour vous\u00a0: ${when}.`,
  ),
  bookingUnanswered: aboutTable(
    (at, when) => `${at} did not answer in time, so you have no table for ${when}.`,
    (at, when) => `${at} n’a pas répondu à temps. Vous n’avez pas de table\u00a0: ${when}.`,
  ),
  bookingCancelled: aboutTable(
    (at, when) => `Your booking at ${at} for ${when} is cancelled.`,
    (at, when) => `Votre réservation chez ${at} est annulée\u00a0: ${when}.`,
  ),
  bookingSoon: aboutTable(
    (at, when) => `Reminder: your table at ${at} is on ${when}.`,
    (at, when) => `Rappel\u00a0: votre table chez ${at}, ${when}.`,
  ),
  bookingStillWaiting: aboutTable(
    (at, when) => `${at} has not yet confirmed your table for ${when}.`,
    (at, when) => `${at} n’a pas encore confirmé votre table\u00a0: ${when}.`,
  ),
  diningDiscounts: wording<{ restaurant: string; percent: number; others: number }>({
    type: 'dining',
    canWait: true,
    en: ({ restaurant, percent, others }, format) =>
      `${format.percent(percent)} off at ${restaurant}${others > 0 ? `, and new discounts at ${format.number(others)} more` : ''}`,
    fr: newInFrench('réduction'),
    frCA: newInFrench('rabais'),
  }),
};
