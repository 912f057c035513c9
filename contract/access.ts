/** Who may call a route. */

export const PERSON_ROLES = ['employee', 'manager', 'admin'] as const;
export const STAFF_ROLES = ['curator', 'operator'] as const;
export const STATUSES = ['active', 'left'] as const;

export type PersonRole = (typeof PERSON_ROLES)[number];
export type PersonStatus = (typeof STATUSES)[number];
export type ConsoleRole = 'admin' | (typeof STAFF_ROLES)[number];

/** An app session of anyone; of anyone who has not left; of those among them who are no admin. */
export const APP_ACCESS = ['account', 'employee', 'participant'] as const;
export type AppAccess = (typeof APP_ACCESS)[number];

/** The roles whose console sessions each opens. The operator token is an operator's. */
export const CONSOLE_ACCESS = {
  console: ['admin', 'curator', 'operator'],
  admin: ['admin', 'operator'],
  curator: ['curator', 'operator'],
  operator: ['operator'],
} satisfies Record<string, ConsoleRole[]>;
export type ConsoleAccess = keyof typeof CONSOLE_ACCESS;

export type Access = 'open' | AppAccess | ConsoleAccess;

export const isConsoleAccess = (access: Access): access is ConsoleAccess =>
  access in CONSOLE_ACCESS;

export const mayUse = (role: ConsoleRole, access: ConsoleAccess) =>
  (CONSOLE_ACCESS[access] as ConsoleRole[]).includes(role);
