import { expect, test } from 'vitest';
import { DAY_MS } from '../../contract/calendar';
import { financialYear } from '../../contract/work.rules';
import { keepHouse } from '../housekeeping';
import { advanceClock, refusal, startBackend } from '../testing/backend';

const backend = await startBackend();

async function company(pool = 10_000) {
  const team = await backend.team('Asha Rao', 'Ravi', 'Mira');
  const admin = await backend.admin(team.domain);
  const fund = points =>
    backend.asOperator('POST', `/admin/companies/${admin.user.company.id}/funding`, {
      points,
      reason: 'Invoice 7',
    });
  await fund(pool);
  const announce = (fields, key) =>
    admin.call(
      'POST',
      '/admin/announcements',
      { kind: 'reward', title: 'Launch heroes', body: 'Thank you', ...fields },
      key && { 'idempotency-key': key },
    );
  return {
    ...{ ...team, admin, fund, announce },
    award: (person, points, key) =>
      announce({ awards: [{ email: person.user.email, points }] }, key),
    pool: async () => (await admin.get('/admin/funding')).pool,
  };
}

async function inbox(person) {
  await backend.catchUp();
  return (await person.all('/notifications')).map(({ type, title }) => `${type}: ${title}`);
}

test('a reward pays out of the pool, everyone sees who got it, and only they see how much', async () => {
  const { asha, ravi, mira, announce, pool } = await company();
  const awards = [
    { email: ravi.user.email.toUpperCase() },
    { email: asha.user.email, points: 7531 },
  ];
  const { body } = await announce({ awards });
  expect([await pool(), (await asha.get('/points')).balance]).toEqual([2469, 7531]);
  expect([await asha.all('/points/ledger'), await ravi.all('/points/ledger')]).toMatchObject([
    [{ type: 'award', reason: 'Launch heroes' }],
    [],
  ]);

  const recipients = [{ name: 'Asha Rao' }, { name: 'Ravi' }];
  for (const [person, myPoints] of [
    [asha, 7531],
    [ravi, 0],
    [mira, null],
  ])
    expect(await person.get(`/announcements/${body.id}`)).toMatchObject({ recipients, myPoints });
  expect([await inbox(asha), await inbox(ravi), await inbox(mira)]).toEqual([
    ['reward: You got 7,531 points: Launch heroes'],
    ['reward: Well done: Launch heroes'],
    ['reward: Launch heroes'],
  ]);
  expect(JSON.stringify(await mira.all('/announcements'))).not.toMatch(/:7531\b/);
});

test('of two announcements that together exceed the pool one is refused, and one sent twice with its key pays once', async () => {
  const { asha, ravi, award, pool, fund } = await company();
  const answers = await Promise.all([award(asha, 6000), award(asha, 6000)]);
  expect(answers.map(({ body }) => body.error ?? 'paid').sort()).toEqual([
    'not_enough_budget',
    'paid',
  ]);
  const twice = await Promise.all([award(ravi, 3000, 'key'), award(ravi, 3000, 'key')]);
  expect(twice[1].body).toEqual(twice[0].body);
  expect([
    await pool(),
    (await asha.get('/points')).balance,
    (await ravi.get('/points')).balance,
  ]).toEqual([1000, 6000, 3000]);
  expect(await asha.all('/announcements')).toHaveLength(2);
  expect([await fund(-1001), await fund(-1000)]).toMatchObject([
    refusal(409, 'not_enough_budget'),
    { status: 201 },
  ]);
});

test('one wrong recipient pays nobody', async () => {
  const { asha, mira, admin, announce, pool } = await company();
  await backend.load('people', [{ email: mira.user.email, name: 'Mira', status: 'left' }]);
  const first = { email: asha.user.email, points: 10 };
  for (const [email, cause] of [
    [admin.user.email, /nobody awards themselves/],
    [(await backend.newEmployee()).user.email, /not among this company/],
    [mira.user.email, /not among this company/],
    [asha.user.email, /listed twice/],
    ['asha', /not an email address/],
  ])
    expect((await announce({ awards: [first, { email, points: 10 }] })).body.fields.awards).toMatch(
      cause,
    );
  for (const fields of [
    { kind: 'news', awards: [first] },
    { awards: [{ ...first, points: -5 }] },
    { title: ' ' },
  ])
    expect(await announce(fields)).toMatchObject(refusal(422, 'invalid_input'));
  expect([await pool(), await asha.all('/announcements')]).toEqual([10_000, []]);
});

