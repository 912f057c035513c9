import fs from 'node:fs';
import { expect, test } from 'vitest';
import {
  onPostgres,
  postgresStorage,
  queryOnce,
  runOnEmbedded,
  scratchFolder,
} from '../../testing/storage';
import { refusal, setClock, startBackend } from '../testing/backend';

const read = name => fs.readFileSync(new URL(`v0.1.0/${name}`, import.meta.url), 'utf8');
/** What 0.1.0 was given, and what it answered. */
const { writtenAt, cards, reports, people } = JSON.parse(read('facts.json'));

async function storedByFirstRelease() {
  if (onPostgres) {
    const storage = await postgresStorage(process.env.TEST_DATABASE_URL);
    await queryOnce(storage.databaseUrl, read('database.sql'));
    return storage;
  }
  const dataDir = scratchFolder();
  await runOnEmbedded(dataDir, read('database.sql'));
  return { dataDir, remove: () => fs.rmSync(dataDir, { recursive: true }) };
}

setClock(writtenAt);
const backend = await startBackend(await storedByFirstRelease());
const [asha, tagged] = people.map(backend.actingAs);
const onTheDay = (name, run) => test(name, () => (setClock(writtenAt), run()));

onTheDay('the console finds all that 0.1.0 stored, and everyone has a name', async () => {
  const operator = await backend.staff('operator');
  const [acme] = await operator.all('/admin/companies?q=acme');
  expect(await operator.all(`/admin/people?companyId=${acme.id}&q=mira`)).toMatchObject([
    { name: 'Mira', role: 'employee', joinedOn: expect.any(String) },
  ]);
  const everyone = await operator.all(`/admin/people?companyId=${acme.id}`);
  expect(await operator.get(`/admin/adoption?companyId=${acme.id}`)).toMatchObject({
    people: everyone.length,
    joined: everyone.length,
  });
  const sum = total => people.reduce((all, { answers }) => all + answers['/points'][total], 0) / 10;
  expect(await operator.get('/admin/outstanding')).toEqual({
    balance: sum('balance'),
    pending: sum('pending'),
    owed: 0,
  });
  expect(await operator.all('/admin/stock?q=fuelo')).not.toEqual([]);
  const [{ name }] = await operator.all('/admin/merchants');
  expect(await operator.all(`/admin/merchants?q=${encodeURIComponent(name)}`)).toMatchObject([
    { name },
  ]);
});

onTheDay('sessions go on, and every answer is what 0.1.0 gave', async () => {
  for (const person of people) {
    const renewed = backend.actingAs((await backend.refresh(person.refreshToken)).body);
    for (const [path, answer] of Object.entries(person.answers)) {
      expect(await backend.actingAs(person).get(path), path).toMatchObject(answer);
      expect(await renewed.get(path), path).toMatchObject(answer);
    }
  }
  expect(await asha.get('/points')).toEqual({ balance: 25_000, pending: 600, owed: 0 });
  expect((await backend.call('GET', '/health')).body).toEqual({ ok: true });
});

onTheDay('old offers are found by the new search', async () => {
  for (const q of ['dominos', '1000', 'पिज्जा', 'food']) {
    expect(await asha.all(`/offers?q=${encodeURIComponent(q)}`), q).toMatchObject([
      { discountText: '₹1,000 off' },
    ]);
  }
});

onTheDay('applied reports stay applied, and a pending order can be confirmed', async () => {
  for (const report of reports)
    expect(await backend.load('orders', report)).toMatchObject({ added: 0, updated: 0 });
  await backend.load('orders', [{ ...reports[1][1], status: 'confirmed' }]);
  expect(await asha.get('/points')).toEqual({ balance: 25_600, pending: 0, owed: 0 });
});

onTheDay(
  'each code in stock is sold once, whatever its twins, and a withdrawn one never',
  async () => {
    expect(await backend.load('giftcards', cards)).toMatchObject({
      added: 0,
      updated: 0,
      unchanged: 3,
    });
    const [fuelo, fulo] = [await asha.product('Fuelo'), await asha.product('Fulo')];
    expect((await asha.redeem(fuelo.id, 500, 'first-card')).body.code).toBe('SOLD-0001');
    expect((await asha.redeem(fuelo.id, 500)).body).toMatchObject({
      code: 'ABCD-EFGH-1234',
      pin: '004271',
    });
    expect((await asha.redeem(fuelo.id, 500)).body).toMatchObject({ code: '00123456', pin: null });
    for (const { id } of [fuelo, fulo])
      expect(await asha.redeem(id, 500)).toMatchObject(refusal(409, 'out_of_stock'));
  },
);

onTheDay(
  'a tagged address that has an account keeps it, and a deletion request still stands',
  async () => {
    await backend.query('delete from rate_counters');
    expect((await backend.signIn('asha+2@acme.example')).user).toMatchObject(tagged.answers['/me']);
    expect((await backend.signIn('mira@acme.example')).deletionCancelled).toBe(true);
  },
);
