import { z } from 'zod';
import * as schemas from '../../contract/schemas';
import type { App, Context } from '../context';
import { MAX_FILE_BYTES } from '../limits';
import { importFile } from './importer';

export async function importRoutes(parent: App, context: Context): Promise<void> {
  await parent.register((app: App, _, done) => {
    // The bytes are the file, whatever type the sender named.
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, parsed) => {
      parsed(null, body);
    });

    app.post(
      '/operator/imports/:kind',
      {
        config: { access: 'operator' },
        bodyLimit: MAX_FILE_BYTES,
        schema: {
          summary: 'Import a CSV file, sent as the body',
          consumes: ['text/csv'],
          params: z.object({ kind: schemas.importKind }),
          querystring: schemas.importQuery,
          body: z.unknown().meta({ type: 'string', format: 'binary' }),
          response: { 200: schemas.importOutcome },
        },
      },
      ({ params, query, body }) =>
        importFile(context, params.kind, Buffer.isBuffer(body) ? body : Buffer.alloc(0), {
          dryRun: query.dryRun === 'true',
          dates: query.dates,
        }),
    );
    done();
  });
}
