import { picture } from '../imports/cells/links';
import { domains, prose, text } from '../imports/cells/text';
import { optional, required } from '../imports/columns';
import { defineKind } from '../imports/kind';
import { saveCompanies } from './saveCompanies';
import { companies } from './tables';

export const companyColumns = {
  name: required(prose(text(120))),
  emailDomains: required(domains),
  country: optional(text(60)),
  logoUrl: optional(picture),
};

export const companiesFile = defineKind([companies], companyColumns, saveCompanies);
