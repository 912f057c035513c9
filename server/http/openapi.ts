import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { isConsoleAccess, type Access } from '../../contract/access';
import { errorBody } from '../../contract/shared';
import { version } from '../../package.json';
import type { App } from '../context';

function securityOf(access: Access = 'participant'): Record<string, string[]>[] {
  if (access === 'open') return [];
  return isConsoleAccess(access)
    ? [{ consoleToken: [] }, { operatorToken: [] }]
    : [{ accessToken: [] }];
}

/** Call it before any route is added. */
export async function publishOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Employee Perks', version },
      components: {
        securitySchemes: {
          accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
          consoleToken: { type: 'http', scheme: 'bearer' },
          operatorToken: { type: 'http', scheme: 'bearer' },
        },
      },
    },
    transform: route => {
      const { schema = {} } = route as Partial<typeof route>;
      return jsonSchemaTransform({
        ...route,
        schema: {
          ...schema,
          security: securityOf(route.route.config?.access),
          response: { ...(schema.response as object), default: errorBody },
        },
      });
    },
  });
  app.get('/openapi.json', { config: { access: 'open' }, schema: { hide: true } }, () =>
    app.swagger(),
  );
}
