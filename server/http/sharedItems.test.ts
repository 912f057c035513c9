import { expect, test } from 'vitest';
import { ROUTES } from '../../contract/routes';
import { offerRow } from '../../testing/client';
import { startBackend } from '../testing/backend';

const backend = await startBackend();
const LISTS = ['/offers', '/ads', '/posts', '/notifications', '/points/ledger'];

/** Someone with rows in each list that no one else has. */
async function person(n) {
  const someone = await backend.newEmployee();
  const text = `Line "${n}"\\ \u2028 of ₹`;
  await someone.earn(100 * (n + 1));
  await someone.post(text);
  await someone.advertise({ description: text });
  const [merchant, companies] = [await backend.merchant(), someone.user.company.name];
  await backend.load('offers', [offerRow({ merchant, companies })]);
  return someone;
}

test('people who read at the same moment each get their own page, in the shape of the contract', async () => {
  const people = [];
  for (let n = 0; n < 11; n++) people.push(await person(n));
  await backend.catchUp();

  for (const path of LISTS) {
    const together = await Promise.all(people.map(each => each.get(`${path}?together`)));
    for (const [at, each] of people.entries()) {
      const alone = await each.get(`${path}?alone`);
      expect(together[at]).toEqual(alone);
      expect(ROUTES[`GET ${path}`].reply.parse(alone)).toEqual(alone);
    }
    const ids = together.flatMap(page => page.items.map(item => item.id));
    expect(ids.length).toBeGreaterThanOrEqual(people.length);
    expect(new Set(ids).size).toBe(ids.length);
  }
});

test('a listed ad shows an edit and a new name at once', async () => {
  const asha = await backend.newEmployee();
  const { id } = await asha.advertise({ title: 'Desk' });
  const listed = async () => (await asha.get('/ads')).items;
  expect(await listed()).toMatchObject([{ title: 'Desk' }]);
  await asha.do('PATCH', `/ads/${id}`, { title: 'Teak desk' });
  expect(await listed()).toMatchObject([{ title: 'Teak desk' }]);
  await asha.do('PATCH', '/me', { name: 'Asha Menon' });
  expect(await listed()).toMatchObject([{ seller: { name: 'Asha Menon' } }]);
});
