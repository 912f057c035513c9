import type { LedgerStatus } from '../../../contract/rewards.rules';
import { plural, wording, type Format } from './define';

/** What one report did for one person. `merchant` is given when all the orders are from one. */
export interface CashbackNews extends Partial<Record<LedgerStatus, Orders>> {
  merchant?: string;
}

interface Orders {
  orders: number;
  points: number;
}

type Sentences = Record<LedgerStatus, (points: string, orders: string) => string>;

const ENGLISH: Sentences = {
  confirmed: (points, orders) => `Cashback confirmed: ${points} from ${orders}.`,
  pending: (points, orders) => `Cashback tracked: ${points} pending from ${orders}.`,
  rejected: (points, orders) => `Cashback rejected: ${points} from ${orders}.`,
};

const french = (cashback: string, agreement: string): Sentences => ({
  confirmed: (points, orders) =>
    `${cashback} confirmé${agreement}\u00a0: ${points} pour ${orders}.`,
  pending: (points, orders) =>
    `${cashback} enregistré${agreement}\u00a0: ${points} en attente pour ${orders}.`,
  rejected: (points, orders) => `${cashback} refusé${agreement}\u00a0: ${points} pour ${orders}.`,
});

const summary =
  (sentences: Sentences, order: string, at: string) => (news: CashbackNews, format: Format) =>
    (Object.keys(sentences) as LedgerStatus[])
      .flatMap(status => {
        const part = news[status];
        if (!part) return [];
        const where = news.merchant ? ` ${at} ${news.merchant}` : '';
        return sentences[status](
          plural(part.points, format, 'point'),
          plural(part.orders, format, order) + where,
        );
      })
      .join(' ');

const why = (reason: string) => (reason ? ` ${reason}` : '');

export const cashback = {
  claimApproved: wording<{ merchant: string; points: number; isPending: boolean; reason: string }>({
    type: 'transaction',
    en: ({ merchant, points, isPending, reason }, format) =>
      `Your claim at ${merchant} was approved: ${plural(points, format, 'point')}${isPending ? ', pending until the return window closes' : ''}.${why(reason)}`,
    fr: ({ merchant, points, isPending, reason }, format) =>
      `Votre réclamation chez ${merchant} est acceptée\u00a0: ${plural(points, format, 'point')}${isPending ? ', en attente jusqu’à la fin du délai de retour' : ''}.${why(reason)}`,
  }),
  claimRejected: wording<{ merchant: string; reason: string }>({
    type: 'transaction',
    en: ({ merchant, reason }) => `Your claim at ${merchant} was refused.${why(reason)}`,
    fr: ({ merchant, reason }) => `Votre réclamation chez ${merchant} est refusée.${why(reason)}`,
  }),
  pointsCorrected: wording<{ points: number; reason: string }>({
    type: 'transaction',
    en: ({ points, reason }, format) =>
      `${plural(Math.abs(points), format, 'point')} ${points > 0 ? 'added' : 'taken back'}.${why(reason)}`,
    fr: ({ points, reason }, format) =>
      `${plural(Math.abs(points), format, 'point')} en ${points > 0 ? 'plus' : 'moins'}.${why(reason)}`,
  }),
  cashback: wording<CashbackNews>({
    type: 'transaction',
    en: summary(ENGLISH, 'order', 'at'),
    fr: summary(french('Cashback', ''), 'commande', 'chez'),
    frCA: summary(french('Remise en argent', 'e'), 'commande', 'chez'),
  }),
};
