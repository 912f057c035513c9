import { readDate, readExpiry } from '../imports/cells/dates';
import { link, picture } from '../imports/cells/links';
import {
  code,
  domains,
  oneOf,
  paragraphs,
  prose,
  status,
  text,
  yesOrNo,
} from '../imports/cells/text';
import { mayBeEmpty, optional, required } from '../imports/columns';
import { defineKind } from '../imports/kind';
import { latitude, longitude } from '../places/reading';
import { saveOffers } from './saveOffers';
import { offers } from './tables';

const NO_CODE =
  /^(-+|n\/?a|none|nil|no code( needed| required)?|(code )?not (needed|required|applicable))$/i;
const couponCode = code(100);

export const offerColumns = {
  ref: required(code(100)),
  merchant: required(text(120)),
  kind: required(oneOf({ corporate: 'corporate', coupon: 'coupon' } as const)),
  title: required(prose(text(200))),
  discountText: required(prose(text(100))),
  terms: optional(prose(paragraphs(5000))),
  code: optional(cell => (NO_CODE.test(couponCode(cell)) ? null : couponCode(cell))),
  url: required(link),
  imageUrl: optional(picture),
  startsOn: optional(readDate),
  expiresOn: mayBeEmpty(readExpiry),
  verifiedOn: mayBeEmpty(readDate),
  companies: mayBeEmpty(domains),
  featured: optional(yesOrNo),
  status: optional(status),
  lat: optional(latitude),
  lng: optional(longitude),
};

export const offersFile = defineKind([offers], offerColumns, saveOffers);
