import { domains, text } from '../imports/cells/text';
import { optional, required } from '../imports/columns';
import { defineKind } from '../imports/kind';
import { saveCompanies } from './saveCompanies';
import { companies } from './tables';

export const companiesFile = defineKind(
  companies,
  { name: required(text(120)), emailDomains: required(domains), country: optional(text(60)) },
  saveCompanies,
);
