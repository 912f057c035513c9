import { MAX_NAME_LENGTH } from '../../contract/people.rules';
import { code, email, oneOf, personStatus, text } from '../imports/cells/text';
import { optional, required } from '../imports/columns';
import { defineKind } from '../imports/kind';
import { savePeople } from './savePeople';
import { users } from './tables';

export const personColumns = {
  email: required(email),
  name: required(text(MAX_NAME_LENGTH)),
  employeeId: optional(code(60)),
  managerEmail: optional(email),
  role: optional(oneOf({ employee: 'employee', manager: 'manager', admin: 'admin' } as const)),
  status: optional(personStatus),
};

export const peopleFile = defineKind([users], personColumns, savePeople);
