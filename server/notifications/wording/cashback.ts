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

export const cashback = {
  cashback: wording<CashbackNews>({
    type: 'transaction',
    en: summary(ENGLISH, 'order', 'at'),
    fr: summary(french('Cashback', ''), 'commande', 'chez'),
    frCA: summary(french('Remise en argent', 'e'), 'commande', 'chez'),
  }),
};
