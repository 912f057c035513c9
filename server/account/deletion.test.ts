import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../contract/calendar';
import { keepHouse } from '../housekeeping';
import { advanceClock, startBackend } from '../testing/backend';

const backend = await startBackend();

async function tidyAfter(days) {
  advanceClock(days * DAY_MS);
  await keepHouse(backend.database);
}

test('a request ends every session, and 14 days later only unlinked money records remain', async () => {
  const phone = await backend.newEmployee();
  const { id, email } = phone.user;
  advanceClock(2 * MINUTE_MS);
  const laptop = await backend.signIn(email);
  await phone.earn(7000);
  const [{ brand }] = await backend.cards(1);
  await phone.redeem((await phone.product(brand)).id, 500);

  const { body } = await phone.call('POST', '/me/deletion-request');
  expect(body.erasesAt).toBe(new Date(Date.now() + 14 * DAY_MS).toISOString());
  expect((await laptop.call('GET', '/me')).status).toBe(401);
  expect((await backend.refresh(laptop.refreshToken)).status).toBe(401);

  await tidyAfter(13.9);
  expect(await backend.dump()).toContain(email);
  await tidyAfter(0.2);
  expect(await backend.dump()).not.toMatch(new RegExp(`${email}|${id}`));
  expect(await backend.query('select points::int from ledger_entries order by id')).toEqual([
    { points: 7000 },
    { points: -5000 },
  ]);

  const newcomer = await backend.signIn(email);
  expect(await newcomer.get('/points')).toEqual({ balance: 0, pending: 0 });
  expect(await newcomer.all('/giftcard-orders')).toEqual([]);
});

test('signing in before then cancels the request', async () => {
  const asha = await backend.newEmployee();
  await asha.earn(1200);
  await asha.call('POST', '/me/deletion-request');
  await tidyAfter(13);
  await backend.signIn(asha.user.email);
  await tidyAfter(5);
  const back = await backend.signIn(asha.user.email);
  expect(await back.get('/points')).toEqual({ balance: 1200, pending: 0 });
});
