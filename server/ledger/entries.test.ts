import { expect, test } from 'vitest';
import { startBackend } from '../testing/backend';
import { addEntries, reverseEntry } from './entries';

const backend = await startBackend();
const { db, transaction } = backend.database;

/** Someone who earned 5,000 points and spent them. */
async function spender() {
  const asha = await backend.newEmployee();
  await asha.earn(5000);
  const [{ brand }] = await backend.cards(2);
  const { id: productId } = await asha.product(brand);
  await asha.redeem(productId, 500);
  const [spent, earned] = (await asha.all('/points/ledger')).map(({ id }) => Number(id));
  const [{ wallet_id: walletId }] = await backend.query(
    `select wallet_id from ledger_entries where id = ${spent}`,
  );
  return { asha, walletId, productId, spent, earned };
}

test('points that are taken back after they were spent are owed, and later credits pay that first', async () => {
  const { asha, walletId, productId, earned } = await spender();
  await transaction(tx => reverseEntry(tx, earned, { points: 1000, reason: 'Returned' }));
  expect(await asha.get('/points')).toEqual({ balance: 0, pending: 0, owed: 1000 });
  await addEntries(db, [{ walletId, type: 'award', points: 5500, reason: 'Thanks' }]);
  expect(await asha.get('/points')).toEqual({ balance: 4500, pending: 0, owed: 0 });
  expect((await asha.redeem(productId, 500)).body.error).toBe('not_enough_points');
  expect((await asha.all('/points/ledger')).slice(0, 2)).toMatchObject([
    { type: 'award', points: 5500, reason: 'Thanks', merchant: null },
    { type: 'reversal', points: -1000, reason: 'Returned', merchant: { name: expect.any(String) } },
  ]);
});

test('six reversals at once undo an entry once', async () => {
  const { asha, spent } = await spender();
  const undone = await Promise.all(
    Array.from({ length: 6 }, () => transaction(tx => reverseEntry(tx, spent))),
  );
  expect(undone.sort()).toEqual([0, 0, 0, 0, 0, 5000]);
  expect((await asha.get('/points')).balance).toBe(5000);
});

test('the database itself refuses an entry that breaks its type, an overdraft and any change to a final entry', async () => {
  const [{ walletId, productId, spent, earned }, other] = [await spender(), await spender()];
  const cause = text =>
    backend.query(text).then(
      () => 'accepted',
      ({ cause: error }) => error.constraint ?? error.message,
    );
  const insert = (type, points, column, value, status = 'confirmed') =>
    cause(
      `insert into ledger_entries (wallet_id, type, status, points, ${column}) values ('${walletId}', '${type}', '${status}', ${points}, ${value})`,
    );

  expect(await insert('gift', 1, 'reason', "'Why'")).toBe('ledger_type_is_known');
  expect(await insert('earn', 1, 'reason', 'null')).toBe('ledger_earn_is_whole');
  expect(await insert('redeem', 1, 'product_id', `'${productId}'`)).toBe('ledger_redeem_is_whole');
  expect(await insert('redeem', -1, 'product_id', `'${productId}'`)).toBe('wallets_not_overdrawn');
  expect(await insert('award', -1, 'reason', "'Why'")).toBe('ledger_award_is_whole');
  expect(await insert('award', 1, 'reason', "'Why'", 'pending')).toBe('ledger_award_is_whole');
  expect(await insert('adjustment', 1, 'reason', 'null')).toBe('ledger_adjustment_is_whole');
  expect(await insert('reversal', 1, 'reverses_id', 'null')).toBe('ledger_reversal_is_whole');
  for (const [points, entry] of [
    [5001, spent],
    [1, earned],
    [1, other.spent],
  ]) {
    expect(await insert('reversal', points, 'reverses_id', entry)).toBe('ledger_reversal_fits');
  }
  for (const change of ['points = 1', "reason = 'Other'", "points = 1, reason = ''"]) {
    expect(await cause(`update ledger_entries set ${change} where id = ${earned}`)).toMatch(
      /final/,
    );
  }
  expect(await cause('delete from ledger_entries where false')).toMatch(/final/);
});
