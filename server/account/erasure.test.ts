import { expect, test } from 'vitest';
import { DAY_MS } from '../../contract/calendar';
import { keepHouse } from '../housekeeping';
import { advanceClock, startBackend } from '../testing/backend';
import { livedIn } from '../testing/everything';

const backend = await startBackend();

test('an erased person leaves no name, email, text or photo in any table, the queue included', async () => {
  const { zubeida, photo } = await livedIn(backend);
  async function traces() {
    await backend.catchUp();
    const jobs = await backend.query('select job::text from pgboss.job job');
    const all = `${await backend.dump()} ${JSON.stringify(jobs)}`.toLowerCase();
    return ['zubeida', 'qureshi', 'xylo', '9845012345', photo.id].filter(trace =>
      all.includes(trace),
    );
  }
  expect(await traces()).toHaveLength(5);
  await zubeida.do('POST', '/me/deletion-request');
  advanceClock(15 * DAY_MS);
  await keepHouse(backend.database);
  expect(await traces()).toEqual([]);
  expect(await backend.query('select count(*)::int from photos')).toEqual([{ count: 1 }]);
});
