import { MAX_ORDER_ID_LENGTH, MAX_REASON_LENGTH } from '../../contract/cashback.rules';
import { readDate } from '../imports/cells/dates';
import { foreignCurrency, money } from '../imports/cells/numbers';
import { code, oneOf, text } from '../imports/cells/text';
import { mayBeEmpty, optional, required } from '../imports/columns';
import { defineKind } from '../imports/kind';
import { ledgerEntries } from '../ledger/tables';
import { saveReport } from './saveReport';
import { corrections, orderLines, unmatchedOrders } from './tables';

/** The networks' own words that mean the same at all of them. */
const status = oneOf({
  pending: 'pending',
  new: 'pending',
  extended: 'pending',
  approved_but_stalled: 'pending',
  confirmed: 'confirmed',
  approved: 'confirmed',
  validated: 'confirmed',
  locked: 'confirmed',
  closed: 'confirmed',
  rejected: 'rejected',
  declined: 'rejected',
  cancelled: 'rejected',
  canceled: 'rejected',
  reversed: 'rejected',
} as const);

export const ordersFile = defineKind(
  [ledgerEntries, orderLines, corrections, unmatchedOrders],
  {
    orderId: {
      ...required(code(MAX_ORDER_ID_LENGTH)),
      skipIfEmpty: 'it has no order id, as a bonus has none',
    },
    lineId: optional(code(MAX_ORDER_ID_LENGTH)),
    clickRef: mayBeEmpty(text(200)),
    amount: required(money),
    status: required(cell => status(cell.replace(/(?<=\w) (?=\w)/g, '_'))),
    currency: optional(foreignCurrency),
    orderedOn: optional(readDate),
    rejectionReason: optional(text(MAX_REASON_LENGTH)),
  },
  saveReport,
);
