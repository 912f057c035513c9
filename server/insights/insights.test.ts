import { expect, test } from 'vitest';
import { daysFromToday, startOfDay } from '../../contract/calendar';
import { refusal, startBackend } from '../testing/backend';

const backend = await startBackend();

const under = (manager, ...names) => names.map(name => ({ name, manager }));

test("they count direct reports' last 30 days, for today's manager", async () => {
  const team = await backend.team(
    'Vikram',
    'Farah',
    ...under('vikram', 'Asha', 'Ravi', 'Quiet'),
    ...under('asha', 'Intern'),
    ...under('farah', 'Mover', 'Stayer'),
  );
  const { domain, vikram, farah, asha, ravi, intern, mover } = team;
  const dated = async (post, instant) =>
    backend.query(
      `update posts set created_at = '${instant.toISOString()}' where id = '${(await post).id}'`,
    );
  await dated(
    asha.post('Old', { recipientIds: [team.quiet.user.id] }),
    startOfDay(daysFromToday(-31)),
  );
  await dated(asha.post('Just inside'), startOfDay(daysFromToday(-29)));
  const post = await intern.post("A report's report", { recipientIds: [asha.user.id] });
  await mover.comment(post, 'From the other team');
  for (const person of [asha, mover, vikram, intern])
    await person.do('PUT', `/posts/${post.id}/like`);
  await ravi.earn(5000);
  const admin = await backend.admin(domain);
  await admin.do('POST', '/admin/announcements', {
    kind: 'reward',
    title: 'Thanks',
    body: 'All',
    awards: [{ email: ravi.user.email }],
  });
  await backend.load('people', [
    { email: mover.user.email, name: 'Mover', manager_email: vikram.user.email },
  ]);

  const { weeks, unrecognised, ...figures } = await vikram.get('/insights');
  expect(figures).toEqual({
    teamSize: 4,
    participants: 2,
    posts: 1,
    comments: 1,
    likes: 2,
    awards: 1,
  });
  expect(unrecognised.map(({ name }) => name)).toEqual(['Mover', 'Quiet']);
  expect([weeks[0], weeks.at(-1)]).toMatchObject([
    { from: daysFromToday(-29), posts: 1, likes: 0 },
    { to: daysFromToday(0), posts: 0, comments: 1, likes: 2 },
  ]);
  expect(weeks.slice(1).map(({ from }) => new Date(from).getUTCDay())).toEqual(
    Array(weeks.length - 1).fill(1),
  );
  expect(await farah.get('/insights')).toMatchObject({ teamSize: 1, participants: 0, comments: 0 });
  expect(await ravi.call('GET', '/insights')).toMatchObject(refusal(403, 'forbidden'));
});
