import { expect, test } from 'vitest';
import { listen } from '../../testing/live';
import { queryOnce } from '../../testing/storage';
import { deployment } from '../testing/processes';

test('a message crosses servers, a lost listener closes its sockets, and open ones do not hold up a stop', async () => {
  const { launch, storage } = await deployment();
  const [here, there] = await Promise.all([launch(), launch()]);
  const { asha, ravi } = await here.team('Asha', 'Ravi');
  const thread = await ravi.approach(await asha.advertise());
  const first = await listen(there, asha);
  await ravi.say(thread, 'Hello');
  await expect.poll(first.bodies).toEqual(['Hello']);

  await queryOnce(
    storage.databaseUrl,
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query in ('listen \"live\"', 'select')",
  );
  expect(await first.closed).toBe(1013);
  const [second, his] = [await listen(there, asha), await listen(there, ravi)];
  await ravi.say(thread, 'Again');
  await expect.poll(second.bodies).toEqual(['Again']);
  await asha.do('POST', '/auth/sign-out');
  expect(await second.closed).toBe(4401);

  his.socket.pause();
  expect((await there.stop()).status).toBe(0);
});
