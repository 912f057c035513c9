import { expect, test } from 'vitest';
import { DAY_MS, daysFromToday } from '../../contract/calendar';
import { offerRow } from '../../testing/client';
import { advanceClock, startBackend } from '../testing/backend';

const backend = await startBackend();

async function published(fields) {
  const asha = await backend.newEmployee();
  const row = offerRow({ merchant: await backend.merchant(), code: 'SAVE20', ...fields });
  const load = change => backend.load('offers', [{ ...row, ...change }]);
  await load();
  const [{ id, merchant }] = await asha.all(`/offers?q=${row.title}`);
  const listed = async () => [
    (await asha.all(`/offers?merchantId=${merchant.id}`)).length,
    (await asha.all(`/offers?q=${row.title}`)).length,
    (await asha.merchant(merchant.name)).liveOffers,
  ];
  return { asha, id, merchant, load, listed };
}

test.each([
  [{ expires_on: daysFromToday(-1) }, { expired: true, code: null }],
  [{ status: 'suspended' }, { error: 'not_found' }],
  [{ status: 'Inactive' }, { error: 'not_found' }],
])(
  'an offer that starts today is withdrawn by %j, until a row says active',
  async (change, opened) => {
    const { asha, id, merchant, load, listed } = await published({ starts_on: daysFromToday(0) });
    expect(await load(change)).toMatchObject({ updated: 1 });
    expect(await load(change)).toMatchObject({ unchanged: 1 });
    expect(await load()).toMatchObject({
      updated: 0,
      skipped: [{ line: 2, reason: expect.stringContaining('withdrawn') }],
    });
    expect(await listed()).toEqual([0, 0, 0]);
    expect((await asha.call('GET', `/offers/${id}`)).body).toMatchObject(opened);
    const click = await asha.call('POST', '/cashback-clicks', {
      merchantId: merchant.id,
      offerId: id,
    });
    expect(click.body).not.toHaveProperty('url');

    await load({ status: 'active' });
    expect(await listed()).toEqual([1, 1, 1]);
  },
);

test('an offer that merely ran out is renewed by a later date', async () => {
  const { load } = await published({ expires_on: daysFromToday(1) });
  advanceClock(3 * DAY_MS);
  expect(await load()).toMatchObject({ unchanged: 1 });
  expect(await load({ expires_on: daysFromToday(5) })).toMatchObject({ updated: 1, skipped: [] });
});