test('a file of awards is read as a spreadsheet saves it, and its faults name their lines', async () => {
  const { asha, ravi, admin } = await company();
  const read = async text =>
    (await admin.call('POST', '/admin/award-lists', text, { 'content-type': 'text/csv' })).body;
  expect(
    await read(
      `\ufeffName;Email;Points\r\nAsha;${asha.user.email};"1,00,000"\r\nRavi;${ravi.user.email};250\r\nTotal;;100250\r\n`,
    ),
  ).toEqual({
    awards: [
      { email: asha.user.email, name: 'Asha Rao', points: 100_000 },
      { email: ravi.user.email, name: 'Ravi', points: 250 },
    ],
  });
  expect((await read(`email,points\n${asha.user.email},2.5`)).faults).toMatchObject([
    { line: 2, column: 'points' },
  ]);
  expect((await read(`email,points\n${asha.user.email},5\nx@else.example,5`)).faults).toMatchObject(
    [{ line: 3, column: 'email' }],
  );
});

test('news is pinned, edited and removed, in Work and in every inbox, by its own admin alone', async () => {
  const { asha, admin, announce } = await company();
  const news = async title => (await announce({ kind: 'news', title })).body.id;
  const [old, newest] = [await news('Old'), await news('Layoffs, by mistake')];
  expect(await inbox(asha)).toHaveLength(2);
  const stranger = await backend.admin(await backend.company());
  for (const method of ['PATCH', 'DELETE'])
    expect(
      await stranger.call(method, `/admin/announcements/${old}`, { title: 'Theirs' }),
    ).toMatchObject(refusal(404, 'not_found'));

  await admin.do('PATCH', `/admin/announcements/${old}`, { pinned: true, title: 'Holidays' });
  expect(await asha.all('/announcements?limit=1')).toMatchObject([
    { title: 'Holidays', body: 'Thank you' },
    { id: newest },
  ]);
  expect((await asha.get('/announcements/latest')).latest.id).toBe(newest);
  await admin.do('DELETE', `/admin/announcements/${newest}`);
  expect(await inbox(asha)).toEqual(['news: Holidays']);
});

test('awards are totalled by person and financial year, and outlive their announcement and their recipient', async () => {
  const { asha, ravi, admin, award, pool } = await company();
  const ids = [];
  for (const [person, points] of [
    [asha, 100],
    [asha, 200],
    [asha, 400],
    [ravi, 800],
  ])
    ids.push((await award(person, points)).body.id);
  await backend.query(`insert into awards (company_id, user_id, points, created_at)
    select company_id, id, points, at::timestamptz from users,
      (values (10, '2021-03-31T23:59:59+05:30'), (20, '2021-04-01T00:00:00+05:30'), (40, '2022-03-31T23:59:59+05:30')) earlier (points, at)
    where id = '${asha.user.id}'`);
  await admin.do('DELETE', `/admin/announcements/${ids[1]}`);

  const totals = async query =>
    (await admin.all(`/admin/awards?${query}`)).map(({ name, awards, points }) => [
      name,
      awards,
      points,
    ]);
  expect([await totals('year=2020'), await totals('year=2021'), await totals('q=')]).toEqual([
    [['Asha Rao', 1, 10]],
    [['Asha Rao', 2, 60]],
    [
      ['Asha Rao', 3, 700],
      ['Ravi', 1, 800],
    ],
  ]);
  expect(await totals('q=rav')).toEqual([['Ravi', 1, 800]]);
  expect(
    ['2021-03-31T18:29:59Z', '2021-03-31T18:30:00Z'].map(Date.parse).map(financialYear),
  ).toEqual([2020, 2021]);
  expect([await pool(), (await asha.get('/points')).balance]).toEqual([8500, 700]);

  await ravi.do('POST', '/me/deletion-request');
  advanceClock(15 * DAY_MS);
  await keepHouse(backend.database);
  expect(
    await (await backend.signIn(asha.user.email)).get(`/announcements/${ids[3]}`),
  ).toMatchObject({ recipients: [], recipientCount: 0 });
  expect(
    await backend.query(`select points, user_id from awards where announcement_id = '${ids[3]}'`),
  ).toEqual([{ points: 800, user_id: null }]);
});

test('an awarded person is listed as their company knows them, and not as their next one does', async () => {
  const { asha, domain, admin, award } = await company();
  await award(asha, 100);
  const { email, company: first } = asha.user;
  const listed = (q = '') =>
    backend
      .asOperator('GET', `/admin/awards?companyId=${first.id}&q=${q}`)
      .then(({ body }) => body.items);

  await admin.do('PATCH', `/admin/people/${asha.user.id}`, { name: 'Asha Iyer', employeeId: 'A7' });
  expect(await listed('iyer')).toMatchObject([
    { name: 'Asha Iyer', employeeId: 'A7', points: 100 },
  ]);

  await backend.load('companies', [
    { name: domain, email_domains: `old.${domain}` },
    { name: `Buyer of ${domain}`, email_domains: domain },
  ]);
  await backend.load('people', [{ email, name: 'Asha Menon', employee_id: 'B9' }]);
  expect(await listed()).toMatchObject([{ name: 'Asha Iyer', employeeId: null, points: 100 }]);
  expect(await listed('menon')).toEqual([]);
});
