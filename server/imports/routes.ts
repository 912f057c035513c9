import { PassThrough } from 'node:stream';
import {
  importRoutes,
  type ImportEvent,
  type ImportOutcome,
  type Progress,
} from '../../contract/imports';
import { kindsFor, type ImportKind } from '../../contract/imports.rules';
import type { App, Context } from '../context';
import { forbidden } from '../errors';
import { describeError } from '../http/errorHandler';
import { addRoutes } from '../http/routes';
import { importFile } from './importer';
import type { Kind } from './kind';
import { serveSources } from './sources';

export function serveImports(app: App, context: Context, kinds: Record<ImportKind, Kind>): void {
  serveSources(app, context, kinds);
  addRoutes(app, importRoutes, {
    'GET /admin/file-kinds': ({ actor }) =>
      Promise.resolve({
        items: kindsFor(actor.role).map(kind => ({ kind, columns: kinds[kind].columns })),
      }),

    async 'POST /operator/imports/:kind'(request, reply) {
      const {
        actor,
        params: { kind },
        query: { dryRun, dates, source, name, progress },
        body,
      } = request;
      if (!kindsFor(actor.role).includes(kind)) throw forbidden();
      const run = (onProgress?: (progress: Progress) => void) =>
        importFile(context, [kind, kinds[kind]], body, {
          actor,
          dryRun: dryRun === 'true',
          dates,
          source,
          name,
          onProgress,
        });
      if (progress !== 'true') return run();

      // The import goes on if the listener leaves, and its lines then go nowhere.
      const lines = new PassThrough().on('error', () => undefined);
      const tell = (event: ImportEvent) => lines.write(`${JSON.stringify(event)}\n`);
      void run(step => tell({ progress: step }))
        .then(
          outcome => tell({ outcome }),
          (error: unknown) => tell(describeError(error, request)),
        )
        .finally(() => lines.end());
      reply.type('application/x-ndjson').header('x-accel-buffering', 'no');
      return lines as unknown as ImportOutcome;
    },
  });
}
