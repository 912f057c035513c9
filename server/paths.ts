import { fileURLToPath } from 'node:url';

// This file and the bundle built from it both sit one folder below the package's root.
const inPackage = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_DIR = inPackage('server/db/migrations');
export const WEB_DIR = inPackage('dist/web');
export const CONSOLE_DIR = inPackage('dist/console');
export const WORKBOOK_WORKER = inPackage('dist/perks-workbook.mjs');
