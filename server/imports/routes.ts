import { importRoutes, type ImportKind } from '../../contract/imports';
import type { App, Context } from '../context';
import { addRoutes } from '../http/routes';
import { importFile } from './importer';
import type { Kind } from './kind';

export function serveImports(app: App, context: Context, kinds: Record<ImportKind, Kind>): void {
  addRoutes(app, importRoutes, {
    'POST /operator/imports/:kind': ({ params, query, body }) =>
      importFile(context, kinds[params.kind], body ?? Buffer.alloc(0), {
        dryRun: query.dryRun === 'true',
        dates: query.dates,
      }),
  });
}
