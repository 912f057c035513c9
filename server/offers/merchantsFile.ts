import { MAX_CATEGORY_LENGTH } from '../../contract/rules';
import {
  link,
  linkText,
  openable,
  parseLink,
  picture,
  type LinkSettings,
} from '../imports/cells/links';
import { rate, wholeNumber } from '../imports/cells/numbers';
import { paragraphs, prose, text } from '../imports/cells/text';
import { optional, required } from '../imports/columns';
import { defineKind } from '../imports/kind';
import { BadCell } from '../imports/refusal';
import { addressFault } from '../outside/publicAddress';
import { saveMerchants } from './saveMerchants';
import { merchants } from './tables';
import { sampleLink } from './trackingLink';

function trackingTemplate(cell: string, settings: LinkSettings): string {
  const template = linkText(cell);
  parseLink(sampleLink(template), cell, settings);
  return openable(template);
}

function feedUrl(cell: string, settings: LinkSettings): string {
  const address = link(cell, settings);
  const fault = addressFault(new URL(address), settings.allowLoopbackLinks);
  if (fault) throw new BadCell(fault);
  return address;
}

export const merchantColumns = {
  name: required(prose(text(120))),
  category: required(prose(text(MAX_CATEGORY_LENGTH))),
  url: optional(link),
  logoUrl: optional(picture),
  rateBasisPoints: { ...optional(rate), header: 'cashback_rate_pct', formField: 'cashbackRatePct' },
  trackingUrlTemplate: optional(trackingTemplate),
  returnWindowDays: optional(wholeNumber(365)),
  cashbackTerms: optional(prose(paragraphs(2000))),
  priceFeedUrl: optional(feedUrl),
};

export const merchantsFile = defineKind([merchants], merchantColumns, saveMerchants);
