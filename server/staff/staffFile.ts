import { MAX_NAME_LENGTH } from '../../contract/people.rules';
import { email, oneOf, personStatus, text } from '../imports/cells/text';
import { optional, required } from '../imports/columns';
import { defineKind } from '../imports/kind';
import { saveStaff } from './saveStaff';
import { staff } from './tables';

export const staffColumns = {
  email: required(email),
  name: required(text(MAX_NAME_LENGTH)),
  role: required(oneOf({ curator: 'curator', operator: 'operator' } as const)),
  status: optional(personStatus),
};

export const staffFile = defineKind([staff], staffColumns, saveStaff);
