import { expect, test, vi } from 'vitest';
import { DAY_MS, daysFromToday } from '../../contract/calendar';
import { cardRow } from '../../testing/client';
import { keepHouse } from '../housekeeping';
import { advanceClock, refusal, startBackend } from '../testing/backend';

const backend = await startBackend();
const operator = await backend.staff('operator');

test("an operator sees a person's money and the company's total, but no card's code, and can end their sessions", async () => {
  const asha = await backend.newEmployee();
  await asha.earn(7005);
  const [card] = await backend.cards(1, { pin: '7731904' });
  await asha.redeem((await asha.product(card.brand)).id, 500);

  const account = await operator.get(`/admin/accounts?email=${asha.user.email.toUpperCase()}`);
  const lists = {};
  for (const list of ['ledger', 'clicks', 'orders', 'sessions'])
    lists[list] = await operator.all(`/admin/accounts/${account.id}/${list}?limit=1`);
  expect(account.points).toEqual({ balance: 2005, pending: 0, owed: 0 });
  expect(lists).toMatchObject({
    ledger: [{ points: -5000, brand: card.brand }, { points: 7005 }],
    clicks: [{ cashbackRatePct: 10 }],
    orders: [{ brand: card.brand, denomination: 500 }],
    sessions: [{ place: 'app' }],
  });
  expect(JSON.stringify([lists, await operator.all('/admin/stock')])).not.toMatch(
    new RegExp(`${card.code}|${card.pin}`),
  );
  const outstanding = { balance: 200.5, pending: 0, owed: 0 };
  expect(await operator.all(`/admin/companies?q=${asha.user.company.name}`)).toMatchObject([
    { outstanding },
  ]);
  expect(await operator.get('/admin/outstanding')).toEqual(outstanding);

  await operator.do('DELETE', `/admin/accounts/${account.id}/sessions`);
  expect((await asha.call('GET', '/me')).status).toBe(401);
  expect((await backend.refresh(asha.refreshToken)).status).toBe(401);
});

test('stock is counted by value, and a dry run gives its worth in rupees', async () => {
  const rows = [{}, {}, { expires_on: daysFromToday(45) }, { denomination: 100 }].map(fields =>
    cardRow({ brand: 'Stocked', ...fields }),
  );
  expect((await backend.load('giftcards', rows, '?dryRun=true')).rupees).toEqual({
    cardsAdded: 1600,
  });
  await backend.load('giftcards', rows);
  expect((await operator.get('/admin/stock?q=stocked')).items[0].values).toMatchObject([
    { value: 100, onSale: 1, expiring: 0 },
    { value: 500, onSale: 3, expiring: 1 },
  ]);
});

test('a renamed company keeps its people, and a domain has one owner', async () => {
  const [asha, taken] = [await backend.newEmployee(), await backend.company()];
  const path = `/admin/companies/${asha.user.company.id}`;
  await operator.do('PATCH', path, { name: 'Initech' });
  expect((await asha.get('/me')).company.name).toBe('Initech');
  const answer = await operator.call('PATCH', path, { emailDomains: taken });
  expect(answer).toMatchObject(refusal(422, 'invalid_input'));
  expect(answer.body.fields.emailDomains).toMatch(/belongs to/);
});

test("a company's first admin must have an address of that company's", async () => {
  const [{ user }, other] = [await backend.newEmployee(), await backend.company()];
  const add = email =>
    operator.call('POST', `/admin/people?companyId=${user.company.id}`, {
      email,
      name: 'Asha',
      role: 'admin',
    });
  expect(await add(`asha@${other}`)).toMatchObject(refusal(422, 'invalid_input'));
  expect((await add(user.email)).body.id).toBe(user.id);
  expect((await operator.get(`/admin/companies/${user.company.id}`)).admins).toBe(1);
});

test('a job that has failed is listed, and runs again', async () => {
  const [{ id }] = await backend.query(
    "update pgboss.job set state = 'failed' where name = 'housekeeping' and state = 'completed' returning id",
  );
  expect(await operator.all('/admin/jobs')).toContainEqual(
    expect.objectContaining({ id, name: 'housekeeping' }),
  );
  await operator.do('POST', `/admin/jobs/${id}/retry`);
  expect((await operator.call('POST', `/admin/jobs/${id}/retry`)).status).toBe(404);
  const isDone = async () =>
    (await backend.query(`select from pgboss.job where id = '${id}' and state = 'completed'`))
      .length;
  await vi.waitUntil(isDone, { timeout: 40_000 });
});

test('the log names who made each change, leaves out dry runs and refusals, and forgets an erased person', async () => {
  const domain = await backend.company();
  const admin = await backend.admin(domain);
  const email = `zubin@${domain}`;
  const { id } = await admin.do('POST', '/admin/people', { email, name: 'Zubin Wadia' });
  await admin.call('PATCH', `/admin/people/${id}`, { role: 'king' });
  await admin.call('POST', '/operator/imports/people?dryRun=true', `email,name\n${email},Z`, {
    'content-type': 'text/csv',
  });
  await operator.do('PATCH', `/admin/people/${id}`, { role: 'manager' });
  expect(await operator.all(`/admin/audit?q=${admin.user.email}`)).toHaveLength(1);
  expect(await operator.all(`/admin/audit?q=${email}`)).toMatchObject([
    { action: 'person.edit', actor: operator.user.email, subject: email, fields: ['role'] },
    { action: 'person.add', actor: admin.user.email, role: 'admin' },
  ]);

  await (await backend.signIn(email)).do('POST', '/me/deletion-request');
  advanceClock(31 * DAY_MS);
  await keepHouse(backend.database);
  expect(await backend.dump()).not.toMatch(/zubin|wadia/i);
});
