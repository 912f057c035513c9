import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../contract/calendar';
import { keepHouse } from '../housekeeping';
import { addEntries } from '../ledger/entries';
import { advanceClock, setClock, startBackend } from '../testing/backend';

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
  expect(await backend.refresh(laptop.refreshToken)).toMatchObject({ status: 401, body });

  await tidyAfter(13.9);
  expect(await backend.dump()).toContain(email);
  await tidyAfter(0.2);
  expect(await backend.dump()).not.toMatch(new RegExp(`${email}|${id}`));
  expect(await backend.query('select points::int from ledger_entries order by id')).toEqual([
    { points: 7000 },
    { points: -5000 },
  ]);

  const newcomer = await backend.signIn(email);
  expect(await newcomer.get('/points')).toEqual({ balance: 0, pending: 0, owed: 0 });
  expect(await newcomer.all('/giftcard-orders')).toEqual([]);
});

test('signing in before then cancels the request', async () => {
  const asha = await backend.newEmployee();
  await asha.earn(1200);
  await asha.call('POST', '/me/deletion-request');
  await tidyAfter(13);
  expect((await backend.signIn(asha.user.email)).deletionCancelled).toBe(true);
  expect((await backend.refresh(asha.refreshToken)).status).toBe(401);
  await tidyAfter(5);
  const back = await backend.signIn(asha.user.email);
  expect(back.deletionCancelled).toBe(false);
  expect(await back.get('/points')).toEqual({ balance: 1200, pending: 0, owed: 0 });
});

test("the confirmation gives the Indian day in the account's language, and waits out a mail outage", async () => {
  setClock('2031-03-17T19:00:00Z');
  const asha = await backend.newEmployee();
  await asha.call('PATCH', '/me', { locale: 'fr' });
  await backend.mailbox.stop();
  expect((await asha.call('POST', '/me/deletion-request')).status).toBe(200);
  const failed = `select output::text from pgboss.job where state = 'retry' and data->>'userId' = '${asha.user.id}'`;
  await expect
    .poll(() => backend.query(failed), { timeout: 20_000 })
    .toEqual([{ output: expect.not.stringContaining('asha') }]);

  await backend.mailbox.start();
  await backend.query("update pgboss.job set start_after = now() where state = 'retry'");
  await expect
    .poll(() => backend.mailbox.to(asha.user.email).at(-1).subject, { timeout: 20_000 })
    .toBe('Votre compte Employee Perks sera effacé le 1 avril 2031');
});

test("erasure empties the reasons in a person's ledger, and keeps the points", async () => {
  const asha = await backend.newEmployee();
  const [{ wallet_id: walletId }] = await backend.query(
    `select wallet_id from users where id = '${asha.user.id}'`,
  );
  await addEntries(backend.database.db, [
    {
      walletId,
      type: 'award',
      points: 777,
      reason: 'Thanks, Asha Rao',
    },
  ]);
  await asha.call('POST', '/me/deletion-request');
  await tidyAfter(15);
  expect(await backend.dump()).not.toContain('Asha Rao');
  expect(
    await backend.query(`select moved_points::int from wallets where id = '${walletId}'`),
  ).toEqual([{ moved_points: 777 }]);
});
