import { readDate } from '../imports/cells/dates';
import { link } from '../imports/cells/links';
import { code, domains, oneOf, paragraphs, status, text } from '../imports/cells/text';
import { mayBeEmpty, optional, required } from '../imports/columns';
import { defineKind } from '../imports/kind';
import { saveOffers } from './saveOffers';
import { offers } from './tables';

export const offersFile = defineKind(
  offers,
  {
    ref: required(code(100)),
    merchant: required(text(120)),
    kind: required(oneOf({ corporate: 'corporate', coupon: 'coupon' } as const)),
    title: required(text(200)),
    discountText: required(text(100)),
    terms: optional(paragraphs(5000)),
    code: optional(code(100)),
    url: required(link),
    startsOn: optional(readDate),
    expiresOn: required(readDate),
    verifiedOn: required(readDate),
    companies: mayBeEmpty(domains),
    status: optional(status),
  },
  saveOffers,
);
