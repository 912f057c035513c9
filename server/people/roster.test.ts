import { expect, test, vi } from 'vitest';
import { DAY_MS, daysFromToday } from '../../contract/calendar';
import { advanceClock, refusal, setClock, startBackend } from '../testing/backend';

const backend = await startBackend();

async function company() {
  const domain = await backend.company();
  const admin = await backend.admin(domain);
  const at = name => `${name}@${domain}`;
  const row = (name, manager, fields) => ({
    email: at(name),
    name,
    manager_email: manager ? at(manager) : '',
    ...fields,
  });
  const find = async name =>
    (await admin.all('/admin/people')).find(person => person.email === at(name));
  return { domain, admin, at, row, find };
}

test('someone above their manager is linked in one import, and having reports makes a manager', async () => {
  const { admin, at, row, find } = await company();
  const vikram = await backend.signIn(at('vikram'));
  expect(vikram.user).toMatchObject({ name: 'Vikram', role: 'employee', canRename: true });
  const file = [row('asha', 'vikram'), row('vikram', 'nina'), row('nina')];
  expect((await admin.send('people', file)).body).toMatchObject({ added: 2, updated: 1 });
  expect((await admin.send('people', file)).body).toMatchObject({ unchanged: 3 });
  expect(await find('asha')).toMatchObject({ managerEmail: at('vikram'), joinedOn: null });
  expect(await vikram.get('/me')).toMatchObject({ role: 'manager', canRename: false });
  expect((await vikram.call('PATCH', '/me', { name: 'Boss' })).status).toBe(422);

  await admin.send('people', [row('asha', 'nina')]);
  expect((await vikram.get('/me')).role).toBe('employee');
});

test('a loop is refused with its lines, also one that closes through stored people', async () => {
  const { admin, row, find } = await company();
  const { body } = await admin.send('people', [row('a', 'b'), row('c'), row('b', 'a')]);
  expect(body.message).toMatch(/lines 2, 4/);
  expect(await find('c')).toBeUndefined();

  await admin.send('people', [row('a', 'b'), row('b', 'c'), row('c')]);
  expect(await admin.send('people', [row('c', 'a')])).toMatchObject(refusal(422, 'invalid_file'));
});

test('a new email keeps the wallet, only an operator gives it, and the old address is told', async () => {
  const { admin, at, row } = await company();
  const asha = await backend.signIn(at('asha'));
  await asha.earn(900);
  await admin.send('people', [row('asha', '', { employee_id: '007' })]);
  const moved = [row('asha.rao', '', { employee_id: '007' })];
  expect((await admin.send('people', moved)).body.skipped).toEqual([
    { line: 2, reason: expect.stringMatching(/only an operator/) },
  ]);

  const mailed = () => backend.mailbox.to(at('asha')).length;
  const before = mailed();
  expect(await backend.load('people', moved)).toMatchObject({ updated: 1 });
  expect((await asha.call('GET', '/me')).status).toBe(401);
  expect((await (await backend.signIn(at('asha.rao'))).get('/points')).balance).toBe(900);
  await vi.waitUntil(() => mailed() > before, { timeout: 20_000 });
});

test('a leaver keeps their wallet, an older roster does not bring them back, and a personal email reaches it', async () => {
  const { admin, at, row } = await company();
  const asha = await backend.signIn(at('asha'));
  await asha.earn(5000);
  await admin.do('PATCH', `/admin/people/${asha.user.id}`, { status: 'left' });
  await admin.send('people', [row('asha')]);
  advanceClock(61_000);
  expect(await backend.start(at('asha'))).toMatchObject(refusal(403, 'not_enrolled'));
  const [{ brand, code }] = await backend.cards(1);
  expect((await asha.redeem((await asha.product(brand)).id, 500)).body.code).toBe(code);

  const operator = await backend.staff('operator');
  await operator.do('PUT', `/admin/accounts/${asha.user.id}/personal-email`, {
    email: 'asha@home.example',
  });
  const atHome = await backend.signIn('asha@home.example');
  expect((await atHome.all('/giftcard-orders'))[0].code).toBe(code);
  expect(await atHome.call('GET', '/offers')).toMatchObject(refusal(403, 'left_company'));
});

test('activity is kept to the day, with one write a day, and counted once a week', async () => {
  const monday = Date.parse(daysFromToday(8 - new Date(daysFromToday(0)).getUTCDay()));
  setClock(monday);
  const { domain, at, find } = await company();
  const asha = await backend.signIn(at('asha'));
  const version = () => backend.query(`select xmin::text from users where id = '${asha.user.id}'`);
  await asha.get('/me');
  const first = await version();
  await asha.get('/points');
  expect(await version()).toEqual(first);
  const joinedOn = daysFromToday(0);
  expect(await find('asha')).toMatchObject({ joinedOn, lastActiveOn: joinedOn });

  advanceClock(DAY_MS);
  await backend.actingAs((await backend.refresh(asha.refreshToken)).body).get('/me');
  const admin = await backend.admin(domain);
  expect((await admin.get('/admin/people?q=asha')).items).toMatchObject([
    { joinedOn, lastActiveOn: daysFromToday(0) },
  ]);
  const adoption = await admin.get('/admin/adoption');
  expect(adoption).toMatchObject({ people: 3, joined: 1, active: 1 });
  expect(adoption.weeks.at(-1)).toEqual({ monday: joinedOn, people: 1 });
});

test.each(['name', 'email', 'lastActiveOn'])(
  'people sorted by %s page both ways with nobody lost or repeated',
  async sort => {
    const { admin, row } = await company();
    await admin.send(
      'people',
      Array.from({ length: 23 }, (_, n) => row(`p${n}`, '', { name: `Zoé ${n % 3}` })),
    );
    const ids = async query =>
      (await admin.all(`/admin/people?limit=5&sort=${sort}&${query}`)).map(({ id }) => id);
    const rising = await ids('order=asc&q=zoe');
    expect(new Set(rising).size).toBe(23);
    expect(await ids('order=desc&q=zoe')).toEqual(rising.reverse());
    expect(await ids('order=asc')).toHaveLength(24);
  },
);
