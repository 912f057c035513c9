import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { APP_ACCESS } from './access';
import { REPLY_SHAPES } from './replyShapes';
import { ROUTES } from './routes';

test('REPLY_SHAPES follows the replies. After changing one, give it the expected value', () => {
  const shapes = Object.entries(ROUTES)
    .filter(([name, { access }]) => name.startsWith('GET ') && APP_ACCESS.includes(access))
    .map(([name, { reply }]) => [name, z.toJSONSchema(reply, { metadata: z.registry() })]);
  expect(REPLY_SHAPES).toBe(
    createHash('sha256').update(JSON.stringify(shapes)).digest('hex').slice(0, 8),
  );
});
