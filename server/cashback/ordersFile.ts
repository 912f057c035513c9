import { foreignCurrency, money } from '../imports/cells/numbers';
import { code, oneOf, text } from '../imports/cells/text';
import { mayBeEmpty, optional, required } from '../imports/columns';
import { defineKind } from '../imports/kind';
import { ledgerEntries } from '../ledger/tables';
import { saveReport } from './saveReport';

export const ordersFile = defineKind(
  ledgerEntries,
  {
    orderId: required(code(100)),
    clickRef: mayBeEmpty(text(200)),
    amount: required(money),
    status: required(
      oneOf({
        pending: 'pending',
        confirmed: 'confirmed',
        approved: 'confirmed',
        validated: 'confirmed',
        rejected: 'rejected',
        declined: 'rejected',
        cancelled: 'rejected',
        canceled: 'rejected',
        reversed: 'rejected',
      } as const),
    ),
    currency: optional(foreignCurrency),
  },
  saveReport,
);
