import { expect, test } from 'vitest';
import { merchantRow, offerRow, unique } from '../../testing/client';
import { startBackend } from '../testing/backend';
import { shopperAt } from '../testing/shopper';

const backend = await startBackend();
const curator = await backend.staff('curator');

async function sourceOf(mapping) {
  const name = unique('Network ');
  await curator.do('POST', '/admin/sources', { name, kind: 'orders', ...mapping });
  return `?source=${encodeURIComponent(name.toUpperCase())}`;
}

test("a network's own headers and words load through a saved source", async () => {
  const { ref, points, employee } = await shopperAt(backend);
  const file = `Orders report\n\naffiliateOrderItemId,title,affExtParam1,sales,status\n1,Kettle,${ref},2000,tentative\n2,Fan,${ref},900,Disapproved\n`;
  const sample = await curator.call('POST', '/admin/samples', file, { 'content-type': 'text/csv' });
  expect(sample.body.columns).toMatchObject([
    { header: 'affiliateOrderItemId' },
    {},
    {},
    {},
    { header: 'status', values: ['tentative', 'Disapproved'] },
  ]);
  expect((await backend.send('orders', file)).status).toBe(422);

  const columns = {
    order_id: 'affiliateOrderItemId',
    click_ref: 'affExtParam1',
    amount: 'sales',
    status: 'status',
  };
  const source = await sourceOf({
    columns,
    statuses: { tentative: 'pending', disapproved: 'rejected' },
  });
  expect(await backend.load('orders', file, source)).toMatchObject({ added: 2 });
  expect([await points(), (await employee.all('/points/ledger?status=rejected')).length]).toEqual([
    [0, 1000, 0],
    1,
  ]);
  expect((await backend.send('orders', file.replace('900', 'n/a'), source)).body).toMatchObject({
    line: 5,
    column: 'sales',
  });
  expect((await backend.send('orders', file, '?source=other')).body.fields.source).toContain(
    'No source',
  );
});

test('a layout with no status, month-first dates, lines and a bonus row', async () => {
  const { ref, points, employee } = await shopperAt(backend, { return_window_days: 10 });
  const columns = {
    click_ref: 'Member ID (U1)',
    order_id: 'Order ID',
    line_id: 'SKU',
    amount: 'Sales',
    ordered_on: 'Transaction Date',
  };
  const source = await sourceOf({ columns, defaultStatus: 'pending', dates: 'mdy' });
  const header = 'Member ID (U1),Order ID,SKU,Sales,Transaction Date\n';
  const outcome = await backend.load(
    'orders',
    `${header}${ref},R1,a,"1,500.00",12/20/26\n,,,n/a,\n`,
    source,
  );
  expect(outcome).toMatchObject({
    added: 1,
    skipped: [{ line: 3, reason: expect.stringContaining('bonus') }],
  });
  await backend.load(
    'orders',
    `${header}${ref},R1,b,500,12/20/26\n${ref},R2,a,20,12/01/26\n`,
    source,
  );
  expect([
    await points(),
    (await employee.all('/points/ledger')).map(({ confirmsOn }) => confirmsOn),
  ]).toEqual([
    [0, 1010, 0],
    ['2026-12-11', '2026-12-30'],
  ]);

  // Read on without its line ids, it would replace whole orders.
  const changed = await backend.send(
    'orders',
    `${header.replace('SKU', 'Item')}${ref},R1,c,5,12/20/26\n`,
    source,
  );
  expect(changed.body).toMatchObject({ error: 'invalid_file', column: 'SKU' });
});

test.each([
  ['new', 'pending'],
  ['extended', 'pending'],
  ['approved_but_stalled', 'pending'],
  ['locked', 'confirmed'],
  ['closed', 'confirmed'],
])('the status %s is %s, with no source', async (word, status) => {
  const { ref, employee } = await shopperAt(backend);
  await backend.load('orders', `order_id,click_ref,amount,status\nA,${ref},2000,${word}\n`);
  expect(await employee.all('/points/ledger')).toMatchObject([{ status, points: 1000 }]);
});

test('a bonus row is skipped with no source too', async () => {
  const { ref } = await shopperAt(backend);
  const outcome = await backend.load(
    'orders',
    `order_id,click_ref,amount,status\n,,500,bonus\nA,${ref},100,approved but stalled\n`,
  );
  expect(outcome).toMatchObject({ added: 1, skipped: [{ line: 2 }] });
});

test('a source is checked as it is saved, replaced by name, and kept from other roles', async () => {
  const save = mapping =>
    curator.call('POST', '/admin/sources', {
      name: 'Mine',
      kind: 'orders',
      columns: {},
      ...mapping,
    });
  for (const wrong of [
    { columns: { sku: 'SKU' } },
    { columns: { amount: '' } },
    { columns: { status: '' } },
    { statuses: { ok: 'paid' } },
  ])
    expect((await save(wrong)).status).toBe(422);
  expect((await save({ kind: 'giftcards' })).status).toBe(403);
  const { id } = (await save()).body;
  expect((await save({ name: 'MINE', defaultStatus: 'pending' })).body).toEqual({ id });
  await curator.do('DELETE', `/admin/sources/${id}`);
  expect((await curator.get('/admin/sources')).items.map(source => source.id)).not.toContain(id);
});

test.each([
  [
    'https://shop.example/p?a=x%20y&affid=other#reviews',
    'https://shop.example/p?a=x%20y&affid=perks&sub=REF#reviews',
  ],
  ['https://shop.example/p', 'https://shop.example/p?affid=perks&sub=REF'],
  ['https://shop.example/#/p?a=1', 'https://shop.example/?affid=perks&sub=REF#/p?a=1'],
])('a template that starts with {url} adds its parameters to %s', async (url, expected) => {
  const { employee, merchant } = await shopperAt(backend, {
    tracking_url_template: '{url}?affid=perks&sub={clickRef}',
  });
  await backend.load('offers', [offerRow({ merchant, url })]);
  const [offer] = await employee.all(`/offers?q=${merchant}`);
  const click = await employee.do('POST', '/cashback-clicks', {
    merchantId: offer.merchant.id,
    offerId: offer.id,
  });
  expect(click.url).toBe(expected.replace('REF', click.clickRef));
});

test("a network's own placeholder passes with a note, and a misspelling of ours is refused", async () => {
  const send = template =>
    backend.send('merchants', [merchantRow({ name: 'Passing', tracking_url_template: template })]);
  expect((await send('https://t.example/?a={affiliate_id}&s={clickRef}')).body.notes).toMatchObject(
    [{ reason: expect.stringContaining('{affiliate_id}') }],
  );
  const asha = await backend.newEmployee();
  expect(
    (await asha.do('POST', '/cashback-clicks', { merchantId: (await asha.merchant('Passing')).id }))
      .url,
  ).toContain('?a={affiliate_id}&s=');
  for (const template of [
    'https://t.example/?s={clickref}',
    'https://t.example/?s={clickRef}&u={URL}',
    '{url}/ref/{clickRef}',
  ])
    expect((await send(template)).body.column).toBe('tracking_url_template');
});
